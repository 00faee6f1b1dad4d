CREATE TYPE "public"."pass_purpose" AS ENUM('carrier', 'vendor', 'tour', 'lockout', 'other');--> statement-breakpoint
ALTER TYPE "public"."access_method" ADD VALUE 'pin' BEFORE 'hold_start';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'key_ending' BEFORE 'maintenance_notice';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'pass_ending' BEFORE 'maintenance_notice';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'parcel' BEFORE 'maintenance_notice';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'personal_pin' BEFORE 'maintenance_notice';--> statement-breakpoint
ALTER TYPE "public"."notification_subject_kind" ADD VALUE 'pass' BEFORE 'kiosk';--> statement-breakpoint
ALTER TYPE "public"."notification_subject_kind" ADD VALUE 'personal_pin' BEFORE 'kiosk';--> statement-breakpoint
CREATE TABLE "issued_pins" (
	"pin_hash" text PRIMARY KEY NOT NULL,
	"membership_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parcels" (
	"visit_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	CONSTRAINT "parcels_pk" PRIMARY KEY("visit_id","unit_id")
);
--> statement-breakpoint
ALTER TABLE "shared_keys" ALTER COLUMN "membership_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "shared_keys" ALTER COLUMN "unit_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "shared_keys" ADD COLUMN "purpose" "pass_purpose";--> statement-breakpoint
ALTER TABLE "shared_keys" ADD COLUMN "restricted_door_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "shared_keys" ADD COLUMN "remind_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "shared_keys" ADD COLUMN "is_reminded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "issued_pins" ADD CONSTRAINT "issued_pins_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "issued_pins_membership_unique" ON "issued_pins" USING btree ("membership_id") WHERE "issued_pins"."membership_id" is not null;--> statement-breakpoint
CREATE INDEX "parcels_unit_index" ON "parcels" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "shared_keys_pass_index" ON "shared_keys" USING btree ("community_id","valid_until","id") WHERE "shared_keys"."purpose" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "shared_keys_pass_request_id_unique" ON "shared_keys" USING btree ("community_id","request_id") WHERE "shared_keys"."purpose" is not null;--> statement-breakpoint
CREATE INDEX "shared_keys_reminder_index" ON "shared_keys" USING btree ("remind_at") WHERE "shared_keys"."remind_at" is not null and not "shared_keys"."is_reminded";--> statement-breakpoint
ALTER TABLE "shared_keys" ADD CONSTRAINT "shared_keys_has_one_owner" CHECK (("shared_keys"."membership_id" is null) = ("shared_keys"."purpose" is not null));--> statement-breakpoint
INSERT INTO "issued_pins" ("pin_hash", "created_at")
SELECT "pin_hash", "created_at" FROM "shared_keys" WHERE "pin_hash" IS NOT NULL;--> statement-breakpoint
-- The last period can end up to a week before ends_at, and the reminder must precede it.
UPDATE "shared_keys" SET "remind_at" = greatest("starts_at", "ends_at" - interval '8 days')
WHERE "weekly_hours" IS NOT NULL AND "valid_until" > now();

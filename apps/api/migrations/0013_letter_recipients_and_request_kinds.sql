CREATE TYPE "public"."household_request_kind" AS ENUM('invite', 'no_account', 'join');--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'move' BEFORE 'device_offline';--> statement-breakpoint
ALTER TYPE "public"."notification_subject_kind" ADD VALUE 'membership';--> statement-breakpoint
ALTER TABLE "household_requests" ALTER COLUMN "membership_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "household_requests" ALTER COLUMN "email" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "household_requests" ADD COLUMN "kind" "household_request_kind" DEFAULT 'invite' NOT NULL;--> statement-breakpoint
ALTER TABLE "household_requests" ADD COLUMN "applicant_user_id" uuid;--> statement-breakpoint
ALTER TABLE "household_requests" ADD COLUMN "invite_id" uuid;--> statement-breakpoint
ALTER TABLE "household_requests" ADD COLUMN "unit_id" uuid;--> statement-breakpoint
UPDATE "household_requests" SET "unit_id" = (SELECT "unit_id" FROM "memberships" WHERE "id" = "household_requests"."membership_id");--> statement-breakpoint
ALTER TABLE "household_requests" ALTER COLUMN "unit_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "recipient_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "starts_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "household_requests" ADD CONSTRAINT "household_requests_applicant_user_id_users_id_fk" FOREIGN KEY ("applicant_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_requests" ADD CONSTRAINT "household_requests_invite_id_invites_id_fk" FOREIGN KEY ("invite_id") REFERENCES "public"."invites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_requests" ADD CONSTRAINT "household_requests_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "household_requests_unit_index" ON "household_requests" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "household_requests_applicant_index" ON "household_requests" USING btree ("applicant_user_id") WHERE "household_requests"."applicant_user_id" is not null;--> statement-breakpoint
CREATE INDEX "household_requests_invite_index" ON "household_requests" USING btree ("invite_id") WHERE "household_requests"."invite_id" is not null;--> statement-breakpoint
UPDATE "invites" SET "recipient_ids" = array(
	SELECT "id" FROM "expected_residents"
	WHERE "unit_id" = "invites"."unit_id" AND "membership_id" IS NULL AND "created_at" <= "invites"."created_at"
) WHERE "delivery" = 'letter';

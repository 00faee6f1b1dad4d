CREATE TABLE "notification_email_settings" (
	"user_id" uuid NOT NULL,
	"type" "notification_type" NOT NULL,
	"is_emailed" boolean NOT NULL,
	CONSTRAINT "notification_email_settings_user_id_type_pk" PRIMARY KEY("user_id","type")
);
--> statement-breakpoint
CREATE TABLE "notice_receipts" (
	"notice_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"is_sent" boolean NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"queued_message_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "notice_receipts_pkey" PRIMARY KEY("notice_id","unit_id")
);
--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "is_email_pending" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "ends_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "location" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "picture_id" uuid;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "building_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "is_urgent" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "cancelled_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "notification_email_settings" ADD CONSTRAINT "notification_email_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_receipts" ADD CONSTRAINT "notice_receipts_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_receipts" ADD CONSTRAINT "notice_receipts_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notice_receipts_sent_index" ON "notice_receipts" USING btree ("notice_id","is_sent");--> statement-breakpoint
CREATE INDEX "notice_receipts_unit_index" ON "notice_receipts" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "notifications_email_pending_index" ON "notifications" USING btree ("created_at") WHERE "notifications"."is_email_pending";--> statement-breakpoint
-- An earlier post was sent to the members of its time, and not to listed residents who had not joined.
INSERT INTO "notice_receipts" ("notice_id", "unit_id", "is_sent", "is_read")
SELECT "notices"."id", "memberships"."unit_id", true, coalesce(bool_or("notifications"."is_read"), false)
FROM "notices"
JOIN "memberships" ON "memberships"."community_id" = "notices"."community_id"
LEFT JOIN "notifications" ON "notifications"."subject_id" = "notices"."id" AND "notifications"."membership_id" = "memberships"."id"
WHERE "notices"."push_sent" AND "memberships"."unit_id" IS NOT NULL
	AND "memberships"."created_at" <= "notices"."created_at"
	AND coalesce("memberships"."ended_at" > "notices"."created_at", true)
GROUP BY "notices"."id", "memberships"."unit_id";--> statement-breakpoint
INSERT INTO "notice_receipts" ("notice_id", "unit_id", "is_sent")
SELECT "notices"."id", "expected_residents"."unit_id", false
FROM "notices"
JOIN "expected_residents" ON "expected_residents"."community_id" = "notices"."community_id"
LEFT JOIN "memberships" ON "memberships"."id" = "expected_residents"."membership_id"
WHERE "notices"."push_sent" AND "expected_residents"."created_at" <= "notices"."created_at"
	AND coalesce("memberships"."created_at" > "notices"."created_at", true)
ON CONFLICT DO NOTHING;

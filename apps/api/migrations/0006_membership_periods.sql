DROP INDEX "memberships_occupancy_index";--> statement-breakpoint
DROP INDEX "expected_residents_waiting_index";--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "name_on_record" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "call_phone" text;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "search_text" text GENERATED ALWAYS AS (lower(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(normalize(name_on_record || ' ' || coalesce(call_phone, ''), NFKD), '[\u0300-\u036f\u0027\u2019]', '', 'g'), '[ʻʼ]', '', 'g'), '[æÆ]', 'ae', 'g'), '[đĐðÐ]', 'd', 'g'), '[əƏ]', 'e', 'g'), '[ħĦ]', 'h', 'g'), '[ı]', 'i', 'g'), '[łŁ]', 'l', 'g'), '[ŋŊ]', 'n', 'g'), '[øØ]', 'o', 'g'), '[œŒ]', 'oe', 'g'), '[ßẞ]', 'ss', 'g'), '[ŧŦ]', 't', 'g'), '[þÞ]', 'th', 'g'))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "starts_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "ends_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "expected_residents" ADD COLUMN "starts_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "expected_residents" ADD COLUMN "ends_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "memberships_ending_index" ON "memberships" USING btree ("ends_at") WHERE "memberships"."ends_at" is not null and "memberships"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "expected_residents_ending_index" ON "expected_residents" USING btree ("ends_at") WHERE "expected_residents"."ends_at" is not null and "expected_residents"."membership_id" is null;--> statement-breakpoint
CREATE INDEX "memberships_occupancy_index" ON "memberships" USING btree ("community_id","ended_at","unit_id","user_id","search_text");--> statement-breakpoint
CREATE INDEX "expected_residents_waiting_index" ON "expected_residents" USING btree ("community_id","unit_id","id","created_at","starts_at","email","search_text") WHERE "expected_residents"."membership_id" is null;--> statement-breakpoint
UPDATE "memberships" SET "name_on_record" = coalesce(
	(SELECT "display_name" FROM "expected_residents" WHERE "membership_id" = "memberships"."id"),
	(SELECT "display_name" FROM "users" WHERE "id" = "memberships"."user_id")
);

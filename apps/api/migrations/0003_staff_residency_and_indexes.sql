ALTER TABLE "memberships" ADD COLUMN "residency_ends_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "memberships_residency_ending_index" ON "memberships" USING btree ("residency_ends_at") WHERE "memberships"."residency_ends_at" is not null;--> statement-breakpoint
-- A waiting proposal must describe what accepting it does now.
UPDATE "roster_proposals"
SET "proposal" = replace("proposal"::text, 'This also ends their staff role.', 'That is only as a resident: they stay on the staff.')::jsonb
WHERE "proposal" ->> 'basis' = 'staff_member';
--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "search_text" text GENERATED ALWAYS AS (lower(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(normalize(title || ' ' || body || ' ' || location, NFKD), '[\u0300-\u036f\u0027\u2019]', '', 'g'), '[ʻʼ]', '', 'g'), '[æÆ]', 'ae', 'g'), '[đĐðÐ]', 'd', 'g'), '[əƏ]', 'e', 'g'), '[ħĦ]', 'h', 'g'), '[ı]', 'i', 'g'), '[łŁ]', 'l', 'g'), '[ŋŊ]', 'n', 'g'), '[øØ]', 'o', 'g'), '[œŒ]', 'oe', 'g'), '[ßẞ]', 'ss', 'g'), '[ŧŦ]', 't', 'g'), '[þÞ]', 'th', 'g'))) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "access_events_not_pulsed_index" ON "access_events" USING btree ("community_id","at","id") WHERE "access_events"."relay_status" = 'not_pulsed';--> statement-breakpoint
CREATE INDEX "event_check_ins_user_index" ON "event_check_ins" USING btree ("user_id");
--> statement-breakpoint
CREATE INDEX "visits_unit_index" ON "visits" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "tickets_unit_index" ON "tickets" USING btree ("unit_id");

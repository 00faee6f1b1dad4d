ALTER TABLE "memberships" ADD COLUMN "residency_ends_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "memberships_residency_ending_index" ON "memberships" USING btree ("residency_ends_at") WHERE "memberships"."residency_ends_at" is not null;--> statement-breakpoint
-- A waiting proposal must describe what accepting it does now.
UPDATE "roster_proposals"
SET "proposal" = replace("proposal"::text, 'This also ends their staff role.', 'That is only as a resident: they stay on the staff.')::jsonb
WHERE "proposal" ->> 'basis' = 'staff_member';

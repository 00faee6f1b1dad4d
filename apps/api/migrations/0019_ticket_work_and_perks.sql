CREATE TYPE "public"."ticket_priority" AS ENUM('urgent', 'high', 'normal', 'low');--> statement-breakpoint
ALTER TABLE "tickets" ALTER COLUMN "unit_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "coupons" ADD COLUMN "picture_id" uuid;--> statement-breakpoint
ALTER TABLE "redemptions" ADD COLUMN "voided_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "rewards" ADD COLUMN "picture_id" uuid;--> statement-breakpoint
ALTER TABLE "ticket_entries" ADD COLUMN "is_internal" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "ticket_entries" ADD COLUMN "photo_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "is_filed_by_staff" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "location" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "search_text" text GENERATED ALWAYS AS (lower(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(normalize(location || ' ' || description, NFKD), '[\u0300-\u036f\u0027\u2019]', '', 'g'), '[ʻʼ]', '', 'g'), '[æÆ]', 'ae', 'g'), '[đĐðÐ]', 'd', 'g'), '[əƏ]', 'e', 'g'), '[ħĦ]', 'h', 'g'), '[ı]', 'i', 'g'), '[łŁ]', 'l', 'g'), '[ŋŊ]', 'n', 'g'), '[øØ]', 'o', 'g'), '[œŒ]', 'oe', 'g'), '[ßẞ]', 'ss', 'g'), '[ŧŦ]', 't', 'g'), '[þÞ]', 'th', 'g'))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "priority" "ticket_priority" DEFAULT 'normal' NOT NULL;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "assignee_id" uuid;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "has_new_comment" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tickets_assignee_index" ON "tickets" USING btree ("assignee_id","state") WHERE "tickets"."assignee_id" is not null;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_one_outcome" CHECK (num_nonnulls("redemptions"."handed_over_at", "redemptions"."voided_at") <= 1);
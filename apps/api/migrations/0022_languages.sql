ALTER TABLE "access_events" ADD COLUMN "reason_message" jsonb;--> statement-breakpoint
ALTER TABLE "communities" ADD COLUMN "locale" text DEFAULT 'en' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "locale" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "device_locale" text;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "title_message" jsonb;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "body_message" jsonb;--> statement-breakpoint
ALTER TABLE "expected_residents" ADD COLUMN "locale" text;
CREATE TABLE "held_names" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"community_id" uuid NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "incident_holds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid,
	"community_id" uuid NOT NULL,
	"door_id" uuid NOT NULL,
	"range_start" timestamp (3) with time zone NOT NULL,
	"range_end" timestamp (3) with time zone NOT NULL,
	"reason" text NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "incident_holds_request_id_unique" UNIQUE("request_id","community_id")
);
--> statement-breakpoint
ALTER TABLE "communities" ADD COLUMN "access_log_retention_days" integer DEFAULT 90;--> statement-breakpoint
ALTER TABLE "communities" ADD COLUMN "is_retention_chosen" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "communities" ADD COLUMN "privacy_contact" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "privacy_accepted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "erased_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "is_anonymized" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "is_held" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "held_names" ADD CONSTRAINT "held_names_event_id_access_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."access_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_holds" ADD CONSTRAINT "incident_holds_door_id_doors_id_fk" FOREIGN KEY ("door_id") REFERENCES "public"."doors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "incident_holds_community_index" ON "incident_holds" USING btree ("community_id");--> statement-breakpoint
CREATE INDEX "access_events_identified_index" ON "access_events" USING btree ("community_id","at") WHERE coalesce(access_events.user_id, access_events.membership_id,
  access_events.unit_id, access_events.key_id, access_events.visit_id) is not null;--> statement-breakpoint
CREATE INDEX "visits_identified_index" ON "visits" USING btree ("community_id","started_at") WHERE not "visits"."is_anonymized";--> statement-breakpoint
-- An existing community erases nothing until its manager chooses a period.
UPDATE "communities" SET "access_log_retention_days" = NULL, "is_retention_chosen" = false;--> statement-breakpoint
UPDATE "memberships" SET "erased_at" = "ended_at" FROM "users"
WHERE "users"."id" = "memberships"."user_id" AND "users"."display_name" = 'Deleted account'
	AND "users"."email" IS NULL AND "users"."phone" IS NULL;

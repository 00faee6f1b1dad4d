DROP INDEX "access_events_membership_index";--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "is_wrong_pin" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "access_events_visit_index" ON "access_events" USING btree ("visit_id") WHERE "access_events"."visit_id" is not null;--> statement-breakpoint
CREATE INDEX "access_events_membership_index" ON "access_events" USING btree ("membership_id","at","id");
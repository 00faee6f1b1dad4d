CREATE TYPE "public"."door_alert_kind" AS ENUM('fault', 'propped');--> statement-breakpoint
CREATE TYPE "public"."door_fault" AS ENUM('relay_unresponsive', 'relay_refusing', 'storage_failed', 'slow_link');--> statement-breakpoint
CREATE TYPE "public"."door_movement" AS ENUM('opened', 'stayed_closed', 'already_open');--> statement-breakpoint
CREATE TYPE "public"."sensor_state" AS ENUM('open', 'closed', 'unknown');--> statement-breakpoint
ALTER TYPE "public"."access_method" ADD VALUE 'hold_start';--> statement-breakpoint
ALTER TYPE "public"."access_method" ADD VALUE 'hold_end';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'door_left_open' BEFORE 'pin_failures';--> statement-breakpoint
CREATE TABLE "door_alerts" (
	"door_id" uuid NOT NULL,
	"kind" "door_alert_kind" NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "door_alerts_door_id_kind_pk" PRIMARY KEY("door_id","kind")
);
--> statement-breakpoint
CREATE TABLE "door_movements" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"movement" "door_movement" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "door_controllers" ADD COLUMN "version" text;--> statement-breakpoint
ALTER TABLE "door_controllers" ADD COLUMN "rules_version" integer;--> statement-breakpoint
ALTER TABLE "door_controllers" ADD COLUMN "fault" "door_fault";--> statement-breakpoint
ALTER TABLE "door_controllers" ADD COLUMN "fault_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "door_controllers" ADD COLUMN "sensor_state" "sensor_state" DEFAULT 'unknown' NOT NULL;--> statement-breakpoint
ALTER TABLE "door_controllers" ADD COLUMN "propped_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "door_movements" ADD CONSTRAINT "door_movements_event_id_access_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."access_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ble_revocations_grant_index" ON "ble_revocations" USING btree ("grant_id");
CREATE TYPE "public"."outbox_priority" AS ENUM('urgent', 'routine');--> statement-breakpoint
CREATE TYPE "public"."message_channel" AS ENUM('email', 'sms');--> statement-breakpoint
CREATE TABLE "outbox_channels" (
	"channel" "message_channel" PRIMARY KEY NOT NULL,
	"paused_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "outbox_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"channel" "message_channel" NOT NULL,
	"priority" "outbox_priority" NOT NULL,
	"payload" jsonb NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "access_loss_checkpoints" (
	"at" timestamp (3) with time zone PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "access_losses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "access_losses_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"payload" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"file_key" text
);
--> statement-breakpoint
CREATE TABLE "sent_message_counts" (
	"channel" "message_channel" NOT NULL,
	"minute" timestamp (3) with time zone NOT NULL,
	"message_count" integer NOT NULL,
	CONSTRAINT "sent_message_counts_channel_minute_pk" PRIMARY KEY("channel","minute")
);
--> statement-breakpoint
DROP INDEX "invites_unsent_index";--> statement-breakpoint
CREATE INDEX "outbox_messages_order_index" ON "outbox_messages" USING btree ("channel","priority","next_attempt_at");--> statement-breakpoint
CREATE INDEX "access_losses_file_index" ON "access_losses" USING btree ("file_key");--> statement-breakpoint
INSERT INTO "outbox_messages" ("kind", "channel", "priority", "payload", "failed_attempt_count", "next_attempt_at")
SELECT 'invite', 'email', 'routine', jsonb_build_object('inviteId', "id"), "send_attempt_count", "next_send_at"
FROM "invites" WHERE "next_send_at" IS NOT NULL;--> statement-breakpoint
DO $$ BEGIN
	-- A new database has no job queue yet.
	IF to_regclass('graphile_worker._private_jobs') IS NOT NULL THEN
		WITH "deleted_jobs" AS (
			DELETE FROM graphile_worker._private_jobs AS "job" USING graphile_worker._private_tasks AS "task"
			WHERE "task"."id" = "job"."task_id"
				AND "task"."identifier" IN ('send_device_alert_mail', 'send_next_invite', 'retry_unsent_invites')
			RETURNING "task"."identifier", "job".*
		)
		INSERT INTO "outbox_messages" ("kind", "channel", "priority", "payload", "next_attempt_at")
		SELECT 'device_alert', 'email', 'urgent', "payload"::jsonb, "created_at" FROM "deleted_jobs"
		WHERE "identifier" = 'send_device_alert_mail' AND "attempts" < "max_attempts";
	END IF;
END $$;--> statement-breakpoint
ALTER TABLE "invites" DROP COLUMN "send_attempt_count";
ALTER TABLE "expected_residents" drop column "search_text";--> statement-breakpoint
ALTER TABLE "expected_residents" ADD COLUMN "search_text" text GENERATED ALWAYS AS (lower(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(normalize(display_name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, ''), NFKD), '[\u0300-\u036f\u0027\u2019]', '', 'g'), '[ʻʼ]', '', 'g'), '[æÆ]', 'ae', 'g'), '[đĐðÐ]', 'd', 'g'), '[əƏ]', 'e', 'g'), '[ħĦ]', 'h', 'g'), '[ı]', 'i', 'g'), '[łŁ]', 'l', 'g'), '[ŋŊ]', 'n', 'g'), '[øØ]', 'o', 'g'), '[œŒ]', 'oe', 'g'), '[ßẞ]', 'ss', 'g'), '[ŧŦ]', 't', 'g'), '[þÞ]', 'th', 'g'))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "units" drop column "search_text";--> statement-breakpoint
ALTER TABLE "units" ADD COLUMN "search_text" text GENERATED ALWAYS AS (lower(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(normalize(building || ' ' || label, NFKD), '[\u0300-\u036f\u0027\u2019]', '', 'g'), '[ʻʼ]', '', 'g'), '[æÆ]', 'ae', 'g'), '[đĐðÐ]', 'd', 'g'), '[əƏ]', 'e', 'g'), '[ħĦ]', 'h', 'g'), '[ı]', 'i', 'g'), '[łŁ]', 'l', 'g'), '[ŋŊ]', 'n', 'g'), '[øØ]', 'o', 'g'), '[œŒ]', 'oe', 'g'), '[ßẞ]', 'ss', 'g'), '[ŧŦ]', 't', 'g'), '[þÞ]', 'th', 'g'))) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "users" drop column "search_text";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "search_text" text GENERATED ALWAYS AS (lower(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(normalize(display_name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, ''), NFKD), '[\u0300-\u036f\u0027\u2019]', '', 'g'), '[ʻʼ]', '', 'g'), '[æÆ]', 'ae', 'g'), '[đĐðÐ]', 'd', 'g'), '[əƏ]', 'e', 'g'), '[ħĦ]', 'h', 'g'), '[ı]', 'i', 'g'), '[łŁ]', 'l', 'g'), '[ŋŊ]', 'n', 'g'), '[øØ]', 'o', 'g'), '[œŒ]', 'oe', 'g'), '[ßẞ]', 'ss', 'g'), '[ŧŦ]', 't', 'g'), '[þÞ]', 'th', 'g'))) STORED NOT NULL;--> statement-breakpoint
-- Dropping a column also drops its indexes.
CREATE INDEX "expected_residents_waiting_index" ON "expected_residents" USING btree ("community_id","unit_id","id","created_at","email","search_text") WHERE "expected_residents"."membership_id" is null;--> statement-breakpoint
CREATE INDEX "units_list_index" ON "units" USING btree ("community_id",lower("building"),length("label"),lower("label"),"id","building","label","floor","search_text");--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING btree ("id","search_text");
--> statement-breakpoint
ALTER TABLE "memberships" DROP CONSTRAINT "memberships_resident_has_unit";--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_resident_has_unit" CHECK ("memberships"."role" <> 'resident' or "memberships"."unit_id" is not null);
--> statement-breakpoint
CREATE TABLE "buildings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "buildings_name_unique" UNIQUE("community_id","name")
);
--> statement-breakpoint
ALTER TABLE "buildings" ADD CONSTRAINT "buildings_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "buildings_lowercase_name_unique" ON "buildings" USING btree ("community_id",lower("name"));--> statement-breakpoint
-- Names that differ only in case are one building, which takes the spelling of most of its units.
INSERT INTO "buildings" ("community_id", "name")
SELECT DISTINCT ON ("community_id", lower("building")) "community_id", "building"
FROM (
	SELECT "community_id", "building", count(*) AS "unit_count" FROM "units" GROUP BY "community_id", "building"
	UNION ALL SELECT "community_id", "building", 0 FROM "doors" WHERE "building" IS NOT NULL
	UNION ALL SELECT "community_id", "building", 0 FROM "building_routes"
) AS "spellings"
ORDER BY "community_id", lower("building"), "unit_count" DESC, "building";--> statement-breakpoint
UPDATE "units" SET "building" = "buildings"."name" FROM "buildings"
WHERE "buildings"."community_id" = "units"."community_id"
	AND lower("buildings"."name") = lower("building") AND "buildings"."name" <> "building";--> statement-breakpoint
UPDATE "doors" SET "building" = "buildings"."name" FROM "buildings"
WHERE "buildings"."community_id" = "doors"."community_id"
	AND lower("buildings"."name") = lower("building") AND "buildings"."name" <> "building";--> statement-breakpoint
UPDATE "building_routes" SET "building" = "buildings"."name" FROM "buildings"
WHERE "buildings"."community_id" = "building_routes"."community_id"
	AND lower("buildings"."name") = lower("building") AND "buildings"."name" <> "building";--> statement-breakpoint
ALTER TABLE "building_routes" ADD CONSTRAINT "building_routes_building_fk" FOREIGN KEY ("community_id","building") REFERENCES "public"."buildings"("community_id","name") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "doors" ADD CONSTRAINT "doors_building_fk" FOREIGN KEY ("community_id","building") REFERENCES "public"."buildings"("community_id","name") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "units" ADD CONSTRAINT "units_building_fk" FOREIGN KEY ("community_id","building") REFERENCES "public"."buildings"("community_id","name") ON DELETE no action ON UPDATE cascade;
--> statement-breakpoint
CREATE TYPE "public"."audit_actor_kind" AS ENUM('member', 'api_key', 'operator');--> statement-breakpoint
ALTER TYPE "public"."role" ADD VALUE 'concierge';--> statement-breakpoint
ALTER TYPE "public"."role" ADD VALUE 'technician';--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"community_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"actor_kind" "audit_actor_kind" NOT NULL,
	"actor_id" uuid,
	"actor_name" text NOT NULL,
	"action" text NOT NULL,
	"subject_id" uuid,
	"subject_name" text NOT NULL,
	"before" jsonb,
	"after" jsonb,
	"person_ids" uuid[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_events_community_index" ON "audit_events" USING btree ("community_id","at","sequence_number");--> statement-breakpoint
CREATE INDEX "audit_events_action_index" ON "audit_events" USING btree ("community_id","action","at");--> statement-breakpoint
CREATE INDEX "audit_events_actor_index" ON "audit_events" USING btree ("actor_id","at");--> statement-breakpoint
CREATE INDEX "audit_events_person_index" ON "audit_events" USING gin ("person_ids");
--> statement-breakpoint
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
--> statement-breakpoint
CREATE TYPE "public"."door_kind" AS ENUM('entrance', 'gate', 'garage', 'gym', 'pool', 'bike_room', 'package_room', 'utility', 'other');--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'key_overuse' BEFORE 'maintenance_notice';--> statement-breakpoint
CREATE TABLE "access_group_members" (
	"membership_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	CONSTRAINT "access_group_members_membership_id_group_id_pk" PRIMARY KEY("membership_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "access_groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"name" text NOT NULL,
	"door_ids" uuid[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "doors" ALTER COLUMN "sort_order" SET GENERATED BY DEFAULT;--> statement-breakpoint
ALTER TABLE "access_events" ADD COLUMN "pulse_duration_ms" integer DEFAULT 5000 NOT NULL;--> statement-breakpoint
ALTER TABLE "doors" ADD COLUMN "kind" "door_kind" DEFAULT 'entrance' NOT NULL;--> statement-breakpoint
ALTER TABLE "doors" ADD COLUMN "pulse_duration_ms" integer DEFAULT 5000 NOT NULL;--> statement-breakpoint
ALTER TABLE "doors" ADD COLUMN "is_shareable" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "doors" ADD COLUMN "is_continuous_duty" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "doors" ADD COLUMN "has_sensor" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "doors" ADD COLUMN "max_open_seconds" integer DEFAULT 120 NOT NULL;--> statement-breakpoint
ALTER TABLE "doors" ADD COLUMN "opening_hours" jsonb;--> statement-breakpoint
ALTER TABLE "doors" ADD COLUMN "hold_open_hours" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "doors" ADD COLUMN "hold" jsonb;--> statement-breakpoint
ALTER TABLE "doors" ADD COLUMN "hold_suspension" jsonb;--> statement-breakpoint
ALTER TABLE "doors" ADD COLUMN "closure" jsonb;--> statement-breakpoint
ALTER TABLE "doors" ADD COLUMN "lockdown" jsonb;--> statement-breakpoint
ALTER TABLE "doors" ADD COLUMN "rules_version" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "access_group_members" ADD CONSTRAINT "access_group_members_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_group_members" ADD CONSTRAINT "access_group_members_group_id_access_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."access_groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_groups" ADD CONSTRAINT "access_groups_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_group_members_group_index" ON "access_group_members" USING btree ("group_id");--> statement-breakpoint
CREATE UNIQUE INDEX "access_groups_name_unique" ON "access_groups" USING btree ("community_id",lower("name"));--> statement-breakpoint
ALTER TABLE "doors" ADD CONSTRAINT "doors_hold_needs_continuous_duty" CHECK ("doors"."is_continuous_duty" or ("doors"."hold" is null and "doors"."hold_open_hours" = '[]'));
--> statement-breakpoint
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
--> statement-breakpoint
CREATE TABLE "authenticator_setups" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "authenticators" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_secret" text NOT NULL,
	"last_time_step" integer NOT NULL,
	"recovery_code_hashes" text[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "expires_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "communities" ADD COLUMN "requires_authenticator" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "authenticator_setups" ADD CONSTRAINT "authenticator_setups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authenticators" ADD CONSTRAINT "authenticators_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_expiry_index" ON "sessions" USING btree ("expires_at") WHERE "sessions"."expires_at" is not null;--> statement-breakpoint
UPDATE "sessions" SET "expires_at" = "created_at" + interval '720 hours' WHERE "device_name" = 'Management portal';
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "long_code_hash" text;
--> statement-breakpoint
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
--> statement-breakpoint
CREATE TYPE "public"."ring_channel" AS ENUM('app', 'link', 'telephone');--> statement-breakpoint
CREATE TABLE "pin_pauses" (
	"kiosk_id" uuid PRIMARY KEY NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "disabled_ring_channels" (
	"membership_id" uuid NOT NULL,
	"channel" "ring_channel" NOT NULL,
	CONSTRAINT "disabled_ring_channels_pk" PRIMARY KEY("membership_id","channel")
);
--> statement-breakpoint
CREATE TABLE "call_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"visit_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"channel" "ring_channel" NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "call_tokens_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "visits" ALTER COLUMN "unit_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "kiosks" ADD COLUMN "is_keypad_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "kiosks" ADD COLUMN "after_hours_phone" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "kiosks" ADD COLUMN "has_microphone" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "visit_recipients" ADD COLUMN "fallback_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "pin_pauses" ADD CONSTRAINT "pin_pauses_kiosk_id_kiosks_id_fk" FOREIGN KEY ("kiosk_id") REFERENCES "public"."kiosks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disabled_ring_channels" ADD CONSTRAINT "disabled_ring_channels_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_tokens" ADD CONSTRAINT "call_tokens_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "call_tokens_visit_index" ON "call_tokens" USING btree ("visit_id","membership_id");
--> statement-breakpoint
CREATE TYPE "public"."household_request_kind" AS ENUM('invite', 'no_account', 'join');--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'move' BEFORE 'device_offline';--> statement-breakpoint
ALTER TYPE "public"."notification_subject_kind" ADD VALUE 'membership';--> statement-breakpoint
ALTER TABLE "household_requests" ALTER COLUMN "membership_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "household_requests" ALTER COLUMN "email" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "household_requests" ADD COLUMN "kind" "household_request_kind" DEFAULT 'invite' NOT NULL;--> statement-breakpoint
ALTER TABLE "household_requests" ADD COLUMN "applicant_user_id" uuid;--> statement-breakpoint
ALTER TABLE "household_requests" ADD COLUMN "invite_id" uuid;--> statement-breakpoint
ALTER TABLE "household_requests" ADD COLUMN "unit_id" uuid;--> statement-breakpoint
UPDATE "household_requests" SET "unit_id" = (SELECT "unit_id" FROM "memberships" WHERE "id" = "household_requests"."membership_id");--> statement-breakpoint
ALTER TABLE "household_requests" ALTER COLUMN "unit_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "recipient_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "starts_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "household_requests" ADD CONSTRAINT "household_requests_applicant_user_id_users_id_fk" FOREIGN KEY ("applicant_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_requests" ADD CONSTRAINT "household_requests_invite_id_invites_id_fk" FOREIGN KEY ("invite_id") REFERENCES "public"."invites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_requests" ADD CONSTRAINT "household_requests_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "household_requests_unit_index" ON "household_requests" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "household_requests_applicant_index" ON "household_requests" USING btree ("applicant_user_id") WHERE "household_requests"."applicant_user_id" is not null;--> statement-breakpoint
CREATE INDEX "household_requests_invite_index" ON "household_requests" USING btree ("invite_id") WHERE "household_requests"."invite_id" is not null;--> statement-breakpoint
UPDATE "invites" SET "recipient_ids" = array(
	SELECT "id" FROM "expected_residents"
	WHERE "unit_id" = "invites"."unit_id" AND "membership_id" IS NULL AND "created_at" <= "invites"."created_at"
) WHERE "delivery" = 'letter';
--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'roster_changes' BEFORE 'household_request';--> statement-breakpoint
ALTER TYPE "public"."notification_subject_kind" ADD VALUE 'roster_import' BEFORE 'points';--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"name" text NOT NULL,
	"role" "role" NOT NULL,
	"token_hash" text NOT NULL,
	"creator_membership_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "api_keys_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "roster_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"membership_id" uuid,
	"api_key_id" uuid,
	"added_unit_ids" uuid[] NOT NULL,
	"added_resident_ids" uuid[] NOT NULL,
	"applied_change_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"undone_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "roster_proposals" (
	"community_id" uuid NOT NULL,
	"change_id" text NOT NULL,
	"person_id" uuid NOT NULL,
	"listing_id" uuid,
	"target_unit_id" uuid,
	"proposal" jsonb NOT NULL,
	"is_dismissed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "roster_proposals_community_id_change_id_pk" PRIMARY KEY("community_id","change_id")
);
--> statement-breakpoint
ALTER TABLE "deleted_resident_hashes" DROP CONSTRAINT "deleted_resident_hashes_unit_id_units_id_fk";
--> statement-breakpoint
ALTER TABLE "expected_residents" DROP CONSTRAINT "expected_residents_unit_id_units_id_fk";
--> statement-breakpoint
ALTER TABLE "invites" DROP CONSTRAINT "invites_unit_id_units_id_fk";
--> statement-breakpoint
ALTER TABLE "buildings" ADD COLUMN "alias_keys" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "units" ADD COLUMN "has_former_member" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_creator_membership_id_memberships_id_fk" FOREIGN KEY ("creator_membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_imports" ADD CONSTRAINT "roster_imports_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_imports" ADD CONSTRAINT "roster_imports_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_imports" ADD CONSTRAINT "roster_imports_api_key_id_api_keys_id_fk" FOREIGN KEY ("api_key_id") REFERENCES "public"."api_keys"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_proposals" ADD CONSTRAINT "roster_proposals_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_proposals" ADD CONSTRAINT "roster_proposals_listing_id_expected_residents_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."expected_residents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_proposals" ADD CONSTRAINT "roster_proposals_target_unit_id_units_id_fk" FOREIGN KEY ("target_unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "api_keys_community_index" ON "api_keys" USING btree ("community_id","created_at","id");--> statement-breakpoint
CREATE INDEX "roster_imports_community_index" ON "roster_imports" USING btree ("community_id","created_at","id");--> statement-breakpoint
CREATE INDEX "roster_proposals_listing_index" ON "roster_proposals" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "roster_proposals_unit_index" ON "roster_proposals" USING btree ("target_unit_id");--> statement-breakpoint
ALTER TABLE "deleted_resident_hashes" ADD CONSTRAINT "deleted_resident_hashes_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expected_residents" ADD CONSTRAINT "expected_residents_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE TYPE "public"."contact_channel" AS ENUM('email', 'phone');--> statement-breakpoint
CREATE TABLE "contact_changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"channel" "contact_channel" NOT NULL,
	"new_value" text NOT NULL,
	"notice_channel" "contact_channel" NOT NULL,
	"notice_value" text NOT NULL,
	"code_hash" text NOT NULL,
	"approval_code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"confirmed_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "contact_changes" ADD CONSTRAINT "contact_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "contact_changes_user_index" ON "contact_changes" USING btree ("user_id");
--> statement-breakpoint
CREATE TYPE "public"."trunk_status" AS ENUM('available', 'rejecting', 'unreachable');--> statement-breakpoint
CREATE TABLE "telephone_gateway" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"socket_id" text,
	"last_seen_at" timestamp (3) with time zone,
	"trunk_status" "trunk_status" DEFAULT 'unreachable' NOT NULL,
	"outage_started_at" timestamp (3) with time zone,
	"is_outage_reported" boolean DEFAULT false NOT NULL,
	CONSTRAINT "telephone_gateway_single_row" CHECK ("telephone_gateway"."id" = 1)
);
--> statement-breakpoint
CREATE TYPE "public"."pass_purpose" AS ENUM('carrier', 'vendor', 'tour', 'lockout', 'other');--> statement-breakpoint
ALTER TYPE "public"."access_method" ADD VALUE 'pin' BEFORE 'hold_start';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'key_ending' BEFORE 'maintenance_notice';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'pass_ending' BEFORE 'maintenance_notice';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'parcel' BEFORE 'maintenance_notice';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'personal_pin' BEFORE 'maintenance_notice';--> statement-breakpoint
ALTER TYPE "public"."notification_subject_kind" ADD VALUE 'pass' BEFORE 'kiosk';--> statement-breakpoint
ALTER TYPE "public"."notification_subject_kind" ADD VALUE 'personal_pin' BEFORE 'kiosk';--> statement-breakpoint
CREATE TABLE "issued_pins" (
	"pin_hash" text PRIMARY KEY NOT NULL,
	"membership_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parcels" (
	"visit_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	CONSTRAINT "parcels_pk" PRIMARY KEY("visit_id","unit_id")
);
--> statement-breakpoint
ALTER TABLE "shared_keys" ALTER COLUMN "membership_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "shared_keys" ALTER COLUMN "unit_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "shared_keys" ADD COLUMN "purpose" "pass_purpose";--> statement-breakpoint
ALTER TABLE "shared_keys" ADD COLUMN "restricted_door_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "shared_keys" ADD COLUMN "remind_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "shared_keys" ADD COLUMN "is_reminded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "issued_pins" ADD CONSTRAINT "issued_pins_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "issued_pins_membership_unique" ON "issued_pins" USING btree ("membership_id") WHERE "issued_pins"."membership_id" is not null;--> statement-breakpoint
CREATE INDEX "parcels_unit_index" ON "parcels" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "shared_keys_pass_index" ON "shared_keys" USING btree ("community_id","valid_until","id") WHERE "shared_keys"."purpose" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "shared_keys_pass_request_id_unique" ON "shared_keys" USING btree ("community_id","request_id") WHERE "shared_keys"."purpose" is not null;--> statement-breakpoint
CREATE INDEX "shared_keys_reminder_index" ON "shared_keys" USING btree ("remind_at") WHERE "shared_keys"."remind_at" is not null and not "shared_keys"."is_reminded";--> statement-breakpoint
ALTER TABLE "shared_keys" ADD CONSTRAINT "shared_keys_has_one_owner" CHECK (("shared_keys"."membership_id" is null) = ("shared_keys"."purpose" is not null));--> statement-breakpoint
INSERT INTO "issued_pins" ("pin_hash", "created_at")
SELECT "pin_hash", "created_at" FROM "shared_keys" WHERE "pin_hash" IS NOT NULL;--> statement-breakpoint
-- The last period can end up to a week before ends_at, and the reminder must precede it.
UPDATE "shared_keys" SET "remind_at" = greatest("starts_at", "ends_at" - interval '8 days')
WHERE "weekly_hours" IS NOT NULL AND "valid_until" > now();
--> statement-breakpoint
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
--> statement-breakpoint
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
--> statement-breakpoint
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
--> statement-breakpoint
DROP INDEX "access_events_membership_index";--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "is_wrong_pin" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "access_events_visit_index" ON "access_events" USING btree ("visit_id") WHERE "access_events"."visit_id" is not null;--> statement-breakpoint
CREATE INDEX "access_events_membership_index" ON "access_events" USING btree ("membership_id","at","id");
--> statement-breakpoint
ALTER TABLE "access_events" ADD COLUMN "reason_message" jsonb;--> statement-breakpoint
ALTER TABLE "communities" ADD COLUMN "locale" text DEFAULT 'en' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "locale" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "device_locale" text;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "title_message" jsonb;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "body_message" jsonb;--> statement-breakpoint
ALTER TABLE "expected_residents" ADD COLUMN "locale" text;
--> statement-breakpoint
ALTER TYPE "public"."outbox_priority" ADD VALUE 'alert' BEFORE 'urgent';

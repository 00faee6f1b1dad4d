CREATE TYPE "public"."access_method" AS ENUM('tap', 'ble', 'kiosk', 'key');--> statement-breakpoint
CREATE TYPE "public"."access_result" AS ENUM('granted', 'denied');--> statement-breakpoint
CREATE TYPE "public"."relay_status" AS ENUM('unconfirmed', 'pulsed', 'not_pulsed');--> statement-breakpoint
CREATE TYPE "public"."door_audience" AS ENUM('all_residents', 'building', 'managers');--> statement-breakpoint
CREATE TYPE "public"."household_request_state" AS ENUM('pending', 'approved', 'declined');--> statement-breakpoint
CREATE TYPE "public"."invite_delivery" AS ENUM('code', 'email', 'letter');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('resident', 'manager');--> statement-breakpoint
CREATE TYPE "public"."notice_kind" AS ENUM('maintenance', 'event', 'general');--> statement-breakpoint
CREATE TYPE "public"."notification_type" AS ENUM('ticket_update', 'missed_call', 'guest_arrival', 'maintenance_notice', 'event_notice', 'general_notice', 'video', 'reward', 'household_request', 'device_offline', 'pin_failures');--> statement-breakpoint
CREATE TYPE "public"."notification_subject_kind" AS ENUM('ticket', 'notice', 'visit', 'video', 'reward', 'points', 'door', 'key', 'kiosk', 'household_request');--> statement-breakpoint
CREATE TYPE "public"."pairing_target_kind" AS ENUM('door', 'kiosk');--> statement-breakpoint
CREATE TYPE "public"."points_reason" AS ENUM('coupon', 'maintenance_feedback', 'event', 'redeem', 'adjust');--> statement-breakpoint
CREATE TYPE "public"."ticket_category" AS ENUM('plumbing', 'electrical', 'appliance', 'hvac', 'other');--> statement-breakpoint
CREATE TYPE "public"."ticket_state" AS ENUM('submitted', 'assigned', 'in_progress', 'resolved', 'closed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."video_state" AS ENUM('processing', 'ready', 'failed');--> statement-breakpoint
CREATE TYPE "public"."call_state" AS ENUM('ringing', 'answered', 'declined', 'missed', 'dnd_skipped', 'pin');--> statement-breakpoint
CREATE TYPE "public"."visit_recipient_state" AS ENUM('called', 'declined', 'skipped');--> statement-breakpoint
CREATE TABLE "access_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"request_id" uuid NOT NULL,
	"community_id" uuid NOT NULL,
	"door_id" uuid NOT NULL,
	"controller_id" uuid,
	"user_id" uuid,
	"membership_id" uuid,
	"unit_id" uuid,
	"key_id" uuid,
	"visit_id" uuid,
	"method" "access_method" NOT NULL,
	"result" "access_result" NOT NULL,
	"reason" text,
	"reason_text" text,
	"relay_status" "relay_status" NOT NULL,
	"is_reported" boolean NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "access_events_request_id_unique" UNIQUE("request_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"identifier" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ble_grants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"community_id" uuid NOT NULL,
	"door_ids" uuid[] NOT NULL,
	"serial_number" integer DEFAULT 1 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ble_grants_session_membership_unique" UNIQUE("session_id","membership_id")
);
--> statement-breakpoint
CREATE TABLE "ble_revocations" (
	"door_id" uuid NOT NULL,
	"grant_id" uuid NOT NULL,
	"serial_number" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ble_revocations_door_id_grant_id_pk" PRIMARY KEY("door_id","grant_id")
);
--> statement-breakpoint
CREATE TABLE "communities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"timezone" text NOT NULL,
	"smart_home_enabled" boolean DEFAULT false NOT NULL,
	"smart_home_url" text
);
--> statement-breakpoint
CREATE TABLE "coupon_uses" (
	"coupon_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "coupon_uses_pkey" PRIMARY KEY("user_id","coupon_id")
);
--> statement-breakpoint
CREATE TABLE "coupons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"business_name" text NOT NULL,
	"title" text NOT NULL,
	"details" text DEFAULT '' NOT NULL,
	"code" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"points_on_use" integer DEFAULT 0 NOT NULL,
	"use_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "coupons_points_on_use_not_negative" CHECK ("coupons"."points_on_use" >= 0)
);
--> statement-breakpoint
CREATE TABLE "api_uptime" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"last_checked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "api_uptime_single_row" CHECK ("api_uptime"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "device_alerts" (
	"target_id" uuid PRIMARY KEY NOT NULL,
	"offline_since" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "building_routes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"building" text NOT NULL,
	"lowercase_building" text GENERATED ALWAYS AS (lower(building)) STORED NOT NULL,
	"points" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entrances" (
	"door_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "door_controllers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"door_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"paired_at" timestamp (3) with time zone NOT NULL,
	"socket_id" text,
	"last_seen_at" timestamp (3) with time zone,
	CONSTRAINT "door_controllers_door_id_unique" UNIQUE("door_id"),
	CONSTRAINT "door_controllers_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "doors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"name" text NOT NULL,
	"audience" "door_audience" NOT NULL,
	"building" text,
	"beacon_uuid" uuid NOT NULL,
	"beacon_major" integer NOT NULL,
	"beacon_minor" integer NOT NULL,
	"sort_order" integer GENERATED ALWAYS AS IDENTITY (sequence name "doors_sort_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"retired_at" timestamp (3) with time zone,
	CONSTRAINT "doors_building_matches_audience" CHECK (("doors"."audience" = 'building') = ("doors"."building" is not null))
);
--> statement-breakpoint
CREATE TABLE "photo_recalls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"kiosk_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"range_start" timestamp (3) with time zone NOT NULL,
	"range_end" timestamp (3) with time zone NOT NULL,
	"recalled_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_check_ins" (
	"notice_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"checked_in_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "event_check_ins_pkey" PRIMARY KEY("notice_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "deleted_resident_hashes" (
	"unit_id" uuid NOT NULL,
	"identity_hash" text NOT NULL,
	CONSTRAINT "deleted_resident_hashes_unit_id_identity_hash_pk" PRIMARY KEY("unit_id","identity_hash")
);
--> statement-breakpoint
CREATE TABLE "expected_residents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"email" text,
	"phone" text,
	"search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(display_name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, ''), NFKD), '[\u0300-\u036f\u0027\u2019]', '', 'g'))) STORED NOT NULL,
	"membership_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "expected_residents_membership_unique" UNIQUE("membership_id")
);
--> statement-breakpoint
CREATE TABLE "household_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"membership_id" uuid NOT NULL,
	"community_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"email" text NOT NULL,
	"state" "household_request_state" DEFAULT 'pending' NOT NULL,
	"expected_resident_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"unit_id" uuid,
	"role" "role" NOT NULL,
	"code_hash" text,
	"delivery" "invite_delivery" DEFAULT 'code' NOT NULL,
	"expected_resident_id" uuid,
	"email" text,
	"next_send_at" timestamp (3) with time zone,
	"send_attempt_count" integer DEFAULT 0 NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"max_uses" integer NOT NULL,
	"use_count" integer DEFAULT 0 NOT NULL,
	"created_by_user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "invites_code_hash_unique" UNIQUE("code_hash"),
	CONSTRAINT "invites_use_count_within_limit" CHECK ("invites"."use_count" <= "invites"."max_uses")
);
--> statement-breakpoint
CREATE TABLE "shared_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"membership_id" uuid NOT NULL,
	"issuer_id" uuid NOT NULL,
	"community_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"holder_name" text NOT NULL,
	"door_ids" uuid[] NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"single_use" boolean NOT NULL,
	"delivery" boolean DEFAULT false NOT NULL,
	"weekly_hours" jsonb,
	"token_hash" text NOT NULL,
	"encrypted_token" text NOT NULL,
	"pin_hash" text,
	"encrypted_pin" text,
	"used_at" timestamp (3) with time zone,
	"pending_event_id" uuid,
	"arrived_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"valid_until" timestamp (3) with time zone GENERATED ALWAYS AS (least(ends_at, revoked_at, case when pending_event_id is null then used_at end)) STORED NOT NULL,
	CONSTRAINT "shared_keys_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "shared_keys_window_is_ordered" CHECK ("shared_keys"."starts_at" < "shared_keys"."ends_at")
);
--> statement-breakpoint
CREATE TABLE "kiosk_devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kiosk_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"paired_at" timestamp (3) with time zone NOT NULL,
	"socket_id" text,
	"last_seen_at" timestamp (3) with time zone,
	CONSTRAINT "kiosk_devices_kiosk_id_unique" UNIQUE("kiosk_id"),
	CONSTRAINT "kiosk_devices_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "kiosks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"door_id" uuid NOT NULL,
	"name" text NOT NULL,
	"retired_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"community_id" uuid NOT NULL,
	"unit_id" uuid,
	"role" "role" NOT NULL,
	"dnd" boolean DEFAULT false NOT NULL,
	"ble_auto_unlock" boolean DEFAULT false NOT NULL,
	"listed_in_directory" boolean DEFAULT false NOT NULL,
	"points_balance" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"ended_by_user_id" uuid,
	CONSTRAINT "memberships_resident_has_unit" CHECK ("memberships"."role" = 'manager' or "memberships"."unit_id" is not null),
	CONSTRAINT "memberships_points_balance_not_negative" CHECK ("memberships"."points_balance" >= 0)
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid,
	"community_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"kind" "notice_kind" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"starts_at" timestamp (3) with time zone,
	"push_sent" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	CONSTRAINT "notices_request_id_unique" UNIQUE("request_id","community_id"),
	CONSTRAINT "notices_event_has_start" CHECK ("notices"."kind" <> 'event' or "notices"."starts_at" is not null)
);
--> statement-breakpoint
CREATE TABLE "muted_notification_types" (
	"user_id" uuid NOT NULL,
	"type" "notification_type" NOT NULL,
	CONSTRAINT "muted_notification_types_user_id_type_pk" PRIMARY KEY("user_id","type")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"membership_id" uuid NOT NULL,
	"role" "role" NOT NULL,
	"type" "notification_type" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"subject_kind" "notification_subject_kind" NOT NULL,
	"subject_id" uuid NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"is_push_pending" boolean DEFAULT false NOT NULL,
	"push_lease_expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pairing_codes" (
	"target_id" uuid PRIMARY KEY NOT NULL,
	"target_kind" "pairing_target_kind" NOT NULL,
	"community_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pairing_codes_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "points_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"membership_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" "points_reason" NOT NULL,
	"ref_id" uuid NOT NULL,
	"description" text NOT NULL,
	"adjusted_by_user_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "points_entries_delta_not_zero" CHECK ("points_entries"."delta" <> 0)
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"installation_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "redemptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"reward_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"reward_title" text NOT NULL,
	"points_cost" integer NOT NULL,
	"claim_code" text NOT NULL,
	"redeemed_at" timestamp (3) with time zone NOT NULL,
	"handed_over_at" timestamp (3) with time zone,
	"handed_over_by_user_id" uuid
);
--> statement-breakpoint
CREATE TABLE "rewards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"title" text NOT NULL,
	"points_cost" integer NOT NULL,
	"stock" integer NOT NULL,
	"redemption_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "rewards_stock_not_negative" CHECK ("rewards"."stock" >= 0),
	CONSTRAINT "rewards_points_cost_positive" CHECK ("rewards"."points_cost" > 0)
);
--> statement-breakpoint
CREATE TABLE "ticket_ratings" (
	"ticket_id" uuid PRIMARY KEY NOT NULL,
	"score" smallint NOT NULL,
	"comment" text NOT NULL,
	"rated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ticket_ratings_score_in_range" CHECK ("ticket_ratings"."score" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "ticket_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ticket_entries_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"request_id" uuid,
	"ticket_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"state" "ticket_state",
	"body" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ticket_entries_state_or_body" CHECK (num_nonnulls("ticket_entries"."state", "ticket_entries"."body") = 1)
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"request_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"membership_id" uuid NOT NULL,
	"community_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"category" "ticket_category" NOT NULL,
	"description" text NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"permission_to_enter" boolean NOT NULL,
	"state" "ticket_state" NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "units" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"label" text NOT NULL,
	"building" text DEFAULT '' NOT NULL,
	"floor" integer,
	"search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(building || ' ' || label, NFKD), '[\u0300-\u036f\u0027\u2019]', '', 'g'))) STORED NOT NULL,
	"directions_text" text DEFAULT '' NOT NULL,
	"management_directions_text" text,
	"directions_author_ids" uuid[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"phone" text,
	"display_name" text DEFAULT '' NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(display_name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, ''), NFKD), '[\u0300-\u036f\u0027\u2019]', '', 'g'))) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"title" text NOT NULL,
	"playback_id" uuid NOT NULL,
	"state" "video_state" DEFAULT 'processing' NOT NULL,
	"failure_reason" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"duration_s" integer,
	"aspect_ratio" real,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "videos_playback_id_unique" UNIQUE("playback_id")
);
--> statement-breakpoint
CREATE TABLE "visit_recipients" (
	"visit_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"state" "visit_recipient_state" NOT NULL,
	"is_dismissed" boolean DEFAULT false NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "visit_recipients_pk" PRIMARY KEY("visit_id","membership_id")
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"community_id" uuid NOT NULL,
	"kiosk_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"photo_id" uuid,
	"call_state" "call_state" NOT NULL,
	"request_id" uuid,
	"has_rung" boolean DEFAULT true NOT NULL,
	"opened_door" boolean DEFAULT false NOT NULL,
	"answering_membership_id" uuid,
	"answering_session_id" uuid,
	"started_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"kiosk_seen_at" timestamp (3) with time zone,
	"resident_seen_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "access_events" ADD CONSTRAINT "access_events_door_id_doors_id_fk" FOREIGN KEY ("door_id") REFERENCES "public"."doors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ble_revocations" ADD CONSTRAINT "ble_revocations_door_id_doors_id_fk" FOREIGN KEY ("door_id") REFERENCES "public"."doors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupon_uses" ADD CONSTRAINT "coupon_uses_coupon_id_coupons_id_fk" FOREIGN KEY ("coupon_id") REFERENCES "public"."coupons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupon_uses" ADD CONSTRAINT "coupon_uses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupons" ADD CONSTRAINT "coupons_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "building_routes" ADD CONSTRAINT "building_routes_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entrances" ADD CONSTRAINT "entrances_door_id_doors_id_fk" FOREIGN KEY ("door_id") REFERENCES "public"."doors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "door_controllers" ADD CONSTRAINT "door_controllers_door_id_doors_id_fk" FOREIGN KEY ("door_id") REFERENCES "public"."doors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doors" ADD CONSTRAINT "doors_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_recalls" ADD CONSTRAINT "photo_recalls_kiosk_id_kiosks_id_fk" FOREIGN KEY ("kiosk_id") REFERENCES "public"."kiosks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_recalls" ADD CONSTRAINT "photo_recalls_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_check_ins" ADD CONSTRAINT "event_check_ins_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_check_ins" ADD CONSTRAINT "event_check_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_resident_hashes" ADD CONSTRAINT "deleted_resident_hashes_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expected_residents" ADD CONSTRAINT "expected_residents_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expected_residents" ADD CONSTRAINT "expected_residents_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expected_residents" ADD CONSTRAINT "expected_residents_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_requests" ADD CONSTRAINT "household_requests_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_requests" ADD CONSTRAINT "household_requests_expected_resident_id_expected_residents_id_fk" FOREIGN KEY ("expected_resident_id") REFERENCES "public"."expected_residents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_expected_resident_id_expected_residents_id_fk" FOREIGN KEY ("expected_resident_id") REFERENCES "public"."expected_residents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_created_by_user_id_users_id_fk" FOREIGN KEY ("created_by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_keys" ADD CONSTRAINT "shared_keys_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kiosk_devices" ADD CONSTRAINT "kiosk_devices_kiosk_id_kiosks_id_fk" FOREIGN KEY ("kiosk_id") REFERENCES "public"."kiosks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kiosks" ADD CONSTRAINT "kiosks_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kiosks" ADD CONSTRAINT "kiosks_door_id_doors_id_fk" FOREIGN KEY ("door_id") REFERENCES "public"."doors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_ended_by_user_id_users_id_fk" FOREIGN KEY ("ended_by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_notification_types" ADD CONSTRAINT "muted_notification_types_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairing_codes" ADD CONSTRAINT "pairing_codes_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_entries" ADD CONSTRAINT "points_entries_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_entries" ADD CONSTRAINT "points_entries_adjusted_by_user_id_users_id_fk" FOREIGN KEY ("adjusted_by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_reward_id_rewards_id_fk" FOREIGN KEY ("reward_id") REFERENCES "public"."rewards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_handed_over_by_user_id_users_id_fk" FOREIGN KEY ("handed_over_by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rewards" ADD CONSTRAINT "rewards_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_ratings" ADD CONSTRAINT "ticket_ratings_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_entries" ADD CONSTRAINT "ticket_entries_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_entries" ADD CONSTRAINT "ticket_entries_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "units" ADD CONSTRAINT "units_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_recipients" ADD CONSTRAINT "visit_recipients_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_recipients" ADD CONSTRAINT "visit_recipients_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_kiosk_id_kiosks_id_fk" FOREIGN KEY ("kiosk_id") REFERENCES "public"."kiosks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_events_community_index" ON "access_events" USING btree ("community_id","at","id");--> statement-breakpoint
CREATE INDEX "access_events_door_index" ON "access_events" USING btree ("community_id","door_id","at","id");--> statement-breakpoint
CREATE INDEX "access_events_unit_index" ON "access_events" USING btree ("community_id","unit_id","at","id");--> statement-breakpoint
CREATE INDEX "access_events_method_index" ON "access_events" USING btree ("community_id","method","at","id");--> statement-breakpoint
CREATE INDEX "access_events_denied_index" ON "access_events" USING btree ("community_id","at","id") WHERE "access_events"."result" = 'denied';--> statement-breakpoint
CREATE INDEX "access_events_key_index" ON "access_events" USING btree ("key_id","at","id") WHERE "access_events"."key_id" is not null;--> statement-breakpoint
CREATE INDEX "access_events_pulsed_index" ON "access_events" USING btree ("community_id","at") WHERE "access_events"."relay_status" = 'pulsed';--> statement-breakpoint
CREATE INDEX "access_events_membership_index" ON "access_events" USING btree ("membership_id","at","id") WHERE "access_events"."relay_status" = 'pulsed';--> statement-breakpoint
CREATE INDEX "access_events_unreported_index" ON "access_events" USING btree ("controller_id") WHERE "access_events"."relay_status" = 'unconfirmed' and not "access_events"."is_reported";--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "ble_grants_community_index" ON "ble_grants" USING btree ("community_id","membership_id");--> statement-breakpoint
CREATE INDEX "coupons_community_index" ON "coupons" USING btree ("community_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "building_routes_building_unique" ON "building_routes" USING btree ("community_id","lowercase_building");--> statement-breakpoint
CREATE UNIQUE INDEX "doors_beacon_unique" ON "doors" USING btree ("community_id","beacon_uuid","beacon_major","beacon_minor") WHERE "doors"."retired_at" is null;--> statement-breakpoint
CREATE INDEX "photo_recalls_community_index" ON "photo_recalls" USING btree ("community_id","recalled_at","id");--> statement-breakpoint
CREATE INDEX "expected_residents_community_index" ON "expected_residents" USING btree ("community_id");--> statement-breakpoint
CREATE INDEX "expected_residents_unit_index" ON "expected_residents" USING btree ("unit_id");--> statement-breakpoint
CREATE UNIQUE INDEX "household_requests_pending_unique" ON "household_requests" USING btree ("membership_id","email") WHERE "household_requests"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "household_requests_membership_index" ON "household_requests" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "household_requests_resident_index" ON "household_requests" USING btree ("expected_resident_id");--> statement-breakpoint
CREATE INDEX "household_requests_community_index" ON "household_requests" USING btree ("community_id","state","created_at","id");--> statement-breakpoint
CREATE INDEX "invites_community_index" ON "invites" USING btree ("community_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invites_unit_index" ON "invites" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "invites_resident_index" ON "invites" USING btree ("expected_resident_id");--> statement-breakpoint
CREATE INDEX "invites_unsent_index" ON "invites" USING btree ("next_send_at") WHERE "invites"."next_send_at" is not null;--> statement-breakpoint
CREATE INDEX "shared_keys_membership_index" ON "shared_keys" USING btree ("membership_id","valid_until","id");--> statement-breakpoint
CREATE INDEX "shared_keys_community_index" ON "shared_keys" USING btree ("community_id","valid_until","id");--> statement-breakpoint
CREATE UNIQUE INDEX "shared_keys_pin_hash_unique" ON "shared_keys" USING btree ("pin_hash") WHERE "shared_keys"."pin_hash" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "kiosks_door_unique" ON "kiosks" USING btree ("door_id") WHERE "kiosks"."retired_at" is null;--> statement-breakpoint
CREATE INDEX "kiosks_community_index" ON "kiosks" USING btree ("community_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_current_unique" ON "memberships" USING btree ("user_id","community_id") WHERE "memberships"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "memberships_community_index" ON "memberships" USING btree ("community_id","role");--> statement-breakpoint
CREATE INDEX "memberships_user_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_unit_index" ON "memberships" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "memberships_ended_index" ON "memberships" USING btree ("unit_id","ended_at") WHERE "memberships"."ended_at" is not null;--> statement-breakpoint
CREATE INDEX "notices_community_index" ON "notices" USING btree ("community_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notices_event_index" ON "notices" USING btree ("community_id","starts_at","id") WHERE "notices"."kind" = 'event';--> statement-breakpoint
CREATE INDEX "notices_unsent_index" ON "notices" USING btree ("created_at") WHERE not "notices"."push_sent";--> statement-breakpoint
CREATE INDEX "notifications_inbox_index" ON "notifications" USING btree ("membership_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("membership_id") WHERE not "notifications"."is_read";--> statement-breakpoint
CREATE INDEX "notifications_subject_index" ON "notifications" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "notifications_created_at_index" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_pending_index" ON "notifications" USING btree ("created_at") WHERE "notifications"."is_push_pending";--> statement-breakpoint
CREATE INDEX "photos_uploader_index" ON "photos" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "photos_expiry_index" ON "photos" USING btree ("expires_at") WHERE "photos"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "points_entries_membership_index" ON "points_entries" USING btree ("membership_id","at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "points_entries_ref_unique" ON "points_entries" USING btree ("membership_id","reason","ref_id");--> statement-breakpoint
CREATE INDEX "push_tokens_user_index" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "redemptions_request_unique" ON "redemptions" USING btree ("membership_id","request_id");--> statement-breakpoint
CREATE INDEX "redemptions_membership_index" ON "redemptions" USING btree ("membership_id","redeemed_at","id");--> statement-breakpoint
CREATE INDEX "redemptions_claim_code_index" ON "redemptions" USING btree ("community_id","claim_code" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "redemptions_pending_index" ON "redemptions" USING btree ("community_id","redeemed_at","id") WHERE "redemptions"."handed_over_at" is null;--> statement-breakpoint
CREATE INDEX "redemptions_handed_over_index" ON "redemptions" USING btree ("community_id","redeemed_at","id") WHERE "redemptions"."handed_over_at" is not null;--> statement-breakpoint
CREATE INDEX "rewards_community_index" ON "rewards" USING btree ("community_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "ticket_entries_request_id_unique" ON "ticket_entries" USING btree ("ticket_id","request_id");--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_request_id_unique" ON "tickets" USING btree ("membership_id","request_id");--> statement-breakpoint
CREATE INDEX "tickets_membership_index" ON "tickets" USING btree ("membership_id","created_at","id");--> statement-breakpoint
CREATE INDEX "tickets_community_index" ON "tickets" USING btree ("community_id","created_at","id");--> statement-breakpoint
CREATE INDEX "tickets_board_index" ON "tickets" USING btree ("community_id","state","created_at","id","category");--> statement-breakpoint
CREATE UNIQUE INDEX "units_label_unique" ON "units" USING btree ("community_id",lower("building"),length("label"),lower("label"));--> statement-breakpoint
CREATE INDEX "videos_community_index" ON "videos" USING btree ("community_id","created_at","id");--> statement-breakpoint
CREATE INDEX "videos_processing_index" ON "videos" USING btree ("attempt_count","created_at") WHERE "videos"."state" = 'processing';--> statement-breakpoint
CREATE INDEX "visit_recipients_membership_index" ON "visit_recipients" USING btree ("membership_id","started_at","visit_id");--> statement-breakpoint
CREATE UNIQUE INDEX "visits_open_call_unique" ON "visits" USING btree ("kiosk_id") WHERE "visits"."ended_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "visits_request_unique" ON "visits" USING btree ("kiosk_id","request_id") WHERE "visits"."request_id" is not null;--> statement-breakpoint
CREATE INDEX "visits_kiosk_index" ON "visits" USING btree ("kiosk_id","started_at","id");--> statement-breakpoint
CREATE INDEX "visits_photo_index" ON "visits" USING btree ("photo_id") WHERE "visits"."photo_id" is not null;
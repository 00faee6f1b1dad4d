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

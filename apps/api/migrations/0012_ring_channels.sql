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
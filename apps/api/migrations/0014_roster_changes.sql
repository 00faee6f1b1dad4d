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
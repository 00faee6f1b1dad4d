ALTER TABLE "coupons" ADD COLUMN "request_id" uuid;--> statement-breakpoint
ALTER TABLE "shared_keys" ADD COLUMN "request_id" uuid;--> statement-breakpoint
ALTER TABLE "rewards" ADD COLUMN "request_id" uuid;--> statement-breakpoint
ALTER TABLE "videos" ADD COLUMN "request_id" uuid;--> statement-breakpoint
CREATE INDEX "doors_community_index" ON "doors" USING btree ("community_id","sort_order");--> statement-breakpoint
CREATE INDEX "expected_residents_waiting_index" ON "expected_residents" USING btree ("community_id","unit_id","id","created_at","email","search_text") WHERE "expected_residents"."membership_id" is null;--> statement-breakpoint
CREATE INDEX "invites_letter_index" ON "invites" USING btree ("community_id","unit_id","expires_at") WHERE invites.revoked_at is null and invites.use_count < invites.max_uses and "invites"."delivery" = 'letter';--> statement-breakpoint
CREATE INDEX "invites_email_index" ON "invites" USING btree ("community_id","expected_resident_id","expires_at") WHERE invites.revoked_at is null and invites.use_count < invites.max_uses and coalesce("invites"."sent_at", "invites"."next_send_at") is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "shared_keys_request_id_unique" ON "shared_keys" USING btree ("membership_id","request_id") WHERE "shared_keys"."request_id" is not null;--> statement-breakpoint
CREATE INDEX "memberships_occupancy_index" ON "memberships" USING btree ("community_id","ended_at","unit_id","user_id");--> statement-breakpoint
CREATE INDEX "ticket_entries_author_index" ON "ticket_entries" USING btree ("author_id") WHERE "ticket_entries"."body" is not null;--> statement-breakpoint
CREATE INDEX "units_list_index" ON "units" USING btree ("community_id",lower("building"),length("label"),lower("label"),"id","building","label","floor","search_text");--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING btree ("id","search_text");--> statement-breakpoint
ALTER TABLE "coupons" ADD CONSTRAINT "coupons_request_id_unique" UNIQUE("request_id","community_id");--> statement-breakpoint
ALTER TABLE "rewards" ADD CONSTRAINT "rewards_request_id_unique" UNIQUE("request_id","community_id");--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_request_id_unique" UNIQUE("request_id","community_id");
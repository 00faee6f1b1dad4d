ALTER TABLE "videos" ADD COLUMN "request_id" uuid;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_request_id_unique" UNIQUE("request_id","community_id");
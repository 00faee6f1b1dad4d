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
DROP INDEX "members_name_search_index";--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "searchable_name" text GENERATED ALWAYS AS (lower(regexp_replace(normalize("members"."name", NFD), '[\u0300-\u036f]', '', 'g'))) STORED;--> statement-breakpoint
CREATE INDEX "members_name_search_index" ON "members" USING gin ("searchable_name" gin_trgm_ops) WITH (fastupdate=off);
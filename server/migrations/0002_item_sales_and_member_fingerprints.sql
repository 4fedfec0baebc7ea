CREATE TABLE "item_sales" (
	"store_id" uuid NOT NULL,
	"business_date" date NOT NULL,
	"item_id" uuid NOT NULL,
	"name" text NOT NULL,
	"sold_quantity" integer NOT NULL,
	"unit_price" bigint NOT NULL,
	"cost" bigint,
	"ordered_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "member_fingerprints" (
	"store_id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	CONSTRAINT "member_fingerprints_store_id_fingerprint_pk" PRIMARY KEY("store_id","fingerprint")
);
--> statement-breakpoint
CREATE INDEX "item_sales_date_index" ON "item_sales" USING btree ("store_id","business_date");
CREATE TABLE "search_segments" (
	"segment" integer PRIMARY KEY NOT NULL,
	"version" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
INSERT INTO "search_segments" ("segment") SELECT DISTINCT "id" / 4096 FROM "search_passages";

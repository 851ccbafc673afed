CREATE TABLE "search_documents" (
	"resource_id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"content_hash" text NOT NULL,
	"analyzer_version" text NOT NULL,
	"model_id" text,
	"first_passage_id" integer NOT NULL,
	"terms" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_passages" (
	"id" integer PRIMARY KEY NOT NULL,
	"resource_id" uuid NOT NULL,
	"block_start" integer NOT NULL,
	"block_end" integer NOT NULL,
	"anchor" text,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_postings" (
	"term" text collate "C" NOT NULL,
	"type" text NOT NULL,
	"segment" integer NOT NULL,
	"entries" "bytea" NOT NULL,
	CONSTRAINT "search_postings_term_type_segment_pk" PRIMARY KEY("term","type","segment")
);
--> statement-breakpoint
CREATE TABLE "search_vectors" (
	"passage_id" integer PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"embedding" halfvec(128) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"word" text collate "C" PRIMARY KEY NOT NULL,
	"term" text collate "C" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "search_passages" ADD CONSTRAINT "search_passages_resource_id_search_documents_resource_id_fk" FOREIGN KEY ("resource_id") REFERENCES "public"."search_documents"("resource_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_vectors" ADD CONSTRAINT "search_vectors_passage_id_search_passages_id_fk" FOREIGN KEY ("passage_id") REFERENCES "public"."search_passages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "search_passages_resource" ON "search_passages" USING btree ("resource_id");--> statement-breakpoint
CREATE INDEX "search_vectors_type" ON "search_vectors" USING btree ("type") WHERE type <> 'case_law';--> statement-breakpoint
CREATE INDEX "search_vectors_case_law" ON "search_vectors" USING hnsw ("embedding" halfvec_ip_ops) WHERE type = 'case_law';
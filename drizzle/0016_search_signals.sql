ALTER TABLE "search_documents" ADD COLUMN "passage_count" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "search_passages" ADD COLUMN "is_topic" boolean DEFAULT false NOT NULL;
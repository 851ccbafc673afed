CREATE TABLE "rate_instruments" (
	"source_file_id" uuid PRIMARY KEY NOT NULL,
	"instrument" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_settlements" (
	"source_path" text NOT NULL,
	"target_path" text NOT NULL,
	"clause" text NOT NULL,
	"effective_from" date NOT NULL,
	"restatements" jsonb NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "rate_settlements_source_path_target_path_clause_pk" PRIMARY KEY("source_path","target_path","clause")
);
--> statement-breakpoint
CREATE TABLE "rate_state" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"version_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	"checked_up_to" date,
	"replay_hash" text,
	"unapplied" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_versions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"origin" text NOT NULL,
	"overlap_key" text NOT NULL,
	"kind" text NOT NULL,
	"levy" text NOT NULL,
	"principal_path" text NOT NULL,
	"schedule" text,
	"serial" text,
	"item" text,
	"option_index" integer NOT NULL,
	"code_text" text NOT NULL,
	"codes" text[] NOT NULL,
	"excluded_codes" text[] NOT NULL,
	"code_scope" text NOT NULL,
	"description" text NOT NULL,
	"condition" text,
	"notes" jsonb NOT NULL,
	"treatment" text NOT NULL,
	"rate_pct" numeric,
	"rate_text" text,
	"cess_pct" numeric,
	"effective_from" date NOT NULL,
	"effective_to" date,
	"displaced_from" date,
	"source_path" text NOT NULL,
	"ended_by_path" text,
	CONSTRAINT "rate_versions_period" CHECK (effective_to >= effective_from)
);
--> statement-breakpoint
ALTER TABLE "rate_instruments" ADD CONSTRAINT "rate_instruments_source_file_id_source_files_id_fk" FOREIGN KEY ("source_file_id") REFERENCES "public"."source_files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "rate_versions_codes" ON "rate_versions" USING gin ("codes");
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"is_editor" boolean DEFAULT false NOT NULL,
	"topics" text[],
	"reading_settings" jsonb,
	"terms_accepted_at" timestamp with time zone,
	"suspended_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "push_subscriptions" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"push_token" jsonb NOT NULL,
	"address" text NOT NULL,
	"topics" text[] NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "push_subscriptions_address_unique" UNIQUE("address")
);
--> statement-breakpoint
CREATE TABLE "reminder_days" (
	"day" date PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "worker_heartbeats" (
	"worker_pool_id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "amendment_notes" (
	"resource_id" uuid NOT NULL,
	"note_index" integer NOT NULL,
	"clause_ref" text NOT NULL,
	"anchors" jsonb NOT NULL,
	"action" text NOT NULL,
	"text" text NOT NULL,
	"effective_from" date,
	"made_on" date,
	"is_not_in_force" boolean NOT NULL,
	"former_wording" text,
	"source_label" text,
	"source_path" text,
	CONSTRAINT "amendment_notes_resource_id_note_index_pk" PRIMARY KEY("resource_id","note_index")
);
--> statement-breakpoint
CREATE TABLE "appeals" (
	"resource_id" uuid NOT NULL,
	"lower_path" text NOT NULL,
	"forum" text NOT NULL,
	"number" text,
	"decided_on" date,
	"outcome" text,
	CONSTRAINT "appeals_resource_id_lower_path_pk" PRIMARY KEY("resource_id","lower_path")
);
--> statement-breakpoint
CREATE TABLE "case_details" (
	"resource_id" uuid PRIMARY KEY NOT NULL,
	"category" text NOT NULL,
	"forum" text NOT NULL,
	"parties_label" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "editions" (
	"resource_id" uuid NOT NULL,
	"edition_date" date NOT NULL,
	"title" text NOT NULL,
	"provision" jsonb NOT NULL,
	"blocks" jsonb NOT NULL,
	"amendment_notes" jsonb NOT NULL,
	"source_file_id" uuid,
	CONSTRAINT "editions_resource_id_edition_date_pk" PRIMARY KEY("resource_id","edition_date")
);
--> statement-breakpoint
CREATE TABLE "library_state" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"version_token" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "links" (
	"from_id" uuid NOT NULL,
	"relation" text NOT NULL,
	"to_path" text NOT NULL,
	"clause_refs" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"effective_from" date,
	CONSTRAINT "links_from_id_relation_to_path_pk" PRIMARY KEY("from_id","relation","to_path")
);
--> statement-breakpoint
CREATE TABLE "related_resources" (
	"resource_id" uuid NOT NULL,
	"related_id" uuid NOT NULL,
	"related_type" text NOT NULL,
	"related_issued_on" date,
	"relation" text NOT NULL,
	"relation_rank" integer NOT NULL,
	"direction" text NOT NULL,
	CONSTRAINT "related_resources_resource_id_related_id_pk" PRIMARY KEY("resource_id","related_id")
);
--> statement-breakpoint
CREATE TABLE "resource_imports" (
	"resource_id" uuid NOT NULL,
	"import_hash" text NOT NULL,
	"source_file_id" uuid NOT NULL,
	"pending_content" jsonb,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "resource_imports_resource_id_import_hash_pk" PRIMARY KEY("resource_id","import_hash")
);
--> statement-breakpoint
CREATE TABLE "resources" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"path" text NOT NULL,
	"type" text NOT NULL,
	"number" text,
	"title" text NOT NULL,
	"issued_on" date,
	"issuer" text,
	"status" text DEFAULT 'draft' NOT NULL,
	"display_status" text DEFAULT 'draft' NOT NULL,
	"series" text,
	"parent_path" text,
	"sort_order" integer,
	"context_headings" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"official_url" text,
	"effective_from" date,
	"effective_to" date,
	"is_reference_only" boolean DEFAULT false NOT NULL,
	"is_machine_read" boolean DEFAULT false NOT NULL,
	"is_withdrawn" boolean DEFAULT false NOT NULL,
	"provision" jsonb,
	"listed_title" text,
	"source_file_id" uuid,
	"review_reason" text,
	"overrides" jsonb,
	"related_counts" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"content_hash" text NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"published_at" timestamp with time zone,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"body" text NOT NULL,
	"blocks" jsonb NOT NULL,
	CONSTRAINT "resources_path_unique" UNIQUE("path")
);
--> statement-breakpoint
CREATE TABLE "source_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sha256" text NOT NULL,
	"name" text NOT NULL,
	"media_type" text NOT NULL,
	"bytes" "bytea" NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "source_files_sha256_unique" UNIQUE("sha256")
);
--> statement-breakpoint
CREATE TABLE "updates" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "updates_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"topic" text NOT NULL,
	"kind" text NOT NULL,
	"resource_id" uuid,
	"path" text NOT NULL,
	"heading" text NOT NULL,
	"title" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "amendment_notes" ADD CONSTRAINT "amendment_notes_resource_id_resources_id_fk" FOREIGN KEY ("resource_id") REFERENCES "public"."resources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appeals" ADD CONSTRAINT "appeals_resource_id_resources_id_fk" FOREIGN KEY ("resource_id") REFERENCES "public"."resources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_details" ADD CONSTRAINT "case_details_resource_id_resources_id_fk" FOREIGN KEY ("resource_id") REFERENCES "public"."resources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "editions" ADD CONSTRAINT "editions_resource_id_resources_id_fk" FOREIGN KEY ("resource_id") REFERENCES "public"."resources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "editions" ADD CONSTRAINT "editions_source_file_id_source_files_id_fk" FOREIGN KEY ("source_file_id") REFERENCES "public"."source_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_from_id_resources_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."resources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "related_resources" ADD CONSTRAINT "related_resources_resource_id_resources_id_fk" FOREIGN KEY ("resource_id") REFERENCES "public"."resources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "related_resources" ADD CONSTRAINT "related_resources_related_id_resources_id_fk" FOREIGN KEY ("related_id") REFERENCES "public"."resources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resource_imports" ADD CONSTRAINT "resource_imports_resource_id_resources_id_fk" FOREIGN KEY ("resource_id") REFERENCES "public"."resources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resource_imports" ADD CONSTRAINT "resource_imports_source_file_id_source_files_id_fk" FOREIGN KEY ("source_file_id") REFERENCES "public"."source_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resources" ADD CONSTRAINT "resources_source_file_id_source_files_id_fk" FOREIGN KEY ("source_file_id") REFERENCES "public"."source_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "updates" ADD CONSTRAINT "updates_resource_id_resources_id_fk" FOREIGN KEY ("resource_id") REFERENCES "public"."resources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "amendment_notes_source" ON "amendment_notes" USING btree ("source_path");--> statement-breakpoint
CREATE INDEX "appeals_lower" ON "appeals" USING btree ("lower_path");--> statement-breakpoint
CREATE INDEX "case_details_category" ON "case_details" USING btree ("category");--> statement-breakpoint
CREATE INDEX "case_details_forum" ON "case_details" USING btree ("forum");--> statement-breakpoint
CREATE INDEX "links_target" ON "links" USING btree ("to_path","relation");--> statement-breakpoint
CREATE INDEX "related_resources_page" ON "related_resources" USING btree ("resource_id","related_type","relation_rank","related_issued_on" DESC NULLS LAST,"related_id");--> statement-breakpoint
CREATE INDEX "related_resources_reverse" ON "related_resources" USING btree ("related_id");--> statement-breakpoint
CREATE INDEX "resource_imports_source_file" ON "resource_imports" USING btree ("source_file_id");--> statement-breakpoint
CREATE INDEX "resource_imports_pending" ON "resource_imports" USING btree ("resource_id") WHERE pending_content is not null;--> statement-breakpoint
CREATE INDEX "resources_type_date" ON "resources" USING btree ("type","issued_on" DESC NULLS LAST,"sort_order","path");--> statement-breakpoint
CREATE INDEX "resources_parent_order" ON "resources" USING btree ("parent_path","sort_order");--> statement-breakpoint
CREATE INDEX "resources_source_file" ON "resources" USING btree ("source_file_id");--> statement-breakpoint
CREATE INDEX "resources_updated" ON "resources" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "resources_drafts" ON "resources" USING btree ("updated_at") WHERE status = 'draft';--> statement-breakpoint
CREATE INDEX "resources_in_review" ON "resources" USING btree ("updated_at") WHERE review_reason is not null;--> statement-breakpoint
CREATE INDEX "updates_topic" ON "updates" USING btree ("topic","id");--> statement-breakpoint
CREATE INDEX "updates_resource" ON "updates" USING btree ("resource_id");
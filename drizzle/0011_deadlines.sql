CREATE TABLE "deadline_changes" (
	"deadline_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"action" text NOT NULL,
	"editor_id" uuid,
	"content" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "deadline_changes_deadline_id_revision_pk" PRIMARY KEY("deadline_id","revision")
);
--> statement-breakpoint
CREATE TABLE "deadlines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"occurrence_key" text,
	"title" text NOT NULL,
	"form" text NOT NULL,
	"period" text NOT NULL,
	"original_due_on" date NOT NULL,
	"due_on" date NOT NULL,
	"applies_to" text NOT NULL,
	"filer_types" text[] NOT NULL,
	"state_group" text NOT NULL,
	"note" text NOT NULL,
	"source" text NOT NULL,
	"extensions" jsonb NOT NULL,
	"is_removed" boolean NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "deadlines_occurrenceKey_unique" UNIQUE("occurrence_key")
);
--> statement-breakpoint
ALTER TABLE "deadline_changes" ADD CONSTRAINT "deadline_changes_deadline_id_deadlines_id_fk" FOREIGN KEY ("deadline_id") REFERENCES "public"."deadlines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deadline_changes" ADD CONSTRAINT "deadline_changes_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deadline_changes_editor" ON "deadline_changes" USING btree ("editor_id");--> statement-breakpoint
CREATE INDEX "deadlines_due" ON "deadlines" USING btree ("due_on");
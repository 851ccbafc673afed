CREATE TABLE "watcher_items" (
	"key" text PRIMARY KEY NOT NULL,
	"record" jsonb NOT NULL,
	"path" text NOT NULL,
	"state" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"reason" text,
	"is_reported" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "watcher_state" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"next_poll_at" timestamp with time zone,
	"lease_expires_at" timestamp with time zone,
	"last_success_at" timestamp with time zone,
	"last_failure_at" timestamp with time zone,
	"failure_reason" text,
	"consecutive_failure_count" integer DEFAULT 0 NOT NULL,
	"backfill_year" integer
);

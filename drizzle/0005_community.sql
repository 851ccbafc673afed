ALTER TABLE "users" ALTER COLUMN "topics" SET DEFAULT '{}';--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "topics" SET NOT NULL;
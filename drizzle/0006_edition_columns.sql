ALTER TABLE "resources" ADD COLUMN "cited_paths" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "editions" DROP COLUMN "title";--> statement-breakpoint
ALTER TABLE "editions" DROP COLUMN "provision";--> statement-breakpoint
ALTER TABLE "editions" DROP COLUMN "blocks";--> statement-breakpoint
ALTER TABLE "editions" DROP COLUMN "amendment_notes";
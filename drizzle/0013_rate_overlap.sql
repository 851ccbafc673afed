CREATE EXTENSION IF NOT EXISTS btree_gist;--> statement-breakpoint
ALTER TABLE "rate_versions" ADD CONSTRAINT "rate_versions_no_overlap" EXCLUDE USING gist (
	"overlap_key" WITH =,
	daterange("effective_from", least("effective_to" + 1, "displaced_from")) WITH &&
);

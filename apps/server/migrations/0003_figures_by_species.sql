-- Both tables hold only what is worked out from the logbooks, and fill up again.
TRUNCATE "figure_versions", "grower_figures";--> statement-breakpoint
ALTER TABLE "figure_versions" ALTER COLUMN "fingerprint" SET DATA TYPE jsonb USING "fingerprint"::jsonb;--> statement-breakpoint
ALTER TABLE "grower_figures" ADD COLUMN "cheapest" jsonb;

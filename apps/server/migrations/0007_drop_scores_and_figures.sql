DROP TABLE "scores" CASCADE;--> statement-breakpoint
DROP TABLE "figure_versions" CASCADE;--> statement-breakpoint
DROP TABLE "grower_figures" CASCADE;
ALTER TABLE "baselines" ADD COLUMN "lineage" text;--> statement-breakpoint
ALTER TABLE "crops" ADD COLUMN "lineage" text;--> statement-breakpoint
ALTER TABLE "interventions" ADD COLUMN "lineage" text;--> statement-breakpoint
ALTER TABLE "plots" ADD COLUMN "lineage" text;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "lineage" text;
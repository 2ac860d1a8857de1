ALTER TABLE "crops" ADD COLUMN "finished_on" date;--> statement-breakpoint
ALTER TABLE "crops" ADD COLUMN "earlier_places" jsonb;--> statement-breakpoint
ALTER TABLE "crops" ADD COLUMN "eppo_code" text;--> statement-breakpoint
ALTER TABLE "crops" ADD COLUMN "import_id" uuid;--> statement-breakpoint
ALTER TABLE "interventions" ADD COLUMN "count" double precision;--> statement-breakpoint
ALTER TABLE "interventions" ADD COLUMN "measure" text;--> statement-breakpoint
ALTER TABLE "interventions" ADD COLUMN "value_eur" numeric(9, 2);--> statement-breakpoint
ALTER TABLE "interventions" ADD COLUMN "job_id" uuid;--> statement-breakpoint
ALTER TABLE "interventions" ADD COLUMN "authorisation_number" text;--> statement-breakpoint
ALTER TABLE "interventions" ADD COLUMN "target" text;--> statement-breakpoint
ALTER TABLE "interventions" ADD COLUMN "wait_days" integer;--> statement-breakpoint
ALTER TABLE "interventions" ADD COLUMN "growth_stage" text;--> statement-breakpoint
ALTER TABLE "interventions" ADD COLUMN "import_id" uuid;--> statement-breakpoint
ALTER TABLE "plots" ADD COLUMN "block" text;--> statement-breakpoint
ALTER TABLE "plots" ADD COLUMN "archived_on" date;--> statement-breakpoint
ALTER TABLE "plots" ADD COLUMN "earlier_areas" jsonb;--> statement-breakpoint
ALTER TABLE "plots" ADD COLUMN "import_id" uuid;
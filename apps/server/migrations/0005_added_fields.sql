ALTER TABLE "crops" ADD COLUMN "seen_work" text;--> statement-breakpoint
ALTER TABLE "plots" ADD COLUMN "seen_work" text;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "entry_id" uuid;
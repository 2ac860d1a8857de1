ALTER TABLE "completions" ADD COLUMN "terms" jsonb;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "groups_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "region" text;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "work_photo_keys" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "work_id" uuid;--> statement-breakpoint
CREATE INDEX "interventions_job_id_index" ON "interventions" USING btree ("job_id") WHERE job_id is not null;--> statement-breakpoint
CREATE INDEX "posts_region_created_at_id_index" ON "posts" USING btree ("region","created_at","id");--> statement-breakpoint
UPDATE completions SET terms = jsonb_build_object(
  'title', c.title, 'metric', c.metric, 'target', c.target, 'level', c.level, 'startsOn', c.starts_on, 'endsOn', c.ends_on)
FROM challenges c WHERE c.id = challenge_id;--> statement-breakpoint
ALTER TABLE completions ALTER COLUMN terms SET NOT NULL;--> statement-breakpoint
UPDATE posts SET region = author.region, work_id = intervention_id,
  groups_only = author.visibility = 'groups' AND group_id IS NOT NULL
FROM profiles author WHERE author.id = author_id;--> statement-breakpoint
-- "Share to feed" gives its posts version 5 ids, and no photos but their entry's. One with no text may have lost its
-- entry to the purge.
UPDATE posts SET work_photo_keys = photo_keys
WHERE substr(id::text, 15, 1) = '5' AND (intervention_id IS NOT NULL OR text = '');

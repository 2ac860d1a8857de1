CREATE TABLE "alert_mails" (
	"owner_id" uuid NOT NULL,
	"event_id" text NOT NULL,
	"told" json,
	"tries" integer NOT NULL,
	"held_until" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "alert_mails_owner_id_event_id_pk" PRIMARY KEY("owner_id","event_id")
);
--> statement-breakpoint
ALTER TABLE "recommendations" ALTER COLUMN "dismissed" SET DEFAULT false;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "alerts_by_mail" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "alerts_token" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "edited_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "recommendations" ADD COLUMN "dismissal" json;--> statement-breakpoint
ALTER TABLE "recommendations" ADD COLUMN "plan" json;--> statement-breakpoint
ALTER TABLE "weather_cache" ADD COLUMN "first_seen_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "weather_cache" ADD COLUMN "checked_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "alert_mails" ADD CONSTRAINT "alert_mails_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_alertsToken_unique" UNIQUE("alerts_token");--> statement-breakpoint
-- Stored advice gains its scope. It did not keep each plot's low, so all take the low that it showed.
UPDATE "recommendations" SET "advice" = ("advice"::jsonb || jsonb_build_object('scope', (
	SELECT jsonb_build_object(
		'rule', "advice"->>'rule',
		'event', "advice"->>'event',
		'hours', CASE WHEN "advice"->>'rule' IN ('hold_inputs', 'skip_watering') THEN hours END,
		'lowC', low,
		'plots', (SELECT coalesce(jsonb_agg(jsonb_build_object('id', plot, 'lowC', low)), '[]')
			FROM json_array_elements_text("advice"->'plotIds') AS plot))
	FROM (
		SELECT min((value->>'amount')::numeric) FILTER (WHERE value->>'rule' IN ('cover_crops', 'frost_risk')) AS low,
			jsonb_build_object('startsAt', min(value->>'startsAt'), 'endsAt', max(value->>'endsAt')) AS hours
		FROM json_each("advice"->'causes')) AS causes
)))::json;--> statement-breakpoint
UPDATE "recommendations" SET "dismissal" = "advice"->'scope' WHERE "dismissed";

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
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_alertsToken_unique" UNIQUE("alerts_token");
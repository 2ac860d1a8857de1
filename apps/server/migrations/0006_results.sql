CREATE TABLE "results" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL,
	"level" text NOT NULL,
	"region" text,
	"edition" integer NOT NULL,
	"expires_at" timestamp(3) with time zone,
	"progress" jsonb NOT NULL,
	"points" jsonb NOT NULL,
	"figures" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;
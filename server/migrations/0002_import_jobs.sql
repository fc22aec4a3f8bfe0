CREATE TABLE "import_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"url" text NOT NULL,
	"post_url" text,
	"language" text NOT NULL,
	"status" text DEFAULT 'queued' NOT NULL,
	"stage" text,
	"error_code" text,
	"cause" text,
	"recipe_id" uuid,
	"creator_handle" text,
	"duration_sec" double precision,
	"image_url" text,
	"speech" text,
	"quota_reset_at" timestamp with time zone NOT NULL,
	"has_started_paid_call" boolean DEFAULT false NOT NULL,
	"lease_id" uuid,
	"heartbeat_at" timestamp with time zone DEFAULT now() NOT NULL,
	"recovery_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "import_jobs" ADD CONSTRAINT "import_jobs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "import_jobs_owner_id_status_index" ON "import_jobs" USING btree ("owner_id","status");--> statement-breakpoint
CREATE INDEX "import_jobs_status_heartbeat_at_index" ON "import_jobs" USING btree ("status","heartbeat_at");
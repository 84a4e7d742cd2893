CREATE TYPE "public"."appointment_kind" AS ENUM('prospecting', 'other');--> statement-breakpoint
CREATE TYPE "public"."attachment_type" AS ENUM('contract', 'rider', 'other');--> statement-breakpoint
CREATE TYPE "public"."packing_stage" AS ENUM('loaded', 'returned');--> statement-breakpoint
CREATE TYPE "public"."event_status" AS ENUM('inquiry', 'quoted', 'confirmed', 'completed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('owner', 'member');--> statement-breakpoint
CREATE TYPE "public"."music_kind" AS ENUM('track', 'artist');--> statement-breakpoint
CREATE TYPE "public"."music_list" AS ENUM('wanted', 'avoid');--> statement-breakpoint
CREATE TYPE "public"."platform" AS ENUM('android', 'ios');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('new', 'in_progress', 'converted', 'declined');--> statement-breakpoint
CREATE TABLE "activities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"org_id" uuid NOT NULL,
	"actor_id" uuid,
	"recipient_id" uuid,
	"action" text NOT NULL,
	"entity_type" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"entity_label" text NOT NULL,
	"changes" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activity_read_markers" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"last_read_sequence" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"kind" "appointment_kind" NOT NULL,
	"title" text NOT NULL,
	"client_id" uuid,
	"contact_name" text,
	"start" timestamp(0) NOT NULL,
	"end" timestamp(0) NOT NULL,
	"location" text NOT NULL,
	"notes" text NOT NULL,
	CONSTRAINT "appointments_end_after_start" CHECK ("appointments"."end" > "appointments"."start")
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"event_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"type" "attachment_type" NOT NULL,
	"storage_key" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"shared_with_client" boolean NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_reset_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "calendar_feeds_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"company" text,
	"phone" text,
	"email" text,
	"notes" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dashboard_layouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"cards" text[] NOT NULL,
	CONSTRAINT "dashboard_layouts_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"event_id" uuid NOT NULL,
	"item_id" uuid,
	"pack_id" uuid,
	"quantity" integer NOT NULL,
	CONSTRAINT "assignments_one_target" CHECK (num_nonnulls("assignments"."item_id", "assignments"."pack_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "packing_checks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"event_id" uuid NOT NULL,
	"item_id" uuid,
	"sub_rental_id" uuid,
	"stage" "packing_stage" NOT NULL,
	CONSTRAINT "packing_checks_one_target" CHECK (num_nonnulls("packing_checks"."item_id", "packing_checks"."sub_rental_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "sub_rentals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"event_id" uuid NOT NULL,
	"item_id" uuid,
	"supplier" text NOT NULL,
	"description" text NOT NULL,
	"quantity" integer NOT NULL,
	"supplier_cost" numeric(12, 2) NOT NULL,
	"client_price" numeric(12, 2) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"client_id" uuid NOT NULL,
	"request_id" uuid,
	"title" text NOT NULL,
	"venue_name" text NOT NULL,
	"venue_address" text NOT NULL,
	"venue_lat" double precision,
	"venue_lng" double precision,
	"date" date NOT NULL,
	"start_time" time(0),
	"end_time" time(0),
	"status" "event_status" NOT NULL,
	"fee" numeric(12, 2) NOT NULL,
	"deposit_amount" numeric(12, 2) NOT NULL,
	"deposit_paid" boolean NOT NULL,
	"balance_received_amount" numeric(12, 2) NOT NULL,
	"assigned_user_ids" uuid[] NOT NULL,
	"internal_notes" text NOT NULL,
	"music_note" text NOT NULL,
	"created_by" uuid NOT NULL,
	CONSTRAINT "events_deposit_within_fee" CHECK ("events"."deposit_amount" between 0 and "events"."fee")
);
--> statement-breakpoint
CREATE TABLE "equipment_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"quantity_owned" integer NOT NULL,
	"serial" text,
	"notes" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pack_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"pack_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"quantity" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "packs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"code" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_by" uuid,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "role" NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "memberships_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "music_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"event_id" uuid NOT NULL,
	"list" "music_list" NOT NULL,
	"kind" "music_kind" NOT NULL,
	"title" text,
	"artist" text NOT NULL,
	"catalogue_id" text,
	"duration_sec" integer,
	"played" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" "platform" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"hit_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "request_forms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"token" text NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "request_forms_orgId_unique" UNIQUE("org_id"),
	CONSTRAINT "request_forms_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"contact_name" text NOT NULL,
	"phone" text,
	"email" text,
	"wished_date" date,
	"event_type" text NOT NULL,
	"message" text NOT NULL,
	"status" "request_status" NOT NULL,
	"event_id" uuid,
	"received_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "record_revisions" (
	"entity_id" uuid NOT NULL,
	"entity_type" text NOT NULL,
	"org_id" uuid NOT NULL,
	"revision" bigserial NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"owner_user_id" uuid,
	"creation" jsonb NOT NULL,
	"field_edits" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "record_revisions_entity_id_entity_type_pk" PRIMARY KEY("entity_id","entity_type")
);
--> statement-breakpoint
CREATE TABLE "run_steps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"event_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"time" time(0),
	"label" text NOT NULL,
	"note" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "share_access_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"share_page_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "share_pages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"event_id" uuid NOT NULL,
	"token" text NOT NULL,
	"pin_hash" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"failed_attempts" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "share_pages_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "mutation_results" (
	"user_id" uuid NOT NULL,
	"mutation_id" uuid NOT NULL,
	"refusal" json,
	CONSTRAINT "mutation_results_user_id_mutation_id_pk" PRIMARY KEY("user_id","mutation_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"notification_preferences" jsonb DEFAULT '{"events":true,"clients":true,"requests":true,"files":true}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_read_markers" ADD CONSTRAINT "activity_read_markers_user_id_memberships_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."memberships"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_reset_tokens" ADD CONSTRAINT "password_reset_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_user_id_memberships_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."memberships"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dashboard_layouts" ADD CONSTRAINT "dashboard_layouts_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dashboard_layouts" ADD CONSTRAINT "dashboard_layouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_item_id_equipment_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."equipment_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_pack_id_packs_id_fk" FOREIGN KEY ("pack_id") REFERENCES "public"."packs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packing_checks" ADD CONSTRAINT "packing_checks_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packing_checks" ADD CONSTRAINT "packing_checks_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packing_checks" ADD CONSTRAINT "packing_checks_item_id_equipment_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."equipment_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packing_checks" ADD CONSTRAINT "packing_checks_sub_rental_id_sub_rentals_id_fk" FOREIGN KEY ("sub_rental_id") REFERENCES "public"."sub_rentals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sub_rentals" ADD CONSTRAINT "sub_rentals_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sub_rentals" ADD CONSTRAINT "sub_rentals_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sub_rentals" ADD CONSTRAINT "sub_rentals_item_id_equipment_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."equipment_items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment_items" ADD CONSTRAINT "equipment_items_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pack_items" ADD CONSTRAINT "pack_items_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pack_items" ADD CONSTRAINT "pack_items_pack_id_packs_id_fk" FOREIGN KEY ("pack_id") REFERENCES "public"."packs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pack_items" ADD CONSTRAINT "pack_items_item_id_equipment_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."equipment_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packs" ADD CONSTRAINT "packs_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "music_entries" ADD CONSTRAINT "music_entries_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "music_entries" ADD CONSTRAINT "music_entries_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_forms" ADD CONSTRAINT "request_forms_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_revisions" ADD CONSTRAINT "record_revisions_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "run_steps" ADD CONSTRAINT "run_steps_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "run_steps" ADD CONSTRAINT "run_steps_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_access_tokens" ADD CONSTRAINT "share_access_tokens_share_page_id_share_pages_id_fk" FOREIGN KEY ("share_page_id") REFERENCES "public"."share_pages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_pages" ADD CONSTRAINT "share_pages_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_pages" ADD CONSTRAINT "share_pages_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutation_results" ADD CONSTRAINT "mutation_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activities_org_id_sequence_index" ON "activities" USING btree ("org_id","sequence");--> statement-breakpoint
CREATE INDEX "appointments_org_id_start_index" ON "appointments" USING btree ("org_id","start");--> statement-breakpoint
CREATE INDEX "appointments_client_id_index" ON "appointments" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "attachments_org_id_index" ON "attachments" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "attachments_event_id_index" ON "attachments" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "password_reset_tokens_user_id_index" ON "password_reset_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "clients_org_id_index" ON "clients" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "dashboard_layouts_org_id_index" ON "dashboard_layouts" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "assignments_org_id_index" ON "assignments" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "assignments_event_id_index" ON "assignments" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "assignments_item_id_index" ON "assignments" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "assignments_pack_id_index" ON "assignments" USING btree ("pack_id");--> statement-breakpoint
CREATE INDEX "packing_checks_org_id_index" ON "packing_checks" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "packing_checks_event_id_index" ON "packing_checks" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "packing_checks_item_id_index" ON "packing_checks" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "packing_checks_sub_rental_id_index" ON "packing_checks" USING btree ("sub_rental_id");--> statement-breakpoint
CREATE INDEX "sub_rentals_org_id_index" ON "sub_rentals" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "sub_rentals_event_id_index" ON "sub_rentals" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "sub_rentals_item_id_index" ON "sub_rentals" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "events_org_id_date_index" ON "events" USING btree ("org_id","date");--> statement-breakpoint
CREATE INDEX "events_client_id_index" ON "events" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "events_request_id_index" ON "events" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "equipment_items_org_id_index" ON "equipment_items" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "pack_items_org_id_index" ON "pack_items" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "pack_items_pack_id_index" ON "pack_items" USING btree ("pack_id");--> statement-breakpoint
CREATE INDEX "pack_items_item_id_index" ON "pack_items" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "packs_org_id_index" ON "packs" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "invites_org_id_index" ON "invites" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "memberships_org_id_index" ON "memberships" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "music_entries_org_id_index" ON "music_entries" USING btree ("org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "music_entries_identity" ON "music_entries" USING btree ("event_id","kind",md5(lower(regexp_replace(normalize(coalesce("artist", ''), NFKD), '[\u0300-\u036f\s]', '', 'g'))),md5(lower(regexp_replace(normalize(coalesce("title", ''), NFKD), '[\u0300-\u036f\s]', '', 'g'))));--> statement-breakpoint
CREATE INDEX "device_tokens_user_id_index" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "requests_org_id_index" ON "requests" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "requests_event_id_index" ON "requests" USING btree ("event_id");--> statement-breakpoint
CREATE UNIQUE INDEX "record_revisions_org_id_revision_index" ON "record_revisions" USING btree ("org_id","revision");--> statement-breakpoint
CREATE INDEX "run_steps_org_id_index" ON "run_steps" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "run_steps_event_id_index" ON "run_steps" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "share_access_tokens_share_page_id_index" ON "share_access_tokens" USING btree ("share_page_id");--> statement-breakpoint
CREATE INDEX "share_pages_org_id_index" ON "share_pages" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "share_pages_event_id_index" ON "share_pages" USING btree ("event_id");--> statement-breakpoint
CREATE UNIQUE INDEX "share_pages_one_active_per_event" ON "share_pages" USING btree ("event_id") WHERE "share_pages"."active";
CREATE TABLE "accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"language" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"display_name" text NOT NULL,
	"avatar_url" text,
	"language" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rule_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"forecast_time" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"value" double precision NOT NULL,
	"read" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_locations" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_pushes" (
	"rule_id" uuid NOT NULL,
	"forecast_date" date NOT NULL,
	"owner_id" uuid NOT NULL,
	"forecast_time" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"value" double precision NOT NULL,
	"is_imminent" boolean NOT NULL,
	"due_at" timestamp (3) with time zone,
	CONSTRAINT "alert_pushes_rule_id_forecast_date_pk" PRIMARY KEY("rule_id","forecast_date")
);
--> statement-breakpoint
CREATE TABLE "alert_rules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"plot_id" uuid,
	"type" text NOT NULL,
	"enabled" boolean NOT NULL,
	"threshold" double precision NOT NULL,
	"window_h" integer,
	"last_fired_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"session_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_user_id_member_id_pk" PRIMARY KEY("user_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"status" text DEFAULT 'published' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"user_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	CONSTRAINT "follows_user_id_member_id_pk" PRIMARY KEY("user_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "likes_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"activity" text NOT NULL,
	"photo_paths" text[] NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"location_label" text,
	"cell" integer GENERATED ALWAYS AS (floor((lat + 90) * 4)::integer * 1440 + floor((lon + 180) * 4)::integer % 1440) STORED,
	"status" text DEFAULT 'published' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"is_open" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "station_corrections" (
	"station_id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"model" json NOT NULL,
	"last_hour_at" timestamp (3) with time zone NOT NULL,
	"result" json
);
--> statement-breakpoint
CREATE TABLE "station_forecasts" (
	"station_id" uuid NOT NULL,
	"start_time" timestamp (3) with time zone NOT NULL,
	"model_temperatures" json NOT NULL,
	CONSTRAINT "station_forecasts_station_id_start_time_pk" PRIMARY KEY("station_id","start_time")
);
--> statement-breakpoint
CREATE TABLE "forecasts" (
	"place_key" text PRIMARY KEY NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"source" json NOT NULL,
	"hours" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "worker_heartbeats" (
	"worker_id" text PRIMARY KEY NOT NULL,
	"sent_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "measurements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text,
	"tool" text NOT NULL,
	"inputs" json NOT NULL,
	"points" json NOT NULL,
	"length_m" double precision,
	"area_m2" double precision,
	"volume_m3" double precision,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "media" (
	"path" text PRIMARY KEY NOT NULL,
	"uploader_id" uuid,
	"state" text NOT NULL,
	"post_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"points" json NOT NULL,
	"center_lat" double precision NOT NULL,
	"center_lon" double precision NOT NULL,
	"radius_m" double precision,
	"area_m2" double precision NOT NULL,
	"crop_note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"transaction_key" text,
	"attempt_state" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "purchases_paid_or_attempt" CHECK (num_nonnulls("purchases"."transaction_key", "purchases"."attempt_state") = 1)
);
--> statement-breakpoint
CREATE TABLE "store_transactions" (
	"key" text PRIMARY KEY NOT NULL,
	"is_refunded" boolean NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_commands" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"action" text NOT NULL,
	"duration_s" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	"acknowledged_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "device_readings" (
	"device_id" uuid NOT NULL,
	"time" timestamp (3) with time zone NOT NULL,
	"value" double precision NOT NULL,
	"unit" text,
	CONSTRAINT "device_readings_device_id_time_pk" PRIMARY KEY("device_id","time")
);
--> statement-breakpoint
CREATE TABLE "external_devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"station_id" uuid NOT NULL,
	"slot" smallint NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"direction" text NOT NULL,
	"readings_from" timestamp (3) with time zone NOT NULL,
	"running_until" timestamp (3) with time zone,
	CONSTRAINT "external_devices_slot_unique" UNIQUE("station_id","slot"),
	CONSTRAINT "external_devices_slot_range" CHECK ("external_devices"."slot" between 1 and 8)
);
--> statement-breakpoint
CREATE TABLE "station_readings" (
	"station_id" uuid NOT NULL,
	"time" timestamp (3) with time zone NOT NULL,
	"rain_mm" real,
	"temp_c" real,
	"rh_pct" real,
	"wind_ms" real,
	"wind_dir_deg" real,
	"pressure_hpa" real,
	"red_lux" real,
	"green_lux" real,
	"blue_lux" real,
	"nir_wm2" real,
	"total_lux" real,
	"uv_index" real,
	"pm1" real,
	"pm2_5" real,
	"pm4" real,
	"pm10" real,
	"co2_ppm" real,
	CONSTRAINT "station_readings_station_id_time_pk" PRIMARY KEY("station_id","time")
);
--> statement-breakpoint
CREATE TABLE "station_rollups" (
	"station_id" uuid NOT NULL,
	"time" timestamp (3) with time zone NOT NULL,
	"wind_east_sum" double precision,
	"wind_north_sum" double precision,
	"rain_mm_sum" double precision,
	"temp_c_sum" double precision,
	"rh_pct_sum" double precision,
	"wind_ms_sum" double precision,
	"pressure_hpa_sum" double precision,
	"red_lux_sum" double precision,
	"green_lux_sum" double precision,
	"blue_lux_sum" double precision,
	"nir_wm2_sum" double precision,
	"total_lux_sum" double precision,
	"uv_index_sum" double precision,
	"pm1_sum" double precision,
	"pm2_5_sum" double precision,
	"pm4_sum" double precision,
	"pm10_sum" double precision,
	"co2_ppm_sum" double precision,
	"rain_mm_count" integer,
	"temp_c_count" integer,
	"rh_pct_count" integer,
	"wind_ms_count" integer,
	"pressure_hpa_count" integer,
	"red_lux_count" integer,
	"green_lux_count" integer,
	"blue_lux_count" integer,
	"nir_wm2_count" integer,
	"total_lux_count" integer,
	"uv_index_count" integer,
	"pm1_count" integer,
	"pm2_5_count" integer,
	"pm4_count" integer,
	"pm10_count" integer,
	"co2_ppm_count" integer,
	"rain_mm_min" real,
	"temp_c_min" real,
	"rh_pct_min" real,
	"wind_ms_min" real,
	"pressure_hpa_min" real,
	"red_lux_min" real,
	"green_lux_min" real,
	"blue_lux_min" real,
	"nir_wm2_min" real,
	"total_lux_min" real,
	"uv_index_min" real,
	"pm1_min" real,
	"pm2_5_min" real,
	"pm4_min" real,
	"pm10_min" real,
	"co2_ppm_min" real,
	"rain_mm_max" real,
	"temp_c_max" real,
	"rh_pct_max" real,
	"wind_ms_max" real,
	"pressure_hpa_max" real,
	"red_lux_max" real,
	"green_lux_max" real,
	"blue_lux_max" real,
	"nir_wm2_max" real,
	"total_lux_max" real,
	"uv_index_max" real,
	"pm1_max" real,
	"pm2_5_max" real,
	"pm4_max" real,
	"pm10_max" real,
	"co2_ppm_max" real,
	CONSTRAINT "station_rollups_station_id_time_pk" PRIMARY KEY("station_id","time")
);
--> statement-breakpoint
CREATE TABLE "stations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" text NOT NULL,
	"pairing_code_hash" text NOT NULL,
	"secret_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"owner_id" uuid,
	"name" text DEFAULT '' NOT NULL,
	"visible_from" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
	"last_seen_at" timestamp (3) with time zone,
	"lat" double precision,
	"lon" double precision,
	"position_measured_at" timestamp (3) with time zone,
	"battery_pct" smallint,
	"battery_measured_at" timestamp (3) with time zone,
	"solar_w" real,
	"solar_measured_at" timestamp (3) with time zone,
	"last_device_removed_at" timestamp (3) with time zone,
	CONSTRAINT "stations_serial_unique" UNIQUE("serial")
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_accounts_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_events" ADD CONSTRAINT "alert_events_rule_id_alert_rules_id_fk" FOREIGN KEY ("rule_id") REFERENCES "public"."alert_rules"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_locations" ADD CONSTRAINT "alert_locations_user_id_accounts_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_pushes" ADD CONSTRAINT "alert_pushes_rule_id_alert_rules_id_fk" FOREIGN KEY ("rule_id") REFERENCES "public"."alert_rules"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_rules" ADD CONSTRAINT "alert_rules_owner_id_accounts_user_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_rules" ADD CONSTRAINT "alert_rules_plot_id_plots_id_fk" FOREIGN KEY ("plot_id") REFERENCES "public"."plots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_accounts_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_member_id_accounts_user_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."accounts"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_accounts_user_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."accounts"("user_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_accounts_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_member_id_accounts_user_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."accounts"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_accounts_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_accounts_user_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."accounts"("user_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_accounts_user_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."accounts"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_corrections" ADD CONSTRAINT "station_corrections_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_corrections" ADD CONSTRAINT "station_corrections_owner_id_accounts_user_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_forecasts" ADD CONSTRAINT "station_forecasts_station_id_station_corrections_station_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."station_corrections"("station_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "measurements" ADD CONSTRAINT "measurements_owner_id_accounts_user_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploader_id_accounts_user_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."accounts"("user_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plots" ADD CONSTRAINT "plots_owner_id_accounts_user_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_accounts_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_transaction_key_store_transactions_key_fk" FOREIGN KEY ("transaction_key") REFERENCES "public"."store_transactions"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_commands" ADD CONSTRAINT "device_commands_device_id_external_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."external_devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_readings" ADD CONSTRAINT "device_readings_device_id_external_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."external_devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "external_devices" ADD CONSTRAINT "external_devices_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_readings" ADD CONSTRAINT "station_readings_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_rollups" ADD CONSTRAINT "station_rollups_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stations" ADD CONSTRAINT "stations_owner_id_accounts_user_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alert_events_owner_id_created_at_id_index" ON "alert_events" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "alert_events_rule_id_index" ON "alert_events" USING btree ("rule_id");--> statement-breakpoint
CREATE INDEX "alert_events_created_at_index" ON "alert_events" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "alert_pushes_owner_id_index" ON "alert_pushes" USING btree ("owner_id") WHERE "alert_pushes"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "alert_rules_owner_id_created_at_id_index" ON "alert_rules" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "alert_rules_plot_id_index" ON "alert_rules" USING btree ("plot_id");--> statement-breakpoint
CREATE INDEX "alert_rules_deleted_at_index" ON "alert_rules" USING btree ("deleted_at") WHERE "alert_rules"."deleted_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "alert_rules_location_type_index" ON "alert_rules" USING btree (coalesce("plot_id", "owner_id"),"owner_id","type") WHERE "alert_rules"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "push_tokens_session_id_index" ON "push_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "blocks_member_id_index" ON "blocks" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "comments_post_id_created_at_id_index" ON "comments" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "comments_hidden_index" ON "comments" USING btree ("id") WHERE status = 'hidden';--> statement-breakpoint
CREATE INDEX "follows_member_id_index" ON "follows" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "likes_user_id_index" ON "likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "posts_created_at_id_index" ON "posts" USING btree ("created_at","id") WHERE status = 'published';--> statement-breakpoint
CREATE INDEX "posts_nearby_index" ON "posts" USING btree ("cell","created_at","id","lat","lon","author_id") WHERE status = 'published';--> statement-breakpoint
CREATE INDEX "posts_author_index" ON "posts" USING btree ("author_id","created_at","id","lat","lon","status");--> statement-breakpoint
CREATE INDEX "posts_hidden_index" ON "posts" USING btree ("id") WHERE status = 'hidden';--> statement-breakpoint
CREATE UNIQUE INDEX "reports_target_id_target_type_reporter_id_index" ON "reports" USING btree ("target_id","target_type","reporter_id") WHERE is_open;--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "station_corrections_owner_id_index" ON "station_corrections" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "measurements_owner_id_created_at_id_index" ON "measurements" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "measurements_deleted_at_index" ON "measurements" USING btree ("deleted_at") WHERE "measurements"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "media_uploader_id_index" ON "media" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "media_post_id_index" ON "media" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "media_state_created_at_index" ON "media" USING btree ("state","created_at") WHERE state in ('uploaded', 'discarded');--> statement-breakpoint
CREATE INDEX "plots_owner_id_created_at_id_index" ON "plots" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "plots_deleted_at_index" ON "plots" USING btree ("deleted_at") WHERE "plots"."deleted_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "purchases_paid_unique" ON "purchases" USING btree ("user_id","transaction_key");--> statement-breakpoint
CREATE UNIQUE INDEX "purchases_attempt_unique" ON "purchases" USING btree ("user_id","product_id") WHERE "purchases"."transaction_key" is null;--> statement-breakpoint
CREATE INDEX "stations_owner_id_created_at_id_index" ON "stations" USING btree ("owner_id","created_at","id");
CREATE TABLE "events" (
	"venue_id" uuid NOT NULL,
	"menu_id" uuid NOT NULL,
	"type" text NOT NULL,
	"product_id" uuid,
	"query" text,
	"result_count" integer,
	"lang" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_rollups" (
	"venue_id" uuid NOT NULL,
	"metric" text NOT NULL,
	"period" text NOT NULL,
	"key" text NOT NULL,
	"menu_id" uuid NOT NULL,
	"count" bigint NOT NULL,
	CONSTRAINT "event_rollups_venue_id_metric_period_key_menu_id_pk" PRIMARY KEY("venue_id","metric","period","key","menu_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"requester_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"code_attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchase_ledger" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"store" text NOT NULL,
	"transaction_id" text NOT NULL,
	"sequence" integer NOT NULL,
	"kind" text NOT NULL,
	"sku" text NOT NULL,
	"credit_change" integer NOT NULL,
	"price" numeric,
	"currency" text,
	"is_test" boolean DEFAULT false NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"store" text NOT NULL,
	"external_id" text NOT NULL,
	"replaced_external_id" text,
	"sku" text NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"will_renew" boolean NOT NULL,
	"warned_expires_at" timestamp (3) with time zone,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"next_check_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "campaigns" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"menu_id" uuid NOT NULL,
	"title" text NOT NULL,
	"title_translations" jsonb NOT NULL,
	"outdated_translations" jsonb NOT NULL,
	"upload_id" uuid,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"category_id" uuid
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"menu_id" uuid NOT NULL,
	"names" jsonb NOT NULL,
	"outdated_translations" jsonb NOT NULL,
	"schedule" jsonb,
	"position" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "designs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"style" text NOT NULL,
	"palette" jsonb NOT NULL,
	"font" text NOT NULL,
	"layout" text NOT NULL,
	"logo_upload_id" uuid,
	"cover_upload_id" uuid,
	"dark_bg_upload_id" uuid
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"media_id" uuid NOT NULL,
	"front_upload_id" uuid NOT NULL,
	"oblique_upload_id" uuid NOT NULL,
	"top_upload_id" uuid NOT NULL,
	"capture" jsonb NOT NULL,
	"source" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"stage" text,
	"progress" real DEFAULT 0 NOT NULL,
	"error" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "generation_ledger" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"source" text NOT NULL,
	"period_start" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"upload_id" uuid,
	"status" text NOT NULL,
	"position" integer NOT NULL,
	"is_true_size" boolean DEFAULT false NOT NULL,
	"job_id" uuid,
	"error" text
);
--> statement-breakpoint
CREATE TABLE "menus" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_translations" jsonb NOT NULL,
	"outdated_translations" jsonb NOT NULL,
	"languages" jsonb NOT NULL,
	"age_gate" boolean NOT NULL,
	"published" boolean NOT NULL,
	"unlisted" boolean NOT NULL,
	"schedule" jsonb,
	"position" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"menu_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"names" jsonb NOT NULL,
	"descriptions" jsonb NOT NULL,
	"portion" text NOT NULL,
	"portion_translations" jsonb NOT NULL,
	"outdated_translations" jsonb NOT NULL,
	"price" numeric(13, 3),
	"market_price" boolean NOT NULL,
	"variants" jsonb NOT NULL,
	"discount_pct" integer NOT NULL,
	"calories" integer,
	"prep_min" integer,
	"allergens" jsonb,
	"vegan" boolean NOT NULL,
	"gluten_free" boolean NOT NULL,
	"chef_pick" boolean NOT NULL,
	"is_new" boolean NOT NULL,
	"contains_alcohol" boolean NOT NULL,
	"hidden" boolean NOT NULL,
	"sold_out" boolean NOT NULL,
	"sold_out_until" timestamp (3) with time zone,
	"flagged" boolean NOT NULL,
	"schedule" jsonb,
	"position" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"table_id" uuid,
	"token" text NOT NULL,
	"name" text NOT NULL,
	"contact" text NOT NULL,
	"party_size" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"lang" text NOT NULL,
	"status" text DEFAULT 'new' NOT NULL,
	"message" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reservations_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "table_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tables" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"menu_id" uuid,
	"label" text NOT NULL,
	"code" text NOT NULL,
	CONSTRAINT "tables_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"width_px" integer NOT NULL,
	"height_px" integer NOT NULL,
	"sharpness" real NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"unreferenced_since" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"user_id" uuid,
	"role" text NOT NULL,
	"invited_email" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "retired_slugs" (
	"slug" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"venue_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "tombstones_venue_id_id_pk" PRIMARY KEY("venue_id","id")
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"slug" text NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"default_lang" text NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"opening_hours" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"accepts_reservations" boolean DEFAULT true NOT NULL,
	"plan" text DEFAULT 'free' NOT NULL,
	"plan_renews_at" timestamp (3) with time zone,
	"gen_used" integer DEFAULT 0 NOT NULL,
	"gen_period_start" timestamp (3) with time zone NOT NULL,
	"credits" integer DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "venues_slug_unique" UNIQUE("slug"),
	CONSTRAINT "venues_balance_check" CHECK ("venues"."gen_used" >= 0 and "venues"."credits" >= 0)
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"venue_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"operation" text NOT NULL,
	"session_id" uuid,
	"response" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_venue_id_key_operation_pk" PRIMARY KEY("venue_id","key","operation")
);
--> statement-breakpoint
CREATE TABLE "queue_schedules" (
	"queue_name" text PRIMARY KEY NOT NULL,
	"last_due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_rollups" ADD CONSTRAINT "event_rollups_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_ledger" ADD CONSTRAINT "purchase_ledger_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaigns" ADD CONSTRAINT "campaigns_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaigns" ADD CONSTRAINT "campaigns_menu_id_menus_id_fk" FOREIGN KEY ("menu_id") REFERENCES "public"."menus"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaigns" ADD CONSTRAINT "campaigns_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaigns" ADD CONSTRAINT "campaigns_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_menu_id_menus_id_fk" FOREIGN KEY ("menu_id") REFERENCES "public"."menus"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "designs" ADD CONSTRAINT "designs_id_menus_id_fk" FOREIGN KEY ("id") REFERENCES "public"."menus"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "designs" ADD CONSTRAINT "designs_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "designs" ADD CONSTRAINT "designs_logo_upload_id_uploads_id_fk" FOREIGN KEY ("logo_upload_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "designs" ADD CONSTRAINT "designs_cover_upload_id_uploads_id_fk" FOREIGN KEY ("cover_upload_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "designs" ADD CONSTRAINT "designs_dark_bg_upload_id_uploads_id_fk" FOREIGN KEY ("dark_bg_upload_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_front_upload_id_uploads_id_fk" FOREIGN KEY ("front_upload_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_oblique_upload_id_uploads_id_fk" FOREIGN KEY ("oblique_upload_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_top_upload_id_uploads_id_fk" FOREIGN KEY ("top_upload_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "generation_ledger" ADD CONSTRAINT "generation_ledger_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menus" ADD CONSTRAINT "menus_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_menu_id_menus_id_fk" FOREIGN KEY ("menu_id") REFERENCES "public"."menus"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_table_id_tables_id_fk" FOREIGN KEY ("table_id") REFERENCES "public"."tables"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_codes" ADD CONSTRAINT "table_codes_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tables" ADD CONSTRAINT "tables_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tables" ADD CONSTRAINT "tables_menu_id_menus_id_fk" FOREIGN KEY ("menu_id") REFERENCES "public"."menus"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tables" ADD CONSTRAINT "tables_code_table_codes_code_fk" FOREIGN KEY ("code") REFERENCES "public"."table_codes"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venues" ADD CONSTRAINT "venues_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "events_venue_id_index" ON "events" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "events_at_index" ON "events" USING btree ("at");--> statement-breakpoint
CREATE INDEX "event_rollups_top_searches_index" ON "event_rollups" USING btree ("venue_id","period","count") WHERE metric = 'no_result';--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "verifications_requester_hash_index" ON "verifications" USING btree ("requester_hash");--> statement-breakpoint
CREATE INDEX "verifications_email_index" ON "verifications" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "purchase_ledger_store_transaction_id_sequence_index" ON "purchase_ledger" USING btree ("store","transaction_id","sequence");--> statement-breakpoint
CREATE INDEX "purchase_ledger_venue_id_created_at_index" ON "purchase_ledger" USING btree ("venue_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "subscriptions_store_external_id_venue_id_index" ON "subscriptions" USING btree ("store","external_id","venue_id");--> statement-breakpoint
CREATE INDEX "subscriptions_store_replaced_external_id_index" ON "subscriptions" USING btree ("store","replaced_external_id");--> statement-breakpoint
CREATE INDEX "subscriptions_venue_id_index" ON "subscriptions" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "subscriptions_next_check_at_index" ON "subscriptions" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "campaigns_venue_id_index" ON "campaigns" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "campaigns_menu_id_index" ON "campaigns" USING btree ("menu_id");--> statement-breakpoint
CREATE INDEX "campaigns_upload_id_index" ON "campaigns" USING btree ("upload_id");--> statement-breakpoint
CREATE INDEX "campaigns_category_id_index" ON "campaigns" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "categories_venue_id_index" ON "categories" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "categories_menu_id_index" ON "categories" USING btree ("menu_id");--> statement-breakpoint
CREATE INDEX "designs_venue_id_index" ON "designs" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "designs_logo_upload_id_index" ON "designs" USING btree ("logo_upload_id");--> statement-breakpoint
CREATE INDEX "designs_cover_upload_id_index" ON "designs" USING btree ("cover_upload_id");--> statement-breakpoint
CREATE INDEX "designs_dark_bg_upload_id_index" ON "designs" USING btree ("dark_bg_upload_id");--> statement-breakpoint
CREATE INDEX "jobs_venue_id_index" ON "jobs" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "jobs_media_id_index" ON "jobs" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "jobs_front_upload_id_index" ON "jobs" USING btree ("front_upload_id");--> statement-breakpoint
CREATE INDEX "jobs_oblique_upload_id_index" ON "jobs" USING btree ("oblique_upload_id");--> statement-breakpoint
CREATE INDEX "jobs_top_upload_id_index" ON "jobs" USING btree ("top_upload_id");--> statement-breakpoint
CREATE UNIQUE INDEX "generation_ledger_job_id_kind_index" ON "generation_ledger" USING btree ("job_id","kind");--> statement-breakpoint
CREATE INDEX "generation_ledger_venue_id_created_at_index" ON "generation_ledger" USING btree ("venue_id","created_at");--> statement-breakpoint
CREATE INDEX "media_venue_id_index" ON "media" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "media_product_id_index" ON "media" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "media_upload_id_index" ON "media" USING btree ("upload_id");--> statement-breakpoint
CREATE INDEX "menus_venue_id_index" ON "menus" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "products_venue_id_index" ON "products" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "products_menu_id_index" ON "products" USING btree ("menu_id");--> statement-breakpoint
CREATE INDEX "products_category_id_index" ON "products" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "reservations_venue_id_at_id_index" ON "reservations" USING btree ("venue_id","at","id");--> statement-breakpoint
CREATE INDEX "reservations_venue_id_status_at_id_index" ON "reservations" USING btree ("venue_id","status","at","id");--> statement-breakpoint
CREATE INDEX "reservations_venue_id_updated_at_index" ON "reservations" USING btree ("venue_id","updated_at");--> statement-breakpoint
CREATE INDEX "reservations_table_id_index" ON "reservations" USING btree ("table_id");--> statement-breakpoint
CREATE INDEX "reservations_at_index" ON "reservations" USING btree ("at");--> statement-breakpoint
CREATE INDEX "table_codes_venue_id_index" ON "table_codes" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "tables_venue_id_index" ON "tables" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "tables_menu_id_index" ON "tables" USING btree ("menu_id");--> statement-breakpoint
CREATE INDEX "uploads_venue_id_index" ON "uploads" USING btree ("venue_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_user_id_venue_id_index" ON "members" USING btree ("user_id","venue_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_venue_id_invited_email_index" ON "members" USING btree ("venue_id","invited_email");--> statement-breakpoint
CREATE INDEX "venues_owner_id_index" ON "venues" USING btree ("owner_id");
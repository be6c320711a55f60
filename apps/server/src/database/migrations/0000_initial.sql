CREATE TYPE "public"."locale" AS ENUM('fr', 'en');--> statement-breakpoint
CREATE TYPE "public"."article_stage" AS ENUM('before', 'during', 'after');--> statement-breakpoint
CREATE TYPE "public"."invitation_state" AS ENUM('pending', 'used', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('owner', 'member');--> statement-breakpoint
CREATE TYPE "public"."record_type" AS ENUM('criterion', 'visit', 'photo', 'member');--> statement-breakpoint
CREATE TYPE "public"."search_goal" AS ENUM('buy', 'rent', 'sell');--> statement-breakpoint
CREATE TYPE "public"."energy_class" AS ENUM('A', 'B', 'C', 'D', 'E', 'F', 'G');--> statement-breakpoint
CREATE TYPE "public"."listing_type" AS ENUM('sale', 'rent');--> statement-breakpoint
CREATE TYPE "public"."visit_status" AS ENUM('active', 'shortlisted', 'offered', 'rejected', 'unavailable');--> statement-breakpoint
CREATE TABLE "failed_redemptions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" text PRIMARY KEY NOT NULL,
	"email_hmac" text NOT NULL,
	"code_hmac" text NOT NULL,
	"locale" "locale" NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"is_consumed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"session_token_hash" text PRIMARY KEY NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"session_id" text NOT NULL,
	"generation" integer NOT NULL,
	"session_token_expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "token_pairs_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"locale" "locale" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"locale" "locale" NOT NULL,
	"stage" "article_stage" NOT NULL,
	"title" text NOT NULL,
	"body_markdown" text NOT NULL,
	"published_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "articles_id_is_url_safe" CHECK ("articles"."id" ~ '^[A-Za-z0-9_-]+$'),
	CONSTRAINT "articles_title_is_not_blank" CHECK (btrim("articles"."title") <> ''),
	CONSTRAINT "articles_body_is_not_blank" CHECK (btrim("articles"."body_markdown") <> ''),
	CONSTRAINT "articles_published_at_is_finite" CHECK (isfinite("articles"."published_at"))
);
--> statement-breakpoint
CREATE TABLE "seeded_articles" (
	"id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "criteria" (
	"search_id" text NOT NULL,
	"id" text NOT NULL,
	"created_by" text,
	"name" text NOT NULL,
	"order" integer NOT NULL,
	"sync_timestamp" bigint NOT NULL,
	"updated_at" bigint DEFAULT 0 NOT NULL,
	"field_versions" jsonb NOT NULL,
	CONSTRAINT "criteria_search_id_id_pk" PRIMARY KEY("search_id","id"),
	CONSTRAINT "criteria_name_is_not_blank" CHECK (btrim("criteria"."name") <> '')
);
--> statement-breakpoint
CREATE TABLE "priorities" (
	"search_id" text NOT NULL,
	"criterion_id" text NOT NULL,
	"user_id" text NOT NULL,
	"weight" smallint NOT NULL,
	"minimum_stars" smallint,
	"sync_timestamp" bigint NOT NULL,
	"updated_at" bigint DEFAULT 0 NOT NULL,
	"field_versions" jsonb NOT NULL,
	CONSTRAINT "priorities_search_id_criterion_id_user_id_pk" PRIMARY KEY("search_id","criterion_id","user_id"),
	CONSTRAINT "priorities_weight_range" CHECK ("priorities"."weight" between 0 and 5),
	CONSTRAINT "priorities_minimum_stars_range" CHECK ("priorities"."minimum_stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"search_id" text NOT NULL,
	"id" text NOT NULL,
	"created_by" text,
	"visit_id" text NOT NULL,
	"remote_key" text,
	"width" smallint NOT NULL,
	"height" smallint NOT NULL,
	"taken_at" timestamp with time zone NOT NULL,
	"sync_timestamp" bigint NOT NULL,
	"updated_at" bigint DEFAULT 0 NOT NULL,
	"field_versions" jsonb NOT NULL,
	CONSTRAINT "photos_search_id_id_pk" PRIMARY KEY("search_id","id"),
	CONSTRAINT "photos_width_range" CHECK ("photos"."width" between 1 and 2048),
	CONSTRAINT "photos_height_range" CHECK ("photos"."height" between 1 and 2048)
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" text PRIMARY KEY NOT NULL,
	"search_id" text NOT NULL,
	"creation_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "invitations_creation_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"code" text NOT NULL,
	"state" "invitation_state" DEFAULT 'pending' NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"used_by" text,
	CONSTRAINT "invitations_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"search_id" text NOT NULL,
	"user_id" text NOT NULL,
	"role" "member_role" NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL,
	"sync_timestamp" bigint NOT NULL,
	CONSTRAINT "memberships_search_id_user_id_pk" PRIMARY KEY("search_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "search_tombstones" (
	"search_id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "searches" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_id" text NOT NULL,
	"title" text NOT NULL,
	"goal" "search_goal" NOT NULL,
	"city" text,
	"budget" double precision,
	"target_area" double precision,
	"currency" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"sync_timestamp" bigint NOT NULL,
	"updated_at" bigint DEFAULT 0 NOT NULL,
	"field_versions" jsonb NOT NULL,
	CONSTRAINT "searches_title_is_not_blank" CHECK (btrim("searches"."title") <> ''),
	CONSTRAINT "searches_budget_range" CHECK ("searches"."budget" > 0 and "searches"."budget" <= 100000000),
	CONSTRAINT "searches_target_area_range" CHECK ("searches"."target_area" > 0 and "searches"."target_area" <= 10000)
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"search_id" text NOT NULL,
	"record_type" "record_type" NOT NULL,
	"record_id" text NOT NULL,
	"sync_timestamp" bigint NOT NULL,
	CONSTRAINT "tombstones_search_id_record_type_record_id_pk" PRIMARY KEY("search_id","record_type","record_id")
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"search_id" text NOT NULL,
	"visit_id" text NOT NULL,
	"user_id" text NOT NULL,
	"stars" jsonb NOT NULL,
	"sync_timestamp" bigint NOT NULL,
	"updated_at" bigint DEFAULT 0 NOT NULL,
	"field_versions" jsonb NOT NULL,
	CONSTRAINT "ratings_search_id_visit_id_user_id_pk" PRIMARY KEY("search_id","visit_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"search_id" text NOT NULL,
	"id" text NOT NULL,
	"created_by" text,
	"address_label" text NOT NULL,
	"listing_type" "listing_type" NOT NULL,
	"price" double precision NOT NULL,
	"area_m2" double precision NOT NULL,
	"floor" smallint NOT NULL,
	"rooms" smallint NOT NULL,
	"bedrooms" smallint,
	"visited_at" timestamp with time zone NOT NULL,
	"contact_name" text,
	"contact_phone" text,
	"pros" text NOT NULL,
	"cons" text NOT NULL,
	"notes" text NOT NULL,
	"cover_photo_id" text,
	"status" "visit_status" NOT NULL,
	"listing_url" text,
	"energy_class" "energy_class",
	"monthly_charges" double precision,
	"are_charges_included" boolean NOT NULL,
	"annual_property_tax" double precision,
	"renovation_cost" double precision,
	"checklist" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"checklist_versions" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"text_conflicts" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"sync_timestamp" bigint NOT NULL,
	"updated_at" bigint DEFAULT 0 NOT NULL,
	"field_versions" jsonb NOT NULL,
	CONSTRAINT "visits_search_id_id_pk" PRIMARY KEY("search_id","id"),
	CONSTRAINT "visits_address_label_is_not_blank" CHECK (btrim("visits"."address_label") <> ''),
	CONSTRAINT "visits_price_range" CHECK ("visits"."price" > 0 and "visits"."price" <= 100000000),
	CONSTRAINT "visits_area_range" CHECK ("visits"."area_m2" > 0 and "visits"."area_m2" <= 10000),
	CONSTRAINT "visits_floor_range" CHECK ("visits"."floor" between -5 and 200),
	CONSTRAINT "visits_rooms_range" CHECK ("visits"."rooms" between 1 and 50),
	CONSTRAINT "visits_bedrooms_range" CHECK ("visits"."bedrooms" between 0 and 50)
);
--> statement-breakpoint
ALTER TABLE "failed_redemptions" ADD CONSTRAINT "failed_redemptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "criteria" ADD CONSTRAINT "criteria_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "criteria" ADD CONSTRAINT "criteria_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "priorities" ADD CONSTRAINT "priorities_criterion_fk" FOREIGN KEY ("search_id","criterion_id") REFERENCES "public"."criteria"("search_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "priorities" ADD CONSTRAINT "priorities_membership_fk" FOREIGN KEY ("search_id","user_id") REFERENCES "public"."memberships"("search_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_visit_fk" FOREIGN KEY ("search_id","visit_id") REFERENCES "public"."visits"("search_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "searches" ADD CONSTRAINT "searches_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_visit_fk" FOREIGN KEY ("search_id","visit_id") REFERENCES "public"."visits"("search_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_membership_fk" FOREIGN KEY ("search_id","user_id") REFERENCES "public"."memberships"("search_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "failed_redemptions_user_id_index" ON "failed_redemptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_hmac_index" ON "sign_in_codes" USING btree ("email_hmac");--> statement-breakpoint
CREATE INDEX "token_pairs_session_id_index" ON "token_pairs" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "criteria_created_by_index" ON "criteria" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "photos_search_id_sync_timestamp_index" ON "photos" USING btree ("search_id","sync_timestamp");--> statement-breakpoint
CREATE INDEX "photos_search_id_visit_id_index" ON "photos" USING btree ("search_id","visit_id");--> statement-breakpoint
CREATE INDEX "photos_created_by_index" ON "photos" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "invitations_search_id_index" ON "invitations" USING btree ("search_id");--> statement-breakpoint
CREATE INDEX "invitations_used_by_index" ON "invitations" USING btree ("used_by");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "searches_owner_id_index" ON "searches" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "tombstones_search_id_sync_timestamp_index" ON "tombstones" USING btree ("search_id","sync_timestamp");--> statement-breakpoint
CREATE INDEX "ratings_search_id_sync_timestamp_index" ON "ratings" USING btree ("search_id","sync_timestamp");--> statement-breakpoint
CREATE INDEX "visits_search_id_sync_timestamp_index" ON "visits" USING btree ("search_id","sync_timestamp");--> statement-breakpoint
CREATE INDEX "visits_created_by_index" ON "visits" USING btree ("created_by");
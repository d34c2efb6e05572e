CREATE TYPE "public"."item_kind" AS ENUM('post', 'board');--> statement-breakpoint
CREATE TYPE "public"."item_status" AS ENUM('live', 'removed');--> statement-breakpoint
CREATE TYPE "public"."category" AS ENUM('travel', 'food', 'learning', 'technology', 'business', 'health', 'sports', 'music', 'art', 'entertainment', 'gaming', 'news', 'lifestyle', 'events', 'other');--> statement-breakpoint
CREATE TYPE "public"."listing_state" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."media_kind" AS ENUM('photo', 'video', 'pdf');--> statement-breakpoint
CREATE TYPE "public"."media_state" AS ENUM('uploading', 'ready', 'attached', 'avatar', 'deleting');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('spam', 'abuse', 'illegal', 'other');--> statement-breakpoint
CREATE TYPE "public"."code_purpose" AS ENUM('verify', 'reset');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('en', 'zh');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('user', 'admin');--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"idempotency_key" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fingerprints" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" "item_kind" NOT NULL,
	"status" "item_status" DEFAULT 'live' NOT NULL,
	"title" text NOT NULL,
	"phrase_hash" "bytea",
	"phrase_hint" text NOT NULL,
	"item_token" text NOT NULL,
	"idempotency_key" uuid,
	"segments" json NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"comments_enabled" boolean DEFAULT true NOT NULL,
	"vote_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"original_created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "items_phrase_hash_unique" UNIQUE("phrase_hash")
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"item_id" uuid PRIMARY KEY NOT NULL,
	"category" "category" NOT NULL,
	"language" "language" NOT NULL,
	"state" "listing_state" DEFAULT 'pending' NOT NULL,
	"note" text,
	"excerpt" text,
	"cover" json,
	"reviewer_id" uuid,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"reviewed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"public_id" text NOT NULL,
	"owner_id" uuid,
	"item_id" uuid,
	"state" "media_state" NOT NULL,
	"kind" "media_kind",
	"mime" text DEFAULT 'application/octet-stream' NOT NULL,
	"bytes" integer DEFAULT 0 NOT NULL,
	"width" integer,
	"height" integer,
	"duration_sec" double precision,
	"page_name" text,
	"thumbhash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "media_public_id_unique" UNIQUE("public_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"window_ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid NOT NULL,
	"comment_id" uuid,
	"reporter_key" text NOT NULL,
	"reason" "report_reason" NOT NULL,
	"text" text,
	"resolved" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_reporter_unique" UNIQUE NULLS NOT DISTINCT("item_id","reporter_key","comment_id")
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"user_id" uuid NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "email_codes_user_id_purpose_pk" PRIMARY KEY("user_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"password_hash" text,
	"google_subject" text,
	"display_name" text NOT NULL,
	"avatar_url" text,
	"role" "user_role" DEFAULT 'user' NOT NULL,
	"language" "language" DEFAULT 'en' NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_google_subject_unique" UNIQUE("google_subject")
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"item_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "votes_item_id_user_id_pk" PRIMARY KEY("item_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "comments_item_index" ON "comments" USING btree ("item_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "comments_idempotency_index" ON "comments" USING btree ("author_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "items_owner_index" ON "items" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "items_expiry_index" ON "items" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "items_removed_content_index" ON "items" USING btree ("id") WHERE status = 'removed' and json_array_length(segments) > 0;--> statement-breakpoint
CREATE INDEX "listings_feed_index" ON "listings" USING btree ("reviewed_at","item_id") WHERE state = 'approved';--> statement-breakpoint
CREATE INDEX "listings_language_feed_index" ON "listings" USING btree ("language","reviewed_at","item_id") WHERE state = 'approved';--> statement-breakpoint
CREATE INDEX "listings_category_feed_index" ON "listings" USING btree ("language","category","reviewed_at","item_id") WHERE state = 'approved';--> statement-breakpoint
CREATE INDEX "listings_queue_index" ON "listings" USING btree ("requested_at","item_id") WHERE state = 'pending';--> statement-breakpoint
CREATE INDEX "listings_reviewer_index" ON "listings" USING btree ("reviewer_id");--> statement-breakpoint
CREATE INDEX "media_owner_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_item_index" ON "media" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "media_orphaned_index" ON "media" USING btree ("id") WHERE (state = 'deleting' or owner_id is null or (state = 'attached' and item_id is null));--> statement-breakpoint
CREATE INDEX "media_unattached_index" ON "media" USING btree ("created_at") WHERE state in ('uploading', 'ready');--> statement-breakpoint
CREATE INDEX "rate_limits_expiry_index" ON "rate_limits" USING btree ("window_ends_at");--> statement-breakpoint
CREATE INDEX "reports_open_index" ON "reports" USING btree ("item_id","created_at","id") WHERE not resolved;--> statement-breakpoint
CREATE INDEX "reports_queue_index" ON "reports" USING btree ("created_at","id") WHERE not resolved;--> statement-breakpoint
CREATE INDEX "reports_comment_index" ON "reports" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "votes_user_index" ON "votes" USING btree ("user_id");
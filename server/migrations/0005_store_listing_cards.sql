ALTER TABLE "listings" ADD COLUMN "excerpt" text;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "cover" json;
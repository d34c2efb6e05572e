DROP INDEX "reports_open_index";--> statement-breakpoint
CREATE INDEX "listings_feed_index" ON "listings" USING btree ("reviewed_at","item_id") WHERE state = 'approved';--> statement-breakpoint
CREATE INDEX "reports_queue_index" ON "reports" USING btree ("created_at","id") WHERE not resolved;--> statement-breakpoint
CREATE INDEX "reports_open_index" ON "reports" USING btree ("item_id","created_at","id") WHERE not resolved;
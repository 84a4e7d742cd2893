ALTER TABLE "activities" ADD COLUMN "record_count" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "packing_checks" ADD COLUMN "quantity" integer;
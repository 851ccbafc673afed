CREATE TABLE "answer_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"question" text NOT NULL,
	"statements" jsonb NOT NULL,
	"comment" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assistant_exchanges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "assistant_exchanges_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"device_id" uuid NOT NULL,
	"request_id" uuid,
	"question" text NOT NULL,
	"standalone_question" text NOT NULL,
	"statements" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "assistant_exchanges_request" UNIQUE("device_id","request_id")
);
--> statement-breakpoint
CREATE TABLE "assistant_usage" (
	"day" date NOT NULL,
	"subject_hash" text NOT NULL,
	"question_count" integer NOT NULL,
	CONSTRAINT "assistant_usage_day_subject_hash_pk" PRIMARY KEY("day","subject_hash")
);
--> statement-breakpoint
CREATE INDEX "assistant_exchanges_created" ON "assistant_exchanges" USING btree ("created_at");
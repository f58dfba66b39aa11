CREATE TABLE `held_documents` (
	`docId` text PRIMARY KEY NOT NULL,
	`collection` text NOT NULL,
	`syncVersion` integer NOT NULL,
	`document` text
);
--> statement-breakpoint
CREATE TABLE `sent_entries` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`orgId` text NOT NULL,
	`siteId` text,
	`collection` text NOT NULL,
	`docId` text NOT NULL,
	`op` text NOT NULL,
	`payload` text,
	`parentIds` text NOT NULL,
	`label` text NOT NULL,
	`createdAt` text NOT NULL,
	`lastServerContactAt` text,
	`appliedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sent_entries_time` ON `sent_entries` (`appliedAt`);--> statement-breakpoint
CREATE TABLE `sync_notices` (
	`entryId` text PRIMARY KEY NOT NULL,
	`siteId` text,
	`collection` text NOT NULL,
	`label` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `media_uploads` ADD `uploadedAt` text;--> statement-breakpoint
ALTER TABLE `stream_cursors` ADD `needsReload` integer DEFAULT false NOT NULL;
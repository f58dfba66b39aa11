CREATE TABLE `notifications` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`siteId` text NOT NULL,
	`siteName` text NOT NULL,
	`timezone` text NOT NULL,
	`kind` text NOT NULL,
	`docId` text NOT NULL,
	`itemCount` integer NOT NULL,
	`actorName` text,
	`subject` text,
	`shiftStart` text,
	`shiftEnd` text,
	`createdAt` text NOT NULL,
	`isSeen` integer NOT NULL,
	`isRead` integer NOT NULL,
	`isAlertHandled` integer DEFAULT false NOT NULL,
	`hasUnsentReceipt` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notifications_created` ON `notifications` (`createdAt`);
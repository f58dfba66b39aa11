CREATE TABLE `time_reviews` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`siteId` text NOT NULL,
	`userId` text NOT NULL,
	`reviewerId` text NOT NULL,
	`clockInId` text NOT NULL,
	`clockInFlags` text NOT NULL,
	`clockOutId` text,
	`correctedStart` text,
	`correctedEnd` text,
	`reason` text,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `time_reviews_clock_in` ON `time_reviews` (`clockInId`);--> statement-breakpoint
CREATE INDEX `time_reviews_site` ON `time_reviews` (`siteId`);
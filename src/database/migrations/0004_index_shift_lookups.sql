CREATE INDEX `shifts_user_site_end` ON `shifts` (`userId`,`siteId`,`scheduledEnd`);--> statement-breakpoint
CREATE INDEX `time_entries_shift` ON `time_entries` (`shiftId`,`userId`);
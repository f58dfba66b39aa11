CREATE TABLE `shifts` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`siteId` text NOT NULL,
	`userId` text,
	`scheduledStart` text NOT NULL,
	`scheduledEnd` text NOT NULL,
	`cancelled` integer NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `shifts_site_start` ON `shifts` (`siteId`,`scheduledStart`);--> statement-breakpoint
CREATE INDEX `shifts_user_start` ON `shifts` (`userId`,`scheduledStart`);--> statement-breakpoint
CREATE TABLE `time_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`siteId` text NOT NULL,
	`userId` text NOT NULL,
	`shiftId` text,
	`type` text NOT NULL,
	`clockInId` text,
	`deviceTime` text NOT NULL,
	`serverTime` text,
	`lat` real,
	`lng` real,
	`accuracyM` real,
	`distanceM` real,
	`insideFence` integer NOT NULL,
	`reason` text,
	`flagged` integer NOT NULL,
	`flags` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `time_entries_user_time` ON `time_entries` (`userId`,`deviceTime`);--> statement-breakpoint
CREATE INDEX `time_entries_site_time` ON `time_entries` (`siteId`,`deviceTime`);--> statement-breakpoint
CREATE INDEX `time_entries_clock_in` ON `time_entries` (`clockInId`);--> statement-breakpoint
CREATE TABLE `audit_events` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`siteId` text NOT NULL,
	`actorId` text,
	`action` text NOT NULL,
	`docCollection` text NOT NULL,
	`docId` text NOT NULL,
	`before` text,
	`after` text,
	`deviceTime` text NOT NULL,
	`serverTime` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `audit_events_doc` ON `audit_events` (`docId`);--> statement-breakpoint
CREATE TABLE `acknowledgements` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`siteId` text NOT NULL,
	`handoverId` text NOT NULL,
	`userId` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `acknowledgements_handover` ON `acknowledgements` (`handoverId`);--> statement-breakpoint
CREATE TABLE `handovers` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`siteId` text NOT NULL,
	`fromUserId` text NOT NULL,
	`fromTimeEntryId` text NOT NULL,
	`periodStart` text NOT NULL,
	`note` text NOT NULL,
	`carriedTaskIds` text NOT NULL,
	`incidentIds` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `handovers_site_time` ON `handovers` (`siteId`,`createdAt`);--> statement-breakpoint
CREATE TABLE `incidents` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`siteId` text NOT NULL,
	`reporterId` text NOT NULL,
	`severity` text NOT NULL,
	`description` text NOT NULL,
	`createdAt` text NOT NULL,
	`resolved` integer NOT NULL,
	`resolvedBy` text,
	`resolvedAt` text,
	`resolutionNote` text
);
--> statement-breakpoint
CREATE INDEX `incidents_site_resolved` ON `incidents` (`siteId`,`resolved`,`createdAt`);--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `media` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`siteId` text NOT NULL,
	`kind` text NOT NULL,
	`parentCollection` text NOT NULL,
	`parentId` text NOT NULL,
	`authorId` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`capturedAt` text NOT NULL,
	`uploadState` text NOT NULL,
	`remoteUrl` text,
	`sha256` text
);
--> statement-breakpoint
CREATE INDEX `media_parent` ON `media` (`parentId`);--> statement-breakpoint
CREATE TABLE `media_uploads` (
	`mediaId` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`siteId` text NOT NULL,
	`kind` text NOT NULL,
	`localPath` text NOT NULL,
	`label` text NOT NULL,
	`state` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`lastError` text,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `media_uploads_state` ON `media_uploads` (`state`);--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`userId` text NOT NULL,
	`displayName` text NOT NULL,
	`role` text NOT NULL,
	`siteIds` text NOT NULL,
	`active` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `members_org_user` ON `members` (`orgId`,`userId`);--> statement-breakpoint
CREATE INDEX `members_user` ON `members` (`userId`);--> statement-breakpoint
CREATE TABLE `orgs` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`name` text NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `regions` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`name` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `regions_org` ON `regions` (`orgId`);--> statement-breakpoint
CREATE TABLE `sites` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`regionId` text,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`radiusM` integer NOT NULL,
	`timezone` text NOT NULL,
	`dayStart` text NOT NULL,
	`supervisorId` text,
	`archived` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sites_org` ON `sites` (`orgId`);--> statement-breakpoint
CREATE TABLE `teams` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`name` text NOT NULL,
	`memberIds` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `teams_org` ON `teams` (`orgId`);--> statement-breakpoint
CREATE TABLE `responses` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`siteId` text NOT NULL,
	`runId` text NOT NULL,
	`itemId` text NOT NULL,
	`templateVersionId` text NOT NULL,
	`userId` text NOT NULL,
	`value` text,
	`result` text,
	`note` text,
	`scanFormat` text,
	`answeredAt` text NOT NULL,
	`serverTime` text
);
--> statement-breakpoint
CREATE INDEX `responses_run_item` ON `responses` (`runId`,`itemId`);--> statement-breakpoint
CREATE TABLE `runs` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`siteId` text NOT NULL,
	`templateId` text NOT NULL,
	`templateVersionId` text NOT NULL,
	`templateVersion` integer NOT NULL,
	`schedule` text NOT NULL,
	`forDate` text NOT NULL,
	`userId` text NOT NULL,
	`status` text NOT NULL,
	`startedAt` text NOT NULL,
	`completedAt` text,
	`abandonedAt` text,
	`abandonReason` text,
	`endedBy` text,
	`serverTime` text,
	`locatedBy` text,
	`lat` real,
	`lng` real,
	`accuracyM` real,
	`distanceM` real,
	`insideFence` integer
);
--> statement-breakpoint
CREATE INDEX `runs_site_date` ON `runs` (`siteId`,`forDate`);--> statement-breakpoint
CREATE INDEX `runs_site_status` ON `runs` (`siteId`,`status`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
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
	`state` text DEFAULT 'queued' NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`lastError` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_doc` ON `outbox` (`docId`);--> statement-breakpoint
CREATE TABLE `stream_cursors` (
	`streamId` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`cursor` text NOT NULL,
	`isLoaded` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `comments` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`siteId` text NOT NULL,
	`taskId` text NOT NULL,
	`authorId` text NOT NULL,
	`body` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `comments_task` ON `comments` (`taskId`);--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`siteId` text NOT NULL,
	`title` text NOT NULL,
	`description` text NOT NULL,
	`source` text NOT NULL,
	`sourceRunId` text,
	`sourceItemId` text,
	`status` text NOT NULL,
	`statusUpdatedAt` text NOT NULL,
	`priority` text NOT NULL,
	`assigneeId` text,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL,
	`dueAt` text,
	`completedAt` text,
	`completedBy` text,
	`lat` real,
	`lng` real,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tasks_site_status` ON `tasks` (`siteId`,`status`,`statusUpdatedAt`);--> statement-breakpoint
CREATE INDEX `tasks_source_run` ON `tasks` (`sourceRunId`);--> statement-breakpoint
CREATE TABLE `template_versions` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`templateId` text NOT NULL,
	`number` integer NOT NULL,
	`name` text NOT NULL,
	`items` text NOT NULL,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`orgId` text NOT NULL,
	`syncVersion` integer DEFAULT 0 NOT NULL,
	`name` text NOT NULL,
	`siteIds` text NOT NULL,
	`schedule` text NOT NULL,
	`dueTime` text,
	`weekdays` text NOT NULL,
	`active` integer NOT NULL,
	`scheduleHistory` text NOT NULL,
	`currentVersionId` text,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `templates_org` ON `templates` (`orgId`);
CREATE TABLE `articleLists` (
	`locale` text PRIMARY KEY NOT NULL,
	`etag` text,
	`articles` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `deviceState` (
	`localUserId` text PRIMARY KEY NOT NULL,
	`account` text,
	`hasChosenLocalMode` integer DEFAULT false NOT NULL,
	`locale` text,
	`appearance` text DEFAULT 'system' NOT NULL,
	`serverClockOffsetMs` integer DEFAULT 0 NOT NULL,
	`lastSyncedAt` integer,
	`pendingPhotoTarget` text
);
--> statement-breakpoint
CREATE TABLE `criteria` (
	`searchId` text NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`order` integer NOT NULL,
	`createdBy` text,
	`updatedAt` integer NOT NULL,
	PRIMARY KEY(`searchId`, `id`),
	FOREIGN KEY (`searchId`) REFERENCES `searches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`searchId` text NOT NULL,
	`visitId` text NOT NULL,
	`isNewVisit` integer NOT NULL,
	`recoveredFrom` text,
	`values` text NOT NULL,
	`baseValues` text NOT NULL,
	`listingValues` text NOT NULL,
	`changedStars` text NOT NULL,
	`addedPhotos` text NOT NULL,
	`removedPhotoIds` text NOT NULL,
	PRIMARY KEY(`searchId`, `visitId`),
	FOREIGN KEY (`searchId`) REFERENCES `searches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `members` (
	`searchId` text NOT NULL,
	`userId` text NOT NULL,
	`displayName` text NOT NULL,
	`role` text NOT NULL,
	`joinedAt` text NOT NULL,
	`isActive` integer NOT NULL,
	PRIMARY KEY(`searchId`, `userId`),
	FOREIGN KEY (`searchId`) REFERENCES `searches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`searchId` text NOT NULL,
	`id` text NOT NULL,
	`visitId` text NOT NULL,
	`createdBy` text,
	`remoteKey` text,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`takenAt` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`localUri` text,
	`thumbnailUri` text,
	`uploadState` text NOT NULL,
	`failedUploadCount` integer NOT NULL,
	PRIMARY KEY(`searchId`, `id`),
	FOREIGN KEY (`searchId`) REFERENCES `searches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photosByVisit` ON `photos` (`searchId`,`visitId`);--> statement-breakpoint
CREATE INDEX `photosByTransferState` ON `photos` (`uploadState`,`localUri`,`thumbnailUri`);--> statement-breakpoint
CREATE TABLE `priorities` (
	`searchId` text NOT NULL,
	`criterionId` text NOT NULL,
	`userId` text NOT NULL,
	`weight` integer NOT NULL,
	`minimumStars` integer,
	`updatedAt` integer NOT NULL,
	PRIMARY KEY(`searchId`, `criterionId`, `userId`),
	FOREIGN KEY (`searchId`) REFERENCES `searches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `ratings` (
	`searchId` text NOT NULL,
	`visitId` text NOT NULL,
	`userId` text NOT NULL,
	`stars` text NOT NULL,
	`updatedAt` integer NOT NULL,
	PRIMARY KEY(`searchId`, `visitId`, `userId`),
	FOREIGN KEY (`searchId`) REFERENCES `searches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `searchPreferences` (
	`searchId` text PRIMARY KEY NOT NULL,
	`preferences` text NOT NULL,
	FOREIGN KEY (`searchId`) REFERENCES `searches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `searches` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`title` text NOT NULL,
	`goal` text NOT NULL,
	`city` text,
	`budget` real,
	`targetArea` real,
	`currency` text NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `visits` (
	`searchId` text NOT NULL,
	`id` text NOT NULL,
	`createdBy` text,
	`addressLabel` text NOT NULL,
	`listingType` text NOT NULL,
	`price` real NOT NULL,
	`areaM2` real NOT NULL,
	`floor` integer NOT NULL,
	`rooms` integer NOT NULL,
	`bedrooms` integer,
	`visitedAt` text NOT NULL,
	`contactName` text,
	`contactPhone` text,
	`pros` text NOT NULL,
	`cons` text NOT NULL,
	`notes` text NOT NULL,
	`coverPhotoId` text,
	`status` text NOT NULL,
	`listingUrl` text,
	`energyClass` text,
	`monthlyCharges` real,
	`areChargesIncluded` integer NOT NULL,
	`annualPropertyTax` real,
	`renovationCost` real,
	`checklist` text NOT NULL,
	`textConflicts` text NOT NULL,
	`updatedAt` integer NOT NULL,
	PRIMARY KEY(`searchId`, `id`),
	FOREIGN KEY (`searchId`) REFERENCES `searches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `notices` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`searchId` text NOT NULL,
	`searchTitle` text NOT NULL,
	`draftId` text,
	`addressLabel` text,
	`unsentTexts` text NOT NULL,
	`unsentPhotoCount` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pendingChanges` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`searchId` text NOT NULL,
	`operation` text NOT NULL,
	`recordType` text NOT NULL,
	`recordId` text NOT NULL,
	`visitId` text,
	`field` text DEFAULT '' NOT NULL,
	`value` text,
	`baseValue` text,
	`updatedAt` integer DEFAULT 0 NOT NULL,
	`rejectionCode` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pendingChangesByField` ON `pendingChanges` (`searchId`,`operation`,`recordId`,`recordType`,`field`);--> statement-breakpoint
CREATE INDEX `pendingChangesByVisit` ON `pendingChanges` (`searchId`,`visitId`);--> statement-breakpoint
CREATE INDEX `rejectedChanges` ON `pendingChanges` (`rejectionCode`) WHERE rejectionCode is not null;--> statement-breakpoint
CREATE TABLE `pullCursors` (
	`searchId` text PRIMARY KEY NOT NULL,
	`since` integer NOT NULL,
	FOREIGN KEY (`searchId`) REFERENCES `searches`(`id`) ON UPDATE no action ON DELETE cascade
);

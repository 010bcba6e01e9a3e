CREATE TABLE `athletes` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`name` text NOT NULL,
	`body_mass_kg` real,
	`height_cm` real,
	`birth_year` integer,
	`tag_ids` text NOT NULL,
	`group_ids` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`name` text NOT NULL,
	`machine_type` text NOT NULL,
	`mode` text NOT NULL,
	`category` text NOT NULL,
	`direction` text NOT NULL,
	`loading_method` text NOT NULL,
	`preset_value` real NOT NULL,
	`distance_m` real,
	`reps` integer,
	`synchro` integer NOT NULL,
	`max_speed_ms` real,
	`eccentric_load_pct` real,
	`variable_gain_kg_per_mps` real,
	`threshold_speed_ms` real
);
--> statement-breakpoint
CREATE TABLE `groups` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `machines` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`label` text,
	`type` text NOT NULL,
	`firmware` text NOT NULL,
	`last_seen` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`athlete_id` text NOT NULL,
	`created_at` text NOT NULL,
	`points` text NOT NULL,
	`slope` real NOT NULL,
	`v0` real NOT NULL,
	`l0` real,
	`r2` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `profiles_by_athlete` ON `profiles` (`athlete_id`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `rep_samples` (
	`id` text PRIMARY KEY NOT NULL,
	`samples` blob
);
--> statement-breakpoint
CREATE TABLE `reps` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`session_id` text NOT NULL,
	`athlete_id` text NOT NULL,
	`exercise_id` text NOT NULL,
	`exercise_name` text NOT NULL,
	`exercise_distance_m` real,
	`category` text NOT NULL,
	`direction` text NOT NULL,
	`mode` text NOT NULL,
	`machine_ids` text NOT NULL,
	`load_kg` real NOT NULL,
	`body_mass_kg` real,
	`body_side` text,
	`peak_speed_ms` real NOT NULL,
	`peak_force_n` real NOT NULL,
	`peak_power_w` real NOT NULL,
	`duration_s` real NOT NULL,
	`distance_m` real,
	`finish_time_s` real,
	`status` text NOT NULL,
	`recorded_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reps_by_time` ON `reps` (`recorded_at`);--> statement-breakpoint
CREATE INDEX `reps_by_session` ON `reps` (`session_id`,`recorded_at`);--> statement-breakpoint
CREATE INDEX `reps_by_athlete` ON `reps` (`athlete_id`,`recorded_at`,`session_id`);--> statement-breakpoint
CREATE INDEX `valid_reps_by_speed` ON `reps` (`athlete_id`,`exercise_id`,"peak_speed_ms" desc,`recorded_at`) WHERE status = 'valid';--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`name` text,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	`athlete_ids` text NOT NULL,
	`exercise_ids` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_by_time` ON `sessions` (`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_by_status` ON `sessions` (`status`);--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`op` text NOT NULL,
	`is_reassignment` integer DEFAULT false NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`rejection_reason` text
);
--> statement-breakpoint
CREATE INDEX `sync_queue_by_record` ON `sync_queue` (`entity`,`entity_id`);--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`label` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `targets` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`athlete_id` text NOT NULL,
	`exercise_id` text NOT NULL,
	`is_assisted` integer NOT NULL,
	`target_speed_ms` real,
	`target_load_kg` real,
	`target_decrement_pct` real
);
--> statement-breakpoint
CREATE INDEX `targets_by_athlete` ON `targets` (`athlete_id`);--> statement-breakpoint
CREATE TABLE `tombstones` (
	`entity` text NOT NULL,
	`id` text NOT NULL,
	`deleted_at` text NOT NULL,
	PRIMARY KEY(`entity`, `id`)
);

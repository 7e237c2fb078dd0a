CREATE TABLE `budget_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`expense_id` text NOT NULL,
	`month` text NOT NULL,
	`planned_amount` integer NOT NULL,
	`moved_amount` integer NOT NULL,
	`origin` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `budget_lines_by_month` ON `budget_lines` (`month`);--> statement-breakpoint
CREATE INDEX `budget_lines_by_expense` ON `budget_lines` (`expense_id`,`month`);--> statement-breakpoint
CREATE TABLE `contributions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`goal_id` text NOT NULL,
	`amount` integer NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `contributions_by_goal` ON `contributions` (`goal_id`,`date`);--> statement-breakpoint
CREATE TABLE `entitlements` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`tier` text NOT NULL,
	`expires_at` integer,
	`last_checked_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`recurring` integer NOT NULL,
	`notes` text,
	`archived` integer NOT NULL,
	`icon` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`expense_id` text NOT NULL,
	`monthly_target` integer NOT NULL,
	`horizon_months` integer NOT NULL,
	`scenarios` text NOT NULL,
	`status` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `merchant_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`merchant_key` text NOT NULL,
	`expense_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `month_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`month` text NOT NULL,
	`salary_amount` integer NOT NULL,
	`salary_date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_ops` (
	`entity` text NOT NULL,
	`row_id` text NOT NULL,
	`refusal` text,
	PRIMARY KEY(`entity`, `row_id`)
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`account_id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`cursor` integer NOT NULL,
	`last_pulled_at` integer
);
--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`expense_id` text,
	`amount` integer NOT NULL,
	`merchant` text NOT NULL,
	`occurred_at` text NOT NULL,
	`time_known` integer NOT NULL,
	`source` text NOT NULL,
	`parsed_confidence` real,
	`month` text NOT NULL,
	`folded_merchant` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `transactions_by_month` ON `transactions` (`month`,`expense_id`,`occurred_at`,`amount`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `transactions_by_time` ON `transactions` (`occurred_at`,`id`,`folded_merchant`,`amount`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `transactions_by_expense` ON `transactions` (`expense_id`,`occurred_at`,`id`) WHERE deleted = 0;--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`currency` text NOT NULL,
	`salary_day` integer NOT NULL,
	`warn_threshold_pct` integer NOT NULL,
	`created_at` integer NOT NULL
);

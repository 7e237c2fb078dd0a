import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Entity, Row } from '@/domain/records';

// A database holds one user's rows, so they carry no user id. There are no foreign keys either: a
// pull may deliver a child before its parent.

const flag = () => integer({ mode: 'boolean' }).notNull();
const synced = () => ({ id: text().primaryKey(), updatedAt: integer().notNull(), deleted: flag() });

export const users = sqliteTable('users', {
	...synced(),
	currency: text().$type<Row<'user'>['currency']>().notNull(),
	salaryDay: integer().notNull(),
	warnThresholdPct: integer().notNull(),
	createdAt: integer().notNull(),
});

export const monthPlans = sqliteTable('month_plans', {
	...synced(),
	month: text().notNull(),
	salaryAmount: integer().notNull(),
	salaryDate: text().notNull(),
});

export const expenses = sqliteTable('expenses', {
	...synced(),
	name: text().notNull(),
	type: text().$type<Row<'expense'>['type']>().notNull(),
	recurring: flag(),
	notes: text(),
	archived: flag(),
	icon: text().notNull(),
});

export const budgetLines = sqliteTable(
	'budget_lines',
	{
		...synced(),
		expenseId: text().notNull(),
		month: text().notNull(),
		plannedAmount: integer().notNull(),
		movedAmount: integer().notNull(),
		origin: text().$type<Row<'budgetLine'>['origin']>().notNull(),
	},
	(line) => [
		index('budget_lines_by_month').on(line.month),
		index('budget_lines_by_expense').on(line.expenseId, line.month),
	]
);

export const transactions = sqliteTable(
	'transactions',
	{
		...synced(),
		expenseId: text(),
		amount: integer().notNull(),
		merchant: text().notNull(),
		occurredAt: text().notNull(),
		timeKnown: flag(),
		source: text().$type<Row<'transaction'>['source']>().notNull(),
		parsedConfidence: real(),
		// The write path derives these two for the indexes. They are never synced.
		month: text().notNull(),
		foldedMerchant: text().notNull(),
	},
	(row) => [
		// Covers a month's totals in the order they are grouped, so they need no sort.
		index('transactions_by_month')
			.on(row.month, row.expenseId, row.occurredAt, row.amount)
			.where(sql`deleted = 0`),
		index('transactions_by_time')
			.on(row.occurredAt, row.id, row.foldedMerchant, row.amount)
			.where(sql`deleted = 0`),
		index('transactions_by_expense')
			.on(row.expenseId, row.occurredAt, row.id)
			.where(sql`deleted = 0`),
	]
);

export const merchantRules = sqliteTable('merchant_rules', {
	...synced(),
	merchantKey: text().notNull(),
	expenseId: text().notNull(),
});

export const goals = sqliteTable('goals', {
	...synced(),
	expenseId: text().notNull(),
	monthlyTarget: integer().notNull(),
	horizonMonths: integer().notNull(),
	scenarios: text({ mode: 'json' }).$type<Row<'goal'>['scenarios']>().notNull(),
	status: text().$type<Row<'goal'>['status']>().notNull(),
	createdAt: integer().notNull(),
});

export const contributions = sqliteTable(
	'contributions',
	{ ...synced(), goalId: text().notNull(), amount: integer().notNull(), date: text().notNull() },
	(row) => [index('contributions_by_goal').on(row.goalId, row.date)]
);

export const entitlements = sqliteTable('entitlements', {
	...synced(),
	tier: text().$type<Row<'entitlement'>['tier']>().notNull(),
	expiresAt: integer(),
	lastCheckedAt: integer().notNull(),
});

/** The account that the rows, the queue and the cursor belong to. A guest has no row here. */
export const syncState = sqliteTable('sync_state', {
	accountId: text().primaryKey(),
	email: text().notNull(),
	/** The server's stamp of the last change pulled. */
	cursor: integer().notNull(),
	lastPulledAt: integer(),
});

/** Names the rows that the server has not acknowledged. A push sends each as it then stands. */
export const pendingOps = sqliteTable(
	'pending_ops',
	{
		entity: text().$type<Entity>().notNull(),
		rowId: text().notNull(),
		/** Why the server refused this row. Editing the row clears it. */
		refusal: text(),
	},
	(op) => [primaryKey({ columns: [op.entity, op.rowId] })]
);

export const TABLES = {
	user: users,
	monthPlan: monthPlans,
	expense: expenses,
	budgetLine: budgetLines,
	transaction: transactions,
	merchantRule: merchantRules,
	goal: goals,
	contribution: contributions,
	entitlement: entitlements,
} satisfies Record<Entity, unknown>;

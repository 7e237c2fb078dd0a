import { z } from 'zod';

import type { Month } from './calendar';
import { CURRENCIES, MAX_AMOUNT } from './money';

// zod would compile schemas with `eval`, which the web build's content security policy forbids.
z.config({ jitless: true });

export const NAME_LIMIT = 60;
export const NOTES_LIMIT = 500;
export const LAST_SALARY_DAY = 28;
export const MAX_HORIZON_MONTHS = 600;
/** Rates are stored in hundredths of a percent. */
export const MAX_RATE = 10_000;

export const EXPENSE_TYPES = ['recurring', 'unplanned', 'setup', 'one_time', 'loan'] as const;
export type ExpenseType = (typeof EXPENSE_TYPES)[number];
const TIERS = ['free', 'premium', 'investment', 'bundle'] as const;
export type Tier = (typeof TIERS)[number];

/** No NUL and no half of a surrogate pair: databases do not give them back as they were. */
const text = (limit: number) =>
	z
		.string()
		.max(limit)
		.refine((value) => !value.includes('\0') && !/\p{Cs}/u.test(value));
const id = text(200).min(1);
const month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
const day = z.iso.date();
const localTime = z.iso.datetime({ local: true, precision: 0 }).length(19);
/** Milliseconds since 1970. */
const instant = z.int().min(0).max(8.64e15);
const signedAmount = z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT);
const amount = z.int().min(0).max(MAX_AMOUNT);
const rate = z.int().min(0).max(MAX_RATE);

/** The id of the rows that each user has exactly one of. */
export const OWN_ID = 'me';

const synced = <Shape extends z.ZodRawShape>(shape: Shape) =>
	z.strictObject({ id, updatedAt: instant, deleted: z.boolean(), ...shape });

/**
 * Everything that is stored and synced, parents first. The device's write path and the server both
 * check rows against these, and an unknown field is refused.
 */
export const RECORDS = {
	user: synced({
		currency: z.enum(CURRENCIES),
		salaryDay: z.int().min(1).max(LAST_SALARY_DAY),
		warnThresholdPct: z.int().min(1).max(100),
		createdAt: instant,
	}),
	monthPlan: synced({ month, salaryAmount: amount.min(1), salaryDate: day }),
	expense: synced({
		name: text(NAME_LIMIT).min(1),
		type: z.enum(EXPENSE_TYPES),
		recurring: z.boolean(),
		notes: text(NOTES_LIMIT).nullable(),
		archived: z.boolean(),
		icon: text(40),
	}),
	budgetLine: synced({
		expenseId: id,
		month,
		/** The month's budget, moves included. */
		plannedAmount: amount,
		/** The part of `plannedAmount` that was moved in (or out, if negative) for this month only. */
		movedAmount: signedAmount,
		/** `moved` marks a line that exists only because budget was moved into it. */
		origin: z.enum(['copied', 'edited', 'moved']),
	}),
	transaction: synced({
		expenseId: id.nullable(),
		/** Negative for a refund. */
		amount: signedAmount,
		merchant: text(NAME_LIMIT),
		occurredAt: localTime,
		timeKnown: z.boolean(),
		source: z.enum(['paste', 'manual']),
		parsedConfidence: z.number().min(0).max(1).nullable(),
	}),
	merchantRule: synced({ merchantKey: id, expenseId: id }),
	goal: synced({
		expenseId: id,
		monthlyTarget: amount.min(1),
		horizonMonths: z.int().min(1).max(MAX_HORIZON_MONTHS),
		scenarios: z.tuple([rate, rate, rate]),
		status: z.enum(['active', 'achieved', 'archived']),
		createdAt: instant,
	}),
	contribution: synced({ goalId: id, amount: amount.min(1), date: day }),
	entitlement: synced({
		tier: z.enum(TIERS),
		expiresAt: instant.nullable(),
		lastCheckedAt: instant,
	}),
};

export type Entity = keyof typeof RECORDS;
export const ENTITIES = Object.keys(RECORDS) as [Entity, ...Entity[]];
export type Row<E extends Entity = Entity> = z.infer<(typeof RECORDS)[E]>;

export type User = Row<'user'>;
export type MonthPlan = Row<'monthPlan'>;
export type Expense = Row<'expense'>;
export type BudgetLine = Row<'budgetLine'>;
export type Transaction = Row<'transaction'>;
export type MerchantRule = Row<'merchantRule'>;

/**
 * Rows with a natural key take it as their id, so two phones that open the same month make one
 * row. A month plan's id is its month, a rule's is its merchant key, and a line's is this.
 */
export const budgetLineId = (expenseId: string, of: Month): string => `${of}/${expenseId}`;

const canonical = (row: Row): string => JSON.stringify(row, Object.keys(row).sort());

/** Last write wins. Equal stamps are settled by content, so every device picks the same row. */
export function supersedes(challenger: Row, holder: Row): boolean {
	if (challenger.updatedAt !== holder.updatedAt) return challenger.updatedAt > holder.updatedAt;
	return canonical(challenger) > canonical(holder);
}

import { and, eq, sql } from 'drizzle-orm';

import {
	goalProgress,
	type Contribution,
	type Goal,
	type GoalProgress,
	type GoalTerms,
} from '@/domain/goals';
import type { Expense } from '@/domain/records';

import { findRow, findRows, isLive, selectRows, type Sql } from './rows';
import { contributions, goals } from './schema';
import type { Writer } from './writer';

/** `expense` is null once the expense is deleted; `name` outlives it. */
export type TrackedGoal = GoalProgress & {
	goal: Goal;
	expense: Expense | null;
	name: string | null;
};

/**
 * Oldest first. The status is worked out here rather than trusted, since two phones can each add
 * half of what achieves a goal.
 */
export async function readGoals(db: Sql): Promise<TrackedGoal[]> {
	const rows = await selectRows(db, 'goal', isLive(goals));
	const expenses = await findRows(
		db,
		'expense',
		rows.map((goal) => goal.expenseId)
	);
	const totals = await db
		.select({ goalId: contributions.goalId, total: sql<number>`sum(${contributions.amount})` })
		.from(contributions)
		.where(isLive(contributions))
		.groupBy(contributions.goalId);
	const expenseOf = new Map(expenses.map((expense) => [expense.id, expense]));
	const totalOf = new Map(totals.map(({ goalId, total }) => [goalId, total]));
	return rows
		.sort((one, other) => one.createdAt - other.createdAt)
		.map((goal) => {
			const stored = expenseOf.get(goal.expenseId);
			const expense = stored && !stored.deleted ? stored : null;
			const status = expense ? goal.status : 'archived';
			const progress = goalProgress({ ...goal, status }, totalOf.get(goal.id) ?? 0);
			return { ...progress, goal, expense, name: stored?.name ?? null };
		});
}

export async function readGoal(db: Sql, id: string): Promise<TrackedGoal | null> {
	return (await readGoals(db)).find(({ goal }) => goal.id === id) ?? null;
}

/** Achieved goals count too: an edit can make them active again. */
export async function countOpenGoals(db: Sql): Promise<number> {
	return (await readGoals(db)).filter(({ status }) => status !== 'archived').length;
}

/** Newest first. */
export async function readContributions(db: Sql, goalId: string): Promise<Contribution[]> {
	const wanted = and(isLive(contributions), eq(contributions.goalId, goalId));
	return (await selectRows(db, 'contribution', wanted)).sort(
		(one, other) => other.date.localeCompare(one.date) || other.updatedAt - one.updatedAt
	);
}

async function settleStatus(writer: Writer, id: string): Promise<void> {
	const tracked = await readGoal(writer.sql, id);
	if (tracked?.expense && tracked.status !== tracked.goal.status)
		await writer.patch('goal', [id], { status: tracked.status });
}

type GoalEdit = GoalTerms & { id?: string; expenseId: string };

/** Gives the goal's id, or null if a new goal would pass `limit`. */
export async function saveGoal(
	writer: Writer,
	edit: GoalEdit,
	limit: number
): Promise<string | null> {
	const id = edit.id ?? writer.newId();
	const stored = await readGoal(writer.sql, id);
	if (!stored && (await countOpenGoals(writer.sql)) >= limit) return null;
	// A goal that was archived with its expense stays so when it is given another.
	const status = stored?.status ?? 'active';
	const createdAt = stored?.goal.createdAt ?? writer.now.getTime();
	await writer.save('goal', [{ ...edit, id, status, createdAt }]);
	await settleStatus(writer, id);
	return id;
}

export function archiveGoal(writer: Writer, id: string): Promise<void> {
	return writer.patch('goal', [id], { status: 'archived' });
}

/** False, and nothing changes, if it would pass `limit`. */
export async function unarchiveGoal(writer: Writer, id: string, limit: number): Promise<boolean> {
	if ((await countOpenGoals(writer.sql)) >= limit) return false;
	await writer.patch('goal', [id], { status: 'active' });
	await settleStatus(writer, id);
	return true;
}

export async function addContribution(
	writer: Writer,
	contribution: Pick<Contribution, 'goalId' | 'amount' | 'date'>
): Promise<void> {
	await writer.save('contribution', [{ ...contribution, id: writer.newId() }]);
	await settleStatus(writer, contribution.goalId);
}

export async function removeContribution(writer: Writer, id: string): Promise<void> {
	const contribution = await findRow(writer.sql, 'contribution', id);
	if (!contribution) return;
	await writer.patch('contribution', [id], { deleted: true });
	await settleStatus(writer, contribution.goalId);
}

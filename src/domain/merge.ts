import { budgetLineId, ENTITIES, type Entity, type Expense, type Row } from './records';
import { foldText } from './text';

/** Every row of one budget, deleted ones included. */
export type Ledger = { [E in Entity]: Row<E>[] };

const live = <R extends Row>(rows: readonly R[]): R[] => rows.filter((row) => !row.deleted);
const idsOf = (rows: readonly Row[]) => new Set(rows.map((row) => row.id));

/**
 * Gives each local expense's twin in the account. An expense has one twin at most: two that shared
 * one would have to share its budget lines too, and a budget would be lost.
 */
function pairExpenses(local: Expense[], account: Expense[]): Map<string, string> {
	const unshared = (rows: Expense[], others: Set<string>) =>
		live(rows)
			.filter(({ id }) => !others.has(id))
			.sort((one, other) => Number(one.archived) - Number(other.archived));
	const likeness = ({ type, name }: Expense) => `${type} ${foldText(name)}`;

	const unpaired = new Map<string, string[]>();
	for (const expense of unshared(account, idsOf(local))) {
		const key = likeness(expense);
		unpaired.set(key, [...(unpaired.get(key) ?? []), expense.id]);
	}
	const twins = new Map<string, string>();
	for (const expense of unshared(local, idsOf(account))) {
		const twin = unpaired.get(likeness(expense))?.shift();
		if (twin !== undefined) twins.set(expense.id, twin);
	}
	return twins;
}

/**
 * What a device's own rows add to an account. Where both have a row, the account's stands. What was
 * deleted stays behind, except removed lines, which stop a month from copying the budget again, and
 * expenses, which other rows still name.
 */
export function mergeAdditions(local: Ledger, account: Ledger): Ledger {
	const twins = pairExpenses(local.expense, account.expense);
	const repoint = <R extends { expenseId: string | null }>(row: R): R => ({
		...row,
		expenseId: twins.get(row.expenseId ?? '') ?? row.expenseId,
	});
	const goals = idsOf(live(local.goal));
	const offered: Ledger = {
		user: [],
		entitlement: [],
		monthPlan: live(local.monthPlan),
		expense: local.expense.filter(({ id }) => !twins.has(id)),
		budgetLine: local.budgetLine
			.map(repoint)
			.map((line) => ({ ...line, id: budgetLineId(line.expenseId, line.month) })),
		transaction: live(local.transaction).map(repoint),
		merchantRule: live(local.merchantRule).map(repoint),
		goal: live(local.goal).map(repoint),
		contribution: live(local.contribution).filter(({ goalId }) => goals.has(goalId)),
	};
	return Object.fromEntries(
		ENTITIES.map((entity) => {
			const taken = idsOf(account[entity]);
			return [entity, offered[entity].filter(({ id }) => !taken.has(id))];
		})
	) as Ledger;
}

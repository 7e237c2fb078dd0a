import type { Month } from './calendar';
import { MAX_AMOUNT } from './money';
import { budgetLineId, type BudgetLine, type ExpenseType } from './records';

export const recursByDefault = (type: ExpenseType): boolean =>
	type === 'recurring' || type === 'loan';

/**
 * A copy is stamped in seconds where edits are stamped in milliseconds. So it loses to any real
 * edit or removal, and of two copies the one made from fresher data wins.
 */
function copyStamp(source: BudgetLine, replaced: BudgetLine | undefined): number {
	const inherited =
		source.origin === 'copied' ? source.updatedAt : Math.floor(source.updatedAt / 1000);
	return Math.max(inherited, (replaced?.updatedAt ?? 0) + 1);
}

/**
 * The lines to write so that `month` holds a copy of each recurring expense's budget.
 *
 * `sources` has the latest earlier line of each recurring expense, and `lines` has the month's own,
 * removed ones included. While the month is in the future its untouched copies follow their sources.
 */
export function copiesDue(
	month: Month,
	currentMonth: Month,
	sources: readonly BudgetLine[],
	lines: readonly BudgetLine[]
): BudgetLine[] {
	const follows = (line: BudgetLine) =>
		line.origin === 'copied' && (month > currentMonth || line.deleted);
	const own = new Map(lines.map((line) => [line.expenseId, line]));
	const copies = sources.flatMap((source): BudgetLine[] => {
		const { expenseId } = source;
		const line = own.get(expenseId);
		const plannedAmount = Math.min(
			MAX_AMOUNT,
			Math.max(0, source.plannedAmount - source.movedAmount)
		);
		if (line && (!follows(line) || (!line.deleted && line.plannedAmount === plannedAmount)))
			return [];
		const id = budgetLineId(expenseId, month);
		const updatedAt = copyStamp(source, line);
		return [
			{
				id,
				updatedAt,
				deleted: false,
				expenseId,
				month,
				plannedAmount,
				movedAmount: 0,
				origin: 'copied',
			},
		];
	});
	const recurring = new Set(sources.map((source) => source.expenseId));
	const withdrawn = lines
		.filter((line) => follows(line) && !line.deleted && !recurring.has(line.expenseId))
		.map((line) => ({ ...line, deleted: true, updatedAt: line.updatedAt + 1 }));
	return [...copies, ...withdrawn];
}

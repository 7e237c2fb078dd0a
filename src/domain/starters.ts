import type { Topic } from './match/topics';
import type { Minor } from './money';
import type { ExpenseType } from './records';

/** The expenses offered for a first plan, each with a rough percentage of the salary. */
export const STARTERS = [
	{ topic: 'rent', type: 'recurring', percent: 25 },
	{ topic: 'groceries', type: 'recurring', percent: 15 },
	{ topic: 'fuel', type: 'recurring', percent: 4 },
	{ topic: 'dining', type: 'recurring', percent: 6 },
	{ topic: 'electricity', type: 'recurring', percent: 3 },
	{ topic: 'phone', type: 'recurring', percent: 3 },
	{ topic: 'loan', type: 'loan', percent: 15 },
	{ topic: 'family', type: 'recurring', percent: 5 },
	{ topic: 'shopping', type: 'recurring', percent: 5 },
	{ topic: 'health', type: 'recurring', percent: 2 },
] as const satisfies { topic: Topic; type: ExpenseType; percent: number }[];

const STEP = 50_00;

/** A round figure to start from. Null without a salary, or with one too small to round. */
export function starterBudget(salary: Minor | undefined, percent: number): Minor | null {
	return Math.round(((salary ?? 0) * percent) / 100 / STEP) * STEP || null;
}

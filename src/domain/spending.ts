import type { Month } from './calendar';
import type { Minor } from './money';

/** The day of the month and the amount of each transaction. The earliest charge leads the charges. */
export type Payments = { days: readonly number[]; amounts: readonly Minor[] };
export type Spending = Payments & { month: Month; expenseId: string | null };

export const NO_PAYMENTS: Payments = { days: [], amounts: [] };

/** One total for each of the month's first `length` days. Later payments count on the last. */
export function dailyTotals({ days, amounts }: Payments, length: number): Minor[] {
	const totals = Array<Minor>(length).fill(0);
	days.forEach((day, index) => {
		const slot = Math.min(day, length) - 1;
		totals[slot] = (totals[slot] ?? 0) + (amounts[index] ?? 0);
	});
	return totals;
}

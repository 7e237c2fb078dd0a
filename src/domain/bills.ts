import { sum, type Minor } from './money';
import type { ExpenseType } from './records';
import type { Payments } from './spending';

export type BillStatus = 'paid' | 'due' | null;

const MOST_PAYMENTS_OF_A_BILL = 2;
const BILL_TYPES: readonly ExpenseType[] = ['loan', 'setup', 'one_time'];

const charges = (payments: Payments) => payments.amounts.filter((amount) => amount > 0);
const median = (values: number[]) =>
	values.sort((one, other) => one - other)[values.length >> 1] ?? 0;
const nearlyCovers = (amount: Minor, planned: Minor) => planned > 0 && amount * 10 >= planned * 9;

/** A bill is an expense usually paid in one or two transactions a month. Null for any other. */
export function billStatus(
	type: ExpenseType,
	planned: Minor,
	payments: Payments,
	history: readonly Payments[]
): BillStatus {
	const now = charges(payments);
	const actual = sum(payments.amounts);
	const earlier = history.map(charges).filter((month) => month.length > 0);
	if (earlier.length === 0) {
		if (!BILL_TYPES.includes(type) && !nearlyCovers(now[0] ?? 0, planned)) return null;
		return nearlyCovers(actual, planned) ? 'paid' : 'due';
	}
	const usualCount = median(earlier.map((month) => month.length));
	if (Math.max(usualCount, now.length) > MOST_PAYMENTS_OF_A_BILL) return null;
	// A bill that varies, such as electricity, can be paid well under its budget.
	const paidAsUsual = now.length >= usualCount && actual * 2 >= median(earlier.map(sum));
	return paidAsUsual || nearlyCovers(actual, planned) ? 'paid' : 'due';
}

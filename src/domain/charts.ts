import { dayNumber, daysIn, monthOf, type Day, type Month } from './calendar';
import { sum, type Minor } from './money';
import { dailyTotals, type Payments } from './spending';

export type ChartMonth = {
	month: Month;
	salary: Minor | null;
	planned: Minor;
	/** Every transaction of the month, assigned or not. */
	payments: Payments;
};

export const actualOf = ({ payments }: ChartMonth): Minor => sum(payments.amounts);
export const hasSpending = ({ payments }: ChartMonth): boolean => payments.amounts.length > 0;

/** `actual` is the running total, and null on days that have not come. */
export type ChartDay = { day: number; actual: Minor | null; pace: Minor };

export function dailySeries({ month, planned, payments }: ChartMonth, today: Day): ChartDay[] {
	const length = daysIn(month);
	const elapsed =
		month === monthOf(today) ? dayNumber(today) : month < monthOf(today) ? length : 0;
	// The line runs on to a payment dated ahead, so that it ends at Plan's total.
	const lastDay = payments.days.reduce((latest, day) => Math.max(latest, day), elapsed);
	let total = 0;
	return dailyTotals(payments, length).map((spent, index) => {
		const day = index + 1;
		total += spent;
		return {
			day,
			actual: day <= lastDay ? total : null,
			pace: Math.round((planned * day) / length),
		};
	});
}

const MOST_STEPS = 5;
const ONE_UNIT = 100;

/** Round, evenly spaced amounts, lowest first, that take in zero and every value. */
export function axisTicks(values: readonly Minor[]): Minor[] {
	const least = Math.min(0, ...values);
	const most = Math.max(least < 0 ? 0 : ONE_UNIT, ...values);
	const rough = Math.max(ONE_UNIT, (most - least) / MOST_STEPS);
	const magnitude = 10 ** (String(Math.floor(rough)).length - 1);
	const step = magnitude * ([1, 2, 5].find((times) => times * magnitude >= rough) ?? 10);
	const first = Math.floor(least / step);
	const length = Math.ceil(most / step) - first + 1;
	return Array.from({ length }, (_, index) => (first + index) * step);
}

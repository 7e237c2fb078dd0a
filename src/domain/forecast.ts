import { type Minor, sum } from './money';

export type ForecastInput = {
	planned: Minor;
	daysInMonth: number;
	/** Daily totals from day 1 to today. */
	spent: readonly Minor[];
	/** Up to six earlier months of daily totals, oldest first. */
	history: readonly (readonly Minor[])[];
};

export type Forecast = {
	/** Heading over the budget, or already over it. Implies `projected > planned`. */
	warn: boolean;
	/**
	 * The month's likely total, never below what is spent. Null while there is too little evidence,
	 * unless the budget is already passed: then it is what is spent.
	 */
	projected: Minor | null;
	/** The likely day of passing the budget. Set exactly when `warn` holds and it is not yet passed. */
	passesOn: number | null;
};

const WEEK = 7;
/** Spending days before a month's own pace is believed. */
const EVIDENCE_DAYS = 3;
/** The share of the daily rate that comes from the last week; the rest is from earlier months. */
const RECENT_WEIGHT = 0.5;
/** An overshoot within this share of the budget is inside the estimate's own error. */
const TOLERANCE = 0.075;
/** A day under this share of a month's total is a fee beside a bill, not a payment of it. */
const FEE_SHARE = 0.1;
/** How far a bill paid in two parts may stray from its usual total. */
const BILL_SPREAD = 0.25;
/** The share of earlier months that must look like a bill. */
const BILL_MONTHS = 0.75;

type MonthShape = ReturnType<typeof shapeOf>;
/** What is still to come, and for a bill the day on which it usually lands. */
type Outlook = { rest: number; dueOn?: number };

function shapeOf(days: readonly Minor[], today: number) {
	let total = 0;
	let beforeRefunds = 0;
	let afterToday = 0;
	let spendingDays = 0;
	let largest = 0;
	let largestOn = 0;
	let second = 0;
	for (let day = 1; day <= days.length; day++) {
		const amount = days[day - 1] ?? 0;
		total += amount;
		if (day > today) afterToday += amount;
		if (amount <= 0) continue;
		beforeRefunds += amount;
		spendingDays++;
		if (amount > largest) {
			second = largest;
			largest = amount;
			largestOn = day;
		} else if (amount > second) second = amount;
	}
	return { days, total, beforeRefunds, afterToday, spendingDays, largest, largestOn, second };
}

const ascending = (values: number[]) => values.sort((a, b) => a - b);
/** Always a value that occurred, so one doubled month of two does not raise a bill. */
const lowMedian = (values: number[]) => ascending(values)[(values.length - 1) >> 1] ?? 0;
const median = (values: number[]) =>
	(lowMedian(values) + (ascending(values)[values.length >> 1] ?? 0)) / 2;

/** This month's pace carried on. Its `skipped` amount may be a bill, so it is not repeated. */
function atOwnPace(now: MonthShape, daysLeft: number, skipped = now.largest): number | null {
	if (now.spendingDays < EVIDENCE_DAYS) return null;
	return ((now.beforeRefunds - skipped) / Math.max(now.days.length, WEEK)) * daysLeft;
}

/** Null unless the expense is usually paid at once, or in two parts that make a similar total. */
function billOutlook(now: MonthShape, earlier: MonthShape[], daysLeft: number): Outlook | null {
	const usual = lowMedian(earlier.map(({ total }) => total));
	const isUsual = (amount: Minor) => Math.abs(amount - usual) <= BILL_SPREAD * usual;
	const fitting = earlier.filter(
		({ total, largest, second, spendingDays }) =>
			spendingDays === 1 ||
			(largest + second >= (1 - FEE_SHARE) * total && (isUsual(total) || isUsual(largest)))
	);
	if (fitting.length < BILL_MONTHS * earlier.length) return null;

	const partsPaid = ({ largest, second }: MonthShape) =>
		Number(largest >= FEE_SHARE * usual) + Number(second >= FEE_SHARE * usual);
	const parts = Math.max(1, lowMedian(fitting.map(partsPaid)));
	const unpaid = partsPaid(now) < parts ? usual - now.total : 0;
	const extras = atOwnPace(now, daysLeft, now.largest + (parts > 1 ? now.second : 0)) ?? 0;
	if (extras > unpaid) return { rest: extras };
	return { rest: unpaid, dueOn: lowMedian(fitting.map(({ largestOn }) => largestOn)) };
}

function everydayOutlook(now: MonthShape, earlier: MonthShape[], daysLeft: number): Outlook {
	const usualRate = median(earlier.map(({ total, days }) => total / days.length));
	const week = now.days.slice(-WEEK);
	// Neither a one-off purchase nor a refund sets a pace.
	const usualDay = median(earlier.map(({ total, spendingDays }) => total / spendingDays));
	const cap = Math.max(now.second, usualDay);
	const weekTotal = sum(week.map((amount) => Math.min(Math.max(amount, 0), cap)));
	const recentRate = (weekTotal + (WEEK - week.length) * usualRate) / WEEK;
	const rest = (RECENT_WEIGHT * recentRate + (1 - RECENT_WEIGHT) * usualRate) * daysLeft;

	// Earlier months are no ceiling for one that has already outrun them all.
	const isRecordMonth =
		now.spendingDays >= EVIDENCE_DAYS &&
		earlier.every(({ total, afterToday }) => now.total - now.largest > total - afterToday);
	if (isRecordMonth) return { rest };
	// Spending that always ends early in the month is not spread over the days that are left.
	return { rest: Math.min(rest, Math.max(...earlier.map(({ afterToday }) => afterToday))) };
}

function outlookOf(
	now: MonthShape,
	history: ForecastInput['history'],
	daysLeft: number
): Outlook | null {
	if (daysLeft <= 0) return { rest: 0 };
	// An empty month may be one in which nothing was recorded, so it is no evidence.
	const earlier = history
		.map((days) => shapeOf(days, now.days.length))
		.filter(({ total }) => total > 0);
	if (earlier.length > 0) {
		return billOutlook(now, earlier, daysLeft) ?? everydayOutlook(now, earlier, daysLeft);
	}
	const rest = atOwnPace(now, daysLeft);
	return rest === null ? null : { rest };
}

/** Estimates one expense's month end. docs/forecast.md explains the model. */
export function forecast({ planned, daysInMonth, spent, history }: ForecastInput): Forecast {
	const today = spent.length;
	const daysLeft = daysInMonth - today;
	const now = shapeOf(spent, today);
	const outlook = outlookOf(now, history, daysLeft);
	const rest = Math.max(0, Math.round(outlook?.rest ?? 0));
	const projected = now.total + rest;
	if (now.total > planned) return { warn: true, projected, passesOn: null };
	if (!outlook) return { warn: false, projected: null, passesOn: null };
	// A budget met exactly by a payment or two, or a zero one, expects nothing more.
	const isSettled = planned === 0 || (now.total === planned && now.spendingDays < EVIDENCE_DAYS);
	if (isSettled || projected <= planned * (1 + TOLERANCE)) {
		return { warn: false, projected, passesOn: null };
	}
	const day = outlook.dueOn ?? today + Math.ceil(((planned - now.total) / rest) * daysLeft);
	return { warn: true, projected, passesOn: Math.min(Math.max(day, today + 1), daysInMonth) };
}

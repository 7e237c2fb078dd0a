import { dayOf, type Day, type LocalTime } from './calendar';
import { merchantKey, sameMerchant } from './match/merchant-key';
import { formatAmount, readAmount, type Currency, type Minor } from './money';
import type { Reading } from './paste/reading';
import type { Transaction } from './records';
import { foldText } from './text';
import {
	SUGGESTED,
	withRefundSign,
	type TransactionValues,
	type ValidTransaction,
} from './transaction-form';

/** One pasted message under review. It lives in a screen's memory and nowhere else. */
export type ReviewEntry = {
	reading: Reading;
	values: TransactionValues;
	/** What it seems to repeat. */
	duplicateOf: 'saved' | 'pasted' | null;
	selected: boolean;
};

export const isSpending = ({ kind }: Reading): boolean => kind === 'spend' || kind === 'refund';
export const isUnrecognised = ({ kind, detail }: Reading): boolean =>
	kind === 'other' && detail === null;
export const isForeign = (reading: Reading, home: Currency): boolean =>
	reading.amount !== null && (reading.currency ?? home) !== home;

/** Null for a foreign amount: USD 20 must never become SAR 20. */
export function homeAmount(reading: Reading, home: Currency): Minor | null {
	if (reading.amount === null || isForeign(reading, home)) return null;
	const amount = readAmount(reading.amount);
	return 'minor' in amount ? amount.minor : null;
}

/** `cashName` stands for the merchant of a cash withdrawal, so that it can be found and given a rule. */
type Reviewer = { home: Currency; today: Day; cashName: string };

function proposedValues(reading: Reading, { home, today, cashName }: Reviewer): TransactionValues {
	if (isUnrecognised(reading))
		return { amount: '', merchant: '', day: today, expenseId: SUGGESTED };
	const amount = homeAmount(reading, home);
	return {
		amount: withRefundSign(
			amount === null ? '' : formatAmount(amount),
			reading.kind === 'refund'
		),
		merchant: reading.detail === 'cash' ? cashName : (reading.merchant ?? ''),
		day: reading.date ?? today,
		expenseId: SUGGESTED,
	};
}

const isSamePayee = (one: string, other: string): boolean => {
	const key = merchantKey(one);
	return key === '' ? foldText(one) === foldText(other) : sameMerchant(key, merchantKey(other));
};

/** One that is `unnamed` in its message may have been saved under any name. */
type Charge = {
	amount: string;
	merchant: string;
	day: Day;
	time: string | null;
	unnamed?: boolean;
};

const repeats = (one: Charge, other: Charge): boolean =>
	one.amount === other.amount &&
	one.day === other.day &&
	(one.time === null || other.time === null || one.time === other.time) &&
	((one.unnamed && one.time !== null && one.time === other.time) ||
		isSamePayee(one.merchant, other.merchant));

/** Spending is selected unless it looks like a repeat. `saved` has the transactions of its days. */
export function startReview(
	readings: readonly Reading[],
	saved: readonly Transaction[],
	reviewer: Reviewer
): ReviewEntry[] {
	const stored = saved.map(({ amount, merchant, occurredAt, timeKnown }) => ({
		amount: formatAmount(amount),
		merchant,
		day: dayOf(occurredAt),
		time: timeKnown ? occurredAt.slice(11, 16) : null,
	}));
	const earlier: Charge[] = [];
	return readings.map((reading) => {
		const values = proposedValues(reading, reviewer);
		if (!isSpending(reading)) return { reading, values, duplicateOf: null, selected: false };
		const foreign = isForeign(reading, reviewer.home);
		const charge = {
			...values,
			time: reading.time,
			unnamed: reading.merchant === null,
			amount: values.amount + (foreign ? `${reading.currency} ${reading.amount}` : ''),
		};
		// What was charged for a foreign amount is not known yet, so its minute has to agree.
		const wasSaved = stored.some((other) =>
			repeats(
				foreign && other.time !== null && charge.time !== null
					? { ...charge, amount: other.amount }
					: charge,
				other
			)
		);
		const wasPasted =
			reading.amount !== null && earlier.some((other) => repeats(charge, other));
		earlier.push(charge);
		const duplicateOf = wasSaved ? 'saved' : wasPasted ? 'pasted' : null;
		return { reading, values, duplicateOf, selected: duplicateOf === null };
	});
}

/** Choosing an expense for one message chooses it for the same merchant's others, unless they were set apart. */
export function reviseEntry(
	entries: readonly ReviewEntry[],
	index: number,
	values: TransactionValues
): ReviewEntry[] {
	const before = entries[index]?.values.expenseId;
	const spreads = values.expenseId !== before && merchantKey(values.merchant) !== '';
	return entries.map((entry, position) => {
		if (position === index) return { ...entry, values };
		const follows =
			spreads &&
			[SUGGESTED, before].includes(entry.values.expenseId) &&
			isSamePayee(values.merchant, entry.values.merchant);
		return follows
			? { ...entry, values: { ...entry.values, expenseId: values.expenseId } }
			: entry;
	});
}

/** All that is kept of a message. Without a time, the clock's keeps the day's list in order. */
export function toTransaction(
	reading: Reading,
	{ amount, merchant, day, expenseId }: ValidTransaction,
	now: LocalTime
) {
	const time = [reading.date ?? day, reading.otherDate].includes(day) ? reading.time : null;
	return {
		amount,
		merchant,
		expenseId,
		occurredAt: time === null ? day + now.slice(10) : `${day}T${time}:00`,
		timeKnown: time !== null,
		source: 'paste' as const,
		parsedConfidence: reading.confidence,
	};
}

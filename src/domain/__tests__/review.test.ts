import { expect, test } from 'bun:test';

import { reviseEntry, startReview, toTransaction } from '../review';

const TODAY = '2027-01-06';
const reading = (fields = {}) => ({
	kind: 'spend',
	detail: null,
	amount: '20.00',
	currency: 'SAR',
	merchant: 'Fresh Mart',
	date: TODAY,
	otherDate: null,
	time: '10:30',
	confidence: 0.9,
	...fields,
});
const SAVED = {
	amount: 2000,
	merchant: 'FRESH MART',
	occurredAt: `${TODAY}T10:30:00`,
	timeKnown: true,
};
const review = (readings, saved = []) =>
	startReview(readings, saved, { home: 'SAR', today: TODAY, cashName: 'Cash withdrawal' });

test('a foreign amount is never proposed as the home one', () => {
	expect(review([reading({ currency: 'USD' })])[0].values.amount).toBe('');
});

test('what is not spending is kept but not selected', () => {
	expect(review([reading({ kind: 'other', detail: 'otp' })])).toMatchObject([
		{ selected: false },
	]);
});

test.each([
	[{}, 'saved'],
	[{ time: null }, 'saved'],
	[{ time: '10:31' }, null],
	[{ amount: '20.01' }, null],
	[{ kind: 'refund' }, null],
	[{ merchant: 'Dune Café' }, null],
	[{ date: '2027-01-05' }, null],
])('a saved purchase and one that differs by %j: duplicate of %p', (fields, duplicateOf) => {
	expect(review([reading(fields)], [SAVED])).toMatchObject([
		{ duplicateOf, selected: !duplicateOf },
	]);
});

test.each([
	[{ merchant: '' }, 'saved'],
	[{ merchant: 'Pocket money' }, 'saved'],
	[{ merchant: 'Cash withdrawal', timeKnown: false }, 'saved'],
	[{ merchant: 'Fresh Mart', timeKnown: false }, null],
])(
	'a cash withdrawal is named, and beside a saved %j is a duplicate of %p',
	(fields, duplicateOf) => {
		expect(
			review([reading({ detail: 'cash', merchant: null })], [{ ...SAVED, ...fields }])
		).toMatchObject([{ values: { merchant: 'Cash withdrawal' }, duplicateOf }]);
	}
);

test('a repeat within one paste is flagged, and a chosen expense spreads to its merchant', () => {
	const entries = review([reading(), reading(), reading({ merchant: 'Dune Café' })]);
	expect(entries.map((entry) => entry.duplicateOf)).toEqual([null, 'pasted', null]);
	const revised = reviseEntry(entries, 0, { ...entries[0].values, expenseId: 'food' });
	expect(revised.map((entry) => entry.values.expenseId === 'food')).toEqual([true, true, false]);
});

test('the message’s time is kept only with its own day', () => {
	const saveOn = (day) =>
		toTransaction(
			reading(),
			{ amount: 2000, merchant: '', day, expenseId: null },
			`${TODAY}T18:00:05`
		);
	expect(saveOn(TODAY)).toMatchObject({ occurredAt: `${TODAY}T10:30:00`, timeKnown: true });
	expect(saveOn('2027-01-02').timeKnown).toBe(false);
});

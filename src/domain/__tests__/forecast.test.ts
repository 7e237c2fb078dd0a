import { describe, expect, test } from 'bun:test';
import fc from 'fast-check';

import { forecast } from '../forecast';
import { MAX_AMOUNT, sum } from '../money';

const LENGTHS = [28, 29, 30, 31];

/** A month from `{ day: amount }`. */
const paid = (amounts, length = 30) => Array.from({ length }, (_, day) => amounts[day + 1] ?? 0);
/** A month with `amount` on the 1st and on each `gap`th day after it. */
const every = (gap, amount, length = 30) =>
	Array.from({ length }, (_, day) => (day % gap === 0 ? amount : 0));
const times = (count, month) => Array.from({ length: count }, () => month);

const on = (today, month, planned, history = []) =>
	forecast({ planned, daysInMonth: month.length, spent: month.slice(0, today), history });
const daysOf = (month) => month.map((_, day) => day + 1);
const warnedDays = (month, planned, history) =>
	daysOf(month).filter((today) => on(today, month, planned, history).warn);
const overOn = (month, planned) =>
	daysOf(month).find((today) => sum(month.slice(0, today)) > planned);

describe('bills', () => {
	const RENT = 300_000;
	const histories = {
		'no history': [],
		'empty months': times(3, paid({})),
		'one month': [paid({ 1: RENT })],
		'rent usually on the 27th': times(6, paid({ 27: RENT })),
		'a higher rent before': times(3, paid({ 5: 320_000 })),
		'a month that held two rents': [paid({ 1: RENT }), paid({ 1: RENT, 30: RENT }), paid({})],
		'rent in two parts': times(3, paid({ 1: 180_000, 15: 120_000 })),
		'rent with fees': times(3, paid({ 2: 500, 9: 500, 25: RENT, 28: 500 })),
	};

	for (const [name, history] of Object.entries(histories)) {
		test(`rent raises no alarm on any day, whenever it is paid: ${name}`, () => {
			for (const length of LENGTHS) {
				for (const day of [1, 12, length]) {
					const month = paid({ [day]: RENT }, length);
					expect(warnedDays(month, RENT, history)).toEqual([]);
					expect(warnedDays(month, RENT + 10_000, history)).toEqual([]);
				}
			}
		});
	}

	test('an unpaid bill counts in full until it is paid, even when it is late', () => {
		const history = times(3, paid({ 5: RENT }));
		for (const today of [1, 20, 29]) {
			expect(on(today, paid({}), RENT, history).projected).toBe(RENT);
		}
		expect(on(3, paid({ 2: 500 }), RENT, history).projected).toBe(RENT);
	});

	test('a bill that varies is not expected again once paid', () => {
		const history = [15_000, 30_000, 70_000].map((amount) => paid({ 25: amount }));
		expect(on(4, paid({ 4: 20_000 }), 25_000, history)).toEqual({
			warn: false,
			projected: 20_000,
			passesOn: null,
		});
	});

	test('the second part of a bill is still expected', () => {
		const month = paid({ 1: 180_000, 15: 120_000 });
		expect(on(5, month, RENT, [month]).projected).toBe(RENT);
	});

	test('a bill above its budget warns of its usual day, or of tomorrow once late', () => {
		const history = times(3, paid({ 20: RENT }));
		expect(on(2, paid({}), 250_000, history).passesOn).toBe(20);
		expect(on(23, paid({}), 250_000, history).passesOn).toBe(24);
	});

	test('fees beside a first rent do not make it a pace', () => {
		const month = paid({ 1: RENT, 2: 500, 3: 500, 8: 500 });
		expect(warnedDays(month, 302_000, [])).toEqual([]);
	});

	test('subscriptions that always end early in the month stay quiet', () => {
		const month = paid({ 1: 5000, 3: 4000, 6: 4500, 9: 6000 });
		expect(warnedDays(month, sum(month), [month])).toEqual([]);
	});
});

describe('everyday spending', () => {
	const BUDGET = 100_000;
	const histories = {
		'no history': [],
		'one month': [every(3, 9000)],
		'two months': [every(2, 6000, 31), every(3, 9500, 28)],
		'a month begun on the 24th': [paid({ 24: 4000, 26: 3000, 28: 5000, 30: 4000 })],
		'a month entered as one sum': [paid({ 28: 90_000 })],
	};

	for (const [name, history] of Object.entries(histories)) {
		test(`1.5 times the budget's pace is flagged 3 days ahead or more: ${name}`, () => {
			for (const length of LENGTHS) {
				for (const gap of [1, 2, 3, 4]) {
					const month = every(gap, Math.round((1.5 * BUDGET * gap) / length), length);
					const first = warnedDays(month, BUDGET, history)[0];
					expect(overOn(month, BUDGET) - first).toBeGreaterThanOrEqual(3);
				}
			}
		});

		test(`0.9 times the budget's pace stays quiet: ${name}`, () => {
			for (const gap of [1, 2, 3]) {
				expect(warnedDays(every(gap, 3000 * gap), BUDGET, history)).toEqual([]);
			}
		});
	}

	test('large shops within budget warn at most on the day of a second shop in a week', () => {
		expect(warnedDays(every(5, 15_000), BUDGET, histories['two months'])).toEqual([6, 16]);
	});

	test('the worked example in the docs', () => {
		const history = [every(1, 2800), every(1, 3000), every(1, 3300)];
		expect(on(10, every(1, 5000), BUDGET, history)).toEqual({
			warn: true,
			projected: 130_000,
			passesOn: 23,
		});
	});

	test('with no history there is no estimate before the third spending day', () => {
		const month = every(3, 15_000);
		expect(on(6, month, BUDGET)).toEqual({ warn: false, projected: null, passesOn: null });
		expect(on(7, month, BUDGET).warn).toBe(true);
	});

	test('one large purchase is added, not repeated', () => {
		const usual = every(1, 2000);
		const month = usual.with(4, 32_000);
		expect(on(6, month, BUDGET, times(3, usual)).projected).toBe(90_000);
	});

	test('one extravagant month does not raise later estimates', () => {
		const usual = every(1, 3000);
		expect(on(5, usual, BUDGET, [usual, every(1, 30_000), usual]).projected).toBe(90_000);
	});

	test('cutting back clears the warning', () => {
		const month = every(1, 1000).fill(5000, 0, 10);
		const history = times(3, every(1, 3000));
		expect(on(10, month, BUDGET, history).warn).toBe(true);
		expect(on(15, month, BUDGET, history).warn).toBe(false);
	});

	test('a budget used up mid-month is likely to be passed tomorrow', () => {
		expect(on(20, every(1, 5000), BUDGET).passesOn).toBe(21);
	});
});

describe('edges', () => {
	const history = times(3, every(1, 3000));

	test('a zero budget warns only once something is spent', () => {
		expect(warnedDays(paid({ 29: 100 }), 0, history)).toEqual([29, 30]);
	});

	test('already over with no evidence projects what is spent', () => {
		expect(on(1, paid({ 1: 101 }), 100)).toEqual({
			warn: true,
			projected: 101,
			passesOn: null,
		});
	});

	test('a net refund lowers the estimate once and sets no pace', () => {
		const month = every(1, 3000).with(9, -50_000);
		const { projected } = on(10, month.with(9, 0), 100_000, history);
		expect(on(10, month, 100_000, history).projected).toBe(projected - 50_000);
		expect(warnedDays(paid({ 2: -5000 }), 0, history)).toEqual([]);
	});

	test.each(LENGTHS)('on day %d, the last, the estimate is what was spent', (length) => {
		expect(on(length, paid({ 3: 700 }, length), 1000, history).projected).toBe(700);
	});
});

describe('for any ledger', () => {
	const amount = fc.oneof(
		{ arbitrary: fc.constant(0), weight: 12 },
		{ arbitrary: fc.integer({ min: -3000, max: 20_000 }), weight: 8 }
	);
	const month = fc.oneof(
		fc.array(amount, { minLength: 28, maxLength: 31 }),
		fc
			.tuple(fc.integer({ min: 1, max: 31 }), fc.oneof(fc.nat(300_000), fc.nat(MAX_AMOUNT)))
			.map(([day, bill]) => paid({ [day]: bill }, 31))
	);
	const inputs = fc
		.tuple(month, fc.nat(31), fc.nat(200_000), fc.array(month, { maxLength: 6 }))
		.map(([days, today, planned, history]) => ({
			planned,
			daysInMonth: days.length,
			spent: days.slice(0, today),
			history,
		}));
	const check = (assertion) =>
		fc.assert(fc.property(inputs, assertion), { seed: 1, numRuns: 2000 });

	test('a warning names a shortfall, and budgeting for it clears the warning', () => {
		check((input) => {
			const { warn, projected } = forecast(input);
			if (!warn) return;
			expect(projected).toBeGreaterThan(input.planned);
			expect(forecast({ ...input, planned: projected }).warn).toBe(false);
			expect(forecast({ ...input, planned: projected + 100 }).warn).toBe(false);
		});
	});

	test('the estimate is whole, at least what is spent, and the same under any budget', () => {
		check((input) => {
			const total = sum(input.spent);
			const estimate = forecast({ ...input, planned: Number.MAX_SAFE_INTEGER }).projected;
			expect(forecast(input).projected).toBe(
				estimate ?? (total > input.planned ? total : null)
			);
			expect(Number.isSafeInteger(estimate ?? total)).toBe(true);
			expect(estimate ?? total).toBeGreaterThanOrEqual(total);
		});
	});

	test('a day is named exactly when the budget is still to be passed', () => {
		check((input) => {
			const { warn, passesOn } = forecast(input);
			const isOver = sum(input.spent) > input.planned;
			if (isOver) expect(warn).toBe(true);
			expect(passesOn !== null).toBe(warn && !isOver);
			if (passesOn === null) return;
			expect(passesOn).toBeGreaterThan(input.spent.length);
			expect(passesOn).toBeLessThanOrEqual(input.daysInMonth);
		});
	});
});

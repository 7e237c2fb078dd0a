import { expect, test } from 'bun:test';
import fc from 'fast-check';

import { RECORDS } from '../../records';
import { merchantKey, sameMerchant } from '../merchant-key';
import { suggestExpenses } from '../suggest';
import { EXPENSE_ICONS, guessIcon } from '../topics';

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 1000 });

const piece = fc.constantFrom(
	...`al|AL-|ال|panda|PANDA|uber|eats|riyadh|riy|sa|co|op|r|us|paypal|sq|*|.com|,|×|/|12|0412|b7|xxx|
	branch|mohammed|market|ma|cafe|car|loan|and|شركة|مطعم|جدة|و|İ|ς|Σ|ﷺ|\u200f|\u200d|\ud83d|\0|𐐀`.split(
		'|'
	)
);
const text = fc.oneof(
	fc.array(fc.tuple(piece, fc.constantFrom(' ', ' ', ''))).map((parts) => parts.flat().join('')),
	fc.string({ unit: 'binary' }),
	fc.string({ unit: piece, minLength: 60, maxLength: 200 })
);

test('a key is its own key, in lower case, and can be stored', () => {
	check(text, (merchant) => {
		const key = merchantKey(merchant);
		expect(merchantKey(key)).toBe(key);
		expect(key).toBe(key.toLowerCase());
		expect(RECORDS.merchantRule.shape.id.safeParse(key).success).toBe(key !== '');
	});
});

test('sameMerchant is symmetric and ignores spacing', () => {
	check(text, text, fc.nat(20), (a, b, cut) => {
		const key = merchantKey(a);
		for (const other of [merchantKey(b), merchantKey(a.slice(0, cut))]) {
			expect(sameMerchant(key, other)).toBe(sameMerchant(other, key));
		}
		expect(sameMerchant(key, key.replaceAll(' ', ''))).toBe(key !== '');
	});
});

test('a rule survives what a bank adds to a name and where it cuts it', () => {
	check(
		fc.constantFrom(
			'Zumurrud Roastery',
			'Bait Alshawarma',
			'Qasr Alawani',
			'Shawarmer',
			'Herfy'
		),
		fc.constantFrom('', 'PAYPAL *', 'TAP*', 'SA/', '40417 '),
		fc.constantFrom('', ' 7', ' #0412', ' Co', ' LLC'),
		fc.constantFrom('', ' Riyadh', ', Jeddah, SA', ' Al Khobar', '××Dammam'),
		fc.constantFrom(9, 15, 22, 60),
		(name, prefix, branch, city, cut) => {
			const written = prefix + (name + branch + city).toUpperCase().slice(0, cut);
			for (const [pasted, taught] of [
				[written, name],
				[name, written],
			]) {
				const rules = [{ merchantKey: merchantKey(taught), expenseId: 'e', updatedAt: 1 }];
				expect(suggestExpenses(pasted, [{ id: 'e', name: 'Other' }], rules)).toEqual([
					{ expenseId: 'e', reason: 'rule' },
				]);
			}
		}
	);
});

test('any text gives given expenses, each once, and an assignment is remembered', () => {
	check(text, fc.array(text, { minLength: 1, maxLength: 4 }), (merchant, names) => {
		const expenses = names.map((name, index) => ({ id: `e${index}`, name }));
		const key = merchantKey(merchant);
		const found = suggestExpenses(merchant, expenses, [
			{ merchantKey: key, expenseId: 'e0', updatedAt: 1 },
		]);
		const ids = found.map(({ expenseId }) => expenseId);
		expect(ids).toEqual([...new Set(ids)].filter((id) => expenses.some((e) => e.id === id)));
		expect(found[0]).toEqual(key === '' ? undefined : { expenseId: 'e0', reason: 'rule' });
		expect(EXPENSE_ICONS).toContain(guessIcon(names[0]));
	});
});

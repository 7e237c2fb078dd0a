import { describe, expect, test } from 'bun:test';

import { merchantKey } from '../merchant-key';
import { suggestExpenses } from '../suggest';

const named = (names) => names.split('|').map((name) => ({ id: name, name }));
const rule = (merchant, expenseId, updatedAt = 1) => ({
	merchantKey: merchantKey(merchant),
	expenseId,
	updatedAt,
});
const first = (merchant, names, rules = []) => suggestExpenses(merchant, named(names), rules)[0];

test('a rule comes first, then a name, then hints, each expense once', () => {
	const expenses = named('Food|Groceries|Panda run|Panda|Party|Rent');
	expect(suggestExpenses('PANDA 12 RIYADH', expenses, [rule('Panda 40', 'Party')])).toEqual([
		{ expenseId: 'Party', reason: 'rule' },
		{ expenseId: 'Panda', reason: 'name' },
		{ expenseId: 'Panda run', reason: 'name' },
		{ expenseId: 'Groceries', reason: 'hint' },
		{ expenseId: 'Food', reason: 'hint' },
	]);
});

describe('rules', () => {
	const learned = (merchant, ...rules) => {
		const found = [rules, [...rules].reverse()].map((order) => first(merchant, 'A|B|C', order));
		expect(found[0]).toEqual(found[1]);
		return found[0]?.expenseId;
	};

	test('the latest assignment wins across truncated spellings', () => {
		const rules = [rule('TAMIMI MARKETS', 'A', 1), rule('TAMIMI MA', 'B', 2)];
		expect(learned('TAMIMI MARKETS 9', ...rules)).toBe('B');
		expect(learned('TAMIMI MA', rule('TAMIMI MARKETS', 'A', 3), rules[1])).toBe('A');
	});

	test('a cut name that fits two merchants gets no rule unless they agree', () => {
		const markets = rule('OTHAIM MARKETS', 'A');
		expect(learned('OTHAIM MA', markets, rule('OTHAIM MALL', 'B', 2))).toBeUndefined();
		expect(learned('OTHAIM MA', markets, rule('OTHAIM MALL', 'A', 2))).toBe('A');
	});

	test('a rule for such a cut name holds for it and overrides neither merchant', () => {
		const rules = [
			rule('OTHAIM MARKETS', 'A'),
			rule('OTHAIM MALL', 'B'),
			rule('OTHAIM MA', 'C', 2),
		];
		expect(learned('OTHAIM MA', ...rules)).toBe('C');
		expect(learned('OTHAIM MARKETS', ...rules)).toBe('A');
		expect(learned('OTHAIM MALL', ...rules)).toBe('B');
	});

	test('equal stamps give one answer', () => {
		expect(learned('ALNOOR', rule('AL NOOR', 'A'), rule('ALNOOR', 'B'))).toBe('A');
	});

	test('a rule for an expense that is not offered is passed over', () => {
		expect(first('PANDA', 'Groceries', [rule('PANDA', 'Archived')])?.reason).toBe('hint');
	});

	test('a sister business and a nameless merchant learn nothing', () => {
		expect(learned('UBER EATS', rule('UBER', 'A'))).toBeUndefined();
		expect(learned('4411', rule('9900', 'A'))).toBeUndefined();
	});
});

test.each([
	['NETFLIX.COM', 'Subscriptions|Netflix', 'Netflix'],
	['NETFLIX.COM', 'Subscriptions|Netflx', 'Netflx'],
	['SPOTIFY AB', 'Rent|Netflix & Spotify', 'Netflix & Spotify'],
	['STC', 'Mobily bill|STC bill', 'STC bill'],
	['STC', 'Phone|STC internet', 'STC internet'],
	['HUNGERSTA', 'Restaurants|Hunger Station', 'Hunger Station'],
	['FRESH MART 12', 'Groceries|Fresh Mart', 'Fresh Mart'],
	['NETFLIX.COM', 'اشتراكات|اشتراك نتفلكس', 'اشتراك نتفلكس'],
	['موبايلي', 'Phone|Mobily', 'Mobily'],
	['UBER EATS', 'Uber|Uber Eats', 'Uber Eats'],
	['UBER *TRIP', 'Uber|Uber Eats', 'Uber'],
	['MANARAT SCHOOL', 'Education|Manarat fees', 'Manarat fees'],
	['CEDAR PHARMACY', 'Health|Pharmacy', 'Pharmacy'],
	['صيدلية الشفاء', 'صحة|الصيدليه', 'الصيدليه'],
])('%s is named by one of %s', (merchant, names, expenseId) => {
	expect(first(merchant, names)).toEqual({ expenseId, reason: 'name' });
});

test.each([
	['PANDA', 'Rent|Food|Groceries', 'Groceries'],
	['PANDA', 'إيجار|بقالة', 'بقالة'],
	['PANDA', 'Restaurants|Food', 'Food'],
	['أسواق العثيم', 'مطاعم|مقاضي البيت', 'مقاضي البيت'],
	['BIN DAWOO', 'Shopping|Grocery shopping 🛒', 'Grocery shopping 🛒'],
	['ALDREES 310', 'Transport|Car|Fuel', 'Fuel'],
	['AL DREES', 'Transport|Car|Car loan', 'Car'],
	['ALDREES', 'Car insurance|Transport', 'Transport'],
	['ALDREES', 'Car & fuel|Fuel', 'Fuel'],
	['محطة الدريس', 'قسط السيارة|بنزين السيارة', 'بنزين السيارة'],
	['NAHDI RESTAURANT', 'Pharmacy|Eating out', 'Eating out'],
	['KUDU KING FAHD HOSPITAL', 'Health|Eating out', 'Eating out'],
	['PANDA EXPRESS', 'Groceries|Dining', 'Dining'],
	['CAREEM FOOD', 'Transport|Dining', 'Dining'],
	['STARBUCKS', 'Food|Restaurants', 'Restaurants'],
	['NAHDI', 'Dentist|Health', 'Health'],
	['HERFY FOOD SERVICES', 'Lunch|Restaurants', 'Restaurants'],
	['ALI EXPRESS', 'Rent|Shopping', 'Shopping'],
	['SULAIMAN AL HABIB PHARMACY', 'Doctor|Medicine', 'Medicine'],
	['ZUMURRUD PHARMA', 'Rent|أدوية', 'أدوية'],
	['ZUMURRUD RESTAU', 'Rent|Dining', 'Dining'],
	['SAUDI ELECTRIC CO', 'فواتير|ماء وكهرباء', 'ماء وكهرباء'],
	['MOBILY', 'Water bill|Bills', 'Bills'],
	['MOBILY', 'Bills|Home internet', 'Home internet'],
	['ZARA', 'Kids clothes|Shopping', 'Shopping'],
	['BUPA ARABIA', 'Car insurance|Health insurance', 'Health insurance'],
	['TABBY', 'Car loan|أقساط', 'أقساط'],
	['FITNESS TIME', 'اشتراكات|اشتراك النادي', 'اشتراك النادي'],
])('%s is hinted to one of %s', (merchant, names, expenseId) => {
	expect(first(merchant, names)).toEqual({ expenseId, reason: 'hint' });
});

test.each([
	['ZUMURRUD EST', 'Groceries|Other|Misc'],
	['BUDGET RENT A CAR', 'Rent|Car'],
	['HOME BAKERY', 'Home loan|Home internet'],
	['SPLASH WATER PARK', 'Water'],
	['FAMILY CORNER', 'Family'],
	['UBER EATS', 'Uber|Transport'],
	['STC PAY', 'STC|Phone'],
	['SPOTIFY', 'Netflix subscription'],
	['ALDREES', 'Car loan|Car insurance|New car|Parking'],
	['PANDA', 'Cat food|Savings for groceries'],
	['NAHDI', 'Dentist|Health insurance'],
	['FAHAD ALNAHDI', 'Pharmacy'],
	['خالد التميمي', 'بقالة'],
	['TAMIMI LAW FIRM', 'Groceries'],
	['GOLDEN PANDA', 'Groceries'],
	['EXTRA MILE LOGISTICS', 'Electronics'],
	['SARA PHARMACY', 'Sara'],
	['GARDEN RESTAURANT', 'Garden'],
	['AL NOOR HOSPITAL', 'Noor'],
	['BARN YARD FARM', 'Coffee'],
	['ZUMURRUD ELECTRONIC SERVICES', 'Electronics'],
	['SWEET HOME', 'Dining'],
	['أسواق الجوال', 'مقاضي'],
	['EMKAN', 'قسط البنك'],
	['JEDDAH BAKERY', 'Jeddah trip'],
	['ZARA', 'Kids clothes|Work clothes'],
	['', 'Groceries'],
])('%j gets no suggestion from %s', (merchant, names) => {
	expect(suggestExpenses(merchant, named(names), [])).toEqual([]);
});

import { describe, expect, test } from 'bun:test';

import { read } from './read';

const sum = (text, context) => {
	const { amount, currency, unsure } = read(text, context);
	return `${amount} ${currency}${unsure.includes('amount') ? '?' : ''}`;
};

describe('spellings', () => {
	test.each([
		['SAR 50', '50.00 SAR'],
		['50SR', '50.00 SAR'],
		['50.5 ر.س', '50.50 SAR'],
		['ريال سعودي 1,250.75', '1250.75 SAR'],
		['١٬٢٥٠٫٥٠ ﷼', '1250.50 SAR'],
		['\u20c1 ۴۵٫۲۵', '45.25 SAR'],
		['SAR .40', '0.40 SAR'],
		['SAR 12000', '12000.00 SAR'],
		['*SAR 45*', '45.00 SAR'],
		['USD 1,200.5', '1200.50 USD'],
		['a $5', '5.00 USD'],
		['$20 CAD', '20.00 CAD'],
		['KWD 1,204.125', '1204.125 KWD'],
		['3.5 د.ب', '3.500 BHD'],
		['Rs.1,23,456.00', '123456.00 INR'],
		['-1.204,16 EUR', '1204.16 EUR'],
		['1 250,50 €', '1250.50 EUR'],
		["CHF 1'250.50", '1250.50 CHF'],
	])('%s', (written, expected) =>
		expect(sum(`Purchase ${written} at Cedar Books`)).toBe(expected)
	);

	test('a shared name means the home currency', () => {
		expect(sum('شراء 9 ريال لدى سدرة', { homeCurrency: 'QAR' })).toBe('9.00 QAR');
		expect(sum('Paid $9 at Cedar', { homeCurrency: 'AUD' })).toBe('9.00 AUD');
	});

	test('no currency is given where none is written', () => {
		expect(sum('Purchase\nAmount: 45\nAt: Cedar Books')).toBe('45.00 null');
	});
});

describe('other numbers are not the amount', () => {
	test.each([
		'Balance: SAR 9,000.00\nPurchase\nAmount: SAR 45\nAt: Cedar',
		'Your balance is SAR 900 after a purchase of SAR 45 at Cedar',
		'Your balance after a purchase of SAR 45 at Cedar is SAR 900',
		'SAR 900 is your balance. You spent SAR 45 at Cedar',
		'رصيدك 900 ريال بعد خصم 45 ريال لدى سدرة',
		'تم خصم من رصيدك مبلغ 45 ريال لدى سدرة',
		'قسط تمويل\nالمبلغ المتبقي: 7000 SAR\nالقسط: 45 SAR',
		'Transfer\nFee amount: SAR 2\nAmount: SAR 45\nTo: Hind Salem',
		'Transfer of SAR 45 to Hind Salem. A fee of SAR 5 was charged.',
		'Purchase at Cedar\nSubtotal: SAR 39\nVAT: SAR 6\nTotal: SAR 45',
		'Purchase incl. VAT SAR 45 at Cedar',
		'A purchase over SAR 10 was made: SAR 45 at Cedar',
		'Purchase with card 4410 SAR 45 at Cedar',
		'شراء 45 SAR 4410 مدى لدى Cedar',
		'Purchase at NEW BALANCE for SAR 45',
		'Purchase\nAt: TOTAL FUEL\nSAR 45\nBalance: SAR 500',
		'Purchase SAR 45 at Cedar ref 7KD204',
		'Purchase\nAmount\nSAR 45\nBalance\nSAR 900',
	])('%j', (text) => expect(sum(text)).toBe('45.00 SAR'));

	test('a fee on its own is the amount', () => {
		expect(read('تم خصم رسوم سنوية 230 ريال من بطاقتك 4410')).toMatchObject({
			kind: 'spend',
			amount: '230.00',
		});
	});
});

describe('foreign purchases', () => {
	test.each([
		['Purchase USD 20 (SAR 75.10) at Cloudnote', '75.10 SAR'],
		['Purchase SAR 75.10 (USD 20) at Cloudnote', '75.10 SAR'],
		['Purchase 20 USD / 75.10 SAR at Cloudnote', '75.10 SAR'],
		['Purchase of USD 20 at Cloudnote\nRate: 3.755\nAmount in SAR: 75.10', '75.10 SAR'],
		['Purchase of USD 20 at Cloudnote.\nSAR 75.10 was debited from your account.', '75.10 SAR'],
		['Purchase USD 20 at Cloudnote. Balance SAR 5,000', '20.00 USD'],
		['Purchase USD 20 at Cloudnote\nFee: SAR 2\nSAR 5,000 available', '20.00 USD'],
	])('%j', (text, expected) => expect(sum(text)).toBe(expected));
});

describe('a doubtful amount is marked and lowers the confidence', () => {
	test.each([
		'Purchase SAR 1.250 at Cedar',
		'Purchase KWD 1,250 at Cedar',
		'Purchase SAR 12. 50 at Cedar',
		'Purchase SAR 1, 250.00 at Cedar',
		'Purchase SAR 1O0 at Cedar',
		'Purchase SAR 5k at Cedar',
		'Purchase SAR 0.00 at Cedar',
		'Purchase at Cedar 1 250.00 SAR',
		'Purchase SAR 99999999999 at Cedar',
		'Purchase at Cedar',
		'Purchase USD 20 at Cloudnote\nPurse: SAR 5,000',
	])('%j', (text) => {
		expect(read(text).unsure).toContain('amount');
		expect(read(text).confidence).toBeLessThan(0.5);
	});
});

import { describe, expect, test } from 'bun:test';

import { read } from './read';

describe('labels', () => {
	test.each([
		['SAR 50 at Cedar Books', 'Cedar Books'],
		['SR 50 from Cedar Books', 'Cedar Books'],
		['Withdrawal of SAR 230 for bill payment to Cedar Telecom', 'Cedar Telecom'],
		['50 ر.س لدى مكتبة السدرة', 'مكتبة السدرة'],
		['50 ر.س من مكتبة السدرة', 'مكتبة السدرة'],
		['شراء\nمن:4410\nبـ50 SAR\nلـCedar Books', 'Cedar Books'],
		['شراء\nب50 SAR\nلمكتبة السدرة', 'مكتبة السدرة'],
		['شراء\nمبلغ 50 SAR\nفي: Cedar Books\nفي: 5/1/27', 'Cedar Books'],
		['شراء\nمبلغ 50 SAR\nمن متجر: Cedar Books', 'Cedar Books'],
		['Purchase\nAmount\nSAR 50\nMerchant\nCedar Books', 'Cedar Books'],
		['Oasis Bank\nPurchase\n50 SAR\n*4410\nCedar Books\n5/1/27', 'Cedar Books'],
		['Transfer\nFrom: Omar Fahad\nTo: Hind Salem\nAmount: SAR 50', 'Hind Salem'],
		['حوالة واردة\nالمستفيد: عمر فهد\nالمرسل: هند السالم\nالمبلغ: 50 ريال', 'هند السالم'],
		['تم تحويل 50 ريال إلى علي حسن علي في 05/01/2027', 'علي حسن علي'],
		['Rs 50 sent from Lotus Bank A/c *4410 to VPA cedar@lotus. Ref 123456789', 'cedar@lotus'],
		['Hind Salem sent you $50', 'Hind Salem'],
		['حوالة صادرة\nإلى بنك الواحة\nإلى: هند السالم\nمبلغ: 50 SAR', 'هند السالم'],
		['حوالة صادرة إلى حساب هند السالم\nمبلغ: 50 SAR', 'هند السالم'],
		['Purchase\nSAR 50\nCEDAR.COM/BILL\n5/1/27', 'CEDAR.COM/BILL'],
		['Your payment of SAR 50 for your Cedar Books order was successful', 'Cedar Books'],
		['Kartenzahlung 9,50 EUR bei Zedernladen am 05.01.2027', 'Zedernladen'],
	])('%j', (text, merchant) => expect(read(text).merchant).toBe(merchant));
});

describe('the name ends before', () => {
	test.each([
		'03/01',
		'10:15',
		'on Tue, 5 Jan 2027',
		'with card ending 4410',
		'using Apple Pay',
		'was successful',
		'Avl Bal SAR 900',
		'. Not you? Call 8001234',
		', RIYADH, SA',
		'4111 1111 1111 1111',
		'****4410',
		'بتاريخ 5/1/27',
		'الرصيد: 900 ريال',
	])('%s', (ending) => {
		expect(read(`Purchase SAR 50 at Cedar Books ${ending}`).merchant).toBe('Cedar Books');
	});
});

describe('a name may hold the words of a bank', () => {
	test.each([
		'NEW BALANCE',
		'CARD CORNER',
		'Salary Cafe',
		'Food for Friends',
		'REFUND MASTERS',
		'Best Offer Store',
		'CEDAR.COM/BILL',
		'PAY*CEDAR 24/7',
		'DR. NOOR CLINIC',
		"Lina's #12",
	])('%s', (merchant) => {
		const expected = { kind: 'spend', amount: '50.00', merchant, date: '2027-01-05' };
		expect(read(`Purchase SAR 50 at ${merchant} on 05/01/27`)).toMatchObject(expected);
		expect(read(`شراء\nلدى: ${merchant}\nمبلغ: 50 SAR\n5/1/27`)).toMatchObject(expected);
	});
});

test.each([
	'7731;Cedar Books',
	'550912-Cedar Books',
	'SA/Cedar Books',
	'Cedar Books××Abha',
	'UPI/P2M/123456789012/Cedar Books',
])('drops the debris of %s', (written) =>
	expect(read(`Purchase\nAmount: SAR 50\nAt: ${written}`).merchant).toBe('Cedar Books')
);

test.each([
	'Purchase SAR 50 from ***4410',
	'Purchase SAR 50 from your savings account',
	'Transfer SAR 50 to SA03 8000 0000 6080 1016 7519',
	'ATM withdrawal\nAmount: SAR 50\nAt: CORNICHE ROAD',
	'شراء\nمبلغ: 50 SAR\nفي: السعودية',
])('names no one in %j', (text) => expect(read(text).merchant).toBeNull());

test('straightens curled punctuation', () => {
	expect(read('SAR 50 at Lina’s – Abha').merchant).toBe("Lina's - Abha");
});

test('keeps at most 60 units, and no half of an emoji', () => {
	expect(read(`SAR 50 at ${'N'.repeat(200)}`).merchant).toBe('N'.repeat(60));
	expect(read(`SAR 50 at ${'N'.repeat(59)}🍕 Pizza`).merchant).toBe('N'.repeat(59));
});

test('a name with no label, or one of two, is marked', () => {
	expect(read('Cedar 23 SAR')).toMatchObject({ merchant: 'Cedar', unsure: ['merchant'] });
	expect(read('Purchase\nSAR 5\nCedar\nAbha Mall').unsure).toEqual(['merchant']);
});

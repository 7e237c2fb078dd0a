import { describe, expect, test } from 'bun:test';

import { read } from './read';

const MESSAGES = {
	spend: [
		'SAR 50 at Cedar',
		'Credit Card Purchase\nAmount: SAR 50\nAt: Cedar',
		'Credit Card Payment\nAmount: SAR 50\nAt: Cedar',
		'ATM withdrawal fee SAR 2.30',
		'SAR 300 withdrawn from your account for a loan instalment',
		'سداد فاتورة\nالمفوتر: كهرباء الواحة\nالمبلغ: 90 ريال',
		'حوالة صادرة\nالغرض: راتب\nمبلغ: 1500 SAR\nإلى: Rosa Lim',
		'حوالة\nمن: 4410\nمبلغ: 100 SAR\nإلى: هند السالم',
		'Your account was debited SAR 50 and Cedar was credited',
		'You have paid SAR 50 to Cedar',
		'Purchase SAR 50 at Cedar. Never share your OTP. Call 8001244',
		'Purchase SAR 50 at Cedar. Auth code 123456',
		'Purchase SAR 50 at Cedar\nNot authorized? Call 8001244',
		'شراء 50 ريال لدى سدرة\nتم إضافة 50 نقطة إلى رصيد مكافآتك',
		'Purchase SAR 50 at Cedar (non-refundable)',
		'Purchase SAR 50 at Cedar. For a refund, please call us',
		'Purchase SAR 50 at Cedar. Get 10% cashback up to SAR 200!',
	],
	'spend cash': ['سحب نقدي\nمبلغ: 500 SAR', 'ATM withdrawal\nAmount: SAR 50\nFee: SAR 2'],
	refund: [
		'refund',
		'SAR 50 at Cedar refund',
		'استرداد ٥٠ ر.س من سدرة',
		'إسترداد مبلغ\nمبلغ: 50 SAR',
		'عكس عملية\nمبلغ: 50 SAR\nلدى: Cedar',
		'Purchase SAR 50 at Cedar\nStatus: Reversed',
		'Refund of SAR 50 for a failed payment at Cedar',
		'Refund of SAR 50 from Cedar will be credited in 5 days',
	],
	income: [
		'You have received SAR 45 from Hind Salem',
		'حوالة\nمبلغ: 100 SAR\nإلى: 4410\nمن: هند السالم',
		'تم تحويل 100 ريال لحسابك',
		'Cashback of SAR 12 was credited to your card 4410',
		'Amt: SAR 500.00 CR\nDesc: HIND SALEM',
	],
	'income salary': ['إيداع راتب 9,000 ريال', 'Payroll deposit of $2,100 from Dune Ltd'],
	declined: [
		'Purchase SAR 50 at Cedar\nStatus: Declined',
		'رصيدك لا يكفي لإتمام عملية شراء بمبلغ 50 ريال لدى سدرة',
		'عملية مرفوضة\nمبلغ: 50 SAR',
		'We couldn’t process your payment of $9 to Cedar',
		'Your purchase of SAR 50 failed. Any amount debited will be refunded.',
		'Your refund of SAR 50 was declined',
	],
	otp: [
		'رمز التحقق: 4455\nشراء إنترنت\nمبلغ: 50 SAR\nلدى: Cedar',
		'شراء إنترنت\nمبلغ: 50 SAR\nلدى: Cedar\nالرمز: 4455',
		'رمز شراء أونلاين 4455\nبـ 50 SAR\nمن Cedar',
		'445566 is your code for a purchase of SAR 50 at Cedar',
		'Use 445566 to authorize your payment of SAR 50 at Cedar',
		'Payment of SAR 50 at Cedar. Your OTP is 445566.',
		'Code 445-566 to confirm the payment of 50 EUR to Cedar',
	],
	'other ownAccounts': [
		'تحويل بين حساباتك\nمبلغ: 500 SAR',
		'SAR 500 moved from your account 4410 to your account 7731',
		'Wallet top-up\nAmount: 200 SAR\nVia: mada *4410',
		'سداد بطاقة ائتمانية\nمبلغ: 900 SAR',
		'تم سداد مبلغ 500 ريال لبطاقتك الائتمانية',
		'Payment of SAR 900 was received on your credit card 4410',
	],
	'other advert': [
		'Get 20% cashback up to SAR 100 when you pay at Cedar',
		'Spend SAR 500 at Cedar and win a car!',
		'استرجع حتى 100 ريال عند الشراء من سدرة',
	],
	other: [
		'Your available balance is SAR 900',
		'Minimum payment of SAR 200 on your card 4410 is due on 20/01/2027',
		'SAR 29 will be debited tomorrow for Cloudnote',
		'تم تغيير حد الشراء اليومي إلى 20000 ريال',
		'see you at 5 for dinner',
	],
};

describe.each(Object.entries(MESSAGES))('%s', (expected, texts) => {
	test.each(texts)('%j', (text) => {
		const { kind, detail } = read(text);
		expect(detail ? `${kind} ${detail}` : kind).toBe(expected);
	});
});

test('a code or a decline still gives its amount and merchant, for entry by hand', () => {
	const fields = { amount: '50.00', merchant: 'Cedar' };
	expect(read('OTP 4455 for a purchase of SAR 50 at Cedar')).toMatchObject(fields);
	expect(read('Declined: SAR 50 at Cedar')).toMatchObject(fields);
});

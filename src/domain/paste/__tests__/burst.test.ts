import { describe, expect, test } from 'bun:test';

import { read, readAll } from './read';

const MESSAGES = [
	'شراء إنترنت\nبطاقة: **4410\nمبلغ: 86.25 SAR\nلدى: Cedar Books\nفي: 2027-01-05 19:42',
	'Online Purchase\nAmount: USD 12 (SAR 45.02)\nAt: CLOUDNOTE.IO\nFee: SAR 1.04\nOn: 27/1/4 08:15',
	'AED 61.50 was spent on your card 4410 at HARBOUR GRILL on 03-Jan-2027. Avl Bal AED 980.00.',
	'رمز التحقق: 4455\nشراء إنترنت\nمبلغ: 86.25 SAR\nلدى: Cedar Books\nفي: 2027-01-05 19:41',
	'عملية مرفوضة\nشراء إنترنت\nمبلغ: 900 SAR\nلدى: Dune Outfitters\nفي: 2027-01-02 10:00',
	'Refund\nAmount: SAR 20\nFrom: Cedar Books\nDate: 06/01/2027 09:00',
	'إيداع راتب\nمبلغ: 9,000 ر.س\nفي: 2026-12-27 01:00',
];
const brief = (text) =>
	readAll(text).map(({ kind, amount, merchant }) => `${kind} ${amount} ${merchant}`);

describe.each([
	['an empty line', '\n\n'],
	['a line break', '\r\n'],
	['a space', ' '],
	['nothing', ''],
	['an iPhone chat stamp', '\n[05/01/2027, 10:15:22] Hind: '],
	['a Telegram stamp', '\n\nHind, [05.01.2027 10:15]\n'],
])('messages parted by %s', (_, separator) => {
	test('each pair, a repeat included, reads as it does alone', () => {
		for (const first of MESSAGES) {
			for (const second of MESSAGES) {
				expect(readAll(first + separator + second)).toEqual([read(first), read(second)]);
			}
		}
	});
});

test('one message a line, its own line breaks lost', () => {
	const lines = MESSAGES.map((text) => text.replaceAll('\n', ' '));
	expect(brief(lines.join('\n'))).toEqual(MESSAGES.flatMap(brief));
});

test.each([
	'SAR 50 at Cedar\nSAR 20 at Dune',
	'SAR 50 at Cedar, SAR 20 at Dune',
	'Cedar 50 SAR\nDune 20 SAR',
	'1. Purchase SAR 50 at Cedar\n2. Purchase SAR 20 at Dune',
	'Purchase SAR 50 at CedarPurchase SAR 20 at Dune',
	'5/1/27, 10:15 pm - Me: SAR 50 at Cedar\n5/1/27, 10:16 pm - Me: SAR 20 at Dune',
])('a list: %j', (text) => {
	expect(brief(text)).toEqual(['spend 50.00 Cedar', 'spend 20.00 Dune']);
});

test('a code with no amount stands apart from its neighbours', () => {
	for (const separator of ['\n', '\n\n']) {
		const text = [
			'SAR 50 at Cedar',
			'Your OTP is 445566. Do not share it.',
			'Refund SAR 20 from Dune',
		];
		expect(readAll(text.join(separator)).map(({ kind }) => kind)).toEqual([
			'spend',
			'otp',
			'refund',
		]);
	}
});

describe.each([
	'عزيزنا العميل، تم تسجيل الدخول إلى التطبيق من جهاز جديد في 2027-01-04 10:00',
	'تمت إضافة مستفيد جديد: متجر الأرز\nفي: 2027-01-04 10:00',
	'عرض خاص! احصل على خصم 20% عند استخدام بطاقتك في متاجر مختارة. للمزيد زر موقعنا',
	'Dear customer, our branches will be closed on Thursday for the holiday.',
	'Beneficiary Dune Trading has been added successfully to your list.',
	'تم تغيير حد الشراء اليومي لبطاقتك إلى 20,000 ريال',
	'Enjoy 0% instalments on purchases above SAR 1,000 at Dune until 31/01/2027',
	'Your card statement is ready. Total due SAR 2,340.50, minimum due SAR 117, due date 25/01/2027.',
])('news that moves no money: %j', (news) => {
	const moved = (text) =>
		readAll(text)
			.filter(({ kind }) => ['spend', 'refund', 'income'].includes(kind))
			.map(({ kind, amount, merchant, date }) => ({ kind, amount, merchant, date }));

	test('changes nothing in the messages around it', () => {
		const neighbours = ['', 'Purchase SAR 50 at Cedar', ...MESSAGES];
		for (const first of neighbours) {
			for (const second of neighbours) {
				const text = [first, news, second].join('\n\n');
				expect(moved(text), text).toEqual([...moved(first), ...moved(second)]);
			}
		}
	});
});

describe('one message stays whole', () => {
	const fields = (text) => ({ ...read(text), text: '', marks: {} });

	test.each(MESSAGES)('with empty lines or a trailing advert: %j', (text) => {
		expect(fields(text.replaceAll('\n', '\n\n'))).toEqual(fields(text));
		expect(fields(`${text}\n\nEnjoy 10% off at Dune, up to SAR 100, until 01/01/2027`)).toEqual(
			fields(text)
		);
		expect(fields(`${text}\nقسط مشترياتك فوق 1000 ريال بدون أرباح`)).toEqual(fields(text));
	});

	test.each([
		'Dear customer, thank you for banking with us today.\n\nPurchase SAR 50 at Cedar on 2027-01-04',
		'On 2027-01-04 your card 4410 was used as shown below\n\nPurchase SAR 50 at Cedar',
		'Purchase SAR 50 at Cedar\n\nThe transaction was made online on 2027-01-04',
	])('with a sentence of its own apart: %j', (text) => {
		expect(readAll(text)).toMatchObject([
			{ kind: 'spend', merchant: 'Cedar', date: '2027-01-04' },
		]);
	});

	test.each([
		'Purchase of SAR 50 at Cedar.\n\nSAR 50 was debited from your account 4410.',
		'Your SAR 50 purchase at Cedar is confirmed. Your next payment of SAR 12.50 is due on 5 Feb.',
		'Transfer\nAmount: SAR 50\nReceiver name: Cedar\nReceiver amount: 750 PHP',
	])('with a second sum: %j', (text) => expect(brief(text)).toEqual(['spend 50.00 Cedar']));
});

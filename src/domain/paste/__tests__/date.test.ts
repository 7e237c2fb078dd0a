import { expect, test } from 'bun:test';

import { read } from './read';

const dated = (written, now = '2027-01-06T12:00:00') =>
	read(`Purchase SAR 9 at Cedar ${written}`, { now });

test.each([
	'2027-01-05',
	'2027/1/5',
	'2027-01-05T10:15:00Z',
	'05/01/2027',
	'05 / 01 / 2027',
	'5.1.27',
	'27-1-5',
	'05/01',
	'05-Jan-27',
	'05JAN27',
	'on Jan 5th, 2027',
	'on January 5,2027',
	'on 5 Jan',
	'on 20270105',
	'يوم ٥ يناير ٢٠٢٧',
	'في 5 كانون الثاني',
])('reads %s', (written) => {
	expect(dated(written)).toMatchObject({ date: '2027-01-05', merchant: 'Cedar', unsure: [] });
});

test.each([
	['takes the more recent of day first and year first', '26/11/21', '2026-11-21', null, true],
	['reads a date weeks old', '03/11/26', '2026-11-03', '2026-03-11', true],
	['puts a date with no year in last year', '28/12', '2026-12-28', null, true],
	['takes month first where nothing else is valid', '12/30/2026', '2026-12-30', null, true],
	['marks month first where only it is recent', '01/04', '2027-01-04', '2026-04-01', false],
	['marks a date over a year old', '2025-06-01', '2025-06-01', null, false],
	['allows 24 hours ahead', '2027-01-07 11:59', '2027-01-07', null, true],
	['leaves out anything later', '2027-01-07 12:01', null, null, false],
	['leaves out a day that does not exist', '31/02/2026', null, null, false],
	['leaves out a Hijri date', '1448/07/27', null, null, false],
])('%s', (_, written, date, otherDate, sure) => {
	expect(dated(written)).toMatchObject({ date, otherDate, unsure: sure ? [] : ['date'] });
});

test('a date with no year may be tomorrow, in the new year', () => {
	expect(dated('01/01 00:30', '2026-12-31T23:00:00').date).toBe('2027-01-01');
});

test('prefers month first to a date decades old', () => {
	expect(dated('02/10/27', '2027-03-20T09:00:00')).toMatchObject({
		date: '2027-02-10',
		unsure: ['date'],
	});
});

test.each([
	['9:05', '09:05'],
	['21:05:44', '21:05'],
	['12:10 AM', '00:10'],
	['12:10pm', '12:10'],
	['9 PM', '21:00'],
	['٩:١٥ م', '21:15'],
	['9:15 صباحاً', '09:15'],
])('reads the time %s on either side of the date', (written, time) => {
	expect(dated(`05/01/27 ${written}`)).toMatchObject({ date: '2027-01-05', time });
	expect(dated(`${written} 05/01/27`)).toMatchObject({ date: '2027-01-05', time });
});

test.each(['\nDue date: 02/01/2027', '\nAccount: 12-11-26', '\nOffer valid until 05/01/2027', ''])(
	'finds no date in %j',
	(written) => expect(dated(written)).toMatchObject({ date: null, time: null, unsure: [] })
);

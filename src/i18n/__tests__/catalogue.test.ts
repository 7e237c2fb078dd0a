import { expect, test } from 'bun:test';

import { CATALOGUE } from '../catalogue';
import { LOCALES } from '../locales';

const FORM = /_(zero|one|two|few|many|other)$/;
const COUNTS = { zero: 0, one: 1, two: 2, few: 7, many: 11, other: 100 };

const flatten = (strings, path) =>
	typeof strings === 'string'
		? [[path, strings]]
		: Object.entries(strings).flatMap(([key, value]) => flatten(value, `${path}.${key}`));
const [english, arabic] = ['en', 'ar'].map((language) =>
	Object.fromEntries(
		Object.entries(CATALOGUE).flatMap(([name, feature]) => flatten(feature[language], name))
	)
);
const placeholders = (text) =>
	[...new Set(text.match(/(?<=\{\{)\w+/g))].sort((one, other) => one.localeCompare(other));
const visible = (text) => text.replace(/\p{Cf}/gu, '');

test('both languages use the same placeholders', () => {
	for (const [key, text] of Object.entries(arabic)) {
		// Zero, one and two are said in words.
		const used = (line) =>
			placeholders(line).filter((name) => name !== 'count' || !/_(zero|one|two)$/.test(key));
		expect([key, used(text)]).toEqual([key, used(english[key.replace(FORM, '_other')])]);
	}
});

test('every Arabic plural resolves to its own form', () => {
	const stems = Object.keys(english).filter((key) => key.endsWith('_other'));
	expect(stems).not.toBeEmpty();
	for (const stem of stems.map((key) => key.replace(FORM, ''))) {
		for (const [form, count] of Object.entries(COUNTS)) {
			const line = arabic[`${stem}_${form}`];
			const values = {
				...Object.fromEntries(placeholders(line).map((name) => [name, 'x'])),
				count,
			};
			const wanted = line.replace(/\{\{(\w+)\}\}/g, (_, name) => values[name]);
			expect(visible(LOCALES.ar.t(stem, values))).toBe(visible(wanted));
		}
	}
});

test.each(['<b>&"', '{{second}}', '$t(common.save)', "$& $' $1"])(
	'the name %p stays text',
	(name) => {
		for (const locale of Object.values(LOCALES))
			expect(visible(locale.facts(name, 'end'))).toBe(`${name} · end`);
	}
);

test('Arabic dates are Gregorian, and a minus stays with its number', () => {
	expect(LOCALES.ar.fullDay('2027-01-06')).toBe('6 يناير 2027');
	expect(LOCALES.ar.amount(-125_050)).toBe('\u2068-1,250.50\u2069');
});

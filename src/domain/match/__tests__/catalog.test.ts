import { expect, test } from 'bun:test';

import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import { CATALOG, LOOKALIKES, topicOf } from '../catalog';
import { subjectsOf } from '../expense-name';
import { EXPENSE_ICONS, hintedTopic } from '../topics';
import { bareWords, entriesOf, phraseId } from '../words';

const listed = (...fields) =>
	Object.entries(CATALOG).flatMap(([kind, entry]) =>
		fields.flatMap((field) =>
			entriesOf(entry[field] ?? '').map((words) => ({ kind, words, text: words.join(' ') }))
		)
	);

test('every icon is an Ionicons outline', () => {
	expect(EXPENSE_ICONS.filter((icon) => !(icon in glyphs && icon.endsWith('-outline')))).toEqual(
		[]
	);
	expect(EXPENSE_ICONS).toContain('wallet-outline');
});

test.each([[['names']], [['merchants', 'wholeNames', 'trades', 'weakTrades']]])(
	'no entry of %j is listed under two kinds',
	(fields) => {
		const owners = new Map();
		const clashes = listed(...fields).filter(({ kind, words }) => {
			const id = phraseId(bareWords(words));
			if (!owners.has(id)) owners.set(id, kind);
			return owners.get(id) !== kind;
		});
		expect(clashes).toEqual([]);
	}
);

test('every brand is found as a bank writes it', () => {
	const lost = listed('merchants', 'wholeNames').filter(
		({ kind, text }) => hintedTopic(`${text.toUpperCase()} 0412 RIYADH SA`) !== topicOf(kind)
	);
	expect(lost.map(({ text }) => text)).toEqual([]);
});

test('every trade word is found beside an unknown name', () => {
	const lost = listed('trades', 'weakTrades').filter(
		({ kind, text }) => hintedTopic(`Zumurrud ${text}`) !== topicOf(kind)
	);
	expect(lost.map(({ text }) => text)).toEqual([]);
});

test('every expense name reads as its own kind', () => {
	const lost = listed('names').filter(({ kind, text }) => {
		const [subject] = subjectsOf(text);
		return subject?.kind !== kind || !subject.plain || subject.brand !== null;
	});
	expect(lost.map(({ text }) => text)).toEqual([]);
});

test('a lookalike has no topic', () => {
	const names = entriesOf(LOOKALIKES).map((words) => words.join(' '));
	expect(names.filter((name) => hintedTopic(name) !== null)).toEqual([]);
});

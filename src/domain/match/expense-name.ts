import { foldText } from '../text';
import type { Topic } from './catalog';
import { brands, expenseWords, wholeNames } from './vocabulary';
import { bareWords, findPhrases, isArabic, lazySet, phraseId, wordsOf } from './words';

/** Words that say nothing of what an expense is for. */
const FILLERS = lazySet(`
	my, our, a, of, for, to, monthly, weekly, daily, yearly, annual, bill, payment, fee, cost, expense,
	spending, budget, money, stuff, other, misc, general, plan, فاتورة، مصاريف، مصروفات، رسوم، شهري،
	شهرية، يومي، يومية، أسبوعي، أسبوعية، سنوي، ميزانية، تكاليف، أخرى، متفرقات، عام، عامة`);

/** "Car loan" is a loan, and "Dog food" is for the dog, whichever word comes last. */
const OVERRIDING: readonly string[] = ['savings', 'loan', 'insurance', 'pets', 'charity'];
/** These mostly say whose or where: "Home internet", "Clothes for the kids". */
const YIELDING: readonly string[] = ['home', 'car', 'children', 'family', 'shopping', 'bills'];

/** One thing that an expense is for. "Water & electricity" has two. */
export type Subject = {
	words: string[];
	/** The words that are no topic's name: a brand, a person, a place. */
	ownWords: string[];
	topic: Topic | null;
	/** The place of the topic's word in its list of names. */
	rank: number;
	/** Nothing narrows the topic down, as "Kids" does in "Kids clothes". */
	plain: boolean;
	/** The topic of the brand that it is named after. */
	brand: Topic | null;
};

const weight = (topic: Topic | null): number =>
	Number(OVERRIDING.includes(topic ?? '')) - Number(YIELDING.includes(topic ?? ''));

function readSubject(text: string): Subject {
	const all = bareWords(wordsOf(text));
	const found = findPhrases(all, expenseWords());
	const isKnown = (index: number) =>
		found.some(({ start, end }) => start <= index && index < end);
	const isOwn = (word: string, index: number) =>
		!isKnown(index) && !FILLERS().has(phraseId([word])) && !/^\d+$/.test(word);
	const ownWords = all.filter(isOwn);

	// The head word comes first in Arabic and in "Gifts for mum", and last in "School books".
	const headFirst = isArabic(all[0] ?? '') || all.includes('for');
	const head = (headFirst ? [...found] : [...found].reverse()).sort(
		(a, b) => weight(b.value.topic) - weight(a.value.topic)
	)[0]?.value;
	const brand = findPhrases(ownWords, brands())[0]?.value ?? wholeNames().get(phraseId(ownWords));
	return {
		words: all.filter((word, index) => isKnown(index) || isOwn(word, index)),
		ownWords,
		topic: head?.topic ?? null,
		rank: head?.rank ?? 0,
		plain: ownWords.length === 0 && found.every(({ value }) => value.topic === head?.topic),
		brand: brand?.topic ?? null,
	};
}

const AND = / and |[,،/+]| & |&(?=\S{3})| و | و(?=ال)/;
const REMEMBERED_NAMES = 500;
const remembered = new Map<string, Subject[]>();

/** "ماء وكهرباء" glues its "and" to the next word, but "وقود" only starts with that letter. */
const spaceOutAnd = (text: string): string =>
	text.replace(/ و(\S+)/g, (glued, word: string) =>
		expenseWords().has(phraseId(bareWords([word]))) ? ` و ${word}` : glued
	);

/** Remembered, because every message of a paste is held against the same names. */
export function subjectsOf(expenseName: string): Subject[] {
	const known = remembered.get(expenseName);
	if (known !== undefined) return known;
	const subjects = spaceOutAnd(foldText(expenseName))
		.split(AND)
		.map(readSubject)
		.filter(({ words }) => words.length > 0);
	if (remembered.size >= REMEMBERED_NAMES) remembered.clear();
	remembered.set(expenseName, subjects);
	return subjects;
}

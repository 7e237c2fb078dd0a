import { foldText } from '../text';
import { homesOf, topicOf, type Kind, type Topic } from './catalog';
import { brands, expenseWords, wholeNames, withLatinBrands } from './vocabulary';
import { bareWords, findPhrases, isArabic, lazySet, phraseId, singular, wordsOf } from './words';

/** Words that say nothing of what an expense is for. */
const FILLERS = lazySet(`
	my, our, a, of, for, to, monthly, weekly, daily, yearly, annual, payment, fee, cost, expense,
	spending, budget, fund, money, stuff, other, misc, general, plan, membership, supply, item, salary,
	مصاريف، مصروف، مصروفات، رسوم، شهري، شهرية، شهر، يومي، يومية، أسبوعي، أسبوعية، سنوي،
	ميزانية، تكاليف، أخرى، متفرقات، عام، عامة، راتب، أغراض، مستلزمات`);

/** "Car loan" is a loan, and "Dog food" is for the dog, whichever word comes last. */
const OVERRIDING: readonly Topic[] = ['savings', 'loan', 'insurance', 'pets', 'charity'];
/** These add nothing to another topic: "Home internet", "Grocery shopping", "اشتراك النادي". */
const SILENT: readonly Topic[] = ['home', 'shopping', 'bills', 'subscriptions'];
/** These say whose it is: "Clothes for the kids". */
const OWNERS: readonly Topic[] = ['car', 'children', 'family'];

/** One thing that an expense is for. "Water & electricity" has two. */
export type Subject = {
	words: string[];
	/** The brand that it names, or else the words that name no kind of expense: a person, a place. */
	ownWords: string[];
	kind: Kind | null;
	/** The place of the kind's word in its list of names. */
	rank: number;
	/** Nothing narrows the kind down, as "Kids" does in "Kids clothes". */
	plain: boolean;
	/** The kind of the brand that it is named after. */
	brand: Kind | null;
};

const isAmong = (topics: readonly Topic[], kind: Kind | null): boolean =>
	kind !== null && topics.includes(topicOf(kind));

function weight(kind: Kind | null): number {
	if (isAmong(OVERRIDING, kind)) return 2;
	if (isAmong(SILENT, kind)) return kind === 'home' ? -2 : -1;
	return isAmong(OWNERS, kind) ? 0 : 1;
}

function readSubject(text: string): Subject {
	const all = bareWords(wordsOf(text));
	const found = findPhrases(all, expenseWords());
	const isKnown = (index: number) =>
		found.some(({ start, end }) => start <= index && index < end);
	const isOwn = (word: string, index: number) =>
		!isKnown(index) && !FILLERS().has(singular(word)) && !/^\d+$/.test(word);
	const ownWords = all.filter(isOwn);

	// The head word comes first in Arabic and in "Gifts for mum", and last in "School books".
	const headFirst = isArabic(all[0] ?? '') || all.includes('for');
	const meanings = found.map(({ value }) => value);
	const [head] = (headFirst ? meanings : meanings.reverse()).sort(
		(a, b) => weight(b.kind) - weight(a.kind)
	);
	const kind = head?.kind ?? null;
	const addsNothing = (other: Kind | null) =>
		isAmong(SILENT, other) ||
		(kind !== null && other !== null && homesOf(kind).includes(other));
	const brand = findPhrases(all, brands()).find(({ start, end }) =>
		all.slice(start, end).some((word) => ownWords.includes(word))
	);
	return {
		words: withLatinBrands(all.filter((word, index) => isKnown(index) || isOwn(word, index))),
		ownWords: withLatinBrands(
			brand === undefined ? ownWords : all.slice(brand.start, brand.end)
		),
		kind,
		rank: head?.rank ?? 0,
		plain: ownWords.length === 0 && meanings.every((meaning) => addsNothing(meaning.kind)),
		brand: (brand?.value ?? wholeNames().get(phraseId(ownWords)))?.kind ?? null,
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

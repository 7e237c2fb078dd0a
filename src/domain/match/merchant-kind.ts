import { homesOf, topicOf, type Kind } from './catalog';
import { COMMON_WORDS, GROUPS, SIDELINES } from './name-parts';
import { identifiesNobody, mayBeCut, SHORT_CUT } from './same-merchant';
import { brands, expenseWords, trades, weakTrades, wholeNames, type Meaning } from './vocabulary';
import { bareWords, findPhrases, isArabic, lazy, phraseId, type Found } from './words';

const SHORTEST_CUT_TRADE = 5;

// A name that ends in "water" has not lost the rest of "water park".
const singleWordTrades = lazy(
	() => new Map([...trades()].filter(([, { words }]) => words.length === 1))
);

function related(a: Kind | null, b: Kind | null): boolean {
	if (a === null || b === null) return a === b;
	return topicOf(a) === topicOf(b) || homesOf(a).includes(b) || homesOf(b).includes(a);
}

/** The kind of all the entries that start with a piece, if they agree. */
function completedKind(piece: string, known: ReadonlyMap<string, Meaning>): Kind | null {
	const kinds = new Set<Kind | null>();
	known.forEach(({ kind }, id) => {
		if (id.startsWith(piece)) kinds.add(kind);
	});
	return kinds.size === 1 ? ([...kinds][0] ?? null) : null;
}

function kindOfTrades(found: readonly Found<Meaning>[], words: readonly string[]): Kind | null {
	// The word that says what a business is comes last in English and first in Arabic.
	const head = found.at(isArabic(words[0] ?? '') ? 0 : -1)?.value.kind ?? null;
	return found.every(({ value }) => related(value.kind, head)) ? head : null;
}

function kindOfCutName(key: string, words: readonly string[]): Kind | null {
	if (key.length < SHORT_CUT) return null;
	const last = words.at(-1) ?? '';
	const mayBeTrade =
		mayBeCut(key) &&
		!trades().has(last) &&
		last.length >= SHORTEST_CUT_TRADE &&
		!COMMON_WORDS().has(last);
	return (
		(identifiesNobody(key) ? null : completedKind(words.join(''), brands())) ??
		(mayBeTrade ? completedKind(last, singleWordTrades()) : null)
	);
}

/** A "market" sells groceries, unless it is a MOBILE MARKET. */
function kindOfWeakTrades(found: readonly Found<Meaning>[], words: readonly string[]): Kind | null {
	const kind = kindOfTrades(found, words);
	const goods = findPhrases(words, expenseWords());
	return goods.every(({ value }) => value.kind === 'family' || related(value.kind, kind))
		? kind
		: null;
}

/** What is listed with a final "s" needs it: BARN YARD is not Barn's, SWEET HOME sells no sweets. */
const findListed = (words: readonly string[], known: ReadonlyMap<string, Meaning>) =>
	findPhrases(words, known).filter(
		({ value, end }) => words[end - 1]?.endsWith('s') || !value.words.at(-1)?.endsWith('s')
	);

/** Further in, a brand is more often a family name or the address of another shop. */
const leadingBrand = (words: readonly string[], tradeWords: readonly Found<Meaning>[]) =>
	findListed(words, brands()).find(
		({ start }) =>
			start === 0 || tradeWords.some((trade) => trade.start === 0 && trade.end === start)
	);

/** What a merchant sells, going by the bundled brands and trade words. */
export function kindOfMerchant(key: string): Kind | null {
	const words = bareWords(key.split(' '));
	const whole = brands().get(phraseId(words)) ?? wholeNames().get(phraseId(words));
	if (whole !== undefined) return whole.kind;

	const strong = findListed(words, trades());
	const weak = findPhrases(words, weakTrades());
	const brand = leadingBrand(words, [...strong, ...weak]);
	if (brand === undefined) {
		if (strong.length > 0) return kindOfTrades(strong, words);
		return kindOfCutName(key, words) ?? kindOfWeakTrades(weak, words);
	}

	const { kind } = brand.value;
	// NAHDI RESTAURANT is no pharmacy, but in KUDU KING FAHD HOSPITAL the trade is only the address.
	const beside = strong.find(({ start, end }) => start === brand.end || end === brand.start);
	if (beside !== undefined) {
		const trade = beside.value.kind;
		return kind !== null && trade !== null && homesOf(kind).includes(trade) ? kind : trade;
	}
	const isGroup = GROUPS().has(brand.value.words.join(''));
	return isGroup && SIDELINES().has(words[brand.end] ?? '') ? null : kind;
}

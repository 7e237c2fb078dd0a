import { homesOf, topicOf, type Kind } from './catalog';
import { COMMON_WORDS, SIDELINES } from './name-parts';
import { identifiesNobody, mayBeCut } from './same-merchant';
import { brands, trades, weakTrades, wholeNames, type Meaning } from './vocabulary';
import { bareWords, findPhrases, isArabic, lazy, phraseId, type Found } from './words';

const SHORTEST_CUT_TRADE = 5;

// A name that ends in "water" has not lost the rest of "water park".
const singleWordTrades = lazy(
	() => new Map([...trades()].filter(([, { wordCount }]) => wordCount === 1))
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
	if (!mayBeCut(key)) return null;
	const last = words.at(-1) ?? '';
	const mayBeTrade = last.length >= SHORTEST_CUT_TRADE && !COMMON_WORDS().has(last);
	return (
		(identifiesNobody(key) ? null : completedKind(words.join(''), brands())) ??
		(mayBeTrade ? completedKind(last, singleWordTrades()) : null)
	);
}

/** What a merchant sells, going by the bundled brands and trade words. */
export function kindOfMerchant(key: string): Kind | null {
	const words = bareWords(key.split(' '));
	const whole = brands().get(phraseId(words)) ?? wholeNames().get(phraseId(words));
	if (whole !== undefined) return whole.kind;

	const strong = findPhrases(words, trades());
	const weak = findPhrases(words, weakTrades());
	// Further in, a brand is more often a family name or the address of another shop.
	const brand = findPhrases(words, brands()).find(
		(found) =>
			found.start === 0 ||
			[...strong, ...weak].some(({ start, end }) => start === 0 && end === found.start)
	);
	if (brand === undefined) {
		if (strong.length > 0) return kindOfTrades(strong, words);
		return kindOfCutName(key, words) ?? kindOfTrades(weak, words);
	}

	// NAHDI RESTAURANT is no pharmacy, but in KUDU KING FAHD HOSPITAL the trade is only the address.
	const beside = strong.find(({ start, end }) => start === brand.end || end === brand.start);
	if (beside === undefined)
		return SIDELINES().has(words[brand.end] ?? '') ? null : brand.value.kind;
	return (related(beside.value.kind, brand.value.kind) ? brand : beside).value.kind;
}

import { NEXT_BEST, WEAK_TRADES, type Topic } from './catalog';
import { COMMON_WORDS, SIDELINES } from './name-parts';
import { identifiesNobody, mayBeCut } from './same-merchant';
import { brands, trades, wholeNames, type Meaning } from './vocabulary';
import { bareWords, findPhrases, isArabic, lazySet, phraseId, type Found } from './words';

const weakTrades = lazySet(WEAK_TRADES);

const related = (a: Topic | null, b: Topic | null): boolean =>
	a === b ||
	(a !== null &&
		b !== null &&
		[NEXT_BEST[a]?.includes(b), NEXT_BEST[b]?.includes(a)].includes(true));

/** The topic of all the entries that start with a piece, if they agree. */
function completedTopic(piece: string, known: ReadonlyMap<string, Meaning>): Topic | null {
	const topics = new Set<Topic | null>();
	known.forEach(({ topic }, id) => {
		if (id.startsWith(piece)) topics.add(topic);
	});
	return topics.size === 1 ? ([...topics][0] ?? null) : null;
}

function topicOfTrades(found: readonly Found<Meaning>[], words: readonly string[]): Topic | null {
	// The word that says what a business is comes last in English and first in Arabic.
	const head = found.at(isArabic(words[0] ?? '') ? 0 : -1)?.value.topic ?? null;
	return found.every(({ value }) => related(value.topic, head)) ? head : null;
}

function topicOfCutName(key: string, words: readonly string[]): Topic | null {
	if (!mayBeCut(key)) return null;
	const last = words.at(-1) ?? '';
	return (
		(identifiesNobody(key) ? null : completedTopic(words.join(''), brands())) ??
		(last.length > 5 && !COMMON_WORDS().has(last) ? completedTopic(last, trades()) : null)
	);
}

/** What a merchant sells, going by the bundled brands and trade words. */
export function topicOfKey(key: string): Topic | null {
	const words = bareWords(key.split(' '));
	const whole = brands().get(phraseId(words)) ?? wholeNames().get(phraseId(words));
	if (whole !== undefined) return whole.topic;

	const allTrades = findPhrases(words, trades());
	const strong = allTrades.filter(
		({ start, end }) => !weakTrades().has(phraseId(words.slice(start, end)))
	);
	// Further in, a brand is more often a family name or the place of another shop.
	const brand = findPhrases(words, brands()).find(({ start }) =>
		words.slice(0, start).every((word) => COMMON_WORDS().has(word))
	);
	if (brand === undefined) {
		if (strong.length > 0) return topicOfTrades(strong, words);
		return topicOfCutName(key, words) ?? topicOfTrades(allTrades, words);
	}

	// NAHDI RESTAURANT is no pharmacy, but in KUDU KING FAHD HOSPITAL the trade is only the address.
	const beside = strong.find(({ start, end }) => start === brand.end || end === brand.start);
	if (beside !== undefined && !related(beside.value.topic, brand.value.topic)) {
		return beside.value.topic;
	}
	return SIDELINES().has(words[brand.end] ?? '') && beside === undefined
		? null
		: brand.value.topic;
}

import { foldText } from '../text';

/** Folded words, without punctuation. "McDonald's" is one word. */
export function wordsOf(folded: string): string[] {
	return folded.replace(/['’`ʼ]/g, '').match(/[\p{L}\p{M}\d]+/gu) ?? [];
}

/** The vocabulary is written as comma-separated text in its ordinary spelling. */
export function entriesOf(list: string): string[][] {
	return foldText(list)
		.split(/[,،]/)
		.map(wordsOf)
		.filter((words) => words.length > 0);
}

/** Builds a table on first use, which keeps it out of the app's start-up. */
export function lazy<Value>(build: () => Value): () => Value {
	let value: Value | undefined;
	return () => (value ??= build());
}

/** A list as a set of its entries, each without spaces. */
export const lazySet = (list: string): (() => Set<string>) =>
	lazy(() => new Set(entriesOf(list).map((words) => words.join(''))));

export const isArabic = (word: string): boolean => /^[\u0600-\u06ff]/.test(word);

/** A word without "al", "ال" or "لل". The article alone gives ''. */
export const withoutArticle = (word: string): string =>
	word.replace(/^(?:al|el|the|ال)$|^al(?=.{4})|^(?:ال|لل)(?=.{2})/, '');

export const singular = (word: string): string =>
	word.length > 3 ? word.replace(/ies$/, 'y').replace(/([^s])s$/, '$1') : word;

/** Words without their articles, ready to be looked up. */
export const bareWords = (words: readonly string[]): string[] =>
	words.map(withoutArticle).filter((word) => word !== '');

/** What the spellings of a phrase share, given its bare words. */
export const phraseId = (words: readonly string[]): string =>
	singular(words.join('').replace(/^al(?=.{4})/, ''));

export type Found<Value> = { value: Value; start: number; end: number };

const LONGEST_PHRASE = 4;

/** The known phrases among bare words, from the left, the longest at each place. */
export function findPhrases<Value>(
	words: readonly string[],
	known: ReadonlyMap<string, Value>
): Found<Value>[] {
	const found: Found<Value>[] = [];
	for (let start = 0; start < words.length; start++) {
		for (let end = Math.min(words.length, start + LONGEST_PHRASE); end > start; end--) {
			const value = known.get(phraseId(words.slice(start, end)));
			if (value === undefined) continue;
			found.push({ value, start, end });
			start = end - 1;
			break;
		}
	}
	return found;
}

import { CATALOG, LOOKALIKES, SPELLINGS, type Kind, type Lists } from './catalog';
import { bareWords, entriesOf, findPhrases, lazy, phraseId } from './words';

/** `rank` is the entry's place in its list. A null kind marks a phrase that only looks known. */
export type Meaning = { kind: Kind | null; rank: number; words: string[] };

function table(field: keyof Lists, lookalikes = ''): Map<string, Meaning> {
	const meanings = new Map<string, Meaning>();
	const add = (list: string, kind: Kind | null) =>
		entriesOf(list).forEach((words, rank) =>
			meanings.set(phraseId(bareWords(words)), { kind, rank, words: bareWords(words) })
		);
	for (const kind of Object.keys(CATALOG) as Kind[]) add(CATALOG[kind][field] ?? '', kind);
	add(lookalikes, null);
	return meanings;
}

export const expenseWords = lazy(() => table('names'));
export const brands = lazy(() => table('merchants', LOOKALIKES));
export const wholeNames = lazy(() => table('wholeNames'));
export const trades = lazy(() => table('trades', LOOKALIKES));
export const weakTrades = lazy(() => table('weakTrades'));

const latinSpellings = lazy(() => {
	const spellings = new Map<string, string[]>();
	for (const brand of SPELLINGS.split(',')) {
		const [latin = [], ...others] = entriesOf(brand.replaceAll('=', ','));
		for (const words of others) spellings.set(phraseId(bareWords(words)), latin);
	}
	return spellings;
});

/** Bare words with the best-known brands spelled in Latin, so that both scripts compare equal. */
export function withLatinBrands(words: readonly string[]): string[] {
	const spelled = [...words];
	for (const { value, start, end } of findPhrases(words, latinSpellings()).reverse()) {
		spelled.splice(start, end - start, ...value);
	}
	return spelled;
}

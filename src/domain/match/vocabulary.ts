import { CATALOG, LOOKALIKES, type Kind, type Lists } from './catalog';
import { bareWords, entriesOf, lazy, phraseId } from './words';

/** `rank` is the entry's place in its list. A null kind marks a phrase that only looks known. */
export type Meaning = { kind: Kind | null; rank: number; wordCount: number };

function table(field: keyof Lists, lookalikes = ''): Map<string, Meaning> {
	const meanings = new Map<string, Meaning>();
	const add = (list: string, kind: Kind | null) =>
		entriesOf(list).forEach((words, rank) =>
			meanings.set(phraseId(bareWords(words)), { kind, rank, wordCount: words.length })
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

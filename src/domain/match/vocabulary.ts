import { CATALOG, NO_TOPIC, type Topic, type TopicEntry } from './catalog';
import { bareWords, entriesOf, lazy, phraseId } from './words';

/** `rank` is the entry's place in its list. A null topic marks a phrase that only looks known. */
export type Meaning = { topic: Topic | null; rank: number };

function table(field: Exclude<keyof TopicEntry, 'icon'>, lookalikes = ''): Map<string, Meaning> {
	const meanings = new Map<string, Meaning>();
	const add = (list: string, topic: Topic | null) =>
		entriesOf(list).forEach((words, rank) =>
			meanings.set(phraseId(bareWords(words)), { topic, rank })
		);
	for (const [topic, entry] of Object.entries(CATALOG) as [Topic, TopicEntry][]) {
		add(entry[field] ?? '', topic);
	}
	add(lookalikes, null);
	return meanings;
}

export const expenseWords = lazy(() => table('names'));
export const brands = lazy(() => table('merchants', NO_TOPIC));
export const wholeNames = lazy(() => table('wholeNames'));
export const trades = lazy(() => table('trades', NO_TOPIC));

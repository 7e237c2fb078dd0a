import { useRef, useState } from 'react';

import { readTransactionsOn } from '@/db/transaction-lists';
import { toLocalTime } from '@/domain/calendar';
import { readPaste } from '@/domain/paste/read-paste';
import { startReview, type ReviewEntry } from '@/domain/review';
import { useSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import { database } from '@/store/database';

/** Holds the pasted text and what was read from it. Both go when the screen does. */
export function usePasteReview(onRead: (entries: ReviewEntry[]) => void) {
	const { currency } = useSettings();
	const today = useToday();
	const [text, setText] = useState('');
	const [refused, setRefused] = useState<'characters' | 'messages' | null>(null);
	const [entries, setEntries] = useState<ReviewEntry[]>([]);
	const latest = useRef(0);

	/** False when the text is past a limit, which leaves what was there before. */
	function read(next: string): boolean {
		const result = readPaste(next, { now: toLocalTime(new Date()), homeCurrency: currency });
		setRefused('refused' in result ? result.refused : null);
		if ('refused' in result) return false;
		setText(next);
		latest.current += 1;
		const turn = latest.current;
		const days = result.readings.map((reading) => reading.date ?? today);
		void database()
			.read((db) => readTransactionsOn(db, days))
			// If the database cannot be read, saving will say so.
			.catch(() => [])
			.then((saved) => {
				if (turn !== latest.current) return;
				const started = startReview(result.readings, saved, currency, today);
				onRead(started);
				setEntries(started);
			});
		return true;
	}

	return { text, refused, entries, setEntries, read };
}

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
	const [source, setSource] = useState({ text: '', typing: true });
	const [refused, setRefused] = useState<'characters' | 'messages' | null>(null);
	const [entries, setEntries] = useState<ReviewEntry[]>([]);
	const latest = useRef(0);

	/** Text past a limit leaves what was there before. `typing` keeps the box open. */
	function read(text: string, typing: boolean): void {
		const result = readPaste(text, { now: toLocalTime(new Date()), homeCurrency: currency });
		setRefused('refused' in result ? result.refused : null);
		if ('refused' in result) return;
		// A paste is drawn once, together with what was read from it.
		if (typing) setSource({ text, typing });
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
				setSource({ text, typing });
				onRead(started);
				setEntries(started);
			});
	}

	const editText = () => setSource({ ...source, typing: true });
	return { ...source, refused, entries, setEntries, read, editText };
}

import { useEffect, useRef, useState } from 'react';

import { readTransactionsOn } from '@/db/transaction-lists';
import { dayOf, toLocalTime } from '@/domain/calendar';
import type { Currency } from '@/domain/money';
import { readPaste } from '@/domain/paste/read-paste';
import { startReview, type ReviewEntry } from '@/domain/review';
import { suggestionsFor, type MatchData } from '@/domain/transaction-form';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { database } from '@/store/database';

function review(text: string, homeCurrency: Currency, cashName = '') {
	const now = toLocalTime(new Date());
	const result = readPaste(text, { now, homeCurrency });
	if ('refused' in result) return result;
	const today = dayOf(now);
	const days = result.readings.map((reading) => reading.date ?? today);
	const entries = database()
		.read((db) => readTransactionsOn(db, days))
		// If the database cannot be read, saving will say so.
		.catch(() => [])
		.then((saved) =>
			startReview(result.readings, saved, { home: homeCurrency, today, cashName })
		);
	return { refused: null, entries };
}

/** The first message builds the word tables and reads today's ledger, so a made-up one goes first. */
function rehearse(currency: Currency, known: MatchData): void {
	review('شراء\nSAR 1.50 at Corner Market', currency);
	suggestionsFor('Corner Market', known);
}

/** Holds the pasted text, which goes when the screen does. */
export function usePastedText(known: MatchData, onRead: (entries: ReviewEntry[]) => void) {
	const { t } = useLocale();
	const { currency } = useSettings();
	const [source, setSource] = useState({ text: '', typing: true });
	const [refused, setRefused] = useState<'characters' | 'messages' | null>(null);
	const latest = useRef(0);
	useEffect(() => {
		const timer = setTimeout(() => latest.current === 0 && rehearse(currency, known), 100);
		return () => clearTimeout(timer);
	}, [currency, known]);

	/** Text past a limit leaves what was there before. `typing` keeps the box open. */
	function read(text: string, typing: boolean): void {
		const result = review(text, currency, t('paste.kinds.cash'));
		if (result.refused !== refused) setRefused(result.refused);
		if (result.refused) return;
		// A paste is drawn once, together with what was read from it.
		if (typing) setSource({ text, typing });
		latest.current += 1;
		const turn = latest.current;
		void result.entries.then((entries) => {
			if (turn !== latest.current) return;
			setSource({ text, typing });
			onRead(entries);
		});
	}

	const editText = () => setSource({ ...source, typing: true });
	return { ...source, refused, read, editText };
}

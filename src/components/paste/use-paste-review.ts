import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useTransactionForm } from '@/components/transactions/transaction-fields';
import { isSpending, isUnrecognised, type ReviewEntry } from '@/domain/review';
import { SUGGESTED, type MatchData } from '@/domain/transaction-form';
import { useEditor } from '@/hooks/use-editor';
import { useToday } from '@/hooks/use-today';

import { usePastedText } from './use-pasted-text';

export type PasteReview = ReturnType<typeof usePasteReview>;

const startsEditable = ({ selected, reading }: ReviewEntry) =>
	selected || isSpending(reading) || isUnrecognised(reading);

/** The messages of a paste, and the one form that holds whichever of them is open. */
export function usePasteReview(known: MatchData) {
	const day = useToday();
	const form = useTransactionForm({ amount: '', merchant: '', day, expenseId: SUGGESTED });
	const [entries, setEntries] = useState<ReviewEntry[]>([]);
	const [revised, setRevised] = useState(false);
	/** `index` outlasts the closing of its message, so that the list comes back to it. */
	const [opened, setOpened] = useState({ index: 0, isOpen: false, editable: false });

	function open(among: ReviewEntry[], index: number, byHand = false) {
		const entry = among[index];
		if (entry) form.reset(entry.values);
		const editable = entry !== undefined && (byHand || startsEditable(entry));
		setOpened({ index, isOpen: entry !== undefined, editable });
	}
	const source = usePastedText(known, (among) => {
		setEntries(among);
		setRevised(false);
		open(among, among.length === 1 ? 0 : -1);
	});
	const { isDirty } = useFormState({ control: form.control });
	// An untouched paste is still on the clipboard, so leaving it needs no question.
	const editor = useEditor(isDirty || revised || (source.typing && source.text !== ''));

	return {
		known,
		form,
		editor,
		source,
		entries,
		index: opened.index,
		entry: opened.isOpen ? entries[opened.index] : undefined,
		editable: opened.editable,
		isDirty,
		corrected: isDirty || revised,
		open: (index: number) => open(entries, index),
		enterByHand: () => open(entries, opened.index, true),
		close: () => {
			form.reset();
			setOpened({ index: opened.index, isOpen: false, editable: false });
		},
		select: (among: ReviewEntry[], index: number, selected: boolean) => {
			setRevised(true);
			setEntries(among.map((entry, at) => (at === index ? { ...entry, selected } : entry)));
		},
	};
}

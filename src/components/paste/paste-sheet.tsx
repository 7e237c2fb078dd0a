import { router } from 'expo-router';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useTransactionForm } from '@/components/transactions/transaction-fields';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Box } from '@/components/ui/primitives';
import { Page } from '@/components/ui/screen';
import { SaveFailure, Sheet, SheetHeader } from '@/components/ui/sheet';
import { isSpending, isUnrecognised, reviseEntry, type ReviewEntry } from '@/domain/review';
import { SUGGESTED, transactionForm, type MatchData } from '@/domain/transaction-form';
import { useAction } from '@/hooks/use-action';
import { useEditor } from '@/hooks/use-editor';
import { useLocale } from '@/hooks/use-locale';
import { useMatchData } from '@/hooks/use-match-data';
import { useSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import { toast } from '@/store/toast';

import { BurstList } from './burst-list';
import { EntryReview } from './entry-review';
import { MarkedSource } from './marked-source';
import { SourceBox } from './source-box';
import { usePasteReview } from './use-paste-review';
import { useSaveReview } from './use-save-review';

/** The message whose values the form holds. */
type Opened = { index: number; editable: boolean };

function PasteFlow({ known }: { known: MatchData }) {
	const { t } = useLocale();
	const schema = transactionForm(useSettings().currency);
	const form = useTransactionForm({
		amount: '',
		merchant: '',
		day: useToday(),
		expenseId: SUGGESTED,
	});
	const [opened, setOpened] = useState<Opened | null>(null);
	const [revised, setRevised] = useState(false);
	const [lastOpened, setLastOpened] = useState(0);

	function open(all: ReviewEntry[], index: number, byHand = false) {
		const entry = all[index];
		if (entry) form.reset(entry.values);
		setLastOpened(index);
		setOpened(
			entry
				? {
						index,
						editable:
							byHand ||
							entry.selected ||
							isSpending(entry.reading) ||
							isUnrecognised(entry.reading),
					}
				: null
		);
	}
	const { text, typing, refused, entries, setEntries, read, editText } = usePasteReview((all) => {
		setRevised(false);
		open(all, all.length === 1 ? 0 : -1);
	});
	const { isDirty } = useFormState({ control: form.control });
	// An untouched paste is still on the clipboard, so leaving it needs no question.
	const editor = useEditor(isDirty || revised || (typing && text !== ''));
	const saveReview = useSaveReview(known);
	const act = useAction();
	const isBurst = entries.length > 1;
	const entry = opened && entries[opened.index];

	const select = (all: ReviewEntry[], index: number, selected: boolean) => {
		setRevised(true);
		setEntries(
			all.map((other, position) => (position === index ? { ...other, selected } : other))
		);
	};
	const refusal = refused ? t(`paste.refused.${refused}`) : undefined;
	const sourceOpen = typing || entries.length === 0;
	const source = (
		<>
			<SourceBox
				text={text}
				open={sourceOpen}
				onOpen={editText}
				error={refusal}
				onText={(next, typed) =>
					editor.discarding(!sourceOpen && (isDirty || revised), () => read(next, typed))
				}
			/>
			{refusal && !sourceOpen && <Notice tone="over" message={refusal} />}
		</>
	);
	const review = opened && entry && (
		<EntryReview
			entry={entry}
			form={form}
			known={known}
			editable={opened.editable}
			onEnterByHand={() => open(entries, opened.index, true)}
			runSalary={isBurst ? act : editor.finish}
		/>
	);

	if (!isBurst) {
		const saveOne = (unassigned: boolean) => {
			const values = schema.safeParse(form.getValues()).data;
			// Submitting draws every field again, so it is left to do so only for their errors.
			if (!values || !entry) return void form.handleSubmit(() => {})();
			const expenseId = unassigned ? null : values.expenseId;
			editor.finish(() =>
				saveReview([{ reading: entry.reading, values: { ...values, expenseId } }])
			);
		};
		return (
			<Sheet
				title={t('paste.title')}
				onSave={opened?.editable ? () => saveOne(false) : undefined}
				failed={editor.failed}
			>
				<Box className="gap-3">
					{source}
					{entry && <MarkedSource reading={entry.reading} />}
				</Box>
				{review ?? (
					<Button
						kind="link"
						label={t('paste.byHand')}
						onPress={() => router.replace('/edit/transaction')}
					/>
				)}
				{opened?.editable && (
					<Button
						kind="secondary"
						label={t('paste.saveUnassigned')}
						onPress={() => saveOne(true)}
					/>
				)}
			</Sheet>
		);
	}

	if (opened && entry) {
		const backToList = () => {
			form.reset();
			setOpened(null);
		};
		const done = form.handleSubmit(() => {
			// Looking at a likely duplicate is not deciding to keep it.
			select(
				reviseEntry(entries, opened.index, form.getValues()),
				opened.index,
				entry.selected || entry.duplicateOf === null
			);
			backToList();
		});
		const title = t('paste.entryTitle', {
			number: String(opened.index + 1),
			total: String(entries.length),
		});
		return (
			<Sheet
				title={title}
				saveLabel={t('paste.done')}
				onSave={opened.editable ? () => void done() : undefined}
				onCancel={() => editor.discarding(isDirty, backToList)}
			>
				<MarkedSource reading={entry.reading} />
				{review}
			</Sheet>
		);
	}

	const saveAll = () =>
		editor.finish(async () => {
			const reviewed = [];
			for (const [index, { reading, values, selected }] of entries.entries()) {
				if (!selected) continue;
				const valid = schema.safeParse(values).data;
				if (valid) {
					reviewed.push({ reading, values: valid });
					continue;
				}
				open(entries, index);
				await form.trigger();
				return false;
			}
			if (reviewed.length === 0) toast({ tone: 'caution', message: t('paste.noneSelected') });
			return reviewed.length > 0 && saveReview(reviewed);
		});
	return (
		<Page>
			<SheetHeader title={t('paste.title')} onSave={saveAll} />
			{editor.failed && <SaveFailure />}
			<BurstList
				entries={entries}
				lastOpened={lastOpened}
				known={known}
				header={source}
				onToggle={(index, selected) => select(entries, index, selected)}
				onOpen={(index) => open(entries, index)}
			/>
		</Page>
	);
}

export function PasteSheet() {
	const known = useMatchData();
	return known ? <PasteFlow known={known} /> : <Page />;
}

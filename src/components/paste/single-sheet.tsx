import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Offstage } from '@/components/ui/offstage';
import { Box } from '@/components/ui/primitives';
import { Sheet } from '@/components/ui/sheet';
import { transactionForm } from '@/domain/transaction-form';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';

import { EntryFields } from './entry-fields';
import { EntryNotices } from './entry-notices';
import { MarkedSource } from './marked-source';
import { SourceBox } from './source-box';
import type { PasteReview } from './use-paste-review';
import { useSaveReview } from './use-save-review';

/** Before anything is pasted, and for a paste of one message. */
export function SingleSheet({ review }: { review: PasteReview }) {
	const { t } = useLocale();
	const { entry, editable, form, editor, known } = review;
	const schema = transactionForm(useSettings().currency);
	const saveReview = useSaveReview(known);
	const save = (unassigned: boolean) => {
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
			onSave={editable ? () => save(false) : undefined}
			failed={editor.failed}
		>
			<Box className="gap-3">
				<SourceBox review={review} />
				{entry && <MarkedSource reading={entry.reading} />}
			</Box>
			{entry ? (
				<EntryNotices
					entry={entry}
					editable={editable}
					onEnterByHand={review.enterByHand}
					runSalary={editor.finish}
				/>
			) : (
				<Button
					kind="link"
					label={t('paste.byHand')}
					onPress={() => router.replace('/edit/transaction')}
				/>
			)}
			<Offstage shown={editable}>
				<Box className="gap-5">
					<EntryFields reading={entry?.reading} form={form} known={known} />
					<Button
						kind="secondary"
						label={t('paste.saveUnassigned')}
						onPress={() => save(true)}
					/>
				</Box>
			</Offstage>
		</Sheet>
	);
}

import { Page } from '@/components/ui/screen';
import { SaveFailure, Sheet, SheetHeader } from '@/components/ui/sheet';
import { reviseEntry, type ReviewEntry } from '@/domain/review';
import { transactionForm } from '@/domain/transaction-form';
import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { toast } from '@/store/toast';

import { BurstList } from './burst-list';
import { EntryFields } from './entry-fields';
import { EntryNotices } from './entry-notices';
import { MarkedSource } from './marked-source';
import type { PasteReview } from './use-paste-review';
import { useSaveReview } from './use-save-review';

function OpenedMessage({ review, entry }: { review: PasteReview; entry: ReviewEntry }) {
	const { t } = useLocale();
	const { entries, index, editable, form } = review;
	const act = useAction();
	const done = form.handleSubmit(() => {
		// Looking at a likely duplicate is not deciding to keep it.
		const selected = entry.selected || entry.duplicateOf === null;
		review.select(reviseEntry(entries, index, form.getValues()), index, selected);
		review.close();
	});
	return (
		<Sheet
			title={t('paste.entryTitle', {
				number: String(index + 1),
				total: String(entries.length),
			})}
			saveLabel={t('paste.done')}
			onSave={editable ? () => void done() : undefined}
			onCancel={() => review.editor.discarding(review.isDirty, review.close)}
		>
			<MarkedSource reading={entry.reading} />
			<EntryNotices
				entry={entry}
				editable={editable}
				onEnterByHand={review.enterByHand}
				runSalary={act}
			/>
			{editable && <EntryFields reading={entry.reading} form={form} known={review.known} />}
		</Sheet>
	);
}

/** A paste of several messages: their list, or the one that was opened from it. */
export function BurstSheet({ review }: { review: PasteReview }) {
	const { t } = useLocale();
	const { entries, entry, editor } = review;
	const schema = transactionForm(useSettings().currency);
	const saveReview = useSaveReview(review.known);

	async function saveSelected(): Promise<boolean> {
		const faulty = entries.findIndex(
			({ selected, values }) => selected && !schema.safeParse(values).success
		);
		if (faulty >= 0) {
			review.open(faulty);
			await review.form.trigger();
			return false;
		}
		const reviewed = entries
			.filter(({ selected }) => selected)
			.map(({ reading, values }) => ({ reading, values: schema.parse(values) }));
		if (reviewed.length === 0) toast({ tone: 'caution', message: t('paste.noneSelected') });
		return reviewed.length > 0 && saveReview(reviewed);
	}

	if (entry) return <OpenedMessage review={review} entry={entry} />;
	return (
		<Page>
			<SheetHeader title={t('paste.title')} onSave={() => editor.finish(saveSelected)} />
			{editor.failed && <SaveFailure />}
			<BurstList review={review} />
		</Page>
	);
}

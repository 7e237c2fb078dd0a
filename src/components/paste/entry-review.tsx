import { useFormState } from 'react-hook-form';

import {
	TransactionFields,
	type TransactionFormHandle,
} from '@/components/transactions/transaction-fields';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { isForeign, isUnrecognised, type ReviewEntry } from '@/domain/review';
import type { MatchData } from '@/domain/transaction-form';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';

import { kindName, quotedAmount } from './reading-words';
import { SalaryOffer } from './salary-offer';

type Props = {
	entry: ReviewEntry;
	form: TransactionFormHandle;
	known: MatchData;
	/** False for a message that is not spending, until the user asks to enter it by hand. */
	editable: boolean;
	onEnterByHand: () => void;
	runSalary: (work: () => Promise<void>) => void;
};

/** What was read from one message, to check and correct. */
export function EntryReview({
	entry: { reading, duplicateOf },
	form,
	known,
	editable,
	onEnterByHand,
	runSalary,
}: Props) {
	const locale = useLocale();
	const { t } = locale;
	const { currency } = useSettings();
	const { dirtyFields } = useFormState({ control: form.control });
	const kind = kindName(locale, reading);
	const unread = isUnrecognised(reading);

	if (kind !== null && !editable) {
		return (
			<>
				<Notice title={kind} message={t('paste.notSpending')} />
				<SalaryOffer reading={reading} run={runSalary} />
				<Button kind="secondary" label={t('paste.byHand')} onPress={onEnterByHand} />
			</>
		);
	}
	const doubt = (field: 'amount' | 'merchant' | 'date') =>
		!unread && reading.unsure.includes(field) && !dirtyFields[field === 'date' ? 'day' : field]
			? t('paste.check')
			: undefined;
	const foreign =
		!unread &&
		isForeign(reading, currency) &&
		t('paste.foreign', { amount: quotedAmount(reading), currency: locale.currency(currency) });
	return (
		<>
			{unread && <Notice title={t('paste.kinds.other')} message={t('paste.unrecognised')} />}
			{duplicateOf && (
				<Notice
					tone="caution"
					icon="copy-outline"
					title={t('paste.duplicate')}
					message={t(`paste.duplicateOf.${duplicateOf}`)}
				/>
			)}
			{foreign && <Notice tone="caution" icon="globe-outline" message={foreign} />}
			<TransactionFields
				form={form}
				known={known}
				cautions={{
					amount: foreign ? undefined : doubt('amount'),
					merchant: doubt('merchant'),
					date: doubt('date'),
				}}
				dateHint={
					reading.date === null && !unread && !dirtyFields.day
						? t('paste.noDate')
						: undefined
				}
				otherDays={
					reading.date && reading.otherDate ? [reading.date, reading.otherDate] : []
				}
			/>
		</>
	);
}

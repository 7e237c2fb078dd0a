import { useFormState } from 'react-hook-form';

import {
	TransactionFields,
	type TransactionFormHandle,
} from '@/components/transactions/transaction-fields';
import type { Reading } from '@/domain/paste/reading';
import { isForeign, isUnrecognised } from '@/domain/review';
import type { MatchData } from '@/domain/transaction-form';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';

type Props = { reading?: Reading; form: TransactionFormHandle; known: MatchData };

/** What was read from one message, to check and correct. */
export function EntryFields({ reading, form, known }: Props) {
	const { t } = useLocale();
	const { currency } = useSettings();
	const { dirtyFields } = useFormState({ control: form.control });
	const read = reading && !isUnrecognised(reading) ? reading : undefined;
	const doubt = (field: Reading['unsure'][number], settled?: boolean) =>
		!settled && read?.unsure.includes(field) ? t('paste.check') : undefined;
	const foreign = read !== undefined && isForeign(read, currency);
	return (
		<TransactionFields
			form={form}
			known={known}
			cautions={{
				amount: doubt('amount', dirtyFields.amount || foreign),
				merchant: doubt('merchant', dirtyFields.merchant),
				date: doubt('date', dirtyFields.day),
			}}
			dateHint={read?.date === null && !dirtyFields.day ? t('paste.noDate') : undefined}
			otherDays={read?.date && read.otherDate ? [read.date, read.otherDate] : undefined}
		/>
	);
}

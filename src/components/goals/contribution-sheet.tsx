import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { AmountField, DateField } from '@/components/ui/form-fields';
import { GoneScreen, Page } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { addContribution, readGoal } from '@/db/goals';
import { amountText, dayText } from '@/domain/form-rules';
import { useEditor } from '@/hooks/use-editor';
import { useLocale } from '@/hooks/use-locale';
import { useReadOnce } from '@/hooks/use-read';
import { useSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import { database } from '@/store/database';

function ContributionForm({ goalId }: { goalId: string }) {
	const { t } = useLocale();
	const { currency } = useSettings();
	const today = useToday();
	const form = useForm({
		resolver: zodResolver(
			z.object({
				amount: amountText(currency),
				date: dayText.refine((day) => day <= today, 'futureDate'),
			})
		),
		defaultValues: { amount: '', date: today },
	});
	const { control } = form;
	const editor = useEditor(useFormState({ control }).isDirty);
	const save = () =>
		editor.submit(form, (values) =>
			database().write((writer) => addContribution(writer, { goalId, ...values }))
		);
	return (
		<Sheet title={t('goals.contribute')} onSave={save} failed={editor.failed}>
			<AmountField
				control={control}
				name="amount"
				label={t('common.amount')}
				autoFocus
				onSubmitEditing={save}
			/>
			<DateField control={control} name="date" label={t('common.date')} />
		</Sheet>
	);
}

export function ContributionSheet() {
	const { goalId = '' } = useLocalSearchParams<{ goalId?: string }>();
	const tracked = useReadOnce((db) => readGoal(db, goalId));
	if (tracked === undefined) return <Page />;
	return tracked ? <ContributionForm goalId={goalId} /> : <GoneScreen />;
}

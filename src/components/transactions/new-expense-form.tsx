import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { typeChoice } from '@/components/expense/type-choice';
import { Button } from '@/components/ui/button';
import { AmountField, SelectField, TextField } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { saveExpense } from '@/db/expenses';
import type { Month } from '@/domain/calendar';
import { expenseForm } from '@/domain/expense-form';
import { recursByDefault } from '@/domain/recurring';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { database } from '@/store/database';

/** The short expense editor that opens in place, so that a paste is not lost. */
export function NewExpenseForm({
	name,
	month,
	onCreated,
}: {
	name: string;
	month: Month;
	onCreated: (id: string) => void;
}) {
	const locale = useLocale();
	const { t } = locale;
	const form = useForm({
		resolver: zodResolver(
			expenseForm(useSettings().currency).pick({ name: true, budget: true, type: true })
		),
		defaultValues: { name, budget: '', type: 'recurring' as const },
	});
	const { control } = form;
	const saving = useRef(false);
	const [failed, setFailed] = useState(false);
	const create = () =>
		void form.handleSubmit((values) => {
			if (saving.current) return;
			saving.current = true;
			database()
				.write((writer) =>
					saveExpense(writer, {
						...values,
						recurring: recursByDefault(values.type),
						month,
					})
				)
				.then(onCreated, () => {
					saving.current = false;
					setFailed(true);
				});
		})();
	return (
		<>
			<TextField
				control={control}
				name="name"
				label={t('expense.name')}
				autoFocus={name === ''}
			/>
			<AmountField
				control={control}
				name="budget"
				label={t('expense.budget')}
				autoFocus={name !== ''}
				onSubmitEditing={create}
			/>
			<SelectField control={control} name="type" {...typeChoice(locale)} />
			{failed && <Notice tone="over" message={t('common.saveFailed')} />}
			<Button label={t('transactions.create')} onPress={create} />
		</>
	);
}

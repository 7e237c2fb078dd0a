import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { AmountField, DateField } from '@/components/ui/form-fields';
import { Page } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { readLatestPlan, saveSalary } from '@/db/month-plans';
import { dayIn, type Month } from '@/domain/calendar';
import { amountText, dayText } from '@/domain/form-rules';
import { formatAmount } from '@/domain/money';
import type { MonthPlan } from '@/domain/records';
import { useEditor } from '@/hooks/use-editor';
import { useLocale } from '@/hooks/use-locale';
import { useReadOnce } from '@/hooks/use-read';
import { useSettings } from '@/hooks/use-settings';
import { useShownMonth } from '@/hooks/use-today';
import { database } from '@/store/database';

function SalaryForm({ month, latest }: { month: Month; latest: MonthPlan | null }) {
	const locale = useLocale();
	const { t } = locale;
	const { currency, salaryDay } = useSettings();
	const form = useForm({
		resolver: zodResolver(
			z.object({ salaryAmount: amountText(currency), salaryDate: dayText })
		),
		defaultValues: {
			salaryAmount: latest ? formatAmount(latest.salaryAmount) : '',
			salaryDate: latest?.month === month ? latest.salaryDate : dayIn(month, salaryDay),
		},
	});
	const { control } = form;
	const editor = useEditor(useFormState({ control }).isDirty);
	const save = () =>
		editor.submit(form, (plan) =>
			database().write((writer) => saveSalary(writer, { month, ...plan }))
		);
	return (
		<Sheet
			title={t('plan.salaryTitle', { month: locale.month(month) })}
			onSave={save}
			failed={editor.failed}
		>
			<AmountField
				control={control}
				name="salaryAmount"
				label={t('plan.salary')}
				autoFocus
				selectTextOnFocus
				onSubmitEditing={save}
			/>
			<DateField control={control} name="salaryDate" label={t('plan.salaryDate')} />
		</Sheet>
	);
}

export function SalarySheet() {
	// The form stays on the month it opened with, even past midnight.
	const [month] = useState(useShownMonth());
	const latest = useReadOnce((db) => readLatestPlan(db, month));
	return latest === undefined ? <Page /> : <SalaryForm month={month} latest={latest} />;
}

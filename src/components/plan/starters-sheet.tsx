import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { PlanGapNote } from '@/components/expense/plan-gap-note';
import { AmountField } from '@/components/ui/form-fields';
import { Page } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { saveExpense } from '@/db/expenses';
import { amountText } from '@/domain/form-rules';
import { formatAmount, sum } from '@/domain/money';
import type { MonthSummary } from '@/domain/month-summary';
import { starterBudget, STARTERS } from '@/domain/starters';
import { useEditor } from '@/hooks/use-editor';
import { useLocale } from '@/hooks/use-locale';
import { useMonthOnce } from '@/hooks/use-month';
import { useSettings } from '@/hooks/use-settings';
import { useShownMonth } from '@/hooks/use-today';
import { database } from '@/store/database';

function StartersForm({
	summary: { month, plan, planGap },
	topics,
}: {
	summary: MonthSummary;
	topics: string[];
}) {
	const { t } = useLocale();
	const budgetText = amountText(useSettings().currency, 'zero');
	const starters = STARTERS.filter(({ topic }) => topics.includes(topic));
	const form = useForm({
		resolver: zodResolver(z.object({ budgets: z.array(budgetText) })),
		defaultValues: {
			budgets: starters.map(({ percent }) => {
				const guess = starterBudget(plan?.salaryAmount, percent);
				return guess === null ? '' : formatAmount(guess);
			}),
		},
	});
	const { control } = form;
	const editor = useEditor(useFormState({ control }).isDirty);
	const typed = useWatch({ control, name: 'budgets' });

	const save = () =>
		editor.submit(form, ({ budgets }) =>
			database().write(async (writer) => {
				for (const [index, { topic, type }] of starters.entries()) {
					await saveExpense(writer, {
						name: t(`expense.topics.${topic}`),
						type,
						recurring: true,
						month,
						budget: budgets[index] ?? 0,
					});
				}
			})
		);
	return (
		<Sheet title={t('plan.starters.sheet')} onSave={save} failed={editor.failed}>
			{plan && (
				<Text size="small" tone="soft">
					{t('plan.starters.guess')}
				</Text>
			)}
			{starters.map(({ topic }, index) => (
				<AmountField
					key={topic}
					control={control}
					name={`budgets.${index}`}
					label={t(`expense.topics.${topic}`)}
					large={false}
					selectTextOnFocus
				/>
			))}
			{planGap !== null && (
				<PlanGapNote
					gap={planGap - sum(typed.map((text) => budgetText.safeParse(text).data ?? 0))}
				/>
			)}
		</Sheet>
	);
}

export function StartersSheet() {
	const { topics = '' } = useLocalSearchParams<{ topics?: string }>();
	const summary = useMonthOnce(useShownMonth());
	return summary ? <StartersForm summary={summary} topics={topics.split(',')} /> : <Page />;
}

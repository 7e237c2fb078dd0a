import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { AmountField, CheckboxField, SelectField, TextField } from '@/components/ui/form-fields';
import { Icon } from '@/components/ui/icon';
import { GoneScreen, Page } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { saveExpense } from '@/db/expenses';
import { expenseForm } from '@/domain/expense-form';
import type { ExpenseStatus } from '@/domain/expense-status';
import { guessIcon } from '@/domain/match/topics';
import { formatAmount } from '@/domain/money';
import { statusOf, type MonthSummary } from '@/domain/month-summary';
import { recursByDefault } from '@/domain/recurring';
import { foldText } from '@/domain/text';
import { useEditor } from '@/hooks/use-editor';
import { useLocale } from '@/hooks/use-locale';
import { useMonthOnce } from '@/hooks/use-month';
import { useSettings } from '@/hooks/use-settings';
import { useShownMonth } from '@/hooks/use-today';
import { database } from '@/store/database';

import { ExpenseActions } from './expense-actions';
import { expenseIcon } from './expense-icon';
import { PlanGapNote } from './plan-gap-note';
import { typeChoice } from './type-choice';

const EARLIER_SHOWN = 6;

const valuesOf = (row: ExpenseStatus | undefined) => ({
	name: row?.expense.name ?? '',
	budget: row?.budgeted ? formatAmount(row.planned) : '',
	type: row?.expense.type ?? 'recurring',
	recurring: row?.expense.recurring ?? true,
	notes: row?.expense.notes ?? '',
});

function ExpenseForm({ summary, edited }: { summary: MonthSummary; edited?: ExpenseStatus }) {
	const locale = useLocale();
	const { t, amount, facts } = locale;
	const { month, planGap } = summary;
	const schema = expenseForm(useSettings().currency);
	const form = useForm({ resolver: zodResolver(schema), defaultValues: valuesOf(edited) });
	const { control } = form;
	const editor = useEditor(useFormState({ control }).isDirty);
	const [name, budget] = useWatch({ control, name: ['name', 'budget'] });

	const typedName = foldText(name);
	const isNamesake = (other: ExpenseStatus) =>
		other !== edited && foldText(other.expense.name) === typedName;
	// An earlier expense's name adds that expense again, history and all.
	const row =
		edited ??
		[...summary.idle, ...summary.rows.filter((other) => !other.budgeted)].find(isNamesake);
	const taken = summary.rows.some((other) => other !== row && isNamesake(other));
	const earlier = row
		? []
		: summary.idle.filter(
				({ expense }) => !expense.archived && foldText(expense.name).includes(typedName)
			);

	const save = () =>
		editor.submit(form, async (values) => {
			const kept = edited
				? { id: edited.expense.id }
				: row && {
						id: row.expense.id,
						archived: false,
						notes: values.notes ?? row.expense.notes,
					};
			await database().write((writer) =>
				saveExpense(writer, { ...values, ...kept, icon: guessIcon(values.name), month })
			);
		});

	return (
		<Sheet
			title={t(edited ? 'expense.editTitle' : 'expense.new')}
			onSave={save}
			failed={editor.failed}
		>
			<TextField
				control={control}
				name="name"
				label={t('expense.name')}
				caution={taken ? t('expense.duplicate') : undefined}
				suffix={<Icon name={guessIcon(name)} />}
				autoFocus={!edited}
				returnKeyType="next"
				onSubmitEditing={() => form.setFocus('budget')}
			/>
			{earlier.length > 0 && (
				<Field label={t('expense.again')}>
					<ChipRow>
						{earlier.slice(0, EARLIER_SHOWN).map((other) => (
							<Chip
								key={other.expense.id}
								label={other.expense.name}
								icon={expenseIcon(other.expense)}
								onPress={() => form.reset({ ...valuesOf(other), budget })}
							/>
						))}
					</ChipRow>
				</Field>
			)}
			<AmountField
				control={control}
				name="budget"
				label={t('expense.budget')}
				hint={facts(
					t('expense.budgetFor', { month: locale.month(month) }),
					row?.recentAverage != null &&
						t('expense.average', { amount: amount(row.recentAverage) }),
					row && row.moved !== 0 && t('expense.moved', { amount: amount(row.moved) })
				)}
				selectTextOnFocus
				onSubmitEditing={save}
			/>
			{planGap !== null && (
				<PlanGapNote
					gap={
						planGap +
						(row?.planned ?? 0) -
						(schema.shape.budget.safeParse(budget).data ?? 0)
					}
				/>
			)}
			<SelectField
				control={control}
				name="type"
				{...typeChoice(locale)}
				onChange={(type) =>
					form.setValue('recurring', recursByDefault(type), { shouldDirty: true })
				}
			/>
			<CheckboxField
				control={control}
				name="recurring"
				label={t('expense.recurring')}
				hint={t('expense.recurringHint')}
			/>
			<TextField
				control={control}
				name="notes"
				label={t('expense.notes')}
				multiline
				className="min-h-20"
			/>
			{edited && <ExpenseActions row={edited} month={month} editor={editor} />}
		</Sheet>
	);
}

export function ExpenseSheet() {
	const { id } = useLocalSearchParams<{ id?: string }>();
	const summary = useMonthOnce(useShownMonth());
	if (!summary) return <Page />;
	const edited = statusOf(summary, id);
	return id !== undefined && !edited ? (
		<GoneScreen />
	) : (
		<ExpenseForm summary={summary} edited={edited} />
	);
}

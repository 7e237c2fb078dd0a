import { useState } from 'react';

import { expenseIcon } from '@/components/expense/expense-icon';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import type { Month } from '@/domain/calendar';
import { hintedTopic } from '@/domain/match/topics';
import { SUGGESTED, suggestionsFor, type MatchData } from '@/domain/transaction-form';
import { useLocale } from '@/hooks/use-locale';
import { useMonth } from '@/hooks/use-month';

import { ExpenseChooser } from './expense-chooser';

const CHIPS = 4;

type Props = {
	merchant: string;
	month: Month;
	known: MatchData;
	value: string | null;
	onChange: (expenseId: string | null) => void;
};

/** The suggestion and why, the next best as chips, and the way to every other expense. */
export function ExpensePicker({ merchant, month, known, value, onChange }: Props) {
	const { t } = useLocale();
	const [chooser, setChooser] = useState<{ newName?: string } | null>(null);
	const suggestions = suggestionsFor(merchant, known);
	const chosen = value === SUGGESTED ? (suggestions[0]?.expenseId ?? null) : value;
	const reason = suggestions.find((suggestion) => suggestion.expenseId === chosen)?.reason;

	const summary = useMonth(month);
	const busiest = (summary?.rows.length ? summary.rows : (summary?.idle ?? []))
		.filter((row) => !row.expense.archived)
		.sort(
			(one, other) =>
				Number(one.quiet) - Number(other.quiet) ||
				other.transactionCount - one.transactionCount
		);
	const likely = [
		...new Set([
			...suggestions.map((suggestion) => suggestion.expenseId),
			...busiest.map((row) => row.expense.id),
		]),
	].slice(0, CHIPS);
	const shown = (
		chosen === null || likely.includes(chosen) ? likely : [chosen, ...likely.slice(0, -1)]
	).flatMap((id) => known.expenses.find((expense) => expense.id === id) ?? []);
	const topic = suggestions.length === 0 && chosen === null ? hintedTopic(merchant) : null;
	const newName = topic ? t(`expense.topics.${topic}`) : '';

	return (
		<Field label={t('transactions.expense')}>
			{reason && (
				<Text size="small" tone="good">
					{t(`transactions.reasons.${reason}`)}
				</Text>
			)}
			<ChipRow>
				{shown.map((expense) => (
					<Chip
						key={expense.id}
						role="checkbox"
						label={expense.name}
						icon={expense.id === chosen ? 'checkmark' : expenseIcon(expense)}
						selected={expense.id === chosen}
						// Tapping the suggestion confirms it. Only a chip the user chose lets go again.
						onPress={() => onChange(expense.id === value ? null : expense.id)}
					/>
				))}
				{known.expenses.length > 0 && (
					<Chip
						icon="search-outline"
						label={t('transactions.allExpenses')}
						onPress={() => setChooser({})}
					/>
				)}
				<Chip
					icon="add"
					label={
						topic ? t('transactions.createNamed', { name: newName }) : t('expense.new')
					}
					onPress={() => setChooser({ newName })}
				/>
			</ChipRow>
			{chooser && (
				<ExpenseChooser
					{...chooser}
					month={month}
					chosen={chosen}
					onChoose={onChange}
					onClose={() => setChooser(null)}
				/>
			)}
		</Field>
	);
}

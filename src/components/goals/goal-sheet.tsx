import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { paywallFor } from '@/components/paywall/locks';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { GoneScreen, Page } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { readLines } from '@/db/budget-lines';
import { readExpenses } from '@/db/expenses';
import { countOpenGoals, readGoal } from '@/db/goals';
import { monthOf } from '@/domain/calendar';
import { useLocale } from '@/hooks/use-locale';
import { useReadOnce } from '@/hooks/use-read';
import { useSubscription } from '@/hooks/use-subscription';
import { useShownMonth, useToday } from '@/hooks/use-today';

import { GoalForm } from './goal-form';

function NoExpenses() {
	const { t } = useLocale();
	return (
		<Sheet title={t('goals.newTitle')}>
			<EmptyState icon="wallet-outline" title={t('goals.needsExpense')}>
				<Button
					label={t('goals.addExpense')}
					onPress={() => router.replace('/edit/expense')}
				/>
			</EmptyState>
		</Sheet>
	);
}

/** Edits the goal `id`, or makes one, for `expenseId` if that is given. */
export function GoalSheet() {
	const { id, expenseId } = useLocalSearchParams<{ id?: string; expenseId?: string }>();
	const month = useShownMonth();
	const current = monthOf(useToday());
	const allowance = useSubscription()?.allowance;
	const start = useReadOnce(async (db) => ({
		goal: id === undefined ? undefined : (await readGoal(db, id))?.goal,
		open: await countOpenGoals(db),
		expenses: await readExpenses(db),
		lines: (await readLines(db, month, current)).lines,
	}));
	if (!start || !allowance) return <Page />;
	const { goal, open, expenses, lines } = start;
	if (id !== undefined && !goal) return <GoneScreen />;
	if (!goal && open >= allowance.goals) return <Redirect href={paywallFor('goals')} />;

	const wanted = goal?.expenseId ?? expenseId;
	const choices = expenses
		.filter((expense) => !expense.archived || expense.id === wanted)
		.map((expense) => ({
			value: expense.id,
			label: expense.name,
			budget: lines.find((line) => line.expenseId === expense.id)?.plannedAmount ?? 0,
		}));
	const chosen = choices.find((choice) => choice.value === wanted) ?? choices[0];
	return chosen ? (
		<GoalForm goal={goal} choices={choices} chosen={chosen} allowance={allowance} />
	) : (
		<NoExpenses />
	);
}

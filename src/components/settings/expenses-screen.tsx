import { router } from 'expo-router';

import { expenseIcon } from '@/components/expense/expense-icon';
import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { readExpenses, setArchived } from '@/db/expenses';
import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { useRead } from '@/hooks/use-read';
import { database } from '@/store/database';

export function ExpensesScreen() {
	const { t, facts } = useLocale();
	const act = useAction({ overlap: true });
	const expenses = useRead(['expenses'], readExpenses);
	const inUse = expenses?.filter((expense) => !expense.archived) ?? [];
	const archived = expenses?.filter((expense) => expense.archived) ?? [];
	return (
		<Screen back title={t('settings.expenses')}>
			<ScrollBody>
				{expenses?.length === 0 && (
					<EmptyState icon="wallet-outline" title={t('settings.noExpenses')}>
						<Button
							label={t('plan.addExpense')}
							onPress={() => router.navigate('/edit/expense')}
						/>
					</EmptyState>
				)}
				{inUse.length > 0 && <Band title={t('settings.inUse')} />}
				{inUse.map((expense) => (
					<ListRow
						key={expense.id}
						icon={expenseIcon(expense)}
						title={expense.name}
						detail={t(`expense.types.${expense.type}`)}
						onPress={() =>
							router.navigate({
								pathname: '/expense/[id]',
								params: { id: expense.id },
							})
						}
					/>
				))}
				{archived.length > 0 && <Band title={t('expense.archived')} />}
				{archived.map((expense) => (
					<ListRow key={expense.id} icon={expenseIcon(expense)} title={expense.name}>
						<Button
							small
							kind="link"
							label={t('expense.unarchive')}
							aria-label={facts(t('expense.unarchive'), expense.name)}
							onPress={() =>
								act(() =>
									database().write((writer) =>
										setArchived(writer, expense.id, false)
									)
								)
							}
						/>
					</ListRow>
				))}
			</ScrollBody>
		</Screen>
	);
}

import { useState } from 'react';
import { Modal } from 'react-native';

import { expenseIcon } from '@/components/expense/expense-icon';
import { Icon } from '@/components/ui/icon';
import { SearchInput } from '@/components/ui/input';
import { ListRow } from '@/components/ui/list-row';
import { Box } from '@/components/ui/primitives';
import { Sheet } from '@/components/ui/sheet';
import { monthOf, type Month } from '@/domain/calendar';
import { foldText } from '@/domain/text';
import { useLocale } from '@/hooks/use-locale';
import { useMatchData } from '@/hooks/use-match-data';
import { useToday } from '@/hooks/use-today';
import { haptics } from '@/services/haptics';

import { NewExpenseForm } from './new-expense-form';

type Props = {
	chosen?: string | null;
	/** Null is "Unassigned". */
	onChoose: (expenseId: string | null) => void;
	onClose: () => void;
	/** The month that a new expense's budget is for. */
	month?: Month;
	/** Opens on the form for a new expense, with this name. */
	newName?: string;
	/** Lists archived expenses too, and offers no new one. */
	filtering?: boolean;
};

/** The full, searchable list. It lies over the screen that opened it, which keeps its state. */
export function ExpenseChooser({ chosen, onChoose, onClose, month, newName, filtering }: Props) {
	const { t } = useLocale();
	const currentMonth = monthOf(useToday());
	const [search, setSearch] = useState('');
	const [creating, setCreating] = useState(newName);
	const wanted = foldText(search);
	const expenses = (useMatchData()?.expenses ?? []).filter(
		({ id, name, archived }) =>
			(filtering || !archived || id === chosen) && foldText(name).includes(wanted)
	);
	const choose = (id: string | null) => {
		haptics.select();
		onClose();
		onChoose(id);
	};
	const tick = (id: string | null) =>
		id === chosen ? <Icon name="checkmark" tone="brand" /> : <Box />;
	const title = t(creating === undefined ? 'transactions.choose' : 'expense.new');
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={title}
			onRequestClose={onClose}
		>
			<Box className="w-full max-w-column flex-1 self-center">
				<Sheet title={title} onCancel={onClose}>
					{creating === undefined ? (
						<>
							<SearchInput
								label={t('transactions.searchExpenses')}
								value={search}
								onChangeText={setSearch}
							/>
							<Box className="-mx-gutter -mt-3">
								{expenses.map((expense) => (
									<ListRow
										key={expense.id}
										icon={expenseIcon(expense)}
										title={expense.name}
										onPress={() => choose(expense.id)}
									>
										{tick(expense.id)}
									</ListRow>
								))}
								<ListRow
									icon="help-outline"
									title={t('transactions.unassigned')}
									onPress={() => choose(null)}
								>
									{tick(null)}
								</ListRow>
								{!filtering && (
									<ListRow
										icon="add"
										title={t('expense.new')}
										onPress={() => setCreating(search)}
									/>
								)}
							</Box>
						</>
					) : (
						<NewExpenseForm
							name={creating}
							month={month ?? currentMonth}
							onCreated={choose}
						/>
					)}
				</Sheet>
			</Box>
		</Modal>
	);
}

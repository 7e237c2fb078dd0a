import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { Box } from '@/components/ui/primitives';
import { removeBudget } from '@/db/budget-lines';
import { deleteExpense, setArchived } from '@/db/expenses';
import { countTransactions } from '@/db/transaction-lists';
import type { Month } from '@/domain/calendar';
import type { ExpenseStatus } from '@/domain/expense-status';
import type { Editor } from '@/hooks/use-editor';
import { useLocale } from '@/hooks/use-locale';
import { database } from '@/store/database';
import { ask } from '@/store/dialog';
import { toast } from '@/store/toast';

/** The ways of putting an expense away, from the mildest to the final. */
export function ExpenseActions({
	row,
	month,
	editor,
}: {
	row: ExpenseStatus;
	month: Month;
	editor: Editor;
}) {
	const locale = useLocale();
	const { t } = locale;
	const { id, name, archived } = row.expense;
	const archive = (value: boolean) =>
		database().write((writer) => setArchived(writer, id, value));

	async function askToDelete() {
		const count = await database().read((db) => countTransactions(db, { expenseId: id }));
		const choice = await ask({
			title: t('expense.deleteTitle', { name }),
			message: count === 0 ? t('expense.deleteEmpty') : t('expense.deleteMessage', { count }),
			choices: [
				...(archived || count === 0
					? []
					: [{ label: t('expense.archive'), value: 'archive' }]),
				{ label: t('common.delete'), value: 'delete', destructive: true },
			],
		});
		if (choice === 'archive') editor.finish(() => archive(true));
		if (choice !== 'delete') return;
		editor.finish(
			async () => {
				await database().write((writer) => deleteExpense(writer, id));
				toast({ message: t('expense.deleted', { name }) });
			},
			// Going back would land on the deleted expense's own screen.
			() => router.dismissTo('/')
		);
	}

	return (
		<Box className="-mx-gutter border-t border-line">
			{row.budgeted && (
				<ListRow
					icon="remove-circle-outline"
					title={t('expense.removeFromMonth', { month: locale.month(month) })}
					detail={t('expense.removeHint')}
					onPress={() =>
						editor.finish(() =>
							database().write((writer) => removeBudget(writer, id, month))
						)
					}
				>
					<Box />
				</ListRow>
			)}
			<ListRow
				icon="archive-outline"
				title={t(archived ? 'expense.unarchive' : 'expense.archive')}
				detail={archived ? undefined : t('expense.archiveHint')}
				onPress={() => editor.finish(() => archive(!archived))}
			>
				<Box />
			</ListRow>
			<ListRow
				danger
				icon="trash-outline"
				title={t('expense.delete')}
				onPress={() => void askToDelete()}
			/>
		</Box>
	);
}

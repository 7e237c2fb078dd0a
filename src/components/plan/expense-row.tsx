import { router } from 'expo-router';

import { expenseIcon } from '@/components/expense/expense-icon';
import { IconDisc } from '@/components/ui/icon';
import { Box, Touch } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import type { ExpenseStatus } from '@/domain/expense-status';
import { useLocale } from '@/hooks/use-locale';

import { BudgetMeter, meterWords, OutOf, type MonthProgress } from './budget-meter';
import { rowTone } from './status-words';

export function ExpenseRow({ row, phase, ...progress }: MonthProgress & { row: ExpenseStatus }) {
	const locale = useLocale();
	const { t, amount, facts } = locale;
	const words = meterWords(locale, row, phase);
	const label = facts(
		row.expense.name,
		t('common.outOf', { actual: amount(row.actual), planned: amount(row.planned) }),
		...words.flags.map((flag) => flag.label),
		words.left
	);
	return (
		<Touch
			aria-label={label}
			onPress={() =>
				router.navigate({ pathname: '/expense/[id]', params: { id: row.expense.id } })
			}
			className="flex-row items-center gap-3 border-b border-line px-gutter py-2.5 active:bg-band"
		>
			<IconDisc name={expenseIcon(row.expense)} tone={rowTone(row)} />
			<Box className="flex-1 gap-1">
				<Box className="flex-row flex-wrap items-baseline justify-between gap-x-3">
					<Text weight="semibold" numberOfLines={2} className="shrink">
						{row.expense.name}
					</Text>
					<OutOf actual={row.actual} planned={row.planned} />
				</Box>
				<BudgetMeter row={row} {...words} {...progress} />
			</Box>
		</Touch>
	);
}

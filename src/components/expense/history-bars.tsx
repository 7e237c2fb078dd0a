import { Box } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { readExpenseLines } from '@/db/budget-lines';
import type { Sql } from '@/db/rows';
import { readSpending } from '@/db/spending';
import { monthsUpTo, type Month } from '@/domain/calendar';
import { sum } from '@/domain/money';
import { useLocale } from '@/hooks/use-locale';
import { useRead } from '@/hooks/use-read';

const TALLEST = 64;

async function readBars(db: Sql, expenseId: string, last: Month) {
	const months = monthsUpTo(last, 6);
	const [first = last] = months;
	const lines = await readExpenseLines(db, expenseId, first, last);
	const spending = await readSpending(db, first, last);
	return months.map((month) => ({
		month,
		planned: lines.find((line) => line.month === month)?.plannedAmount ?? 0,
		actual: sum(
			spending.find((group) => group.month === month && group.expenseId === expenseId)
				?.amounts ?? []
		),
	}));
}

/** Six months of one expense: what was spent, inside the outline of its budget. */
export function HistoryBars({ expenseId, month }: { expenseId: string; month: Month }) {
	const locale = useLocale();
	const { t, amount } = locale;
	const bars =
		useRead(['history', expenseId, month], (db) => readBars(db, expenseId, month)) ?? [];
	const peak = Math.max(1, ...bars.flatMap((bar) => [bar.planned, bar.actual]));
	const height = (value: number) => (Math.max(0, value) / peak) * TALLEST;
	return (
		<Box className="min-h-32 flex-row px-2 py-3">
			{bars.map((bar) => (
				<Box
					key={bar.month}
					accessible
					role="img"
					aria-label={locale.facts(
						locale.month(bar.month),
						t('common.outOf', {
							actual: amount(bar.actual),
							planned: amount(bar.planned),
						})
					)}
					className="flex-1 items-center gap-1"
				>
					<Text
						size="tiny"
						weight="medium"
						tone={bar.actual > bar.planned ? 'over' : 'ink'}
						numberOfLines={1}
						className="max-w-full"
						maxFontSizeMultiplier={1.2}
					>
						{amount(Math.round(bar.actual / 100) * 100)}
					</Text>
					<Box
						className="relative w-8 items-center justify-end border-b border-edge"
						style={{ height: TALLEST + 1 }}
					>
						<Box
							className={`w-5 rounded-t ${bar.actual > bar.planned ? 'bg-over' : 'bg-good'}`}
							style={{ height: height(bar.actual) }}
						/>
						{bar.planned > 0 && (
							<Box
								className="absolute bottom-0 w-8 rounded-t border border-b-0 border-edge"
								style={{ height: height(bar.planned) }}
							/>
						)}
					</Box>
					<Text
						size="tiny"
						tone={bar.month === month ? 'ink' : 'soft'}
						numberOfLines={1}
						className="max-w-full"
						maxFontSizeMultiplier={1.2}
					>
						{locale.shortMonth(bar.month)}
					</Text>
				</Box>
			))}
		</Box>
	);
}

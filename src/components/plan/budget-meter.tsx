import { Box } from '@/components/ui/primitives';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { ExpenseStatus } from '@/domain/expense-status';
import type { Minor } from '@/domain/money';
import type { MonthSummary } from '@/domain/month-summary';
import { useLocale } from '@/hooks/use-locale';
import type { Locale } from '@/i18n/locales';

import { FlagRow } from './flag-row';
import { leftOrOver, rowTone, statusFlags } from './status-words';

export type MonthProgress = Pick<MonthSummary, 'month' | 'phase' | 'today' | 'daysInMonth'>;

/** `720 / 1,000`, as two texts so that Arabic mirrors them. */
export function OutOf({
	actual,
	planned,
	size = 'body',
}: {
	actual: Minor;
	planned: Minor;
	size?: 'small' | 'body' | 'hero';
}) {
	const { amount, isRtl } = useLocale();
	return (
		<Box className="shrink flex-row flex-wrap items-baseline gap-x-1">
			<Text size={size} weight={size === 'small' ? 'medium' : 'semibold'}>
				{amount(actual)}
			</Text>
			<Text
				size={size === 'hero' ? 'lead' : 'small'}
				tone="soft"
			>{`${isRtl ? '\u200f' : ''}/ ${amount(planned)}`}</Text>
		</Box>
	);
}

/** An expense's state in words, and what is left of it. */
export const meterWords = (locale: Locale, row: ExpenseStatus, phase: MonthProgress['phase']) => ({
	flags: statusFlags(locale, row, phase === 'past'),
	left: leftOrOver(locale, row),
});

type Props = Omit<MonthProgress, 'phase'> & ReturnType<typeof meterWords> & { row: ExpenseStatus };

/** An expense's bar with today's marker, over its `meterWords`. */
export function BudgetMeter({ row, flags, left, month, today, daysInMonth }: Props) {
	const share = row.planned > 0 ? row.actual / row.planned : Math.sign(row.actual);
	return (
		<>
			<ProgressBar
				subject={month + row.expense.id}
				share={share}
				tone={rowTone(row)}
				marker={today === null ? undefined : today / daysInMonth}
			/>
			<Box className="flex-row items-start justify-between gap-2">
				<FlagRow flags={flags} />
				{row.actual !== row.planned && (
					<Text
						size="tiny"
						tone={row.state === 'exceeded' ? 'over' : 'soft'}
						className="max-w-[50%] shrink-0"
					>
						{left}
					</Text>
				)}
			</Box>
		</>
	);
}

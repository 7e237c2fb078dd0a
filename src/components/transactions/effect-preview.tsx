import { FlagRow } from '@/components/plan/flag-row';
import { paidFlag, stateFlag } from '@/components/plan/status-words';
import { Change } from '@/components/ui/change';
import { Box } from '@/components/ui/primitives';
import { budgetState } from '@/domain/budget';
import type { Month } from '@/domain/calendar';
import type { Minor } from '@/domain/money';
import { statusOf } from '@/domain/month-summary';
import { useLocale } from '@/hooks/use-locale';
import { useMonth } from '@/hooks/use-month';

/** What saving would do to an expense's month. */
export function EffectPreview({
	expenseId,
	month,
	change,
}: {
	expenseId: string;
	month: Month;
	change: Minor;
}) {
	const locale = useLocale();
	const { t, amount, facts } = locale;
	const summary = useMonth(month);
	const row = summary?.month === month && statusOf(summary, expenseId);
	if (!summary || !row) return null;
	const after = row.actual + change;
	const state = stateFlag(locale, budgetState(after, row.planned, summary.thresholdPct));
	const settles = after === row.planned && after > 0 && (row.bill !== null || row.actual === 0);
	const flag = settles ? paidFlag(locale) : state;
	const suffix = facts(
		t('transactions.ofPlanned', { planned: amount(row.planned) }),
		summary.phase !== 'current' && locale.month(month)
	);
	return (
		<Box
			testID="effect"
			className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-xl bg-band px-3 py-2.5"
		>
			<Change name={row.expense.name} before={row.actual} after={after} suffix={suffix} />
			<FlagRow flags={[flag]} />
		</Box>
	);
}

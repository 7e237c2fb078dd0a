import { Notice } from '@/components/ui/notice';
import { Box } from '@/components/ui/primitives';
import type { MonthSummary } from '@/domain/month-summary';
import { useLocale } from '@/hooks/use-locale';

/** Takes the place of the warnings once a month is over. */
export function MonthOutcome({ summary: { planned, actual, rows } }: { summary: MonthSummary }) {
	const { t, amount } = useLocale();
	const count = rows.filter((row) => row.state === 'exceeded').length;
	const total =
		actual === planned
			? t('plan.ended.even')
			: t(actual > planned ? 'plan.ended.over' : 'plan.ended.under', {
					amount: amount(Math.abs(planned - actual)),
				});
	const expenses = count === 0 ? t('plan.ended.allWithin') : t('plan.ended.exceeded', { count });
	return (
		<Box className="px-gutter pb-3">
			<Notice
				tone={actual > planned ? 'caution' : 'good'}
				title={t('plan.ended.title')}
				message={`${total} ${expenses}`}
			/>
		</Box>
	);
}

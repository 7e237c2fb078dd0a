import { Notice } from '@/components/ui/notice';
import type { Minor } from '@/domain/money';
import { useLocale } from '@/hooks/use-locale';

/** Says where salary − planned stands. */
export function PlanGapNote({ gap }: { gap: Minor }) {
	const { t, amount } = useLocale();
	if (gap < 0)
		return (
			<Notice
				tone="over"
				title={t('plan.overPlanned')}
				message={t('plan.overPlannedBy', { amount: amount(-gap) })}
			/>
		);
	return (
		<Notice
			message={
				gap === 0 ? t('expense.gapNone') : t('expense.gapLeft', { amount: amount(gap) })
			}
		/>
	);
}

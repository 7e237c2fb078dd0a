import { IconDisc } from '@/components/ui/icon';
import { Box, Touch } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import type { Month } from '@/domain/calendar';
import type { Minor } from '@/domain/money';
import { useLocale } from '@/hooks/use-locale';
import { showTransactions } from '@/store/transaction-filter';

export function UnassignedRow({
	month,
	count,
	amount,
}: {
	month: Month;
	count: number;
	amount: Minor;
}) {
	const locale = useLocale();
	const { t } = locale;
	const detail = t('transactions.count', { count });
	return (
		<Touch
			aria-label={locale.facts(t('plan.unassigned'), locale.amount(amount), detail)}
			onPress={() => showTransactions({ month, expenseId: null })}
			className="flex-row items-center gap-3 border-b border-line px-gutter py-3 active:bg-band"
		>
			<IconDisc name="help-outline" />
			<Box className="flex-1">
				<Text weight="semibold">{t('plan.unassigned')}</Text>
				<Text size="tiny" tone="soft">
					{detail}
				</Text>
			</Box>
			<Text weight="semibold">{locale.amount(amount)}</Text>
		</Touch>
	);
}

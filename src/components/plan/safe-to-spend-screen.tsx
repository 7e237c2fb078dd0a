import { ListRow } from '@/components/ui/list-row';
import { Box } from '@/components/ui/primitives';
import { GoneScreen, Page, Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { monthOf } from '@/domain/calendar';
import { ceilToUnit, sum } from '@/domain/money';
import { useLocale } from '@/hooks/use-locale';
import { useMonth } from '@/hooks/use-month';
import { useSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';

/** The arithmetic behind "Safe to spend a day". */
export function SafeToSpendScreen() {
	const { t, amount, money } = useLocale();
	const { currency } = useSettings();
	const summary = useMonth(monthOf(useToday()));
	if (!summary) return <Page />;
	const { plan, safeToSpend, projected } = summary;
	if (!plan || !safeToSpend) return <GoneScreen />;
	const { remaining, unpaidBills, daysLeft, perDay } = safeToSpend;
	const total = (title: string, value: string) => (
		<Box className="bg-band">
			<ListRow title={title}>
				<Text weight="bold">{value}</Text>
			</ListRow>
		</Box>
	);
	return (
		<Screen back title={t('plan.safe.title')}>
			<ScrollBody>
				<ListRow title={t('plan.salary')} value={amount(plan.salaryAmount)} />
				<ListRow title={t('plan.actual')} value={amount(-summary.actual)} />
				{total(t('plan.remaining'), amount(remaining))}
				{unpaidBills.map((bill) => (
					<ListRow
						key={bill.expense.id}
						title={t('plan.safe.unpaid', { name: bill.expense.name })}
						value={amount(-bill.amount)}
					/>
				))}
				{unpaidBills.length > 0 &&
					total(
						t('plan.safe.free'),
						amount(Math.max(0, remaining - sum(unpaidBills.map((bill) => bill.amount))))
					)}
				<ListRow title={t('plan.safe.days')} value={`÷ ${daysLeft}`} />
				{total(t('plan.safe.title'), money(perDay, currency))}
				<Box className="gap-3 p-gutter">
					{projected !== null && (
						<Text>{t('plan.monthEnd', { amount: amount(ceilToUnit(projected)) })}</Text>
					)}
					<Text size="small" tone="soft">
						{t('plan.safe.note')}
					</Text>
					<Text size="small" tone="soft">
						{t('common.disclaimer')}
					</Text>
				</Box>
			</ScrollBody>
		</Screen>
	);
}

import { router } from 'expo-router';

import { PlanGapNote } from '@/components/expense/plan-gap-note';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Box, Touch } from '@/components/ui/primitives';
import { Caption, Text } from '@/components/ui/text';
import { saveSalary } from '@/db/month-plans';
import { dayIn, daysToPayday } from '@/domain/calendar';
import { floorToUnit } from '@/domain/money';
import type { MonthSummary } from '@/domain/month-summary';
import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import { database } from '@/store/database';

const editSalary = () => router.navigate('/edit/salary');
const FIGURE = 'min-h-11 grow justify-center';

function Figure({ label, value }: { label: string; value: string }) {
	return (
		<Box accessible className={FIGURE}>
			<Text size="small" tone="soft">
				{label}
			</Text>
			<Text weight="semibold">{value}</Text>
		</Box>
	);
}

function SalaryOffer({ summary: { month, earlierSalary } }: { summary: MonthSummary }) {
	const { t, amount } = useLocale();
	const { salaryDay } = useSettings();
	const act = useAction();
	const reuse = (salaryAmount: number) =>
		act(() =>
			database().write((writer) =>
				saveSalary(writer, { month, salaryAmount, salaryDate: dayIn(month, salaryDay) })
			)
		);
	return (
		<Box className="gap-2">
			{earlierSalary !== null && (
				<Button
					label={t('plan.reuseSalary', { amount: amount(earlierSalary) })}
					onPress={() => reuse(earlierSalary)}
				/>
			)}
			<Button
				kind={earlierSalary === null ? 'primary' : 'secondary'}
				icon="cash-outline"
				label={t('plan.addSalary')}
				onPress={editSalary}
			/>
		</Box>
	);
}

export function MonthTotals({ summary }: { summary: MonthSummary }) {
	const locale = useLocale();
	const { t, amount, facts } = locale;
	const { currency, salaryDay } = useSettings();
	const toPayday = daysToPayday(useToday(), salaryDay);
	const { plan, remaining, planGap, safeToSpend } = summary;
	const perDay = safeToSpend && amount(floorToUnit(safeToSpend.perDay) || safeToSpend.perDay);
	const notes = [
		summary.phase === 'current' &&
			(toPayday === 0 ? t('plan.payday') : t('plan.daysToPayday', { count: toPayday })),
		summary.phase !== 'past' &&
			planGap !== null &&
			planGap > 0 &&
			t('plan.unplanned', { amount: amount(planGap) }),
	];

	if (!plan && summary.rows.length + summary.unassigned.count === 0) {
		return (
			<Box className="px-gutter pb-4">
				<SalaryOffer summary={summary} />
			</Box>
		);
	}
	return (
		<Box className="gap-2 px-gutter pb-3">
			{remaining === null ? (
				<SalaryOffer summary={summary} />
			) : (
				<Box className="flex-row flex-wrap items-center justify-between gap-x-3">
					<Box accessible className="shrink">
						<Caption>{facts(t('plan.remaining'), locale.currency(currency))}</Caption>
						<Text
							testID="remaining"
							size="hero"
							weight="bold"
							tone={remaining < 0 ? 'over' : 'ink'}
							maxFontSizeMultiplier={1.3}
						>
							{amount(remaining)}
						</Text>
					</Box>
					{perDay !== null && (
						<Touch
							aria-label={facts(t('plan.safe.title'), perDay)}
							onPress={() => router.navigate('/safe-to-spend')}
							className="shrink rounded-xl bg-band px-3 py-1.5 active:opacity-60"
						>
							<Text size="tiny" tone="soft">
								{t('plan.safe.title')}
							</Text>
							<Box className="flex-row items-center justify-between gap-2">
								<Text size="lead" weight="semibold">
									{perDay}
								</Text>
								<Icon name="chevron-forward" size={14} />
							</Box>
						</Touch>
					)}
				</Box>
			)}
			<Box className="flex-row flex-wrap gap-x-4">
				{plan && (
					<Touch
						aria-label={facts(t('plan.editSalary'), amount(plan.salaryAmount))}
						onPress={editSalary}
						className={`${FIGURE} active:opacity-60`}
					>
						<Box className="flex-row items-center gap-1">
							<Text size="small" tone="soft">
								{t('plan.salary')}
							</Text>
							<Icon name="pencil" tone="brand" size={13} />
						</Box>
						<Text weight="semibold">{amount(plan.salaryAmount)}</Text>
					</Touch>
				)}
				<Figure label={t('plan.planned')} value={amount(summary.planned)} />
				<Figure label={t('plan.actual')} value={amount(summary.actual)} />
			</Box>
			{notes.some(Boolean) && (
				<Text size="small" tone="soft">
					{facts(...notes)}
				</Text>
			)}
			{planGap !== null && planGap < 0 && <PlanGapNote gap={planGap} />}
		</Box>
	);
}

import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { MakeGoalButton } from '@/components/goals/make-goal-button';
import { BudgetMeter, meterWords, OutOf } from '@/components/plan/budget-meter';
import { ALARM_ICONS, alarmWords } from '@/components/plan/status-words';
import { ComparePricesSheet } from '@/components/stores/compare-prices-sheet';
import { TransactionList } from '@/components/transactions/transaction-list';
import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { MonthStepper } from '@/components/ui/month-stepper';
import { Notice } from '@/components/ui/notice';
import { Box } from '@/components/ui/primitives';
import { GoneScreen, Page, Screen } from '@/components/ui/screen';
import { Caption, Text } from '@/components/ui/text';
import { alarmOf } from '@/domain/attention';
import type { ExpenseStatus } from '@/domain/expense-status';
import { ceilToUnit } from '@/domain/money';
import { statusOf, type MonthSummary } from '@/domain/month-summary';
import { useLocale } from '@/hooks/use-locale';
import { useMonth } from '@/hooks/use-month';
import { useShownMonth } from '@/hooks/use-today';
import { showMonth } from '@/store/clock';

import { HistoryBars } from './history-bars';

function Standing({
	row,
	summary,
	onCompare,
}: {
	row: ExpenseStatus;
	summary: MonthSummary;
	onCompare: () => void;
}) {
	const locale = useLocale();
	const { t, amount, facts } = locale;
	const { id, type, archived, notes } = row.expense;
	const { month, phase, today, daysInMonth } = summary;
	const alarm = phase === 'current' ? alarmOf(row) : null;
	const words = alarm && alarmWords(locale, alarm, row, summary);
	const projected = row.bill === null && row.actual > 0 ? row.forecast?.projected : null;
	return (
		<Box className="gap-3 px-gutter pb-4">
			<Box className="gap-1">
				<Caption>
					{facts(t(`expense.types.${type}`), archived && t('expense.archived'))}
				</Caption>
				<OutOf size="hero" actual={row.actual} planned={row.planned} />
				<BudgetMeter
					row={row}
					month={month}
					{...meterWords(locale, row, phase)}
					today={today}
					daysInMonth={daysInMonth}
				/>
			</Box>
			{alarm && words && (
				<Notice
					tone={alarm === 'exceeded' ? 'over' : 'caution'}
					icon={ALARM_ICONS[alarm]}
					title={words.message}
					message={words.detail}
				>
					<Button
						small
						kind="link"
						label={t('expense.adjust')}
						onPress={() =>
							router.navigate({ pathname: '/edit/move', params: { to: id } })
						}
					/>
				</Notice>
			)}
			{projected != null && (
				<Text size="small" tone="soft">
					{t('plan.monthEnd', { amount: amount(ceilToUnit(projected)) })}
				</Text>
			)}
			{row.moved !== 0 && (
				<Text size="small" tone="soft">
					{t('expense.moved', { amount: amount(row.moved) })}
				</Text>
			)}
			{notes !== null && <Text tone="soft">{notes}</Text>}
			<Box className="flex-row flex-wrap gap-2">
				<Button
					small
					kind="secondary"
					icon="search-outline"
					label={t('expense.comparePrices')}
					onPress={onCompare}
				/>
				<MakeGoalButton expenseId={id} />
			</Box>
		</Box>
	);
}

export function ExpenseScreen() {
	const { t } = useLocale();
	const { id } = useLocalSearchParams<{ id: string }>();
	const month = useShownMonth();
	const summary = useMonth(month);
	const [comparing, setComparing] = useState(false);
	if (!summary) return <Page />;
	const row = statusOf(summary, id);
	if (!row) return <GoneScreen />;

	const add = (
		<Button
			small
			kind="link"
			icon="add"
			label={t('transactions.add')}
			onPress={() =>
				router.navigate({ pathname: '/edit/transaction', params: { expenseId: id } })
			}
		/>
	);
	const edit = (
		<Button
			kind="link"
			className="px-2.5"
			label={t('common.edit')}
			onPress={() => router.navigate({ pathname: '/edit/expense', params: { id } })}
		/>
	);
	return (
		<Screen back title={row.expense.name} actions={edit}>
			<TransactionList
				filter={{ expenseId: id }}
				header={
					<>
						<MonthStepper month={month} onChange={showMonth} />
						<Standing
							row={row}
							summary={summary}
							onCompare={() => setComparing(true)}
						/>
						<Band title={t('expense.history')}>
							<Text size="tiny" tone="soft">
								{t('expense.historyKey')}
							</Text>
						</Band>
						<HistoryBars expenseId={id} month={summary.month} />
						<Box className="flex-row flex-wrap items-center justify-between border-t border-line px-gutter">
							<Text role="heading" aria-level={2} weight="semibold">
								{t('common.tabs.transactions')}
							</Text>
							{add}
						</Box>
					</>
				}
				empty={<EmptyState icon="receipt-outline" title={t('expense.noTransactions')} />}
			/>
			{comparing && (
				<ComparePricesSheet query={row.expense.name} onClose={() => setComparing(false)} />
			)}
		</Screen>
	);
}

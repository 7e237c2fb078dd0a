import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { Band } from '@/components/ui/band';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { MonthStepper } from '@/components/ui/month-stepper';
import { Box, Touch } from '@/components/ui/primitives';
import { Screen } from '@/components/ui/screen';
import { openMonth } from '@/db/budget-lines';
import type { ExpenseStatus } from '@/domain/expense-status';
import { sum } from '@/domain/money';
import type { MonthSummary } from '@/domain/month-summary';
import { EXPENSE_TYPES, type ExpenseType } from '@/domain/records';
import { useListTop } from '@/hooks/use-list-top';
import { useLocale } from '@/hooks/use-locale';
import { useMonth, useNeighbourMonths } from '@/hooks/use-month';
import { useShownMonth } from '@/hooks/use-today';
import { showMonth } from '@/store/clock';
import { database } from '@/store/database';

import { AttentionList } from './attention-list';
import { OutOf } from './budget-meter';
import { EmptyPlan } from './empty-plan';
import { ExpenseRow } from './expense-row';
import { MonthOutcome } from './month-outcome';
import { MonthTotals } from './month-totals';
import { UnassignedRow } from './unassigned-row';

/** How far past the screen rows are drawn. A browser draws them before it shows a new month. */
const DRAW_DISTANCE = Platform.OS === 'web' ? 60 : 250;

type Group = { type: ExpenseType; actual: number; planned: number };
type Item = Group | ExpenseStatus;

function grouped(rows: ExpenseStatus[]): Item[] {
	return EXPENSE_TYPES.flatMap((type) => {
		const own = rows.filter((row) => row.expense.type === type);
		const totals = {
			actual: sum(own.map((row) => row.actual)),
			planned: sum(own.map((row) => row.planned)),
		};
		return own.length === 0 ? [] : [{ type, ...totals }, ...own];
	});
}

function MonthHeader({ summary }: { summary: MonthSummary }) {
	const used = summary.rows.length + summary.unassigned.count > 0;
	return (
		<>
			<MonthTotals summary={summary} />
			{used && summary.phase === 'current' && <AttentionList summary={summary} />}
			{used && summary.phase === 'past' && <MonthOutcome summary={summary} />}
		</>
	);
}

function MonthList({ summary }: { summary: MonthSummary }) {
	const { t } = useLocale();
	const { month, phase, today, daysInMonth } = summary;
	const list = useListTop<Item>(month);
	return (
		<FlashList
			ref={list}
			data={grouped(summary.rows)}
			keyExtractor={(item) => ('type' in item ? item.type : item.expense.id)}
			drawDistance={DRAW_DISTANCE}
			getItemType={(item) => ('type' in item ? 'band' : 'row')}
			maintainVisibleContentPosition={{ disabled: true }}
			renderItem={({ item }) =>
				'type' in item ? (
					<Band title={t(`expense.types.${item.type}`)}>
						<OutOf size="small" actual={item.actual} planned={item.planned} />
					</Band>
				) : (
					<ExpenseRow
						row={item}
						month={month}
						phase={phase}
						today={today}
						daysInMonth={daysInMonth}
					/>
				)
			}
			ListHeaderComponent={<MonthHeader summary={summary} />}
			ListFooterComponent={
				// The padding keeps the last row clear of the add button.
				<Box className="pb-20">
					{summary.unassigned.count > 0 && (
						<UnassignedRow month={month} {...summary.unassigned} />
					)}
					{summary.rows.length === 0 && <EmptyPlan summary={summary} />}
				</Box>
			}
		/>
	);
}

export function PlanScreen() {
	const { t } = useLocale();
	const month = useShownMonth();
	const summary = useMonth(month);
	useNeighbourMonths(summary);

	const unopened = summary?.opened === false ? summary.month : null;
	useEffect(() => {
		// The copies already show. If this write fails, the month's next one stores them.
		if (unopened)
			database()
				.write((writer) => openMonth(writer, unopened))
				.catch(() => {});
	}, [unopened]);

	const settings = (
		<IconButton
			icon="settings-outline"
			label={t('settings.title')}
			onPress={() => router.navigate('/settings')}
		/>
	);
	return (
		<Screen title={t('common.tabs.plan')} actions={settings}>
			<MonthStepper month={month} onChange={showMonth} />
			{summary && <MonthList summary={summary} />}
			<Touch
				aria-label={t('plan.addExpense')}
				onPress={() => router.navigate('/edit/expense')}
				className="absolute bottom-3 end-3 h-12 w-12 items-center justify-center rounded-full border border-brand bg-brand-wash active:opacity-60"
			>
				<Icon name="add" tone="brand" size={26} />
			</Touch>
		</Screen>
	);
}

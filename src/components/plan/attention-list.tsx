import { router } from 'expo-router';
import { useState } from 'react';

import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Box, Touch } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { concerns, type Concern } from '@/domain/attention';
import { ceilToUnit, floorToUnit } from '@/domain/money';
import type { MonthSummary } from '@/domain/month-summary';
import { useLocale } from '@/hooks/use-locale';
import type { Locale } from '@/i18n/locales';
import { showTransactions } from '@/store/transaction-filter';

import { ALARM_ICONS, alarmWords } from './status-words';

const SHOWN_AT_FIRST = 3;

type Entry = {
	icon: IconName;
	message: string;
	detail: string;
	action: 'adjust' | 'assign' | 'review';
	open: () => void;
};

function describe(locale: Locale, concern: Concern, summary: MonthSummary): Entry {
	const { t, amount, facts } = locale;
	const { month } = summary;
	switch (concern.kind) {
		case 'unassigned':
			return {
				icon: 'help-circle',
				message: t('plan.attention.unassigned', { count: concern.count }),
				detail: t('plan.attention.unassignedDetail', { amount: amount(concern.amount) }),
				action: 'assign',
				open: () => showTransactions({ month, expenseId: null }),
			};
		case 'pastSalary':
			return {
				icon: 'alert-circle',
				message: t('plan.attention.pastSalary', { amount: amount(concern.by) }),
				detail: t('plan.attention.pastSalaryDetail'),
				action: 'review',
				open: () => showTransactions({ month }),
			};
		case 'headingPastSalary':
			return {
				icon: 'trending-up',
				message: facts(t('plan.attention.headingPastSalary'), t('plan.attention.estimate')),
				detail: t('plan.attention.headingPastSalaryDetail', {
					amount: amount(ceilToUnit(concern.by)),
					daily: amount(floorToUnit(summary.safeToSpend?.perDay ?? 0)),
				}),
				action: 'review',
				open: () => router.navigate('/safe-to-spend'),
			};
		default:
			return {
				icon: ALARM_ICONS[concern.kind],
				...alarmWords(locale, concern.kind, concern.row, summary),
				action: 'adjust',
				open: () =>
					router.navigate({
						pathname: '/edit/move',
						params: { to: concern.row.expense.id },
					}),
			};
	}
}

function ConcernRow({ concern, summary }: { concern: Concern; summary: MonthSummary }) {
	const locale = useLocale();
	const { icon, message, detail, action, open } = describe(locale, concern, summary);
	const tone =
		concern.kind === 'unassigned' ? 'soft' : icon === 'alert-circle' ? 'over' : 'caution';
	return (
		<Touch
			onPress={open}
			className="flex-row items-center gap-2.5 border-b border-line px-gutter py-2.5 active:bg-band"
		>
			<Icon name={icon} tone={tone} />
			<Box className="flex-1">
				<Text size="small" weight="semibold" tone={tone === 'soft' ? 'ink' : tone}>
					{message}
				</Text>
				<Text size="small" tone="soft">
					{detail}
				</Text>
			</Box>
			<Text size="small" weight="semibold" tone="brand">
				{locale.t(`plan.attention.${action}`)}
			</Text>
		</Touch>
	);
}

export function AttentionList({ summary }: { summary: MonthSummary }) {
	const { t, amount } = useLocale();
	const [all, setAll] = useState(false);
	const found = concerns(summary);
	if (found.length === 0) {
		return (
			<Box className="flex-row items-center gap-2.5 border-t border-line px-gutter py-2.5">
				<Icon name="checkmark-circle" tone="good" />
				<Box className="flex-1">
					<Text size="small" weight="medium">
						{t('plan.attention.calm')}
					</Text>
					{summary.projected !== null && (
						<Text size="small" tone="soft">
							{t('plan.monthEnd', { amount: amount(ceilToUnit(summary.projected)) })}
						</Text>
					)}
				</Box>
			</Box>
		);
	}
	const hidden = found.length - SHOWN_AT_FIRST;
	return (
		<Box testID="attention">
			<Band title={t('plan.attention.title')} />
			{(all ? found : found.slice(0, SHOWN_AT_FIRST)).map((concern) => (
				<ConcernRow
					key={'row' in concern ? concern.row.expense.id : concern.kind}
					concern={concern}
					summary={summary}
				/>
			))}
			{hidden > 0 && (
				<Button
					small
					kind="link"
					label={
						all
							? t('plan.attention.fewer')
							: t('plan.attention.more', { number: String(hidden) })
					}
					onPress={() => setAll(!all)}
				/>
			)}
		</Box>
	);
}

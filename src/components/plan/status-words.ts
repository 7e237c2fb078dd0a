import type { IconName } from '@/components/ui/icon';
import { alarmOf, dailyAllowance, type ExpenseAlarm } from '@/domain/attention';
import type { BudgetState } from '@/domain/budget';
import { expectedEnd, type ExpenseStatus } from '@/domain/expense-status';
import { ceilToUnit } from '@/domain/money';
import type { MonthSummary } from '@/domain/month-summary';
import type { Locale } from '@/i18n/locales';

const STATE_TONES = { ok: 'good', approaching: 'caution', exceeded: 'over' } as const;
const STATE_ICONS = {
	ok: 'checkmark-circle',
	approaching: 'warning',
	exceeded: 'alert-circle',
} as const;
export const ALARM_ICONS = { ...STATE_ICONS, headingOver: 'trending-up' } as const;

export type Flag = { label: string; icon: IconName; tone: 'good' | 'caution' | 'over' | 'soft' };

/** "On track" is kept for rows where nothing else, such as a forecast, says otherwise. */
export const stateFlag = ({ t }: Locale, state: BudgetState, onTrack = false): Flag => ({
	label: t(`plan.state.${state === 'ok' && !onTrack ? 'within' : state}`),
	icon: STATE_ICONS[state],
	tone: STATE_TONES[state],
});

export const paidFlag = ({ t }: Locale): Flag => ({
	label: t('plan.state.paid'),
	icon: 'checkmark-done',
	tone: 'good',
});

/** The state and the pace, as the spec defines them. A paid bill keeps both, in a quiet tone. */
export function statusFlags(locale: Locale, row: ExpenseStatus, isOver: boolean): Flag[] {
	const { t } = locale;
	const headingOver = alarmOf(row) === 'headingOver';
	const flags: (Flag | false)[] = [
		row.quiet && row.actual === row.planned && paidFlag(locale),
		stateFlag(locale, row.state, !isOver && !headingOver && !row.aheadOfPace),
		row.aheadOfPace && {
			label: t('plan.aheadOfPace'),
			icon: 'speedometer-outline',
			tone: 'caution',
		},
		headingOver && { label: t('plan.likelyOver'), icon: 'trending-up', tone: 'caution' },
	];
	return flags
		.filter((flag) => flag !== false)
		.map((flag) => (row.quiet && flag.tone === 'caution' ? { ...flag, tone: 'soft' } : flag));
}

export const rowTone = (row: ExpenseStatus) => (row.quiet ? 'good' : STATE_TONES[row.state]);

export function leftOrOver(
	{ t, amount }: Locale,
	{ actual, planned }: Pick<ExpenseStatus, 'actual' | 'planned'>
): string {
	return t(actual > planned ? 'plan.over' : 'plan.left', {
		amount: amount(Math.abs(planned - actual)),
	});
}

/** A warning in words: what is wrong, and what would put it right. */
export function alarmWords(
	locale: Locale,
	kind: ExpenseAlarm,
	row: ExpenseStatus,
	summary: MonthSummary
) {
	const { t, amount, ordinal, facts } = locale;
	const planned = amount(row.planned);
	const daily = amount(dailyAllowance(row, summary));
	const message = t(`plan.attention.${kind}`, {
		name: row.expense.name,
		amount: amount(row.actual - row.planned),
	});
	if (kind === 'headingOver') {
		const detail =
			row.bill === 'due'
				? t('plan.attention.billHigher', {
						amount: amount(ceilToUnit(expectedEnd(row))),
						planned,
					})
				: t('plan.attention.passes', {
						planned,
						day: ordinal(row.forecast?.passesOn ?? summary.daysInMonth),
						daily,
					});
		return { message: facts(message, t('plan.attention.estimate')), detail };
	}
	const canPace = kind === 'approaching' && summary.phase === 'current' && row.bill === null;
	const detail = canPace
		? t('plan.attention.keepTo', { left: amount(row.planned - row.actual), daily })
		: t('plan.attention.spent', { actual: amount(row.actual), planned });
	return { message, detail };
}

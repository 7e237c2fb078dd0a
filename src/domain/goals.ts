import { BigNumber } from 'bignumber.js';

import type { Minor } from './money';
import type { Row } from './records';

export type Goal = Row<'goal'>;
export type Contribution = Row<'contribution'>;
export type GoalTerms = Pick<Goal, 'monthlyTarget' | 'horizonMonths' | 'scenarios'>;

export const DEFAULT_SCENARIOS: Goal['scenarios'] = [400, 700, 1000];
export const DEFAULT_HORIZON_MONTHS = 120;
/** The scenario that progress is measured against, and the one that every tier has. */
export const MIDDLE = 1;

// Left exact, a power of 600 has tens of thousands of digits.
const Decimal = BigNumber.clone({ DECIMAL_PLACES: 40, POW_PRECISION: 60 });

export type Estimate = { capital: Minor; monthlySaving: Minor };

/** `rate` is in hundredths of a percent a year. Null at 0, where no capital gives any income. */
export function estimate(monthlyTarget: Minor, rate: number, months: number): Estimate | null {
	if (rate === 0) return null;
	const yearly = new Decimal(rate).shiftedBy(-4);
	const monthly = yearly.div(12);
	const capital = new Decimal(monthlyTarget).times(12).div(yearly);
	const saving = capital.times(monthly).div(monthly.plus(1).pow(months).minus(1));
	return {
		capital: capital.integerValue().toNumber(),
		monthlySaving: saving.integerValue().toNumber(),
	};
}

export type GoalProgress = {
	contributed: Minor;
	capital: Minor | null;
	/** Rounded down, so that 100 always means achieved. */
	percent: number;
	status: Goal['status'];
};

/** Contributions count at face value, without growth. */
export function goalProgress(
	goal: GoalTerms & Pick<Goal, 'status'>,
	contributed: Minor
): GoalProgress {
	const capital =
		estimate(goal.monthlyTarget, goal.scenarios[MIDDLE], goal.horizonMonths)?.capital ?? null;
	const percent =
		capital === null
			? 0
			: Math.min(100, new Decimal(contributed).times(100).idiv(capital).toNumber());
	const standing = percent === 100 ? 'achieved' : 'active';
	return {
		contributed,
		capital,
		percent,
		status: goal.status === 'archived' ? 'archived' : standing,
	};
}

/** `6.25` for 625. */
export const formatRate = (rate: number): string => String(rate / 100);

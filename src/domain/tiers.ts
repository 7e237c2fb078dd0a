import type { Row, Tier } from './records';

export type Entitlement = Pick<Row<'entitlement'>, 'tier' | 'expiresAt' | 'lastCheckedAt'>;

const FREE_GOALS = 3;
const FREE_EXPORT_MONTHS = 3;
const GRACE = 3 * 24 * 60 * 60 * 1000;

export type Allowance = {
	/** How many goals may be out of the archive. */
	goals: number;
	dailyChart: boolean;
	/** Counting back from this month. Null is all history. */
	exportMonths: number | null;
	allScenarios: boolean;
};

/** The one place that decides what a tier unlocks. */
export function allowanceOf(tier: Tier): Allowance {
	const premium = tier === 'premium' || tier === 'bundle';
	return {
		goals: premium ? Infinity : FREE_GOALS,
		dailyChart: premium,
		exportMonths: premium ? null : FREE_EXPORT_MONTHS,
		allScenarios: tier === 'investment' || tier === 'bundle',
	};
}

/** A phone may be offline when its tier is renewed, so the tier outlasts its expiry by three days. */
export function tierAt({ tier, expiresAt }: Entitlement, now: number): Tier {
	return expiresAt === null || now <= expiresAt + GRACE ? tier : 'free';
}

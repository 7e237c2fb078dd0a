import { type Minor, sum } from './money';

export type ForecastInput = {
	planned: Minor;
	daysInMonth: number;
	/** Daily totals from day 1 to today. */
	spent: readonly Minor[];
	/** Up to six earlier months of daily totals, oldest first. */
	history: readonly (readonly Minor[])[];
};

export type Forecast = {
	/** Heading over the budget, or already over it. Implies `projected > planned`. */
	warn: boolean;
	/**
	 * The month's likely total, never below what is spent. Null while there is too little evidence,
	 * unless the budget is already passed: then it is what is spent.
	 */
	projected: Minor | null;
	/** The likely day of passing the budget. Set exactly when `warn` holds and it is not yet passed. */
	passesOn: number | null;
};

const BILL_DAYS = 2;
const EVIDENCE_DAYS = 4;

const spendingDays = (days: readonly Minor[]) => days.filter((amount) => amount > 0).length;

function stillToCome({ daysInMonth, spent, history }: ForecastInput): number | null {
	const today = spent.length;
	if (today >= daysInMonth) return 0;
	const total = sum(spent);
	const months = history.filter((days) => sum(days) > 0);
	if (months.length === 0) {
		return spendingDays(spent) < EVIDENCE_DAYS ? null : (total / today) * (daysInMonth - today);
	}
	const rests = months.map((days) =>
		spendingDays(days) <= BILL_DAYS ? Math.max(0, sum(days) - total) : sum(days.slice(today))
	);
	return sum(rests) / rests.length;
}

export function forecast(input: ForecastInput): Forecast {
	const { planned, daysInMonth, spent } = input;
	const total = sum(spent);
	const rest = stillToCome(input);
	const projected = rest === null ? null : total + Math.max(0, Math.round(rest));
	if (total > planned) return { warn: true, projected: projected ?? total, passesOn: null };
	if (projected === null || projected <= planned || spendingDays(spent) === 0) {
		return { warn: false, projected, passesOn: null };
	}
	const daysToGo = ((planned - total) / (projected - total)) * (daysInMonth - spent.length);
	return { warn: true, projected, passesOn: spent.length + Math.floor(daysToGo) + 1 };
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';

import { readMonth } from '@/db/month-records';
import { DEFAULT_SETTINGS } from '@/db/users';
import { monthOf, shiftMonth, type Day, type Month } from '@/domain/calendar';
import { summariseMonth, type MonthSummary } from '@/domain/month-summary';
import { useClock } from '@/store/clock';
import { useDatabase } from '@/store/database';
import { queries } from '@/store/queries';

import { useIsShown } from './use-is-shown';
import { readOptions } from './use-read';
import { useSettings } from './use-settings';
import { useToday } from './use-today';

export type OpenableMonth = MonthSummary & { opened: boolean };

const monthOptions = (month: Month, today: Day, thresholdPct: number) =>
	readOptions(['month', month, today, thresholdPct], async (db): Promise<OpenableMonth> => {
		const records = await readMonth(db, month, monthOf(today));
		return { ...summariseMonth(records, today, thresholdPct), opened: records.opened };
	});

/** While another month loads this is still the last one, so read its own `month`. */
export function useMonth(month: Month): OpenableMonth | undefined {
	const options = monthOptions(month, useToday(), useSettings().warnThresholdPct);
	return useQuery({ ...options, subscribed: useIsShown(), placeholderData: keepPreviousData })
		.data;
}

/** Up to date, and shared with `useMonth`, so a screen shown next has nothing left to read. */
export function fetchMonth(month: Month): Promise<MonthSummary> {
	const { warnThresholdPct } = useDatabase.getState().user ?? DEFAULT_SETTINGS;
	return queries.fetchQuery(monthOptions(month, useClock.getState().today, warnThresholdPct));
}

/** As it stood when the form opened. */
export function useMonthOnce(month: Month): MonthSummary | undefined {
	return useQuery({
		queryKey: [useId()],
		queryFn: () => fetchMonth(month),
		staleTime: 'static',
		gcTime: 0,
	}).data;
}

/** Reads the months on either side once the screen is at rest, so that stepping only has to draw. */
export function useNeighbourMonths(summary: MonthSummary | undefined): void {
	useEffect(() => {
		if (!summary) return undefined;
		const timer = setTimeout(() => {
			for (const step of [-1, 1]) fetchMonth(shiftMonth(summary.month, step)).catch(() => {});
		}, 400);
		return () => clearTimeout(timer);
	}, [summary]);
}

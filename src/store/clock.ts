import { AppState } from 'react-native';
import { create } from 'zustand';

import { monthOf, toDay, type Day, type Month } from '@/domain/calendar';

type Clock = {
	today: Day;
	/** The month that Plan shows. Null follows the calendar. */
	chosenMonth: Month | null;
};

export const useClock = create<Clock>(() => ({ today: toDay(new Date()), chosenMonth: null }));

export function showMonth(month: Month): void {
	useClock.setState(({ today }) => ({ chosenMonth: month === monthOf(today) ? null : month }));
}

/** Polls, since a timer set for midnight would miss a sleep, a flight or a changed clock. */
export function watchDate(): () => void {
	const update = () => useClock.setState({ today: toDay(new Date()) });
	const timer = setInterval(update, 5_000);
	const subscription = AppState.addEventListener('change', update);
	update();
	return () => {
		clearInterval(timer);
		subscription.remove();
	};
}

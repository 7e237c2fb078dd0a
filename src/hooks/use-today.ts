import { monthOf, type Day, type Month } from '@/domain/calendar';
import { useClock } from '@/store/clock';

export const useToday = (): Day => useClock((clock) => clock.today);

/** The month that Plan shows, and that the editors opened from it work on. */
export const useShownMonth = (): Month =>
	useClock((clock) => clock.chosenMonth ?? monthOf(clock.today));

import { getDaysInMonth, lightFormat, parseISO } from 'date-fns';

/** `2027-01` */
export type Month = string;
/** `2027-01-06` */
export type Day = string;
/** `2027-01-06T18:30:00` on the user's wall clock, so it stays in its month when the phone travels. */
export type LocalTime = string;

export const toDay = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd');
export const toLocalTime = (date: Date): LocalTime => lightFormat(date, "yyyy-MM-dd'T'HH:mm:ss");
export const toDate = (when: Month | Day | LocalTime): Date => parseISO(when);

export const monthOf = (when: Day | LocalTime): Month => when.slice(0, 7);
export const dayOf = (when: LocalTime): Day => when.slice(0, 10);
export const dayNumber = (when: Day | LocalTime): number => Number(when.slice(8, 10));
export const dayIn = (month: Month, day: number): Day => `${month}-${String(day).padStart(2, '0')}`;

const firstOf = (month: Month, later = 0) =>
	new Date(Number(month.slice(0, 4)), Number(month.slice(5)) - 1 + later);
export const daysIn = (month: Month): number => getDaysInMonth(firstOf(month));

export function shiftMonth(month: Month, by: number): Month {
	const first = firstOf(month, by);
	return `${first.getFullYear()}-${String(first.getMonth() + 1).padStart(2, '0')}`;
}

/** `count` months, oldest first, ending with `last`. */
export function monthsUpTo(last: Month, count: number): Month[] {
	return Array.from({ length: count }, (_, index) => shiftMonth(last, index - count + 1));
}

/** 0 on payday itself. */
export function daysToPayday(today: Day, salaryDay: number): number {
	const day = dayNumber(today);
	return salaryDay - day + (day > salaryDay ? daysIn(monthOf(today)) : 0);
}

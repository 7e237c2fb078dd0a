import { isExists, startOfDay } from 'date-fns';

import { toDay, type Day } from '../calendar';
import type { Span } from './reading';
import { is, isAny, isMoment, isPadding, neighbour, skip, type Token } from './token';

export type Moment = {
	date: Day | null;
	time: string | null;
	otherDate: Day | null;
	sure: boolean;
	span: Span | null;
};

const DAY_MS = 24 * 60 * 60 * 1000;
const RECENT_DAYS = 14;
const YEAR_DAYS = 366;
/** `02/10/27` does not mean the year 2002. */
const CREDIBLE_DAYS = 10 * YEAR_DAYS;
const EARLIEST_YEAR = 2000;

function readTime({ key }: Token): [hours: number, minutes: number] {
	const [, digits = '0', minutes = '0'] = /^(\d+)(?:[:.](\d\d))?/.exec(key) ?? [];
	const hours = Number(digits);
	if (hours > 12 || /\d$/.test(key)) return [hours, Number(minutes)];
	return [(hours % 12) + (/p|\d ?م/.test(key) ? 12 : 0), Number(minutes)];
}

/** Every real day, at most 24 hours ahead, that the digits can mean. The most recent is first. */
function readings(key: string, now: Date, [hours, minutes]: [number, number]) {
	const [a = '', b = '', c] = key.split(/[^\d?]+/);
	const inYears = (years: number[], month: string, day: string) =>
		years
			.filter(
				(year) => year >= EARLIEST_YEAR && isExists(year, Number(month) - 1, Number(day))
			)
			.map((year) => new Date(year, Number(month) - 1, Number(day), hours, minutes))
			.filter((date) => date.getTime() - now.getTime() <= DAY_MS)
			.slice(0, 1);
	const written = (year: string) => [Number(year.length === 2 ? `20${year}` : year)];
	const latest = [1, 0, -1].map((shift) => now.getFullYear() + shift);

	if (c === undefined) return { usual: inYears(latest, b, a), monthFirst: inYears(latest, a, b) };
	if (a === '?') return { usual: inYears(latest, b, c), monthFirst: [] };
	const usual = [...inYears(written(c), b, a), ...inYears(written(a), b, c)];
	return {
		usual: usual.sort((one, other) => other.getTime() - one.getTime()),
		monthFirst: inYears(written(c), a, b),
	};
}

function choose(key: string, now: Date, time: [number, number]) {
	const { usual, monthFirst } = readings(key, now, time);
	const today = startOfDay(now).getTime();
	const age = (date: Date) => Math.round((today - startOfDay(date).getTime()) / DAY_MS);
	const [likely, swapped] = [usual[0], monthFirst[0]];
	const onlyWithin = (days: number) =>
		likely && swapped && age(swapped) <= days && age(likely) > days;
	const swap = onlyWithin(RECENT_DAYS) || onlyWithin(CREDIBLE_DAYS);
	const best = swap ? swapped : (likely ?? swapped);
	if (!best) return null;
	const other = [...usual, ...monthFirst]
		.filter((date) => date.getTime() !== best.getTime())
		.filter((date) => age(date) < YEAR_DAYS)
		.sort((one, another) => another.getTime() - one.getTime())[0];
	return {
		date: toDay(best),
		otherDate: other ? toDay(other) : null,
		sure: !swap && age(best) < YEAR_DAYS,
	};
}

/** How much a date looks like the transaction's; 0 for due dates and account numbers. */
function standing(tokens: Token[], index: number): number {
	const token = tokens[index];
	if (token?.type !== 'date') return 0;
	const isLink = (t: Token) => isPadding(t) || isAny(t, ['with', 'inside', 'at', 'when', 'to']);
	const label = skip(tokens, index - 1, -1, (t) => isLink(t) && !is(t, 'deadline'));
	if (isAny(tokens[label], ['deadline', 'notice'])) return 0;
	const before = neighbour(tokens, index, -1);
	const timed = isMoment(tokens[label]) || isMoment(tokens[skip(tokens, index + 1, 1, isLink)]);
	const labelled = isAny(before, ['when', 'inside', 'with']);
	if (!timed && isAny(before, ['account', 'reference', 'bill']) && !labelled) return 0;
	const yearless = /^\d+.\d+$/.test(token.key);

	if (token.aside && !timed) return 0;
	return 1 + (yearless ? 0 : 2) + (timed ? 2 : 0) + (labelled ? 1 : 0);
}

export function findMoment(tokens: Token[], now: Date): Moment {
	let index = -1;
	let best = 0;
	tokens.forEach((_, at) => {
		const score = standing(tokens, at);
		if (score > best) [index, best] = [at, score];
	});
	const token = tokens[index];
	const isTime = (candidate: Token) => candidate.type === 'time';
	const clock = tokens.slice(Math.max(0, index - 3)).find(isTime) ?? tokens.find(isTime);
	const time = clock && readTime(clock);
	const chosen = token && choose(token.key, now, time ?? [0, 0]);
	return {
		date: chosen?.date ?? null,
		time: time?.map((part) => String(part).padStart(2, '0')).join(':') ?? null,
		otherDate: chosen?.otherDate ?? null,
		sure: !token || (chosen?.sure ?? false),
		span: token ? { start: token.start, end: token.end } : null,
	};
}

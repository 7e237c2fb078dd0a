import { dayOf, type Day, type LocalTime } from '../calendar';
import type { Span } from './reading';
import { is, isAny, isMoment, isPadding, neighbour, skip, type Token } from './token';

export type Moment = {
	date: Day | null;
	time: string | null;
	otherDate: Day | null;
	sure: boolean;
	span: Span | null;
};

const DAY_MINUTES = 24 * 60;
const DAY_MS = DAY_MINUTES * 60 * 1000;
const RECENT_DAYS = 14;
const YEAR_DAYS = 366;
/** `02/10/27` does not mean the year 2002. */
const CREDIBLE_DAYS = 10 * YEAR_DAYS;
const EARLIEST_YEAR = 2000;

const twoDigits = (part: number) => String(part).padStart(2, '0');

function readTime({ key }: Token): [hours: number, minutes: number] {
	const [, digits = '0', minutes = '0'] = /^(\d+)(?:[:.](\d\d))?/.exec(key) ?? [];
	const hours = Number(digits);
	if (hours > 12 || /\d$/.test(key)) return [hours, Number(minutes)];
	return [(hours % 12) + (/p|\d ?م/.test(key) ? 12 : 0), Number(minutes)];
}

/** A wall-clock time as days since 1970, which compares and subtracts with no time zone. */
export const toDays = (time: LocalTime): number => Date.parse(`${time}Z`) / DAY_MS;
const dayText = (days: number): Day => dayOf(new Date(days * DAY_MS).toISOString());
const recentFirst = (one: number, other: number) => other - one;

/** Every real day up to `last` that the digits can mean. */
function readings(key: string, last: number) {
	const [a = '', b = '', c] = key.split(/[^\d?]+/);
	const inYear = (written: string | number, month: string, day: string): number[] => {
		const year = Number(String(written).length === 2 ? `20${written}` : written);
		const date = new Date(Date.UTC(year, Number(month) - 1, Number(day)));
		const exists = date.getUTCMonth() === Number(month) - 1 && date.getUTCFullYear() === year;
		const days = date.getTime() / DAY_MS;
		return year >= EARLIEST_YEAR && exists && days <= last ? [days] : [];
	};
	const latest = (month: string, day: string) => {
		const year = new Date(last * DAY_MS).getUTCFullYear();
		return [...inYear(year, month, day), ...inYear(year - 1, month, day)].slice(0, 1);
	};

	if (c === undefined) return { usual: latest(b, a), monthFirst: latest(a, b) };
	if (a === '?') return { usual: latest(b, c), monthFirst: [] };
	const usual = inYear(c, b, a)
		.concat(inYear(a, b, c))
		.sort(recentFirst);
	return { usual, monthFirst: inYear(c, a, b) };
}

function choose(key: string, now: number, [hours, minutes]: [number, number]) {
	const ahead = Math.round(now * DAY_MINUTES) + DAY_MINUTES - (hours * 60 + minutes);
	const { usual, monthFirst } = readings(key, Math.floor(ahead / DAY_MINUTES));
	const age = (days: number) => Math.floor(now) - days;
	const [likely, swapped] = [usual[0], monthFirst[0]];
	const onlyWithin = (days: number) =>
		likely && swapped && age(swapped) <= days && age(likely) > days;
	const swap = onlyWithin(RECENT_DAYS) || onlyWithin(CREDIBLE_DAYS);
	const best = swap ? swapped : (likely ?? swapped);
	if (!best) return null;
	const other = usual
		.concat(monthFirst)
		.sort(recentFirst)
		.find((days) => days !== best && age(days) < YEAR_DAYS);
	return {
		date: dayText(best),
		otherDate: other ? dayText(other) : null,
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

export function findMoment(tokens: Token[], now: number): Moment {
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
		time: time?.map(twoDigits).join(':') ?? null,
		otherDate: chosen?.otherDate ?? null,
		sure: !token || (chosen?.sure ?? false),
		span: token ? { start: token.start, end: token.end } : null,
	};
}

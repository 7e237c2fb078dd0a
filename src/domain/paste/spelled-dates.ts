import { isAny, isMoment, mergeRuns, neighbour, skip, type Token } from './token';

const isJoint = ({ key, type }: Token) =>
	type !== 'line' && /^(?:[-/,.'،]|st|nd|rd|th|of)$/.test(key);

/** Two digits after `5 Jan` are a year when joined to it, or when no currency claims them. */
function isYear(tokens: Token[], index: number): boolean {
	const [token, next] = [tokens[index], tokens[index + 1]];
	if (token?.type !== 'number' || !/^(?:20)?\d\d$/.test(token.key)) return false;
	if (token.glued || isMoment(next)) return true;
	return !next?.meaning?.currencies.length || tokens[index + 2]?.type === 'number';
}

/** `24/7`, `7-11` and `at 1/2 Cafe` are parts of names. */
function isFalseDate(tokens: Token[], index: number): boolean {
	const [token, after] = [tokens[index], tokens[index + 1]];
	if (token?.type !== 'date' || token.key.length > 4 || isMoment(after)) return false;
	const before = neighbour(tokens, index, -1);
	if (/^(?:24\/7|7-11)$/.test(token.key)) return !isAny(before, ['when', 'with', 'inside']);
	return isAny(before, ['at', 'merchant']) && after?.type === 'word' && !after.meaning;
}

/** `05.01` and `20270105` are dates only after a word that says so. */
function labelledDate(tokens: Token[], index: number): string | undefined {
	const token = tokens[index];
	const match =
		token?.type === 'number' && /^(?:(20\d\d)([01]\d)|([0-3]\d)\.)([0-3]\d)$/.exec(token.key);
	if (!match || !/^(?:on|am|le|date|.{0,2}تاريخ)$/.test(neighbour(tokens, index, -1)?.key ?? ''))
		return undefined;
	return match.slice(1).filter(Boolean).join('/');
}

/** `5-Jan-27`, `05JAN27`, `Jan 5th, 2027` and `5 يناير`, keyed `2027/1/5` or `?/1/5`. */
function spelledDate(tokens: Token[], index: number): { key: string; last: number } | undefined {
	const first = tokens[index];
	if (first?.type !== 'number' && !first?.meaning?.month) return undefined;
	const second = skip(tokens, index + 1, 1, isJoint);
	const [day, name] = first.type === 'number' ? [first, tokens[second]] : [tokens[second], first];
	const month = name?.meaning?.month;
	// `Jan 5,2027` arrives as one number.
	const [, digits, gluedYear] =
		(month && /^([0-3]?\d)(?:,(20\d\d))?$/.exec(day?.key ?? '')) || [];
	if (!digits) return undefined;
	const third = skip(tokens, second + 1, 1, isJoint);
	const year =
		!gluedYear && isYear(tokens, third) ? tokens[third]?.key.padStart(4, '20') : undefined;
	return { key: `${gluedYear ?? year ?? '?'}/${month}/${digits}`, last: year ? third : second };
}

/** Settles which tokens are dates, where the digits alone do not show it. */
export function joinDates(tokens: Token[]): Token[] {
	return mergeRuns(tokens, (first, index) => {
		if (first.type !== 'date' && first.type !== 'number' && !first.meaning?.month) return index;
		if (isFalseDate(tokens, index)) first.type = 'word';
		const spelled = spelledDate(tokens, index);
		const key = spelled?.key ?? labelledDate(tokens, index);
		if (key) Object.assign(first, { type: 'date', key, meaning: null });
		return spelled?.last ?? index;
	});
}

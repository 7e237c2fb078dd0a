import { isMoment, joined, skip, type Token } from './token';

const isJoint = ({ key, type }: Token) =>
	type !== 'line' && /^(?:[-/,.'،]|st|nd|rd|th|of)$/.test(key);
const isDay = (token: Token | undefined): token is Token =>
	token?.type === 'number' && /^[0-3]?\d$/.test(token.key);

/** Two digits after `5 Jan` are a year when joined to it, or when no currency claims them. */
function isYear(tokens: Token[], index: number): boolean {
	const [token, next] = [tokens[index], tokens[index + 1]];
	if (token?.type !== 'number' || !/^(?:20)?\d\d$/.test(token.key)) return false;
	if (token.glued || isMoment(next)) return true;
	return !next?.meaning?.currencies.length || tokens[index + 2]?.type === 'number';
}

/** Joins `5-Jan-27`, `05JAN27`, `Jan 5th, 2027` and `5 يناير` into dates keyed `2027/1/5` or `?/1/5`. */
export function joinSpelledDates(tokens: Token[]): Token[] {
	const result: Token[] = [];
	let taken = 0;
	tokens.forEach((first, index) => {
		if (index < taken) return;
		const mayStart = first.type === 'number' || first.meaning?.month;
		const second = mayStart ? skip(tokens, index + 1, 1, isJoint) : index;
		const [day, name] = isDay(first) ? [first, tokens[second]] : [tokens[second], first];
		const month = name?.meaning?.month;
		if (!month || !day) return void result.push(first);

		// `Jan 5,2027` arrives as one number.
		const [, dayOnly, gluedYear] = /^([0-3]?\d)(?:,(20\d\d))?$/.exec(day.key) ?? [];
		if (!dayOnly) return void result.push(first);
		const third = skip(tokens, second + 1, 1, isJoint);
		const year = !gluedYear && isYear(tokens, third) ? tokens[third] : undefined;
		const digits = gluedYear ?? year?.key.padStart(4, '20') ?? '?';
		const last = year ?? tokens[second] ?? first;
		result.push(
			joined(first, last, {
				type: 'date',
				key: `${digits}/${month}/${dayOnly}`,
				meaning: null,
			})
		);
		taken = (year ? third : second) + 1;
	});
	return result;
}

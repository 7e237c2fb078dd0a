import { givesCode } from './codes';
import {
	endsLine,
	endsSentence,
	is,
	isAny,
	isDigits,
	isMoment,
	MONEY_LABELS,
	OPERATIONS,
	PARTY_LABELS,
	PREPOSITIONS,
	skip,
	type Role,
	type Token,
} from './token';

/** How plainly the text breaks before a token. */
export const BREAK = { none: 0, heading: 1, value: 2, sentence: 3, line: 4, gap: 5 };

/** A place where a message could start. It `opens` if it reads like a message's first words. */
export type Cut = { index: number; strength: number; opens: boolean };

const OPENERS: Role[] = [...OPERATIONS, 'greeting', 'code', 'notice'];
const FIELD_LABELS: Role[] = [
	...PREPOSITIONS,
	...PARTY_LABELS,
	...MONEY_LABELS,
	'subject',
	'when',
	'field',
	'reference',
];
const HEADING_WORDS: Role[] = [...OPENERS, 'channel', 'filler', 'verb', 'yours', 'cash', 'account'];
/** No heading or sentence is longer, and the bound keeps splitting linear. */
const REACH = 40;

function breakBefore(tokens: Token[], index: number): number {
	const [before, token] = [tokens[index - 1], tokens[index]];
	if (!before || endsSentence(token)) return BREAK.none;
	if (before.type === 'gap' || before.type === 'line') return BREAK[before.type];
	if (before.type === 'stop') return BREAK.sentence;
	if (/^[,،:]$/.test(before.key) || /^[a-z]/.test(token?.raw ?? '')) return BREAK.none;
	if ((isMoment(before) || before.money) && token?.type !== 'sign' && !isMoment(token))
		return BREAK.value;
	const startsHeading =
		(isAny(token, HEADING_WORDS) || is(token, 'maybeCode')) && token?.key.length !== 1;
	return startsHeading && !isAny(before, HEADING_WORDS) ? BREAK.heading : BREAK.none;
}

/** The tokens from `index` to the next break that is as plain, within one sentence. */
export function stretch(tokens: Token[], index: number): Token[] {
	const strength = Math.min(breakBefore(tokens, index), BREAK.sentence);
	let end = index + 1;
	while (end < index + REACH && tokens[end] && breakBefore(tokens, end) < strength) end++;
	return tokens.slice(index, end);
}

export function isField(tokens: Token[], index: number): boolean {
	const [first, second] = [tokens[index], tokens[index + 1]];
	// `From HSBC: …` and `Amount of SAR 50 was…` only look like fields.
	if (is(first, 'from') && tokens[index + 2]?.key === ':') return false;
	if (is(first, 'amount') && second?.key === 'of') return false;
	if (is(first, 'transaction') && second?.key === ':') return true;
	const value = tokens[skip(tokens, index + 1, 1, ({ type }) => type === 'sign')];
	if (is(first, 'bill') && (value?.type === 'number' || (value?.money && second?.key === ':')))
		return true;
	if (is(first, 'account') && second?.key === ':' && (isDigits(value) || is(value, 'channel')))
		return true;
	return isAny(first, FIELD_LABELS) && !isAny(first, OPENERS) && !is(first, 'smallPrint');
}

export function opensMessage(tokens: Token[], index: number): boolean {
	if (isField(tokens, index)) return false;
	const words = stretch(tokens, index);
	if (words.some((_, offset) => givesCode(tokens, index + offset))) return true;
	const opener = words.findIndex((token) => isAny(token, OPENERS));
	if (opener < 0 || words.slice(0, opener).some((token) => is(token, 'advert'))) return false;
	// Small print has no end of its own when the next message is run on to it.
	return !words[opener]?.aside || breakBefore(tokens, index) < BREAK.sentence;
}

const isFact = (token: Token) => isMoment(token) || !!token.money || token.aside;

/** Where the line starts, if it holds only a name and this sum: `Starbucks 23 SAR`. */
function noteStart(tokens: Token[], sum: number): number | undefined {
	const start = skip(tokens, sum - 1, -1, ({ type, meaning }) => type === 'word' && !meaning) + 1;
	return start < sum && endsLine(tokens[start - 1]) && endsLine(tokens[sum + 1])
		? start
		: undefined;
}

/** Two sums written in the same way, as in a list, start two messages without any heading. */
function listCut(tokens: Token[], one: number, other: number): Cut | undefined {
	if (!tokens[one]?.money || !tokens[other]?.money) return undefined;
	const isListed = is(tokens[one + 1], 'at') && is(tokens[other + 1], 'at');
	const start = noteStart(tokens, one) === undefined ? undefined : noteStart(tokens, other);
	const index = start ?? (isListed ? other : undefined);
	return index === undefined ? undefined : { index, strength: BREAK.line, opens: true };
}

/** The best place for a message to start after one index, and at or before another. */
export function bestCut(tokens: Token[], after: number, upTo: number): Cut | undefined {
	let opening: Cut | undefined;
	let plain: Cut | undefined;
	const isUndated = (token: Token) => !endsLine(token) && token.type !== 'date';
	let dated = tokens[skip(tokens, after, -1, isUndated)]?.type === 'date';
	for (let index = after + 1; index <= upTo; index++) {
		// A date opens a message only if the one before has had its own.
		const strength =
			isMoment(tokens[index]) && !dated ? BREAK.none : breakBefore(tokens, index);
		dated ||= tokens[index]?.type === 'date';
		if (strength > (opening?.strength ?? 0) && opensMessage(tokens, index)) {
			opening = { index, strength, opens: true };
		}
		if (strength >= (plain?.strength ?? BREAK.sentence))
			plain = { index, strength, opens: false };
	}
	if (!opening)
		return (
			(plain && tokens[upTo + 1]?.meaning ? undefined : listCut(tokens, after, upTo)) ?? plain
		);
	if (!plain) return opening;
	if (plain.index < opening.index) {
		// The bank's name may stand between an empty line and the heading.
		const isTitle =
			plain.strength === BREAK.gap &&
			!isField(tokens, plain.index) &&
			!tokens.slice(plain.index, opening.index).some(isFact);
		return isTitle ? { ...plain, opens: true } : opening;
	}
	// A word such as `payment` inside a line yields to a later line that is a whole message.
	const line = stretch(tokens, plain.index);
	const isWhole =
		line.some(({ money }) => money) && line.some((token) => isAny(token, PARTY_LABELS));
	return opening.strength < BREAK.sentence && (isWhole || plain.strength === BREAK.gap)
		? plain
		: opening;
}

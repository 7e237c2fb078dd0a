import { givesCode } from './codes';
import { isPrincipal } from './purposes';
import {
	endsSentence,
	is,
	isAny,
	isMoment,
	OPERATIONS,
	PREPOSITIONS,
	skip,
	type Role,
	type Token,
} from './token';

/** How plainly the text breaks before a token. */
const BREAK = { none: 0, heading: 1, value: 2, sentence: 3, line: 4, gap: 5 };

const OPENERS: Role[] = [...OPERATIONS, 'greeting', 'code'];
const FIELD_LABELS: Role[] = [
	...PREPOSITIONS,
	'merchant',
	'payee',
	'sender',
	'subject',
	'when',
	'field',
	'reference',
	'balance',
	'fee',
	'rate',
	'total',
	'reward',
];
const PARTY_LABELS: Role[] = ['at', 'merchant', 'payee', 'sender', 'from', 'to'];
const HEADING_WORDS: Role[] = ['channel', 'filler', 'verb', 'yours', 'cash', 'account'];
/** No heading or sentence is longer, and the bound keeps splitting linear. */
const REACH = 40;

function breakBefore(tokens: Token[], index: number): number {
	const [before, token] = [tokens[index - 1], tokens[index]];
	if (!before || endsSentence(token)) return BREAK.none;
	if (before.type === 'gap' || before.type === 'line') return BREAK[before.type];
	if (before.type === 'stop') return BREAK.sentence;
	if ((isMoment(before) || before.money) && token?.type === 'word') return BREAK.value;
	const isHeadingWord = (t: Token | undefined) => isAny(t, HEADING_WORDS) || isAny(t, OPENERS);
	return isHeadingWord(token) && !isHeadingWord(before) ? BREAK.heading : BREAK.none;
}

/** The tokens from `index` to the next break that is as plain, within one sentence. */
function stretch(tokens: Token[], index: number): Token[] {
	const strength = Math.min(breakBefore(tokens, index), BREAK.sentence);
	let end = index + 1;
	while (end < index + REACH && tokens[end] && breakBefore(tokens, end) < strength) end++;
	return tokens.slice(index, end);
}

function opensMessage(tokens: Token[], index: number): boolean {
	const first = tokens[index];
	if (isAny(first, FIELD_LABELS) && !isAny(first, OPENERS) && !is(tokens[index + 1], 'bank')) {
		// `From HSBC: …` is the only opening that looks like a field.
		if (!is(first, 'from') || tokens[index + 2]?.key !== ':') return false;
	}
	const value = tokens[skip(tokens, index + 1, 1, ({ type }) => type === 'sign')];
	if (is(first, 'bill') && value?.type === 'number') return false;
	const words = stretch(tokens, index);
	const opener = words.findIndex((token) => isAny(token, OPENERS));
	if (opener < 0 || words.slice(0, opener + 1).some((token) => is(token, 'advert'))) return false;
	return !words[opener]?.aside || givesCode(tokens, index + opener);
}

/** The best place for a message to start after one sum or code, and at or before the next. */
function bestCut(tokens: Token[], after: number, upTo: number) {
	let opening: { index: number; strength: number } | undefined;
	let plain: typeof opening;
	for (let index = after + 1; index <= upTo; index++) {
		const strength = breakBefore(tokens, index);
		if (strength > (opening?.strength ?? 0) && opensMessage(tokens, index))
			opening = { index, strength };
		if (strength >= (plain?.strength ?? BREAK.sentence)) plain = { index, strength };
	}
	// The bank's name may stand between an empty line and the heading.
	const isTitle =
		plain?.strength === BREAK.gap &&
		opening &&
		plain.index < opening.index &&
		!tokens
			.slice(plain.index, opening.index)
			.some(
				(token) =>
					isMoment(token) || token.money || token.aside || isAny(token, PARTY_LABELS)
			);
	if (
		opening &&
		!(
			plain &&
			plain.strength > BREAK.sentence &&
			opening.strength < BREAK.sentence &&
			plain.index > opening.index
		)
	)
		return { ...(isTitle && plain ? plain : opening), opens: true };
	return plain && { ...plain, opens: false };
}

/** A part that names a party or a time can stand as a message. */
const standsAlone = (part: Token[]) =>
	part.some(
		(token, index) =>
			isMoment(token) ||
			(isAny(token, PARTY_LABELS) &&
				!token.aside &&
				!isAny(part[index + 1], ['yours', 'account']))
	);

function startsNewMessage(
	tokens: Token[],
	start: number,
	sum: number | undefined,
	anchor: number,
	next: number,
	cut: NonNullable<ReturnType<typeof bestCut>>
): boolean {
	const earlier = tokens.slice(Math.max(start, cut.index - 2 * REACH), cut.index);
	const later = tokens.slice(cut.index, Math.min(next, anchor + REACH));
	const sentence = tokens.slice(skip(tokens, anchor, -1, (t) => !endsSentence(t)) + 1, anchor);
	if (
		sentence.some((token) => is(token, 'advert') || is(token, 'notice')) &&
		!(
			cut.opens &&
			cut.strength >= BREAK.line &&
			!sentence.some((token) => is(token, 'advert')) &&
			cut.strength === BREAK.gap
		)
	)
		return false;
	const [before, money] = [tokens[sum ?? -1]?.money, tokens[anchor]?.money];

	if (!money) {
		// A code after a purchase's fields is that purchase's code, unless it opens a sentence.
		if (!before)
			return cut.opens && cut.strength >= BREAK.line && stretch(tokens, cut.index).length > 4;
		const finished = earlier.some(
			(token) => isMoment(token) || token.money?.purpose === 'balance'
		);
		const isSentence = stretch(tokens, cut.index).length > 4;
		const followed =
			tokens[next]?.money && !tokens.slice(anchor, next).some(({ type }) => type === 'gap');
		if (cut.strength === BREAK.gap) return finished || isSentence || !!followed;
		return (
			cut.opens &&
			(cut.strength === BREAK.line
				? isSentence || (finished && !!followed)
				: finished && isSentence)
		);
	}
	if (!before) {
		const warned = earlier.some(({ aside, type }) => aside || type === 'stop');
		return (
			cut.opens &&
			standsAlone(later) &&
			(cut.strength === BREAK.gap ||
				(cut.strength === BREAK.line && (warned || stretch(tokens, cut.index).length > 6)))
		);
	}
	const restates = before.decimal === money.decimal || before.currency !== money.currency;
	if (cut.opens && cut.strength >= BREAK.line && !restates) return true;
	if (cut.opens)
		return standsAlone(later) && (standsAlone(earlier) || cut.strength === BREAK.gap);
	const ownLine = cut.strength === BREAK.gap ? later : stretch(tokens, cut.index);
	return (
		standsAlone(earlier) &&
		standsAlone(ownLine) &&
		!(restates && is(tokens[cut.index], 'amount') && before.currency !== money.currency)
	);
}

/** Each message has one sum of its own, or a code; the text is cut between those. */
export function splitBurst(tokens: Token[]): Token[][] {
	const anchors = tokens.flatMap((token, index) =>
		(isPrincipal(token) && (token.money?.currency || token.money?.purpose === 'amount')) ||
		givesCode(tokens, index)
			? [index]
			: []
	);
	const messages: Token[][] = [];
	let start = 0;
	let sum: number | undefined;
	anchors.forEach((anchor, order) => {
		const previous = anchors[order - 1];
		const cut = previous === undefined ? undefined : bestCut(tokens, previous, anchor);
		if (
			cut &&
			startsNewMessage(tokens, start, sum, anchor, anchors[order + 1] ?? tokens.length, cut)
		) {
			messages.push(tokens.slice(start, cut.index));
			start = cut.index;
			sum = undefined;
		}
		if (tokens[anchor]?.money) sum ??= anchor;
	});
	messages.push(tokens.slice(start));
	return messages;
}

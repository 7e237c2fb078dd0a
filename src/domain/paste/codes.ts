import { endsLine, is, isAny, neighbour, skip, type Role, type Token } from './token';

const NAMES_OTHER_DIGITS: Role[] = [
	'account',
	'reference',
	'channel',
	'smallPrint',
	'to',
	'with',
	'bill',
];
const CODE_WORDS: Role[] = ['code', 'maybeCode'];
const BETWEEN_NAME_AND_CODE: Role[] = ['filler', 'purchase', 'payment', 'channel'];
/** A code may stand a whole sentence away from its name. */
const REACH = 30;

function looksLikeCode(tokens: Token[], index: number): boolean {
	if (tokens[index]?.type !== 'number') return false;
	const text = tokens
		.slice(index, index + 3)
		.map(({ key }) => key)
		.join(' ');
	return /^(?:\d{4,8}|\d{3}(?: -)? \d{3})(?: |$)/.test(text);
}

function isCodeDigits(tokens: Token[], index: number): boolean {
	if (!looksLikeCode(tokens, index) || tokens[index - 1]?.key === '(') return false;
	return (
		is(tokens[index - 1], 'verb') || !isAny(neighbour(tokens, index, -1), NAMES_OTHER_DIGITS)
	);
}

/** Whether a one-time code is given here, and not just warned about. */
export function givesCode(tokens: Token[], index: number): boolean {
	const token = tokens[index];
	if (!isAny(token, CODE_WORDS)) return false;
	const isLink = (t: Token) =>
		t.type === 'sign' || t.key === 'as' || isAny(t, BETWEEN_NAME_AND_CODE);
	const next = skip(tokens, index + 1, 1, isLink);
	const ofCard =
		is(tokens[next - 1], 'channel') && !isAny(tokens[index + 1], ['purchase', 'payment']);
	if (looksLikeCode(tokens, next) && !ofCard) return true;

	// `123456 is your code`
	const digits = skip(tokens, index - 1, -1, ({ type }) => type === 'word');
	if (/^(?:is|as|هو|ist)$/.test(tokens[digits + 1]?.key ?? '') && isCodeDigits(tokens, digits))
		return true;
	if (token?.aside) return false;

	// `The code for your purchase at Noon is 123456`
	for (let far = index + 1; far < index + REACH && tokens[far]?.type !== 'stop'; far++) {
		const before = tokens[far - 1];
		const announced =
			is(before, 'filler') ||
			(is(token, 'code') && (before?.key === ':' || endsLine(before)));
		if (announced && isCodeDigits(tokens, far)) return true;
	}
	return false;
}

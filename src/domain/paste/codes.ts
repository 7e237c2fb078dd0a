import { endsSentence, is, isAny, neighbour, skip, type Role, type Token } from './token';

const NAMES_OTHER_DIGITS: Role[] = [
	'account',
	'reference',
	'channel',
	'smallPrint',
	'to',
	'with',
	'bill',
];
/** A code may stand a whole sentence away from its name. */
const REACH = 30;

function isCodeDigits(tokens: Token[], index: number): boolean {
	const token = tokens[index];
	if (token?.type !== 'number' || !/^\d{4,8}$/.test(token.key)) return false;
	const before = tokens[index - 1];
	return is(before, 'verb') || !isAny(neighbour(tokens, index, -1), NAMES_OTHER_DIGITS);
}

/** Whether a one-time code is given here, and not just warned about. */
export function givesCode(tokens: Token[], index: number): boolean {
	const token = tokens[index];
	if (!isAny(token, ['code', 'maybeCode'])) return false;
	const isLink = (t: Token) =>
		t.type === 'sign' || isAny(t, ['filler', 'yours']) || t.key === 'as';
	if (isCodeDigits(tokens, skip(tokens, index + 1, 1, isLink))) return true;
	const digits = skip(tokens, index - 1, -1, (t) => t.type === 'word');
	if (/^(?:is|as|هو|ist)$/.test(tokens[digits + 1]?.key ?? '') && isCodeDigits(tokens, digits)) {
		return true;
	}
	if (token?.aside) return false;
	for (let next = index + 1; next < index + REACH && tokens[next]; next++) {
		const before = tokens[next - 1];
		const announced = before?.key === ':' || is(before, 'filler') || endsSentence(before);
		if (isCodeDigits(tokens, next) && (is(token, 'code') ? announced : is(before, 'filler')))
			return true;
		if (tokens[next]?.type === 'stop') break;
	}
	return false;
}

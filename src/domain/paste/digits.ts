import {
	endsLine,
	isAny,
	MONEY_LABELS,
	neighbour,
	OPERATIONS,
	type Role,
	type Token,
} from './token';
import { WORDLIKE_CURRENCIES } from './vocabulary/currencies';

/** A number, with the index of its first and last token. */
export type Digits = { first: number; last: number; text: string; doubtful: boolean };

export const BEFORE_MONEY: Role[] = [...MONEY_LABELS, ...OPERATIONS, 'with'];
const MULTIPLIER = /^(?:k|m|mn|million|lakh|lakhs|lac|crore|الف|الاف|مليون)$/;

export const hasDecimals = (text: string) => /[.,٫]\d{1,3}$/.test(text);

export function isCurrency(tokens: Token[], index: number): boolean {
	const token = tokens[index];
	const code = token?.meaning?.currencies[0];
	if (!token || !code) return false;
	if (WORDLIKE_CURRENCIES.includes(token.key.toUpperCase()) && token.raw !== code) return false;
	// Inside a reference such as `7KD204`.
	const after = tokens[index + 1];
	const enclosed = token.glued && tokens[index - 1]?.type === 'number' && after?.glued;
	return !(enclosed && token.type === 'word' && after.type === 'number' && token.raw < '\u0621');
}

/** Takes in `.35` and `1 250,50`, which the scanner leaves in pieces. */
export function digitsAt(tokens: Token[], first: number): Digits | null {
	const before = tokens[first - 1];
	const token = tokens[first];
	const after = tokens[first + 1];
	const isPoint = token?.key === '.' || token?.key === '٫';
	if (isPoint && after?.glued && after.type === 'number') {
		if (token.glued && before?.type === 'number') return null;
		// `SAR.35` may be an abbreviation's dot, and `SAR.35.50` must be.
		const abbreviated = token.glued && before?.type === 'word';
		if (abbreviated && !isCurrency(tokens, first - 1)) return null;
		const isFraction = /^\d{1,3}$/.test(after.raw) && !abbreviated;
		const doubtful = abbreviated && /^\d\d$/.test(after.raw);
		return { first, last: first + 1, text: `${isFraction ? '.' : ''}${after.raw}`, doubtful };
	}
	// Chat apps write bold text as `*SAR 45*`.
	if (
		token?.type === 'masked' &&
		/^\d+\*+$/.test(token.key) &&
		before?.glued &&
		tokens[first - 2]?.key.startsWith('*')
	) {
		return { first, last: first, text: token.key.replaceAll('*', ''), doubtful: false };
	}
	if (token?.type !== 'number') return null;
	const digits = { first, last: first, text: token.raw, doubtful: false };
	if (after?.type !== 'number') return digits;
	const label = neighbour(tokens, first, -1);
	const mayGroup = endsLine(label) || isCurrency(tokens, first - 1) || isAny(label, BEFORE_MONEY);
	while (mayGroup && /^[1-9]\d{0,2}(?: \d{3}){0,2}$/.test(digits.text)) {
		const next = tokens[digits.last + 1];
		if (next?.type !== 'number' || !/^\d{3}(?:[.,٫]\d\d?)?$/.test(next.raw)) break;
		digits.text += ` ${next.raw}`;
		digits.last++;
		digits.doubtful = !hasDecimals(next.raw);
	}
	return digits;
}

/** `12. 50`, `Shop 1 250`, `1O0` and `5k`: the digits may be only a part of the amount. */
export function mayBePart(tokens: Token[], { first, last, text }: Digits): boolean {
	const [before, after] = [tokens[first - 1], tokens[last + 1]];
	const isMark = (token: Token | undefined) => /^[.,٫٬]$/.test(token?.key ?? '');
	const isShort = (token: Token | undefined) => /^\d{1,3}$/.test(token?.key ?? '');
	if (isShort(before) && /^\d{3}(?!\d)/.test(text)) return true;
	if (isMark(before) && isShort(tokens[first - 2])) return true;
	if (isMark(after) && tokens[last + 2]?.type === 'number' && !hasDecimals(text)) return true;
	return !!after && (MULTIPLIER.test(after.key) || (after.glued && /^[oil]+$/.test(after.key)));
}

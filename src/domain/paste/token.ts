import type { Span } from './reading';
import type { CUES } from './vocabulary/cues';
import type { LABELS } from './vocabulary/labels';

export type Role = keyof typeof LABELS | keyof typeof CUES;

/** What the vocabulary knows of a word or phrase. */
export type Meaning = { roles: Role[]; currencies: string[]; month: number | null };

export type Money = {
	/** Null when the digits are no amount, such as `1.2.3`. */
	decimal: string | null;
	currency: string | null;
	/** The digits or the currency could be read another way. */
	doubtful: boolean;
	sign: '+' | '-' | null;
	purpose: 'amount' | 'unlabelled' | 'total' | 'fee' | 'balance' | 'rate' | 'reward';
};

export type Token = Span & {
	/** `masked` is `*1234` or `XX12`; `stop` ends a sentence; `gap` is an empty line. */
	type:
		| 'word'
		| 'sign'
		| 'number'
		| 'masked'
		| 'date'
		| 'time'
		| 'money'
		| 'stop'
		| 'line'
		| 'gap';
	/** As written, in Latin digits. */
	raw: string;
	/** Folded, for looking up. A date's key is its digits, such as `26/11/21` or `2026/1/5`. */
	key: string;
	/** No space stands before it. */
	glued: boolean;
	meaning: Meaning | null;
	money: Money | null;
	/** Part of the bank's small print. */
	aside: boolean;
};

/** The tokens from `from` up to, but without, `to`. */
export type Range = { from: number; to: number };

export const OPERATIONS: readonly Role[] = [
	'purchase',
	'outgoing',
	'withdrawal',
	'bill',
	'payment',
	'transfer',
	'transaction',
	'incoming',
	'salary',
	'refund',
	'declined',
	'ownAccounts',
];
export const MONEY_LABELS: readonly Role[] = ['amount', 'balance', 'fee', 'rate', 'total'];
export const PARTY_LABELS: readonly Role[] = ['at', 'merchant', 'payee', 'sender', 'from', 'to'];
export const PREPOSITIONS: readonly Role[] = ['at', 'from', 'to', 'inside', 'with', 'via'];

export function is(token: Token | undefined, role: Role): boolean {
	return token?.meaning?.roles.includes(role) ?? false;
}

export function isAny(token: Token | undefined, roles: readonly Role[]): boolean {
	if (!token?.meaning) return false;
	for (const role of token.meaning.roles) if (roles.includes(role)) return true;
	return false;
}

/** True past either end of the text too. */
export function endsLine(token: Token | undefined): boolean {
	return !token || token.type === 'line' || token.type === 'gap';
}

export const endsSentence = (token: Token | undefined) => endsLine(token) || token?.type === 'stop';
export const isMoment = (token: Token | undefined) =>
	token?.type === 'date' || token?.type === 'time';
export const isDigits = (token: Token | undefined) =>
	token?.type === 'number' || token?.type === 'masked';
export const isArabic = (token: Token | undefined) => /^[\u0600-\u06ff]/.test(token?.key ?? '');

/** Labels stand close to their values; a bound on every search keeps the reader linear. */
const REACH = 8;

/** The index of the first token from `from` on that is not skipped, looking forward or back. */
export function skip(
	tokens: Token[],
	from: number,
	step: 1 | -1,
	skipped: (token: Token) => boolean
): number {
	let index = from;
	for (let token = tokens[index]; token && skipped(token); token = tokens[index]) {
		if (Math.abs(index - from) === REACH) break;
		index += step;
	}
	return index;
}

export const isPadding = (token: Token) => token.type === 'sign' || is(token, 'filler');

/** The nearest token before or after `index` that is neither punctuation nor a filler word. */
export function neighbour(tokens: Token[], index: number, step: 1 | -1): Token | undefined {
	return tokens[skip(tokens, index + step, step, (t) => isPadding(t) && !is(t, 'at'))];
}

/** The digits of a card or an account. */
export function namesAccount(tokens: Token[], index: number): boolean {
	const type = tokens[index]?.type;
	if (type !== 'number') return type === 'masked';
	const label = tokens[skip(tokens, index - 1, -1, (t) => isPadding(t) || is(t, 'reference'))];
	return isAny(label, ['account', 'channel']);
}

/**
 * Walks the tokens, letting each take in those up to the index that `merge` returns. `merge` may
 * change the token that it is given, which then stands for the whole run.
 */
export function mergeRuns(
	tokens: Token[],
	merge: (first: Token, index: number) => number
): Token[] {
	const runs: Token[] = [];
	for (let index = 0, first = tokens[0]; first; first = tokens[++index]) {
		index = merge(first, index);
		first.end = tokens[index]?.end ?? first.end;
		runs.push(first);
	}
	return runs;
}

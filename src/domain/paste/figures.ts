import { readDecimal } from './decimal';
import {
	endsLine,
	is,
	isAny,
	isPadding,
	joined,
	neighbour,
	OPERATIONS,
	skip,
	type Money,
	type Role,
	type Token,
} from './token';
import { WORDLIKE_CURRENCIES } from './vocabulary/currencies';

/** A number, with the index of its first and last token. */
type Digits = { first: number; last: number; text: string; doubtful: boolean };

const NAMES_MONEY: Role[] = ['amount', 'balance', 'fee', 'total'];
const NAMES_DIGITS: Role[] = ['account', 'reference', 'channel', 'code', 'maybeCode'];
const BEFORE_MONEY: Role[] = [...NAMES_MONEY, ...OPERATIONS, 'with'];
const MULTIPLIER = /^(?:k|m|mn|million|lakh|lakhs|lac|crore|الف|الاف|مليون)$/;
const BETWEEN = /^[-−–+:)*~=]+$/;

const hasDecimals = (text: string) => /[.,٫]\d{1,3}$/.test(text);

function isCurrency(tokens: Token[], index: number): boolean {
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
function digitsAt(tokens: Token[], first: number): Digits | null {
	const [before, token, after] = [tokens[first - 1], tokens[first], tokens[first + 1]];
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
	if (token?.type !== 'number') return null;
	const digits = { first, last: first, text: token.raw, doubtful: false };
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

const digitsAfter = (tokens: Token[], currency: number) =>
	digitsAt(
		tokens,
		skip(tokens, currency + 1, 1, ({ key }) => BETWEEN.test(key))
	);

/** In `card 1234 SAR 50` and `50 SAR 1234 mada`, how much each side looks like the money. */
function pull(tokens: Token[], digits: Digits, touchesCurrency: boolean): number {
	const label = neighbour(tokens, digits.first, -1);
	return (
		(hasDecimals(digits.text) ? 4 : 0) +
		(touchesCurrency ? 2 : 0) +
		(isAny(label, BEFORE_MONEY) ? 3 : 0) -
		(isAny(label, NAMES_DIGITS) ? 6 : 0)
	);
}

/** Whether the currency after a number is that number's, and not the next one's. */
function claimsCurrency(tokens: Token[], digits: Digits, currency: number): boolean {
	if (!isCurrency(tokens, currency)) return false;
	const rival = digitsAfter(tokens, currency);
	if (!rival) return true;
	if (isCurrency(tokens, rival.last + 1) && !digitsAfter(tokens, rival.last + 1)) return true;
	const touches = (index: number) => tokens[index]?.glued ?? false;
	return pull(tokens, digits, touches(currency)) > pull(tokens, rival, touches(rival.first));
}

/** `Amount: 50` and `debited by 50.00` are money; `card 1234` and `call 920000` are not. */
function isBareMoney(tokens: Token[], { first, last, text }: Digits): boolean {
	const [token, after] = [tokens[first], tokens[last + 1]];
	if (token?.aside || after?.key === '%' || (after?.glued && after.type === 'word')) return false;
	const index = skip(tokens, first - 1, -1, isPadding);
	const label = tokens[index];
	if (isAny(label, NAMES_MONEY)) return text.length < 7 || hasDecimals(text);
	if (isAny(label, NAMES_DIGITS) || is(label, 'when')) return false;
	if (/[.,٫]\d\d$/.test(text))
		return !(token?.glued && tokens[first - 1]?.type === 'word') || !!label?.meaning;
	const cue = is(label, 'with') ? tokens[index - 1] : label;
	return isAny(cue, ['purchase', 'outgoing', 'payment', 'refund', 'incoming']) && text.length < 7;
}

function moneyToken(tokens: Token[], digits: Digits, currency: number | null, home: string) {
	const from = Math.min(digits.first, currency ?? Infinity);
	const to = Math.max(digits.last, currency ?? 0);
	const [first, last, after] = [tokens[from], tokens[to], tokens[digits.last + 1]];
	if (!first || !last) return null;
	const codes = (currency !== null && tokens[currency]?.meaning?.currencies) || [];
	const code = codes.includes(home) ? home : (codes[0] ?? null);
	const { decimal, doubtful } = readDecimal(digits.text, code ?? home);
	const signs = [tokens[digits.first - 1], tokens[from - 1]].map((token) => token?.key);
	// `12. 50`, `1 250` after a name, and `1O0`: the number may be only a part of the amount.
	const broken =
		(from === digits.first &&
			/^\d{1,3}$/.test(tokens[from - 1]?.raw ?? '') &&
			/^\d{3}\b/.test(digits.text)) ||
		(to === digits.last &&
			after?.glued &&
			/^[.,٫٬]$/.test(after.key) &&
			tokens[to + 2]?.type === 'number' &&
			!/\.\d/.test(digits.text)) ||
		(to === digits.last && after?.glued && /^[oil]+$/.test(after.key));
	const money: Money = {
		decimal,
		currency: code,
		doubtful: doubtful || digits.doubtful || !!broken || MULTIPLIER.test(after?.key ?? ''),
		sign: signs.includes('+') ? '+' : signs.includes('-') ? '-' : null,
		purpose: 'unlabelled',
	};
	return { token: joined(first, last, { type: 'money', meaning: null, money }), to };
}

function moneyAt(tokens: Token[], index: number, home: string) {
	if (isCurrency(tokens, index)) {
		const digits = digitsAfter(tokens, index);
		// `$20 USD` names its currency twice, and the code says more.
		const twice =
			digits &&
			tokens[index]?.type === 'sign' &&
			isCurrency(tokens, digits.last + 1) &&
			!digitsAfter(tokens, digits.last + 1);
		return digits && moneyToken(tokens, digits, twice ? digits.last + 1 : index, home);
	}
	const digits = digitsAt(tokens, index);
	if (!digits) return null;
	const currency = skip(tokens, digits.last + 1, 1, ({ key, glued }) => glued && key === '-');
	if (claimsCurrency(tokens, digits, currency)) return moneyToken(tokens, digits, currency, home);
	return isBareMoney(tokens, digits) ? moneyToken(tokens, digits, null, home) : null;
}

/** Makes one token of each sum of money. */
export function joinMoney(tokens: Token[], home: string): Token[] {
	const result: Token[] = [];
	let taken = 0;
	tokens.forEach((token, index) => {
		if (index < taken) return;
		const found = moneyAt(tokens, index, home);
		if (found) taken = found.to + 1;
		result.push(found?.token ?? token);
	});
	return result;
}

import { readDecimal } from './decimal';
import { BEFORE_MONEY, digitsAt, hasDecimals, isCurrency, mayBePart, type Digits } from './digits';
import {
	is,
	isAny,
	isPadding,
	mergeRuns,
	MONEY_LABELS,
	neighbour,
	skip,
	type Money,
	type Role,
	type Token,
} from './token';

const NAMES_DIGITS: Role[] = ['account', 'yours', 'reference', 'channel', 'code', 'maybeCode'];
const BETWEEN = /^[-−–+:)*~=]+$/;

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
	if (after?.key === '%' || is(after, 'reward') || (after?.glued && after.type === 'word'))
		return false;
	const index = skip(tokens, first - 1, -1, isPadding);
	const label = tokens[index];
	if (isAny(label, MONEY_LABELS)) return text.length < 7 || hasDecimals(text);
	if (isAny(label, NAMES_DIGITS) || is(label, 'when')) return false;
	if (/[.,٫]\d\d$/.test(text))
		return !(token?.glued && tokens[first - 1]?.type === 'word') || !!label?.meaning;
	const cue = is(label, 'with') ? tokens[index - 1] : label;
	return isAny(cue, ['purchase', 'outgoing', 'payment', 'refund', 'incoming']) && text.length < 7;
}

/** Statements write `CR` and `DR` where others write a sign. */
function signOf(before: (Token | undefined)[], after: Token | undefined): Money['sign'] {
	const suffix = is(after, 'balance') || is(after, 'account') ? '' : (after?.key ?? '');
	if (before.some((token) => token?.key === '+') || suffix === 'cr') return '+';
	return before.some((token) => token?.key === '-') || suffix === 'dr' ? '-' : null;
}

/** The digits at `index` or after the currency there, and where their currency stands. */
function figureAt(tokens: Token[], index: number): { digits: Digits; currency?: number } | null {
	if (isCurrency(tokens, index)) {
		const digits = digitsAfter(tokens, index);
		if (!digits) return null;
		// `$20 CAD` names its currency twice, and the code says more.
		const code = digits.last + 1;
		const twice =
			tokens[index]?.type === 'sign' &&
			isCurrency(tokens, code) &&
			!digitsAfter(tokens, code);
		return { digits, currency: twice ? code : index };
	}
	const digits = digitsAt(tokens, index);
	if (!digits) return null;
	const currency = skip(tokens, digits.last + 1, 1, ({ key, glued }) => glued && key === '-');
	if (claimsCurrency(tokens, digits, currency)) return { digits, currency };
	return isBareMoney(tokens, digits) ? { digits } : null;
}

/** Makes one token of each sum of money. */
export function joinMoney(tokens: Token[], home: string): Token[] {
	return mergeRuns(tokens, (first, index) => {
		if (first.type === 'word' && !first.meaning?.currencies.length) return index;
		const figure = figureAt(tokens, index);
		if (!figure) return index;
		const { digits, currency } = figure;
		const last = Math.max(digits.last, currency ?? 0);
		const codes = tokens[currency ?? -1]?.meaning?.currencies ?? [];
		const code = codes.includes(home) ? home : (codes[0] ?? null);
		const { decimal, doubtful } = readDecimal(digits.text, code ?? home);
		first.money = {
			decimal,
			currency: code,
			doubtful: doubtful || digits.doubtful || mayBePart(tokens, digits),
			sign: signOf([tokens[digits.first - 1], tokens[index - 1]], tokens[last + 1]),
			purpose: 'unlabelled',
		};
		first.type = 'money';
		first.meaning = null;
		return last;
	});
}

import {
	endsLine,
	endsSentence,
	is,
	isAny,
	neighbour,
	OPERATIONS,
	skip,
	type Money,
	type Token,
} from './token';

type Purpose = Money['purpose'];

/** Where labels pile up, as in `total fee amount`, the earliest of these decides. */
const PRECEDENCE = ['rate', 'balance', 'fee', 'reward', 'total', 'amount'] as const;

const purposeOf = (token: Token | undefined) =>
	token?.meaning ? PRECEDENCE.find((role) => is(token, role)) : undefined;

/** `SAR 900 is your balance`, `SAR 5 fee`: a label after the money, with no value of its own. */
function trailingPurpose(tokens: Token[], index: number): Purpose | undefined {
	const isLink = (token: Token) =>
		is(token, 'filler') || is(token, 'yours') || token.key === 'as';
	const label = skip(tokens, index + 1, 1, isLink);
	const purpose = purposeOf(tokens[label]);
	if (!purpose || purpose === 'amount' || purpose === 'total') return undefined;
	const next =
		tokens[skip(tokens, label, 1, (t) => !endsSentence(t) && !t.money && t.key !== ',')];
	return next?.money || tokens[label + 1]?.key === ':' ? undefined : purpose;
}

/** Says of each sum of money what it is, from the labels since the last sum or sentence. */
export function markPurposes(tokens: Token[]): Token[] {
	let pending: (typeof PRECEDENCE)[number] | undefined;
	let labelIndex = 0;
	tokens.forEach((token, index) => {
		const purpose = purposeOf(token);
		const near = index - labelIndex <= 2;
		if (token.money) {
			const before = neighbour(tokens, index, -1);
			// A bracket restates the sum before it in another currency.
			const restated = tokens[index - 1]?.key === '(' ? before?.money?.purpose : undefined;
			token.money.purpose =
				pending ??
				restated ??
				trailingPurpose(tokens, index) ??
				(isAny(before, OPERATIONS) || is(before, 'with') ? 'amount' : 'unlabelled');
			pending = undefined;
		} else if (purpose) {
			// `from your balance` names the source of the money, not the next sum.
			const before = tokens[skip(tokens, index - 1, -1, (t) => is(t, 'yours'))];
			if (
				purpose === 'balance' &&
				isAny(before, ['from', 'to']) &&
				tokens[index + 1]?.key !== ':'
			)
				return;
			const outranked =
				pending && near && PRECEDENCE.indexOf(pending) < PRECEDENCE.indexOf(purpose);
			if (!outranked) pending = purpose;
			labelIndex = index;
		} else if (endsSentence(token)) {
			const valueOnNextLine = endsLine(token) && near && tokens[index + 1]?.money;
			if (!valueOnNextLine) pending = undefined;
		} else if (isAny(token, OPERATIONS) && !near && pending !== 'balance') {
			pending = undefined;
		} else if (
			isAny(token, ['purchase', 'outgoing', 'incoming', 'refund']) &&
			index - labelIndex > 3
		) {
			pending = undefined;
		}
	});
	return tokens;
}

/** A sum that could be the transaction's own. */
export function isPrincipal({ money }: Token): boolean {
	return money?.purpose === 'amount' || money?.purpose === 'unlabelled';
}

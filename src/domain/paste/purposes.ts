import {
	endsLine,
	endsSentence,
	is,
	isAny,
	neighbour,
	OPERATIONS,
	skip,
	type Money,
	type Role,
	type Token,
} from './token';

/** Where labels pile up, as in `total fee amount`, the earliest of these decides. */
const PRECEDENCE = ['rate', 'balance', 'fee', 'reward', 'total', 'amount'] as const;
const MOVEMENTS: Role[] = ['purchase', 'outgoing', 'incoming', 'refund', 'withdrawal'];
const NEAR = 2;

/** A label that waits for its sum. */
type Label = { purpose: (typeof PRECEDENCE)[number]; index: number };

const purposeOf = (token: Token | undefined) =>
	token?.meaning ? PRECEDENCE.find((role) => is(token, role)) : undefined;
const nextSum = (tokens: Token[], from: number) =>
	skip(tokens, from, 1, (token) => !endsSentence(token) && !token.money && token.key !== ',');

/** `SAR 900 is your balance`, `SAR 5 fee`: a label after the money, with no value of its own. */
function trailingPurpose(tokens: Token[], index: number): Money['purpose'] | undefined {
	const isLink = (token: Token) =>
		is(token, 'filler') || is(token, 'yours') || token.key === 'as';
	const label = skip(tokens, index + 1, 1, isLink);
	const purpose = purposeOf(tokens[label]);
	if (!purpose || purpose === 'amount' || purpose === 'total') return undefined;
	const hasOwn = tokens[nextSum(tokens, label)]?.money || tokens[label + 1]?.key === ':';
	return hasOwn ? undefined : purpose;
}

/** `Your balance after a purchase of SAR 45 is SAR 900`: the label is for the second sum. */
function interrupts(tokens: Token[], index: number, label: Label): boolean {
	if (label.purpose !== 'balance') return false;
	const cue = skip(tokens, index - 1, -1, (t) => is(t, 'filler') || isAny(t, ['amount', 'with']));
	if (cue <= label.index || !isAny(tokens[cue], OPERATIONS)) return false;
	const next = nextSum(tokens, index + 1);
	return (
		tokens[index - 1]?.key === 'of' || (!!tokens[next]?.money && is(tokens[next - 1], 'filler'))
	);
}

function isStillWaiting(tokens: Token[], index: number, label: Label): boolean {
	const token = tokens[index];
	const near = index - label.index <= NEAR;
	// `at NEW BALANCE for SAR 300`, or that name at the end of its line.
	const inName = () =>
		isAny(
			tokens[
				skip(
					tokens,
					label.index - 1,
					-1,
					(t) => !isAny(t, ['at', 'merchant']) && (t.type === 'word' || t.key === ':')
				)
			],
			['at', 'merchant']
		);
	if (endsSentence(token))
		return endsLine(token) && near && !!tokens[index + 1]?.money && !inName();
	if (near && is(token, 'with') && tokens[index + 1]?.money) return !inName();
	if (near || !isAny(token, OPERATIONS)) return true;
	return (
		label.purpose === 'balance' && (!isAny(token, MOVEMENTS) || index - label.index <= 2 * NEAR)
	);
}

function unlabelledPurpose(tokens: Token[], index: number): Money['purpose'] {
	const before = neighbour(tokens, index, -1);
	// A bracket restates the sum before it in another currency.
	if (tokens[index - 1]?.key === '(' && before?.money) return before.money.purpose;
	const introduced = isAny(before, OPERATIONS) || is(before, 'with');
	return trailingPurpose(tokens, index) ?? (introduced ? 'amount' : 'unlabelled');
}

/** Says of each sum of money what it is, from the labels since the last sum or sentence. */
export function markPurposes(tokens: Token[]): Token[] {
	let label: Label | undefined;
	tokens.forEach((token, index) => {
		const purpose = purposeOf(token);
		if (token.money) {
			const interrupted = label && interrupts(tokens, index, label);
			token.money.purpose = interrupted
				? 'amount'
				: (label?.purpose ?? unlabelledPurpose(tokens, index));
			label = interrupted ? { purpose: 'balance', index } : undefined;
		} else if (purpose) {
			// `from your balance` names the source of the money, not the next sum.
			const before = tokens[skip(tokens, index - 1, -1, (word) => is(word, 'yours'))];
			if (purpose === 'balance' && isAny(before, ['from', 'to'])) return;
			const piled = label && index - label.index <= NEAR ? label.purpose : purpose;
			label = {
				purpose: PRECEDENCE.find((one) => one === piled || one === purpose) ?? purpose,
				index,
			};
		} else if (label && !isStillWaiting(tokens, index, label)) {
			label = undefined;
		}
	});
	return tokens;
}

/** A sum that could be the transaction's own. */
export function isPrincipal({ money, aside }: Token): boolean {
	return !aside && (money?.purpose === 'amount' || money?.purpose === 'unlabelled');
}

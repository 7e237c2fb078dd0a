import { isPrincipal } from './purposes';
import { endsSentence, is, isAny, neighbour, skip, type Money, type Token } from './token';

export type Amount = { index: number; sure: boolean };
type Sum = Money & { index: number; token: Token };

/** Whether such a token stands before `index`, since the last sum or sentence. */
function follows(tokens: Token[], index: number, isSought: (token?: Token) => boolean): boolean {
	const isOther = (token: Token) => !isSought(token) && !endsSentence(token) && !token.money;
	return isSought(tokens[skip(tokens, index - 1, -1, isOther)]);
}

/** With no plain amount, the message is about a total, a fee or a reward. */
function lastResort(tokens: Token[], sums: Sum[]): Amount | null {
	const only =
		sums.find(({ purpose }) => purpose === 'total') ??
		sums.find(({ purpose }) => purpose === 'fee' || purpose === 'reward');
	if (only) return { index: only.index, sure: !only.doubtful };
	// In `at NEW BALANCE SAR 300`, the label may be a word of the name.
	const named = sums.find(({ index }) =>
		follows(tokens, index, (t) => isAny(t, ['at', 'merchant']))
	);
	return named ? { index: named.index, sure: false } : null;
}

/** What a foreign amount cost. A local sum that nothing ties to it may be the balance. */
function localValue(tokens: Token[], sums: Sum[], foreign: Sum, home: string): Amount | null {
	const later = sums.filter(({ currency, index }) => currency === home && index > foreign.index);
	const local =
		later.find(({ token }) => isPrincipal(token)) ??
		later.find(({ purpose }) => purpose === 'total');
	if (!local) return null;
	const verb = tokens[skip(tokens, local.index + 1, 1, (token) => is(token, 'verb'))];
	const tied =
		local.purpose !== 'unlabelled' ||
		isAny(verb, ['outgoing', 'purchase']) ||
		neighbour(tokens, local.index, -1) === foreign.token;
	return { index: local.index, sure: tied && !local.doubtful };
}

/** Finds the transaction's own sum: its value in the home currency, if the message gives one. */
export function findAmount(tokens: Token[], home: string): Amount | null {
	const sums: Sum[] = [];
	tokens.forEach((token, index) => {
		if (token.money && !token.aside) sums.push({ ...token.money, index, token });
	});
	const principals = sums.filter(({ token }) => isPrincipal(token));
	const priced = principals.filter(({ currency, purpose }) => currency || purpose === 'amount');
	const first = priced.find(({ currency }) => currency) ?? priced[0] ?? principals[0];
	if (!first) return lastResort(tokens, sums);
	const local =
		first.currency && first.currency !== home && localValue(tokens, sums, first, home);
	if (local) return local;

	const rivals = priced.filter(
		({ currency, decimal, index }) =>
			(currency ?? first.currency) === first.currency &&
			decimal !== first.decimal &&
			!follows(tokens, index, (token) => is(token, 'deadline') || is(token, 'advert'))
	);
	const chosen = [first, ...rivals].find(({ purpose }) => purpose === 'amount') ?? first;
	const contested =
		chosen !== first ||
		rivals.some(
			({ purpose, index }) => purpose === chosen.purpose || is(tokens[index + 1], 'at')
		);
	const guessed = !chosen.currency && chosen.purpose !== 'amount';
	const zero = Number(chosen.decimal) === 0;
	return { index: chosen.index, sure: !(chosen.doubtful || contested || guessed || zero) };
}

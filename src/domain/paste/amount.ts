import { isPrincipal } from './purposes';
import { endsSentence, is, isAny, neighbour, skip, type Token } from './token';

export type Amount = { index: number; sure: boolean };

/** In `at NEW BALANCE SAR 300`, the label is a word of the name. */
function followsName(tokens: Token[], index: number): boolean {
	const isLabel = (token: Token | undefined) => isAny(token, ['at', 'merchant']);
	const inName = (token: Token) =>
		!isLabel(token) && !endsSentence(token) && (token.type === 'word' || token.type === 'sign');
	return isLabel(tokens[skip(tokens, index - 1, -1, inName)]);
}

/** Finds the transaction's own sum: its value in the home currency, if the message gives one. */
export function findAmount(tokens: Token[], home: string): Amount | null {
	const sums = tokens.flatMap((token, index) =>
		token.money ? [{ ...token.money, index, principal: isPrincipal(token), token }] : []
	);
	const stated = sums.filter(({ token }) => !token.aside);
	const principals = (stated.length > 0 ? stated : sums).filter(({ principal }) => principal);
	const priced = principals.filter(({ currency, purpose }) => currency || purpose === 'amount');
	const main = priced.find(({ currency }) => currency) ?? priced[0] ?? principals[0];

	if (!main) {
		const only =
			sums.find(({ purpose }) => purpose === 'total') ??
			sums.find(({ purpose }) => purpose === 'fee' || purpose === 'reward');
		if (only) return { index: only.index, sure: !only.doubtful };
		const named = sums.find(({ index }) => followsName(tokens, index));
		return named ? { index: named.index, sure: false } : null;
	}

	if (main.currency && main.currency !== home) {
		const later = stated.filter(
			({ currency, index }) => currency === home && index > main.index
		);
		const local =
			later.find(({ principal }) => principal) ??
			later.find(({ purpose }) => purpose === 'total');
		if (local) {
			const before = neighbour(tokens, local.index, -1);
			const tied =
				before === main.token || is(before, 'amount') || local.purpose === 'amount';
			if (tied || local.purpose === 'total')
				return { index: local.index, sure: !local.doubtful };
			return { index: local.index, sure: false };
		}
	}

	const rivals = priced.filter(
		({ currency, decimal }) =>
			(currency ?? main.currency) === main.currency && decimal !== main.decimal
	);
	const labelled =
		main.purpose === 'amount' ? main : rivals.find(({ purpose }) => purpose === 'amount');
	const chosen = labelled ?? main;
	const contested =
		chosen !== main ||
		rivals.some(({ purpose, index }) => purpose === chosen.purpose && !inAdvert(tokens, index));
	const guessed = !chosen.currency && chosen.purpose !== 'amount';
	const zero = Number(chosen.decimal) === 0;
	return { index: chosen.index, sure: !(chosen.doubtful || contested || guessed || zero) };
}

function inAdvert(tokens: Token[], index: number): boolean {
	const isPlain = (token: Token) => !endsSentence(token) && !is(token, 'advert');
	return is(tokens[skip(tokens, index, -1, isPlain)], 'advert');
}

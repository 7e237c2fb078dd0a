import {
	endsSentence,
	is,
	isAny,
	namesAccount,
	neighbour,
	OPERATIONS,
	PARTY_LABELS,
	type Role,
	type Token,
} from './token';

const OPENS_FIELD: Role[] = [...PARTY_LABELS, 'amount', 'total', 'balance'];
const FEWEST_IN_PITCH = 4;
const PHONE_DIGITS = 5;

/** An advert addresses everyone: it names no card, no time and no balance. */
export function isParticular(tokens: Token[]): boolean {
	return tokens.some(
		(token, index) =>
			token.type === 'time' ||
			token.money?.purpose === 'balance' ||
			namesAccount(tokens, index)
	);
}

function isPitch(sentence: Token[]): boolean {
	const cue = sentence.findIndex((token) => is(token, 'advert'));
	if (cue < 0 || sentence.length < FEWEST_IN_PITCH) return false;
	if (cue > 0 && isAny(sentence[0], OPENS_FIELD) && !isAny(sentence[0], OPERATIONS)) return false;
	// In `SAR 50 at Best Offer`, the cue is a word of the name.
	const before = sentence.slice(0, cue);
	const named =
		before.slice(-3).some((token) => is(token, 'at')) &&
		/^\D/.test(sentence[cue - 1]?.key ?? '');
	const reported =
		before.some(({ money }) => money) && before.some((t) => isAny(t, PARTY_LABELS));
	return !named && !reported && !isParticular(sentence);
}

/** Marks small print and trailing adverts, whose words and sums say nothing of what happened. */
export function markAsides(tokens: Token[]): Token[] {
	let start = 0;
	let aside = false;
	let stated = false;
	let summed = false;
	tokens.forEach((token, index) => {
		if (token.money) aside = false;
		else if (stated && is(token, 'smallPrint')) {
			aside ||= !isAny(neighbour(tokens, index, -1), PARTY_LABELS);
		}
		token.aside = aside;
		stated ||= isAny(token, OPERATIONS) || token.type === 'number' || !!token.money;
		// Small print ends in a phone number, and another message may follow with no full stop.
		if (token.type === 'number' && token.raw.length >= PHONE_DIGITS) aside = false;
		if (!endsSentence(token) && index < tokens.length - 1) return;

		const sentence = tokens.slice(start, endsSentence(token) ? index : undefined);
		const asks = /^[?؟]$/.test(token.key) && !sentence.some(({ money }) => money);
		if (summed && (asks || isPitch(sentence))) for (const word of sentence) word.aside = true;
		summed ||= sentence.some(({ money }) => money);
		start = index + 1;
		aside = false;
	});
	return tokens;
}

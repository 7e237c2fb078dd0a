import { endsSentence, is, isAny, OPERATIONS, type Role, type Token } from './token';

const OPENS_SENTENCE: Role[] = ['balance', 'smallPrint', 'yours', 'total', 'reference', 'greeting'];
const NAMES_PARTY: Role[] = ['at', 'from', 'to', 'merchant'];

function isStop(tokens: Token[], index: number): boolean {
	const [before, token, after] = [tokens[index - 1], tokens[index], tokens[index + 1]];
	if (token?.type !== 'sign' || !'.!?؟|'.includes(token.key)) return false;
	if (token.key === '|') return true;
	if (after?.glued && !endsSentence(after)) {
		// A dot with no space after it is usually inside a name, as in `noon.com`.
		return isAny(after, OPENS_SENTENCE) || (before?.type !== 'word' && after.type === 'word');
	}
	const isInitial = before?.type === 'word' && before.raw.length === 1 && before.raw < '\u0621';
	return !isInitial || isAny(after, OPENS_SENTENCE);
}

/** Marks the end of each sentence, and the small print, whose words say nothing of what happened. */
export function markSentences(tokens: Token[]): Token[] {
	let aside = false;
	let stated = false;
	let inName = false;
	tokens.forEach((token, index) => {
		if (isStop(tokens, index)) token.type = 'stop';
		if (endsSentence(token)) aside = inName = false;
		else if (is(token, 'smallPrint') && stated && !inName) aside = true;
		// Without punctuation, only the next message's heading shows that the small print is over.
		else if (aside && token.meaning?.currencies.length) aside = false;

		if (isAny(token, NAMES_PARTY)) inName = true;
		else if (token.type !== 'sign') inName = false;
		stated ||= isAny(token, OPERATIONS) || token.type === 'number';
		token.aside = aside;
	});
	return tokens;
}

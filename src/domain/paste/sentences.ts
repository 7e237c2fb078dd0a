import { endsSentence, isAny, type Role, type Token } from './token';

const OPENS_SENTENCE: Role[] = ['balance', 'smallPrint', 'yours', 'total', 'reference', 'greeting'];

function isStop(tokens: Token[], index: number): boolean {
	const [before, token, after] = [tokens[index - 1], tokens[index], tokens[index + 1]];
	if (token?.type !== 'sign' || !/^[.!?؟|]$/.test(token.key)) return false;
	if (token.key === '|' || isAny(after, OPENS_SENTENCE)) return true;
	// A dot with no space after it is usually inside a name or a number, as in `noon.com`.
	if (after?.glued && !endsSentence(after))
		return before?.type !== 'word' && after.type === 'word';
	const isInitial = before?.type === 'word' && /^[a-z]$/i.test(before.raw) && !before.glued;
	return !isInitial;
}

/** Tells the full stops from the other dots. */
export function markStops(tokens: Token[]): Token[] {
	tokens.forEach((token, index) => {
		if (isStop(tokens, index)) token.type = 'stop';
	});
	return tokens;
}

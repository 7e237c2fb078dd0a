import {
	endsLine,
	endsSentence,
	is,
	isAny,
	isArabic,
	isDigits,
	isMoment,
	isPadding,
	neighbour,
	OPERATIONS,
	PREPOSITIONS,
	skip,
	type Range,
	type Role,
	type Token,
} from './token';

const BEFORE_MONEY: Role[] = ['amount', 'balance', 'fee', 'rate', 'total'];
const BEFORE_DIGITS: Role[] = ['account', 'reference', 'channel', 'yours'];
const OWN_MEANS: Role[] = ['account', 'yours', 'channel'];
const LABEL_WORDS: Role[] = [...BEFORE_MONEY, ...BEFORE_DIGITS, 'when', 'field', 'payee', 'sender'];
/** Longer than any name, so that a text of nothing but labels is still read in linear time. */
const MOST_TOKENS = 32;
const ACCOUNT_DIGITS = 6;

const isValue = (token: Token) => isMoment(token) || !!token.money || token.type === 'masked';
const isLower = ({ raw }: Token) => raw !== raw.toUpperCase() && raw === raw.toLowerCase();
const isTitle = (token: Token | undefined) => /^[A-Z][a-z]/.test(token?.raw ?? '');

/** A label ends a name only if its kind of value follows: `NEW BALANCE` and `FOOD ON WHEELS` go on. */
function opensField(tokens: Token[], index: number): boolean {
	const token = tokens[index];
	if (token?.type !== 'word' && !token?.meaning) return false;
	if (tokens[index + 1]?.key === ':') return true;
	const preposition = isAny(token, PREPOSITIONS);
	if (!preposition && !isAny(token, LABEL_WORDS)) return false;
	const isLabel = (next: Token) =>
		next.key !== ':' && (isPadding(next) || isAny(next, LABEL_WORDS));
	const end = skip(tokens, index + 1, 1, isLabel);
	const value = tokens[end];
	const between = tokens.slice(index, end);
	if (preposition && between.some((word) => isAny(word, OWN_MEANS) && !is(word, 'channel')))
		return true;
	if (!value) return false;
	if (value.key === ':') return true;
	if (value.money) return preposition || isAny(token, BEFORE_MONEY) || is(token, 'yours');
	if (isMoment(value)) return preposition || is(token, 'when');
	if (value.type === 'masked') return preposition || isAny(token, BEFORE_DIGITS);
	return (
		value.type === 'number' &&
		value.raw.length > 2 &&
		isAny(token, ['account', 'reference', 'channel'])
	);
}

/** In a sentence, the bank's own words resume after the name. */
function resumesSentence(tokens: Token[], index: number): boolean {
	const [before, token, after] = [tokens[index - 1], tokens[index], tokens[index + 1]];
	if (!token || token.type === 'stop' || token.aside) return true;
	if (
		!token.meaning ||
		(token.glued && before?.key !== '،' && isArabic(token) === isArabic(before))
	)
		return false;
	if (isArabic(token) && !isArabic(before)) return true;
	if (isAny(token, ['via', 'verb']) || (token.key.startsWith('ref') && is(token, 'reference')))
		return true;
	if (isArabic(token)) return isAny(token, PREPOSITIONS) || isAny(token, ['when', 'yours']);
	if (!isLower(token)) return isAny(token, PREPOSITIONS) && is(after, 'channel');
	if (isAny(token, PREPOSITIONS)) {
		const withinTitle =
			isTitle(before) && !after?.meaning && isTitle(after) && is(token, 'with');
		return !withinTitle && after?.key !== 'the';
	}
	return isAny(token, ['declined', 'refund', 'incoming', 'outgoing', 'when', 'notice']);
}

/** Account digits, a terminal's number or a country code before the name. */
function isLeadingDebris(tokens: Token[], index: number): boolean {
	const [token, after] = [tokens[index], tokens[index + 1]];
	if (token?.type === 'sign') return true;
	if (token?.type === 'masked') return true;
	if (token?.type === 'number')
		return /^0|^\d{4}/.test(token.raw) || /^[;؛*]/.test(after?.key ?? '');
	return after?.key === '/' && token?.raw.length === 2 ? true : token?.key === 'vpa';
}

function isTrailingDebris(tokens: Token[], index: number): boolean {
	const [token, after] = [tokens[index], tokens[index + 1]];
	if (!token) return true;
	if (token.type === 'number')
		return (
			token.raw.length >= ACCOUNT_DIGITS ||
			(token.raw.length === 4 && after?.raw.length === 4 && isDigits(after))
		);
	if (token.key === ',' || token.key === '،') return !is(after, 'company');
	if (token.key === '(') return !after || !!after.meaning || after.type !== 'word';
	return /^(?:[;؛×|>]|\*\*+)$/.test(token.key);
}

/**
 * The name that starts at `start`, without debris, or null where an account, a date or the bank's
 * own words stand there. A `field` has its line to itself; a `bare` name has no label.
 */
export function nameAt(
	tokens: Token[],
	start: number,
	setting: 'field' | 'sentence' | 'bare'
): Range | null {
	let from = start;
	while (from - start < MOST_TOKENS && isLeadingDebris(tokens, from)) from++;
	const first = tokens[from];
	if (
		!first ||
		(from > start &&
			first.meaning &&
			tokens.slice(start, from).some(isDigits) &&
			(isAny(first, PREPOSITIONS) || isAny(first, LABEL_WORDS) || is(first, 'verb')))
	)
		return null;
	if (isAny(first, PREPOSITIONS) && opensField(tokens, from)) return null;

	let to = from;
	for (let token = tokens[to]; token && to - from < MOST_TOKENS; token = tokens[++to]) {
		if (endsLine(token) || isValue(token) || isTrailingDebris(tokens, to)) break;
		if (to === from) continue;
		if (
			opensField(tokens, to) &&
			!(setting === 'bare' && tokens[to + 2]?.money && !token.meaning)
		)
			break;
		if (
			setting === 'field'
				? token.type === 'stop' && neighbour(tokens, to, 1)?.meaning
				: resumesSentence(tokens, to)
		)
			break;
		if (setting === 'bare' && isAny(token, OPERATIONS)) break;
	}
	const dangles = (token: Token) =>
		(token.type === 'sign' && token.key !== ')') ||
		endsSentence(token) ||
		/^(?:and|و)$/.test(token.key);
	while (to > from && dangles(tokens[to - 1] ?? first)) to--;
	if (
		tokens[to]?.key === '.' &&
		is(tokens[to - 1], 'company') &&
		!endsLine(tokens[to + 1]) &&
		tokens[to - 2]?.key === ','
	)
		to++;
	return tokens.slice(from, to).some(({ type }) => type === 'word') ? { from, to } : null;
}

import {
	endsLine,
	endsSentence,
	is,
	isAny,
	isArabic,
	isMoment,
	isPadding,
	MONEY_LABELS,
	neighbour,
	OPERATIONS,
	PREPOSITIONS,
	skip,
	type Range,
	type Role,
	type Token,
} from './token';

/** A `field` has its line to itself; a `bare` name has no label. */
type Setting = 'field' | 'sentence' | 'bare';

const BEFORE_DIGITS: Role[] = ['account', 'reference', 'channel', 'yours'];
const LABELS: Role[] = [
	...MONEY_LABELS,
	...BEFORE_DIGITS,
	'when',
	'field',
	'merchant',
	'payee',
	'sender',
];
const RESUMES_ARABIC: Role[] = [...PREPOSITIONS, 'when', 'yours'];
/** Longer than any name, so that a text of nothing but labels is still read in linear time. */
const MOST_TOKENS = 32;
const ACCOUNT_DIGITS = 6;

const isLower = (token: Token | undefined) => /^[a-zß-ÿ]/.test(token?.raw ?? '');
const isTitle = (token: Token | undefined) => /^[A-Z][a-z]/.test(token?.raw ?? '');

/** A label ends a name only if its kind of value follows: `NEW BALANCE` and `FOOD ON WHEELS` go on. */
function opensField(tokens: Token[], index: number): boolean {
	const token = tokens[index];
	const preposition = isAny(token, PREPOSITIONS);
	if (!preposition && !isAny(token, LABELS)) return false;
	const isLabel = (next: Token) => next.key !== ':' && (isPadding(next) || isAny(next, LABELS));
	const end = skip(tokens, index + 1, 1, isLabel);
	const value = tokens[end];
	const words = tokens.slice(index, end);
	if (preposition && words.some((word) => isAny(word, ['account', 'yours']))) return true;
	if (!value) return false;
	if (value.key === ':') return true;
	if (value.money) return preposition || isAny(token, MONEY_LABELS) || is(token, 'yours');
	if (isMoment(value)) return preposition || is(token, 'when');
	if (value.type === 'masked') return preposition || isAny(token, BEFORE_DIGITS);
	return value.type === 'number' && value.raw.length > 2 && isAny(token, BEFORE_DIGITS);
}

/** In a sentence, the bank's own words resume after the name. */
function resumesSentence(tokens: Token[], index: number): boolean {
	const [before, token, after] = [tokens[index - 1], tokens[index], tokens[index + 1]];
	if (!token || token.type === 'stop' || token.aside) return true;
	const switchesScript = isArabic(token) !== isArabic(before);
	if (!token.meaning || (token.glued && !switchesScript)) return false;
	if (isAny(token, ['via', 'verb']) || token.key.startsWith('ref')) return true;
	if (isArabic(token)) return switchesScript || isAny(token, RESUMES_ARABIC);
	if (!isLower(token)) return isAny(token, PREPOSITIONS) && isAny(after, ['channel', 'country']);
	if (isAny(token, PREPOSITIONS)) {
		const withinTitle =
			is(token, 'with') && isTitle(before) && isTitle(after) && !after?.meaning;
		return !withinTitle && after?.key !== 'the';
	}
	return isAny(token, OPERATIONS) || is(token, 'notice');
}

/** Account digits, a terminal's number or a country code before the name. */
function isLeadingDebris(tokens: Token[], index: number): boolean {
	const [token, after] = [tokens[index], tokens[index + 1]];
	if (token?.type === 'number')
		return /^0|^\d{4}/.test(token.raw) || /^[;؛*]/.test(after?.key ?? '');
	if (token?.type === 'word')
		return token.key === 'vpa' || (is(token, 'country') && after?.key === '/');
	return token?.type === 'masked' || (token?.type === 'sign' && token.key !== '%');
}

/** In `UPI/P2M/500512345678/BLINKIT`, the name comes after the reference. */
function afterPath(tokens: Token[], start: number): number {
	const isReference = ({ type, raw }: Token) => type === 'number' && raw.length >= ACCOUNT_DIGITS;
	const index = skip(
		tokens,
		start + 1,
		1,
		(token) => token.glued && !endsLine(token) && !isReference(token)
	);
	return tokens[index - 1]?.key === '/' && tokens[index + 1]?.key === '/' ? index + 2 : start;
}

/** A card number, or the city and country after the name. */
function isTrailingDebris(token: Token, after: Token | undefined): boolean {
	if (token.type === 'number') {
		const inGroups = token.raw.length === 4 && after?.raw.length === 4 && after.type !== 'word';
		return inGroups || token.raw.length >= ACCOUNT_DIGITS;
	}
	if (token.key === ',' || token.key === '،') return !is(after, 'company');
	if (token.key === '(') return after?.type !== 'word' || !!after.meaning || isLower(after);
	return token.type === 'sign' && /^(?:[;؛×>]|\*\*+)$/.test(token.key);
}

function isValue(tokens: Token[], index: number, setting: Setting): boolean {
	const [token, after] = [tokens[index], tokens[index + 1]];
	// `SHOP*2K4AB` is an order's code, not a masked card.
	if (token?.type === 'masked') return !(token.glued && after?.glued && after.type === 'word');
	if (!token?.money) return isMoment(token);
	return setting !== 'field' || !!token.money.currency || token.money.purpose !== 'unlabelled';
}

function endsName(tokens: Token[], index: number, setting: Setting): boolean {
	const token = tokens[index];
	// Any word before a colon is a label, except in `EDEKA: -8,16 EUR`.
	if (token?.type === 'word' && tokens[index + 1]?.key === ':') {
		return (
			setting !== 'bare' ||
			(!!token.meaning && !is(token, 'company')) ||
			!neighbour(tokens, index, 1)?.money
		);
	}
	if (opensField(tokens, index)) return true;
	if (setting === 'field')
		return token?.type === 'stop' && !!neighbour(tokens, index, 1)?.meaning;
	return (
		resumesSentence(tokens, index) ||
		(setting === 'bare' && !token?.glued && isAny(token, OPERATIONS))
	);
}

/** The name that starts at `start`, without debris, or null where only digits or labels stand. */
export function nameAt(tokens: Token[], start: number, setting: Setting): Range | null {
	let from = afterPath(tokens, start);
	while (from - start < MOST_TOKENS && isLeadingDebris(tokens, from)) from++;
	const first = tokens[from];
	const afterDigits = tokens.slice(start, from).some(({ type }) => type !== 'sign');
	const resumed =
		isAny(first, PREPOSITIONS) ||
		isAny(first, LABELS) ||
		is(first, 'verb') ||
		tokens[from + 1]?.key === ':';
	if (afterDigits && first?.key === '%') return null;
	if (resumed && (afterDigits || (isAny(first, PREPOSITIONS) && opensField(tokens, from))))
		return null;

	let to = from;
	for (let token = first; token && to - from < MOST_TOKENS; token = tokens[++to]) {
		if (endsLine(token) || isValue(tokens, to, setting)) break;
		if (isTrailingDebris(token, tokens[to + 1]) || (to > from && endsName(tokens, to, setting)))
			break;
	}
	const dangles = (token: Token | undefined) =>
		endsSentence(token) ||
		(token?.type === 'sign' && token.key !== ')') ||
		/^(?:and|with|و)$/.test(token?.key ?? '');
	while (to > from && dangles(tokens[to - 1])) to--;
	// `DROPBOX, INC.` keeps its dot.
	if (tokens[to]?.key === '.' && is(tokens[to - 1], 'company') && tokens[to - 2]?.key === ',')
		to++;
	return tokens.slice(from, to).some(({ type }) => type === 'word') ? { from, to } : null;
}

import { nameAt } from './name';
import {
	endsLine,
	endsSentence,
	is,
	isAny,
	isArabic,
	isDigits,
	isMoment,
	neighbour,
	OPERATIONS,
	PREPOSITIONS,
	type Range,
	type Role,
	type Token,
} from './token';

const INTRODUCERS = [
	'merchant',
	'payee',
	'sender',
	'at',
	'from',
	'to',
	'inside',
	'with',
	'subject',
	'reference',
] as const satisfies Role[];

/** A name in the message, and what introduced it: a label, a `line` of its own, or nothing. */
export type Party = Range & { label: (typeof INTRODUCERS)[number] | 'line' | 'none' };

const CERTAIN: Party['label'][] = ['merchant', 'payee', 'sender', 'at'];
const NEVER_A_NAME: Role[] = [
	...OPERATIONS,
	...PREPOSITIONS,
	'account',
	'yours',
	'channel',
	'cash',
	'filler',
	'verb',
	'amount',
	'balance',
	'fee',
	'when',
	'reference',
	'country',
	'field',
	'merchant',
	'payee',
];

const isBanksWord = (token: Token) =>
	token.type !== 'word' || isAny(token, NEVER_A_NAME) || !!token.meaning?.currencies.length;
const isCapital = ({ raw }: Token) => raw.charAt(0) !== raw.charAt(0).toLowerCase();

function isName(tokens: Token[], { from, to, label }: Party): boolean {
	const words = tokens.slice(from, to);
	const [first, after] = [tokens[from], tokens[to]];
	if (!first || words.every(isBanksWord)) return false;
	// The start of an IBAN or a reference.
	if (
		first.raw.length <= 4 &&
		words.length < 3 &&
		after?.glued &&
		(isDigits(after) || after.key.startsWith('**')) &&
		first.raw.length === 2
	)
		return false;
	if (is(first, 'yours') && (!isCapital(first) || words.some((word) => is(word, 'account'))))
		return false;
	if (CERTAIN.includes(label)) return true;

	if (after?.key === ':' && !(label === 'line' && neighbour(tokens, to, 1)?.money)) return false;
	if (words.some((word) => is(word, 'account')) || isAny(first, ['channel', 'cash']))
		return false;
	if (is(words.at(-1), 'bank') || is(first, 'bank'))
		return label === 'to' && !is(after, 'account');
	if (label === 'from' || label === 'to') return !isAny(first, ['smallPrint', 'verb']);
	if (is(after, 'account') && label !== 'inside' && label !== 'none') return false;
	if (label === 'subject') return true;
	if (label === 'line')
		return (
			!words.some((word) =>
				isAny(word, [...OPERATIONS, 'greeting', 'smallPrint', 'advert', 'yours'])
			) && !isAny(first, [...PREPOSITIONS, 'field', 'reference', 'verb', 'subject'])
		);
	if (label === 'reference')
		return words.length > 1 && words.every((word) => word.type === 'word' && isCapital(word));
	if (words.some((word) => isAny(word, [...OPERATIONS, 'greeting', 'advert', 'verb', 'yours'])))
		return false;
	if (label === 'none' && first.meaning && !is(first, 'filler')) return false;
	return (
		isCapital(first) ||
		label === 'inside' ||
		words.some(({ key }) => key === '.') ||
		(label === 'none' && tokens.length <= words.length + 3) ||
		(label === 'with' && isArabic(first) && first.key.length > 2 && false)
	);
}

function labelledParty(tokens: Token[], index: number): Party | null {
	const token = tokens[index];
	const label = token?.meaning && INTRODUCERS.find((role) => is(token, role));
	if (!label || token.aside) return null;
	const colon = tokens[index + 1]?.key === ':';
	if (label === 'subject' && !colon) return null;
	// `to beneficiary X` and `at merchant X` are read from their second label.
	if (!colon && isAny(tokens[index + 1], ['merchant', 'payee', 'sender'])) return null;
	const ownLine = endsLine(tokens[index - 1]) && tokens.some(endsLine);
	const valueBelow = tokens[index + (colon ? 2 : 1)]?.type === 'line' && ownLine;
	const start = index + 1 + Number(colon) + Number(valueBelow);
	if (valueBelow && tokens[start]?.meaning) return null;
	const name = nameAt(tokens, start, ownLine && index > 0 ? 'field' : 'sentence');
	return name && { ...name, label };
}

function bareParty(tokens: Token[], index: number): Party | null {
	const [before, token] = [tokens[index - 1], tokens[index]];
	const startsLine = endsLine(before);
	const afterValue = neighbour(tokens, index, -1);
	const follows =
		!!afterValue?.money ||
		isMoment(afterValue) ||
		isDigits(afterValue) ||
		isAny(afterValue, ['channel', 'purchase', 'refund']);
	if (!token || token.aside || (token.type !== 'word' && token.type !== 'number')) return null;
	if (
		!startsLine &&
		(token.type !== 'word' ||
			!(follows || endsSentence(before)) ||
			(token.glued && before?.type !== 'sign'))
	)
		return null;
	const name = nameAt(tokens, index, 'bare');
	if (!name || (token.meaning && !startsLine)) return null;
	const after = tokens[name.to];
	const fillsLine =
		startsLine && (endsLine(after) || after?.type === 'sign' || after?.type === 'number');
	return { ...name, label: fillsLine ? 'line' : 'none' };
}

/** Every name in the message, in order. */
export function findParties(tokens: Token[]): Party[] {
	const parties: Party[] = [];
	for (let index = 0; index < tokens.length; index++) {
		const party = [labelledParty(tokens, index), bareParty(tokens, index)].find(
			(candidate) => candidate && isName(tokens, candidate)
		);
		if (!party) continue;
		parties.push(party);
		index = party.to - 1;
	}
	return parties;
}

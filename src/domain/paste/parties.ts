import { nameAt } from './name';
import {
	endsLine,
	endsSentence,
	is,
	isAny,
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

/** A name, and what introduced it: a label, a `line` of its own, or nothing. Banks stand apart. */
export type Party = Range & { label: (typeof INTRODUCERS)[number] | 'line' | 'none' | 'bank' };

const CERTAIN: Party['label'][] = ['merchant', 'payee', 'sender', 'at'];
const NEVER_A_NAME: Role[] = [
	...OPERATIONS,
	...PREPOSITIONS,
	...(['account', 'yours', 'channel', 'cash', 'filler', 'verb', 'amount', 'fee'] as const),
	...(['when', 'reference', 'country', 'field', 'merchant', 'payee'] as const),
];
const PROSE: Role[] = [...OPERATIONS, 'greeting', 'verb', 'yours', 'code', 'maybeCode', 'notice'];
const NEVER_FIRST: Role[] = [
	...PREPOSITIONS,
	'field',
	'reference',
	'subject',
	'balance',
	'smallPrint',
];

const isBanksWord = (token: Token) =>
	token.type !== 'word' || isAny(token, NEVER_A_NAME) || !!token.meaning?.currencies.length;
const isCapital = ({ raw }: Token) => raw.charAt(0) !== raw.charAt(0).toLowerCase();

const isBank = (tokens: Token[], { from, to, label }: Party) =>
	!CERTAIN.includes(label) && (is(tokens[from], 'bank') || is(tokens[to - 1], 'bank'));

/** Labels such as `from` also introduce the user's own card, account or bank. */
function isOwnMeans(tokens: Token[], { from, to, label }: Party): boolean {
	const words = tokens.slice(from, to);
	const [first, after] = [tokens[from], tokens[to]];
	const startsIban =
		first?.raw.length === 2 &&
		words.length < 3 &&
		after?.glued &&
		(isDigits(after) || after.key.startsWith('**'));
	const hasAccount = words.some((word) => is(word, 'account'));
	if (startsIban || /^(?:atm|صراف)/.test(first?.key ?? '')) return true;
	if (first && is(first, 'yours') && (!isCapital(first) || hasAccount)) return true;
	if (CERTAIN.includes(label)) return false;
	if (hasAccount || is(first, 'cash')) return true;
	if (isBank(tokens, { from, to, label }))
		return !endsLine(after) || from === 0 || label === 'none';
	if (label === 'subject') return false;
	if (label === 'from' || label === 'to') return is(first, 'channel') && !endsLine(after);
	if (label === 'inside' || label === 'none') return is(first, 'channel');
	return is(after, 'account') || words.some((word) => is(word, 'channel'));
}

/** The less its label says, the more a name must look like one. */
function isName(tokens: Token[], party: Party): boolean {
	const { from, to, label } = party;
	const words = tokens.slice(from, to);
	const [first, after] = [tokens[from], tokens[to]];
	if (!first || words.every(isBanksWord) || isOwnMeans(tokens, party)) return false;
	if (CERTAIN.includes(label) || label === 'subject') return true;
	if (after?.key === ':' && !(label === 'line' && neighbour(tokens, to, 1)?.money)) return false;
	if (label === 'from' || label === 'to') return !isAny(first, ['smallPrint', 'verb', 'balance']);
	if (
		words.some(
			(word, offset) =>
				(isAny(word, PROSE) && tokens[from + offset - 1]?.key !== '/') || word.key === ':'
		) ||
		isAny(first, NEVER_FIRST)
	)
		return false;
	if (label === 'line') return true;
	if (words.some((word) => is(word, 'advert'))) return false;
	if (label === 'inside') return true;
	if (label === 'reference') return words.length > 1 && words.every(isCapital);
	const fenced = [tokens[from - 1], after].every(
		(token) => token?.type === 'sign' && !token.glued
	);
	const isNote = label === 'none' && tokens.length <= words.length + 2;
	return isCapital(first) || words.some(({ key }) => key === '.') || fenced || isNote;
}

function labelledParty(tokens: Token[], index: number, hasLines: boolean): Party | null {
	const token = tokens[index];
	const label = isAny(token, INTRODUCERS) && INTRODUCERS.find((role) => is(token, role));
	if (!label || token?.aside) return null;
	const colon = tokens[index + 1]?.key === ':';
	if (label === 'subject' && !colon && !endsLine(tokens[index + 1])) return null;
	// `to beneficiary X` is read from its second label.
	const second = colon ? undefined : tokens[index + 1];
	if (isAny(second, ['merchant', 'payee', 'sender'])) return null;
	// `Receiver name:` and `من متجر:` are labels of two words.
	const isLong = index > 0 && second?.type === 'word' && tokens[index + 2]?.key === ':';
	if (isLong && second.meaning && !is(second, 'subject')) return null;
	const isField = hasLines && index > 0 && endsLine(tokens[index - 1]);
	let start = index + (isLong ? 3 : colon ? 2 : 1);
	if (isField && tokens[start]?.type === 'line' && !tokens[start + 1]?.meaning) start++;
	// `إلى حساب هند السالم`
	const isPlain = (word: Token | undefined) => word?.type === 'word' && !word.meaning;
	if (
		label === 'to' &&
		tokens[start]?.key === 'حساب' &&
		isPlain(tokens[start + 1]) &&
		isPlain(tokens[start + 2])
	)
		start++;
	if (label === 'with' && is(tokens[start], 'yours')) {
		// `for your Nice One order`
		const name = nameAt(tokens, start + 1, 'sentence');
		return name && isAny(tokens[name.to], OPERATIONS) ? { ...name, label } : null;
	}
	const name = nameAt(tokens, start, isField ? 'field' : 'sentence');
	return name && { ...name, label };
}

function bareParty(tokens: Token[], index: number): Party | null {
	const [before, token] = [tokens[index - 1], tokens[index]];
	if (!token || token.aside || isAny(token, NEVER_FIRST) || isAny(token, PROSE)) return null;
	const startsLine = endsLine(before);
	if (!startsLine && !startsMidLine(tokens, index)) return null;
	const name = nameAt(tokens, index, 'bare');
	if (!name) return null;
	const after = tokens[name.to];
	// `Sam Lee sent you $25`
	if (is(after, 'incoming') && is(after, 'verb')) return { ...name, label: 'sender' };
	const fillsLine = endsLine(after) || after?.type === 'sign' || after?.type === 'number';
	return { ...name, label: startsLine && fillsLine ? 'line' : 'none' };
}

function startsMidLine(tokens: Token[], index: number): boolean {
	const [before, token] = [tokens[index - 1], tokens[index]];
	if (token?.type !== 'word' || token.meaning || (token.glued && before?.type !== 'sign'))
		return false;
	const last = neighbour(tokens, index, -1);
	const afterValue = !!last?.money || isMoment(last) || isDigits(last);
	return (
		afterValue ||
		endsSentence(before) ||
		isAny(last, ['channel', 'purchase', 'outgoing', 'payment', 'bill', 'refund'])
	);
}

/** Every name in the message, in order. */
export function findParties(tokens: Token[]): Party[] {
	const hasLines = tokens.some(endsLine);
	const parties: Party[] = [];
	for (let index = 0; index < tokens.length; index++) {
		if (tokens[index]?.type === 'sign' && !tokens[index]?.meaning) continue;
		const party = labelledParty(tokens, index, hasLines) ?? bareParty(tokens, index);
		if (!party || !isName(tokens, party)) continue;
		parties.push(isBank(tokens, party) ? { ...party, label: 'bank' } : party);
		index = party.to - 1;
	}
	return parties;
}

import { givesCode } from './codes';
import { isPrincipal } from './purposes';
import {
	endsLine,
	is,
	isAny,
	isMoment,
	namesAccount,
	neighbour,
	PARTY_LABELS,
	type Money,
	type Token,
} from './token';

/** What one side of a cut holds. */
export type Part = {
	sum: Money | null;
	code: boolean;
	notice: boolean;
	inward: boolean;
	party: boolean;
	account: boolean;
	moment: boolean;
	balance: boolean;
	/** It ends in a full stop or in small print. */
	closed: boolean;
	lines: number;
	/** Its first line is a sentence, not a heading or a field. */
	prose: boolean;
};

/** Longer than any message, so that describing each side stays linear. */
export const REACH = 120;
const FEWEST_IN_SENTENCE = 4;

export const isSum = (token: Token) =>
	isPrincipal(token) && (!!token.money?.currency || token.money?.purpose === 'amount');

function namesParty(tokens: Token[], index: number): boolean {
	if (!isAny(tokens[index], PARTY_LABELS)) return false;
	const value = neighbour(tokens, index, 1);
	return !!value && !value.money && !isAny(value, ['yours', 'account', 'amount']);
}

/** Drops the paragraphs that hold no sum before a code or a decline: their dates are not its own. */
function withoutEarlierNews(part: Token[]): Token[] {
	const first = part.findIndex(
		(token, index) => isSum(token) || is(token, 'declined') || givesCode(part, index)
	);
	if (!part[first] || isSum(part[first])) return part;
	return part.slice(part.slice(0, first).findLastIndex(({ type }) => type === 'gap') + 1);
}

export function describe(tokens: Token[], from: number, to: number, home: string): Part {
	const part = withoutEarlierNews(tokens.slice(from, Math.min(to, from + REACH)));
	const said = part.filter(({ aside }) => !aside);
	const sums = part.filter(isSum);
	const last = part.at(endsLine(part.at(-1)) ? -2 : -1);
	const firstLine = part.findIndex(endsLine);
	return {
		sum: (sums.find(({ money }) => money?.currency === home) ?? sums[0])?.money ?? null,
		code: part.some((_, index) => givesCode(part, index)),
		notice: said.some((token) => is(token, 'notice') || is(token, 'advert')),
		inward: said.some((token) => isAny(token, ['incoming', 'salary', 'refund'])),
		party: said.some((_, index) => namesParty(said, index)),
		account: part.some((_, index) => namesAccount(part, index)),
		moment: said.some(isMoment),
		balance: said.some(({ money }) => money?.purpose === 'balance'),
		closed: last?.type === 'stop' || !!last?.aside,
		lines: part.slice(0, -1).filter(endsLine).length + 1,
		prose:
			part
				.slice(0, firstLine < 0 ? undefined : firstLine)
				.filter(({ type }) => type !== 'sign').length >= FEWEST_IN_SENTENCE,
	};
}

export const standsAlone = (part: Part) => part.party || part.moment;
export const isOneLiner = (part: Part) => part.lines === 1 && part.party && part.prose;
export const isFinished = (part: Part) => part.moment || part.balance;

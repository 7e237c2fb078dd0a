import { givesCode } from './codes';
import { bestCut, BREAK, stretch, type Cut } from './cuts';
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
type Part = {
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
const REACH = 120;
const MOST_CUTS = 6;
const FEWEST_IN_SENTENCE = 4;

const isSum = (token: Token) =>
	isPrincipal(token) && (!!token.money?.currency || token.money?.purpose === 'amount');

function namesParty(tokens: Token[], index: number): boolean {
	if (!isAny(tokens[index], PARTY_LABELS)) return false;
	const value = neighbour(tokens, index, 1);
	return !!value && !value.money && !isAny(value, ['yours', 'account', 'amount']);
}

function describe(tokens: Token[], from: number, to: number, home: string): Part {
	const part = tokens.slice(from, Math.min(to, from + REACH));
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

const standsAlone = (part: Part) => part.party || part.moment;
const isOneLiner = (part: Part) => part.lines === 1 && part.party && part.prose;
const isFinished = (part: Part) => part.moment || part.balance;

/** Two sums are one message's when the second only repeats the first, or gives its local value. */
function separatesSums(earlier: Part, later: Part, cut: Cut, home: string): boolean {
	const apart = cut.strength === BREAK.gap;
	// `Your next payment is due…` belongs to the purchase above it.
	if (later.notice && !later.account && !later.party) return apart && cut.opens;
	if (
		later.code &&
		!later.prose &&
		!apart &&
		!isFinished(earlier) &&
		!earlier.closed &&
		!earlier.code &&
		!later.party
	)
		return false;
	const converts = earlier.sum?.currency !== home && later.sum?.currency === home;
	const restates = (converts || earlier.sum?.decimal === later.sum?.decimal) && !later.inward;
	if (!cut.opens)
		return standsAlone(earlier) && later.party && (apart || !converts || earlier.lines === 1);
	if (restates) return standsAlone(later) && (standsAlone(earlier) || cut.strength >= BREAK.line);
	return cut.strength >= BREAK.line || standsAlone(later) || later.account || isFinished(earlier);
}

/** Cutting a code or a decline from its own amount would book it as spending, so doubt joins. */
function closesWithoutSum(earlier: Part, later: Part, { strength }: Cut): boolean {
	if (!earlier.code) {
		const complete = isFinished(earlier) || (earlier.account && earlier.notice);
		return complete && (strength >= BREAK.line || earlier.moment);
	}
	if (strength === BREAK.gap && later.sum && (isOneLiner(later) || later.balance)) return true;
	if (strength < BREAK.line || !earlier.prose) return false;
	if (later.code) return later.prose;
	const oneLineEach = later.prose && later.lines === 1;
	return standsAlone(later) && (oneLineEach || strength === BREAK.gap || isFinished(earlier));
}

/** A code after a purchase's fields is that purchase's code, unless it has a sentence to itself. */
function opensWithoutSum(earlier: Part, later: Part, { strength }: Cut): boolean {
	const apart = strength === BREAK.gap;
	if (!later.code)
		return (
			later.account &&
			(apart ||
				(later.lines > 1 && strength === BREAK.line) ||
				(isFinished(earlier) && strength !== BREAK.sentence))
		);
	if (earlier.code) return later.prose && apart;
	if (apart && (isOneLiner(earlier) || earlier.balance)) return true;
	const afterWhole = strength === BREAK.line && (earlier.moment || earlier.lines === 1);
	return later.prose && (apart || earlier.balance || afterWhole);
}

function separates(earlier: Part, later: Part, cut: Cut, home: string): boolean {
	if (earlier.sum && later.sum) return separatesSums(earlier, later, cut, home);
	return cut.opens && (earlier.sum ? opensWithoutSum : closesWithoutSum)(earlier, later, cut);
}

/** A line or sentence that closes one message is not the heading of the next. */
function endsBefore(part: Part, cut: Cut, next: Cut): boolean {
	if (next.strength <= cut.strength) return false;
	return next.strength === BREAK.gap || (cut.strength === BREAK.sentence && part.closed);
}

/** Each message has a sum, a code or some news of its own, so it can start only between those. */
function findCuts(tokens: Token[]): Cut[] {
	const cuts: Cut[] = [];
	let anchor: number | undefined;
	tokens.forEach((token, index) => {
		const isNews = !token.aside && isAny(token, ['declined', 'notice']);
		if (!isSum(token) && !isNews && !givesCode(tokens, index)) return;
		const cut = anchor === undefined ? undefined : bestCut(tokens, anchor, index);
		if (cut) cuts.push(cut);
		anchor = index;
	});
	return cuts;
}

/** The messages of a paste, stopping once there are more than `most`. */
export function splitBurst(tokens: Token[], home: string, most: number): Token[][] {
	const cuts = findCuts(tokens);
	const partAfter = (cut: Cut, order: number) => {
		const ownLine = !cut.opens && cut.strength < BREAK.gap;
		const next = cuts
			.slice(order + 1, order + MOST_CUTS)
			.find(({ opens }) => opens || !cut.opens);
		const end = ownLine ? cut.index + stretch(tokens, cut.index).length : next?.index;
		return describe(tokens, cut.index, end ?? tokens.length, home);
	};

	const messages: Token[][] = [];
	let start = 0;
	let taken = 0;
	cuts.forEach((cut, order) => {
		if (order < taken || messages.length > most) return;
		let later = partAfter(cut, order);
		let end = order + 1;
		// A heading such as `Declined` or `OTP: 1234` is judged together with the fields under it.
		for (
			let next = cuts[end];
			next && !later.sum && end < order + MOST_CUTS;
			next = cuts[++end]
		) {
			const heading = describe(tokens, cut.index, next.index, home);
			if (
				endsBefore(heading, cut, next) ||
				separates(heading, partAfter(next, end), next, home)
			)
				break;
			later = partAfter(cut, end);
		}
		const earlier = describe(tokens, Math.max(start, cut.index - REACH), cut.index, home);
		if (!separates(earlier, later, cut, home)) return;
		messages.push(tokens.slice(start, cut.index));
		start = cut.index;
		taken = end;
	});
	return [...messages, tokens.slice(start)];
}

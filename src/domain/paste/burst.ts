import { givesCode } from './codes';
import { bestCut, BREAK, stretch, type Cut } from './cuts';
import { describe, isFinished, isOneLiner, isSum, REACH, standsAlone, type Part } from './parts';
import { isAny, type Token } from './token';

/** No message has more places that look like the start of another. */
const MOST_CUTS = 6;

/** Two sums are one message's when the second only repeats the first, or gives its local value. */
function separatesSums(earlier: Part, later: Part, cut: Cut, home: string): boolean {
	const apart = cut.strength === BREAK.gap;
	// `Your next payment is due…` belongs to the purchase above it.
	if (later.notice && !later.account && !later.party) return apart && cut.opens;
	const isCodeField = later.code && !later.prose && !later.party;
	const isOpen = !apart && !isFinished(earlier) && !earlier.closed && !earlier.code;
	if (isCodeField && isOpen) return false;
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
	const hasFields = later.lines > 1 && strength === BREAK.line;
	const afterEnd = isFinished(earlier) && strength !== BREAK.sentence;
	if (!later.code) return later.account && (apart || hasFields || afterEnd);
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

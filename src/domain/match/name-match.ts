import { NEXT_BEST, type Topic } from './catalog';
import type { Subject } from './expense-name';
import { COMMON_WORDS, GIVEN_NAMES, PLACES, SIDELINES } from './name-parts';
import { singular } from './words';

/** A merchant's bare words and what it sells. */
export type Payee = { words: string[]; topic: Topic | null; mayBeCut: boolean };

/** Shorter words differ by one letter too easily: SASCO and SACO, MOBILY and MOBILE. */
const SHORTEST_MISSPELLING = 7;
const SHORTEST_CUT_WORD = 6;

function oneSlipApart(a: string, b: string): boolean {
	let at = 0;
	while (at < a.length && a[at] === b[at]) at++;
	const restAgrees = (skipA: number, skipB: number) =>
		a.slice(at + skipA) === b.slice(at + skipB);
	const swapped = a[at] === b[at + 1] && a[at + 1] === b[at] && restAgrees(2, 2);
	return swapped || restAgrees(1, 1) || restAgrees(1, 0) || restAgrees(0, 1);
}

function alike(typed: string, written: string, isCut: boolean): boolean {
	if (singular(typed) === singular(written)) return true;
	if (isCut && written.length >= SHORTEST_CUT_WORD && typed.startsWith(written)) return true;
	return (
		Math.max(typed.length, written.length) >= SHORTEST_MISSPELLING &&
		oneSlipApart(typed, written)
	);
}

/** Where the words stand in the merchant's name, however either side is spaced. */
function locate(words: readonly string[], payee: Payee): { start: number; end: number } | null {
	const typed = words.join('');
	const count = payee.words.length;
	for (let start = 0; start < count; start++) {
		if (payee.words[start]?.[0] !== typed[0]) continue;
		let written = '';
		for (let end = start + 1; end <= count && written.length < typed.length; end++) {
			written += payee.words[end - 1];
			if (alike(typed, written, payee.mayBeCut && end === count)) return { start, end };
		}
	}
	return null;
}

const isOrdinary = (word: string): boolean =>
	word.length < 2 || COMMON_WORDS().has(word) || PLACES().has(word) || GIVEN_NAMES().has(word);

/** How much of the merchant's name an expense's name repeats, from 0 to 1. */
export function nameScore(subject: Subject, payee: Payee): number {
	const whole = locate(subject.words, payee);
	if (whole?.start === 0 && whole.end === payee.words.length) return 1;

	const fitsTopic =
		subject.topic !== null &&
		payee.topic !== null &&
		(subject.topic === payee.topic || NEXT_BEST[payee.topic]?.includes(subject.topic) === true);
	// "Rent" is not BUDGET RENT A CAR, and "Home" is not HOME BAKERY.
	if (subject.ownWords.length === 0) {
		return whole !== null && subject.topic === payee.topic ? 0.1 : 0;
	}

	const span = whole ?? locate(subject.ownWords, payee);
	if (span === null || SIDELINES().has(payee.words[span.end] ?? '')) return 0;
	if (subject.brand !== null && subject.brand !== payee.topic) return 0;
	const share = (span.end - span.start) / payee.words.length;
	// "Jeddah trip" is not JEDDAH BAKERY, and "Sara" is not SARA PHARMACY.
	if (subject.ownWords.every(isOrdinary)) {
		const isPerson =
			payee.topic === null && subject.ownWords.every((word) => GIVEN_NAMES().has(word));
		return (isPerson && span.start === 0 && subject.topic === null) ||
			(whole !== null && fitsTopic)
			? share / 2
			: 0;
	}
	if (whole !== null) return share;
	return fitsTopic || subject.brand !== null || share === 1 ? share * 0.9 : 0;
}

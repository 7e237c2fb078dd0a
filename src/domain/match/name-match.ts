import type { Kind } from './catalog';
import type { Subject } from './expense-name';
import { COMMON_WORDS, GROUPS, isGivenName, PLACES, SIDELINES } from './name-parts';
import { lazySet, singular } from './words';

/** A merchant's bare words, and the kinds of expense that can take it, its own first. */
export type Payee = { words: string[]; homes: Kind[]; mayBeCut: boolean };

/** Shorter words differ by one letter too easily: SASCO and SACO, MOBILY and MOBILE. */
const SHORTEST_MISSPELLING = 7;
const SHORTEST_CUT_WORD = 6;
/** A shorter name, such as "Noor" or "Gold", is shared by shops of every trade. */
const SHORTEST_TELLING_NAME = 6;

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

/** Words that turn up in the names of expenses and of unrelated shops alike. */
const EVERYDAY_WORDS = lazySet(`
	personal, work, office, business, garden, farm, summer, winter, weekend, ramadan, friends, party,
	life, daily, extra, extras, cash, pocket, hobby, hobbies, project, tech, care, maintenance,
	repairs, cleaning, شخصي، شخصية، عمل، مكتب، حديقة، مزرعة، استراحة، صيف، شتاء، رمضان، أصدقاء، حفلة،
	كاش، مشروع، صيانة، تنظيف`);

const isOrdinary = (word: string): boolean =>
	word.length < 2 ||
	isGivenName(word) ||
	[EVERYDAY_WORDS, COMMON_WORDS, PLACES].some((list) => list().has(word));

/** How much of the merchant's name an expense's name repeats, from 0 to 1. */
export function nameScore(subject: Subject, payee: Payee): number {
	const whole = locate(subject.words, payee);
	if (whole?.start === 0 && whole.end === payee.words.length) return 1;

	const { kind, brand, ownWords } = subject;
	const [sells = null] = payee.homes;
	const fitsKind = kind !== null && payee.homes.includes(kind);
	// "Rent" is not BUDGET RENT A CAR, and "Home" is not HOME BAKERY.
	if (ownWords.length === 0) return whole !== null && fitsKind && kind === sells ? 0.1 : 0;

	const span = whole ?? locate(ownWords, payee);
	if (span === null) return 0;
	if (GROUPS().has(ownWords.join('')) && SIDELINES().has(payee.words[span.end] ?? '')) return 0;
	if (brand !== null && brand !== sells) return 0;
	const share = (span.end - span.start) / payee.words.length;
	if (brand !== null) return whole === null ? share * 0.9 : share;

	// "Jeddah trip" is not JEDDAH BAKERY, and "Sara" is not SARA PHARMACY.
	if (ownWords.every(isOrdinary)) return whole !== null && fitsKind ? share : 0;
	const isTelling = kind === null && ownWords.join('').length >= SHORTEST_TELLING_NAME;
	if (sells !== null && !fitsKind && !isTelling) return 0;
	if (whole !== null) return span.start === 0 || share >= 0.5 ? share : 0;
	return fitsKind || share === 1 ? share * 0.9 : 0;
}

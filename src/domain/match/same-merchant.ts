import { COMMON_WORDS, COMPANY_FORMS, GIVEN_NAMES, PLACES, SIDELINES } from './name-parts';
import { bareWords, lazy, withoutArticle } from './words';

/** Banks cut a name at about 9 characters or at 15 and more; a cut at a space leaves one fewer. */
const SHORT_CUT = 9;
const LONG_CUT = 15;

const beginnings = (...sets: ReadonlySet<string>[]): Set<string> =>
	new Set(
		sets
			.flatMap((set) => [...set])
			.flatMap((word) => Array.from(word, (_, last) => word.slice(0, last + 1)))
	);
const suffixBeginnings = lazy(() => beginnings(PLACES(), COMPANY_FORMS()));
const sidelineBeginnings = lazy(() => beginnings(SIDELINES()));
const commonBeginnings = lazy(() => beginnings(COMMON_WORDS(), GIVEN_NAMES()));

const unspaced = (key: string): string => key.replaceAll(' ', '');
const letters = (key: string): string => unspaced(key).replace(/^(?:al|ال)(?=.{4})/, '');

/** Equal but for spacing and a leading article. */
export const sameSpelling = (keyA: string, keyB: string): boolean =>
	letters(keyA) === letters(keyB);

export const mayBeCut = (key: string): boolean =>
	key.length === SHORT_CUT || key.length >= LONG_CUT - 1;

/** True of "tamwinat", "supermark", "abdulrahm" and "mohammed al": many names start that way. */
export function identifiesNobody(key: string): boolean {
	const words = key.split(' ');
	return words.every((word, index) =>
		[word, withoutArticle(word)].some(
			(form) =>
				PLACES().has(form) ||
				COMMON_WORDS().has(form) ||
				GIVEN_NAMES().has(form) ||
				(index === words.length - 1 && commonBeginnings().has(form) && index === 0)
		)
	);
}

/** "panda riy" as "panda": the key of the whole name has lost its city. */
function withoutCutSuffix(key: string): string {
	const words = key.split(' ');
	for (const count of [2, 1]) {
		const name = words.slice(0, -count).join(' ');
		const piece = words.slice(-count).join('');
		const isSuffix =
			(suffixBeginnings().has(piece) ||
				suffixBeginnings().has(piece.replace(/^al(?=.{3})/, ''))) &&
			!sidelineBeginnings().has(piece) &&
			(piece.length > 2 || mayBeCut(key));
		if (isSuffix && name !== '' && !identifiesNobody(name)) return name;
	}
	return key;
}

function isCutOf(short: string, long: string): boolean {
	if (short.length < SHORT_CUT - 1 || !letters(long).startsWith(letters(short))) return false;
	if (identifiesNobody(short)) return false;

	const lost = letters(long).length - letters(short).length;
	const longWords = long.split(' ');
	const nextWord = longWords.find((_, index) => longWords.slice(index).join('').length === lost);
	const words = bareWords(short.split(' '));
	const isPerson = GIVEN_NAMES().has(words[0] ?? '');

	if (nextWord === undefined) {
		// Half the family names start with "al" and one more letter.
		return !isPerson || (words.length > 1 && !/ (?:al ?|ال)?.?$/.test(short));
	}
	if (SIDELINES().has(withoutArticle(nextWord))) return false;
	if (short.length >= LONG_CUT - 1) return true;
	return !isPerson && (short.length <= SHORT_CUT || words.length > 1);
}

/**
 * A number that all keys of one merchant share: the first two letters after the article. It
 * allocates nothing, since it runs on every stored rule for every pasted message.
 */
export function opening(key: string): number {
	let pair = 0;
	for (let index = 0; index < key.length; index++) {
		const code = key.charCodeAt(index);
		if (code === 0x20) continue;
		pair = (pair << 15) | (code & 0x7fff);
		if (pair === LATIN_ARTICLE || pair === ARABIC_ARTICLE) pair = 0;
		else if (pair > 0x7fff) break;
	}
	return pair;
}
const LATIN_ARTICLE = (0x61 << 15) | 0x6c;
const ARABIC_ARTICLE = (0x627 << 15) | 0x644;

/** Whether two keys are equal but for spacing or a bank's truncation. '' matches nothing. */
export function sameMerchant(keyA: string, keyB: string): boolean {
	if (keyA === '' || keyB === '' || opening(keyA) !== opening(keyB)) return false;
	if (sameSpelling(keyA, keyB) || isCutOf(keyA, keyB) || isCutOf(keyB, keyA)) return true;
	const [a, b] = [letters(keyA), letters(keyB)];
	return (
		a.slice(0, 3) === b.slice(0, 3) &&
		sameSpelling(withoutCutSuffix(keyA), withoutCutSuffix(keyB))
	);
}

import { COMMON_WORDS, COMPANY_FORMS, GROUPS, isGivenName, PLACES, SIDELINES } from './name-parts';
import { bareWords, lazy, withoutArticle } from './words';

/** Banks cut a name at about 9 characters or at 15 and more; a cut at a space leaves one fewer. */
export const SHORT_CUT = 9;
const LONG_CUT = 15;

const beginnings = (...sets: ReadonlySet<string>[]): Set<string> =>
	new Set(
		sets
			.flatMap((set) => [...set])
			.flatMap((word) => Array.from(word, (_, last) => word.slice(0, last + 1)))
	);
const suffixBeginnings = lazy(() => beginnings(PLACES(), COMPANY_FORMS()));
const sidelineBeginnings = lazy(() => beginnings(SIDELINES()));
const commonBeginnings = lazy(() => beginnings(COMMON_WORDS()));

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
	return words.every((word) =>
		[word, withoutArticle(word)].some(
			(form) =>
				PLACES().has(form) ||
				COMMON_WORDS().has(form) ||
				isGivenName(form) ||
				(words.length === 1 && commonBeginnings().has(form))
		)
	);
}

/** "panda riy" as "panda" and the piece "riy": the key of the whole name has lost its city. */
function splitCutSuffix(key: string): { name: string; piece: string } {
	const words = key.split(' ');
	for (const count of [2, 1]) {
		const name = words.slice(0, -count).join(' ');
		const piece = words
			.slice(-count)
			.join('')
			.replace(/^(?:al|ال)(?=.)/, '');
		if (name.length < 3 || !suffixBeginnings().has(piece) || identifiesNobody(name)) continue;
		if (!GROUPS().has(unspaced(name)) || !sidelineBeginnings().has(piece))
			return { name, piece };
	}
	return { name: key, piece: '' };
}

function differInCutSuffix(keyA: string, keyB: string): boolean {
	const [a, b] = [splitCutSuffix(keyA), splitCutSuffix(keyB)];
	// "al noor p" and "al noor s" are as likely a pharmacy and a school as two branches.
	const isClear =
		a.piece === '' || b.piece === '' || Math.min(a.piece.length, b.piece.length) > 2;
	return isClear && sameSpelling(a.name, b.name);
}

function isCutOf(short: string, long: string): boolean {
	if (short.length < SHORT_CUT - 1 || !letters(long).startsWith(letters(short))) return false;
	if (identifiesNobody(short)) return false;

	const lost = letters(long).length - letters(short).length;
	const longWords = long.split(' ');
	const nextWord = longWords.find((_, index) => longWords.slice(index).join('').length === lost);
	const words = bareWords(short.split(' '));
	const isPerson = isGivenName(words[0] ?? '');

	if (nextWord === undefined) {
		// Half of all family names start with "al", so one more letter tells nobody apart.
		if (/^\S+ (?:al ?|ال).?$/.test(short)) return false;
		return !isPerson || !/^\S+(?: .)?$/.test(short);
	}
	if (SIDELINES().has(withoutArticle(nextWord))) return false;
	if (short.length >= LONG_CUT - 1) return true;
	return !isPerson && (short.length <= SHORT_CUT || words.length > 1);
}

/** Whether two keys are equal but for spacing or a bank's truncation. '' matches nothing. */
export function sameMerchant(keyA: string, keyB: string): boolean {
	if (keyA === '' || keyB === '') return false;
	return (
		sameSpelling(keyA, keyB) ||
		isCutOf(keyA, keyB) ||
		isCutOf(keyB, keyA) ||
		differInCutSuffix(keyA, keyB)
	);
}

function afterArticles(key: string): number {
	let at = 0;
	while (key.startsWith('al', at) || key.startsWith('ال', at)) at += key[at + 2] === ' ' ? 3 : 2;
	return at;
}

/**
 * `sameMerchant` for one key against thousands. Keys of one merchant agree letter for letter until
 * one of them or its name ends, which rules out nearly all others without allocating.
 */
export function sameMerchantAs(key: string): (other: string) => boolean {
	const { name } = splitCutSuffix(key);
	const stem = unspaced(name.slice(afterArticles(name)));
	return (other) => {
		for (let at = afterArticles(other), met = 0; at < other.length && met < stem.length; at++) {
			if (other[at] !== ' ' && other[at] !== stem[met++]) return false;
		}
		return sameMerchant(key, other);
	};
}

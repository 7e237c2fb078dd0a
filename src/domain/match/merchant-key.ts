import { foldText } from '../text';
import {
	COMMON_WORDS,
	COMPANY_FORMS,
	ENDINGS,
	PLACES,
	PROCESSORS,
	STARRED_PROCESSORS,
} from './name-parts';
import { withoutArticle, wordsOf } from './words';

export { sameMerchant } from './same-merchant';

const KEY_LIMIT = 200;
const LONGEST_PLACE = 4;

const DEBRIS = [
	/^(?:sa|ae|kw|bh|om|qa|eg)\s*\//,
	/×.*/,
	// A city that is not listed is still known by the country code after it.
	/,[^,]*,\s*[a-z]{2,3}\s*$/,
	/ (?:help\.|g\.co\b)\S*/g,
	/https?:\/\//,
];
const DOMAIN = /([a-z\d]{3})(?:\.(?:com?|c|net?|org|gov|edu|io|me|app|sa|ae|us|uk))+(?:\/\S*|\b)/g;
/** What a cut leaves of "SA", "KSA", "SAUDI ARABIA" or "ARE" after a city. */
const CUT_COUNTRY = /^(?:.|ks|ua|saud|ar|ara|arab|arabi)$/;
const BRANCH = /^(?:branch|فرع)$/;

function withoutProcessor(text: string): string {
	const star = text.indexOf('*');
	if (star < 0) return text;
	const lead = wordsOf(text.slice(0, star)).join('');
	const rest = text.slice(star + 1);
	const isProcessor = STARRED_PROCESSORS().has(lead) || PROCESSORS().has(lead);
	return isProcessor && /\p{L}/u.test(rest) ? withoutProcessor(rest) : text;
}

/** Digits stay only where they open a name, as in 7 ELEVEN, 6THSTREET and D360. */
function withoutNumber(word: string, index: number): string {
	if (!/\d/.test(word)) return word;
	const name = /^(\D{3,})\d+$/.exec(word) ?? /^\d{3,}(\D{3,})$/.exec(word);
	if (name?.[1] !== undefined) return name[1];
	return index === 0 && /^(?:[1-9]\d?\D*|\D\d{1,3}|\D+\d\D+)$/.test(word) ? word : '';
}

/** How many of the last words make one entry of the set, with or without an article. */
function endingLength(words: readonly string[], entries: ReadonlySet<string>): number {
	for (let count = Math.min(words.length, LONGEST_PLACE); count > 0; count--) {
		const ending = words.slice(-count).join('');
		if (entries.has(ending) || entries.has(withoutArticle(ending))) return count;
	}
	return 0;
}

function withoutSuffix(words: string[]): string[] {
	const ending = endingLength(words, ENDINGS());
	if (ending > 0) return words.slice(0, -ending);
	const beforeLast = words.slice(0, -1);
	const city = CUT_COUNTRY.test(words.at(-1) ?? '') ? endingLength(beforeLast, PLACES()) : 0;
	if (city > 0 && city < beforeLast.length) return beforeLast;
	const rest = words.slice(0, words.length - endingLength(words, PLACES()));
	// In AIR CAIRO or TASTE OF DUBAI the place is the name.
	const isCommon = (word: string) =>
		COMMON_WORDS().has(word) || COMMON_WORDS().has(withoutArticle(word));
	const placeIsName = rest.at(-1) === 'of' || (rest.length > 0 && rest.every(isCommon));
	return placeIsName ? words : rest;
}

function cleanOnce(merchant: string): string {
	const text = DEBRIS.reduce((rest, debris) => rest.replace(debris, ' '), foldText(merchant));
	const words = wordsOf(
		withoutProcessor(text)
			.replace(DOMAIN, '$1 ')
			// The "co" of CO-OP is no company, and the "us" of TOYS R US no country.
			.replace(/\b(co)[ -](op)|\b(r) (us)\b/g, '$1$2$3$4')
			.replace(/\bx{3,}(?![a-z])/g, ' ')
	)
		.map(withoutNumber)
		.filter((word) => word !== '' && !COMPANY_FORMS().has(word));
	const branch = words.findIndex((word) => BRANCH.test(word));
	const named = branch > 0 ? words.slice(0, branch) : words;
	const own = PROCESSORS().has(named[0] ?? '') ? named.slice(1) : named;
	return withoutSuffix(own)
		.join(' ')
		.slice(0, KEY_LIMIT)
		.replace(/[\ud800-\udbff]$/, '');
}

/**
 * What a merchant's rule is stored under: its name without what changes from one payment to the
 * next. It is '' when no name is left. The key of a key is itself.
 */
export function merchantKey(merchant: string): string {
	let key = merchant.slice(0, 2 * KEY_LIMIT);
	// Each removal can uncover another, as in "PANDA RIYADH 12 SA".
	for (let previous = ''; key !== previous;) {
		previous = key;
		key = cleanOnce(key);
	}
	return /\p{L}.*[\p{L}\d]|\d\p{L}/u.test(key) ? key : '';
}

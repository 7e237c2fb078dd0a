import { foldText, toLatinDigits } from '../text';
import type { Token } from './token';

const ARABIC = '\\u0621-\\u065f\\u066e-\\u06d3\\ufb50-\\ufdfb\\ufe70-\\ufefc';
const LATIN = 'a-zA-ZÀ-ÖØ-öø-ɏ\\u0300-\\u036f';
const OTHER_SCRIPTS = '\\u0370-\\u05ff\\u0900-\\u1fff\\u3040-\\ud7ff';
const WORD_END = `(?![${LATIN}${ARABIC}])`;
const HALF_OF_DAY = ` ?(?:[aApP]\\.?[mM]|صباح[اًٌ]*|مساء[اً]*|ص|م)${WORD_END}`;
const DAY_OR_YEAR = '(?:\\d{4}|\\d\\d?)';
const dateWith = (mark: string) =>
	`${DAY_OR_YEAR}${mark}\\d\\d?${mark}${DAY_OR_YEAR}(?!\\d|${mark}\\d\\d?${mark})`;

const shape = (type: Token['type'], ...spellings: string[]) => ({
	type,
	pattern: new RegExp(spellings.join('|'), 'y'),
});
const MASKED = shape(
	'masked',
	'\\d{0,12}[*•xX]{1,24}\\d[\\d*•xX]{0,30}(?![\\d*•]|[.,٫]\\d\\d)',
	'\\d{1,12}(?:[*•]+|[xX]{2,})'
);
/** The shapes that start with a digit, and then the others, in the order in which they are tried. */
const NUMERIC = [
	shape('date', ...[' ?/ ?', '-', '\\.', '\\\\'].map(dateWith), '20\\d\\d:[01]\\d:[0-3]\\d'),
	shape(
		'time',
		`(?:[01]?\\d|2[0-3]):[0-5]\\d(?::[0-5]\\d(?:\\.\\d{3})?)?(?!\\d)(?:${HALF_OF_DAY})?`,
		`[01]?\\d(?:\\.[0-5]\\d)? ?[aApP][mM]${WORD_END}`
	),
	MASKED,
	shape('date', '[0-3]?\\d[/-][0-3]?\\d(?!\\d|[/.,-]\\d)'),
	shape('number', "\\d+(?:[.,٫٬．，]\\d+|['’،]\\d{3}(?!\\d))*"),
];
const OTHERS = [
	// A word ends where its script or its case changes: `عندPANDA`, `SARPurchase`.
	shape(
		'word',
		'[بل]ـ+',
		`[${ARABIC}]+`,
		'[a-zA-Z]+?(?=[A-Z][a-z]{5})',
		`[${LATIN}]+`,
		`[${OTHER_SCRIPTS}]+`
	),
	shape('gap', '\\n\\n+'),
	shape('line', '\\n'),
	shape('sign', '\\*+', '.'),
];

const MASK_FIRST = [MASKED, ...OTHERS];

const FOLDABLE = /[^\n -~ا-بت-غف-وي]/g;
const foldedLetters = new Map([['’', "'"]]);

/** Folding whole words would take a third of the reader's time. */
function foldLetter(letter: string): string {
	const folded = foldedLetters.get(letter) ?? foldText(letter);
	foldedLetters.set(letter, folded);
	return folded;
}

function tokenAt(text: string, start: number): Token {
	const first = text.charAt(start);
	let type: Token['type'] = 'sign';
	let end = start + 1;
	const isDigit = first >= '0' && first <= '9';
	for (const candidate of isDigit ? NUMERIC : '*•xX'.includes(first) ? MASK_FIRST : OTHERS) {
		candidate.pattern.lastIndex = start;
		if (!candidate.pattern.test(text)) continue;
		type = candidate.type;
		end = candidate.pattern.lastIndex;
		break;
	}
	const raw = text.slice(start, end);
	const lower = raw.toLowerCase();
	const key = lower.search(FOLDABLE) < 0 ? lower : lower.replace(FOLDABLE, foldLetter);
	const glued = start > 0 && text[start - 1] !== ' ';
	return { type, start, end, raw, key, glued, meaning: null, money: null, aside: false };
}

/** Cuts tidy text into words, numbers, dates, times and signs. */
export function scan(text: string): Token[] {
	const latin = toLatinDigits(text);
	const tokens: Token[] = [];
	for (let start = 0; start < latin.length;) {
		const token = latin[start] === ' ' ? null : tokenAt(latin, start);
		if (token) tokens.push(token);
		start = token?.end ?? start + 1;
	}
	return tokens;
}

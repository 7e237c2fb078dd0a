import { foldText, toLatinDigits } from '../text';
import type { Token } from './token';

const ARABIC_LETTER = '\\u0621-\\u065f\\u066e-\\u06d3\\ufb50-\\ufdfb\\ufe70-\\ufefc';
const LATIN_LETTER = 'a-zA-ZÀ-ÖØ-öø-ɏ\\u0300-\\u036f';
const NO_LETTER = `(?![${LATIN_LETTER}${ARABIC_LETTER}])`;
const HALF_OF_DAY = ` ?(?:[aApP]\\.?[mM]|صباح[اًٌ]*|مساء[اً]*|ص|م)${NO_LETTER}`;
const SEPARATOR = '[.,٫٬．，]';

/** Tried in order. A word ends where its script does, so `عندPANDA` is two words. */
const SHAPES: [Token['type'], string][] = [
	['gap', '\\n\\n+'],
	['line', '\\n'],
	[
		'date',
		['/', '-', '\\.', '\\\\']
			.map(
				(mark) =>
					`(?:\\d{4}|\\d\\d?)${mark}\\d\\d?${mark}(?:\\d{4}|\\d\\d?)(?!\\d|${mark}\\d\\d?${mark})`
			)
			.join('|'),
	],
	['time', `(?:[01]?\\d|2[0-3]):[0-5]\\d(?::[0-5]\\d(?:\\.\\d{3})?)?(?!\\d)(?:${HALF_OF_DAY})?`],
	['time', `[01]?\\d(?:\\.[0-5]\\d)? ?[aApP][mM]${NO_LETTER}`],
	[
		'masked',
		'\\d{0,12}[*•xX]{1,24}\\d[\\d*•xX]{0,30}(?![\\d*•]|[.,٫]\\d\\d)|\\d{1,12}(?:[*•]+|[xX]{2,})',
	],
	['date', '[0-3]?\\d[/-][0-3]?\\d(?!\\d|[/.,-]\\d)'],
	['number', `\\d+(?:${SEPARATOR}\\d+|['’،]\\d{3}(?!\\d))*`],
	[
		'word',
		`[بل]ـ+|[${ARABIC_LETTER}]+|[${LATIN_LETTER}]+|[\\u0370-\\u05ff\\u0900-\\u09e5\\u3040-\\ud7ff]+`,
	],
	['sign', '\\*+|[^ ]'],
];
const ANY_SHAPE = new RegExp(SHAPES.map(([, shape]) => `(${shape})`).join('|'), 'g');
const PLAIN = /^[\n -~]*$/;

/** Cuts tidy text into words, numbers, dates, times and signs. */
export function scan(text: string): Token[] {
	const tokens: Token[] = [];
	const latin = toLatinDigits(text);
	ANY_SHAPE.lastIndex = 0;
	for (let match = ANY_SHAPE.exec(latin); match; match = ANY_SHAPE.exec(latin)) {
		const raw = match[0];
		const start = match.index;
		tokens.push({
			type: SHAPES[match.indexOf(raw, 1) - 1]?.[0] ?? 'sign',
			start,
			end: start + raw.length,
			raw,
			key: PLAIN.test(raw) ? raw.toLowerCase() : foldText(raw),
			glued: tokens.at(-1)?.end === start,
			meaning: null,
			money: null,
			aside: false,
		});
	}
	return tokens;
}

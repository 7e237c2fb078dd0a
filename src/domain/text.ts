const FOREIGN_DIGIT = /[٠-٩۰-۹०-९０-９]/g;
const ZERO_OF_EACH_SYSTEM = [0xff10, 0x966, 0x6f0, 0x660];
/** A zero-width joiner before an emoji holds it together, so it is captured to be kept. */
const INVISIBLE = /(\u200d\p{So})|\p{Cf}/gu;
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/gu;
const MARKS = /[\p{Mn}ـ]/gu;
const LETTER_VARIANTS: Record<string, string> = { ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك', ٱ: 'ا' };

/** Arabic-Indic, Persian, Devanagari and full-width digits as 0–9. The length does not change. */
export function toLatinDigits(text: string): string {
	return text.replace(FOREIGN_DIGIT, (digit) => {
		const code = digit.charCodeAt(0);
		return String(code - (ZERO_OF_EACH_SYSTEM.find((zero) => code >= zero) ?? 0));
	});
}

/** One line of a user's text as it is stored: no direction marks, controls or doubled spaces. */
export function tidyLine(text: string): string {
	return text.replace(INVISIBLE, '$1').replace(UNPRINTABLE, ' ').replace(/\s+/g, ' ').trim();
}

/** Like `tidyLine`, keeping the line breaks. */
export function tidyParagraphs(text: string): string {
	return text
		.split(/\r\n?|\n/)
		.map(tidyLine)
		.join('\n')
		.trim();
}

/** For comparing and searching: ignores case, accents, hamza, curly quotes and digit systems. */
export function foldText(text: string): string {
	return toLatinDigits(tidyLine(text.normalize('NFKD')))
		.replace(MARKS, '')
		.replace(/[ةىیکٱ]/g, (letter) => LETTER_VARIANTS[letter] ?? letter)
		.replace(/[‘’]/g, "'")
		.replace(/[“”]/g, '"')
		.toLowerCase();
}

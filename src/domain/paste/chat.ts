import { toLatinDigits } from '../text';

const DATE = '\\d{1,4}[-/.]\\d{1,2}(?:[-/.]\\d{1,4})?';
const TIME = '\\d{1,2}[:.]\\d\\d(?::\\d\\d)?(?: ?(?:[ap]\\.?m\\.?|ص|م))?';
const STAMP = `(?:${DATE}[,،]? ${TIME}|${TIME}[,،]? ${DATE})`;
const AUTHOR = '[^:\\n]{1,40}';

/** WhatsApp on iPhone and on Android, then Telegram. */
const PREFIX = new RegExp(
	`^(?:\\[${STAMP}\\] ?(?:${AUTHOR}:)?|${STAMP} - ${AUTHOR}:|${AUTHOR}, \\[${STAMP}\\]:?)`,
	'gim'
);

/** Cuts a chat export into its posts, without their stamps and authors. Other text is one post. */
export function splitChat(text: string): string[] {
	if (!text.includes(']') && !text.includes(' - ')) return text === '' ? [] : [text];
	const posts: string[] = [];
	let start = 0;
	for (const { 0: prefix, index } of toLatinDigits(text).matchAll(PREFIX)) {
		// Without brackets it may be a message's own date line, unless the paste began so.
		if (index > 0 && start === 0 && !prefix.includes('[')) continue;
		posts.push(text.slice(start, index));
		start = index + prefix.length;
	}
	return [...posts, text.slice(start)].map((post) => post.trim()).filter(Boolean);
}

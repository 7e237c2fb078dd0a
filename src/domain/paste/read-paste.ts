import type { LocalTime } from '../calendar';
import { tidyParagraphs } from '../text';
import { markAsides } from './asides';
import { splitBurst } from './burst';
import { splitChat } from './chat';
import { toDays } from './date';
import { joinMoney } from './figures';
import { lookUp } from './lexicon';
import { markPurposes } from './purposes';
import { readMessage } from './read-message';
import type { Reading } from './reading';
import { scan } from './scan';
import { markStops } from './sentences';
import { joinDates } from './spelled-dates';
import { splitStrays } from './strays';
import type { Token } from './token';

export const PASTE_LIMITS = { characters: 100_000, messages: 200 };

const RARE_LINE_END = /[\v\f\u0085\u2028\u2029]/g;
const JOINER_OUTSIDE_EMOJI = /\u200d(?![\ud800-\udbff\u2600-\u27bf])/g;

function tokenise(text: string, homeCurrency: string) {
	const words = markStops(joinDates(lookUp(scan(text))));
	return markAsides(markPurposes(joinMoney(words, homeCurrency)));
}

/** Reads every bank message in a paste. docs/paste.md describes the stages. */
export function readPaste(
	text: string,
	{ now, homeCurrency }: { now: LocalTime; homeCurrency: string }
): { readings: Reading[] } | { refused: keyof typeof PASTE_LIMITS } {
	if (text.length > PASTE_LIMITS.characters) return { refused: 'characters' };
	const tidy = tidyParagraphs(
		text.replace(RARE_LINE_END, '\n').replace(JOINER_OUTSIDE_EMOJI, '')
	);
	const days = toDays(now);
	const readings: Reading[] = [];
	for (const post of splitChat(tidy)) {
		const read = (tokens: Token[]) => readMessage(post, tokens, days, homeCurrency);
		const messages = splitBurst(
			tokenise(post, homeCurrency),
			homeCurrency,
			PASTE_LIMITS.messages
		);
		if (readings.length + messages.length > PASTE_LIMITS.messages)
			return { refused: 'messages' };
		readings.push(...messages.flatMap((message) => splitStrays(message, read)).map(read));
	}
	return readings.length > PASTE_LIMITS.messages ? { refused: 'messages' } : { readings };
}

import { readPaste } from '../src/domain/paste/read-paste';
import { answerJsonLines } from './json-lines';

void answerJsonLines<{ text: string; now: string; homeCurrency: string }>(
	({ text, ...context }) => {
		const result = readPaste(text, context);
		const first = 'readings' in result ? result.readings[0] : undefined;
		return {
			kind: first?.kind ?? 'other',
			amount: first?.amount ?? null,
			currency: first?.currency ?? null,
			merchant: first?.merchant ?? null,
			date: first?.date ?? null,
		};
	}
);

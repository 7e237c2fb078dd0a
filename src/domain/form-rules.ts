import { z } from 'zod';

import { readAmount, type Currency } from './money';
import { NAME_LIMIT, NOTES_LIMIT } from './records';
import { tidyLine, tidyParagraphs } from './text';

// The rules for what people type. Each message is a key of the `problem` strings.

/** Typed text in, minor units out. */
export const amountText = (currency: Currency, least: 'positive' | 'zero' = 'positive') =>
	z.string().transform((text, context) => {
		const refuse = (message: string) => {
			context.addIssue({ code: 'custom', message });
			return z.NEVER;
		};
		const reading = readAmount(text, currency);
		if ('problem' in reading) return refuse(reading.problem);
		if (reading.minor < 0) return refuse('negative');
		return reading.minor === 0 && least === 'positive' ? refuse('notPositive') : reading.minor;
	});

export const lineText = z.string().overwrite(tidyLine).max(NAME_LIMIT, 'nameTooLong');
export const nameText = lineText.min(1, 'nameEmpty');
export const notesText = z
	.string()
	.overwrite(tidyParagraphs)
	.max(NOTES_LIMIT, 'notesTooLong')
	.transform((notes) => notes || null);
export const dayText = z.iso.date('badDate').startsWith('20', 'badDate');

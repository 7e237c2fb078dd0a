import { z } from 'zod';

import { readAmount } from './money';
import { MAX_HORIZON_MONTHS, MAX_RATE } from './records';
import { tidyLine, toLatinDigits } from './text';

const readRate = (typed: string): number => {
	// A rate has two decimals and the same spellings as an amount.
	const reading = readAmount(typed.replace(/[%٪％]/, ''));
	return 'minor' in reading ? reading.minor : NaN;
};

const readMonths = (typed: string): number => {
	const digits = toLatinDigits(tidyLine(typed));
	return /^\d+$/.test(digits) ? Number(digits) : NaN;
};

const within = (least: number, most: number, message: string) =>
	z.int(message).min(least, message).max(most, message);

/** A typed percentage in, hundredths of a percent out. */
export const rateText = (message: string) =>
	z
		.string()
		.transform(readRate)
		.pipe(within(0, MAX_RATE, message));

export const horizonText = (message: string) =>
	z
		.string()
		.transform(readMonths)
		.pipe(within(1, MAX_HORIZON_MONTHS, message));

import { readPaste } from '../read-paste';

export const CONTEXT = { now: '2027-01-06T12:00:00', homeCurrency: 'SAR' };

export function readAll(text: string, context = {}) {
	const result = readPaste(text, { ...CONTEXT, ...context });
	if ('refused' in result) throw new Error(`Refused: ${result.refused}`);
	return result.readings;
}

/** The reading of a text that must not be split. */
export function read(text: string, context = {}) {
	const readings = readAll(text, context);
	if (readings.length !== 1) throw new Error(`${readings.length} messages in: ${text}`);
	return readings[0]!;
}

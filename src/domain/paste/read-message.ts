import { tidyLine, toLatinDigits } from '../text';
import { findAmount } from './amount';
import { findMoment } from './date';
import { findOperation } from './kind';
import { chooseMerchant } from './merchant';
import { findParties } from './parties';
import type { Reading, Span } from './reading';
import { endsLine, type Token } from './token';

const LONGEST_MERCHANT = 60;

/** What each doubt leaves of the confidence. Any but a missing name or date takes it under 0.8. */
const LEFT_BY = {
	guessedKind: 0.6,
	noAmount: 0.3,
	amount: 0.5,
	merchant: 0.75,
	date: 0.75,
	noMerchant: 0.9,
	noDate: 0.95,
};

/** Reads one message, given as its tokens within `source`. */
export function readMessage(source: string, tokens: Token[], now: Date, home: string): Reading {
	const offset = tokens[0]?.start ?? 0;
	const text = source.slice(offset, tokens.at(-1)?.end).trimEnd();
	const mark = ({ start, end }: Span): Span => ({ start: start - offset, end: end - offset });
	const words = endsLine(tokens.at(-1)) ? tokens.slice(0, -1) : tokens;

	const found = findAmount(words, home);
	const parties = findParties(words);
	const { kind, detail, flow, sure } = findOperation(words, parties, found?.index);
	const sum = detail === 'advert' ? undefined : words[found?.index ?? -1];
	const party = chooseMerchant(words, parties, flow);
	const moment = findMoment(words, now);

	const marks: Reading['marks'] = {};
	if (sum) marks.amount = mark(sum);
	if (moment.span) marks.date = mark(moment.span);
	let merchant: string | null = null;
	if (party) {
		const start = words[party.from]?.start ?? 0;
		const end = Math.min(words[party.to - 1]?.end ?? 0, start + LONGEST_MERCHANT);
		merchant = toLatinDigits(tidyLine(source.slice(start, end)));
		marks.merchant = mark({ start, end: start + merchant.length });
	}

	const amount = sum?.money?.decimal ?? null;
	const movesMoney = kind === 'spend' || kind === 'refund' || kind === 'income';
	const unsure: Reading['unsure'] = [];
	if (sum ? !found?.sure : movesMoney) unsure.push('amount');
	if (party && !party.sure) unsure.push('merchant');
	if (!moment.sure) unsure.push('date');

	const doubts: (keyof typeof LEFT_BY)[] = [...unsure];
	if (!sure) doubts.push('guessedKind');
	if (!amount && (movesMoney || !sure)) doubts.push('noAmount');
	if (movesMoney && !merchant && flow !== 'none') doubts.push('noMerchant');
	if (movesMoney && !moment.date) doubts.push('noDate');
	const confidence = doubts.reduce((left, doubt) => left * LEFT_BY[doubt], 1);

	return {
		text,
		kind,
		detail,
		amount,
		currency: sum?.money?.currency ?? null,
		merchant,
		date: moment.date,
		time: moment.time,
		otherDate: moment.otherDate,
		unsure,
		confidence: Math.round(confidence * 100) / 100,
		marks,
	};
}

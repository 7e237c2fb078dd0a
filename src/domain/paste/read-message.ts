import { tidyLine, toLatinDigits } from '../text';
import { findAmount } from './amount';
import { markAsides } from './asides';
import { findMoment } from './date';
import { gatherEvidence } from './evidence';
import { findOperation } from './kind';
import { findMerchant } from './merchant';
import { findParties } from './parties';
import type { Reading, Span } from './reading';
import { endsLine, type Token } from './token';

/** Even a message with no doubt in it can be misread. */
const MOST_CONFIDENCE = 0.98;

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

/** The same name whichever digits it came in, and whether or not a notes app curled its marks. */
const plainName = (name: string) =>
	toLatinDigits(tidyLine(name)).replace(/[‘’]/g, "'").replace(/[–—]/g, '-');

/** Reads one message, given as its tokens within `source`. */
export function readMessage(source: string, tokens: Token[], now: number, home: string): Reading {
	const offset = tokens[0]?.start ?? 0;
	const text = source.slice(offset, tokens.at(-1)?.end).trimEnd();
	const mark = ({ start, end }: Span): Span => ({ start: start - offset, end: end - offset });
	// What passed for small print may have been the opening of this message.
	const words = markAsides(endsLine(tokens.at(-1)) ? tokens.slice(0, -1) : tokens);

	const found = findAmount(words, home);
	const parties = findParties(words);
	const { kind, detail, flow, sure } = findOperation(
		gatherEvidence(words, parties, found?.index ?? Infinity)
	);
	const sum = detail === 'advert' ? undefined : words[found?.index ?? -1];
	const party = findMerchant(words, parties, flow);
	const moment = findMoment(words, now);

	const marks: Reading['marks'] = {};
	if (sum) marks.amount = mark(sum);
	if (moment.span) marks.date = mark(moment.span);
	const merchant = party && plainName(source.slice(party.start, party.end));
	if (merchant) marks.merchant = mark({ start: party.start, end: party.start + merchant.length });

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
	const confidence = doubts.reduce((left, doubt) => left * LEFT_BY[doubt], MOST_CONFIDENCE);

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

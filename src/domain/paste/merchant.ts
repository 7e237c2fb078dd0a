import type { Operation } from './kind';
import type { Party } from './parties';
import type { Token } from './token';

type Label = Party['label'];

/** For each flow of money, what may introduce the other party. Labels in one group rank alike. */
const PREFERENCE: Record<Operation['flow'], Label[][]> = {
	purchase: [
		['merchant'],
		['at'],
		['payee'],
		['from', 'to'],
		['inside'],
		['subject'],
		['with'],
		['line'],
		['reference'],
		['none'],
	],
	sending: [
		['payee', 'merchant'],
		['to'],
		['at'],
		['subject'],
		['reference'],
		['with'],
		['line'],
	],
	receiving: [
		['sender'],
		['from'],
		['merchant', 'at'],
		['with'],
		['subject'],
		['reference'],
		['line'],
		['none'],
	],
	none: [],
};
const GUESSES: Label[] = ['reference', 'none'];

/** The other party among the message's names. */
export function chooseMerchant(
	tokens: Token[],
	parties: Party[],
	flow: Operation['flow']
): (Party & { sure: boolean }) | null {
	for (const labels of PREFERENCE[flow]) {
		const fitting = parties.filter(({ label }) => labels.includes(label));
		// A name with no label before any other word of the message is usually the bank's.
		const party = fitting.find(({ from }) => from > 0) ?? fitting[0];
		if (!party) continue;
		const isHeading = party.label === 'line' && party.from === 0;
		if (isHeading && tokens.length > party.to + 4) continue;
		const rivalled = fitting.some((other) => other !== party && other.from > 0);
		return { ...party, sure: !GUESSES.includes(party.label) && !rivalled };
	}
	return null;
}

import type { Operation } from './kind';
import type { Party } from './parties';
import type { Span } from './reading';
import { endsLine, isAny, OPERATIONS, type Token } from './token';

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
		['bank'],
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
	],
	none: [],
};
const GUESSES: Label[] = ['reference', 'none', 'bank'];
const LONGEST = 60;

/** A layout that writes its amount as `ب50` writes its merchant as `لمطعم`. */
function hasLetterLabel(tokens: Token[], { label, from }: Party): boolean {
	if (label !== 'line' || !tokens[from]?.key.startsWith('ل')) return false;
	return tokens.some(({ key }, index) => key === 'ب' && endsLine(tokens[index - 1]));
}

/** Where the other party is named. */
export function findMerchant(
	tokens: Token[],
	parties: Party[],
	flow: Operation['flow']
): (Span & { sure: boolean }) | null {
	// A first line above a heading is the bank's name.
	const headed = tokens.some((token) => isAny(token, OPERATIONS));
	const candidates = parties.filter(({ label, from }) => label !== 'line' || from > 0 || !headed);
	for (const labels of PREFERENCE[flow]) {
		const fitting = candidates.filter(({ label }) => labels.includes(label));
		const party = fitting.find(({ from }) => from > 0) ?? fitting[0];
		if (!party) continue;
		const start = (tokens[party.from]?.start ?? 0) + Number(hasLetterLabel(tokens, party));
		const end = Math.min(tokens[party.to - 1]?.end ?? 0, start + LONGEST);
		const rivalled = fitting.some((other) => other !== party && other.from > 0);
		return { start, end, sure: !GUESSES.includes(party.label) && !rivalled && party.from > 0 };
	}
	return null;
}

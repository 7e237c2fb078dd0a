import type { Party } from './parties';
import { endsSentence, is, type Role, type Token } from './token';

/** What a message says, apart from its names and small print. */
export type Evidence = {
	tokens: Token[];
	/** The index of the amount, or Infinity. */
	amount: number;
	/** The index at which any of the roles first stands, or Infinity. */
	first: (...roles: Role[]) => number;
	says: (...roles: Role[]) => boolean;
	/** Said before the end of the amount's sentence or line. */
	leads: (...roles: Role[]) => boolean;
	names: (...labels: Party['label'][]) => boolean;
	/** `to your account` or `from your account` */
	touchesOwn: (direction: 'to' | 'from') => boolean;
};

export function gatherEvidence(tokens: Token[], parties: Party[], amount: number): Evidence {
	const inName = new Set<number>();
	for (const { from, to } of parties)
		for (let index = from; index < to; index++) inName.add(index);
	const firsts = new Map<Role, number>();
	const own = new Set<string>();
	let leadEnd = tokens.length;
	tokens.forEach((token, index) => {
		if (index > amount && endsSentence(token)) leadEnd = Math.min(leadEnd, index);
		if (!token.meaning || token.aside || inName.has(index)) return;
		for (const role of token.meaning.roles) if (!firsts.has(role)) firsts.set(role, index);
		if (!is(token, 'yours')) return;
		if (is(tokens[index - 1], 'from')) own.add('from');
		if (is(tokens[index - 1], 'to') || token.key.startsWith('ل')) own.add('to');
	});
	const first = (...roles: Role[]) =>
		roles.reduce((least, role) => Math.min(least, firsts.get(role) ?? Infinity), Infinity);
	return {
		tokens,
		amount,
		first,
		says: (...roles) => first(...roles) < Infinity,
		leads: (...roles) => first(...roles) < leadEnd,
		names: (...labels) => parties.some(({ label }) => labels.includes(label)),
		touchesOwn: (direction) => own.has(direction),
	};
}

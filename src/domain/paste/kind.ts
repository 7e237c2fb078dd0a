import { givesCode } from './codes';
import type { Party } from './parties';
import type { Reading } from './reading';
import {
	endsSentence,
	is,
	isAny,
	isDigits,
	neighbour,
	OPERATIONS,
	skip,
	type Role,
	type Token,
} from './token';

export type Operation = Pick<Reading, 'kind' | 'detail'> & {
	/** Decides which label introduces the other party. */
	flow: 'purchase' | 'sending' | 'receiving' | 'none';
	/** The message says so in words. */
	sure: boolean;
};

/** What the message says, apart from its names and small print. */
type Evidence = {
	tokens: Token[];
	parties: Party[];
	amount: number | undefined;
	/** Where a role first stands, or Infinity. */
	first: (role: Role) => number;
	/** The role stands before the end of the amount's sentence or line. */
	leads: (role: Role) => boolean;
	says: (role: Role) => boolean;
	names: (...labels: Party['label'][]) => boolean;
};

function gather(tokens: Token[], parties: Party[], amount: number | undefined): Evidence {
	const inName = new Set<number>();
	for (const { from, to } of parties)
		for (let index = from; index < to; index++) inName.add(index);
	const firsts = new Map<Role, number>();
	let leadEnd = tokens.length;
	tokens.forEach((token, index) => {
		if (endsSentence(token) && index > (amount ?? Infinity)) leadEnd = Math.min(leadEnd, index);
		if (token.aside || inName.has(index)) return;
		for (const role of token.meaning?.roles ?? [])
			if (!firsts.has(role)) firsts.set(role, index);
	});
	const first = (role: Role) => firsts.get(role) ?? Infinity;
	return {
		tokens,
		parties,
		amount,
		first,
		leads: (role) => first(role) < leadEnd,
		says: (role) => firsts.has(role),
		names: (...labels) => parties.some(({ label }) => labels.includes(label)),
	};
}

/** `to your account`, `لحسابك`, or with `from`, the reverse. */
function touchesOwn(tokens: Token[], direction: 'to' | 'from'): boolean {
	return tokens.some(
		(token, index) =>
			is(token, 'yours') &&
			!token.aside &&
			(is(tokens[index - 1], direction) || (direction === 'to' && token.key.startsWith('ل')))
	);
}

function isAdvert({ tokens, leads, first, amount }: Evidence): boolean {
	const particular = tokens.some(
		(token, index) =>
			token.type === 'time' ||
			token.type === 'masked' ||
			token.money?.purpose === 'balance' ||
			(isDigits(token) && is(neighbour(tokens, index, -1), 'account'))
	);
	const percent = tokens.findIndex(({ key }) => key === '%');
	const pitch = Math.min(first('advert'), percent < 0 ? Infinity : percent);
	if (pitch === Infinity) return false;
	if (particular)
		return (
			first('advert') < (amount ?? Infinity) &&
			!OPERATIONS.some((role) => first(role) < (amount ?? Infinity))
		);
	const reported =
		amount !== undefined &&
		amount < pitch &&
		(['purchase', 'payment', 'outgoing', 'refund', 'incoming', 'transfer', 'at'] as const).some(
			(role) => first(role) < pitch
		);
	return (
		!reported &&
		(leads('advert') || amount === undefined || pitch < amount || !OPERATIONS.some(leads))
	);
}

/** A payment to a credit card, as opposed to one made with it. */
function repaysCard({ tokens, leads, says, first, names }: Evidence): boolean {
	if (!leads('payment') || says('purchase') || says('bill') || names('merchant', 'at'))
		return false;
	const card = says('creditCard') ? first('creditCard') : first('account');
	if (!says('creditCard') && !/^(?:card|بطاق|البطاق|لبطاق)/.test(tokens[card]?.key ?? ''))
		return false;
	const link =
		tokens[
			skip(
				tokens,
				card - 1,
				-1,
				(t) => t.type === 'word' && !isAny(t, ['to', 'from', 'via', 'with', 'payment'])
			)
		];
	if (is(link, 'to')) return true;
	if (names('to', 'payee', 'from', 'line', 'inside')) return false;
	if (says('incoming') || is(link, 'payment')) return true;
	return says('creditCard') && card < first('payment') && !isAny(link, ['from', 'via', 'with']);
}

/** `refund of a failed payment` is a refund; `refund was declined` is not. */
function refundFailed({ tokens, first }: Evidence): boolean {
	const declined = first('declined');
	const adjacent = Math.abs(declined - first('refund')) === 1;
	return adjacent || (declined > first('refund') && is(tokens[declined - 1], 'verb'));
}

function isIncoming(evidence: Evidence): boolean {
	const { tokens, first, leads, says, names, amount } = evidence;
	const out = Math.min(first('purchase'), first('outgoing'), first('withdrawal'));
	const outward = names('payee') && !names('sender', 'from');
	if (leads('incoming') && first('incoming') < out)
		return !(
			outward &&
			says('transfer') &&
			!touchesOwn(tokens, 'to') &&
			first('transfer') < first('incoming')
		);
	if (leads('purchase') || leads('withdrawal')) return false;
	if (
		touchesOwn(tokens, 'to') &&
		!touchesOwn(tokens, 'from') &&
		!leads('bill') &&
		!names('at', 'merchant')
	)
		return !leads('outgoing') || names('from');
	if (leads('outgoing') || touchesOwn(tokens, 'from')) return false;
	if (leads('salary') && !names('to', 'payee', 'at')) return true;
	if (tokens[amount ?? -1]?.money?.sign === '+') return true;
	if (leads('payment') || leads('bill')) return false;
	if (says('incoming') && first('incoming') < out) return !names('at', 'merchant');
	return says('transfer') && names('from', 'sender') && !names('to', 'payee');
}

function spending({ says, leads, names, tokens, amount }: Evidence): Operation {
	const isCash =
		says('cash') && !says('purchase') && (says('withdrawal') || !names('merchant', 'at', 'to'));
	const isTransfer = says('transfer') && !says('purchase');
	const sure =
		(['purchase', 'outgoing', 'withdrawal', 'bill', 'payment', 'fee'] as const).some(leads) ||
		names('at', 'merchant', 'payee', 'to') ||
		tokens[amount ?? -1]?.money?.sign === '-';
	const flow = isCash ? 'none' : isTransfer ? 'sending' : 'purchase';
	return { kind: 'spend', detail: null, flow, sure };
}

const named = (
	kind: Reading['kind'],
	flow: Operation['flow'],
	detail: Reading['detail'] = null
) => ({
	kind,
	detail,
	flow,
	sure: true,
});

/** Codes and declines are decided first, because both repeat a purchase's amount and merchant. */
export function findOperation(
	tokens: Token[],
	parties: Party[],
	amount: number | undefined
): Operation {
	const evidence = gather(tokens, parties, amount);
	const { says, leads, names, first } = evidence;
	const advert = isAdvert(evidence);
	if (tokens.some((_, index) => givesCode(tokens, index)) && !advert)
		return named('otp', 'purchase');
	if (advert) return named('other', 'none', 'advert');
	if (first('code') < (amount ?? 0)) return named('otp', 'purchase');
	if (says('declined') && (!leads('refund') || refundFailed(evidence) || leads('notice')))
		return named('declined', 'purchase');
	const settled =
		first('notice') > (amount ?? Infinity) &&
		(leads('purchase') || names('at')) &&
		first('purchase') < first('notice');
	if (leads('notice') && !settled && !(leads('refund') && first('refund') < first('notice')))
		return named('other', 'none');
	if (
		leads('refund') ||
		(says('refund') && !leads('purchase') && !says('advert')) ||
		(says('refund') &&
			!says('notice') &&
			!says('advert') &&
			(is(tokens[first('refund') - 1], 'verb') ||
				tokens[first('refund') - 1]?.key === ':' ||
				(endsSentence(tokens[first('refund') - 1]) &&
					endsSentence(tokens[first('refund') + 1]))))
	) {
		return named('refund', 'purchase');
	}
	const betweenOwn =
		touchesOwn(tokens, 'from') && touchesOwn(tokens, 'to') && !names('to', 'payee', 'at');
	if ((leads('ownAccounts') && !names('at', 'merchant')) || betweenOwn || repaysCard(evidence)) {
		return named('other', 'none', 'ownAccounts');
	}
	if (amount === undefined && !(names('at', 'merchant', 'from', 'to') && leads('purchase')))
		return { ...named('other', 'none'), sure: false };
	if (isIncoming(evidence)) {
		return named(
			'income',
			says('cash') ? 'none' : 'receiving',
			says('salary') ? 'salary' : null
		);
	}
	const operation = spending(evidence);
	const recognised =
		operation.sure ||
		OPERATIONS.some(says) ||
		parties.length > 0 ||
		says('amount') ||
		tokens.length < 3;
	return recognised ? operation : { ...named('other', 'none'), sure: false };
}

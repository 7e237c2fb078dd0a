import { isParticular } from './asides';
import { givesCode } from './codes';
import type { Evidence } from './evidence';
import type { Reading } from './reading';
import { endsSentence, is, isAny, OPERATIONS, skip, type Token } from './token';

export type Operation = Pick<Reading, 'kind' | 'detail'> & {
	/** Decides which label introduces the other party. */
	flow: 'purchase' | 'sending' | 'receiving' | 'none';
	/** The message says so in words. */
	sure: boolean;
};

function isAdvert({ tokens, first, says, leads, amount }: Evidence): boolean {
	if (!says('advert') || says('code')) return false;
	const [pitch, report] = [first('advert'), first(...OPERATIONS, 'at')];
	if (isParticular(tokens)) return pitch < amount && amount < report && amount < Infinity;
	const reported = amount < pitch && report < pitch;
	return !reported && (leads('advert') || !leads(...OPERATIONS));
}

function isCode({ tokens, first, amount }: Evidence): boolean {
	const announced = amount < Infinity && first('code') < amount;
	return announced || tokens.some((_, index) => givesCode(tokens, index));
}

/** `refund of a failed payment` is a refund; `refund was declined` is not. */
function isDeclined({ tokens, first, says, leads }: Evidence): boolean {
	if (!says('declined')) return false;
	if (!says('refund') || says('notice')) return true;
	const [declined, refund] = [first('declined'), first('refund')];
	if (!leads('refund')) return leads('declined') && !is(tokens[refund - 1], 'verb');
	return (
		Math.abs(declined - refund) === 1 || (declined > refund && is(tokens[declined - 1], 'verb'))
	);
}

/** Money that has not moved. A purchase or refund may still say what comes next. */
function isNotice({ first, leads, amount }: Evidence): boolean {
	const notice = first('notice');
	return (
		leads('notice') &&
		first('refund') > notice &&
		!(first('purchase') < notice && amount < notice)
	);
}

/** After the amount's sentence, only a status counts: `Status: Reversed`, `It was refunded`. */
function isRefund({ tokens, first, says, leads }: Evidence): boolean {
	if (leads('refund') || !says('refund')) return leads('refund');
	const [before, after] = [tokens[first('refund') - 1], tokens[first('refund') + 1]];
	const isStatus =
		before?.key === ':' || is(before, 'verb') || endsSentence(before) || endsSentence(after);
	return !says('notice') && (isStatus || !leads('purchase'));
}

/** A payment to a card, as opposed to one made with it. */
function repaysCard({ tokens, first, says, leads, names }: Evidence): boolean {
	if (!leads('payment') || !says('card') || says('purchase', 'bill')) return false;
	if (names('merchant', 'at', 'payee')) return false;
	const isLink = (token: Token) => isAny(token, ['to', 'from', 'via', 'with', 'payment']);
	const link =
		tokens[skip(tokens, first('card') - 1, -1, (t) => t.type === 'word' && !isLink(t))];
	if (isAny(link, ['to', 'settling']) || tokens[first('card')]?.key.startsWith('ل')) return true;
	if (names('to', 'from', 'inside')) return false;
	if (says('incoming')) return true;
	const inHeading = first('card') < first('payment') && !names('line', 'with');
	return inHeading && says('settling', 'creditCard');
}

function isOwnMoney(evidence: Evidence): boolean {
	const { first, says, leads, names, touchesOwn } = evidence;
	if (names('at', 'merchant')) return false;
	const betweenOwn = touchesOwn('from') && touchesOwn('to') && !names('to', 'payee');
	const byCard =
		touchesOwn('to') && leads('incoming') && first('via') < first('card') && says('card');
	return leads('ownAccounts') || betweenOwn || byCard || repaysCard(evidence);
}

/** The first word of direction decides; without one, the side on which the user's account stands. */
function isIncoming({ tokens, first, leads, says, names, touchesOwn, amount }: Evidence): boolean {
	const incoming = first('incoming') < first('purchase', 'outgoing', 'withdrawal');
	const paidOut = names('payee', 'to') && !names('sender', 'from') && !touchesOwn('to');
	if (incoming && leads('incoming'))
		return !(
			paidOut &&
			first('transfer', 'payment') < first('incoming') &&
			amount < first('incoming')
		);
	if (leads('purchase', 'withdrawal', 'bill') || touchesOwn('from') || names('at', 'merchant'))
		return false;
	if (touchesOwn('to')) return !leads('outgoing') || names('from');
	if (leads('outgoing') || paidOut) return false;
	if (leads('salary') || tokens[amount]?.money?.sign === '+') return true;
	if (leads('payment')) return false;
	return incoming || (says('transfer') && names('from', 'sender') && !names('to', 'payee'));
}

/** `withdrawn` alone may be any debit, and `ATM withdrawal fee` is the bank's charge. */
function drawsCash({ tokens, says, first, amount }: Evidence): boolean {
	const namesCash = tokens.some((token) => is(token, 'cash') && !is(token, 'withdrawal'));
	return namesCash && says('withdrawal') && amount < first('fee');
}

function spending(evidence: Evidence): Operation {
	const { tokens, says, leads, names, amount } = evidence;
	const bought = says('purchase');
	const isCash =
		says('cash') &&
		!says('purchase', 'bill') &&
		(says('withdrawal') || !names('merchant', 'at', 'to'));
	const sure =
		leads('purchase', 'outgoing', 'withdrawal', 'bill', 'payment', 'fee') ||
		names('at', 'merchant', 'payee', 'to') ||
		(leads('transaction') && says('card', 'channel')) ||
		tokens[amount]?.money?.sign === '-';
	const flow = isCash ? 'none' : says('transfer') && !bought ? 'sending' : 'purchase';
	const detail = isCash && drawsCash(evidence) ? 'cash' : null;
	return { kind: 'spend', detail, flow, sure };
}

const stated = (
	kind: Reading['kind'],
	flow: Operation['flow'],
	detail: Reading['detail'] = null
): Operation => ({ kind, detail, flow, sure: true });
const UNRECOGNISED: Operation = { ...stated('other', 'none'), sure: false };

/** Codes and declines come before spending, because both repeat a purchase's amount and merchant. */
export function findOperation(evidence: Evidence): Operation {
	const { tokens, amount, says, leads, names } = evidence;
	if (isAdvert(evidence)) return stated('other', 'none', 'advert');
	if (isCode(evidence)) return stated('otp', 'purchase');
	if (isDeclined(evidence)) return stated('declined', 'purchase');
	if (isNotice(evidence)) return stated('other', 'none');
	if (isRefund(evidence)) return stated('refund', 'purchase');
	if (isOwnMoney(evidence)) return stated('other', 'none', 'ownAccounts');
	if (amount === Infinity) {
		const isPurchase = leads('purchase') && names('at', 'merchant', 'from', 'to');
		return isPurchase ? spending(evidence) : UNRECOGNISED;
	}
	if (isIncoming(evidence)) {
		return stated(
			'income',
			says('cash') ? 'none' : 'receiving',
			says('salary') ? 'salary' : null
		);
	}
	const operation = spending(evidence);
	const plausible =
		says(...OPERATIONS, 'amount') ||
		names('from', 'inside', 'with', 'line', 'subject', 'none') ||
		tokens.length <= 2;
	return operation.sure || plausible ? operation : UNRECOGNISED;
}

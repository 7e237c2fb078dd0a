import type { Day } from '../calendar';

/** Offsets into `Reading.text`. */
export type Span = { start: number; end: number };

export type Reading = {
	/** This message alone, without invisible marks and with `\n` line ends. */
	text: string;
	kind: 'spend' | 'refund' | 'income' | 'declined' | 'otp' | 'other';
	/** Text that is not recognised is `other` with no detail. */
	detail: 'cash' | 'salary' | 'ownAccounts' | 'advert' | null;
	/** Unsigned, with the currency's decimals: `125.50`, `3.105`. */
	amount: string | null;
	/** ISO code. It is foreign when the message gives no value in the home currency. */
	currency: string | null;
	merchant: string | null;
	date: Day | null;
	/** `HH:mm` */
	time: string | null;
	/** The other plausible reading of the same digits. */
	otherDate: Day | null;
	/** Fields that the user should check. */
	unsure: ('amount' | 'merchant' | 'date')[];
	/** 0 to 1. Under 0.8 whenever a field is unsure or the kind is a guess. */
	confidence: number;
	marks: { amount?: Span; merchant?: Span; date?: Span };
};

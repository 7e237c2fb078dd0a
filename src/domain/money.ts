import { BigNumber } from 'bignumber.js';

import { tidyLine, toLatinDigits } from './text';

/** An amount in hundredths of the user's currency. Always an integer. */
export type Minor = number;

export const MAX_AMOUNT: Minor = 99_999_999_999;

/** Every one of these has two decimals. */
export const CURRENCIES = [
	'SAR',
	'AED',
	'QAR',
	'EGP',
	'USD',
	'EUR',
	'GBP',
	'INR',
	'PKR',
	'PHP',
	'BDT',
	'TRY',
	'MAD',
	'MYR',
	'CAD',
	'AUD',
	'CHF',
] as const;
export type Currency = (typeof CURRENCIES)[number];

type AmountProblem = 'empty' | 'notNumber' | 'ambiguous' | 'thirdDecimal' | 'tooLarge';
export type AmountReading = { minor: Minor } | { problem: AmountProblem };

const LONGEST_AMOUNT_TEXT = 64;
const OWN_SIGNS: Partial<Record<Currency, string>> = {
	SAR: 'SR|ر\\.? ?س\\.?|ريال(?: سعودي)?|﷼|\u20c1',
	AED: 'د\\.? ?إ\\.?|درهم',
	EGP: 'ج\\.? ?م\\.?|جنيه',
	USD: '\\$',
	EUR: '€',
	GBP: '£',
	INR: '₹',
};

/** Each captures the whole part and the decimals. Earlier spellings win: `1,250` is 1250. */
const SPELLINGS = [
	/^(\d*)(?:[.٫](\d*))?$/,
	/^([1-9]\d{0,2}(?:[,٬ '’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:[.٫](\d*))?$/,
	/^(\d*|[1-9]\d{0,2}(?:[. ]\d{3})+),(\d{0,2})$/,
	/^([1-9]\d{0,2}(?:\.\d{3}){2,})$/,
];

/** Reads an amount as people type it. The user's own currency may stand beside the number. */
export function readAmount(typed: string, currency?: Currency): AmountReading {
	if (typed.length > LONGEST_AMOUNT_TEXT) return { problem: 'tooLarge' };
	let text = toLatinDigits(tidyLine(typed)).replaceAll('،', ',');
	if (text === '') return { problem: 'empty' };
	if (currency) {
		const sign = `(?:${currency}|${OWN_SIGNS[currency] ?? currency})`;
		text = text.replace(new RegExp(`^([-−–+]?) ?${sign}|${sign}$`, 'i'), '$1');
	}
	const negative = /^\s*[-−–]/.test(text);
	text = text
		.replace(/^\s*[-−–+]/, '')
		.trim()
		.replace(/ ?([.,٫٬]) ?/g, '$1');
	if (!/^[\d.,٫٬ '’]+$/.test(text) || !/\d/.test(text)) return { problem: 'notNumber' };

	const match = SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean);
	if (!match) return { problem: 'ambiguous' };
	const [, whole = '', decimals = ''] = match;
	if (decimals.length > 2) return { problem: 'thirdDecimal' };
	const minor = new BigNumber(`0${whole.replace(/\D/g, '')}.${decimals}0`).shiftedBy(2);
	if (minor.isGreaterThan(MAX_AMOUNT)) return { problem: 'tooLarge' };
	return { minor: negative && !minor.isZero() ? -minor.toNumber() : minor.toNumber() };
}

/** `-1250.50`: for files and other programs. */
export function toDecimal(minor: Minor): string {
	const digits = String(Math.abs(minor)).padStart(3, '0');
	return `${minor < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `1,250.50`, or `1,250` when there are no hundredths. `readAmount` reads it back. */
export function formatAmount(minor: Minor): string {
	return toDecimal(minor)
		.replace(/\.00$/, '')
		.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

export function sum(amounts: readonly Minor[]): Minor {
	let total = 0;
	for (const amount of amounts) total += amount;
	return total;
}

/** Estimates and suggestions are given in whole units of the currency. */
export const floorToUnit = (minor: number): Minor => Math.floor(minor / 100) * 100;
export const ceilToUnit = (minor: number): Minor => Math.ceil(minor / 100) * 100;

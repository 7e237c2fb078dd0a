import { MAX_AMOUNT } from '../money';
import { DOT_FOR_THOUSANDS, THREE_DECIMALS } from './vocabulary/currencies';

const MOST_DIGITS = String(MAX_AMOUNT).length - 2;
const POINT = /^(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?$/;
const COMMA = /^(\d+|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d{1,3}))?$/;
const ONE_MARK_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * A bank's digits as a decimal string. A typed amount (`readAmount`) differs: it has two decimals
 * and can be refused, whereas here the currency decides and the doubt is passed on.
 */
export function readDecimal(
	written: string,
	currency: string
): { decimal: string | null; doubtful: boolean } {
	const text = written
		.replace(/[٫．]/g, '.')
		.replace(/[٬،，]/g, ',')
		.replace(/['’]/g, ' ');
	const places = THREE_DECIMALS.includes(currency) ? 3 : 2;
	const threeDigits = ONE_MARK_THREE_DIGITS.test(text);
	const commaFirst = threeDigits && text.includes('.') && DOT_FOR_THOUSANDS.includes(currency);
	const match = commaFirst ? COMMA.exec(text) : (POINT.exec(text) ?? COMMA.exec(text));
	if (!match) return { decimal: null, doubtful: true };

	const whole = (match[1] ?? '').replace(/\D/g, '').replace(/^0+/, '') || '0';
	const decimals = (match[2] ?? '').padEnd(places, '0');
	const excess = /[1-9]/.test(decimals.slice(places));
	if (whole.length > MOST_DIGITS || decimals.length > 6) return { decimal: null, doubtful: true };
	return {
		decimal: `${whole}.${excess ? decimals : decimals.slice(0, places)}`,
		doubtful: excess || (threeDigits && text.includes(places === 3 ? ',' : '.')),
	};
}

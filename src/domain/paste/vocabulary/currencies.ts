/**
 * Spellings besides the code itself. One that is listed under several codes means the home
 * currency if that is among them, and otherwise the first.
 */
export const CURRENCY_SPELLINGS: Record<string, string> = {
	SAR: 'sr., s.r., ر.س., رس, ريال, ريالا, ريالات, ريال سعودي, \u20c1, riyal, riyals, saudi riyal, saudi riyals',
	AED: 'dhs., dh, dirham, dirhams, د.إ., درهم, درهم إماراتي',
	QAR: 'qr., ر.ق., ريال, ريال قطري, riyal, riyals',
	OMR: 'ro., r.o., ر.ع., ريال, ريال عماني',
	KWD: 'kd., د.ك., دينار, دينار كويتي',
	BHD: 'bd., د.ب., دينار, دينار بحريني',
	JOD: 'jd., د.أ., دينار, دينار أردني',
	EGP: 'l.e., e£, جم, ج.م., ج, جنيه, جنيها, جنيه مصري',
	USD: '$, us$, dollar, dollars, دولار, دولار أمريكي',
	EUR: '€, euro, euros, يورو',
	GBP: '£, جنيه إسترليني',
	INR: '₹, rs., rupees, روبية',
	PKR: 'rs., rupees, روبية',
	PHP: '₱',
	BDT: '৳, tk.',
	TRY: '₺, tl, ليرة تركية',
	MAD: 'dh, dhs., درهم, درهم مغربي',
	MYR: 'rm',
	CAD: '$, c$, ca$',
	AUD: '$, a$, au$',
	JPY: '¥',
};

export const OTHER_CURRENCIES =
	`AMD AZN BAM BGN BRL CHF CNY CZK DKK DZD ETB GEL GHS HKD HUF IDR IQD ISK
	KES KRW KZT LBP LKR LYD MUR MVR MXN NGN NOK NPR NZD PLN RON RSD RUB SDG SEK SGD SYP THB TND TWD TZS
	UAH UGX UZS VND YER ZAR`.split(/\s+/);

/** Currencies only in capitals, since they are words too. */
export const WORDLIKE_CURRENCIES = ['TRY', 'MAD', 'GEL', 'RUB', 'RON', 'BAM'];

export const THREE_DECIMALS = ['KWD', 'BHD', 'OMR', 'JOD', 'IQD', 'LYD', 'TND'];

/** Where `1.250` is usually more than a thousand. */
export const DOT_FOR_THOUSANDS = ['EUR', 'TRY', 'IDR', 'BRL', 'DKK', 'VND', 'RON'];

// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { differenceInCalendarDays, format } from 'date-fns';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { createInstance } from 'i18next';

import { toDate, type Day, type LocalTime, type Month } from '@/domain/calendar';
import { formatAmount, type Minor } from '@/domain/money';

import { CATALOGUE } from './catalogue';

export const LANGUAGE_NAMES = { en: 'English', ar: 'العربية' };
export type Language = keyof typeof LANGUAGE_NAMES;

const ARABIC_LETTER = /[\u0600-\u06ff]/;
/** Keeps a run in its own direction, so a Latin name or a minus sign cannot reorder its line. */
const isolate = (text: string) => `\u2068${text}\u2069`;

function directionRules(isRtl: boolean) {
	return {
		embed: (value: string) => (isRtl || ARABIC_LETTER.test(value) ? isolate(value) : value),
		/** A line takes the direction of its first letter, which may belong to a user's own text. */
		anchor: (line: string) =>
			line.startsWith('\u2068') ? `${isRtl ? '\u200f' : '\u200e'}${line}` : line,
	};
}

function translator(language: Language, { embed, anchor }: ReturnType<typeof directionRules>) {
	const features = Object.entries(CATALOGUE).map(([name, strings]) => [name, strings[language]]);
	const i18n = createInstance();
	void i18n.init({
		lng: language,
		resources: { [language]: { translation: Object.fromEntries(features) } },
		initAsync: false,
		fallbackLng: false,
		nsSeparator: false,
	});
	// A screen asks for dozens of lines, so i18next finds each only once, and it is filled in here.
	const find = i18n.t as (key: string, options: object) => string;
	const found = new Map<string, string>();
	return ((key: string, values: Record<string, string | number> = {}) => {
		const { count } = values;
		const id = `${key} ${count}`;
		const line = found.get(id) ?? find(key, { count, skipInterpolation: true });
		found.set(id, line);
		return anchor(line.replace(/\{\{(\w+)\}\}/g, (_, name) => embed(String(values[name]))));
	}) as typeof i18n.t;
}

function createLocale(language: Language) {
	const isRtl = language === 'ar';
	const { embed, anchor } = directionRules(isRtl);
	const t = translator(language, { embed, anchor });
	const date = (when: string, pattern: string) =>
		format(toDate(when), pattern, { locale: isRtl ? ar : enGB });
	/** Only a minus sign can move, so only a negative amount is isolated. */
	const amount = (minor: Minor) =>
		isRtl && minor < 0 ? isolate(formatAmount(minor)) : formatAmount(minor);
	const currency = (code: string) => (code === 'SAR' ? t('common.riyal') : code);
	return {
		language,
		isRtl,
		t,
		amount,
		currency,
		money: (minor: Minor, code: string) =>
			t('common.money', { amount: amount(minor), currency: currency(code) }),
		/** Short facts on one line, in reading order whatever their scripts. */
		facts: (...parts: (string | false | null | undefined)[]) =>
			anchor(
				parts
					.filter((part): part is string => Boolean(part))
					.map(embed)
					.join(' · ')
			),
		month: (month: Month) => date(month, 'LLLL yyyy'),
		shortMonth: (month: Month) => date(month, isRtl ? 'LLLL' : 'LLL'),
		fullDay: (day: Day) => date(day, isRtl ? 'd MMMM yyyy' : 'd MMM yyyy'),
		/** "Today", "Yesterday", or the date, with its year only when that is not this one. */
		day(day: Day, today: Day) {
			const daysAgo = differenceInCalendarDays(toDate(today), toDate(day));
			if (daysAgo === 0) return t('common.today');
			if (daysAgo === 1) return t('common.yesterday');
			const year = day.slice(0, 4) === today.slice(0, 4) ? '' : ' yyyy';
			return date(day, (isRtl ? 'EEEE d MMMM' : 'EEE d MMM') + year);
		},
		/** "22nd" in English. Arabic says "day 22". */
		ordinal: (day: number) => (isRtl ? String(day) : enGB.localize.ordinalNumber(day)),
		time: (when: LocalTime) => when.slice(11, 16),
	};
}

export type Locale = ReturnType<typeof createLocale>;

/** Dates are Gregorian and digits are 0–9 in both. */
export const LOCALES: Record<Language, Locale> = { en: createLocale('en'), ar: createLocale('ar') };

import { LOCALES, type Locale } from '@/i18n/locales';
import { chosenLanguage, usePreferences } from '@/store/preferences';

/** The strings (`t`) and the formats of the language in use. */
export function useLocale(): Locale {
	return LOCALES[usePreferences(chosenLanguage)];
}

import { createContext, use } from 'react';

import { LOCALES, type Locale } from '@/i18n/locales';

export const LocaleContext = createContext<Locale>(LOCALES.en);

/** The strings (`t`) and the formats of the language in use. */
export function useLocale(): Locale {
	return use(LocaleContext);
}

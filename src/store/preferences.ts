import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/i18n/locales';
import type { Scheme } from '@/theme/palette';

/** They belong to the device, not the account. */
type Preferences = { language: Language | 'device'; theme: Scheme | 'device' };

export const usePreferences = create<Preferences>()(
	persist((): Preferences => ({ language: 'device', theme: 'device' }), {
		name: 'preferences',
		storage: createJSONStorage(() => AsyncStorage),
		// Start-up waits for them, so that the first frame is in the right language.
		skipHydration: true,
	})
);

/** The first of the device's languages that the app speaks. */
const DEVICE_LANGUAGE =
	getLocales()
		.map((locale) => locale.languageCode)
		.find((code) => code === 'ar' || code === 'en') ?? 'en';

export const chosenLanguage = ({ language }: Preferences): Language =>
	language === 'device' ? DEVICE_LANGUAGE : language;

import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_500Medium } from '@expo-google-fonts/readex-pro/500Medium';
import { ReadexPro_600SemiBold } from '@expo-google-fonts/readex-pro/600SemiBold';
import { ReadexPro_700Bold } from '@expo-google-fonts/readex-pro/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { watchDate } from '@/store/clock';
import { openDatabase } from '@/store/database';
import { usePreferences } from '@/store/preferences';

void preventAutoHideAsync();

const FONT_FILES = {
	ReadexPro_400Regular,
	ReadexPro_500Medium,
	ReadexPro_600SemiBold,
	ReadexPro_700Bold,
	...Ionicons.font,
};

/** Holds the splash screen until the fonts, the preferences and the database are ready. */
export function StartUp({ children }: { children: ReactNode }) {
	const [ready, setReady] = useState(false);
	useEffect(() => {
		void Promise.all([
			loadAsync(FONT_FILES),
			usePreferences.persist.rehydrate(),
			openDatabase(),
		]).then(() => {
			setReady(true);
			hide();
		});
		return watchDate();
	}, []);
	return ready ? children : null;
}

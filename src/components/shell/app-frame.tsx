import { QueryClientProvider } from '@tanstack/react-query';
import { DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LocaleContext } from '@/hooks/use-locale';
import { SchemeContext } from '@/hooks/use-palette';
import { LOCALES } from '@/i18n/locales';
import { chosenLanguage, usePreferences } from '@/store/preferences';
import { queries } from '@/store/queries';
import { PALETTES } from '@/theme/palette';

import { DialogHost } from './dialog-host';
import { Surface } from './surface';
import { ToastHost } from './toast-host';

/** What every screen stands in, the ones that report a failure included. */
export function AppFrame({ children }: { children: ReactNode }) {
	const locale = LOCALES[usePreferences(chosenLanguage)];
	const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
	const theme = usePreferences((preferences) => preferences.theme);
	const scheme = theme === 'device' ? deviceScheme : theme;
	const colors = { ...DefaultTheme.colors, background: PALETTES[scheme].page };
	return (
		<GestureHandlerRootView style={{ flex: 1 }}>
			<KeyboardProvider>
				<QueryClientProvider client={queries}>
					<LocaleContext value={locale}>
						<SchemeContext value={scheme}>
							<ThemeProvider
								value={{ ...DefaultTheme, dark: scheme === 'dark', colors }}
							>
								<LocaleProvider direction={locale.isRtl ? 'rtl' : 'ltr'}>
									<Surface scheme={scheme} locale={locale}>
										<StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
										{children}
										<ToastHost />
										<DialogHost />
									</Surface>
								</LocaleProvider>
							</ThemeProvider>
						</SchemeContext>
					</LocaleContext>
				</QueryClientProvider>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}

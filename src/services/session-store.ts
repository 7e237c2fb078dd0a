import {
	deleteItemAsync,
	getItemAsync,
	setItemAsync,
	WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

const KEY = 'session';
// Keeps the token out of backups, and so off any phone that one is restored to.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const readSession = (): Promise<string | null> => getItemAsync(KEY, OPTIONS);
export const keepSession = (session: string): Promise<void> => setItemAsync(KEY, session, OPTIONS);
export const forgetSession = (): Promise<void> => deleteItemAsync(KEY, OPTIONS);

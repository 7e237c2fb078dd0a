import AsyncStorage from '@react-native-async-storage/async-storage';
import Toast from 'react-native-toast-message';

import { removeExports } from '@/services/export-files';
import { forgetSession } from '@/services/session-store';

import { useClock } from './clock';
import { database, useDatabase } from './database';
import { usePreferences } from './preferences';
import { queries } from './queries';

/**
 * Removes the budget and the account from this device, and so returns to onboarding. The language
 * and the theme stay, and nothing is sent. The rows go last: until then a failure leaves the user
 * where they can try again.
 */
export async function eraseDevice(): Promise<void> {
	await forgetSession();
	await removeExports();
	const kept = usePreferences.persist.getOptions().name;
	const keys = await AsyncStorage.getAllKeys();
	await AsyncStorage.multiRemove(keys.filter((key) => key !== kept));
	await database().erase();

	useDatabase.setState({ user: null });
	useClock.setState({ chosenMonth: null });
	queries.clear();
	// Its Undo would write a deleted row back.
	Toast.hide();
}

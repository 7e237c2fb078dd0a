import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteDeviceFile } from '@/db/device-connection';
import { removeExports } from '@/services/export-files';
import { forgetSession } from '@/services/session-store';

import { useClock } from './clock';
import { closeDatabase, database, useDatabase } from './database';
import { usePreferences } from './preferences';
import { queries } from './queries';
import { hideToast } from './toast';
import { useTransactionFilter } from './transaction-filter';

/** The rows go last: until then a failure leaves the user where they can try again. */
async function eraseAround(eraseRows: () => Promise<void>): Promise<void> {
	await forgetSession();
	await removeExports();
	const kept = usePreferences.persist.getOptions().name;
	const keys = await AsyncStorage.getAllKeys();
	await AsyncStorage.multiRemove(keys.filter((key) => key !== kept));
	await eraseRows();

	useDatabase.setState({ user: null });
	useClock.setState({ chosenMonth: null });
	useTransactionFilter.setState({}, true);
	queries.clear();
	// Its Undo would write a deleted row back.
	hideToast();
}

/**
 * Removes the budget and the account from this device, and so returns to onboarding. The language
 * and the theme stay, and nothing is sent.
 */
export const eraseDevice = (): Promise<void> => eraseAround(() => database().erase());

/** After `eraseDevice`, this leaves the app as it was installed. */
export function forgetPreferences(): void {
	usePreferences.setState(usePreferences.getInitialState());
	usePreferences.persist.clearStorage();
}

/** A damaged file cannot be emptied, so it is removed. Only ever on the user's confirmed choice. */
export const discardDamagedFile = (): Promise<void> =>
	eraseAround(() => closeDatabase().then(deleteDeviceFile));

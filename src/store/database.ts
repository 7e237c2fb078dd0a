import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { Database } from '@/db/database';
import { connectToDevice } from '@/db/device-connection';
import { MIGRATION_SCRIPTS } from '@/db/migration-scripts';
import { readUser } from '@/db/users';
import type { User } from '@/domain/records';

import { queries } from './queries';

type DatabaseState = {
	database: Database | null;
	/** Null until onboarding is done. */
	user: User | null;
	/** Why the app cannot show the budget. */
	failure: unknown;
};

export const useDatabase = create<DatabaseState>(() => ({
	database: null,
	user: null,
	failure: null,
}));

export async function openDatabase(): Promise<void> {
	const environment = { now: () => new Date(), newId: randomUUID };
	const opened = await Database.open(await connectToDevice(), MIGRATION_SCRIPTS, environment);
	opened.onCommit((changed) => {
		if (changed.has('user')) {
			opened.read(readUser).then(
				(user) => useDatabase.setState({ user }),
				(failure: unknown) => useDatabase.setState({ failure })
			);
		}
		if (changed.size > 0) void queries.invalidateQueries();
	});
	// Before the read, so that a file which fails it can still be closed.
	useDatabase.setState({ database: opened });
	useDatabase.setState({ user: await opened.read(readUser), failure: null });
}

/** Forgets all that was read, so that the next opening starts from the file alone. */
export async function closeDatabase(): Promise<void> {
	const opened = useDatabase.getState().database;
	useDatabase.setState({ database: null, user: null });
	queries.clear();
	await opened?.close().catch(() => {});
}

/** Screens render only once it is open. */
export function database(): Database {
	const opened = useDatabase.getState().database;
	if (!opened) throw new Error('The database is not open.');
	return opened;
}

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
};

export const useDatabase = create<DatabaseState>(() => ({ database: null, user: null }));

export async function openDatabase(): Promise<void> {
	const environment = { now: () => new Date(), newId: randomUUID };
	const opened = await Database.open(await connectToDevice(), MIGRATION_SCRIPTS, environment);
	opened.onCommit((changed) => {
		if (changed.has('user'))
			void opened.read(readUser).then((user) => useDatabase.setState({ user }));
		if (changed.size > 0) void queries.invalidateQueries();
	});
	useDatabase.setState({ database: opened, user: await opened.read(readUser) });
}

/** Screens render only once it is open. */
export function database(): Database {
	const opened = useDatabase.getState().database;
	if (!opened) throw new Error('The database is not open.');
	return opened;
}

import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { create } from 'zustand';

import type { Database } from '@/db/database';
import { countOps, requeueRefused } from '@/db/pending-ops';
import { becomeGuest, readAccount, type Account } from '@/db/sync-state';
import { readUser } from '@/db/users';
import { sessionSchema } from '@/domain/sync-contract';
import { forgetSession, keepSession, readSession } from '@/services/session-store';
import { accountApi, ApiFailure, failedWith, type AccountApi } from '@/services/sync/api';
import { SyncEngine, type SyncStatus } from '@/services/sync/engine';
import { join, type JoinQuestions } from '@/services/sync/join';

import { SERVER_URL } from './account-server';
import { database, useDatabase } from './database';
import { eraseDevice } from './erase';

type AccountState = SyncStatus & {
	/** Null for a guest, and undefined until it has been read. */
	account: Account | null | undefined;
	pending: number;
	refused: number;
};

const IDLE: SyncStatus = { busy: false, problem: null };
const EXPIRED: SyncStatus = { busy: false, problem: 'expired' };

export const useAccountState = create<AccountState>(() => ({
	...IDLE,
	account: undefined,
	pending: 0,
	refused: 0,
}));

/** Exists only while there is a session. Nothing else listens to the network. */
let link: { api: AccountApi; engine: SyncEngine; close: () => void } | null = null;
let watched: Database | null = null;

function disconnect(status: SyncStatus): void {
	link?.close();
	link = null;
	useAccountState.setState(status);
}

function connect(api: AccountApi): void {
	disconnect(IDLE);
	const engine = new SyncEngine(database(), api, (status) => useAccountState.setState(status));
	const subscriptions = [
		addNetworkStateListener(({ isConnected }) => isConnected && void engine.sync()),
		AppState.addEventListener('change', (state) => state === 'active' && void engine.sync()),
	];
	const close = () => {
		engine.stop();
		for (const subscription of subscriptions) subscription.remove();
	};
	link = { api, engine, close };
	void engine.sync();
}

async function refresh(): Promise<Account | null> {
	const state = await database().read(async (db) => ({
		account: await readAccount(db),
		...(await countOps(db)),
	}));
	if (!state.account) disconnect(IDLE);
	useAccountState.setState(state);
	return state.account;
}

/**
 * The database says who is signed in, and a token counts only if it is that account's. The iOS
 * keychain outlives a reinstall, so a token alone must not sign anyone in.
 */
async function resume(): Promise<void> {
	const account = await refresh();
	if (!account || link) return;
	const session = await readSession()
		.then((kept) => sessionSchema.parse(JSON.parse(kept ?? '')))
		.catch(() => null);
	if (link) return;
	if (SERVER_URL && session?.accountId === account.accountId)
		connect(accountApi(SERVER_URL, session));
	else disconnect(EXPIRED);
}

/** Starts following the account, and syncing if there is one. Calling it again does nothing. */
export function watchAccount(): void {
	if (watched === database()) return;
	watched = database();
	const showFailure = () => useAccountState.setState({ problem: 'failed' });
	watched.onCommit(() => {
		if (useAccountState.getState().account !== null) refresh().catch(showFailure);
	});
	resume().catch(showFailure);
}

/** Finishes a sign-in. If the user backs out it revokes the session and gives false. */
export async function enterAccount(api: AccountApi, questions: JoinQuestions): Promise<boolean> {
	if (!(await join(database(), api, questions))) {
		void api.signOut();
		return false;
	}
	await refresh();
	await keepSession(JSON.stringify(api.session));
	connect(api);
	// The budget's screens open only once there is a user.
	useDatabase.setState({ user: await database().read(readUser) });
	return true;
}

/** Offers the refused changes again too. */
export async function syncNow(): Promise<void> {
	await database().write(requeueRefused);
	await link?.engine.sync();
}

/** For work that needs the account's latest rows: fails unless a sync goes through. */
export async function catchUp(): Promise<void> {
	await link?.engine.sync();
	const { problem } = useAccountState.getState();
	if (!link || problem === 'expired') throw new ApiFailure('unauthorized');
	if (problem === 'offline') throw new ApiFailure('offline');
	if (problem === 'failed') throw new Error('The last changes could not be saved.');
}

export async function keepAsGuest(): Promise<void> {
	await database().write(becomeGuest);
	await forgetSession();
}

/** The session is over by now, so if `cleanUp` fails the device is left asking for a sign-in. */
async function leave(cleanUp: () => Promise<void>): Promise<void> {
	link?.engine.stop();
	await cleanUp().catch((error: unknown) => {
		disconnect(EXPIRED);
		throw error;
	});
}

export function signOut(): Promise<void> {
	void link?.api.signOut();
	return leave(eraseDevice);
}

export async function deleteAccount(localData: 'keep' | 'erase'): Promise<void> {
	if (!link) throw new ApiFailure('unauthorized');
	const { api } = link;
	// What other devices added would otherwise be lost with the account.
	if (localData === 'keep') await catchUp();
	await api.deleteAccount().catch((error: unknown) => {
		if (failedWith(error, 'unauthorized')) disconnect(EXPIRED);
		throw error;
	});
	await leave(localData === 'keep' ? keepAsGuest : eraseDevice);
}

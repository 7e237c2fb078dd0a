import type { Obstacle } from './storage-access';

const LOCK = 'budget-database';
let held = false;

/**
 * Only one tab can hold SQLite's files, and a tab that tried too early cannot try again. So each
 * waits its turn, and keeps the lock until it closes.
 */
export function claimStorage(report: (obstacle: Obstacle) => void): Promise<void> {
	return new Promise((resolve, reject) => {
		if (held) return resolve();
		if (!window.isSecureContext) return report('insecure');
		const hold = () => {
			held = true;
			resolve();
			return new Promise<never>(() => {});
		};
		navigator.locks
			.request(LOCK, { ifAvailable: true }, (lock) => {
				if (lock) return hold();
				report('otherTab');
				return navigator.locks.request(LOCK, hold);
			})
			.catch(reject);
	});
}

/** Asks the browser not to clear the budget when space runs low. It may refuse. */
export async function keepStorage(): Promise<void> {
	await navigator.storage.persist();
}

/** expo-sqlite's worker starts once for each page, and stays broken after a failed start. */
export function restartStorage(_reopen: () => void): void {
	window.location.replace('/');
}

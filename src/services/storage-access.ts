/** Why the database cannot be opened from here. */
export type Obstacle = 'otherTab' | 'insecure';

// A phone runs one copy of the app, and keeps its files until it is uninstalled.

export async function claimStorage(_report: (obstacle: Obstacle) => void): Promise<void> {}

export async function keepStorage(): Promise<void> {}

export function restartStorage(reopen: () => void): void {
	reopen();
}

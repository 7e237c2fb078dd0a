import type { Database } from '@/db/database';
import { countOps } from '@/db/pending-ops';

import { ApiFailure, failedWith, type AccountApi } from './api';
import { AccountGone, exchange, ownAccount } from './exchange';

/** `failed` is the device's own fault, such as a full disk. Only `expired` is not retried. */
export type SyncProblem = 'offline' | 'failed' | 'expired';
export type SyncStatus = { busy: boolean; problem: SyncProblem | null };

/** Lets a burst of edits leave in one push. */
const EDIT_DELAY_MS = 300;

/** From 2 seconds to 5 minutes, less up to half so that devices do not all come back at once. */
export const retryDelay = (failures: number): number =>
	Math.min(1000 * 2 ** failures, 300_000) * (1 - Math.random() / 2);

/** Keeps one account's database in step, until it is stopped or the account leaves the device. */
export class SyncEngine {
	private problem: SyncProblem | null = null;
	private failures = 0;
	private running: Promise<void> | null = null;
	private wanted = false;
	private stopped = false;
	private timer: ReturnType<typeof setTimeout> | undefined;
	private readonly stopListening: () => void;

	constructor(
		private readonly database: Database,
		private readonly api: AccountApi,
		private readonly report: (status: SyncStatus) => void,
		private readonly delayAfter = retryDelay
	) {
		this.stopListening = database.onCommit((changed) => {
			if (changed.size > 0) void this.noticeEdits();
		});
	}

	/** Syncs without waiting out a backoff. Asked during a run, it runs once more. Never fails. */
	sync(): Promise<void> {
		this.wanted = true;
		this.running ??= Promise.resolve().then(() => this.run());
		return this.running;
	}

	stop(): void {
		this.stopped = true;
		clearTimeout(this.timer);
		this.stopListening();
	}

	private async run(): Promise<void> {
		while (this.wanted && !this.stopped) {
			this.wanted = false;
			clearTimeout(this.timer);
			this.report({ busy: true, problem: this.problem });
			await this.attempt();
		}
		this.running = null;
	}

	private async attempt(): Promise<void> {
		try {
			await exchange(this.database, this.api);
			this.problem = null;
			this.failures = 0;
		} catch (error) {
			if (error instanceof AccountGone) this.stop();
			else if (failedWith(error, 'unauthorized')) this.problem = 'expired';
			else {
				this.problem = error instanceof ApiFailure ? 'offline' : 'failed';
				this.syncAfter(this.delayAfter(++this.failures));
			}
		}
		if (this.stopped) return;
		this.report({ busy: false, problem: this.problem });
		if (this.problem === 'expired') this.stop();
		// An edit made while a retry was succeeding has not been scheduled.
		else if (!this.problem) await this.noticeEdits();
	}

	private async noticeEdits(): Promise<void> {
		try {
			const { pending, refused } = await this.database.read((db) =>
				ownAccount(db, this.api).then(() => countOps(db))
			);
			if (pending > refused && !this.problem) this.syncAfter(EDIT_DELAY_MS);
		} catch (error) {
			if (error instanceof AccountGone) this.stop();
			else this.syncAfter(this.delayAfter(++this.failures));
		}
	}

	private syncAfter(milliseconds: number): void {
		clearTimeout(this.timer);
		if (!this.stopped) this.timer = setTimeout(() => void this.sync(), milliseconds);
	}
}

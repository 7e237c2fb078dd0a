import { OWN_ID, type User } from '@/domain/records';

import { findRow, type Sql } from './rows';
import type { Writer } from './writer';

export type UserSettings = Pick<User, 'currency' | 'salaryDay' | 'warnThresholdPct'>;

export const DEFAULT_SETTINGS: UserSettings = {
	currency: 'SAR',
	salaryDay: 27,
	warnThresholdPct: 80,
};

/** Null until onboarding is done. */
export const readUser = (db: Sql): Promise<User | null> => findRow(db, 'user', OWN_ID);

export async function saveSettings(writer: Writer, settings: Partial<UserSettings>): Promise<void> {
	const user = await readUser(writer.sql);
	const fresh = { id: OWN_ID, createdAt: writer.now.getTime(), ...DEFAULT_SETTINGS };
	await writer.save('user', [{ ...(user ?? fresh), ...settings }]);
}

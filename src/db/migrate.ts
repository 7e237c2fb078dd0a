import { StorageError } from './storage-error';
import type { Transactor } from './transactor';

/** Applies the scripts that the file has not seen, all or none. `user_version` counts them. */
export async function migrate(connection: Transactor, scripts: readonly string[]): Promise<void> {
	const [row] = await connection.query('PRAGMA user_version', []);
	const version = Number(row?.[0]);
	if (version > scripts.length) throw new StorageError('newer');
	if (version === scripts.length) return;
	await connection.transact(async () => {
		for (const script of scripts.slice(version)) await connection.exec(script);
		await connection.exec(`PRAGMA user_version = ${scripts.length}`);
	});
}

import { addMonths } from 'date-fns';
import { z } from 'zod';

import type { Database } from '@/db/database';
import { findRow } from '@/db/rows';
import { readAccount } from '@/db/sync-state';
import type { Currency, Minor } from '@/domain/money';
import { OWN_ID, RECORDS, type Tier } from '@/domain/records';
import type { Entitlement } from '@/domain/tiers';

export type Offer = { tier: Tier; monthlyPrice: Minor; currency: Currency };
type PurchaseOutcome = 'bought' | 'cancelled' | 'refused';

export type SubscriptionService = {
	getOffers(): Promise<readonly Offer[]>;
	/** Anything but `bought` leaves the tier as it was. */
	purchase(tierId: Tier): Promise<PurchaseOutcome>;
	/** Asks the account again for what it holds. Rejects when the account cannot be reached. */
	restore(): Promise<Entitlement>;
	/** Works offline. `tierAt` says whether it still holds. */
	getEntitlement(): Promise<Entitlement>;
};

type Dependencies = {
	database: () => Database;
	storage: {
		getItem(key: string): Promise<string | null>;
		setItem(key: string, value: string): Promise<void>;
		removeItem(key: string): Promise<void>;
	};
	/** Stands where an app store would show its payment sheet. */
	approve: (offer: Offer) => Promise<boolean>;
	/** Brings the account's rows up to date. */
	pull: () => Promise<void>;
};

const OFFERS: readonly Offer[] = [
	{ tier: 'free', monthlyPrice: 0, currency: 'SAR' },
	{ tier: 'premium', monthlyPrice: 1500, currency: 'SAR' },
	{ tier: 'investment', monthlyPrice: 2000, currency: 'SAR' },
	{ tier: 'bundle', monthlyPrice: 2900, currency: 'SAR' },
];
const FREE: Entitlement = { tier: 'free', expiresAt: null, lastCheckedAt: 0 };

const CACHE_KEY = 'entitlement';
const CACHED = z.object({ accountId: z.string(), row: RECORDS.entitlement });

/** Charges nothing. The entitlement is a synced row, which is how it follows the account. */
export function localSubscriptions({
	database,
	storage,
	approve,
	pull,
}: Dependencies): SubscriptionService {
	async function cachedFor(accountId: string): Promise<Entitlement> {
		const cached = CACHED.parse(JSON.parse((await storage.getItem(CACHE_KEY)) ?? ''));
		return cached.accountId === accountId ? cached.row : FREE;
	}

	async function getEntitlement(): Promise<Entitlement> {
		const { account, row } = await database().read(async (db) => ({
			account: await readAccount(db),
			row: await findRow(db, 'entitlement', OWN_ID),
		}));
		// A cache that cannot be read or written must not stop a screen from opening.
		if (!account)
			return storage.removeItem(CACHE_KEY).then(
				() => FREE,
				() => FREE
			);
		if (!row) return cachedFor(account.accountId).catch(() => FREE);
		const cached = JSON.stringify({ accountId: account.accountId, row });
		return storage.setItem(CACHE_KEY, cached).then(
			() => row,
			() => row
		);
	}

	return {
		getOffers: async () => OFFERS,
		getEntitlement,
		async purchase(tierId) {
			const offer = OFFERS.find(({ tier }) => tier === tierId && tier !== 'free');
			if (!offer || !(await database().read(readAccount))) return 'refused';
			if (!(await approve(offer))) return 'cancelled';
			await database().write((writer) =>
				writer.save('entitlement', [
					{
						id: OWN_ID,
						tier: offer.tier,
						expiresAt: addMonths(writer.now, 1).getTime(),
						lastCheckedAt: writer.now.getTime(),
					},
				])
			);
			await getEntitlement();
			return 'bought';
		},
		async restore() {
			if (await database().read(readAccount)) await pull();
			return getEntitlement();
		},
	};
}

import { CATALOG, iconOf, topicOf, type Kind, type Topic, type TopicIcon } from './catalog';
import { subjectsOf } from './expense-name';
import { merchantKey } from './merchant-key';
import { kindOfMerchant } from './merchant-kind';

export type { Topic };

const FALLBACK_ICON = 'wallet-outline';

export type ExpenseIcon = typeof FALLBACK_ICON | TopicIcon;

/** Ionicons names, the fallback first. */
export const EXPENSE_ICONS: readonly [ExpenseIcon, ...ExpenseIcon[]] = [
	FALLBACK_ICON,
	...new Set((Object.keys(CATALOG) as Kind[]).map(iconOf)),
];

export function guessIcon(expenseName: string): ExpenseIcon {
	const kind = subjectsOf(expenseName)
		.map((subject) => subject.brand ?? subject.kind)
		.find((candidate) => candidate !== null);
	return kind === undefined ? FALLBACK_ICON : iconOf(kind);
}

/** What a merchant most likely sells, or null where the bundled lists leave doubt. */
export function hintedTopic(merchant: string): Topic | null {
	const kind = kindOfMerchant(merchantKey(merchant));
	return kind === null ? null : topicOf(kind);
}

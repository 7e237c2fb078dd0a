import { CATALOG, type Topic } from './catalog';
import { subjectsOf } from './expense-name';
import { merchantKey } from './merchant-key';
import { topicOfKey } from './merchant-topic';

export type { Topic };

const FALLBACK_ICON = 'wallet-outline';

export type ExpenseIcon = typeof FALLBACK_ICON | (typeof CATALOG)[Topic]['icon'];

/** Ionicons names, the fallback first. */
export const EXPENSE_ICONS: readonly [ExpenseIcon, ...ExpenseIcon[]] = [
	FALLBACK_ICON,
	...new Set(Object.values(CATALOG).map(({ icon }) => icon)),
];

export function guessIcon(expenseName: string): ExpenseIcon {
	const topic = subjectsOf(expenseName)
		.map((subject) => subject.topic ?? subject.brand)
		.find((candidate) => candidate !== null);
	return topic === undefined ? FALLBACK_ICON : CATALOG[topic].icon;
}

/** What a merchant most likely sells, or null where the bundled lists leave doubt. */
export function hintedTopic(merchant: string): Topic | null {
	return topicOfKey(merchantKey(merchant));
}

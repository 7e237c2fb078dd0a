import { account } from './strings/account';
import { adjust } from './strings/adjust';
import { charts } from './strings/charts';
import { common } from './strings/common';
import { expense } from './strings/expense';
import { exporting } from './strings/exporting';
import { goals } from './strings/goals';
import { onboarding } from './strings/onboarding';
import { paste } from './strings/paste';
import { paywall } from './strings/paywall';
import { plan } from './strings/plan';
import { privacy } from './strings/privacy';
import { problem } from './strings/problem';
import { settings } from './strings/settings';
import { stores } from './strings/stores';
import { transactions } from './strings/transactions';

export const CATALOGUE = {
	account,
	adjust,
	charts,
	common,
	expense,
	exporting,
	goals,
	onboarding,
	paste,
	paywall,
	plan,
	privacy,
	problem,
	settings,
	stores,
	transactions,
};

declare module 'i18next' {
	interface CustomTypeOptions {
		resources: {
			translation: { [Feature in keyof typeof CATALOGUE]: (typeof CATALOGUE)[Feature]['en'] };
		};
	}
}

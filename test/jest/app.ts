import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { saveExpense } from '@/db/expenses';
import { saveSalary } from '@/db/month-plans';
import { readTransactionPage } from '@/db/transaction-lists';
import { saveSettings } from '@/db/users';
import { monthOf } from '@/domain/calendar';
import { useClock } from '@/store/clock';
import { closeDatabase, database } from '@/store/database';
import { usePreferences } from '@/store/preferences';

export const button = (name) => screen.findByRole('button', { name });
export const press = async (name) => fireEvent.press(await button(name));
export const type = async (label, text) =>
	fireEvent.changeText(await screen.findByLabelText(label), text);
export const visit = (path) => act(() => router.navigate(path));
export const thisMonth = () => monthOf(useClock.getState().today);
export const savedTransactions = () => database().read((db) => readTransactionPage(db, {}, 50));

/** A fresh install, as far as onboarding. */
export async function launch() {
	await closeDatabase();
	usePreferences.setState({ language: 'en' });
	renderRouter('./app');
	await button('Continue as guest');
}

/** On Plan, with a salary of 10,000 and 1,000 for Groceries, whose id is `food`. */
export async function launchWithPlan() {
	await launch();
	const month = thisMonth();
	await act(() =>
		database().write(async (writer) => {
			await saveSettings(writer, {});
			await saveSalary(writer, { month, salaryAmount: 1_000_000, salaryDate: `${month}-27` });
			await saveExpense(writer, {
				id: 'food',
				name: 'Groceries',
				type: 'recurring',
				recurring: true,
				month,
				budget: 100_000,
			});
		})
	);
	await button('Add expense');
}

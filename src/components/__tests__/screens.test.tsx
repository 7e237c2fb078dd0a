import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { getStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform, StyleSheet } from 'react-native';

import { readExpenses } from '@/db/expenses';
import { database } from '@/store/database';
import { usePreferences } from '@/store/preferences';

import {
	button,
	launch,
	launchWithPlan,
	press,
	savedTransactions,
	type,
	visit,
} from '../../../test/jest/app';

const shown = async (words) => expect(await screen.findAllByText(words)).not.toHaveLength(0);
const closed = () => waitFor(() => expect(screen).toHavePathname('/'));

test('a guest sets a salary and adds an expense, choosing its type natively', async () => {
	await launch();
	await press('Continue as guest');
	await press('Add salary');
	await type('Salary', '10000');
	await press('Save');
	await closed();
	await shown(/10,000/);

	await press('Add expense');
	await type('Name', 'Car');
	await type('Monthly budget', '١٬٤٠٠');
	if (Platform.OS === 'ios') await press(/^Type/);
	fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'loan', 4);
	await press('Save');
	await closed();
	await shown(/1,400/);
	expect(await database().read(readExpenses)).toMatchObject([{ name: 'Car', type: 'loan' }]);
});

test('a double tap saves one transaction, and Plan warns', async () => {
	await launchWithPlan();
	visit('/edit/transaction');
	await type('Amount', '850');
	await press('All expenses');
	fireEvent.press((await screen.findAllByText('Groceries')).at(-1));
	const save = await button('Save');
	fireEvent.press(save);
	fireEvent.press(save);
	await closed();
	await shown('Approaching');
	expect(await savedTransactions()).toMatchObject([{ amount: 85_000, expenseId: 'food' }]);
});

test('a failed write keeps the form, with the day from the native picker', async () => {
	await launchWithPlan();
	visit('/edit/transaction');
	await type('Amount', '42');
	const day = new Date(2024, 1, 29);
	if (Platform.OS === 'ios')
		fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, day);
	else {
		await press(/^Date/);
		await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, day));
	}
	await database().read((db) => db.run('PRAGMA query_only = ON'));
	await press('Save');
	await shown(/^Could not save/);
	expect(screen.getByDisplayValue('42')).toBeOnTheScreen();

	await database().read((db) => db.run('PRAGMA query_only = OFF'));
	await press('Save');
	await closed();
	expect(await savedTransactions()).toMatchObject([
		{ amount: 4200, occurredAt: expect.stringMatching(/^2024-02-29/) },
	]);
});

test('a pasted message is reviewed before it is saved', async () => {
	getStringAsync.mockResolvedValue('Purchase SAR 125.50 at Fresh Mart 03/05');
	await launchWithPlan();
	await press('Paste a bank message');
	await press('Paste');
	await screen.findByDisplayValue('125.50');
	expect(await savedTransactions()).toEqual([]);
	await press('Save');
	await closed();
	expect(await savedTransactions()).toMatchObject([
		{ amount: 12_550, merchant: 'Fresh Mart', source: 'paste' },
	]);
});

test('Arabic runs from the right', async () => {
	await launchWithPlan();
	await act(async () => usePreferences.setState({ language: 'ar' }));
	await shown('الخطة');
	const mirrored = screen.UNSAFE_root.findAll(
		({ props }) => StyleSheet.flatten(props.style)?.direction === 'rtl'
	);
	expect(mirrored).not.toHaveLength(0);
});

test.each([
	['/transactions', 'No transactions yet'],
	['/charts', 'No spending recorded yet.'],
	['/goals', /goal(?!s$)/i],
	['/expense/food', 'Last 6 months'],
	['/safe-to-spend', 'Days left, with today'],
	['/edit/goal?expenseId=food', 'Save'],
	['/paywall', /Premium/],
	['/settings', /Currency/],
	['/settings/expenses', 'Groceries'],
	['/settings/rules', /merchant/i],
	['/settings/export', /CSV/],
	['/settings/your-data', 'Your data'],
	['/sign-in', 'Accounts are unavailable'],
])('%s renders', async (path, words) => {
	await launchWithPlan();
	visit(path);
	await shown(words);
});

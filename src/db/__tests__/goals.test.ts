import { beforeEach, expect, test } from 'bun:test';

import { bunConnection } from '../../../test/support/bun-connection';
import { openDatabase } from '../../../test/support/open-database';
import { deleteExpense, saveExpense } from '../expenses';
import {
	addContribution,
	archiveGoal,
	countOpenGoals,
	readContributions,
	readGoal,
	removeContribution,
	saveGoal,
	unarchiveGoal,
} from '../goals';

let database;
let expenseId;
const addExpense = (name) =>
	database.write((writer) =>
		saveExpense(writer, {
			name,
			type: 'recurring',
			recurring: true,
			month: '2027-01',
			budget: 50_000,
		})
	);
const save = (edit = {}, limit = 3) =>
	database.write((writer) =>
		saveGoal(
			writer,
			{
				expenseId,
				monthlyTarget: 50_000,
				horizonMonths: 60,
				scenarios: [400, 600, 1000],
				...edit,
			},
			limit
		)
	);
const contribute = (goalId, amount, date = '2027-01-05') =>
	database.write((writer) => addContribution(writer, { goalId, amount, date }));
const read = (id) => database.read((db) => readGoal(db, id));

beforeEach(async () => {
	database = await openDatabase(bunConnection());
	expenseId = await addExpense('Internet');
});

test('the stored status follows contributions and edits both ways', async () => {
	const id = await save();
	const stored = async () => (await read(id)).goal.status;
	await contribute(id, 9_999_999);
	expect(await stored()).toBe('active');
	await contribute(id, 1, '2027-01-06');
	expect(await stored()).toBe('achieved');
	await save({ id, monthlyTarget: 60_000 });
	expect(await stored()).toBe('active');
	await save({ id });
	expect(await stored()).toBe('achieved');
	const [newest] = await database.read((db) => readContributions(db, id));
	await database.write((writer) => removeContribution(writer, newest.id));
	expect(await read(id)).toMatchObject({ contributed: 9_999_999, goal: { status: 'active' } });
});

test('a contribution from another phone achieves the goal too', async () => {
	const goalId = await save();
	const row = {
		id: 'far',
		updatedAt: 1,
		deleted: false,
		goalId,
		amount: 10_000_000,
		date: '2027-01-05',
	};
	await database.write((writer) => writer.accept('contribution', [row]));
	expect((await read(goalId)).status).toBe('achieved');
});

test('the limit holds for new and unarchived goals, and never stops an edit', async () => {
	const [first, second] = [await save(), await save(), await save()];
	await contribute(second, 10_000_000);
	expect(await save()).toBeNull();
	expect(await save({ id: second, horizonMonths: 12 }, 1)).toBe(second);
	await database.write((writer) => archiveGoal(writer, first));
	expect(await save()).toBeString();
	expect(await database.write((writer) => unarchiveGoal(writer, first, 3))).toBe(false);
	expect((await read(first)).status).toBe('archived');
	expect(await database.write((writer) => unarchiveGoal(writer, first, Infinity))).toBe(true);
	expect(await database.read(countOpenGoals)).toBe(4);
});

test('the goal of a deleted expense is archived, and stays so under another expense', async () => {
	const id = await save();
	await contribute(id, 700);
	await database.write((writer) => deleteExpense(writer, expenseId));
	expect(await read(id)).toMatchObject({
		status: 'archived',
		name: 'Internet',
		expense: null,
		contributed: 700,
	});
	await save({ id, expenseId: await addExpense('Phone') });
	expect(await read(id)).toMatchObject({ status: 'archived', name: 'Phone' });
});

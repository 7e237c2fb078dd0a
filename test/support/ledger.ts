import { openMonth } from '@/db/budget-lines';
import type { Database } from '@/db/database';
import { saveExpense } from '@/db/expenses';
import { learnRules } from '@/db/merchant-rules';
import { saveSalary } from '@/db/month-plans';
import { saveSettings } from '@/db/users';
import type { Draft } from '@/db/writer';
import { dayIn, dayNumber, daysIn, monthOf, monthsUpTo, type Day } from '@/domain/calendar';
import { ceilToUnit, sum } from '@/domain/money';
import type { ExpenseType } from '@/domain/records';

type Kind = [name: string, type: ExpenseType, usual: number, merchants: string[], dueOn?: number];

/** Those with a due day are bills. `usual` is one payment, in whole units. */
const KINDS: Kind[] = [
	['Groceries', 'recurring', 90, ['Fresh Mart', 'Panda Retail', 'أسواق التميمي', 'Danube']],
	['Rent', 'recurring', 3000, ['Ejar'], 1],
	['Eating out', 'unplanned', 55, ['Harbour Grill', 'مطعم الرومانسية', 'Al Baik', 'Jahez']],
	['Fuel', 'recurring', 70, ['Aldrees', 'محطة ساسكو']],
	['Electricity', 'recurring', 320, ['Saudi Electricity'], 26],
	['Coffee', 'unplanned', 18, ['Barns', 'Dune Café', 'قهوة الصباح']],
	['Car loan', 'loan', 1400, ['Auto Finance'], 27],
	['Pharmacy', 'unplanned', 45, ['Nahdi', 'صيدلية الدواء']],
	['Internet', 'recurring', 290, ['STC'], 5],
	['Furniture', 'setup', 240, ['IKEA', 'Home Centre']],
];
const UNASSIGNED_SHARE = 0.002;
const REFUND_SHARE = 0.01;
const BRANCHES = 40;

export type LedgerSize = { transactions: number; months: number; expenses: number; today: Day };

/** A Lehmer generator, so that every run fills the same ledger. */
function seededRandom(): () => number {
	let state = 20_270_106;
	return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/**
 * Fills an empty database with a user, salaries, budgets, rules and exactly `transactions`
 * transactions, spread evenly over the months up to today. Gives the expenses' ids.
 */
export function fillLedger(database: Database, size: LedgerSize): Promise<string[]> {
	const random = seededRandom();
	const below = (limit: number) => Math.floor(random() * limit);
	const pick = <T>(values: readonly T[]) => values[below(values.length)] as T;
	const digits = (limit: number) => String(below(limit)).padStart(2, '0');
	const hex = (length: number) =>
		below(16 ** length)
			.toString(16)
			.padStart(length, '0');
	const newId = () => `${hex(4)}${hex(4)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(6)}${hex(6)}`;

	const months = monthsUpTo(monthOf(size.today), size.months);
	const expenses = Array.from({ length: size.expenses }, (_, index) => {
		const [name, type, usual, merchants, dueOn] = KINDS[index % KINDS.length] as Kind;
		const round = Math.floor(index / KINDS.length);
		const label = round === 0 ? name : `${name} ${round + 1}`;
		return { id: newId(), name: label, type, usual: usual * 100, merchants, dueOn };
	});
	const bills = expenses.filter(({ dueOn }) => dueOn !== undefined);
	const everyday = expenses.filter(({ dueOn }) => dueOn === undefined);
	const paymentsEach = Math.max(
		1,
		(size.transactions / size.months - bills.length) / everyday.length
	);
	const budgetOf = ({ usual, dueOn }: (typeof expenses)[number]) =>
		dueOn ? usual : ceilToUnit(usual * paymentsEach * 1.1);

	const transactions = months.flatMap((month, index) => {
		const upTo = (passed: number) => Math.floor((size.transactions * passed) / size.months);
		const lastDay = month === monthOf(size.today) ? dayNumber(size.today) : daysIn(month);
		const due = bills.filter(({ dueOn = 0 }) => dueOn <= lastDay);
		return Array.from(
			{ length: upTo(index + 1) - upTo(index) },
			(_, nth): Draft<'transaction'> => {
				const { id, usual, merchants, dueOn } = due[nth] ?? pick(everyday);
				const sign = random() < REFUND_SHARE ? -1 : 1;
				return {
					id: newId(),
					expenseId: !dueOn && random() < UNASSIGNED_SHARE ? null : id,
					amount: dueOn ? usual : sign * Math.round(usual * (0.25 + 1.5 * random())),
					merchant: dueOn ? pick(merchants) : `${pick(merchants)} ${1 + below(BRANCHES)}`,
					occurredAt: `${dayIn(month, dueOn ?? 1 + below(lastDay))}T${digits(24)}:${digits(60)}:00`,
					timeKnown: true,
					source: 'paste',
					parsedConfidence: 0.9,
				};
			}
		).sort((one, other) => (one.occurredAt < other.occurredAt ? -1 : 1));
	});

	return database.write(async (writer) => {
		await saveSettings(writer, {});
		for (const expense of expenses) {
			const { id, name, type } = expense;
			const month = months[0] ?? monthOf(size.today);
			await saveExpense(writer, {
				id,
				name,
				type,
				recurring: true,
				month,
				budget: budgetOf(expense),
			});
		}
		const salaryAmount = ceilToUnit(sum(expenses.map(budgetOf)) * 1.15);
		for (const month of months) {
			await saveSalary(writer, { month, salaryAmount, salaryDate: dayIn(month, 27) });
			await openMonth(writer, month);
		}
		await writer.save('transaction', transactions);
		await learnRules(writer, transactions.slice(-500));
		return expenses.map(({ id }) => id);
	});
}

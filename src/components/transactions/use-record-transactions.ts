import { router } from 'expo-router';

import { alarmWords, leftOrOver } from '@/components/plan/status-words';
import { readRules } from '@/db/merchant-rules';
import { findRow } from '@/db/rows';
import { readUnassignedFrom } from '@/db/transaction-lists';
import { saveTransactions, setTransactionDeleted, type TransactionEdit } from '@/db/transactions';
import { alarmOf } from '@/domain/attention';
import { monthOf } from '@/domain/calendar';
import { merchantKey } from '@/domain/match/merchant-key';
import { statusOf, type MonthSummary } from '@/domain/month-summary';
import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { fetchMonth } from '@/hooks/use-month';
import type { Locale } from '@/i18n/locales';
import { haptics } from '@/services/haptics';
import { showMonth, useClock } from '@/store/clock';
import { database } from '@/store/database';
import { confirm } from '@/store/dialog';
import { toast } from '@/store/toast';

const WORST_FIRST = ['exceeded', 'headingOver', 'approaching'] as const;

/** Says that it saved and, above all, which expense it moved into a worse state. */
function announce(
	locale: Locale,
	edits: readonly TransactionEdit[],
	before: MonthSummary,
	after: MonthSummary
) {
	const { t, facts } = locale;
	const saved = t('transactions.savedCount', { count: edits.length });
	const currentMonth = monthOf(useClock.getState().today);
	const elsewhere = edits
		.map((edit) => monthOf(edit.occurredAt))
		.find((month) => month !== currentMonth);
	const counted = elsewhere && t('transactions.savedIn', { month: locale.month(elsewhere) });
	const open = (month: string, go: () => void) => () => {
		showMonth(month);
		go();
	};
	const touched = after.rows.filter((row) =>
		edits.some((edit) => edit.expenseId === row.expense.id)
	);

	for (const kind of WORST_FIRST) {
		const row = touched.find((now) => {
			const was = statusOf(before, now.expense.id);
			return (
				alarmOf(now) === kind && (!was || alarmOf(was) !== kind || was.state !== now.state)
			);
		});
		if (!row) continue;
		const { message, detail } = alarmWords(locale, kind, row, after);
		const adjust = open(after.month, () =>
			router.navigate({ pathname: '/edit/move', params: { to: row.expense.id } })
		);
		haptics.warn();
		return toast({
			tone: kind === 'exceeded' ? 'over' : 'caution',
			message: facts(saved, message),
			detail: facts(detail, counted),
			action: { label: t('plan.attention.adjust'), onPress: adjust },
		});
	}
	if (elsewhere) {
		return toast({
			message: saved,
			detail: counted,
			action: {
				label: t('transactions.show'),
				onPress: open(elsewhere, () => router.dismissTo('/')),
			},
		});
	}
	const [only] = touched.length === 1 ? touched : [];
	toast({
		tone: only?.state === 'exceeded' ? 'caution' : 'good',
		message: facts(saved, only?.expense.name, only && leftOrOver(locale, only)),
	});
}

/** The assignments that are about to teach something new, one for each merchant. */
async function newLessons(edits: readonly TransactionEdit[]) {
	const lessons = new Map(
		edits.flatMap(({ merchant, expenseId }) =>
			expenseId ? [[merchantKey(merchant), { merchant, expenseId }]] : []
		)
	);
	for (const rule of await database().read(readRules))
		if (rule.expenseId === lessons.get(rule.id)?.expenseId) lessons.delete(rule.id);
	return [...lessons.values()];
}

async function record(
	locale: Locale,
	edits: readonly TransactionEdit[],
	afterwards: (work: () => Promise<void>) => void
) {
	const { t } = locale;
	const months = edits.map((edit) => monthOf(edit.occurredAt)).sort();
	const currentMonth = monthOf(useClock.getState().today);
	const month = months.includes(currentMonth) ? currentMonth : (months.at(-1) ?? currentMonth);
	const before = await fetchMonth(month);
	const lessons = await newLessons(edits);
	await database().write((writer) => saveTransactions(writer, edits));

	// The save has happened, whatever becomes of what follows. Waiting for the month means that
	// the screen underneath is never uncovered with its old figures.
	await fetchMonth(month).then(
		(after) => announce(locale, edits, before, after),
		() => toast({ message: t('common.saved') })
	);
	afterwards(async () => {
		for (const { merchant, expenseId } of lessons) {
			const others = await database().read((db) => readUnassignedFrom(db, merchant));
			const expense =
				others.length > 0 &&
				(await database().read((db) => findRow(db, 'expense', expenseId)));
			const agreed =
				expense &&
				(await confirm({
					title: t('transactions.siblingsTitle'),
					message: t('transactions.siblingsMessage', {
						count: others.length,
						merchant,
						name: expense.name,
					}),
					label: t('transactions.siblingsConfirm'),
					cancelLabel: t('transactions.siblingsCancel'),
				}));
			if (agreed)
				await record(
					locale,
					others.map((other) => ({ ...other, expenseId })),
					() => {}
				);
		}
	});
}

/** How every screen saves and deletes transactions, so that each says the same things afterwards. */
export function useRecordTransactions() {
	const locale = useLocale();
	const { t } = locale;
	const act = useAction({ overlap: true });
	const mark = (id: string, deleted: boolean) =>
		database().write((writer) => setTransactionDeleted(writer, id, deleted));
	return {
		save: (edits: readonly TransactionEdit[]) => record(locale, edits, act),
		remove: async (id: string) => {
			await mark(id, true);
			toast({
				message: t('transactions.deleted'),
				action: { label: t('common.undo'), onPress: () => act(() => mark(id, false)) },
			});
		},
	};
}

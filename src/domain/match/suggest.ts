import type { Expense } from '../records';
import { homesOf, type Kind } from './catalog';
import { subjectsOf, type Subject } from './expense-name';
import { learnedExpense, type Rule } from './learned';
import { merchantKey } from './merchant-key';
import { kindOfMerchant } from './merchant-kind';
import { nameScore } from './name-match';
import { mayBeCut } from './same-merchant';
import { withLatinBrands } from './vocabulary';
import { bareWords } from './words';

export type Suggestion = { expenseId: string; reason: 'rule' | 'name' | 'hint' };

type Named = Pick<Expense, 'id' | 'name'>;

/** The closest kind first, then the most fitting word; a narrowed name such as "Kids clothes" last. */
function hintScore({ kind, brand, plain, rank }: Subject, homes: readonly Kind[]): number {
	// "Netflix subscription" is not where SPOTIFY goes.
	const distance = kind === null || brand !== null ? -1 : homes.indexOf(kind);
	if (distance < 0) return 0;
	if (plain) return 1 - distance / 10 - rank / 1000;
	// A loan with a name of its own is owed to one lender, and seldom to this one.
	return distance === 0 && kind !== 'loan' ? 0.1 : 0;
}

function ranked(expenses: readonly Named[], scoreOf: (subject: Subject) => number) {
	return expenses
		.map(({ id, name }) => {
			const subjects = subjectsOf(name);
			return { id, score: Math.max(0, ...subjects.map(scoreOf)), breadth: subjects.length };
		})
		.filter(({ score }) => score > 0)
		.sort((a, b) => b.score - a.score || a.breadth - b.breadth);
}

/**
 * The expenses that a merchant may belong to, best first: the user's rule, then expenses named
 * like it, then the bundled hints. The first one gets preselected, so doubt gives an empty list.
 */
export function suggestExpenses(
	merchant: string,
	expenses: readonly Named[],
	rules: readonly Rule[]
): Suggestion[] {
	const key = merchantKey(merchant);
	if (key === '') return [];
	const kind = kindOfMerchant(key);
	const homes = kind === null ? [] : homesOf(kind);
	const payee = {
		words: withLatinBrands(bareWords(key.split(' '))),
		homes,
		mayBeCut: mayBeCut(key),
	};

	const reasons = new Map<string, Suggestion['reason']>();
	const learned = learnedExpense(key, rules, (id) =>
		expenses.some((expense) => expense.id === id)
	);
	if (learned !== null) reasons.set(learned, 'rule');

	const stages = [
		['name', ranked(expenses, (subject) => nameScore(subject, payee))],
		['hint', ranked(expenses, (subject) => hintScore(subject, homes))],
	] as const;
	for (const [reason, matches] of stages) {
		const [best, second] = matches;
		const isTie =
			second !== undefined && best?.score === second.score && best.breadth === second.breadth;
		if (isTie && reasons.size === 0) return [];
		for (const { id } of matches) if (!reasons.has(id)) reasons.set(id, reason);
	}
	return Array.from(reasons, ([expenseId, reason]) => ({ expenseId, reason }));
}

import type { Expense } from '../records';
import { NEXT_BEST, type Topic } from './catalog';
import { subjectsOf, type Subject } from './expense-name';
import { learnedExpense, type Rule } from './learned';
import { merchantKey } from './merchant-key';
import { topicOfKey } from './merchant-topic';
import { nameScore } from './name-match';
import { mayBeCut } from './same-merchant';
import { bareWords } from './words';

export type Suggestion = { expenseId: string; reason: 'rule' | 'name' | 'hint' };

type Named = Pick<Expense, 'id' | 'name'>;

/** From 0 to 1: the topic itself, then the topic narrowed down, then each next best topic. */
function hintScore(subject: Subject, topic: Topic | null): number {
	// "Netflix subscription" is not where SPOTIFY goes.
	if (topic === null || subject.topic === null || subject.brand !== null) return 0;
	if (subject.topic === topic) return subject.plain ? 1 - subject.rank / 1000 : 0.6;
	const distance = NEXT_BEST[topic]?.indexOf(subject.topic) ?? -1;
	return distance >= 0 && subject.plain ? 0.5 - distance / 10 - subject.rank / 10_000 : 0;
}

function ranked(expenses: readonly Named[], scoreOf: (subject: Subject) => number) {
	return expenses
		.map(({ id, name }) => ({ id, score: Math.max(0, ...subjectsOf(name).map(scoreOf)) }))
		.filter(({ score }) => score > 0)
		.sort((a, b) => b.score - a.score);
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
	const topic = topicOfKey(key);
	const payee = { words: bareWords(key.split(' ')), topic, mayBeCut: mayBeCut(key) };

	const learned = learnedExpense(key, rules, (id) =>
		expenses.some((expense) => expense.id === id)
	);
	const reasons = new Map<string, Suggestion['reason']>(
		learned === null ? [] : [[learned, 'rule']]
	);
	const stages = [
		['name', ranked(expenses, (subject) => nameScore(subject, payee))],
		['hint', ranked(expenses, (subject) => hintScore(subject, topic))],
	] as const;
	for (const [reason, [best, second, ...rest]] of stages) {
		if (reasons.size === 0 && best !== undefined && best.score === second?.score) return [];
		for (const match of [best, second, ...rest]) {
			if (match !== undefined && !reasons.has(match.id)) reasons.set(match.id, reason);
		}
	}
	return Array.from(reasons, ([expenseId, reason]) => ({ expenseId, reason }));
}

export function MakeGoalButton(_: { expenseId: string }) {
	return null;
}

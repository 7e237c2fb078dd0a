import { create } from 'zustand';

type Choice<Value> = { label: string; value: Value; destructive?: boolean };
type Question<Value> = {
	title: string;
	message?: string;
	choices: Choice<Value>[];
	cancelLabel?: string;
};

export const useDialog = create<{
	open: (Question<unknown> & { answer: (value: unknown) => void }) | null;
}>(() => ({ open: null }));

/** Gives the value chosen, or null on Cancel. `Alert.alert` does nothing on web, hence our own. */
export function ask<const Value>(question: Question<Value>): Promise<Value | null> {
	useDialog.getState().open?.answer(null);
	return new Promise((resolve) => {
		const answer = (value: unknown) => {
			useDialog.setState({ open: null });
			resolve(value as Value | null);
		};
		useDialog.setState({ open: { ...question, answer } });
	});
}

export async function confirm({
	label,
	destructive,
	...question
}: Omit<Question<true>, 'choices'> & Omit<Choice<true>, 'value'>): Promise<boolean> {
	return (await ask({ ...question, choices: [{ label, destructive, value: true }] })) === true;
}

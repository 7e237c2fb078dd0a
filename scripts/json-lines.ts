import { createInterface } from 'node:readline';

/** Writes one line of JSON for each line of JSON on standard input. */
export async function answerJsonLines<Input>(answer: (input: Input) => unknown): Promise<void> {
	const answers: string[] = [];
	for await (const line of createInterface({ input: process.stdin })) {
		if (line.trim() !== '') answers.push(`${JSON.stringify(answer(JSON.parse(line)))}\n`);
	}
	process.stdout.write(answers.join(''));
}

import { Scroller } from '@/components/ui/scroller';
import { Text } from '@/components/ui/text';
import type { Reading } from '@/domain/paste/reading';
import { useLocale } from '@/hooks/use-locale';

const MARKS = {
	amount: { tone: 'brand', wash: 'bg-brand-wash' },
	merchant: { tone: 'good', wash: 'bg-good-wash' },
	date: { tone: 'goal', wash: 'bg-goal-wash' },
} as const;
const LONGEST_SHOWN = 2000;

function pieces({ text, marks }: Reading) {
	const spans = (['amount', 'merchant', 'date'] as const)
		.flatMap((field) => (marks[field] ? [{ field, ...marks[field] }] : []))
		.sort((one, other) => one.start - other.start);
	const parts: { text: string; field?: keyof typeof MARKS }[] = [];
	let position = 0;
	for (const { field, start, end } of spans) {
		if (start < position) continue;
		parts.push({ text: text.slice(position, start) }, { text: text.slice(start, end), field });
		position = end;
	}
	return [...parts, { text: text.slice(position, position + LONGEST_SHOWN) }];
}

/** The message with its amount, merchant and date marked. */
export function MarkedSource({ reading }: { reading: Reading }) {
	const { t, isRtl } = useLocale();
	// A message keeps to the side that its own script starts from.
	const isArabic = /^\P{L}*[\u0600-\u06ff]/u.test(reading.text);
	return (
		<Scroller
			role="group"
			aria-label={t('paste.marked')}
			className="max-h-40 rounded-xl border border-line"
		>
			<Text
				size="small"
				tone="soft"
				align={isArabic === isRtl ? 'start' : 'end'}
				className="px-3 py-2"
			>
				{pieces(reading).map(({ text, field }, index) =>
					field ? (
						<Text
							key={index}
							testID={`mark-${field}`}
							size="small"
							weight="semibold"
							tone={MARKS[field].tone}
							className={`rounded-sm ${MARKS[field].wash}`}
						>
							{text}
						</Text>
					) : (
						text
					)
				)}
			</Text>
		</Scroller>
	);
}

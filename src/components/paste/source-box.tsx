import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import { Notice } from '@/components/ui/notice';
import { Box } from '@/components/ui/primitives';
import { useLocale } from '@/hooks/use-locale';

import type { PasteReview } from './use-paste-review';

/** More than this arriving at once was pasted, not typed. */
const LONGEST_TYPED = 15;

/** Where the text comes from. The clipboard is read here, on a tap, and nowhere else. */
export function SourceBox({ review }: { review: PasteReview }) {
	const { t } = useLocale();
	const { text, typing, refused, read, editText } = review.source;
	const open = typing || review.entries.length === 0;
	const error = refused ? t(`paste.refused.${refused}`) : undefined;
	const [wasEmpty, setWasEmpty] = useState(false);
	const take = (next: string, typed: boolean) => {
		if (wasEmpty) setWasEmpty(false);
		review.editor.discarding(!open && review.corrected, () => read(next, typed));
	};
	async function paste() {
		// A refused paste looks like an empty clipboard on iOS, so it does everywhere.
		const copied = await getStringAsync().catch(() => '');
		if (copied.trim() === '') setWasEmpty(true);
		else take(copied, false);
	}
	const nothing = wasEmpty && (
		<Notice tone="caution" title={t('paste.nothing')} message={t('paste.nothingHint')} />
	);

	if (!open) {
		return (
			<Box className="gap-3">
				<Box className="-my-2 flex-row flex-wrap justify-between">
					<Button
						small
						kind="link"
						icon="clipboard-outline"
						label={t('paste.again')}
						onPress={() => void paste()}
					/>
					<Button small kind="quiet" label={t('paste.editText')} onPress={editText} />
				</Box>
				{nothing}
				{error && <Notice tone="over" message={error} />}
			</Box>
		);
	}
	return (
		<Box className="gap-3">
			<Button
				icon="clipboard-outline"
				label={t('paste.button')}
				onPress={() => void paste()}
			/>
			{nothing}
			<Field label={t('paste.message')} error={error} hint={t('paste.privacy')}>
				<Input
					multiline
					label={t('paste.message')}
					placeholder={t('paste.placeholder')}
					error={error}
					value={text}
					onChangeText={(next) => take(next, next.length - text.length <= LONGEST_TYPED)}
					// Keeps the message out of the keyboard's dictionary and of spell-checking services.
					autoCorrect={false}
					spellCheck={false}
					autoComplete="off"
					className="h-32"
				/>
			</Field>
		</Box>
	);
}

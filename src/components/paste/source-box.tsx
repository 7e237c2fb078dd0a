import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import { Notice } from '@/components/ui/notice';
import { Box } from '@/components/ui/primitives';
import { useLocale } from '@/hooks/use-locale';

/** More than this arriving at once was pasted, not typed. */
const LONGEST_TYPED = 15;

type Props = {
	text: string;
	/** `typing` asks for the box to stay open. */
	onText: (text: string, typing: boolean) => void;
	open: boolean;
	onOpen: () => void;
	error?: string;
};

/** Where the text comes from. The clipboard is read here, on a tap, and nowhere else. */
export function SourceBox({ text, onText, open, onOpen, error }: Props) {
	const { t } = useLocale();
	const [wasEmpty, setWasEmpty] = useState(false);
	const take = (next: string, typing: boolean) => {
		setWasEmpty(false);
		onText(next, typing);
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
			<Box>
				<Box className="-my-2 flex-row flex-wrap justify-between">
					<Button
						small
						kind="link"
						icon="clipboard-outline"
						label={t('paste.again')}
						onPress={() => void paste()}
					/>
					<Button small kind="quiet" label={t('paste.editText')} onPress={onOpen} />
				</Box>
				{nothing}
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

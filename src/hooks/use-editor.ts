import { router, useNavigation } from 'expo-router';
import { usePreventRemove, useRoute } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { haptics } from '@/services/haptics';
import { confirm } from '@/store/dialog';
import { leaveScreen } from '@/store/leaving';

import { useLocale } from './use-locale';

export function goBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace('/');
}

/** Return false to keep the editor open. */
type Work<Values = void> = (values: Values) => Promise<boolean | void>;
export type Editor = ReturnType<typeof useEditor>;

/**
 * What every editor shares: a double tap saves once, a failed write keeps the form and says so, and
 * leaving with unsaved changes asks first.
 */
export function useEditor(dirty: boolean, close?: () => void) {
	const { t } = useLocale();
	const navigation = useNavigation();
	const route = useRoute();
	// It stays `done` while the screen slides away, when a second tap can still land.
	const phase = useRef<'editing' | 'saving' | 'done'>('editing');
	const [failed, setFailed] = useState(false);

	function discarding(changed: boolean, proceed: () => void): void {
		if (!changed) return proceed();
		void confirm({
			title: t('common.discard.title'),
			message: t('common.discard.message'),
			label: t('common.discard.confirm'),
			cancelLabel: t('common.discard.keep'),
			destructive: true,
		}).then((discard) => discard && proceed());
	}
	usePreventRemove(dirty, ({ data }) =>
		discarding(phase.current !== 'done', () => navigation.dispatch(data.action))
	);

	const stepBack = () =>
		navigation.canGoBack() ? leaveScreen(route.key, () => navigation.goBack()) : goBack();

	function finish(work: Work, leave = close ?? stepBack): void {
		if (phase.current !== 'editing') return;
		phase.current = 'saving';
		setFailed(false);
		work().then(
			(outcome) => {
				phase.current = outcome === false ? 'editing' : 'done';
				if (outcome === false) return;
				Keyboard.dismiss();
				haptics.save();
				leave();
			},
			() => {
				phase.current = 'editing';
				setFailed(true);
			}
		);
	}

	return {
		failed,
		/** Goes ahead with something that drops the user's changes, asking first if there are any. */
		discarding,
		/** Runs a write, then closes the editor. */
		finish,
		/** Like `finish`, once the form is valid. */
		submit<Input extends FieldValues, Output>(
			form: Pick<UseFormReturn<Input, unknown, Output>, 'handleSubmit'>,
			work: Work<Output>
		): void {
			finish(async () => {
				let outcome: boolean | void = false;
				await form.handleSubmit(async (values) => {
					outcome = await work(values);
				})();
				return outcome;
			});
		},
	};
}

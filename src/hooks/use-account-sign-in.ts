import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { RECORDS } from '@/domain/records';
import {
	codeSchema,
	emailSchema,
	MAX_PASSWORD_LENGTH,
	MIN_PASSWORD_LENGTH,
	newPasswordSchema,
	passwordSchema,
	type Session,
} from '@/domain/sync-contract';
import {
	accountApi,
	ApiFailure,
	requestCode,
	signInByCode,
	signInByPassword,
} from '@/services/sync/api';
import { enterAccount } from '@/store/account';
import { toast } from '@/store/toast';

import { useAccountQuestions } from './use-account-questions';
import { goBack, useEditor } from './use-editor';
import { useLocale } from './use-locale';

const { currency, salaryDay } = RECORDS.user.shape;
/** What onboarding chose. */
const settingsInLink = z.object({ currency, salaryDay: z.coerce.number().pipe(salaryDay) });

const RULES = {
	email: emailSchema,
	password: passwordSchema,
	code: codeSchema,
	newPassword: newPasswordSchema,
};
type FieldName = keyof typeof RULES;

type Step =
	| { name: 'email' }
	| { name: 'code'; email: string; needsPassword: boolean }
	/** The code is spent by now, so a failed download is retried with the session that it gave. */
	| { name: 'joining'; session: Session };

/** In one step, the router would put a second Plan over the screen that led here. */
function goToPlan(): void {
	if (router.canGoBack()) router.back();
	router.dismissTo('/');
}

/** The sign-in form's steps. `?password=1` sets the password of the account that is signed in. */
export function useAccountSignIn(serverUrl: string, knownEmail: string) {
	const { t, language } = useLocale();
	const params = useLocalSearchParams();
	const questions = useAccountQuestions();
	const [step, setStep] = useState<Step>({ name: 'email' });
	const [busy, setBusy] = useState(false);
	const [failure, setFailure] = useState<ApiFailure | null>(null);
	const form = useForm({
		defaultValues: { email: knownEmail, password: '', code: '', newPassword: '' },
	});
	const { isDirty } = useFormState({ control: form.control });
	const editor = useEditor(isDirty, params.back ? goBack : goToPlan);

	/** Each button needs different fields, so they are checked one by one. */
	function valid(name: FieldName): string | undefined {
		const read = RULES[name].safeParse(form.getValues(name));
		if (read.success) return read.data;
		const limits = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };
		form.setError(name, { message: t(`account.invalid.${name}`, limits) });
		return undefined;
	}

	function show(error: unknown): false {
		if (!(error instanceof ApiFailure)) throw error;
		if (error.code === 'wrong_credentials')
			form.setError('password', { message: t('account.wrongCredentials') });
		else if (error.code === 'wrong_code')
			form.setError('code', { message: t('account.wrongCode') });
		else setFailure(error);
		if (error.code === 'unauthorized') setStep({ name: 'email' });
		return false;
	}

	/** `work` gives true once the user is in. */
	const attempt = (work: () => Promise<boolean>) =>
		editor.finish(() => {
			form.clearErrors();
			setFailure(null);
			setBusy(true);
			return work()
				.catch(show)
				.then((entered) => entered && questions.stillWanted())
				.finally(() => setBusy(false));
		});

	async function enter(session: Session): Promise<boolean> {
		setStep({ name: 'joining', session });
		const firstSettings = settingsInLink.safeParse(params).data;
		const api = accountApi(serverUrl, session);
		const entered = await enterAccount(api, { ...questions, firstSettings });
		if (!entered) setStep({ name: 'email' });
		return entered;
	}

	return {
		form,
		step,
		busy,
		failure,
		saveFailed: editor.failed,
		settingPassword: Boolean(params.password),
		changeEmail: () => setStep({ name: 'email' }),
		retry: (session: Session) => attempt(() => enter(session)),
		sendCode: (needsPassword: boolean) =>
			attempt(async () => {
				const email = valid('email');
				if (!email) return false;
				await requestCode(serverUrl, { email, language });
				if (step.name === 'code') toast({ message: t('account.codeResent') });
				form.setValue('code', '');
				setStep({ name: 'code', email, needsPassword });
				return false;
			}),
		submitPassword: () =>
			attempt(async () => {
				const [email, password] = [valid('email'), valid('password')];
				if (!email || !password) return false;
				return enter(await signInByPassword(serverUrl, { email, password }));
			}),
		submitCode: (email: string, needsPassword: boolean) =>
			attempt(async () => {
				const setsPassword = needsPassword || form.getValues('newPassword') !== '';
				const code = valid('code');
				const newPassword = setsPassword ? valid('newPassword') : undefined;
				if (!code || (setsPassword && !newPassword)) return false;
				const session = await signInByCode(serverUrl, { email, code, newPassword });
				if (setsPassword) toast({ tone: 'good', message: t('account.passwordSet') });
				return enter(session);
			}),
	};
}

export type SignIn = ReturnType<typeof useAccountSignIn>;

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/form-fields';
import { Box } from '@/components/ui/primitives';
import { Text } from '@/components/ui/text';
import { CODE_MINUTES, MIN_PASSWORD_LENGTH } from '@/domain/sync-contract';
import type { SignIn } from '@/hooks/use-account-sign-in';
import { useLocale } from '@/hooks/use-locale';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailStep({ signIn }: { signIn: SignIn }) {
	const { t } = useLocale();
	const { form, busy, settingPassword } = signIn;
	const sendCode = () => signIn.sendCode(settingPassword);
	return (
		<>
			<Text tone="soft">
				{t(settingPassword ? 'account.passwordIntro' : 'account.intro')}
			</Text>
			<TextField
				{...VERBATIM}
				control={form.control}
				name="email"
				label={t('account.email')}
				inputMode="email"
				autoComplete="email"
				readOnly={settingPassword}
				onChangeText={() => form.clearErrors()}
				onSubmitEditing={sendCode}
			/>
			<Button label={t('account.sendCode')} disabled={busy} onPress={sendCode} />
			{!settingPassword && (
				<Box className="gap-3 border-t border-line pt-5">
					<TextField
						{...VERBATIM}
						secureTextEntry
						control={form.control}
						name="password"
						label={t('account.password')}
						hint={t('account.passwordHint')}
						autoComplete="current-password"
						returnKeyType="go"
						onChangeText={() => form.clearErrors('password')}
						onSubmitEditing={signIn.submitPassword}
					/>
					<Button
						kind="secondary"
						label={t('account.withPassword')}
						disabled={busy}
						onPress={signIn.submitPassword}
					/>
					<Button
						kind="link"
						label={t('account.forgot')}
						disabled={busy}
						onPress={() => signIn.sendCode(true)}
					/>
				</Box>
			)}
		</>
	);
}

type CodeProps = { signIn: SignIn; email: string; needsPassword: boolean };

export function CodeStep({ signIn, email, needsPassword }: CodeProps) {
	const { t } = useLocale();
	const { form, busy } = signIn;
	const submit = () => signIn.submitCode(email, needsPassword);
	return (
		<>
			<Text tone="soft">{t('account.codeSent', { email, minutes: CODE_MINUTES })}</Text>
			<TextField
				large
				autoFocus
				control={form.control}
				name="code"
				label={t('account.code')}
				inputMode="numeric"
				autoComplete="one-time-code"
				onChangeText={() => form.clearErrors('code')}
				onSubmitEditing={submit}
			/>
			<TextField
				{...VERBATIM}
				secureTextEntry
				control={form.control}
				name="newPassword"
				label={t(needsPassword ? 'account.newPassword' : 'account.optionalPassword')}
				hint={t('account.newPasswordHint', { min: MIN_PASSWORD_LENGTH })}
				autoComplete="new-password"
				returnKeyType="go"
				onChangeText={() => form.clearErrors('newPassword')}
				onSubmitEditing={submit}
			/>
			<Button label={t('account.continue')} disabled={busy} onPress={submit} />
			<Box className="flex-row flex-wrap justify-center gap-x-8">
				<Button
					kind="link"
					label={t('account.resend')}
					disabled={busy}
					onPress={() => signIn.sendCode(needsPassword)}
				/>
				{!signIn.settingPassword && (
					<Button
						kind="quiet"
						label={t('account.changeEmail')}
						disabled={busy}
						onPress={signIn.changeEmail}
					/>
				)}
			</Box>
		</>
	);
}

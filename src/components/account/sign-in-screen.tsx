import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useAccountSignIn } from '@/hooks/use-account-sign-in';
import { useLocale } from '@/hooks/use-locale';
import { usePalette } from '@/hooks/use-palette';
import { SERVER_URL } from '@/store/account-server';

import { FailureNotice } from './failure-notice';
import { CodeStep, EmailStep } from './sign-in-steps';

function SignInForm({ serverUrl, knownEmail }: { serverUrl: string; knownEmail: string }) {
	const { t } = useLocale();
	const palette = usePalette();
	const signIn = useAccountSignIn(serverUrl, knownEmail);
	const { step, busy, failure, saveFailed } = signIn;
	const title = t(signIn.settingPassword ? 'account.setPassword' : 'account.signIn');
	return (
		<Sheet title={title} failed={saveFailed}>
			{failure && <FailureNotice failure={failure} />}
			{step.name === 'email' && <EmailStep signIn={signIn} />}
			{step.name === 'code' && (
				<CodeStep signIn={signIn} email={step.email} needsPassword={step.needsPassword} />
			)}
			{step.name === 'joining' &&
				(failure || saveFailed ? (
					<Button label={t('common.retry')} onPress={() => signIn.retry(step.session)} />
				) : (
					<Text tone="soft" centred>
						{t('account.joining')}
					</Text>
				))}
			{busy && <ActivityIndicator aria-label={t('common.loading')} color={palette.brand} />}
		</Sheet>
	);
}

export function SignInScreen() {
	const { t } = useLocale();
	const { account } = useAccount();
	if (account === undefined) return null;
	if (SERVER_URL) return <SignInForm serverUrl={SERVER_URL} knownEmail={account?.email ?? ''} />;
	return (
		<Sheet title={t('account.signIn')}>
			<Notice
				title={t('account.unavailable.title')}
				message={t('account.unavailable.message')}
			/>
		</Sheet>
	);
}

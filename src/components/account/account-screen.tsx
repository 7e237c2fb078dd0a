import { router } from 'expo-router';
import { useState } from 'react';

import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Box } from '@/components/ui/primitives';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useAccount } from '@/hooks/use-account';
import { useAccountSummary } from '@/hooks/use-account-summary';
import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { ApiFailure } from '@/services/sync/api';
import { deleteAccount, keepAsGuest, signOut, syncNow } from '@/store/account';
import { ask, confirm } from '@/store/dialog';
import { toast } from '@/store/toast';

import { AccountRow } from './account-row';
import { FailureNotice } from './failure-notice';

function SyncSection() {
	const { t } = useLocale();
	const { problem, refused, busy } = useAccount();
	const { lastSync, waiting } = useAccountSummary();
	const run = useAction();
	return (
		<>
			<Band title={t('account.sync')} />
			<ListRow icon="sync-outline" title={waiting} detail={lastSync} />
			<Box className="gap-3 p-gutter">
				{problem && (
					<Notice
						tone="caution"
						title={t(`account.${problem}.title`)}
						message={t(`account.${problem}.message`)}
					/>
				)}
				{refused > 0 && (
					<Notice
						tone="caution"
						title={t('account.refused.title')}
						message={t('account.refused.message', { refused })}
					/>
				)}
				{problem === 'expired' ? (
					<Button
						label={t('account.signInAgain')}
						onPress={() => router.navigate('/sign-in')}
					/>
				) : (
					<Button
						kind="secondary"
						label={t(busy ? 'account.syncing' : 'account.syncNow')}
						disabled={busy}
						onPress={() => run(syncNow)}
					/>
				)}
			</Box>
		</>
	);
}

function AccountSection({ email }: { email: string }) {
	const { t } = useLocale();
	const { problem, pending } = useAccount();
	const run = useAction();
	const [failure, setFailure] = useState<ApiFailure | null>(null);
	const expired = problem === 'expired';

	async function askToSignOut() {
		const unsent = pending > 0 ? `${t('account.signOut.unsent', { count: pending })} ` : '';
		const sure = await confirm({
			title: t('account.signOut.title'),
			message: unsent + t('account.signOut.message'),
			label: t('account.signOut.action'),
			destructive: true,
		});
		if (sure) await signOut();
	}

	async function askToBeGuest() {
		const sure = await confirm({
			title: t('account.toGuest.title'),
			message: t('account.toGuest.message'),
			label: t('account.toGuest.action'),
		});
		if (sure) await keepAsGuest();
	}

	async function askToDelete() {
		setFailure(null);
		const localData = await ask({
			title: t('account.delete.title'),
			message: t('account.delete.message', { email }),
			choices: [
				{ label: t('account.delete.keep'), value: 'keep', destructive: true },
				{ label: t('account.delete.erase'), value: 'erase', destructive: true },
			],
		});
		if (!localData) return;
		await deleteAccount(localData).then(
			() => toast({ message: t('account.delete.done') }),
			(error: unknown) => {
				if (!(error instanceof ApiFailure)) throw error;
				setFailure(error);
			}
		);
	}

	return (
		<>
			<Band title={t('account.access')} />
			{expired ? (
				<ListRow
					icon="phone-portrait-outline"
					title={t('account.toGuest.action')}
					onPress={() => run(askToBeGuest)}
				/>
			) : (
				<ListRow
					icon="key-outline"
					title={t('account.setPassword')}
					onPress={() => router.navigate('/sign-in?password=1&back=1')}
				/>
			)}
			<ListRow
				icon="log-out-outline"
				title={t('account.signOut.action')}
				onPress={() => run(askToSignOut)}
			/>
			{!expired && (
				<ListRow
					danger
					icon="trash-outline"
					title={t('account.delete.action')}
					onPress={() => run(askToDelete)}
				/>
			)}
			{failure && (
				<Box className="p-gutter">
					<FailureNotice failure={failure} />
				</Box>
			)}
		</>
	);
}

export function AccountScreen() {
	const { t } = useLocale();
	const { account } = useAccount();
	return (
		<Screen back title={t('account.title')}>
			<ScrollBody>
				{account ? (
					<>
						<ListRow icon="person-circle-outline" title={account.email} />
						<SyncSection />
						<AccountSection email={account.email} />
					</>
				) : (
					<AccountRow />
				)}
			</ScrollBody>
		</Screen>
	);
}

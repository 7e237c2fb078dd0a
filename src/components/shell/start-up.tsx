import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_500Medium } from '@expo-google-fonts/readex-pro/500Medium';
import { ReadexPro_600SemiBold } from '@expo-google-fonts/readex-pro/600SemiBold';
import { ReadexPro_700Bold } from '@expo-google-fonts/readex-pro/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { FailureBoundary } from '@/components/recovery/failure-boundary';
import { FailureScreen } from '@/components/recovery/failure-screen';
import { RecoveryScreen } from '@/components/recovery/recovery-screen';
import {
	claimStorage,
	keepStorage,
	restartStorage,
	type Obstacle,
} from '@/services/storage-access';
import { watchDate } from '@/store/clock';
import { closeDatabase, openDatabase, useDatabase } from '@/store/database';
import { usePreferences } from '@/store/preferences';

void preventAutoHideAsync();

const FONT_FILES = {
	ReadexPro_400Regular,
	ReadexPro_500Medium,
	ReadexPro_600SemiBold,
	ReadexPro_700Bold,
	...Ionicons.font,
};

type Stage = 'starting' | 'open' | Obstacle;

async function start(onStage: (stage: Stage) => void): Promise<void> {
	// A font that fails to load must not stand between a user and their budget.
	const look = Promise.allSettled([loadAsync(FONT_FILES), usePreferences.persist.rehydrate()]);
	const show = async (stage: Stage) => {
		await look;
		onStage(stage);
		hide();
	};
	try {
		await claimStorage((obstacle) => void show(obstacle));
		await openDatabase();
	} catch (failure) {
		useDatabase.setState({ failure });
	}
	await show('open');
}

/** Holds the splash screen until the fonts, the preferences and the database are ready. */
export function StartUp({ children }: { children: ReactNode }) {
	const [stage, setStage] = useState<Stage>('starting');
	const failure = useDatabase((state) => state.failure);
	const hasBudget = useDatabase((state) => state.user !== null);

	useEffect(() => {
		void start(setStage);
		return watchDate();
	}, []);
	// Firefox puts the question to the user, so it waits until there is something to keep.
	useEffect(() => {
		if (hasBudget) void keepStorage();
	}, [hasBudget]);

	function restart() {
		setStage('starting');
		void closeDatabase().then(() => restartStorage(() => void start(setStage)));
	}

	if (stage === 'starting') return null;
	if (stage !== 'open') return <RecoveryScreen problem={stage} />;
	if (failure) return <FailureScreen failure={failure} onRetry={restart} onDiscarded={restart} />;
	return <FailureBoundary onDiscarded={restart}>{children}</FailureBoundary>;
}

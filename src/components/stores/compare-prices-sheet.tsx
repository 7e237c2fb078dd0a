import BottomSheet, {
	BottomSheetBackdrop,
	BottomSheetScrollView,
	type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { SearchInput } from '@/components/ui/input';
import { ListRow } from '@/components/ui/list-row';
import { SheetHeader } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { searchUrl, STORES, type StoreLink } from '@/domain/stores';
import { useLocale } from '@/hooks/use-locale';
import { usePalette } from '@/hooks/use-palette';
import { openInBrowser } from '@/services/browser';
import { toast } from '@/store/toast';

// Tall enough that the field stays above the keyboard.
const SNAP_POINTS = ['90%'];

function Backdrop(props: BottomSheetBackdropProps) {
	const { t } = useLocale();
	const style = [props.style, { backgroundColor: usePalette().scrim }];
	return (
		<BottomSheetBackdrop
			{...props}
			style={style}
			opacity={1}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			accessibilityLabel={t('stores.dismiss')}
			accessibilityHint=""
		/>
	);
}

function StoreSearch({ query }: { query: string }) {
	const { t } = useLocale();
	const { bottom } = useSafeAreaInsets();
	const [typed, setTyped] = useState(query);
	const [blank, setBlank] = useState(false);
	const error = blank ? t('stores.blank') : undefined;

	function search(store: StoreLink) {
		const url = searchUrl(store, typed);
		if (url === null) return setBlank(true);
		Keyboard.dismiss();
		openInBrowser(url).catch(() => toast({ tone: 'over', message: t('stores.failed') }));
	}

	return (
		<>
			<View className="border-b border-line px-gutter py-3">
				<Field label={t('stores.product')} error={error}>
					<SearchInput
						label={t('stores.product')}
						value={typed}
						error={error}
						selectTextOnFocus
						onChangeText={(text) => {
							setTyped(text);
							setBlank(false);
						}}
					/>
				</Field>
			</View>
			<BottomSheetScrollView
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
			>
				{STORES.map((store) => (
					<ListRow key={store.id} title={store.name} onPress={() => search(store)}>
						<Icon name="open-outline" size={18} />
					</ListRow>
				))}
			</BottomSheetScrollView>
			<View
				className="border-t border-line bg-band px-gutter pt-2.5"
				style={{ paddingBottom: bottom + 10 }}
			>
				<Text size="tiny" tone="soft">
					{t('stores.footnote')}
				</Text>
			</View>
		</>
	);
}

export function ComparePricesSheet({ query, onClose }: { query: string; onClose: () => void }) {
	const { t } = useLocale();
	const sheet = useRef<BottomSheet>(null);

	useEffect(() => {
		if (Platform.OS !== 'android') return;
		const listener = BackHandler.addEventListener('hardwareBackPress', () => {
			sheet.current?.close();
			return true;
		});
		return () => listener.remove();
	}, []);

	return (
		<BottomSheet
			ref={sheet}
			snapPoints={SNAP_POINTS}
			enableDynamicSizing={false}
			enablePanDownToClose
			onClose={onClose}
			backdropComponent={Backdrop}
			// The library's own handle and background announce themselves as sliders, in English.
			handleComponent={null}
			backgroundComponent={null}
			accessible={false}
			accessibilityRole={null}
			accessibilityLabel={null}
		>
			<View
				role="dialog"
				aria-modal
				aria-label={t('stores.title')}
				className="flex-1 overflow-hidden rounded-t-2xl bg-page"
			>
				<View className="mt-2 h-1 w-9 self-center rounded-full bg-edge" />
				<SheetHeader title={t('stores.title')} onCancel={() => sheet.current?.close()} />
				<StoreSearch query={query} />
			</View>
		</BottomSheet>
	);
}

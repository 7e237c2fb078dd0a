import { Page } from '@/components/ui/screen';
import type { MatchData } from '@/domain/transaction-form';
import { useMatchData } from '@/hooks/use-match-data';

import { BurstSheet } from './burst-sheet';
import { SingleSheet } from './single-sheet';
import { usePasteReview } from './use-paste-review';

function PasteFlow({ known }: { known: MatchData }) {
	const review = usePasteReview(known);
	return review.entries.length > 1 ? (
		<BurstSheet review={review} />
	) : (
		<SingleSheet review={review} />
	);
}

export function PasteSheet() {
	const known = useMatchData();
	return known ? <PasteFlow known={known} /> : <Page />;
}

import { Component, type ReactNode } from 'react';

import { queries } from '@/store/queries';

import { FailureScreen } from './failure-screen';

type Props = { onDiscarded: () => void; children: ReactNode };
type State = { failure: unknown };

/** Catches a failed read or render. A retry mounts the screens afresh over the same open database. */
export class FailureBoundary extends Component<Props, State> {
	override state: State = { failure: null };

	static getDerivedStateFromError(failure: unknown): State {
		return { failure };
	}

	private readonly retry = () => {
		queries.clear();
		this.setState({ failure: null });
	};

	override render() {
		const { children, onDiscarded } = this.props;
		const { failure } = this.state;
		if (failure === null) return children;
		return <FailureScreen failure={failure} onRetry={this.retry} onDiscarded={onDiscarded} />;
	}
}

import { Component, type PropsWithChildren } from 'react';

import { FailureScreen } from './FailureScreen';

/** Replaces a tree that threw while rendering with a screen from which the user can restart it. */
export class ErrorBoundary extends Component<PropsWithChildren<{ onReset: () => void }>, { hasError: boolean }> {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    resetError = () => {
        this.props.onReset();
        this.setState({ hasError: false });
    };

    render() {
        return this.state.hasError ? (
            <FailureScreen
                failure="unexpected"
                onRetry={this.resetError}
            />
        ) : (
            this.props.children
        );
    }
}

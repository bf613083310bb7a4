import { Component } from 'react';

import { BrandMark } from './BrandMark';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces `children` after a rendering error. `onReset` runs before they are mounted again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  resetError = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          illustration={<BrandMark size={88} />}
          title="Something went wrong"
          message="That one's on us. Your sessions and any unsent messages are safe."
        >
          <Button isPill icon="refresh" label="Restart Third Half" onPress={this.resetError} />
        </EmptyState>
      </Screen>
    );
  }
}

import {Component, type ReactNode} from 'react';
import {View} from 'react-native';
import {ErrorState} from './EmptyState';
import {Screen} from './Screen';

export function ErrorScreen({
  error,
  onRetry,
  footer,
}: {
  error: unknown;
  onRetry: () => void;
  footer?: ReactNode;
}) {
  return (
    <Screen footer={footer}>
      <View className="flex-1 justify-center">
        <ErrorState error={error} onRetry={onRetry} />
      </View>
    </Screen>
  );
}

/** Retrying mounts the children again from their initial state. */
export class ErrorBoundary extends Component<{children: ReactNode}, {error: Error | null}> {
  state = {error: null};

  static getDerivedStateFromError(error: Error) {
    return {error};
  }

  render() {
    if (!this.state.error) return this.props.children;
    return <ErrorScreen error={this.state.error} onRetry={() => this.setState({error: null})} />;
  }
}

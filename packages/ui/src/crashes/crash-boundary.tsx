import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component, type ReactNode } from 'react';
import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { Screen } from '../components/screen';

interface Props {
  onError(error: unknown): void;
  children: ReactNode;
}

/** Stands in for screens that fail to render, and mounts them afresh on request. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon={LifeBuoy}
          title="Something went wrong"
          message="This screen could not be shown. Your records are safe."
        >
          <Button label="Try again" onPress={() => this.setState({ crashed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}

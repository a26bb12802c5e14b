import { Component, type ReactNode } from 'react';

interface Props {
  children: ReactNode;
  onFailure: (error: unknown) => void;
  fallback: (retry: () => void) => ReactNode;
}

/** Keeps a screen that throws from taking the others with it. React offers this only as a class. */
export class ScreenGuard extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onFailure(error);
  }

  override render(): ReactNode {
    return this.state.failed
      ? this.props.fallback(() => this.setState({ failed: false }))
      : this.props.children;
  }
}

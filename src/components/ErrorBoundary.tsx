import {Component, type ComponentType, type ReactNode} from 'react';

interface ErrorBoundaryProps {
  Fallback: ComponentType<{onRetry: () => void}>;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  override render(): ReactNode {
    const {Fallback, children} = this.props;
    return this.state.hasError ? <Fallback onRetry={() => this.setState({hasError: false})} /> : children;
  }
}

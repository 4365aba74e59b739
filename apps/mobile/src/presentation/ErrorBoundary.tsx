import { Component, type ReactNode } from "react";
import type { CrashReporter } from "@/domain/device/crash-reporter.interface";
import { FailureScreen } from "./FailureScreen";

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  error: Error | null;
}

/** Reports a rendering error and offers to remount. Uncaught, it would terminate a release build. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <FailureScreen
        title="Couldn't show this screen"
        message="Everything you saved is kept."
        error={error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}

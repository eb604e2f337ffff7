import {
  Component,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { useServices } from '../contexts/ServicesContext';
import { StandaloneScreen } from './StandaloneScreen';

interface State {
  failure: { error: unknown } | null;
}

/** Replaces a tree that failed to render. Going back remounts it at its first screen. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  override state: State = { failure: null };

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (failure === null) {
      return this.props.children;
    }
    return (
      <CrashScreen
        error={failure.error}
        onReset={() => this.setState({ failure: null })}
      />
    );
  }
}

function CrashScreen({
  error,
  onReset,
}: {
  error: unknown;
  onReset: () => void;
}): ReactElement {
  const { t } = useTranslation('navigation');
  const { crashReports, splash } = useServices();

  useEffect(() => {
    crashReports.reportError(error);
    // A crash during launch would otherwise stay hidden behind the splash screen.
    void splash.hideSplash();
  }, [crashReports, splash, error]);

  return (
    <StandaloneScreen>
      <EmptyState
        illustration="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: onReset }}
      />
    </StandaloneScreen>
  );
}

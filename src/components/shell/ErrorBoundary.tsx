import {
  Component,
  type ContextType,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { DependenciesContext } from '../../context/DependenciesContext';
import { ErrorState, Screen } from '../common';

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t('errors.unexpected-error.title')}
        nextStep={t('errors.unexpected-error.nextStep')}
        retryLabel={t('common.restart')}
        onRetry={onRestart}
      />
    </Screen>
  );
}

/** Reports a render error and offers to mount `children` again. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  static override contextType = DependenciesContext;
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    (this.context as ContextType<typeof DependenciesContext>)?.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

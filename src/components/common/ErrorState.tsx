import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  /** What happened. */
  title: string;
  nextStep: string;
  onRetry?: () => void;
  /** Replaces "Try again" when the next step is another action. */
  retryLabel?: string;
  icon?: IconName;
  compact?: boolean;
}

export function ErrorState({
  title,
  nextStep,
  onRetry,
  retryLabel,
  icon = 'alert-circle',
  compact,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(`${title} ${nextStep}`);

  return (
    <EmptyState
      icon={icon}
      tone="danger"
      title={title}
      message={nextStep}
      compact={compact}
      action={onRetry && { label: retryLabel ?? t('ui.retry'), onPress: onRetry }}
    />
  );
}

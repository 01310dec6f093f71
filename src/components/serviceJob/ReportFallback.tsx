import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useErrors } from '../../context/ErrorContext';
import { type JobReport } from '../../hooks/serviceJob/useReport';
import { useTheme } from '../../theme';
import { EmptyState, ErrorState } from '../common';
import { QueryFallback } from '../shell/QueryFallback';

/** What the Report screen shows while there is no current report. */
export function ReportFallback({ job, generationError, generateReport }: JobReport): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatError } = useErrors();
  const isOnline = useIsOnline();
  const spinner = (
    <ActivityIndicator accessible accessibilityLabel={t('ui.loading')} size="large" color={colors.primary} />
  );

  if (job.data === undefined) return <QueryFallback result={job} skeleton={spinner} />;
  if (job.data === null) {
    return (
      <EmptyState
        icon="trash"
        tone="neutral"
        title={t('serviceJob.report.deletedTitle')}
        message={t('serviceJob.report.deletedMessage')}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title={t('serviceJob.report.failedTitle')}
        message={t('serviceJob.report.offlineMessage')}
      />
    );
  }
  if (generationError !== null) {
    return (
      <ErrorState
        title={t('serviceJob.report.failedTitle')}
        nextStep={formatError(generationError)}
        onRetry={generateReport}
      />
    );
  }
  return (
    <EmptyState
      icon="document-text"
      title={t('serviceJob.report.creating')}
      message={t('serviceJob.report.creatingMessage')}
    >
      {spinner}
    </EmptyState>
  );
}

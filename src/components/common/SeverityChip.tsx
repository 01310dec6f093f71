import { type Severity } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSeverityTone } from '../../theme';
import { Badge } from './Badge';
import { type IconName } from './Icon';

interface SeverityChipProps {
  /** `null` reads "Not assessed". */
  severity: Severity | null;
  variant?: 'soft' | 'solid';
  testID?: string;
}

const SEVERITY_ICONS: Record<Severity | 'notAssessed', IconName> = {
  info: 'information-circle',
  low: 'checkmark-circle',
  medium: 'alert-circle',
  high: 'warning',
  critical: 'hand-left',
  notAssessed: 'help-circle',
};

export function SeverityChip({ severity, variant = 'soft', testID }: SeverityChipProps): ReactElement {
  const { t } = useTranslation();
  const severityKey = severity ?? 'notAssessed';

  return (
    <Badge
      label={t(`ui.severity.${severityKey}.label`)}
      icon={SEVERITY_ICONS[severityKey]}
      tone={getSeverityTone(severity)}
      variant={variant}
      testID={testID}
    />
  );
}

import { type PlanState } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { type Tone } from '../../theme';
import { Badge } from '../common';

const TONES: Record<PlanState, Tone> = { free: 'neutral', pro: 'primary', expired: 'warning' };

export function PlanBadge(): ReactElement {
  const { t } = useTranslation();
  const { planState } = useSession();
  return <Badge tone={TONES[planState]} label={t(`billing.planName.${planState}`)} />;
}

import { useNavigation } from '@react-navigation/native';
import { isPlanDue } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useServicePlans } from '../../hooks/fleet/useServicePlans';
import { useRefusedEdits } from '../../hooks/serviceJob/useEditStatus';
import { useOpenJobIds } from '../../hooks/serviceJob/useOpenJobs';
import { HeaderTile } from '../common';

export function ServiceTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { planState } = useSession();
  const openJobCount = useOpenJobIds()?.length;
  const duePlanCount = useServicePlans().data?.filter(isPlanDue).length;
  const refusedEditCount = useRefusedEdits().edits.length;

  function getCaption(): string | undefined {
    if (refusedEditCount > 0) return t('serviceJob.tile.refused', { count: refusedEditCount });
    if (planState === 'free') return t('fleet.tile.pro');
    if (openJobCount === undefined || duePlanCount === undefined) return undefined;
    if (openJobCount > 0) return t('serviceJob.tile.open', { count: openJobCount });
    return duePlanCount > 0 ? t('fleet.tile.due', { count: duePlanCount }) : t('serviceJob.tile.idle');
  }

  return (
    <HeaderTile
      icon="construct"
      title={t('serviceJob.title')}
      caption={getCaption()}
      onPress={() => navigation.navigate('Service')}
    />
  );
}

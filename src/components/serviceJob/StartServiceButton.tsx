import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useOpenJobIds } from '../../hooks/serviceJob/useOpenJobs';
import { Button } from '../common';
import { StartServiceSheet } from './StartServiceSheet';

/** Opens the vehicle's only open job, or else a choice of its open jobs and plans. */
export function StartServiceButton({ vehicleId }: { vehicleId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { planState } = useSession();
  const [jobId, secondJobId] = useOpenJobIds(vehicleId) ?? [];
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openJobOrSheet(): void {
    if (jobId !== undefined && secondJobId === undefined) navigation.navigate('ServiceJob', { jobId });
    else setIsSheetVisible(true);
  }

  return (
    <>
      <Button
        icon="construct"
        label={t(jobId === undefined ? 'serviceJob.start.action' : 'serviceJob.start.continue')}
        disabled={jobId === undefined && planState !== 'pro'}
        onPress={openJobOrSheet}
      />
      <StartServiceSheet
        visible={isSheetVisible}
        vehicleId={vehicleId}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

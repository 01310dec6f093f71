import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useErrors } from '../../context/ErrorContext';
import { useToast } from '../../context/ToastContext';
import { useDiscardJob } from '../../hooks/serviceJob/useDiscardJob';
import { type JobOutline } from '../../hooks/serviceJob/useJob';
import { ActionSheet, ConfirmSheet, IconButton, type SheetAction } from '../common';

interface JobMenuProps {
  jobId: string;
  /** Keep the menu mounted when this becomes `null`: the listener can report a discard before the request ends. */
  job: JobOutline | null | undefined;
  isEditable: boolean;
}

export function JobMenu({ jobId, job, isEditable }: JobMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { formatError } = useErrors();
  const { showToast } = useToast();
  const discard = useDiscardJob(jobId);
  const [openSheet, setOpenSheet] = useState<'menu' | 'discard' | null>(null);

  const vehicleAction: SheetAction = {
    label: t('serviceJob.job.openVehicle'),
    icon: 'truck',
    onPress: () => job && navigation.navigate('Vehicle', { vehicleId: job.vehicleId }),
  };
  const discardAction: SheetAction = {
    label: t('serviceJob.job.discard'),
    description: isOnline ? undefined : t('errors.no-connection.title'),
    icon: 'trash',
    isDestructive: true,
    disabled: !isOnline,
    onPress: () => setOpenSheet('discard'),
  };

  function leaveDiscardedJob(): void {
    if (!discard.isSuccess) return discard.reset();
    showToast(t('serviceJob.job.discarded'));
    navigation.goBack();
  }

  return (
    <>
      {job && (
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel={t('fleet.moreActions')}
          onPress={() => setOpenSheet('menu')}
        />
      )}
      <ActionSheet
        visible={openSheet === 'menu'}
        title={job?.title ?? ''}
        actions={isEditable ? [vehicleAction, discardAction] : [vehicleAction]}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        destructive
        visible={openSheet === 'discard' && !discard.isSuccess}
        title={t('serviceJob.job.discardTitle')}
        message={t('serviceJob.job.discardMessage')}
        confirmLabel={t('serviceJob.job.discard')}
        isLoading={discard.isPending}
        error={discard.error ? formatError(discard.error) : undefined}
        onConfirm={() => discard.mutate()}
        onClose={() => setOpenSheet(null)}
        onDismissed={leaveDiscardedJob}
      />
    </>
  );
}

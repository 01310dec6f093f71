import { useNavigation } from '@react-navigation/native';
import { closeRecallContract, type Recall } from '@rigwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { AppText, Badge, Button } from '../common';
import { ConfirmCallSheet } from '../shell/ConfirmCallSheet';
import { FindingCard } from './FindingCard';

export function RecallCard({ recall }: { recall: Recall }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const disabled = !useCanEditFleet();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: recallId, vehicleId, title, reference, description } = recall;

  return (
    <>
      <FindingCard
        finding={recall}
        title={title}
        icon="megaphone"
        tone="warning"
        actions={[
          <Button
            key="edit"
            compact
            variant="secondary"
            label={t('ui.edit')}
            disabled={disabled}
            onPress={() => navigation.navigate('RecallForm', { vehicleId, recall })}
          />,
          <Button
            key="close"
            compact
            variant="tonal"
            label={t('fleet.recall.close')}
            disabled={disabled}
            onPress={() => setIsConfirming(true)}
          />,
        ]}
      >
        {reference !== null && <Badge variant="code" label={reference} />}
        {description !== null && <AppText variant="secondary">{description}</AppText>}
      </FindingCard>
      <ConfirmCallSheet
        visible={isConfirming}
        title={t('fleet.recall.close')}
        message={t('fleet.recall.closeMessage', { name: title })}
        confirmLabel={t('fleet.recall.close')}
        contract={closeRecallContract}
        request={{ recallId }}
        onSuccess={() => showToast(t('fleet.recall.closed'))}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

import {
  CORRECTION_REASONS,
  correctReadingContract,
  formatReading,
  type CorrectionReason,
  type ServiceRecord,
  type Vehicle,
} from '@rigwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useRequestId } from '../../hooks/common/useRequestId';
import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { useReadingInput } from '../../hooks/fleet/useReadingInput';
import { AppText, Button, ChipGroup, Sheet } from '../common';
import { OfflineBanner } from '../shell/OfflineBanner';
import { ReadingErrorBanner } from './ReadingErrorBanner';
import { ReadingField } from './ReadingField';

interface CorrectReadingSheetProps {
  visible: boolean;
  vehicle: Vehicle;
  /** The service whose reading is corrected. Without it, the vehicle's last reading is. */
  record?: Pick<ServiceRecord, 'id' | 'reading' | 'readingUnit'>;
  initialText?: string;
  onClose: () => void;
  onDismissed?: () => void;
}

/** Renders nothing if there is no reading to correct. */
export function CorrectReadingSheet({
  visible,
  vehicle,
  record,
  initialText,
  onClose,
  onDismissed,
}: CorrectReadingSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { showToast } = useToast();
  const canEdit = useCanEditFleet();
  const { readingUnit } = record ?? vehicle;
  const previousReading = record ? record.reading : vehicle.lastReading;
  const input = useReadingInput(readingUnit, initialText);
  const [reason, setReason] = useState<CorrectionReason>('typo');
  const correction = useCallable(correctReadingContract);
  const { getRequestId, resetRequestId } = useRequestId();

  if (readingUnit === null || previousReading === null) return null;
  const isUnchanged = correction.isIdle && reason === 'typo' && input.reading === previousReading;

  function saveCorrection(isJumpConfirmed: boolean): void {
    const reading = input.submit();
    if (reading === null || previousReading === null || isUnchanged) return;
    const change = { vehicleId: vehicle.id, recordId: record?.id ?? null, reason, reading };
    correction.mutate(
      { ...change, entryId: getRequestId(change), previousReading, isJumpConfirmed },
      {
        onSuccess() {
          showToast(t('fleet.reading.corrected'));
          onClose();
        },
      },
    );
  }

  function resetSheet(): void {
    input.reset();
    setReason('typo');
    correction.reset();
    resetRequestId();
    onDismissed?.();
  }

  return (
    <Sheet
      visible={visible}
      title={t('fleet.reading.correct')}
      subtitle={t('fleet.reading.recorded', {
        reading: formatReading(previousReading, readingUnit, language),
      })}
      onClose={onClose}
      onDismissed={resetSheet}
      footer={
        <Button
          label={t('fleet.reading.saveCorrection')}
          isLoading={correction.isPending}
          disabled={!canEdit}
          onPress={() => saveCorrection(false)}
        />
      }
    >
      <OfflineBanner text={t('fleet.needsConnection')} />
      <ReadingErrorBanner error={correction.error} onConfirmJump={() => saveCorrection(true)} />
      {record === undefined && (
        <ChipGroup
          label={t('fleet.reading.reasonLabel')}
          options={CORRECTION_REASONS.map((value) => ({ value, label: t(`fleet.reading.reason.${value}`) }))}
          value={reason}
          onChange={setReason}
        />
      )}
      <ReadingField
        variant="large"
        label={t(`fleet.reading.correctValue.${reason}`)}
        unit={readingUnit}
        value={input.text}
        error={isUnchanged ? t('fleet.validation.unchangedReading') : input.error}
        editable={!correction.isPending}
        onChangeText={(text) => {
          input.setText(text);
          correction.reset();
        }}
      />
      <AppText variant="secondary" color="textSecondary">
        {t(`fleet.reading.reasonHint.${reason}`)}
      </AppText>
    </Sheet>
  );
}

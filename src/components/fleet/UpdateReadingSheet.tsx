import { formatReading, updateReadingContract, type Vehicle } from '@rigwright/domain';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useRequestId } from '../../hooks/common/useRequestId';
import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { useReadingInput } from '../../hooks/fleet/useReadingInput';
import { Button, Sheet } from '../common';
import { OfflineBanner } from '../shell/OfflineBanner';
import { ReadingErrorBanner } from './ReadingErrorBanner';
import { ReadingField } from './ReadingField';

interface UpdateReadingSheetProps {
  visible: boolean;
  vehicle: Vehicle;
  onClose: () => void;
  /** Called with the refused text once the sheet is dismissed, so that another sheet can open. */
  onCorrect: (text: string) => void;
}

/** Renders nothing for a vehicle without a meter. */
export function UpdateReadingSheet({
  visible,
  vehicle,
  onClose,
  onCorrect,
}: UpdateReadingSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { showToast } = useToast();
  const canEdit = useCanEditFleet();
  const { readingUnit, lastReading } = vehicle;
  const input = useReadingInput(readingUnit);
  const update = useCallable(updateReadingContract);
  const { getRequestId, resetRequestId } = useRequestId();
  const isCorrectionRequestedRef = useRef(false);

  if (readingUnit === null || lastReading === null) return null;

  function saveReading(isJumpConfirmed: boolean): void {
    const reading = input.submit();
    if (reading === null) return;
    update.mutate(
      { entryId: getRequestId({ reading }), vehicleId: vehicle.id, reading, isJumpConfirmed },
      {
        onSuccess() {
          showToast(t('fleet.reading.saved'));
          onClose();
        },
      },
    );
  }

  function requestCorrection(): void {
    isCorrectionRequestedRef.current = true;
    onClose();
  }

  function resetSheet(): void {
    if (isCorrectionRequestedRef.current) onCorrect(input.text);
    isCorrectionRequestedRef.current = false;
    input.reset();
    update.reset();
    resetRequestId();
  }

  return (
    <Sheet
      visible={visible}
      title={t('fleet.reading.update')}
      subtitle={t('fleet.reading.last', { reading: formatReading(lastReading, readingUnit, language) })}
      onClose={onClose}
      onDismissed={resetSheet}
      footer={
        <Button
          label={t('fleet.reading.save')}
          isLoading={update.isPending}
          disabled={!canEdit}
          onPress={() => saveReading(false)}
        />
      }
    >
      <OfflineBanner text={t('fleet.needsConnection')} />
      <ReadingField
        autoFocus
        variant="large"
        unit={readingUnit}
        lastReading={lastReading}
        value={input.text}
        error={input.error}
        editable={!update.isPending}
        onChangeText={(text) => {
          input.setText(text);
          update.reset();
        }}
      />
      <ReadingErrorBanner
        error={update.error}
        onConfirmJump={() => saveReading(true)}
        onCorrect={requestCorrection}
      />
    </Sheet>
  );
}

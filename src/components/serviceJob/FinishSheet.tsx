import { formatReading, type Vehicle } from '@rigwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useToast } from '../../context/ToastContext';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { useReadingInput } from '../../hooks/fleet/useReadingInput';
import { useFinishDraft, useFinishJob } from '../../hooks/serviceJob/useFinishJob';
import { type JobOutline } from '../../hooks/serviceJob/useJob';
import { Button, Sheet } from '../common';
import { CorrectReadingSheet } from '../fleet/CorrectReadingSheet';
import { ReadingErrorBanner } from '../fleet/ReadingErrorBanner';
import { ReadingField } from '../fleet/ReadingField';
import { OfflineBanner } from '../shell/OfflineBanner';
import { FinishOptions, SignatureStep } from './FinishOptions';
import { FinishSummary } from './FinishSummary';

interface FinishSheetProps {
  visible: boolean;
  job: JobOutline;
  vehicle: Vehicle;
  onClose: () => void;
  /** Called once the job is finished and the sheet is dismissed. */
  onFinished: () => void;
}

/** iOS presents one modal at a time, so the `closing…` steps wait for a dismissal. */
type Step = 'form' | 'signature' | 'closingForm' | 'correction' | 'closingCorrection';

export function FinishSheet({ visible, job, vehicle, onClose, onFinished }: FinishSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { showToast } = useToast();
  const canFinish = useCanEditFleet();
  const finish = useFinishJob(job.id);
  const [{ readingText, reportLanguage, signature }, updateDraft] = useFinishDraft(job.id);
  const { readingUnit, lastReading } = vehicle;
  const readingInput = useReadingInput(readingUnit, readingText);
  const [step, setStep] = useState<Step>('form');
  const isSigning = step === 'signature';
  // The listener reports the finished job before the request returns with its report.
  const isJobOpen = !finish.isSuccess && (job.finishedBy === null || finish.isPending);

  function finishJob(isJumpConfirmed: boolean): void {
    const reading = readingUnit === null ? null : readingInput.submit();
    if (readingUnit !== null && reading === null) return;
    Keyboard.dismiss();
    finish.mutate({
      reading,
      isJumpConfirmed,
      reportLanguage,
      signature: signature === '' ? null : signature,
    });
  }

  function continueAfterDismissal(): void {
    if (step === 'closingForm') {
      finish.reset();
      setStep('correction');
    } else if (finish.isSuccess) {
      if (finish.data.isSuperseded) showToast(t('serviceJob.finish.superseded'));
      onFinished();
    }
  }

  const form = (
    <>
      <OfflineBanner text={t('serviceJob.finish.offline')} />
      {readingUnit !== null && lastReading !== null && (
        <ReadingField
          variant="large"
          unit={readingUnit}
          lastReading={finish.isPending ? null : lastReading}
          hint={t('fleet.reading.last', { reading: formatReading(lastReading, readingUnit, language) })}
          value={readingText}
          error={readingInput.error}
          editable={!finish.isPending}
          returnKeyType="done"
          onChangeText={(text) => {
            updateDraft({ readingText: text });
            finish.reset();
          }}
        />
      )}
      <ReadingErrorBanner
        error={finish.error}
        onConfirmJump={() => finishJob(true)}
        onCorrect={() => setStep('closingForm')}
      />
      <FinishOptions
        reportLanguage={reportLanguage}
        signature={signature}
        disabled={finish.isPending}
        onLanguageChange={(value) => updateDraft({ reportLanguage: value })}
        onSign={() => setStep('signature')}
      />
      <FinishSummary job={job} vehicle={vehicle} reading={readingInput.reading} />
    </>
  );

  return (
    <>
      <Sheet
        keepsInput
        visible={visible && isJobOpen && (step === 'form' || isSigning)}
        title={t(isSigning ? 'serviceJob.finish.signature' : 'serviceJob.finish.action')}
        subtitle={isSigning ? t('serviceJob.finish.signatureHint') : undefined}
        onClose={isSigning ? () => setStep('form') : onClose}
        onDismissed={continueAfterDismissal}
        footer={
          isSigning ? (
            <SignatureStep
              signature={signature}
              onChange={(path) => updateDraft({ signature: path })}
              onDone={() => setStep('form')}
            />
          ) : (
            <Button
              label={t('serviceJob.finish.confirm')}
              isLoading={finish.isPending}
              disabled={!canFinish}
              onPress={() => finishJob(false)}
            />
          )
        }
      >
        {!isSigning && form}
      </Sheet>
      <CorrectReadingSheet
        visible={step === 'correction'}
        vehicle={vehicle}
        initialText={readingText}
        onClose={() => setStep('closingCorrection')}
        onDismissed={() => setStep('form')}
      />
    </>
  );
}

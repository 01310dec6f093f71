import { AppError } from '@rigwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useChangeText } from '../../hooks/serviceJob/useChangeText';
import { useRefusedEdits, type RefusedEdit } from '../../hooks/serviceJob/useEditStatus';
import { spacing } from '../../theme';
import { Banner, Button, IconButton, ListRow, SectionHeader, Sheet } from '../common';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { ErrorBanner } from '../shell/ErrorBanner';

/** Groups `edits` by job and reason. */
function groupEdits(edits: RefusedEdit[]): [string, [RefusedEdit, ...RefusedEdit[]]][] {
  const groups = new Map<string, [RefusedEdit, ...RefusedEdit[]]>();
  for (const refusedEdit of edits) {
    const key = `${refusedEdit.jobId}/${refusedEdit.outcome.errorCode}`;
    const group = groups.get(key);
    if (group) group.push(refusedEdit);
    else groups.set(key, [refusedEdit]);
  }
  return [...groups];
}

function RefusedEditRow({
  refusedEdit,
  onDiscard,
}: {
  refusedEdit: RefusedEdit;
  onDiscard: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const describeChange = useChangeText();
  const { edit, subject, photoFile } = refusedEdit;

  return (
    <ListRow
      title={subject.itemLabel}
      subtitle={describeChange(edit, subject.unit)}
      leading={photoFile && <PhotoThumbnail file={photoFile} />}
      action={
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          accessibilityLabel={t('serviceJob.refused.discardOne', { label: subject.itemLabel })}
          onPress={onDiscard}
        />
      }
    />
  );
}

/** Shows the refused edits of `jobId`, or of every job, and lets the user send them again or discard them. */
export function RefusedEditsBanner({ jobId }: { jobId?: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { edits, retry, discard } = useRefusedEdits(jobId);
  const [step, setStep] = useState<'closed' | 'review' | 'confirmDiscard'>('closed');
  const isConfirming = step === 'confirmDiscard';

  return (
    <>
      {edits.length > 0 && (
        <Banner
          tone="danger"
          text={t('serviceJob.refused.banner', { count: edits.length })}
          action={{ label: t('serviceJob.refused.review'), onPress: () => setStep('review') }}
        />
      )}
      <Sheet
        visible={step !== 'closed' && edits.length > 0}
        title={t('serviceJob.refused.title')}
        onClose={() => setStep('closed')}
        onDismissed={() => setStep('closed')}
        footer={
          <>
            <Button label={t('serviceJob.refused.retry')} disabled={!isOnline} onPress={retry} />
            <Button
              variant={isConfirming ? 'danger' : 'dangerText'}
              label={t(
                isConfirming ? 'serviceJob.refused.confirmDiscardAll' : 'serviceJob.refused.discardAll',
              )}
              onPress={() => (isConfirming ? discard(edits) : setStep('confirmDiscard'))}
            />
          </>
        }
      >
        {groupEdits(edits).map(([key, group]) => (
          <View key={key} style={styles.group}>
            <SectionHeader variant="label" title={group[0].subject.jobTitle} />
            <ErrorBanner error={new AppError(group[0].outcome.errorCode, `edits of ${key} were refused`)} />
            {group.map((refusedEdit) => (
              <RefusedEditRow
                key={refusedEdit.edit.editId}
                refusedEdit={refusedEdit}
                onDiscard={() => discard([refusedEdit])}
              />
            ))}
          </View>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });

import { type Vehicle } from '@rigwright/domain';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useMemberName } from '../../hooks/account/useMembers';
import { useChecklistRows, type ChecklistRow } from '../../hooks/serviceJob/useChecklistRows';
import { usePhotoRequest } from '../../hooks/serviceJob/useItemPhotos';
import { type JobOutline } from '../../hooks/serviceJob/useJob';
import { useJobEditor } from '../../hooks/serviceJob/useJobEditor';
import { sizes } from '../../theme';
import { ConfirmSheet, ListCell, useListContentStyle } from '../common';
import { ReadOnlyBanner } from '../fleet/ReadOnlyBanner';
import { AttachmentSourceSheet } from '../media/AttachmentSourceSheet';
import { ChecklistContext, type Checklist, type ConfirmedEdit } from './checklistContext';
import { ChecklistRowView } from './ChecklistRowView';

interface JobChecklistProps {
  job: JobOutline;
  vehicle: Vehicle | null | undefined;
  isEditable: boolean;
}

function ChecklistScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={sizes.largeTouchTarget} />;
}

const renderRow = ({ item }: ListRenderItemInfo<ChecklistRow>): ReactElement => (
  <ChecklistRowView row={item} />
);
const getRowKey = ({ itemIds }: ChecklistRow): string => itemIds.join();

/** Each item reads its own values from the job store, so an edit does not render the list. */
export function JobChecklist({ job, vehicle, isEditable }: JobChecklistProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle({ wide: true });
  const { rows, initialIndex } = useChecklistRows(job);
  const editItem = useJobEditor(job.id);
  const getMemberName = useMemberName();
  const { requestPhoto, isSourceVisible, closeSource, photoPicker } = usePhotoRequest(job.id);
  const [editToConfirm, setEditToConfirm] = useState<ConfirmedEdit | null>(null);
  const confirmationKey = `serviceJob.confirm.${editToConfirm?.change.type ?? 'offRoad'}` as const;
  const vehicleStatus = vehicle?.status;

  const checklist = useMemo<Checklist>(
    () => ({
      jobId: job.id,
      vehicleId: job.vehicleId,
      vehicleStatus,
      isEditable,
      editItem,
      requestPhoto,
      confirmEdit: setEditToConfirm,
      getMemberName,
    }),
    [editItem, getMemberName, isEditable, job.id, job.vehicleId, requestPhoto, vehicleStatus],
  );

  function makeConfirmedEdit(): void {
    if (editToConfirm !== null) editItem(editToConfirm.itemId, editToConfirm.change);
    setEditToConfirm(null);
  }

  return (
    <ChecklistContext value={checklist}>
      <FlashList
        data={rows}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        keyExtractor={getRowKey}
        initialScrollIndex={isEditable ? initialIndex : undefined}
        ListHeaderComponent={ReadOnlyBanner}
        renderScrollComponent={ChecklistScrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
      <AttachmentSourceSheet visible={isSourceVisible} onClose={closeSource} photoPicker={photoPicker} />
      <ConfirmSheet
        destructive
        visible={editToConfirm !== null}
        title={t(`${confirmationKey}.title`)}
        message={t(`${confirmationKey}.message`)}
        confirmLabel={t(`${confirmationKey}.action`)}
        onConfirm={makeConfirmedEdit}
        onClose={() => setEditToConfirm(null)}
      />
    </ChecklistContext>
  );
}

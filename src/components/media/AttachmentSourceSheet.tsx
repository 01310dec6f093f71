import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type PdfPickerControls } from '../../hooks/media/usePdfPicker';
import { type PhotoPickerControls } from '../../hooks/media/usePhotoPicker';
import { ActionSheet, AppText, type SheetAction } from '../common';

interface AttachmentSourceSheetProps {
  visible: boolean;
  onClose: () => void;
  photoPicker: PhotoPickerControls;
  /** Adds "Choose PDF". */
  pdfPicker?: PdfPickerControls;
}

/** Keep it mounted: it also shows the sheet for a denied camera, whatever `visible` is. */
export function AttachmentSourceSheet({
  visible,
  onClose,
  photoPicker,
  pdfPicker,
}: AttachmentSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const libraryAction: SheetAction = {
    label: t('media.source.choosePhoto'),
    description: t('media.source.choosePhotoHint'),
    icon: 'images',
    onPress: photoPicker.choosePhotos,
  };
  const actions: SheetAction[] = [
    {
      label: t('media.source.takePhoto'),
      description: t('media.source.takePhotoHint'),
      icon: 'camera',
      onPress: photoPicker.takePhoto,
    },
    libraryAction,
  ];
  if (pdfPicker) {
    actions.push({
      label: t('media.source.choosePdf'),
      description: t('media.source.choosePdfHint'),
      icon: 'document-text',
      onPress: pdfPicker.choosePdf,
    });
  }

  return (
    <>
      <ActionSheet
        visible={visible}
        title={t(pdfPicker ? 'media.source.title' : 'media.source.photoTitle')}
        actions={actions}
        onClose={onClose}
      />
      <ActionSheet
        visible={photoPicker.isCameraDenied}
        title={t('media.cameraDenied.title')}
        actions={[
          {
            label: t('media.cameraDenied.openSettings'),
            icon: 'settings',
            onPress: photoPicker.openSettings,
          },
          libraryAction,
        ]}
        onClose={photoPicker.dismissCameraDenied}
      >
        <AppText color="textSecondary">{t('media.cameraDenied.message')}</AppText>
      </ActionSheet>
    </>
  );
}

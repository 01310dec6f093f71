import { useNavigation } from '@react-navigation/native';
import {
  attachmentNameSchema,
  deleteManualContract,
  renameManualContract,
  type Attachment,
} from '@rigwright/domain';
import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useToast } from '../../context/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { useAttachmentDetails } from '../../hooks/media/useAttachmentDetails';
import { sizes } from '../../theme';
import { ActionSheet, Button, FormTextField, IconAvatar, IconButton, ListRow, Sheet } from '../common';
import { ConfirmCallSheet } from '../shell/ConfirmCallSheet';
import { ErrorBanner } from '../shell/ErrorBanner';

const renameSchema = object({ name: attachmentNameSchema });

interface RenameSheetProps {
  visible: boolean;
  manual: Attachment;
  onClose: () => void;
}

function RenameSheet({ visible, manual, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const rename = useCallable(renameManualContract);
  const form = useFormik({
    initialValues: { name: manual.name },
    validationSchema: renameSchema,
    enableReinitialize: true,
    onSubmit: ({ name }) => rename.mutate({ attachmentId: manual.id, name }, { onSuccess: onClose }),
  });

  return (
    <FormikProvider value={form}>
      <Sheet
        visible={visible}
        title={t('fleet.manual.rename')}
        onClose={onClose}
        onDismissed={() => {
          form.resetForm();
          rename.reset();
        }}
        footer={<Button label={t('ui.save')} isLoading={rename.isPending} onPress={form.submitForm} />}
      >
        <ErrorBanner error={rename.error} />
        <FormTextField
          autoFocus
          name="name"
          label={t('fleet.manual.name')}
          onSubmitEditing={form.submitForm}
        />
      </Sheet>
    </FormikProvider>
  );
}

export function ManualRow({ manual }: { manual: Attachment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const canEdit = useCanEditFleet();
  const detailsText = useAttachmentDetails(manual);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const { id: attachmentId, name } = manual;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListRow
        title={name}
        titleLineCount={2}
        subtitle={detailsText}
        leading={<IconAvatar icon="book" size={sizes.avatarSmall} />}
        action={
          canEdit && (
            <IconButton
              icon="ellipsis-horizontal"
              color="textSecondary"
              accessibilityLabel={t('fleet.actionsFor', { name })}
              onPress={() => setOpenSheet('menu')}
            />
          )
        }
        onPress={() => navigation.navigate('Pdf', { attachment: manual })}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={name}
        actions={[
          { label: t('fleet.manual.rename'), icon: 'create', onPress: () => setOpenSheet('rename') },
          {
            label: t('fleet.manual.delete'),
            icon: 'trash',
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
        onClose={closeSheet}
      />
      <RenameSheet visible={openSheet === 'rename'} manual={manual} onClose={closeSheet} />
      <ConfirmCallSheet
        destructive
        visible={openSheet === 'delete'}
        title={t('fleet.manual.deleteTitle', { name })}
        message={t('fleet.manual.deleteMessage')}
        confirmLabel={t('ui.delete')}
        contract={deleteManualContract}
        request={{ attachmentId }}
        onSuccess={() => showToast(t('fleet.manual.deleted'))}
        onClose={closeSheet}
      />
    </>
  );
}

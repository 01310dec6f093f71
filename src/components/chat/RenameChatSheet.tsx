import { chatTitleSchema, renameChatContract, type Chat } from '@rigwright/domain';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useCallable } from '../../hooks/common/useCallable';
import { Button, FormTextField, Sheet } from '../common';
import { ErrorBanner } from '../shell/ErrorBanner';

interface RenameChatProps {
  chat: Chat;
  onClose: () => void;
}

const renameFormSchema = object({ title: chatTitleSchema });

function RenameChatForm({ chat, onClose }: RenameChatProps): ReactElement {
  const { t } = useTranslation();
  const rename = useCallable(renameChatContract);
  const form = useFormik({
    initialValues: { title: chat.title },
    validationSchema: renameFormSchema,
    onSubmit: ({ title }) => rename.mutate({ chatId: chat.id, title }, { onSuccess: onClose }),
  });

  return (
    <FormikProvider value={form}>
      <FormTextField
        autoFocus
        name="title"
        label={t('chat.menu.titleLabel')}
        returnKeyType="done"
        onSubmitEditing={() => form.handleSubmit()}
      />
      <ErrorBanner error={rename.error} />
      <Button label={t('ui.save')} isLoading={rename.isPending} onPress={form.handleSubmit} />
    </FormikProvider>
  );
}

export function RenameChatSheet({
  visible,
  ...formProps
}: RenameChatProps & { visible: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('chat.menu.renameTitle')} onClose={formProps.onClose}>
      <RenameChatForm {...formProps} />
    </Sheet>
  );
}

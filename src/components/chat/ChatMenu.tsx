import { useNavigation } from '@react-navigation/native';
import { deleteChatContract, type Chat } from '@rigwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrors } from '../../context/ErrorContext';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { ActionSheet, ConfirmSheet, IconButton, type SheetAction } from '../common';
import { RenameChatSheet } from './RenameChatSheet';

interface ChatMenuProps {
  /** `null` once the chat is deleted; the menu stays mounted until its own deletion has returned. */
  chat: Chat | null;
  vehicleAction: SheetAction | null;
}

export function ChatMenu({ chat, vehicleAction }: ChatMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, isOwner } = useSession();
  const { formatError } = useErrors();
  const { showToast } = useToast();
  const deleteChat = useCallable(deleteChatContract);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  if (chat === null) return null;

  const closeSheet = (): void => setOpenSheet(null);
  const canEdit = isOwner || chat.createdBy === member.id;
  const editAccess = { disabled: !canEdit, description: canEdit ? undefined : t('chat.menu.authorOnly') };
  const actions: SheetAction[] = [
    ...(vehicleAction ? [vehicleAction] : []),
    {
      label: t('chat.menu.rename'),
      icon: 'create-outline',
      onPress: () => setOpenSheet('rename'),
      ...editAccess,
    },
    {
      label: t('chat.menu.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
      ...editAccess,
    },
  ];

  function leaveDeletedChat(): void {
    showToast(t('chat.menu.deleted'));
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('chat.menu.open')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet visible={openSheet === 'menu'} title={chat.title} actions={actions} onClose={closeSheet} />
      <RenameChatSheet visible={openSheet === 'rename'} chat={chat} onClose={closeSheet} />
      <ConfirmSheet
        destructive
        visible={openSheet === 'delete'}
        title={t('chat.menu.deleteTitle')}
        message={t('chat.menu.deleteMessage', { title: chat.title })}
        confirmLabel={t('ui.delete')}
        isLoading={deleteChat.isPending}
        error={deleteChat.error ? formatError(deleteChat.error) : undefined}
        onConfirm={() => deleteChat.mutate({ chatId: chat.id }, { onSuccess: leaveDeletedChat })}
        onClose={closeSheet}
      />
    </>
  );
}

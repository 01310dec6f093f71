import { removeMemberContract, transferOwnershipContract, type Member } from '@rigwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrors } from '../../context/ErrorContext';
import { useToast } from '../../context/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { ActionSheet, ConfirmSheet } from '../common';

const CONTRACTS = { remove: removeMemberContract, transfer: transferOwnershipContract };

interface MemberAction {
  kind: keyof typeof CONTRACTS;
  member: Member;
}

interface MemberActionsProps {
  /** `null` hides the menu. */
  member: Member | null;
  onClose: () => void;
}

/** The owner's menu for a member, and the confirmation that follows it. */
export function MemberActions({ member, onClose }: MemberActionsProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { formatError } = useErrors();
  const [action, setAction] = useState<MemberAction | null>(null);
  const kind = action?.kind ?? 'remove';
  const values = { name: action?.member.displayName };
  const mutation = useCallable(CONTRACTS[kind]);

  function selectAction(selectedKind: MemberAction['kind']): void {
    mutation.reset();
    setAction(member && { kind: selectedKind, member });
  }

  function runAction(): void {
    if (action === null) return;
    const onSuccess = (): void => {
      setAction(null);
      showToast(t(`team.${kind}.done`, values));
    };
    mutation.mutate({ memberId: action.member.id }, { onSuccess });
  }

  return (
    <>
      <ActionSheet
        visible={member !== null}
        title={member?.displayName ?? ''}
        subtitle={member?.email}
        onClose={onClose}
        actions={[
          { label: t('team.transfer.action'), icon: 'key', onPress: () => selectAction('transfer') },
          {
            label: t('team.remove.action'),
            icon: 'person-remove',
            isDestructive: true,
            onPress: () => selectAction('remove'),
          },
        ]}
      />
      <ConfirmSheet
        destructive
        visible={action !== null}
        title={t(`team.${kind}.title`, values)}
        message={t(`team.${kind}.message`, values)}
        confirmLabel={t(`team.${kind}.confirm`)}
        isLoading={mutation.isPending}
        error={mutation.error ? formatError(mutation.error) : undefined}
        onConfirm={runAction}
        onClose={() => setAction(null)}
      />
    </>
  );
}

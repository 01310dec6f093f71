import { type Member } from '@rigwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useSession } from '../../context/SessionContext';
import { Avatar, Badge, IconButton, ListGroup, ListRow } from '../common';
import { MemberActions } from './MemberActions';
import { useHasRoomForAvatar } from './useHasRoomForAvatar';

/** Lists `members` with the owner first. Only the owner gets a menu for the others. */
export function MemberList({ members }: { members: Member[] }): ReactElement {
  const { t } = useTranslation();
  const { member: currentMember, isOwner } = useSession();
  const isOnline = useIsOnline();
  const hasRoomForAvatar = useHasRoomForAvatar();
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const sortedMembers = [...members].sort(
    (first, second) =>
      Number(second.role === 'owner') - Number(first.role === 'owner') ||
      first.displayName.localeCompare(second.displayName),
  );

  return (
    <>
      <ListGroup>
        {sortedMembers.map((member) => (
          <ListRow
            key={member.id}
            title={
              member.id === currentMember.id
                ? t('team.you', { name: member.displayName })
                : member.displayName
            }
            subtitle={member.email}
            leading={hasRoomForAvatar && <Avatar name={member.displayName} />}
            trailing={member.role === 'owner' && <Badge tone="primary" label={t('account.roles.owner')} />}
            action={
              isOwner &&
              member.role !== 'owner' && (
                <IconButton
                  icon="ellipsis-horizontal"
                  color="textSecondary"
                  accessibilityLabel={t('team.memberActions', { name: member.displayName })}
                  disabled={!isOnline}
                  onPress={() => setSelectedMember(member)}
                />
              )
            }
          />
        ))}
      </ListGroup>
      <MemberActions member={selectedMember} onClose={() => setSelectedMember(null)} />
    </>
  );
}

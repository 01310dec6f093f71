import { isInvite } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, Screen, ScreenHeader, SectionHeader } from '../../components/common';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { QueryFallback } from '../../components/shell/QueryFallback';
import { InviteCard } from '../../components/team/InviteCard';
import { InviteForm } from '../../components/team/InviteForm';
import { MemberList } from '../../components/team/MemberList';
import { useSession } from '../../context/SessionContext';
import { useMembers } from '../../hooks/account/useMembers';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const { isOwner } = useSession();
  const result = useMembers();
  const members = result.data?.filter(({ status }) => status === 'active');
  const invites = (result.data ?? [])
    .filter(isInvite)
    .sort((first, second) => first.email.localeCompare(second.email));

  return (
    <Screen header={<ScreenHeader variant="large" title={t('team.title')} subtitle={t('team.subtitle')} />}>
      <OfflineBanner text={t('account.offline')} />
      {isOwner ? <InviteForm /> : <Banner icon="lock-closed" text={t('team.ownerOnly')} />}
      {members === undefined ? (
        <QueryFallback result={result} />
      ) : (
        <>
          <SectionHeader variant="label" title={t('team.members', { memberCount: members.length })} />
          <MemberList members={members} />
        </>
      )}
      {isOwner && invites.length > 0 && (
        <>
          <SectionHeader variant="label" title={t('team.invited', { inviteCount: invites.length })} />
          {invites.map((invite) => (
            <InviteCard key={invite.id} invite={invite} />
          ))}
        </>
      )}
      {members?.length === 1 && invites.length === 0 && (
        <EmptyState
          compact
          icon="person-add"
          title={t('team.empty.title')}
          message={t('team.empty.message')}
        />
      )}
    </Screen>
  );
}

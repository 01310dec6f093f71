import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Session } from '../../context/SessionContext';
import { ListGroup, type IconName } from '../common';
import { IconRow } from './IconRow';

const ICONS = {
  company: 'business',
  team: 'people',
  user: 'person',
  work: 'chatbubbles',
  subscription: 'card',
} satisfies Record<string, IconName>;

function listConsequences(session: Session | null): (keyof typeof ICONS)[] {
  if (session === null) return ['user'];
  if (!session.isOwner) return ['user', 'work'];
  return session.planState === 'pro'
    ? ['company', 'team', 'user', 'subscription']
    : ['company', 'team', 'user'];
}

/** `session` is `null` for a user without a company. */
export function DeletionConsequences({
  session,
  email,
}: {
  session: Session | null;
  email: string;
}): ReactElement {
  const { t } = useTranslation();
  const values = { email, companyName: session?.company.name };

  return (
    <ListGroup>
      {listConsequences(session).map((key) => (
        <IconRow
          key={key}
          icon={ICONS[key]}
          tone={key === 'work' || key === 'subscription' ? 'neutral' : 'danger'}
          title={t(`account.deleteAccount.${key}.title`, values)}
          subtitle={t(`account.deleteAccount.${key}.text`, values)}
        />
      ))}
    </ListGroup>
  );
}

import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconRow } from '../../components/account/IconRow';
import { SignOutSheet } from '../../components/account/SignOutSheet';
import { PlanBadge } from '../../components/billing/PlanBadge';
import {
  AppText,
  Avatar,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '../../components/common';
import { useSession } from '../../context/SessionContext';
import { usePlanSummary } from '../../hooks/billing/usePlanSummary';
import { type ScreenProps } from '../../navigation/types';
import { sizes } from '../../theme';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { member, company, isOwner } = useSession();
  const planSummary = usePlanSummary();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <Screen header={<ScreenHeader variant="large" title={t('account.settings.title')} />}>
      <ListGroup>
        <ListRow
          title={member.displayName}
          subtitle={member.email}
          leading={<Avatar name={member.displayName} size={sizes.avatarLarge} />}
          accessibilityLabel={`${t('account.profile.title')}, ${member.displayName}`}
          onPress={() => navigation.navigate('Profile')}
        />
      </ListGroup>

      <SectionHeader variant="label" title={t('account.settings.company')} />
      {isOwner ? (
        <ListGroup>
          <IconRow
            icon="business"
            title={company.name}
            subtitle={t('account.company.title')}
            onPress={() => navigation.navigate('CompanySettings')}
          />
          <IconRow
            icon="people"
            title={t('team.title')}
            subtitle={t('account.settings.teamSubtitle')}
            onPress={() => navigation.navigate('Team')}
          />
          <IconRow
            icon="star"
            title={t('billing.title')}
            subtitle={planSummary}
            onPress={() => navigation.navigate('Plan')}
          />
        </ListGroup>
      ) : (
        <ListGroup>
          <IconRow
            icon="business"
            title={company.name}
            subtitle={t('account.roles.mechanic')}
            trailing={<PlanBadge />}
          />
        </ListGroup>
      )}

      <SectionHeader variant="label" title={t('account.settings.account')} />
      <ListGroup>
        <IconRow
          icon="key"
          title={t('account.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <IconRow
          icon="log-out"
          title={t('common.signOut')}
          hasChevron={false}
          onPress={() => setIsSignOutVisible(true)}
        />
        <IconRow
          icon="trash"
          tone="danger"
          titleColor="danger"
          title={t('account.deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>

      <AppText variant="caption" color="textSecondary" align="center">
        {t('account.settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
      <SignOutSheet visible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  );
}

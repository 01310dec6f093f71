import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useSession } from '../../context/SessionContext';
import { useBilling } from '../../hooks/billing/useBilling';
import { radii, sizes } from '../../theme';
import { Banner, Button, Skeleton } from '../common';
import { ErrorBanner } from '../shell/ErrorBanner';

/** The owner's store actions, with the result of the last one. */
export function PurchaseActions(): ReactElement {
  const { t } = useTranslation();
  const { planState } = useSession();
  const isOnline = useIsOnline();
  const { store, action } = useBilling();

  if (store.isPending) return <Skeleton height={sizes.largeTouchTarget} radius={radii.button} />;
  if (store.isError)
    return <ErrorBanner error={store.error} action={{ label: t('ui.retry'), onPress: store.refetch }} />;
  if (store.data.status === 'unavailable') {
    return (
      <Banner icon="storefront" title={t('billing.unavailable.title')} text={t('billing.unavailable.text')} />
    );
  }

  function getActionProps(name: NonNullable<typeof action.variables>): {
    isLoading: boolean;
    disabled: boolean;
    onPress: () => void;
  } {
    return {
      isLoading: action.isPending && action.variables === name,
      disabled: !isOnline || action.isPending,
      onPress: () => action.mutate(name),
    };
  }

  // The store has a running purchase that the server has not confirmed, so Subscribe would charge again.
  const isUnconfirmed = store.data.status === 'pro' && planState !== 'pro';
  const isSuccess = action.data === 'subscribed' || action.data === 'restored';
  return (
    <>
      <ErrorBanner error={action.error} />
      {action.data && (
        <Banner tone={isSuccess ? 'success' : 'neutral'} text={t(`billing.result.${action.data}`)} />
      )}
      {isUnconfirmed && !action.isPending && !isSuccess && (
        <Banner tone="warning" text={t('billing.unconfirmed')} />
      )}
      {planState === 'pro' && (
        <Button compact variant="secondary" label={t('billing.manage')} {...getActionProps('manage')} />
      )}
      {planState !== 'pro' && !isUnconfirmed && (
        <Button
          label={t('billing.subscribe', { price: store.data.monthlyPrice })}
          {...getActionProps('subscribe')}
        />
      )}
      <Button
        variant={isUnconfirmed ? 'primary' : 'text'}
        label={t('billing.restore')}
        {...getActionProps('restore')}
      />
    </>
  );
}

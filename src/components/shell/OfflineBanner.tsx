import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../context/ConnectivityContext';
import { Banner } from '../common';

/** Renders nothing while the device is online. */
export function OfflineBanner({ text }: { text?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner tone="neutral" icon="cloud-offline" text={text ?? t('common.offline')} />;
}

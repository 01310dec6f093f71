import { type AttachmentSummary } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../common';

export function hasUnreadableText({ textStatus }: AttachmentSummary): boolean {
  return textStatus !== null && textStatus !== 'extracted';
}

/** Says why the assistant cannot read `attachment` and what to send instead. Renders nothing if it can. */
export function UnreadableTextBanner({ attachment }: { attachment: AttachmentSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { name, textStatus } = attachment;
  if (textStatus === null || textStatus === 'extracted') return null;

  return (
    <Banner
      tone="warning"
      title={t('media.unreadable.title', { name })}
      text={t(`media.unreadable.${textStatus}`)}
    />
  );
}

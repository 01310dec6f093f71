import { type AttachmentSummary, hasUnreadableText } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../common';

/** Says why the assistant cannot read `attachment` and what to send instead. Renders nothing if it can. */
export function UnreadableTextBanner({ attachment }: { attachment: AttachmentSummary }): ReactElement | null {
  const { t } = useTranslation();
  if (!hasUnreadableText(attachment)) return null;
  const { name, textStatus } = attachment;

  return (
    <Banner
      tone="warning"
      title={t('media.unreadable.title', { name })}
      text={t(`media.unreadable.${textStatus}`)}
    />
  );
}

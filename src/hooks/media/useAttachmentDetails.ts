import { formatNumber, KIBIBYTE, MEBIBYTE } from '@rigwright/domain';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../common/useLanguage';

/** Returns a line such as "214 pages · 3.2 MB". */
export function useAttachmentDetails({
  sizeBytes,
  pageCount = null,
}: {
  sizeBytes: number;
  pageCount?: number | null;
}): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const sizeText =
    sizeBytes < 1000 * KIBIBYTE
      ? t('media.kilobytes', { size: formatNumber(Math.ceil(sizeBytes / KIBIBYTE), language) })
      : t('media.megabytes', { size: formatNumber(Number((sizeBytes / MEBIBYTE).toFixed(1)), language) });
  if (pageCount === null) return sizeText;

  const pageText =
    pageCount === 1
      ? t('media.singlePage')
      : t('media.pageCount', { pageCount: formatNumber(pageCount, language) });
  return `${pageText} · ${sizeText}`;
}

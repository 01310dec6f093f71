import { exceedsLastReading, formatDate, type HistoryEntry, type Vehicle } from '@rigwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { Banner } from '../common';
import { CorrectReadingSheet } from './CorrectReadingSheet';

interface ReadingConflictBannerProps {
  vehicle: Vehicle;
  history: HistoryEntry[];
}

/** Points out a service that a correction has left above the vehicle's reading; its plan would be due too late. */
export function ReadingConflictBanner({ vehicle, history }: ReadingConflictBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const canEdit = useCanEditFleet();
  const { timeZone } = useSession().company;
  const [openRecordId, setOpenRecordId] = useState<string | null>(null);
  const record = history
    .flatMap((entry) => (entry.type === 'service' ? [entry.record] : []))
    .find((candidate) => exceedsLastReading(candidate, vehicle, timeZone));
  if (record === undefined) return null;

  return (
    <>
      <Banner
        tone="warning"
        text={t('fleet.reading.conflict', { date: formatDate(record.date, language) })}
        action={{
          label: t('fleet.reading.correct'),
          disabled: !canEdit,
          onPress: () => setOpenRecordId(record.id),
        }}
      />
      <CorrectReadingSheet
        key={record.id}
        visible={openRecordId === record.id}
        vehicle={vehicle}
        record={record}
        onClose={() => setOpenRecordId(null)}
      />
    </>
  );
}

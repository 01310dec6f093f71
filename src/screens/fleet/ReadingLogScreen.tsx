import { formatDate, formatReading, type ReadingLogEntry } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconAvatar, ListGroup, ListRow, Screen, type IconName } from '../../components/common';
import { PagedList } from '../../components/fleet/PagedList';
import { VehicleSubheader } from '../../components/fleet/VehicleSubheader';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { useMemberName } from '../../hooks/account/useMembers';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useReadingLog } from '../../hooks/fleet/useVehicleLists';
import { type ScreenProps } from '../../navigation/types';
import { sizes, type Tone } from '../../theme';

const REASON_AVATARS: Record<ReadingLogEntry['reason'], { icon: IconName; tone: Tone }> = {
  initial: { icon: 'speedometer', tone: 'neutral' },
  update: { icon: 'speedometer', tone: 'primary' },
  service: { icon: 'construct', tone: 'primary' },
  typo: { icon: 'arrow-undo', tone: 'warning' },
  meterReplaced: { icon: 'swap-horizontal', tone: 'warning' },
};

export function ReadingLogScreen({ route }: ScreenProps<'ReadingLog'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const getMemberName = useMemberName();
  const { vehicleId } = route.params;

  function renderEntry(entry: ReadingLogEntry): ReactElement {
    const { previousReading, readingUnit } = entry;
    const reason = t(`fleet.reading.logReason.${entry.reason}`);
    const changeText =
      previousReading === null
        ? reason
        : t('fleet.reading.logChange', {
            reason,
            previousReading: formatReading(previousReading, readingUnit, language),
          });
    const authorText = t('fleet.byMember', {
      date: formatDate(entry.createdAt, language),
      name: getMemberName(entry.createdBy),
    });
    return (
      <ListRow
        key={entry.id}
        title={formatReading(entry.reading, readingUnit, language)}
        subtitle={`${changeText}\n${authorText}`}
        leading={<IconAvatar {...REASON_AVATARS[entry.reason]} size={sizes.avatarSmall} />}
      />
    );
  }

  return (
    <Screen header={<VehicleSubheader vehicleId={vehicleId} title={t('fleet.reading.log')} />}>
      <OfflineBanner text={t('fleet.offline')} />
      <PagedList
        result={useReadingLog(vehicleId)}
        emptyState={<EmptyState icon="speedometer" title={t('fleet.reading.logEmpty')} />}
      >
        {(entries) => <ListGroup>{entries.map(renderEntry)}</ListGroup>}
      </PagedList>
    </Screen>
  );
}

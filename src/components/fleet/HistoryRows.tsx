import { useNavigation } from '@react-navigation/native';
import {
  deleteServiceRecordContract,
  formatDate,
  formatReading,
  type HistoryEntry,
  type ServiceRecord,
  type Vehicle,
} from '@rigwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useMemberName } from '../../hooks/account/useMembers';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { sizes } from '../../theme';
import {
  ActionSheet,
  AppText,
  IconAvatar,
  IconButton,
  ListGroup,
  ListRow,
  type SheetAction,
} from '../common';
import { ConfirmCallSheet } from '../shell/ConfirmCallSheet';
import { CorrectReadingSheet } from './CorrectReadingSheet';

type RecordSheetName = 'menu' | 'correct' | 'delete';

interface RecordSheetsProps {
  vehicle: Vehicle;
  record: ServiceRecord;
  openSheet: RecordSheetName | null;
  onChange: (name: RecordSheetName | null) => void;
}

function RecordSheets({ vehicle, record, openSheet, onChange }: RecordSheetsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const disabled = !useCanEditFleet();
  const { id: recordId, jobId, summary } = record;
  const closeSheet = (): void => onChange(null);

  const actions: SheetAction[] = [];
  if (jobId !== null) {
    actions.push({
      label: t('fleet.history.openReport'),
      icon: 'document-text',
      onPress: () => navigation.navigate('Report', { jobId }),
    });
  }
  if (record.reading !== null && vehicle.readingUnit !== null) {
    actions.push({
      label: t('fleet.reading.correct'),
      icon: 'arrow-undo',
      disabled,
      onPress: () => onChange('correct'),
    });
  }
  if (jobId === null) {
    actions.push({
      label: t('fleet.history.delete'),
      icon: 'trash',
      isDestructive: true,
      disabled,
      onPress: () => onChange('delete'),
    });
  }

  return (
    <>
      <ActionSheet
        visible={openSheet === 'menu'}
        title={t('fleet.history.service')}
        subtitle={formatDate(record.date, language)}
        actions={actions}
        onClose={closeSheet}
      >
        <AppText selectable>{summary}</AppText>
      </ActionSheet>
      <CorrectReadingSheet
        visible={openSheet === 'correct'}
        vehicle={vehicle}
        record={record}
        onClose={closeSheet}
      />
      <ConfirmCallSheet
        destructive
        visible={openSheet === 'delete'}
        title={t('fleet.history.deleteTitle')}
        message={t('fleet.history.deleteMessage', { summary })}
        confirmLabel={t('ui.delete')}
        contract={deleteServiceRecordContract}
        request={{ recordId }}
        onSuccess={() => showToast(t('fleet.history.deleted'))}
        onClose={closeSheet}
      />
    </>
  );
}

/** A service opens its report, or its actions if it has none. A confirmed fix opens its chat. */
export function HistoryRows({
  vehicle,
  entries,
}: {
  vehicle: Vehicle;
  entries: HistoryEntry[];
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<RecordSheetName | null>(null);
  const selectedEntry = entries.find(({ id }) => id === selectedId);

  function openMenu(recordId: string): void {
    setSelectedId(recordId);
    setOpenSheet('menu');
  }

  function renderEntry(entry: HistoryEntry): ReactElement {
    const dateText = formatDate(entry.date, language);
    const rowProps = { title: entry.description, titleLineCount: 2 };
    if (entry.type === 'confirmedFix') {
      return (
        <ListRow
          key={entry.id}
          {...rowProps}
          subtitle={[t('fleet.history.confirmedFix'), dateText, getMemberName(entry.memberId)]
            .filter(Boolean)
            .join(' · ')}
          leading={<IconAvatar icon="checkmark-done" tone="success" size={sizes.avatarSmall} />}
          onPress={() => navigation.navigate('Chat', { chatId: entry.chatId })}
        />
      );
    }
    const { jobId, reading, readingUnit } = entry.record;
    const readingText =
      reading !== null && readingUnit !== null && formatReading(reading, readingUnit, language);
    return (
      <ListRow
        key={entry.id}
        {...rowProps}
        subtitle={[readingText, dateText, jobId !== null && t('fleet.history.report')]
          .filter(Boolean)
          .join(' · ')}
        leading={
          <IconAvatar
            icon={jobId === null ? 'construct' : 'document-text'}
            tone="neutral"
            size={sizes.avatarSmall}
          />
        }
        action={
          <IconButton
            icon="ellipsis-horizontal"
            color="textSecondary"
            accessibilityLabel={t('fleet.actionsFor', { name: entry.description })}
            onPress={() => openMenu(entry.id)}
          />
        }
        onPress={() => (jobId === null ? openMenu(entry.id) : navigation.navigate('Report', { jobId }))}
      />
    );
  }

  return (
    <>
      <ListGroup>{entries.map(renderEntry)}</ListGroup>
      {selectedEntry?.type === 'service' && (
        <RecordSheets
          vehicle={vehicle}
          record={selectedEntry.record}
          openSheet={openSheet}
          onChange={setOpenSheet}
        />
      )}
    </>
  );
}

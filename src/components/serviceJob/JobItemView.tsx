import { getDefectReason } from '@rigwright/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useJobItem } from '../../hooks/serviceJob/useJob';
import { spacing } from '../../theme';
import { AppText, Checkbox } from '../common';
import { useChecklist, type ItemProps } from './checklistContext';
import { FlagButton } from './FlagButton';
import { playTickFeedback } from './haptics';
import { ItemDetails } from './ItemDetails';
import { MeasurementItem } from './MeasurementItem';
import { NoteField } from './NoteField';

function TickItem({ item }: ItemProps): ReactElement {
  const { isEditable, editItem } = useChecklist();

  function setTicked(isTicked: boolean): void {
    playTickFeedback(isTicked);
    editItem(item.id, { type: 'ticked', value: isTicked });
  }

  return (
    <>
      <View style={styles.row}>
        <Checkbox
          label={item.label}
          checked={item.ticked}
          disabled={!isEditable}
          onChange={setTicked}
          style={styles.label}
        />
        <FlagButton item={item} />
      </View>
      <ItemDetails item={item} defectReason={getDefectReason(item)} />
    </>
  );
}

function NoteItem({ item }: ItemProps): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <AppText style={[styles.label, styles.noteLabel]}>{item.label}</AppText>
        <FlagButton item={item} />
      </View>
      <View style={styles.note}>
        <NoteField item={item} />
      </View>
      <ItemDetails item={item} defectReason={getDefectReason(item)} />
    </>
  );
}

const ITEM_COMPONENTS = { tick: TickItem, measure: MeasurementItem, note: NoteItem };

export const JobItemView = memo(function JobItemView({ itemId }: { itemId: string }): ReactElement | null {
  const item = useJobItem(useChecklist().jobId, itemId);
  if (item === undefined) return null;
  const ItemComponent = ITEM_COMPONENTS[item.type];
  return <ItemComponent item={item} />;
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  noteLabel: { paddingVertical: spacing.md },
  note: { paddingBottom: spacing.lg },
});

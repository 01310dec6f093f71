import { type ReactElement } from 'react';
import { View } from 'react-native';

import { type ChecklistRow } from '../../hooks/serviceJob/useChecklistRows';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Divider, SectionHeader } from '../common';
import { JobItemView } from './JobItemView';

/** A horizontal slice of a section's card, so that a section of any length is still virtualized. */
export function ChecklistRowView({ row }: { row: ChecklistRow }): ReactElement {
  const styles = useStyles();
  const { itemIds, columnCount, section, isFirst, isLast } = row;

  return (
    <View style={isFirst && styles.firstRow}>
      {isFirst && section !== null && <SectionHeader variant="label" title={section} />}
      <View style={[styles.card, isFirst && styles.cardTop, isLast && styles.cardBottom]}>
        {itemIds.map((itemId) => (
          // The key resets an item's typed text when the list recycles this row for another item.
          <View key={itemId} style={styles.cell}>
            {!isFirst && <Divider />}
            <JobItemView itemId={itemId} />
          </View>
        ))}
        {itemIds.length < columnCount && !isFirst && (
          <View style={styles.cell}>
            <Divider />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  firstRow: { gap: spacing.xs, paddingTop: spacing.cardGap },
  card: {
    flexDirection: 'row',
    gap: spacing.xxxl,
    paddingHorizontal: spacing.card,
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cardTop: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  cardBottom: {
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  cell: { flex: 1 },
}));

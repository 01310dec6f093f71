import {
  formatLimits,
  type ChecklistItemType,
  type ChecklistSection,
  type ChecklistTemplateItem,
  type MoveDirection,
} from '@rigwright/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../hooks/common/useLanguage';
import { spacing } from '../../theme';
import { AppText, Button, Icon, IconButton, ListGroup, ListRow, type IconName } from '../common';

export const ITEM_TYPE_ICONS: Record<ChecklistItemType, IconName> = {
  tick: 'checkbox-outline',
  measure: 'speedometer-outline',
  note: 'document-text-outline',
};

interface MoveButtonsProps {
  name: string;
  isFirst: boolean;
  isLast: boolean;
  onMove: (direction: MoveDirection) => void;
}

function MoveButtons({ name, isFirst, isLast, onMove }: MoveButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-up"
        color="primary"
        accessibilityLabel={t('fleet.checklist.moveUp', { name })}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        color="primary"
        accessibilityLabel={t('fleet.checklist.moveDown', { name })}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

export type ChecklistMode = 'edit' | 'reorder' | 'read';

interface ItemRowProps {
  item: ChecklistTemplateItem;
  mode: ChecklistMode;
  isFirst: boolean;
  isLast: boolean;
  /** Both callbacks keep their identity, so that a change renders only the rows that it affects. */
  onEditItem: (item: ChecklistTemplateItem) => void;
  onMoveItem: (itemId: string, direction: MoveDirection) => void;
}

const ItemRow = memo(function ItemRow({
  item,
  mode,
  isFirst,
  isLast,
  onEditItem,
  onMoveItem,
}: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const limitsText = formatLimits(item, useLanguage());
  const typeText = [t(`fleet.checklist.type.${item.type}`), limitsText ?? item.unit]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      title={item.label}
      subtitle={item.type === 'tick' ? undefined : typeText}
      leading={mode !== 'reorder' && <Icon name={ITEM_TYPE_ICONS[item.type]} color="primary" />}
      action={
        mode === 'reorder' && (
          <MoveButtons
            name={item.label}
            isFirst={isFirst}
            isLast={isLast}
            onMove={(direction) => onMoveItem(item.id, direction)}
          />
        )
      }
      onPress={mode === 'edit' ? () => onEditItem(item) : undefined}
    />
  );
});

interface ChecklistSectionCardProps extends Omit<ItemRowProps, 'item'> {
  section: ChecklistSection<ChecklistTemplateItem>;
  isFull: boolean;
  onAddItem: () => void;
  onEditSection: () => void;
  onMoveSection: (direction: MoveDirection) => void;
}

export function ChecklistSectionCard({
  section,
  isFirst,
  isLast,
  isFull,
  onAddItem,
  onEditSection,
  onMoveSection,
  ...rowProps
}: ChecklistSectionCardProps): ReactElement {
  const { t } = useTranslation();
  const { mode } = rowProps;
  const name = section.title ?? t('fleet.checklist.untitledSection');

  return (
    <View>
      <View style={[styles.row, styles.header]}>
        <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
          {name}
        </AppText>
        {mode === 'reorder' && (
          <MoveButtons name={name} isFirst={isFirst} isLast={isLast} onMove={onMoveSection} />
        )}
        {mode === 'edit' && (
          <IconButton
            icon="create-outline"
            color="textSecondary"
            accessibilityLabel={t('fleet.checklist.editNamed', { name })}
            onPress={onEditSection}
          />
        )}
      </View>
      <ListGroup>
        {section.items.map((item, index) => (
          <ItemRow
            key={item.id}
            {...rowProps}
            item={item}
            isFirst={isFirst && index === 0}
            isLast={isLast && index === section.items.length - 1}
          />
        ))}
        {mode === 'edit' && (
          <Button
            variant="text"
            icon="add"
            label={t('fleet.checklist.addItem')}
            accessibilityLabel={t('fleet.checklist.addItemTo', { section: name })}
            disabled={isFull}
            onPress={onAddItem}
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { paddingRight: spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
});

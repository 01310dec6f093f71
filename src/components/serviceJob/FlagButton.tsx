import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from '../common';
import { useChecklist, type ItemProps } from './checklistContext';
import { playDefectFeedback } from './haptics';

export function FlagButton({ item: { id, label, isFlagged } }: ItemProps): ReactElement {
  const { t } = useTranslation();
  const { isEditable, editItem } = useChecklist();

  function toggleFlag(): void {
    if (!isFlagged) playDefectFeedback();
    editItem(id, { type: 'isFlagged', value: !isFlagged });
  }

  return (
    <IconButton
      icon={isFlagged ? 'flag' : 'flag-outline'}
      color={isFlagged ? 'danger' : 'textSecondary'}
      accessibilityLabel={t(isFlagged ? 'serviceJob.defect.unflag' : 'serviceJob.defect.flag', { label })}
      disabled={!isEditable}
      onPress={toggleFlag}
      style={styles.button}
    />
  );
}

// Aligns the icon, not its touch target, with the card's content edge.
const styles = StyleSheet.create({ button: { marginRight: -spacing.md } });

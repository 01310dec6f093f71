import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNoteInput } from '../../hooks/serviceJob/useItemInputs';
import { sizes } from '../../theme';
import { TextField } from '../common';
import { useChecklist, type ItemProps } from './checklistContext';

/** The text of a note item, or the description of another item's defect. */
export function NoteField({ item }: ItemProps): ReactElement {
  const { t } = useTranslation();
  const { isEditable, editItem } = useChecklist();
  const { inputProps, error } = useNoteInput(item, (note) =>
    editItem(item.id, { type: 'note', value: note }),
  );
  const isNoteItem = item.type === 'note';

  return (
    <TextField
      multiline
      isLabelHidden
      label={isNoteItem ? item.label : t('serviceJob.defect.noteFor', { label: item.label })}
      placeholder={t(isNoteItem ? 'serviceJob.item.notePlaceholder' : 'serviceJob.defect.notePlaceholder')}
      editable={isEditable}
      error={error}
      inputStyle={!isNoteItem && styles.compact}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ compact: { minHeight: sizes.touchTarget } });

import { type DefectReason } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangeText } from '../../hooks/serviceJob/useChangeText';
import { useItemPhotos, type ItemPhoto } from '../../hooks/serviceJob/useItemPhotos';
import { sizes, spacing } from '../../theme';
import { AppText, Icon, IconButton } from '../common';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { useChecklist, type ItemProps } from './checklistContext';
import { DefectActions, OffRoadOffer } from './DefectActions';
import { NoteField } from './NoteField';

function PhotoList({ photos }: { photos: ItemPhoto[] }): ReactElement {
  const { t } = useTranslation();
  const { isEditable, confirmEdit } = useChecklist();

  return (
    <View style={styles.photos}>
      {photos.map(({ id, itemId, attachment, file }, index) => (
        <View key={id} style={styles.photo}>
          <PhotoThumbnail attachment={attachment} file={file} />
          {isEditable && (
            <IconButton
              icon="trash-outline"
              color="textSecondary"
              accessibilityLabel={t('serviceJob.defect.removePhoto', { number: index + 1 })}
              onPress={() => confirmEdit({ itemId, change: { type: 'removePhoto', value: id } })}
            />
          )}
        </View>
      ))}
    </View>
  );
}

function ReplacedValues({ item }: ItemProps): ReactElement[] {
  const { t } = useTranslation();
  const { getMemberName } = useChecklist();
  const describeChange = useChangeText();

  return item.replacedValues.map((replaced) => (
    <View key={replaced.type} style={styles.replacedValue}>
      <Icon name="time-outline" size={sizes.iconSmall} color="caution" />
      <AppText selectable variant="caption" color="caution" style={styles.replacedText}>
        {t('serviceJob.item.replaced', {
          name: getMemberName(replaced.memberId),
          value: describeChange(replaced, item.unit),
        })}
      </AppText>
    </View>
  ));
}

/** What stands below an item. A note or photo stays visible when the defect is gone, as it does in the report. */
export function ItemDetails({
  item,
  defectReason,
}: ItemProps & { defectReason: DefectReason | null }): ReactElement | null {
  const photos = useItemPhotos(useChecklist().jobId, item.id);
  const hasNoteField = item.type !== 'note' && (defectReason !== null || item.note !== null);
  if (defectReason === null && !hasNoteField && photos.length === 0 && item.replacedValues.length === 0)
    return null;

  return (
    <View style={styles.details}>
      <ReplacedValues item={item} />
      {defectReason !== null && <DefectActions item={item} defectReason={defectReason} />}
      {hasNoteField && <NoteField item={item} />}
      {photos.length > 0 && <PhotoList photos={photos} />}
      {defectReason !== null && <OffRoadOffer item={item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingBottom: spacing.md },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: { flexDirection: 'row', alignItems: 'center' },
  replacedValue: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  replacedText: { flex: 1 },
});

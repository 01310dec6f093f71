import { formatLimits, formatMeasurement, getDefectReason, type JobItem } from '@rigwright/domain';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type KeyboardTypeOptions } from 'react-native';

import { useDebouncedValue } from '../../hooks/common/useDebouncedValue';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useMeasurementInput } from '../../hooks/serviceJob/useItemInputs';
import { sizes, spacing } from '../../theme';
import { AppText, TextField, useAnnouncement } from '../common';
import { useChecklist, type ItemProps } from './checklistContext';
import { FlagButton } from './FlagButton';
import { playDefectFeedback } from './haptics';
import { ItemDetails } from './ItemDetails';

/** Below this width the label takes a line of its own. */
const MIN_LABEL_WIDTH = 104;
const TYPING_PAUSE_MS = 700;

/** The decimal pad of iOS has no minus key, which a temperature or a negative limit needs. */
function getKeyboardType({ min, max, unit }: JobItem): KeyboardTypeOptions {
  if (Platform.OS !== 'ios') return 'numeric';
  const canBeNegative = Math.min(min ?? 0, max ?? 0) < 0 || /^°|^C$/i.test(unit ?? '');
  return canBeNegative ? 'numbers-and-punctuation' : 'decimal-pad';
}

export function MeasurementItem({ item }: ItemProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isEditable, editItem } = useChecklist();
  const [isFocused, setIsFocused] = useState(false);
  const input = useMeasurementInput(item, (value) => editItem(item.id, { type: 'value', value }));
  // "1" on the way to "11.5" is not a defect, and "-" is not an error.
  const delayMs = isFocused ? TYPING_PAUSE_MS : 0;
  const defectReason = useDebouncedValue(getDefectReason(item), delayMs);
  const error = useDebouncedValue(input.error, delayMs);
  const isOutsideLimits = defectReason === 'belowLimit' || defectReason === 'aboveLimit';
  const wasOutsideLimitsRef = useRef(isOutsideLimits);
  const limitsText = formatLimits(item, language);
  const previousText =
    item.previousValue === null
      ? null
      : t('serviceJob.item.previousValue', {
          value: formatMeasurement(item.previousValue, item.unit, language),
        });

  useAnnouncement(error);
  useEffect(() => {
    if (isOutsideLimits && !wasOutsideLimitsRef.current) playDefectFeedback();
    wasOutsideLimitsRef.current = isOutsideLimits;
  }, [isOutsideLimits]);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText>{item.label}</AppText>
          {[limitsText, previousText]
            .filter((text) => text !== null)
            .map((text) => (
              <AppText key={text} variant="caption" color="textSecondary">
                {text}
              </AppText>
            ))}
        </View>
        <View style={styles.controls}>
          <TextField
            {...input.inputProps}
            isLabelHidden
            variant="measurement"
            label={item.label}
            accessibilityHint={error ?? limitsText ?? undefined}
            suffix={item.unit ?? undefined}
            keyboardType={getKeyboardType(item)}
            returnKeyType="done"
            autoComplete="off"
            autoCorrect={false}
            editable={isEditable}
            isInvalid={isOutsideLimits || error !== undefined}
            onFocus={() => {
              setIsFocused(true);
              input.inputProps.onFocus();
            }}
            onBlur={() => {
              setIsFocused(false);
              input.inputProps.onBlur();
            }}
          />
          <FlagButton item={item} />
        </View>
      </View>
      {error !== undefined && (
        <AppText role="alert" variant="secondary" color="danger" style={styles.error}>
          {error}
        </AppText>
      )}
      <ItemDetails item={item} defectReason={defectReason} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.largeTouchTarget,
    paddingVertical: spacing.md,
  },
  texts: { flexGrow: 1, flexBasis: MIN_LABEL_WIDTH },
  controls: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  error: { paddingBottom: spacing.md },
});

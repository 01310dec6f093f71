import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, typography, useTheme } from '../../../theme';
import { IconButton, useHasLargeText } from '../../common';

interface ComposerInputProps {
  text: string;
  onChangeText: (text: string) => void;
  isEditable: boolean;
  onTakePhoto: () => void;
  onAttach: () => void;
  /** The Send or Stop button. */
  children: ReactNode;
}

const MAX_INPUT_HEIGHT = 130;
/** Below this width the text needs the camera button's room; the attachment sheet also offers the camera. */
const MIN_WIDTH_FOR_CAMERA_BUTTON = 360;

export function ComposerInput({
  text,
  onChangeText,
  isEditable,
  onTakePhoto,
  onAttach,
  children,
}: ComposerInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.row}>
      {width >= MIN_WIDTH_FOR_CAMERA_BUTTON && (
        <IconButton
          icon="camera-outline"
          variant="secondary"
          accessibilityLabel={t('chat.composer.takePhoto')}
          disabled={!isEditable}
          onPress={onTakePhoto}
        />
      )}
      <View style={styles.frame}>
        <TextInput
          multiline
          value={text}
          onChangeText={onChangeText}
          editable={isEditable}
          aria-label={t('chat.composer.placeholder')}
          placeholder={t(hasLargeText ? 'chat.composer.shortPlaceholder' : 'chat.composer.placeholder')}
          placeholderTextColor={colors.textSecondary}
          style={[
            styles.input,
            text === '' && { maxHeight: typography.body.lineHeight * fontScale + 2 * spacing.md },
          ]}
        />
        <IconButton
          icon="attach"
          color="textSecondary"
          accessibilityLabel={t('chat.composer.attach')}
          disabled={!isEditable}
          onPress={onAttach}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginHorizontal: -spacing.sm },
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: radii.card + spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingLeft: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

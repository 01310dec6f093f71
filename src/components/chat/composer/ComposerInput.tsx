import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, typography, useTheme } from '../../../theme';
import { IconButton } from '../../common';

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

  return (
    <View style={styles.row}>
      <IconButton
        icon="camera-outline"
        variant="secondary"
        accessibilityLabel={t('chat.composer.takePhoto')}
        disabled={!isEditable}
        onPress={onTakePhoto}
      />
      <View style={styles.frame}>
        <TextInput
          multiline
          value={text}
          onChangeText={onChangeText}
          editable={isEditable}
          aria-label={t('chat.composer.placeholder')}
          placeholder={t('chat.composer.placeholder')}
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, text === '' && styles.emptyInput]}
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
  // An empty input keeps one line, however long its placeholder is.
  emptyInput: { maxHeight: sizes.touchTarget },
}));

import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';
import { useHasLargeText } from './useHasLargeText';

interface SearchFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  onChangeText: (query: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChangeText, placeholder } = props;
  const hasLargeText = useHasLargeText();

  return (
    <TextField
      isLabelHidden
      label={placeholder}
      role="searchbox"
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            accessibilityLabel={t('ui.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
      placeholder={hasLargeText ? t('ui.search') : placeholder}
    />
  );
}

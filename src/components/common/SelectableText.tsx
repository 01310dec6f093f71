import { type ReactElement } from 'react';
import { Platform, type StyleProp, StyleSheet, TextInput, type TextStyle } from 'react-native';

import { type ContentColor, type TextVariant } from '../../theme';
import { AppText } from './AppText';

interface SelectableTextProps {
  children: string;
  variant?: TextVariant;
  color?: ContentColor;
  style?: StyleProp<TextStyle>;
  testID?: string;
}

/** Text in which a range can be selected. On iOS a selectable `Text` copies only its whole content. */
export function SelectableText({ style, testID, ...textProps }: SelectableTextProps): ReactElement {
  if (Platform.OS !== 'ios') return <AppText selectable style={style} testID={testID} {...textProps} />;

  // An iOS TextInput measures its previous children after a change, so each text gets a new one.
  return (
    <TextInput
      key={textProps.children}
      multiline
      editable={false}
      scrollEnabled={false}
      style={[styles.input, style]}
      testID={testID}
    >
      <AppText {...textProps} />
    </TextInput>
  );
}

const styles = StyleSheet.create({
  // A multiline TextInput has a default paddingTop on iOS, which `padding` does not override.
  input: { padding: 0, paddingTop: 0 },
});

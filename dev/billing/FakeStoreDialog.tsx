import { type ReactElement } from 'react';
import { Modal, View } from 'react-native';

import { AppText, Button } from '../../src/components/common';
import { createThemedStyles, radii, sizes, spacing } from '../../src/theme';
import { type FakeStoreChoice } from './fakeBilling';

const LABELS: Record<FakeStoreChoice, string> = {
  pay: 'Pay for 30 days',
  decline: 'Decline the card',
  disconnect: 'Be unavailable until reload',
  expire: 'Expire Pro now',
  cancel: 'Close the store',
};

export interface FakeStoreDialogProps {
  choices: FakeStoreChoice[];
  onChoose: (choice: FakeStoreChoice) => void;
}

export function FakeStoreDialog({ choices, onChoose }: FakeStoreDialogProps): ReactElement {
  const styles = useStyles();

  return (
    <Modal transparent animationType="fade" onRequestClose={() => onChoose('cancel')}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <AppText variant="section">Fake app store</AppText>
          <AppText color="textSecondary">Part of the development build. Nothing is charged.</AppText>
          {choices.map((choice, index) => (
            <Button
              key={choice}
              compact
              variant={index === 0 ? 'primary' : 'secondary'}
              label={LABELS[choice]}
              onPress={() => onChoose(choice)}
            />
          ))}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.screen,
    backgroundColor: colors.scrim,
  },
  dialog: {
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.messageWidth,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));

import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { AppText, SelectableText, Skeleton } from '../../common';

interface AdviceProps {
  cause: string | null;
  checkFirst: string[];
  /** Shows placeholders for the parts that are still missing. */
  isStreaming?: boolean;
}

/** A likely cause and its numbered checks, as selectable text. */
export function Advice({ cause, checkFirst, isStreaming = false }: AdviceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      {(cause || isStreaming) && (
        <View style={styles.cause}>
          <AppText variant="label" color="textSecondary">
            {t('chat.answer.cause')}
          </AppText>
          {cause ? (
            <SelectableText variant="lead" testID="advice-cause">
              {cause}
            </SelectableText>
          ) : (
            <Skeleton width="85%" height={sizes.icon} />
          )}
        </View>
      )}
      {(checkFirst.length > 0 || isStreaming) && (
        <View style={styles.checks}>
          <AppText variant="label" color="textSecondary">
            {t('chat.answer.checkFirst')}
          </AppText>
          {checkFirst.map((check, index) => (
            <View key={index} style={styles.check}>
              <View style={styles.checkNumber}>
                <AppText variant="code" color="onPrimaryContainer">
                  {index + 1}
                </AppText>
              </View>
              <SelectableText style={styles.checkText} testID="advice-check">
                {check}
              </SelectableText>
            </View>
          ))}
          {isStreaming && checkFirst.length === 0 && <Skeleton />}
          {isStreaming && <Skeleton width="70%" />}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cause: { gap: spacing.xs },
  checks: { gap: spacing.sm },
  check: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  checkNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.iconLarge,
    minHeight: sizes.iconLarge,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
  checkText: { flex: 1 },
}));

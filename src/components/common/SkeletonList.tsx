import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

/** The loading state of a list of cards with an avatar, a title and badges. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible aria-busy role="progressbar" aria-label={t('ui.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={sizes.avatar} height={sizes.avatar} />
          <View style={styles.lines}>
            <Skeleton width="75%" />
            <Skeleton width="50%" height={spacing.md} />
            <Skeleton width="35%" height={sizes.badge} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.cardGap },
  row: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});

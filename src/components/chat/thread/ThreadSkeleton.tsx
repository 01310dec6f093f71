import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../../../theme';
import { Skeleton } from '../../common';
import { Advice } from '../advice/Advice';
import { SeverityCard } from '../advice/SeverityCard';

/** A question and an answer without text, shown while a thread loads. */
export function ThreadSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.question}>
        <Skeleton width="60%" height={sizes.touchTarget} radius={radii.card} />
      </View>
      <SeverityCard severity={null} progressText={t('ui.loading')}>
        <Advice isStreaming cause={null} checkFirst={[]} />
      </SeverityCard>
    </>
  );
}

const styles = StyleSheet.create({ question: { alignItems: 'flex-end' } });

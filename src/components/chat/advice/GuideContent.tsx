import { type FaultAdvice, type Severity } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { AppText, Card, SectionHeader } from '../../common';
import { Advice } from './Advice';
import { SeverityCard } from './SeverityCard';

interface GuideContentProps {
  guide: FaultAdvice & { severity: Severity; alternatives: FaultAdvice[] };
}

/** A catalog entry: the most likely cause first, then the alternatives. */
export function GuideContent({ guide }: GuideContentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SeverityCard severity={guide.severity}>
        <Advice cause={guide.cause} checkFirst={guide.checkFirst} />
      </SeverityCard>
      {guide.alternatives.length > 0 && <SectionHeader title={t('chat.guide.alternatives')} />}
      {guide.alternatives.map(({ cause, checkFirst }) => (
        <Card key={cause} style={styles.alternative}>
          <Advice cause={cause} checkFirst={checkFirst} />
        </Card>
      ))}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('chat.guide.disclaimer')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ alternative: { gap: spacing.md } });

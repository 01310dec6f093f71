import { formatDate, type Outcome } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../../context/SessionContext';
import { useMemberName } from '../../../hooks/account/useMembers';
import { useLanguage } from '../../../hooks/common/useLanguage';
import { sizes, spacing } from '../../../theme';
import { AppText, Button, ButtonRow, IconAvatar } from '../../common';

function OutcomeRow({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation();
  const authorName = useMemberName()(outcome.memberId);
  const date = formatDate(outcome.createdAt, useLanguage());
  const result = t(outcome.worked ? 'chat.outcome.worked' : 'chat.outcome.failed');
  return (
    <View style={styles.outcome}>
      <IconAvatar
        icon={outcome.worked ? 'checkmark-done' : 'close'}
        tone={outcome.worked ? 'success' : 'neutral'}
        size={sizes.avatarSmall}
      />
      <View style={styles.outcomeText}>
        <AppText variant="secondaryStrong">{outcome.note ?? result}</AppText>
        <AppText variant="caption" color="textSecondary">
          {[outcome.note && result, authorName, date].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

interface AnswerOutcomesProps {
  outcomes: Outcome[];
  onReport: (worked: boolean) => void;
}

/** The team's outcomes for an answer, and the buttons that set the member's own. */
export function AnswerOutcomes({ outcomes, onReport }: AnswerOutcomesProps): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const ownOutcome = outcomes.find(({ memberId }) => memberId === member.id);

  return (
    <>
      {outcomes.map((outcome) => (
        <OutcomeRow key={outcome.id} outcome={outcome} />
      ))}
      <ButtonRow>
        {[true, false].map((worked) => (
          <Button
            compact
            key={String(worked)}
            label={t(worked ? 'chat.outcome.worked' : 'chat.outcome.failed')}
            icon={worked ? 'thumbs-up-outline' : 'thumbs-down-outline'}
            variant={ownOutcome?.worked === worked ? 'tonal' : 'secondary'}
            isSelected={ownOutcome?.worked === worked}
            onPress={() => onReport(worked)}
          />
        ))}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  outcomeText: { flex: 1 },
});

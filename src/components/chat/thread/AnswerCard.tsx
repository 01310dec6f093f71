import { getAssessedSeverity, isFinalState, type Answer, type Outcome } from '@rigwright/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectableText } from '../../common';
import { Advice } from '../advice/Advice';
import { SeverityCard } from '../advice/SeverityCard';
import { type AnswerActions } from './answerActions';
import { AnswerCodes } from './AnswerCodes';
import { AnswerFooter } from './AnswerFooter';
import { AnswerOutcomes } from './AnswerOutcomes';
import { AnswerReferences } from './AnswerReferences';
import { RetryBanner } from './RetryBanner';

interface AnswerCardProps {
  answer: Answer;
  outcomes: Outcome[] | undefined;
  actions: AnswerActions;
}

export const AnswerCard = memo(function AnswerCard({
  answer,
  outcomes = [],
  actions,
}: AnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const { state, cause, checkFirst, text } = answer;
  const isStreaming = !isFinalState(state);
  const severity = getAssessedSeverity(answer);

  return (
    <SeverityCard
      severity={severity}
      progressText={isStreaming && severity === null ? t('chat.answer.writing') : undefined}
      testID={`answer-${state}`}
    >
      <AnswerCodes codes={answer.faultCodes} cardSeverity={severity} />
      <Advice cause={cause} checkFirst={checkFirst} isStreaming={isStreaming && text === ''} />
      {text !== '' && (
        <SelectableText
          variant={cause === null ? 'body' : 'secondary'}
          color={cause === null ? 'text' : 'textSecondary'}
        >
          {text}
        </SelectableText>
      )}
      {!isStreaming && (
        <AnswerReferences answer={answer} onShowEarlierFixes={() => actions.showEarlierFixes(answer)} />
      )}
      {state === 'complete' && cause !== null && (
        <AnswerOutcomes outcomes={outcomes} onReport={(worked) => actions.reportOutcome(answer, worked)} />
      )}
      {(state === 'stopped' || state === 'failed') && (
        <RetryBanner key={`${answer.id}/${answer.attempt}`} answer={answer} />
      )}
      {!isStreaming && (cause !== null || text !== '') && <AnswerFooter answer={answer} />}
    </SeverityCard>
  );
});

import { parseFaultCodes } from '@rigwright/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Advice } from '../advice/Advice';
import { SeverityCard } from '../advice/SeverityCard';
import { AnswerCodes } from './AnswerCodes';
import { QuestionBubble } from './QuestionBubble';

/** A question that the server has not returned yet, with its codes decoded on the device. */
export function PendingTurn({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const codes = useMemo(() => parseFaultCodes(text), [text]);
  return (
    <>
      <QuestionBubble text={text} />
      <SeverityCard severity={null} progressText={t('chat.thread.sending')}>
        <AnswerCodes codes={codes} cardSeverity={null} />
        <Advice isStreaming cause={null} checkFirst={[]} />
      </SeverityCard>
    </>
  );
}

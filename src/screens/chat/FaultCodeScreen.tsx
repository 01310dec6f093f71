import { describeFailureMode, describeFaultCode, formatFaultCode } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideContent } from '../../components/chat/advice/GuideContent';
import { summarizeFaultCode } from '../../components/chat/advice/summarizeFaultCode';
import { Banner, EmptyState, Screen, ScreenHeader } from '../../components/common';
import { useLanguage } from '../../hooks/common/useLanguage';
import { type ScreenProps } from '../../navigation/types';

export function FaultCodeScreen({ route }: ScreenProps<'FaultCode'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { code } = route.params;
  const description = describeFaultCode(code, language);
  const failureMode = describeFailureMode(code, language);
  const subtitle = description ? summarizeFaultCode(code, language, t).text : undefined;

  return (
    <Screen header={<ScreenHeader variant="large" title={formatFaultCode(code)} subtitle={subtitle} />}>
      {description ? (
        <GuideContent guide={description} />
      ) : (
        <>
          {failureMode && <Banner tone="primary" title={t('chat.guide.failureMode')} text={failureMode} />}
          <EmptyState
            icon="help"
            title={t('chat.guide.unknownTitle')}
            message={t(
              code.kind === 'manufacturer' ? 'chat.guide.manufacturerMessage' : 'chat.guide.unknownMessage',
            )}
          />
        </>
      )}
    </Screen>
  );
}

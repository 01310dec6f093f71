import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideContent } from '../../components/chat/advice/GuideContent';
import { Screen, ScreenHeader } from '../../components/common';
import { type ScreenProps } from '../../navigation/types';

export function SymptomGuideScreen({ route }: ScreenProps<'SymptomGuide'>): ReactElement {
  const { t } = useTranslation();
  const { guide } = route.params;
  return (
    <Screen header={<ScreenHeader title={guide.title} subtitle={t('chat.composer.guide')} />}>
      <GuideContent guide={guide} />
    </Screen>
  );
}

import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { IconAvatar, ListGroup, ListRow, ScreenContent, SectionHeader } from '../common';

const INPUT_KINDS = [
  { kind: 'code', icon: 'engine' },
  { kind: 'symptom', icon: 'chatbubble-ellipses' },
  { kind: 'attachment', icon: 'camera' },
] as const;

/** Fills a chat that has no message yet. */
export function ChatIntro({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <ScreenContent style={styles.content}>
        {children}
        <SectionHeader title={t('chat.intro.title')} />
        <ListGroup>
          {INPUT_KINDS.map(({ kind, icon }) => (
            <ListRow
              key={kind}
              leading={<IconAvatar icon={icon} tone="neutral" />}
              title={t(`chat.intro.${kind}.title`)}
              subtitle={t(`chat.intro.${kind}.example`)}
            />
          ))}
        </ListGroup>
      </ScreenContent>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: spacing.sm } });

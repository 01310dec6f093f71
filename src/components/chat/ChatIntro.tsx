import { getVehicleLabel, type Vehicle } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { IconAvatar, ListGroup, ListRow, ScreenContent, SectionHeader } from '../common';

const INPUT_KINDS = [
  { kind: 'code', icon: 'engine' },
  { kind: 'symptom', icon: 'chatbubble-ellipses' },
  { kind: 'attachment', icon: 'camera' },
] as const;

interface ChatIntroProps {
  vehicle: Vehicle | null;
  /** `null` if the plan has no vehicles. */
  onPickVehicle: (() => void) | null;
}

/** Fills a chat that has no message yet. */
export function ChatIntro({ vehicle, onPickVehicle }: ChatIntroProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <ScreenContent style={styles.content}>
        {onPickVehicle && (
          <ListGroup>
            <ListRow
              leading={<IconAvatar icon={vehicle?.category ?? 'truck'} />}
              title={vehicle ? getVehicleLabel(vehicle) : t('chat.vehicle.link')}
              subtitle={t('chat.vehicle.linkHint')}
              onPress={onPickVehicle}
            />
          </ListGroup>
        )}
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

import { LANGUAGES, type Vehicle } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useHistoryExport } from '../../hooks/fleet/useHistoryExport';
import { sizes, useTheme } from '../../theme';
import { IconAvatar, ListRow, Sheet } from '../common';
import { ErrorBanner } from '../shell/ErrorBanner';

interface ExportHistorySheetProps {
  visible: boolean;
  vehicle: Vehicle;
  onClose: () => void;
}

export function ExportHistorySheet({ visible, vehicle, onClose }: ExportHistorySheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const historyExport = useHistoryExport(vehicle);

  return (
    <Sheet
      visible={visible}
      title={t('fleet.export.action')}
      onClose={onClose}
      onDismissed={historyExport.reset}
    >
      <ErrorBanner error={historyExport.error} />
      <View>
        {LANGUAGES.map((language) => (
          <ListRow
            key={language}
            title={t(`fleet.export.format.${language}`)}
            subtitle={t(`fleet.export.formatDescription.${language}`)}
            leading={<IconAvatar icon="grid" size={sizes.avatarSmall} />}
            trailing={
              historyExport.isPending &&
              historyExport.variables === language && <ActivityIndicator color={colors.primary} />
            }
            disabled={historyExport.isPending}
            onPress={() => historyExport.mutate(language, { onSuccess: onClose })}
          />
        ))}
      </View>
    </Sheet>
  );
}

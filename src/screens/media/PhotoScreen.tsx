import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, LightStatusBar, Screen, ScreenHeader } from '../../components/common';
import { DownloadFallback } from '../../components/media/DownloadFallback';
import { ShareButton } from '../../components/media/ShareButton';
import { ZoomablePhoto } from '../../components/media/ZoomablePhoto';
import { useAttachmentFile } from '../../hooks/media/useAttachmentFile';
import { type ScreenProps } from '../../navigation/types';
import { createThemedStyles, radii, spacing } from '../../theme';

export function PhotoScreen({ route }: ScreenProps<'Photo'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { attachment } = route.params;
  const attachmentFile = useAttachmentFile(attachment);

  if (attachmentFile.uri === null) {
    return (
      <Screen scrollable={false} header={<ScreenHeader title={t('media.photo')} />}>
        <DownloadFallback attachment={attachment} attachmentFile={attachmentFile} />
      </Screen>
    );
  }

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <ZoomablePhoto uri={attachmentFile.uri} />
      <View style={[styles.button, { top, left }]}>
        <BackButton variant="onGradient" />
      </View>
      <View style={[styles.button, { top, right }]}>
        <ShareButton variant="onGradient" file={attachmentFile.file} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  button: {
    position: 'absolute',
    marginTop: spacing.xs,
    marginHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
}));

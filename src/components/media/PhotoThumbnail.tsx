import { useNavigation } from '@react-navigation/native';
import { type AttachmentSummary } from '@rigwright/domain';
import { Image } from 'expo-image';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { type LocalFile } from '../../adapters/device/deviceFiles';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useDependencies } from '../../context/DependenciesContext';
import { useAttachmentFile } from '../../hooks/media/useAttachmentFile';
import { createThemedStyles, radii, sizes, useTheme } from '../../theme';
import { Icon, Touchable } from '../common';

interface PhotoThumbnailProps {
  /** A photo on the server. Pressing it opens the Photo screen. */
  attachment?: AttachmentSummary | null;
  /** A photo on the device. Takes precedence over `attachment`. */
  file?: LocalFile | null;
  /** The side of the square. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function PhotoThumbnail({
  attachment = null,
  file = null,
  size = sizes.thumbnail,
  style,
}: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { files } = useDependencies();
  const download = useAttachmentFile(file ? null : attachment);
  const uri = file ? files.getUri(file) : download.uri;
  const frameStyle = [styles.frame, { width: size, height: size }, style];

  function renderContent(): ReactElement {
    // The file is already on the device, so the library's disk cache would only keep a copy after sign-out.
    if (uri)
      return (
        <Image source={{ uri }} cachePolicy="memory" recyclingKey={uri} style={StyleSheet.absoluteFill} />
      );
    if (download.error === null && !file)
      return <ActivityIndicator aria-hidden color={colors.textSecondary} />;
    return (
      <Icon
        name={isOnline ? 'image-outline' : 'cloud-offline'}
        size={sizes.iconLarge}
        color="textSecondary"
      />
    );
  }

  return attachment ? (
    <Touchable
      aria-label={t('media.openPhoto')}
      onPress={() => navigation.navigate('Photo', { attachment })}
      style={frameStyle}
    >
      {renderContent()}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={t('media.photo')} style={frameStyle}>
      {renderContent()}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.skeleton,
  },
}));

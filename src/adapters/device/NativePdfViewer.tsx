import { useMemo, type ReactElement } from 'react';
import Pdf from 'react-native-pdf';

import { createThemedStyles, spacing } from '../../theme';
import { type PdfViewerProps } from './DeviceDependencies';

const FIT_WIDTH = 0;
/** Enough to read a wiring diagram on a phone. */
const MAX_SCALE = 8;

export function NativePdfViewer({
  uri,
  initialPageNumber,
  onPageChange,
  onError,
}: PdfViewerProps): ReactElement {
  const styles = useStyles();
  const source = useMemo(() => ({ uri }), [uri]);

  return (
    <Pdf
      source={source}
      page={initialPageNumber}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      spacing={spacing.sm}
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onPageChange(Math.min(initialPageNumber, pageCount), pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={styles.viewer}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.border },
}));

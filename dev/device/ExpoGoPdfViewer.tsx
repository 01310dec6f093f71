import { printAsync } from 'expo-print';
import { type ReactElement } from 'react';

import { type PdfViewerProps } from '../../src/adapters/device/DeviceDependencies';
import { EmptyState, ScreenContent } from '../../src/components/common';

/** Expo Go lacks the native PDF view. The system's print dialog shows the pages instead. */
export function ExpoGoPdfViewer({ uri, initialPageNumber }: PdfViewerProps): ReactElement {
  return (
    <ScreenContent>
      <EmptyState
        icon="document-text"
        title="Expo Go has no PDF viewer"
        message={`A development build opens this file here, at page ${initialPageNumber}.`}
        action={{
          label: 'Show in print preview',
          onPress: () => void printAsync({ uri }).catch(console.info),
        }}
      />
    </ScreenContent>
  );
}

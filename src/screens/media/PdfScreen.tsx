import { type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, ScreenHeader } from '../../components/common';
import { PdfDocumentView } from '../../components/media/PdfDocumentView';
import { ShareButton } from '../../components/media/ShareButton';
import { useAttachmentDetails } from '../../hooks/media/useAttachmentDetails';
import { useAttachmentFile } from '../../hooks/media/useAttachmentFile';
import { type ScreenProps } from '../../navigation/types';

export function PdfScreen({ route }: ScreenProps<'Pdf'>): ReactElement {
  const insets = useSafeAreaInsets();
  const { attachment, pageNumber } = route.params;
  const attachmentFile = useAttachmentFile(attachment);
  const details = useAttachmentDetails(attachment);

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          wide
          title={attachment.name}
          subtitle={details}
          trailing={<ShareButton file={attachmentFile.file} />}
        />
      }
    >
      <PdfDocumentView
        attachment={attachment}
        attachmentFile={attachmentFile}
        pageNumber={pageNumber}
        bottomInset={insets.bottom}
      />
    </Screen>
  );
}

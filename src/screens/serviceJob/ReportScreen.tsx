import { formatDate, getVehicleLabel } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Screen, ScreenHeader } from '../../components/common';
import { CenteredContent } from '../../components/media/CenteredContent';
import { PdfDocumentView } from '../../components/media/PdfDocumentView';
import { ReportFallback } from '../../components/serviceJob/ReportFallback';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useAttachmentFile } from '../../hooks/media/useAttachmentFile';
import { useFileAction } from '../../hooks/media/useFileAction';
import { useReport } from '../../hooks/serviceJob/useReport';
import { type ScreenProps } from '../../navigation/types';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const report = useReport(route.params.jobId);
  const attachmentFile = useAttachmentFile(report.attachment);
  const print = useFileAction('printFile');
  const share = useFileAction('shareFile');
  const { file } = attachmentFile;
  const completion = report.job.data?.completion;

  const header = (
    <ScreenHeader
      wide
      title={t('serviceJob.report.title')}
      subtitle={
        completion && `${getVehicleLabel(completion.vehicle)} · ${formatDate(completion.date, language)}`
      }
    />
  );
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="print-outline"
        label={t('serviceJob.report.print')}
        isLoading={print.isPending}
        disabled={file === null}
        onPress={() => file && print.run(file)}
      />
      <Button
        icon="download-outline"
        label={t('serviceJob.report.download')}
        isLoading={share.isPending}
        disabled={file === null}
        onPress={() => file && share.run(file)}
      />
    </ButtonRow>
  );

  return (
    <Screen wide scrollable={false} header={header} footer={report.attachment && footer}>
      {report.attachment ? (
        <PdfDocumentView attachment={report.attachment} attachmentFile={attachmentFile} />
      ) : (
        <CenteredContent>
          <ReportFallback {...report} />
        </CenteredContent>
      )}
    </Screen>
  );
}

import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { useManuals } from '../../hooks/fleet/useVehicleLists';
import { usePdfPicker } from '../../hooks/media/usePdfPicker';
import { type UploadControls } from '../../hooks/media/useUpload';
import { AppText, Button, EmptyState, ListGroup } from '../common';
import { UploadProgress } from '../media/UploadProgress';
import { ManualRow } from './ManualRow';
import { PagedList } from './PagedList';

interface ManualsTabProps {
  vehicleId: string;
  /** Belongs to the screen, so that an upload continues while another tab is shown. */
  uploader: UploadControls;
}

export function ManualsTab({ vehicleId, uploader }: ManualsTabProps): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCanEditFleet();
  const manuals = useManuals(vehicleId);
  const { choosePdf, isPreparing } = usePdfPicker((file) =>
    uploader.start(file, { kind: 'manual', vehicleId }),
  );
  const uploadAction = {
    label: t('fleet.manual.upload'),
    icon: 'cloud-upload-outline',
    isLoading: isPreparing,
    disabled: !canEdit || uploader.upload !== null,
    onPress: choosePdf,
  } as const;

  return (
    <>
      <UploadProgress {...uploader} />
      <PagedList
        result={manuals}
        emptyState={
          <EmptyState
            compact
            icon="book"
            title={t('fleet.manual.emptyTitle')}
            message={t('fleet.manual.emptyMessage')}
            action={uploadAction}
          />
        }
      >
        {(items) => (
          <>
            <Button compact variant="tonal" {...uploadAction} />
            <ListGroup>
              {items.map((manual) => (
                <ManualRow key={manual.id} manual={manual} />
              ))}
            </ListGroup>
            <AppText variant="caption" color="textSecondary">
              {t('fleet.manual.offlineHint')}
            </AppText>
          </>
        )}
      </PagedList>
    </>
  );
}

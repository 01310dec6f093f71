import {
  formatCsv,
  getReadingUnitSymbol,
  getVehicleLabel,
  type CsvCell,
  type Language,
  type Vehicle,
} from '@rigwright/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import { fetchCompleteHistory } from '../../services/fleet/historyService';
import { useMemberName } from '../account/useMembers';

const COLUMNS = ['date', 'vehicle', 'type', 'description', 'reading', 'unit', 'member'] as const;

/** Returns a mutation that shares the vehicle's whole history as a CSV file for Excel in the given language. */
export function useHistoryExport(vehicle: Vehicle): UseMutationResult<void, Error, Language> {
  const { i18n } = useTranslation();
  const { scope, company } = useSession();
  const { files, sharing } = useDependencies();
  const getMemberName = useMemberName();

  return useMutation({
    async mutationFn(language: Language) {
      const t = i18n.getFixedT(language);
      const vehicleName = getVehicleLabel(vehicle);
      const entries = await fetchCompleteHistory(scope, vehicle.id, company.timeZone);
      const rows = entries.map((entry): CsvCell[] => {
        const record = entry.type === 'service' ? entry.record : null;
        return [
          entry.date,
          vehicleName,
          t(`fleet.history.${entry.type}`),
          entry.description,
          record?.reading ?? null,
          record?.readingUnit ? getReadingUnitSymbol(record.readingUnit, language) : null,
          getMemberName(entry.memberId),
        ];
      });
      const csv = formatCsv([COLUMNS.map((column) => t(`fleet.export.column.${column}`)), ...rows], language);
      const name = `${t('fleet.export.fileName', { vehicleName })}.csv`;
      await sharing.shareFile(await files.writeTextFile({ name, mime: 'text/csv' }, csv));
    },
  });
}

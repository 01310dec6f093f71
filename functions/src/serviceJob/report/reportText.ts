import { getVehicleName, type FinishedJob, type Localized } from '@rigwright/domain';

const english = {
  title: 'Service report',
  customer: 'Customer',
  vehicle: 'Vehicle',
  plate: 'Registration',
  vin: 'VIN or serial number',
  date: 'Date',
  readingLabels: { km: 'Odometer', hours: 'Hour meter' },
  mechanics: 'Carried out by',
  correction: (date: string): string => `The reading was corrected on ${date}.`,
  checkedCount: 'Checked',
  defects: 'Defects',
  noDefects: 'No defects were recorded.',
  defectReasons: { belowLimit: 'Below limit', aboveLimit: 'Above limit', flagged: 'Defect' },
  checklist: 'Checklist',
  ok: 'OK',
  notChecked: 'Not checked',
  previousValue: (value: string): string => `Previous service: ${value}`,
  unreadablePhoto: 'The photo could not be shown.',
  nextService: 'Next service',
  nextReading: (reading: string): string => `At ${reading}`,
  nextReadingOrDate: (reading: string, date: string): string => `At ${reading} or on ${date}`,
  whicheverFirst: 'Whichever comes first',
  noNextService: 'Not scheduled',
  signature: 'Signature',
  page: (pageNumber: number, pageCount: number): string => `Page ${pageNumber} of ${pageCount}`,
};

export type ReportText = typeof english;

export const REPORT_TEXTS: Localized<ReportText> = {
  en: english,
  da: {
    title: 'Servicerapport',
    customer: 'Kunde',
    vehicle: 'Køretøj',
    plate: 'Registreringsnummer',
    vin: 'Stel- eller serienummer',
    date: 'Dato',
    readingLabels: { km: 'Kilometerstand', hours: 'Timetal' },
    mechanics: 'Udført af',
    correction: (date) => `Aflæsningen er rettet den ${date}.`,
    checkedCount: 'Kontrolleret',
    defects: 'Mangler',
    noDefects: 'Der er ikke registreret mangler.',
    defectReasons: { belowLimit: 'Under grænsen', aboveLimit: 'Over grænsen', flagged: 'Mangel' },
    checklist: 'Tjekliste',
    ok: 'OK',
    notChecked: 'Ikke kontrolleret',
    previousValue: (value) => `Sidste service: ${value}`,
    unreadablePhoto: 'Billedet kunne ikke vises.',
    nextService: 'Næste service',
    nextReading: (reading) => `Ved ${reading}`,
    nextReadingOrDate: (reading, date) => `Ved ${reading} eller den ${date}`,
    whicheverFirst: 'Det, der kommer først',
    noNextService: 'Ikke planlagt',
    signature: 'Underskrift',
    page: (pageNumber, pageCount) => `Side ${pageNumber} af ${pageCount}`,
  },
};

/** Returns for example "Service report AB 12 345 2027-01-11.pdf". */
export function getReportFileName({ completion, reportLanguage }: FinishedJob): string {
  const { vehicle, date } = completion;
  const vehicleName = (vehicle.plate ?? getVehicleName(vehicle)).replace(/[^\p{L}\p{N}]+/gu, ' ').trim();
  return `${REPORT_TEXTS[reportLanguage].title} ${vehicleName} ${date}.pdf`;
}

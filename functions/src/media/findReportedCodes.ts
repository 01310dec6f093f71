import { parseFaultCodes, type FaultCode } from '@rigwright/domain';

const TITLE_LENGTH = 300;
const REPORT_TITLE_PATTERN = /report\b|rapport|protokol|read-?out|udlæsning|bericht/i;
const MANUAL_TITLE_PATTERN = /manual|handbook|guide\b|bulletin|håndbog|vejledning|handbuch/i;

/** Above these, a document lists the codes that a machine can have, not those that it has. */
const TITLED_REPORT_LIMITS = { pageCount: 60, codeCount: 60 };
const UNTITLED_REPORT_LIMITS = { pageCount: 10, codeCount: 15 };

/** Returns the codes of a diagnostic tool's report, and none for a manual or a code table. */
export function findReportedCodes(pageTexts: readonly string[]): FaultCode[] {
  const title = pageTexts[0]?.slice(0, TITLE_LENGTH) ?? '';
  const reportIndex = title.search(REPORT_TITLE_PATTERN);
  const manualIndex = title.search(MANUAL_TITLE_PATTERN);
  // The earlier word decides: a report can name a manual gearbox, and a manual can mention reports.
  if (manualIndex !== -1 && (reportIndex === -1 || manualIndex < reportIndex)) return [];

  const limits = reportIndex === -1 ? UNTITLED_REPORT_LIMITS : TITLED_REPORT_LIMITS;
  if (pageTexts.length > limits.pageCount) return [];
  const faultCodes = parseFaultCodes(pageTexts.join('\n'));
  return faultCodes.length <= limits.codeCount ? faultCodes : [];
}

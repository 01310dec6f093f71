import {
  describeFailureMode,
  describeFaultCode,
  type FaultCode,
  type Language,
  type Severity,
} from '@rigwright/domain';
import { type TFunction } from 'i18next';

interface FaultCodeSummary {
  /** The component and the failure mode, as far as the catalog knows them. */
  text: string;
  severity: Severity | null;
}

export function summarizeFaultCode(code: FaultCode, language: Language, t: TFunction): FaultCodeSummary {
  if (code.kind === 'manufacturer') return { text: t('chat.guide.manufacturerCode'), severity: null };
  const description = describeFaultCode(code, language);
  const parts = description
    ? [description.component, description.failureMode]
    : [t('chat.guide.unknownTitle'), describeFailureMode(code, language)];
  return { text: parts.filter(Boolean).join(' · '), severity: description?.severity ?? null };
}

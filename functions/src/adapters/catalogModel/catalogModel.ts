import { diagnoseFaultCodes, findSymptomGuides } from '@rigwright/domain';

import { type DiagnosticModel } from '../DiagnosticModel';
import { CATALOG_TEXTS } from './texts';

export const catalogModel: DiagnosticModel = {
  source: 'catalog',
  async *streamAnswer({ faultCodes, question, language }) {
    const advice =
      diagnoseFaultCodes(faultCodes, language).describedCodes[0]?.description ??
      findSymptomGuides(question.text, language)[0];
    yield JSON.stringify({
      severity: advice?.severity ?? null,
      cause: advice?.cause ?? null,
      checkFirst: advice?.checkFirst ?? [],
      remark: advice ? '' : CATALOG_TEXTS[language].noMatch,
    });
  },
};

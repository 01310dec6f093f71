import { type Localized } from '../common/language';
import { type Severity } from '../common/severity';

export interface SymptomCause {
  cause: string;
  /** One to five checks, cheapest first. */
  checkFirst: string[];
}

interface SymptomGuideText extends SymptomCause {
  title: string;
  /** The next most likely causes, for when the checks in `checkFirst` found nothing. */
  alternatives: SymptomCause[];
}

export interface SymptomGuide extends SymptomGuideText {
  id: string;
  severity: Severity;
}

export interface SymptomGuideDefinition extends Localized<SymptomGuideText> {
  id: string;
  severity: Severity;
  /**
   * The guide matches if any rule does. A rule lists concepts of the vocabulary that must occur
   * close together, with `|` between alternatives: "brake hot|smoke".
   */
  rules: string[];
  /** Space-separated concepts that raise the guide's rank, but do not make it match. */
  context: string;
}

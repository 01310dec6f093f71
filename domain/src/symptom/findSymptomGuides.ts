import { type Language } from '../common/language';
import { SEVERITIES } from '../common/severity';
import { SYMPTOM_GUIDES } from './catalog';
import { findConceptMentions, type ConceptMention } from './findConceptMentions';
import { scoreGuide, type MentionsByConcept } from './scoreGuide';
import { type SymptomGuide } from './types';

const MAX_GUIDE_COUNT = 3;
/** Guides that score below this share of the best score are left out. */
const MIN_RELATIVE_SCORE = 0.6;
/** Of two guides that fit about equally well, the more severe comes first. */
const SEVERITY_WEIGHT = 0.02;
/** Bounds the work for a long text that repeats its terms. */
const MAX_MENTION_COUNT_PER_CONCEPT = 12;

function groupByConcept(mentions: ConceptMention[]): MentionsByConcept {
  const mentionsByConcept: MentionsByConcept = new Map();
  for (const mention of mentions) {
    const group = mentionsByConcept.get(mention.concept) ?? [];
    if (group.length < MAX_MENTION_COUNT_PER_CONCEPT)
      mentionsByConcept.set(mention.concept, [...group, mention]);
  }
  return mentionsByConcept;
}

/** Returns up to three guides in `language` for the symptom in `text`, best first. */
export function findSymptomGuides(text: string, language: Language): SymptomGuide[] {
  const mentionsByConcept = groupByConcept(findConceptMentions(text, language));
  if (mentionsByConcept.size === 0) return [];

  const candidates = SYMPTOM_GUIDES.map((guide) => ({ guide, score: scoreGuide(guide, mentionsByConcept) }))
    .filter(({ score }) => score > 0)
    .map(({ guide, score }) => ({
      guide,
      score: score + SEVERITY_WEIGHT * SEVERITIES.indexOf(guide.severity),
    }))
    .sort((first, second) => second.score - first.score);
  const minScore = (candidates[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  return candidates
    .filter(({ score }) => score >= minScore)
    .slice(0, MAX_GUIDE_COUNT)
    .map(({ guide }) => ({ id: guide.id, severity: guide.severity, ...guide[language] }));
}

import { type ConceptMention } from './findConceptMentions';
import { type SymptomGuideDefinition } from './types';
import { GENERIC_CONCEPTS } from './vocabulary';

export type MentionsByConcept = Map<string, ConceptMention[]>;

/** The concepts of a rule must lie within this many words of its first concept. */
const MAX_WORD_DISTANCE = 14;
/** A negation must lie in the same clause as another concept of the rule, and this close to it. */
const MAX_NEGATION_DISTANCE = 4;
const GENERIC_CONCEPT_WEIGHT = 0.6;
/** A rule of one concept names the whole symptom, as "overheating" does. */
const SOLE_CONCEPT_WEIGHT = 1.5;
const CONTEXT_WEIGHT = 0.3;
const APPROXIMATE_MATCH_PENALTY = 0.15;
const WORD_DISTANCE_PENALTY = 0.03;
const CLAUSE_CHANGE_PENALTY = 0.15;

/** Returns the alternative concepts of each slot of `rule`. */
export function parseRule(rule: string): string[][] {
  return rule.split(' ').map((slot) => slot.split('|'));
}

function listMentions(concepts: string[], mentionsByConcept: MentionsByConcept): ConceptMention[] {
  return concepts.flatMap((concept) => mentionsByConcept.get(concept) ?? []);
}

function getWeight({ concept, isApproximate }: ConceptMention): number {
  return (
    (GENERIC_CONCEPTS.includes(concept) ? GENERIC_CONCEPT_WEIGHT : 1) -
    (isApproximate ? APPROXIMATE_MATCH_PENALTY : 0)
  );
}

/** Returns the score of `mention` as an addition to `matched`, or 0 if it is too far from them. */
function scoreMention(mention: ConceptMention, matched: ConceptMention[]): number {
  if (matched.includes(mention)) return 0;
  return Math.max(
    ...matched.map((other) => {
      const distance = Math.abs(mention.wordIndex - other.wordIndex);
      const isSameClause = mention.clauseIndex === other.clauseIndex;
      const isInRange =
        mention.concept === 'not'
          ? isSameClause && distance <= MAX_NEGATION_DISTANCE
          : distance <= MAX_WORD_DISTANCE;
      return isInRange
        ? getWeight(mention) - distance * WORD_DISTANCE_PENALTY - (isSameClause ? 0 : CLAUSE_CHANGE_PENALTY)
        : 0;
    }),
  );
}

function scoreFromAnchor(anchor: ConceptMention, otherSlots: ConceptMention[][]): number {
  const matched = [anchor];
  let totalScore = getWeight(anchor);
  for (const candidates of otherSlots) {
    const scores = candidates.map((candidate) => scoreMention(candidate, matched));
    const bestScore = Math.max(...scores);
    const bestMention = candidates[scores.indexOf(bestScore)];
    if (!bestMention || bestScore <= 0) return 0;
    matched.push(bestMention);
    totalScore += bestScore;
  }
  return totalScore;
}

function scoreRule(rule: string, mentionsByConcept: MentionsByConcept): number {
  const [anchors = [], ...otherSlots] = parseRule(rule).map((concepts) =>
    listMentions(concepts, mentionsByConcept),
  );
  if (otherSlots.length === 0)
    return Math.max(0, ...anchors.map((anchor) => getWeight(anchor) * SOLE_CONCEPT_WEIGHT));
  if (otherSlots.some((candidates) => candidates.length === 0)) return 0;
  return Math.max(0, ...anchors.map((anchor) => scoreFromAnchor(anchor, otherSlots)));
}

/** Returns how well the mentioned concepts fit `guide`, or 0 if none of its rules matches. */
export function scoreGuide(guide: SymptomGuideDefinition, mentionsByConcept: MentionsByConcept): number {
  const ruleScore = Math.max(...guide.rules.map((rule) => scoreRule(rule, mentionsByConcept)));
  if (ruleScore === 0) return 0;
  return (
    ruleScore +
    CONTEXT_WEIGHT * guide.context.split(' ').filter((concept) => mentionsByConcept.has(concept)).length
  );
}

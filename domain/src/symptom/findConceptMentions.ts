import { type Language } from '../common/language';
import {
  buildLexicon,
  lookUpCompound,
  lookUpInflection,
  lookUpMisspelling,
  lookUpPartialCompound,
  type Lexicon,
  type Phrase,
} from './lexicon';
import { DENIABLE_CONCEPTS, FALSE_FRIENDS } from './vocabulary';
import { foldText, listStems } from './wordForms';

export interface ConceptMention {
  concept: string;
  wordIndex: number;
  clauseIndex: number;
  /** Whether the word only resembles a term of `concept`. */
  isApproximate: boolean;
}

interface Word {
  text: string;
  clauseIndex: number;
}

interface WordAnalysis {
  stems: string[];
  concepts: string[];
  isApproximate: boolean;
}

const TOKEN_PATTERN = /[a-z0-9]+|[,.;!?\n]/g;
const CLAUSE_BREAK_PATTERN = /^(?:[,.;!?\n]|but|men)$/;
const MAX_WORD_LENGTH = 32;
/** Approximate lookups are the costly ones, so a long text gets them only for its first words. */
const MAX_APPROXIMATE_LOOKUP_COUNT = 60;
const MAX_SUBJECT_DISTANCE = 3;
const DENIAL_PATTERN = /^(?:no|not|never|without|isnt|doesnt|ingen|intet|ikke|uden)$/;
const DENIAL_FILLER_PATTERN = /^(?:visible|obvious|external|any|synlige?|synligt|nogen|noget)$/;

let cachedLexicon: Lexicon | undefined;

function splitWords(text: string, language: Language): Word[] {
  const words: Word[] = [];
  let clauseIndex = 0;
  for (const token of foldText(text).match(TOKEN_PATTERN) ?? []) {
    if (CLAUSE_BREAK_PATTERN.test(token)) clauseIndex++;
    else
      words.push({
        text: token.length > MAX_WORD_LENGTH || FALSE_FRIENDS[language].includes(token) ? '' : token,
        clauseIndex,
      });
  }
  return words;
}

function analyzeWords(lexicon: Lexicon, words: Word[]): Map<string, WordAnalysis> {
  const analyses = new Map<string, WordAnalysis>();
  let approximateLookupCount = 0;
  for (const text of new Set(words.map((word) => word.text))) {
    const exactConcepts = lookUpInflection(lexicon, text) ?? lookUpCompound(lexicon, text);
    const isApproximate = !exactConcepts && approximateLookupCount++ < MAX_APPROXIMATE_LOOKUP_COUNT;
    const concepts = isApproximate
      ? (lookUpMisspelling(lexicon, text) ?? lookUpPartialCompound(lexicon, text))
      : exactConcepts;
    analyses.set(text, { stems: listStems(text), concepts: concepts ?? [], isApproximate });
  }
  return analyses;
}

/** Returns the indices of the other words of `phrase`. One word may intervene: "går tit ud". */
function matchPhrase(
  { nextWords }: Phrase,
  words: Word[],
  startIndex: number,
  analyses: Map<string, WordAnalysis>,
): number[] | null {
  const indices: number[] = [];
  let previousIndex = startIndex;
  for (const expectedWord of nextWords) {
    const index = [previousIndex + 1, previousIndex + 2].find((candidateIndex) => {
      const word = words[candidateIndex];
      return (
        word &&
        word.clauseIndex === words[startIndex]?.clauseIndex &&
        analyses.get(word.text)?.stems.includes(expectedWord)
      );
    });
    if (index === undefined) return null;
    indices.push(index);
    previousIndex = index;
  }
  return indices;
}

/** Returns the index of the word that denies the one at `index`, as in "no smoke" or "ryger ikke". */
function findDenialIndex(words: Word[], index: number): number | undefined {
  const getText = (offset: number): string => {
    const word = words[index + offset];
    return word && word.clauseIndex === words[index]?.clauseIndex ? word.text : '';
  };
  if (DENIAL_PATTERN.test(getText(-1))) return index - 1;
  if (DENIAL_FILLER_PATTERN.test(getText(-1)) && DENIAL_PATTERN.test(getText(-2))) return index - 2;
  return getText(1) === 'ikke' ? index + 1 : undefined;
}

/** Removes each denied symptom together with its negation, since neither describes the fault. */
function removeDeniedMentions(mentions: ConceptMention[], words: Word[]): ConceptMention[] {
  const removedIndices = new Set<number>();
  for (const { concept, wordIndex } of mentions) {
    const denialIndex = DENIABLE_CONCEPTS.includes(concept) ? findDenialIndex(words, wordIndex) : undefined;
    if (denialIndex !== undefined) removedIndices.add(wordIndex).add(denialIndex);
  }
  return mentions.filter(({ wordIndex }) => !removedIndices.has(wordIndex));
}

/** Removes what the user reports as working: "oil pressure is fine", but not "is not fine". */
function removeNormalMentions(mentions: ConceptMention[]): ConceptMention[] {
  const removedMentions = new Set<ConceptMention>();
  mentions.forEach(({ concept, wordIndex, clauseIndex }, index) => {
    if (concept !== 'normal') return;
    const subjects = mentions
      .slice(Math.max(0, index - MAX_SUBJECT_DISTANCE), index)
      .filter(
        (other) => other.clauseIndex === clauseIndex && wordIndex - other.wordIndex <= MAX_SUBJECT_DISTANCE,
      );
    if (subjects.some((subject) => subject.concept === 'not')) return;
    subjects.forEach((subject) => removedMentions.add(subject));
  });
  return mentions.filter((mention) => !removedMentions.has(mention));
}

/** Returns the vocabulary concepts that `text` mentions, in order. Terms of both languages count. */
export function findConceptMentions(text: string, language: Language): ConceptMention[] {
  const lexicon = (cachedLexicon ??= buildLexicon());
  const words = splitWords(text, language);
  const analyses = analyzeWords(lexicon, words);
  const phraseWordIndices = new Set<number>();

  const mentions = words.flatMap(({ text: word, clauseIndex }, wordIndex) => {
    const analysis = analyses.get(word);
    if (!analysis || phraseWordIndices.has(wordIndex)) return [];
    for (const phrase of analysis.stems.flatMap((stem) => lexicon.phrasesByFirstWord.get(stem) ?? [])) {
      const indices = matchPhrase(phrase, words, wordIndex, analyses);
      if (!indices) continue;
      indices.forEach((index) => phraseWordIndices.add(index));
      return phrase.concepts.map((concept) => ({ concept, wordIndex, clauseIndex, isApproximate: false }));
    }
    return analysis.concepts.map((concept) => ({
      concept,
      wordIndex,
      clauseIndex,
      isApproximate: analysis.isApproximate,
    }));
  });
  return removeNormalMentions(removeDeniedMentions(mentions, words));
}

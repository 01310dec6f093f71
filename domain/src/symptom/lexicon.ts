import SearchableMap from 'minisearch/SearchableMap';

import { LANGUAGES } from '../common/language';
import { NON_TERMS, VOCABULARY } from './vocabulary';
import { foldText, listStems, listTranspositions } from './wordForms';

export interface Phrase {
  /** The words after the first. */
  nextWords: string[];
  concepts: string[];
}

export interface Lexicon {
  conceptsByTerm: Map<string, string[]>;
  phrasesByFirstWord: Map<string, Phrase[]>;
  spellingIndex: SearchableMap<string[]>;
}

const MIN_COMPOUND_LENGTH = 7;
const MAX_COMPOUND_PART_COUNT = 4;
const MIN_COMPOUND_PART_LENGTH = 3;
/** A shorter term occurs inside unrelated words too often to count beside an unknown part. */
const MIN_LONE_PART_LENGTH = 5;
const MIN_MISSPELLING_LENGTH = 5;
const MIN_SUBSTITUTION_LENGTH = 7;
const MIN_TWO_EDIT_LENGTH = 10;

export function buildLexicon(): Lexicon {
  const conceptsByEntry = new Map<string, string[]>(NON_TERMS.map((word) => [foldText(word), []]));
  for (const [concept, terms] of Object.entries(VOCABULARY)) {
    for (const entry of new Set(LANGUAGES.flatMap((language) => foldText(terms[language]).split(', ')))) {
      conceptsByEntry.set(entry, [...(conceptsByEntry.get(entry) ?? []), concept]);
    }
  }

  const lexicon: Lexicon = {
    conceptsByTerm: new Map(),
    phrasesByFirstWord: new Map(),
    spellingIndex: new SearchableMap(),
  };
  for (const [entry, concepts] of conceptsByEntry) {
    const [firstWord = '', ...nextWords] = entry.split(' ');
    if (nextWords.length > 0) {
      const phrases = [...(lexicon.phrasesByFirstWord.get(firstWord) ?? []), { nextWords, concepts }];
      lexicon.phrasesByFirstWord.set(
        firstWord,
        phrases.sort((a, b) => b.nextWords.length - a.nextWords.length),
      );
    } else {
      lexicon.conceptsByTerm.set(entry, concepts);
      if (entry.length >= MIN_MISSPELLING_LENGTH && concepts.length > 0)
        lexicon.spellingIndex.set(entry, concepts);
    }
  }
  return lexicon;
}

/** Returns the concepts of `word` if it is a term or an inflection of one. */
export function lookUpInflection({ conceptsByTerm }: Lexicon, word: string): string[] | undefined {
  for (const stem of listStems(word)) {
    const concepts = conceptsByTerm.get(stem);
    // Negations do not inflect: "note" is not a form of "not".
    if (concepts && (stem === word || !concepts.includes('not'))) return concepts;
  }
  return undefined;
}

/** Returns the concepts of a compound whose parts are all terms, such as "olie|tryks|lampen". */
export function lookUpCompound(
  lexicon: Lexicon,
  word: string,
  maxPartCount = MAX_COMPOUND_PART_COUNT,
): string[] | undefined {
  if (word.length < MIN_COMPOUND_LENGTH || maxPartCount < 2) return undefined;
  for (let index = word.length - MIN_COMPOUND_PART_LENGTH; index >= MIN_COMPOUND_PART_LENGTH; index--) {
    const head = word.slice(0, index);
    const headConcepts =
      lexicon.conceptsByTerm.get(head) ?? lexicon.conceptsByTerm.get(head.replace(/[se]$/, ''));
    if (!headConcepts) continue;
    const tail = word.slice(index);
    const tailConcepts = lookUpInflection(lexicon, tail) ?? lookUpCompound(lexicon, tail, maxPartCount - 1);
    if (tailConcepts) return [...headConcepts, ...tailConcepts];
  }
  return undefined;
}

/** Returns the concepts of the term that `word` most likely misspells. */
export function lookUpMisspelling(lexicon: Lexicon, word: string): string[] | undefined {
  for (const spelling of word.length >= MIN_MISSPELLING_LENGTH - 1 ? listTranspositions(word) : []) {
    const concepts = lookUpInflection(lexicon, spelling) ?? lookUpCompound(lexicon, spelling);
    if (concepts) return concepts;
  }
  if (word.length < MIN_MISSPELLING_LENGTH) return undefined;
  for (const stem of listStems(word)) {
    const maxDistance = stem.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1;
    const [closest] = [...lexicon.spellingIndex.fuzzyGet(stem, maxDistance)]
      // One changed letter in a short word usually gives another word: "spoke" and "smoke".
      .filter(
        ([term]) =>
          term[0] === stem[0] && (term.length !== stem.length || stem.length >= MIN_SUBSTITUTION_LENGTH),
      )
      .filter(() => stem === word || stem.length >= MIN_MISSPELLING_LENGTH)
      .sort(([, [, firstDistance]], [, [, secondDistance]]) => firstDistance - secondDistance);
    if (closest) return closest[1][0];
  }
  return undefined;
}

/** Returns the concepts of a compound in which one part is unknown or misspelled. */
export function lookUpPartialCompound(lexicon: Lexicon, word: string): string[] | undefined {
  for (let index = word.length - MIN_COMPOUND_PART_LENGTH; index >= MIN_LONE_PART_LENGTH - 1; index--) {
    const headConcepts = lexicon.conceptsByTerm.get(word.slice(0, index));
    if (!headConcepts?.length) continue;
    const tailConcepts = lookUpMisspelling(lexicon, word.slice(index));
    if (tailConcepts || index >= MIN_LONE_PART_LENGTH) return [...headConcepts, ...(tailConcepts ?? [])];
  }
  for (let index = MIN_COMPOUND_PART_LENGTH; index <= word.length - MIN_LONE_PART_LENGTH; index++) {
    const tailConcepts = lookUpInflection(lexicon, word.slice(index));
    if (tailConcepts?.length)
      return [...(lookUpMisspelling(lexicon, word.slice(0, index)) ?? []), ...tailConcepts];
  }
  return undefined;
}

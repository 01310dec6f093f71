import { LANGUAGES, type Language, type Localized } from '../common/language';
import { removeFaultCodes } from '../faultCode';
import { removeMakeNames } from '../make';
import { VOCABULARY } from '../symptom/vocabulary';

/** Terms that workshops spell the same in every language. */
const NEUTRAL_WORDS = 'abs adblue def diesel dpf ebs ecu egr fmi motor nox ok pto scr sensor spn turbo'.split(
  ' ',
);

const INFLECTION_PATTERNS: Localized<RegExp[]> = {
  en: [/s$/, /(?:es|ed|ing)$/],
  da: [/(?:rne|ne|n|t|r)$/, /(?:erne|ene|en|et|er)$/],
};

function splitWords(text: string): string[] {
  return (text.toLowerCase().match(/[\p{L}\d]+/gu) ?? []).filter((word) => !/\d/.test(word));
}

let cachedTerms: Localized<Set<string>> | undefined;

function collectTerms(language: Language): Set<string> {
  return new Set(Object.values(VOCABULARY).flatMap((terms) => splitWords(terms[language])));
}

function isTerm(word: string, language: Language): boolean {
  const terms = (cachedTerms ??= { en: collectTerms('en'), da: collectTerms('da') })[language];
  return (
    terms.has(word) || INFLECTION_PATTERNS[language].some((pattern) => terms.has(word.replace(pattern, '')))
  );
}

/** Returns the words of `text` that can show its language: no codes, makes or international terms. */
export function listLanguageWords(text: string): string[] {
  return splitWords(removeMakeNames(removeFaultCodes(text))).filter((word) => !NEUTRAL_WORDS.includes(word));
}

/**
 * Returns the language whose symptom vocabulary has most of `words`, and more than the other's.
 * A general detector takes terse notes such as "clutch slips" for Danish.
 */
export function findVocabularyLanguage(words: readonly string[]): Language | null {
  const counts = LANGUAGES.map((language) => words.filter((word) => isTerm(word, language)).length);
  const maxCount = Math.max(...counts);
  const index = counts.indexOf(maxCount);
  return maxCount > words.length / 2 && index === counts.lastIndexOf(maxCount)
    ? (LANGUAGES[index] ?? null)
    : null;
}

import { findVocabularyLanguage, LANGUAGES, listLanguageWords, type Language } from '@rigwright/domain';

export interface DetectedLanguage {
  language: Language;
  /** The ISO 639-1 code of the text's language, if it is clearly none of `LANGUAGES`. */
  foreignLanguage: string | null;
}

/** A score within this distance of the fallback language's is too close to tell the two apart. */
const SCORE_MARGIN = 0.05;
const FOREIGN_SCORE_MARGIN = 0.1;
const MIN_WORD_COUNT = 2;
const MIN_FOREIGN_WORD_COUNT = 3;

/** Returns a score from 0 to 1 for each plausible language. The detector is loaded only if it is needed. */
export async function scoreLanguages(text: string): Promise<Record<string, number>> {
  const words = listLanguageWords(text);
  const vocabularyLanguage = findVocabularyLanguage(words);
  if (vocabularyLanguage !== null) return { [vocabularyLanguage]: 1 };
  if (words.length < MIN_WORD_COUNT && !/[æøå]/.test(words.join(''))) return {};

  const { eld } = await import('eld/small');
  const scores = eld.detect(words.join(' ')).getScores();
  return words.length >= MIN_FOREIGN_WORD_COUNT
    ? scores
    : Object.fromEntries(LANGUAGES.map((language) => [language, scores[language] ?? 0]));
}

/** Returns the language with the best of `scores`, or `fallbackLanguage` if that is close or there are none. */
export function selectLanguage(scores: Record<string, number>, fallbackLanguage: Language): DetectedLanguage {
  const getScore = (language: string): number => scores[language] ?? 0;
  const language =
    LANGUAGES.find((candidate) => getScore(candidate) > getScore(fallbackLanguage) + SCORE_MARGIN) ??
    fallbackLanguage;
  const [topLanguage = language] = Object.keys(scores).sort(
    (first, second) => getScore(second) - getScore(first),
  );
  return getScore(topLanguage) > getScore(language) + FOREIGN_SCORE_MARGIN
    ? { language: fallbackLanguage, foreignLanguage: topLanguage }
    : { language, foreignLanguage: null };
}

import { LANGUAGES, removeFaultCodes, removeMakeNames, type Language } from '@rigwright/domain';

export interface DetectedLanguage {
  language: Language;
  /** The ISO 639-1 code of the text's language, if it is clearly none of `LANGUAGES`. */
  foreignLanguage: string | null;
}

/** A score within this distance of another is too close to tell the two languages apart. */
const SCORE_MARGIN = 0.05;
/** Single terms such as "turbo" or "AdBlue" are the same in many languages. */
const MIN_WORD_COUNT = 2;
const MIN_FOREIGN_WORD_COUNT = 3;

/** Returns the detector's score for each language, or none if `text` has no words beside codes and makes. */
export async function scoreLanguages(text: string): Promise<Record<string, number>> {
  const words = removeMakeNames(removeFaultCodes(text)).match(/(?<![\p{L}\d])\p{L}+(?![\p{L}\d])/gu) ?? [];
  if (words.length < MIN_WORD_COUNT && !words.some((word) => word.length > 7 || /[æøå]/i.test(word)))
    return {};

  const { eld } = await import('eld/small');
  const result = eld.detect(words.join(' '));
  const scores = result.getScores();
  return words.length >= MIN_FOREIGN_WORD_COUNT && result.isReliable()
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
  return getScore(topLanguage) > getScore(language) + SCORE_MARGIN
    ? { language: fallbackLanguage, foreignLanguage: topLanguage }
    : { language, foreignLanguage: null };
}

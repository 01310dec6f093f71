import { MAKES, type MakeDefinition } from './makes';

export interface MakeMention {
  make: string;
  isModel: boolean;
  start: number;
  end: number;
}

interface Word {
  text: string;
  lowerCaseText: string;
  start: number;
  end: number;
}

interface Phrase {
  words: string[];
  definition: MakeDefinition;
  type: 'name' | 'ambiguousName' | 'model';
}

const WORD_PATTERN = /[a-z0-9à-öø-ÿ]+/gi;
const PHRASE_SEPARATOR_PATTERN = /^[ '’-]{1,3}$/;
/** Danish definite and genitive endings, as in "Scaniaen" and "Volvos". */
const INFLECTION_PATTERN = /(?:ens?|s)$/;
const MIN_INFLECTED_STEM_LENGTH = 5;
/** A Danish determiner never precedes the pronoun "man", so "min man" is a truck. */
const DANISH_DETERMINER_PATTERN = /^(?:min|vores|en|denne|kundens|gammel|gamle|ny|nye)$/;
const MACHINE_TOPIC_PATTERN = /^(?:\d+|lastbil|bus|fejl|fejlkoder?|kode|fault|codes?|error|med|with)$/;
/** "Cat" in these contexts is a catalytic converter. */
const CATALYST_PATTERN = /\b(?:(?:scr|oxi|oxidation|doc|blocked|clogged)[ -]cat|cat[ -]converter)\b/i;

let phrasesByFirstWord: Map<string, Phrase[]> | undefined;

function splitWords(text: string): Word[] {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    text: match[0],
    lowerCaseText: match[0].toLowerCase(),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function listPhrases(definition: MakeDefinition): Phrase[] {
  const { name, aliases = [], ambiguousNames = [], models = [] } = definition;
  const names = ambiguousNames.includes(name.toLowerCase()) ? aliases : [name, ...aliases];
  const buildPhrases = (texts: readonly string[], type: Phrase['type']): Phrase[] =>
    texts.map((text) => ({ words: text.toLowerCase().split(/[ -]/), definition, type }));
  return [
    ...buildPhrases(names, 'name'),
    ...buildPhrases(ambiguousNames, 'ambiguousName'),
    ...buildPhrases(models, 'model'),
  ];
}

/** Returns the phrases that begin with `firstWord`, longest first. */
function getPhrases(firstWord: string): Phrase[] | undefined {
  if (!phrasesByFirstWord) {
    phrasesByFirstWord = new Map();
    const phrases = MAKES.flatMap(listPhrases).sort((a, b) => b.words.length - a.words.length);
    for (const phrase of phrases) {
      const key = phrase.words[0] ?? '';
      phrasesByFirstWord.set(key, [...(phrasesByFirstWord.get(key) ?? []), phrase]);
    }
  }
  return phrasesByFirstWord.get(firstWord);
}

function getInflectedPhrases(word: string): Phrase[] | undefined {
  const stem = word.replace(INFLECTION_PATTERN, '');
  return stem.length >= MIN_INFLECTED_STEM_LENGTH ? getPhrases(stem) : undefined;
}

/** Returns whether the ambiguous name at `words[index]` refers to a machine. */
function isMachineContext(
  text: string,
  words: Word[],
  index: number,
  { confirmingPattern }: MakeDefinition,
): boolean {
  const word = words[index];
  const previousWord = words[index - 1];
  const nextText = words[index + 1]?.lowerCaseText ?? '';
  if (!word) return false;
  if (confirmingPattern?.test(nextText)) return true;

  const context = text.slice(Math.max(0, word.start - 40), word.end + 40);
  const isUpperCase = word.text === word.text.toUpperCase();
  const isSentenceStart = !previousWord || /[.!?\n]/.test(text.slice(previousWord.end, word.start));
  if (isUpperCase && (isSentenceStart || /[a-zæøå]/.test(context))) return true;
  if (!isUpperCase && !isSentenceStart && word.text !== word.lowerCaseText) return true;
  if (word.lowerCaseText !== 'man') return false;
  return isSentenceStart
    ? MACHINE_TOPIC_PATTERN.test(nextText)
    : DANISH_DETERMINER_PATTERN.test(previousWord.lowerCaseText);
}

function matchesPhrase(text: string, words: Word[], index: number, phrase: Phrase): boolean {
  if (phrase.type === 'ambiguousName') return isMachineContext(text, words, index, phrase.definition);
  const firstWord = words[index];
  if (firstWord?.lowerCaseText === 'cat') {
    return !CATALYST_PATTERN.test(text.slice(Math.max(0, firstWord.start - 11), firstWord.end + 11));
  }
  return phrase.words.slice(1).every((expectedText, offset) => {
    const word = words[index + offset + 1];
    return (
      word?.lowerCaseText === expectedText &&
      PHRASE_SEPARATOR_PATTERN.test(text.slice(words[index + offset]?.end, word.start))
    );
  });
}

function findMentionAt(text: string, words: Word[], index: number): MakeMention | undefined {
  const word = words[index];
  if (!word) return undefined;
  const { lowerCaseText, start } = word;
  const phrase = (getPhrases(lowerCaseText) ?? getInflectedPhrases(lowerCaseText))?.find((candidate) =>
    matchesPhrase(text, words, index, candidate),
  );
  if (phrase) {
    const end = words[index + phrase.words.length - 1]?.end ?? word.end;
    return { make: phrase.definition.name, isModel: phrase.type === 'model', start, end };
  }
  if (!/[a-z]\d|\d[a-z]/.test(lowerCaseText)) return undefined;
  const definition = MAKES.find(({ modelPattern }) => modelPattern?.test(lowerCaseText));
  return definition && { make: definition.name, isModel: true, start, end: word.end };
}

/** Returns each make name and well-known model in `text`, in order and without overlaps. */
export function findMakeMentions(text: string): MakeMention[] {
  const words = splitWords(text);
  const mentions: MakeMention[] = [];
  words.forEach((word, index) => {
    const previous = mentions[mentions.length - 1];
    if (previous && word.start < previous.end) return;
    const mention = findMentionAt(text, words, index);
    if (!mention) return;
    // Makes share designations: "S650" is a Scania, but not in "Bobcat S650".
    const followsMakeName = previous && !previous.isModel && mention.start - previous.end === 1;
    mentions.push(mention.isModel && followsMakeName ? { ...mention, make: previous.make } : mention);
  });
  return mentions;
}

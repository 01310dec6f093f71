/** English and Danish inflections. Both apply to every word, since workshops mix the languages. */
const SUFFIXES = 'e s r n t y en er et es ed ne te de ly ens ene ede ing erne ende ings ingen inger'.split(
  ' ',
);
const IRREGULAR_STEMS = new Map(
  Object.entries({
    going: 'go',
    goes: 'go',
    went: 'go',
    came: 'come',
    threw: 'throw',
    took: 'take',
    fell: 'fall',
    ran: 'run',
    gik: 'gaa',
    loeb: 'loebe',
    trak: 'traekke',
    hang: 'haenge',
    slog: 'slaa',
    sad: 'sidde',
    faldt: 'falde',
  }),
);
const MIN_STEM_LENGTH = 3;
const LETTER_REPLACEMENTS: Record<string, string> = { æ: 'ae', ä: 'ae', ø: 'oe', ö: 'oe', å: 'aa', é: 'e' };

/** Returns `text` in lower-case ASCII without apostrophes: "køler" is "koeler", "won't" is "wont". */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[æäøöåé]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/['’´`]/g, '');
}

/** Returns `word`, then each stem of which it may be an inflection, longest first. */
export function listStems(word: string): string[] {
  const irregularStem = IRREGULAR_STEMS.get(word);
  if (irregularStem) return [word, irregularStem];
  const stems = [word];
  for (const suffix of SUFFIXES) {
    if (!word.endsWith(suffix) || word.length - suffix.length < MIN_STEM_LENGTH) continue;
    const stem = word.slice(0, -suffix.length);
    stems.push(stem);
    if (!/^[aeiy]/.test(suffix)) continue;
    // "smoking" drops an e, "slipping" doubles a consonant, and "akslen" contracts "aksel".
    stems.push(`${stem}e`);
    if (stem.endsWith(stem.charAt(stem.length - 2))) stems.push(stem.slice(0, -1));
    if (/[^aeioulr][lr]$/.test(stem)) stems.push(`${stem.slice(0, -1)}e${stem.slice(-1)}`);
  }
  return stems;
}

/** Returns each spelling of `word` with two adjacent letters swapped. */
export function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

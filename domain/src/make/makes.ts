export interface MakeDefinition {
  /** The canonical name, which is also matched unless `ambiguousNames` lists it. */
  name: string;
  aliases?: readonly string[];
  /** Names that are also everyday words, and so count only in the context of a machine. */
  ambiguousNames?: readonly string[];
  /** Model names that identify the make on their own. */
  models?: readonly string[];
  /** Model designations (one lower-case word) that identify the make on their own. */
  modelPattern?: RegExp;
  /** Words that confirm an ambiguous name which they directly follow. */
  confirmingPattern?: RegExp;
}

const TRUCK_AND_BUS_MAKES: readonly MakeDefinition[] = [
  {
    name: 'Volvo',
    models: ['fh', 'fmx', 'vnl', 'vnr', 'globetrotter'],
    modelPattern: /^(?:f[hm]\d{1,3}|ecr?\d{2,3}[a-e]l?|ec\d{3}|l\d{2,3}[e-h]|b\d{1,2}r(?:le)?)$/,
  },
  { name: 'Scania', aliases: ['skania'], models: ['citywide', 'omnilink'], modelPattern: /^[gprs][2-7]\d0$/ },
  {
    name: 'MAN',
    ambiguousNames: ['man'],
    models: [
      'tga',
      'tge',
      'tgl',
      'tgm',
      'tgs',
      'tgx',
      'lions city',
      'lion s city',
      'lions coach',
      'lion s coach',
    ],
    modelPattern: /^tg[aelmsx]\d{1,5}$/,
    confirmingPattern:
      /^(?:tg[aelmsx]\d*|lions?|truck|lorry|tipper|edc|ffr|zbr|d(?:08|20|26|38)\d*|[flm]2000)$/,
  },
  {
    name: 'Mercedes-Benz',
    aliases: ['mercedes', 'merc', 'benz', 'mersedes'],
    models: [
      'actros',
      'antos',
      'arocs',
      'atego',
      'axor',
      'citaro',
      'econic',
      'intouro',
      'sprinter',
      'tourismo',
      'unimog',
      'zetros',
    ],
    modelPattern: /^om\d{3}(?:la)?$/,
  },
  { name: 'DAF', models: ['xf', 'xg'], modelPattern: /^(?:xf|xg|cf|lf)\d{2,3}$/ },
  { name: 'Iveco', models: ['eurocargo', 'stralis', 'trakker', 's way', 'crossway', 'urbanway'] },
  { name: 'Renault', aliases: ['renault trucks'], models: ['kerax', 'midlum'] },
  { name: 'Ford', aliases: ['ford trucks'], models: ['f max'] },
  { name: 'Volkswagen', aliases: ['vw'], models: ['crafter'] },
  { name: 'Fuso', aliases: ['mitsubishi fuso'], models: ['canter'] },
  { name: 'Freightliner', models: ['cascadia'] },
  { name: 'Kenworth', modelPattern: /^(?:t680|t880|w900|w990)$/ },
  { name: 'Peterbilt' },
  {
    name: 'International',
    aliases: ['navistar'],
    ambiguousNames: ['international'],
    models: ['prostar', 'durastar', 'maxxforce'],
    confirmingPattern: /^(?:lt\d*|\d{4}|truck|lonestar)$/,
  },
  ...[
    'Mack',
    'Western Star',
    'Isuzu',
    'Hino',
    'Sisu',
    'Tatra',
    'Kamaz',
    'Setra',
    'Neoplan',
    'Solaris',
    'VDL',
    'Van Hool',
    'Irizar',
    'Yutong',
    'BYD',
    'Temsa',
    'Otokar',
    'Ebusco',
    'Alexander Dennis',
  ].map((name) => ({ name })),
];

const TRAILER_MAKES: readonly MakeDefinition[] = [
  { name: 'Schmitz Cargobull', aliases: ['schmitz', 'cargobull'] },
  {
    name: 'Krone',
    ambiguousNames: ['krone'],
    models: ['profi liner', 'cool liner'],
    confirmingPattern: /^(?:\w*trailer\w*|big|comprima|presser|baler)$/,
  },
  { name: 'Kögel', aliases: ['kogel', 'koegel', 'køgel'] },
  { name: 'Kel-Berg', aliases: ['kelberg'] },
  { name: 'Kässbohrer', aliases: ['kassbohrer', 'kaessbohrer'] },
  ...[
    'Wielton',
    'Schwarzmüller',
    'Fliegl',
    'Nooteboom',
    'Faymonville',
    'Goldhofer',
    'Chereau',
    'Lamberet',
    'Fruehauf',
    'Wabash',
    'Great Dane',
    'HFR',
    'Dapa',
    'Benalu',
    'Knapen',
  ].map((name) => ({ name })),
];

const AGRICULTURAL_MAKES: readonly MakeDefinition[] = [
  {
    name: 'John Deere',
    aliases: ['deere', 'jd', 'johndeere', 'john deer', 'jon deere'],
    modelPattern: /^[5-9]\d{3}r[tx]?$/,
  },
  {
    name: 'Case IH',
    aliases: ['caseih', 'case international'],
    ambiguousNames: ['case'],
    models: ['maxxum', 'optum', 'quadtrac', 'farmall', 'axial flow'],
    modelPattern: /^mxu\d{3}$/,
    confirmingPattern:
      /^(?:puma\d*|magnum\d*|cvx\d*|[cm]x\d*|[5-9]\d{2}[a-z]{0,2}|tractor|traktor|excavator|backhoe|combine)$/,
  },
  { name: 'New Holland', aliases: ['newholland', 'nh'] },
  { name: 'Massey Ferguson', aliases: ['massey', 'ferguson', 'mf'] },
  { name: 'Fendt', aliases: ['fent'] },
  { name: 'Claas', models: ['arion', 'axion', 'lexion', 'tucano', 'xerion'] },
  { name: 'Valtra', aliases: ['valmet'] },
  { name: 'Deutz-Fahr', models: ['agrotron'] },
  ...[
    'Kubota',
    'Steyr',
    'Zetor',
    'McCormick',
    'Landini',
    'Kverneland',
    'Kuhn',
    'Amazone',
    'Horsch',
    'Lemken',
    'Väderstad',
    'Pöttinger',
    'Hardi',
    'Samson',
    'Weidemann',
    'Schäffer',
  ].map((name) => ({ name })),
];

const CONSTRUCTION_MAKES: readonly MakeDefinition[] = [
  { name: 'Caterpillar', aliases: ['cat', 'caterpiller', 'catapillar'] },
  { name: 'Komatsu', modelPattern: /^(?:pc|wa)\d{2,3}(?:lc)?$/ },
  { name: 'Hitachi', models: ['zaxis'], modelPattern: /^z[xw]\d{2,3}(?:lc)?$/ },
  { name: 'JCB', models: ['fastrac', 'loadall'], modelPattern: /^[345]cx$/ },
  { name: 'Develon', aliases: ['doosan'] },
  { name: 'Wacker Neuson', aliases: ['wacker', 'neuson'] },
  ...[
    'Liebherr',
    'Bobcat',
    'Hydrema',
    'Hyundai',
    'Kobelco',
    'Takeuchi',
    'Yanmar',
    'Manitou',
    'Merlo',
    'Terex',
    'Bomag',
    'Dynapac',
    'Wirtgen',
    'Sany',
    'Mecalac',
    'Kramer',
    'Sennebogen',
  ].map((name) => ({ name })),
];

/** Engine and transmission makers, whose fault code numbering applies in any machine. */
const POWERTRAIN_MAKES: readonly MakeDefinition[] = [
  { name: 'Cummins', aliases: ['cummings'], modelPattern: /^(?:isx|isb|isl)\d*$/ },
  { name: 'Detroit Diesel', aliases: ['detroit'], modelPattern: /^dd1[356]$/ },
  ...['Perkins', 'Deutz', 'Allison'].map((name) => ({ name })),
];

export const MAKES: readonly MakeDefinition[] = [
  ...TRUCK_AND_BUS_MAKES,
  ...TRAILER_MAKES,
  ...AGRICULTURAL_MAKES,
  ...CONSTRUCTION_MAKES,
  ...POWERTRAIN_MAKES,
];

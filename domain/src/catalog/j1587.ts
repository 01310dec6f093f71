import { type Localized } from '../common/language';
import { type J1587FaultCode } from '../faultCode/types';

type SpnTable = Partial<Record<number, number>>;

/** Identifiers `firstIdentifier` to `lastIdentifier` correspond to consecutive SPNs from `firstSpn`. */
function mapRange(firstIdentifier: number, lastIdentifier: number, firstSpn: number): SpnTable {
  const offsets = Array.from({ length: lastIdentifier - firstIdentifier + 1 }, (_, offset) => offset);
  return Object.fromEntries(offsets.map((offset) => [firstIdentifier + offset, firstSpn + offset]));
}

/** Up to this value, J1939 gives a parameter the number of its PID. Above it, the numbers are unrelated. */
const MAX_SHARED_PID = 253;

/** PIDs whose own number is not a catalog SPN, mapped to the SPN of the same part. */
const SPNS_BY_PID: SpnTable = {
  8: 1087,
  18: 94,
  19: 100,
  20: 109,
  21: 1136,
  22: 101,
  26: 1639,
  30: 101,
  45: 729,
  48: 108,
  52: 2630,
  65: 597,
  85: 596,
  89: 976,
  129: 1349,
  135: 94,
  203: 3246,
  211: 241,
};

const SPNS_BY_COMMON_SID: SpnTable = {
  ...mapRange(151, 155, 611),
  205: 1235,
  206: 1231,
  207: 1800,
  211: 3510,
  212: 3509,
  216: 1484,
  217: 1195,
  218: 1485,
  220: 1042,
  221: 1043,
  226: 604,
  229: 559,
  230: 558,
  231: 639,
  232: 620,
  233: 609,
  237: 626,
  238: 623,
  239: 624,
  240: 628,
  242: 601,
  243: 599,
  244: 596,
  245: 598,
  246: 597,
  247: 603,
  248: 625,
  250: 608,
  251: 627,
  252: 631,
  253: 630,
  254: 629,
};

const SPNS_BY_ENGINE_SID: SpnTable = {
  ...mapRange(1, 16, 651),
  17: 632,
  18: 633,
  20: 635,
  21: 636,
  22: 637,
  23: 638,
  24: 733,
  25: 640,
  26: 701,
  27: 641,
  30: 644,
  31: 645,
  32: 5421,
  33: 647,
  34: 1209,
  35: 649,
  36: 1081,
  38: 676,
  39: 677,
  40: 702,
  42: 679,
  51: 703,
  57: 697,
  64: 723,
  70: 729,
  78: 1075,
  79: 1072,
  80: 1073,
  81: 5543,
  82: 1112,
  85: 1265,
  87: 1267,
  114: 1377,
  115: 1378,
  116: 1383,
  117: 1384,
  118: 1657,
  120: 1659,
  123: 1663,
  126: 1347,
  127: 1348,
  128: 1321,
  145: 1590,
  146: 2791,
  147: 641,
  266: 3821,
  269: 2633,
  270: 2629,
  272: 2630,
  277: 2659,
  279: 1239,
  282: 4752,
  314: 1176,
  318: 3242,
  320: 3246,
  324: 3251,
  326: 3241,
  327: 3249,
  328: 3245,
  332: 3480,
  333: 3471,
  334: 3482,
  341: 3490,
  348: 3485,
  350: 3472,
  370: 81,
  371: 3610,
  381: 4097,
  382: 3556,
  383: 3064,
  385: 2623,
  389: 3481,
  391: 3058,
  392: 2797,
  393: 3703,
  395: 3667,
};

const SPNS_BY_TRANSMISSION_SID: SpnTable = {
  ...mapRange(1, 8, 734),
  17: 750,
  18: 751,
  19: 752,
  ...mapRange(21, 26, 754),
  ...mapRange(34, 42, 767),
  48: 781,
  52: 785,
  54: 787,
  55: 788,
  63: 191,
};

const SPNS_BY_BRAKE_SID: SpnTable = {
  ...mapRange(1, 19, 789),
  22: 810,
  23: 811,
  ...mapRange(31, 34, 819),
  ...mapRange(42, 53, 932),
  ...mapRange(54, 78, 1044),
  89: 1807,
  94: 2622,
  99: 1809,
  103: 1808,
};

/** A SID from 1 to 150 or above 255 has a different meaning on each kind of control unit. */
const SID_TABLES: readonly { mids: readonly number[]; spnsBySid: SpnTable }[] = [
  { mids: [128, 175, 183], spnsBySid: SPNS_BY_ENGINE_SID },
  { mids: [130, 176], spnsBySid: SPNS_BY_TRANSMISSION_SID },
  { mids: [136, 137, 138, 139, 246, 247], spnsBySid: SPNS_BY_BRAKE_SID },
];

/** MID 128, the engine, has no entry: it is the default and would only lengthen the component name. */
const MID_NAMES: Partial<Record<number, Localized<string>>> = {
  130: { en: 'transmission', da: 'gearkasse' },
  136: { en: 'brakes', da: 'bremser' },
  137: { en: 'trailer 1', da: 'trailer 1' },
  138: { en: 'trailer 2', da: 'trailer 2' },
  139: { en: 'trailer 3', da: 'trailer 3' },
  140: { en: 'instrument cluster', da: 'kombiinstrument' },
  142: { en: 'vehicle management', da: 'køretøjsstyring' },
  144: { en: 'vehicle control unit', da: 'køretøjsstyreenhed' },
  146: { en: 'climate control', da: 'klimaanlæg' },
  150: { en: 'suspension', da: 'affjedring' },
  175: { en: 'engine 2', da: 'motor 2' },
  176: { en: 'auxiliary transmission', da: 'ekstra gearkasse' },
  183: { en: 'engine 3', da: 'motor 3' },
  216: { en: 'lighting control', da: 'lysstyring' },
  220: { en: 'tachograph', da: 'fartskriver' },
  222: { en: 'retarder', da: 'retarder' },
  223: { en: 'gear selector', da: 'gearvælger' },
  246: { en: 'trailer 4', da: 'trailer 4' },
  247: { en: 'trailer 5', da: 'trailer 5' },
  249: { en: 'body controller', da: 'opbygningsmodul' },
};

/** Returns the SPN of the part that `code` refers to, or `undefined` if it is unknown or needs a MID. */
export function getEquivalentSpn({ mid, identifierType, identifier }: J1587FaultCode): number | undefined {
  if (identifierType === 'pid') {
    return SPNS_BY_PID[identifier] ?? (identifier <= MAX_SHARED_PID ? identifier : undefined);
  }
  const sidTable = SID_TABLES.find(({ mids }) => mid !== null && mids.includes(mid));
  return SPNS_BY_COMMON_SID[identifier] ?? sidTable?.spnsBySid[identifier];
}

export function getMidName(mid: number | null): Localized<string> | undefined {
  return mid === null ? undefined : MID_NAMES[mid];
}

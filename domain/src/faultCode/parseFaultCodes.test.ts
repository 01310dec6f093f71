import {
  findFaultCodeHints,
  findFaultCodeMatches,
  formatFaultCode,
  normalizeFaultCodes,
  parseFaultCodes,
  removeFaultCodes,
} from '.';

const parseToText = (text) => parseFaultCodes(text).map(formatFaultCode);
const sliceSpans = (text, spans) => spans.map(({ start, end }) => text.slice(start, end));

describe('parseFaultCodes', () => {
  it.each([
    'SPN 4364 FMI 18',
    'spn4364fmi18',
    'Spn. 4364, Fmi. 18',
    'SPN=4364;FMI=18',
    'SPN:\u00a04364\r\nFMI:\u00a018',
    'ＳＰＮ：４３６４ ＦＭＩ：１８',
    'SPN 004364 FMI 018',
    'SPN 4.364 FMI 18',
    'SPN 4364–18',
    'spn 4364.18',
    'FMI 18 på SPN 4364',
    'spn 4364 fim 18',
    '{"spn": 4364, "fmi": 18}',
    'SPN 4364 (SCR conversion efficiency) FMI 18',
    'Suspect Parameter Number (SPN): 4364\nFailure Mode Identifier (FMI): 18',
    'SPN/FMI 4364/18',
    'fejlkode 4364-18 igen',
    'fejlkode 4364-18 min lastbil',
    'the code is 4364:18',
    'DTC #4364.18',
    'ECU 004364.18',
    'tractor shows 004364.18',
    'Hvordan sletter man fejlkode 4364-18?',
  ])('reads %j as SPN 4364 FMI 18', (text) => {
    expect(parseFaultCodes(text)).toEqual([{ kind: 'j1939', spn: 4364, fmi: 18 }]);
  });

  it('sets fmi to null when only an SPN is given', () => {
    expect(parseFaultCodes('only saw SPN 157')).toEqual([{ kind: 'j1939', spn: 157, fmi: null }]);
  });

  it('returns a repeated code once', () => {
    expect(parseToText('SPN 97 FMI 15, cleared it, then code 97-15')).toEqual(['SPN 97 FMI 15']);
  });

  it.each([
    ['SPN 91 FMI 3 og 4', ['SPN 91 FMI 3', 'SPN 91 FMI 4']],
    ['SPN 91 FMI 3/4', ['SPN 91 FMI 3', 'SPN 91 FMI 4']],
    ['SPN 91 FMI 3 and FMI 4, SPN 94', ['SPN 91 FMI 3', 'SPN 91 FMI 4', 'SPN 94']],
    ['SPN 651, 652 FMI 5', ['SPN 651 FMI 5', 'SPN 652 FMI 5']],
    ['SPN 651 & SPN 652 begge FMI 5', ['SPN 651 FMI 5', 'SPN 652 FMI 5']],
    ['SPN 651 SPN 652 FMI 5', ['SPN 651', 'SPN 652 FMI 5']],
    ['SPN 651 and 652 FMI 5 and 6', ['SPN 651', 'SPN 652']],
    ['FMI 3 SPN 91, FMI 1 SPN 94', ['SPN 91 FMI 3', 'SPN 94 FMI 1']],
    ['fejlkoder: 102/18, 641/7 og 94/1', ['SPN 102 FMI 18', 'SPN 641 FMI 7', 'SPN 94 FMI 1']],
    ['Active codes:\n102-18 boost\n641-7 turbo', ['SPN 102 FMI 18', 'SPN 641 FMI 7']],
  ])('reads the list %j', (text, expected) => {
    expect(parseToText(text)).toEqual(expected);
  });

  it.each([
    'SPN 168 FMI 4, 3 times today',
    'SPN 168 FMI 4 and 2 other lamps',
    'SPN 168 FMI 4, 11,5 V',
    'SPN 168 FMI 4\n3 dage siden',
    'SPN 168 FMI 4 / 20 times',
    'SPN 168 FMI 4 min lastbil',
  ])('does not read the quantity in %j as an FMI', (text) => {
    expect(parseToText(text)).toEqual(['SPN 168 FMI 4']);
  });

  it.each(['SPN 100, 2019 Volvo', 'SPN 100 is active. The ABS unit has FMI 2'])(
    'leaves SPN 100 without an FMI in %j',
    (text) => {
      expect(parseToText(text)).toEqual(['SPN 100']);
    },
  );

  it('reads the J1939 value of a Cummins dual FMI and ignores the PID beside the SPN', () => {
    expect(parseToText('PID 157 SPN 157 FMI 1/18')).toEqual(['SPN 157 FMI 18']);
  });

  it.each([
    'SPN\tFMI\tOC\n651\t5\t4\n102\t18\t1',
    'Source,SPN,FMI\nEngine #1,651,5\nEngine #1,102,18',
    '| FMI | SPN |\n|--|--|\n| 5 | 651 |\n| 18 | 102 |',
    'Description SPN FMI\nInjector 1 open 651 5\nBoost low 102 18',
    'SPN Beskrivelse FMI\n651 Dyse 1 afbrudt 5\n102 Lavt ladetryk 18',
    'SPN/FMI Text\n651/5 injector\nopen circuit\n102/18 boost',
  ])('reads the table %j', (text) => {
    expect(parseToText(text)).toEqual(['SPN 651 FMI 5', 'SPN 102 FMI 18']);
  });

  it.each(['MID 128 PID 110 FMI 3', 'mid128pid110fmi3', 'PID 110 FMI 3 MID 128', 'MID PID FMI\n128 110 3'])(
    'reads %j as J1587',
    (text) => {
      expect(parseFaultCodes(text)).toEqual([
        { kind: 'j1587', mid: 128, identifierType: 'pid', identifier: 110, fmi: 3 },
      ]);
    },
  );

  it('applies a MID to the codes that follow it', () => {
    expect(parseToText('MID 136 SID 2 FMI 5, SID 3 FMI 5')).toEqual([
      'MID 136 SID 2 FMI 5',
      'MID 136 SID 3 FMI 5',
    ]);
  });

  it.each([
    ['got p0299 today', 'p0299'],
    ['CID 0168 FMI 04', 'CID 0168 FMI 04'],
    ['MID 144 PSID 230 FMI 5', 'MID 144 PSID 230 FMI 5'],
    ['Cat code 168-4', '168-4'],
    ['man tgs fejlkode 3063-01', '3063-01'],
    ['EDC 03779-10', 'EDC 03779-10'],
    ['Cummins FC 559', 'FC 559'],
    ['fault code 1922', '1922'],
    ['blink code 33-2', '33-2'],
  ])('keeps the code in %j as the manufacturer code %j', (text, expectedText) => {
    expect(parseFaultCodes(text)).toEqual([{ kind: 'manufacturer', text: expectedText }]);
  });

  it.each([
    '',
    'dæk 385/65 R22.5',
    'tyres 750-16',
    'part no 5801-12',
    'fejl 12.03.2026',
    'fault 14:30 yesterday',
    'error 24.5 V',
    'fault at 80-20 km/h',
    'ECU 250.00 kr',
    'new ECU 950.00',
    'hour meter 004364.18',
    'Doosan 225-5',
    'Kubota B2650',
    'since mid 2019',
    'se sid 12',
    'built 2019-03',
    'oil 10W-30',
  ])('finds neither a code nor a hint in %j', (text) => {
    expect([...parseFaultCodes(text), ...findFaultCodeHints(text)]).toEqual([]);
  });

  it('does not read numbers that precede their labels as an SPN', () => {
    expect(parseFaultCodes('4364 SPN 18 FMI')).toEqual([]);
  });
});

describe('findFaultCodeMatches', () => {
  it('returns a separate span for each code of a list', () => {
    const text = 'has spn 91 fmi 3 and 4 plus P0299';

    expect(sliceSpans(text, findFaultCodeMatches(text))).toEqual(['spn 91 fmi 3', '4', 'P0299']);
  });
});

describe('findFaultCodeHints', () => {
  it.each([
    ['back with 4364-18 today', '4364-18'],
    ['4364 18', '4364 18'],
    ['shows 4364.18', '4364.18'],
    ['SPN 4364 18', 'SPN 4364 18'],
    ['SPN 0x110C FMI 0x12', 'SPN 0x110C FMI 0x12'],
    ['code 4364 FMI 18', '4364 FMI 18'],
  ])('offers SPN 4364 FMI 18 for %j', (text, expectedText) => {
    const start = text.indexOf(expectedText);

    expect(findFaultCodeHints(text)).toEqual([
      {
        kind: 'ambiguous',
        code: { kind: 'j1939', spn: 4364, fmi: 18 },
        start,
        end: start + expectedText.length,
      },
    ]);
    expect(parseFaultCodes(text)).toEqual([]);
  });

  it.each([
    ['SPN 524288 FMI 2', 'spn-out-of-range', 524288],
    ['SPN 100 FMI 32', 'fmi-out-of-range', 32],
  ])('reports %j as %s instead of a code', (text, kind, value) => {
    expect(findFaultCodeHints(text)).toEqual([{ kind, value, start: 0, end: text.length }]);
    expect(parseFaultCodes(text)).toEqual([]);
  });
});

describe('normalizeFaultCodes', () => {
  it('rewrites standard codes and leaves all other text as written', () => {
    expect(normalizeFaultCodes('spn0102/fmi18, mid128 pid94 og p0299 – 3226-2')).toBe(
      'SPN 102 FMI 18, MID 128 PID 94 og p0299 – 3226-2',
    );
  });

  it('keeps a description between an SPN and its FMI', () => {
    expect(normalizeFaultCodes('spn 102 (boost pressure) fmi 18')).toContain('(boost pressure)');
  });
});

describe('removeFaultCodes', () => {
  it('replaces each code with a space', () => {
    expect(removeFaultCodes('har SPN 102 FMI 18 og P0299 igen')).toBe('har   og   igen');
  });
});

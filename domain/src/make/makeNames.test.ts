import { findMakes, namesMachine, normalizeMake, removeMakeNames } from '.';

describe('findMakes', () => {
  it.each([
    ['JD 6155R will not start', ['John Deere']],
    ['the Cat is slow', ['Caterpillar']],
    ['old merc tipper', ['Mercedes-Benz']],
    ['Actros med Schmitz trailer', ['Mercedes-Benz', 'Schmitz Cargobull']],
    ['volvo FH16', ['Volvo']],
    ['Scaniaen oser', ['Scania']],
    ['man tgx', ['MAN']],
    ['our MAN smokes', ['MAN']],
    ['min man vil ikke starte', ['MAN']],
    ['case puma 165', ['Case IH']],
    ['new holland T7', ['New Holland']],
    ['Deutz-Fahr 6165', ['Deutz-Fahr']],
    ['Bobcat S650', ['Bobcat']],
  ])('finds the makes in %j', (text, expected) => {
    expect(findMakes(text)).toEqual(expected);
  });

  it.each([
    'the man said it smokes',
    'Man kan høre det',
    'hvordan sletter man fejlkode 12',
    'HVORDAN SKIFTER MAN OLIE',
    'in that case fit a new one',
    'transfer case leaks',
    'det koster en krone',
    'the SCR cat is blocked',
    'international transport',
  ])('finds no make in %j', (text) => {
    expect(findMakes(text)).toEqual([]);
  });
});

describe('normalizeMake', () => {
  it.each([
    [' man ', 'MAN'],
    ['M.A.N.', 'MAN'],
    ['case', 'Case IH'],
    ['mercedes benz', 'Mercedes-Benz'],
    ['Volvo Trucks', 'Volvo'],
    ['  Egen Smedje ', 'Egen Smedje'],
    ['', ''],
  ])('maps %j to %j', (makeField, expected) => {
    expect(normalizeMake(makeField)).toBe(expected);
  });
});

describe('removeMakeNames', () => {
  it('replaces makes and models with spaces', () => {
    expect(removeMakeNames('min John Deere og en Actros')).toBe('min   og en  ');
  });
});

describe('namesMachine', () => {
  it.each([
    ['Cascadia derates', true],
    ['my truck derates', false],
  ])('for %j returns %s', (text, expected) => {
    expect(namesMachine(text)).toBe(expected);
  });
});

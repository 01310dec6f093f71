import { formatFaultCode, getFaultCodeKey } from '.';

const getManufacturerKey = (text) => getFaultCodeKey({ kind: 'manufacturer', text });

describe.each([
  [{ kind: 'j1939', spn: 5246, fmi: 0 }, 'SPN 5246 FMI 0', 'spn5246fmi0'],
  [{ kind: 'j1939', spn: 5246, fmi: null }, 'SPN 5246', 'spn5246'],
  [
    { kind: 'j1587', mid: 128, identifierType: 'pid', identifier: 100, fmi: 1 },
    'MID 128 PID 100 FMI 1',
    'mid128pid100fmi1',
  ],
  [{ kind: 'j1587', mid: null, identifierType: 'sid', identifier: 21, fmi: 2 }, 'SID 21 FMI 2', 'sid21fmi2'],
  [{ kind: 'manufacturer', text: 'P0420' }, 'P0420', 'p0420'],
])('the code %j', (code, expectedText, expectedKey) => {
  it(`is formatted as ${expectedText}`, () => {
    expect(formatFaultCode(code)).toBe(expectedText);
  });

  it(`has the key ${expectedKey}`, () => {
    expect(getFaultCodeKey(code)).toBe(expectedKey);
  });
});

describe('getFaultCodeKey', () => {
  it('ignores case, separators and leading zeros in a manufacturer code', () => {
    expect(getManufacturerKey('CID 0110, FMI 03')).toBe(getManufacturerKey('cid110fmi3'));
  });

  it('distinguishes codes whose digits are grouped differently', () => {
    expect(getManufacturerKey('2-25')).not.toBe(getManufacturerKey('22-5'));
  });
});

import { describeFaultCode } from './describeFaultCode';
import { describeFailureMode } from './failureModes';
import { type FaultCode } from '../faultCode/types';

const buildCode = (spn: number, fmi: number | null): FaultCode => ({ kind: 'j1939', spn, fmi });
const describeSpn = (spn: number, fmi: number | null) => describeFaultCode(buildCode(spn, fmi), 'en');
const buildJ1587Code = (
  mid: number | null,
  identifierType: 'pid' | 'sid',
  identifier: number,
  fmi: number,
): FaultCode => ({ kind: 'j1587', mid, identifierType, identifier, fmi });

describe('describeFaultCode', () => {
  it('returns the component and the failure mode', () => {
    expect(describeSpn(3226, 2)).toMatchObject({
      component: 'Outlet NOx sensor',
      failureMode: 'signal erratic or implausible',
    });
  });

  it('returns Danish text for language da', () => {
    expect(describeFaultCode(buildCode(100, 5), 'da')).toMatchObject({
      component: 'Motorolietryk',
      cause: 'Knækket ledning eller løst stik ved olietryksføleren',
    });
  });

  it.each<FaultCode>([
    buildCode(9999, 3),
    buildCode(520372, 16),
    { kind: 'manufacturer', text: 'CID 0110 FMI 03' },
  ])('returns null for %j', (code) => {
    expect(describeFaultCode(code, 'en')).toBeNull();
  });

  it.each([
    [100, /normally 5 V/],
    [110, /sensor’s resistance/],
    [597, /across the contacts/],
    [795, /winding/],
    [4354, /line’s resistance/],
    [3226, /battery voltage/],
  ])('selects the circuit test of the component type for SPN %i FMI 3', (spn, expectedCheck) => {
    expect(describeSpn(spn, 3)?.checkFirst.join(' ')).toMatch(expectedCheck);
  });

  it.each([1569, 4364, 245])('gives no circuit test for the computed SPN %i', (spn) => {
    expect(describeSpn(spn, 3)?.checkFirst.join(' ')).not.toMatch(/5 V|winding|unplug/i);
  });

  it('distinguishes a low reading from a high reading', () => {
    expect(describeSpn(110, 18)?.cause).toMatch(/thermostat is stuck open/);
    expect(describeSpn(110, 16)?.cause).toMatch(/Overheating/);
  });

  it.each([
    [653, 7, '(cylinder 3)'],
    [792, 1, '(axle 2 right)'],
  ])('names the position in the cause of SPN %i FMI %i', (spn, fmi, position) => {
    expect(describeSpn(spn, fmi)?.cause).toContain(position);
  });

  it('offers a mechanical cause, then the sensor, as alternatives for low oil pressure', () => {
    expect(describeSpn(100, 1)?.alternatives.map(({ cause }) => cause)).toEqual([
      expect.stringMatching(/relief valve/),
      expect.stringMatching(/sensor/),
    ]);
  });

  it('does not offer a sensor defect as an alternative for missing network data', () => {
    expect(JSON.stringify(describeSpn(110, 9)?.alternatives)).not.toMatch(/failed internally/);
  });

  describe('without an FMI', () => {
    it('returns a null failureMode', () => {
      expect(describeSpn(100, null)?.failureMode).toBeNull();
    });

    it('asks for the FMI after the checks of the typical fault', () => {
      const checkFirst = describeSpn(100, null)?.checkFirst;

      expect(checkFirst?.[0]).toMatch(/oil level/);
      expect(checkFirst?.at(-1)).toMatch(/FMI/);
    });

    it('is high if the typical fault is severe', () => {
      expect(describeSpn(100, null)?.minimumSeverity).toBe('high');
    });
  });

  describe('severity', () => {
    it('is high for an unspecific FMI if the typical fault can be critical', () => {
      expect(describeSpn(100, 31)?.minimumSeverity).toBe('high');
    });

    it.each([
      ['oil pressure', 100, 1, 'critical'],
      ['coolant temperature', 110, 0, 'critical'],
      ['coolant temperature, least severe FMI', 110, 15, 'high'],
      ['coolant level', 111, 1, 'critical'],
      ['overspeed', 190, 0, 'critical'],
      ['rail pressure', 157, 0, 'critical'],
      ['fuel supply pressure', 94, 1, 'high'],
      ['fuel shutoff', 632, 4, 'high'],
      ['water in fuel', 97, 16, 'high'],
      ['accelerator', 91, 4, 'high'],
      ['controller failure', 629, 12, 'high'],
      ['brake air', 1087, 1, 'critical'],
      ['steering', 2923, 7, 'high'],
      ['final derate', 5246, 0, 'critical'],
    ])('sets a minimumSeverity for %s', (_fault, spn, fmi, expectedSeverity) => {
      expect(describeSpn(spn, fmi)?.minimumSeverity).toBe(expectedSeverity);
    });

    it.each([
      [100, 3],
      [110, 4],
      [111, 3],
      [97, 3],
      [171, 2],
      [3226, 2],
      [1761, 11],
      [929, 9],
    ])('sets no minimumSeverity for the sensor fault SPN %i FMI %i', (spn, fmi) => {
      expect(describeSpn(spn, fmi)?.minimumSeverity).toBe('info');
    });
  });

  describe('J1587', () => {
    it('describes a PID as the SPN of the same part', () => {
      expect(describeFaultCode(buildJ1587Code(128, 'pid', 100, 3), 'en')).toEqual(describeSpn(100, 3));
    });

    it('keeps the severity of FMI 1 but not its J1939 grading', () => {
      expect(describeFaultCode(buildJ1587Code(128, 'pid', 100, 1), 'en')).toMatchObject({
        failureMode: 'below normal',
        minimumSeverity: 'critical',
      });
    });

    it('mentions the J1708 link for missing network data', () => {
      expect(describeFaultCode(buildJ1587Code(128, 'pid', 84, 9), 'en')?.checkFirst.at(-1)).toMatch(/J1708/);
    });

    it.each([
      [128, 'Injector, cylinder 1'],
      [130, 'Clutch C1 solenoid (transmission)'],
      [136, 'ABS wheel sensor, axle 1 left (brakes)'],
      [137, 'ABS wheel sensor, axle 1 left (trailer 1)'],
    ])('resolves SID 1 by MID %i', (mid, expectedComponent) => {
      expect(describeFaultCode(buildJ1587Code(mid, 'sid', 1, 5), 'en')?.component).toBe(expectedComponent);
    });

    it('resolves a common SID without a MID', () => {
      expect(describeFaultCode(buildJ1587Code(null, 'sid', 254, 12), 'en')?.component).toBe('Control unit');
    });

    it.each([null, 140])('returns null for a unit-specific SID with MID %s', (mid) => {
      expect(describeFaultCode(buildJ1587Code(mid, 'sid', 1, 5), 'en')).toBeNull();
    });

    it('does not read a second-page PID as the SPN of that number', () => {
      expect(describeFaultCode(buildJ1587Code(128, 'pid', 441, 3), 'en')).toBeNull();
    });
  });
});

describe('describeFailureMode', () => {
  it('describes the FMI of an unknown SPN', () => {
    expect(describeFailureMode(buildCode(520372, 5), 'da')).toBe('for lav strøm eller afbrydelse');
  });

  it('does not give J1587 FMI 15 its J1939 meaning', () => {
    expect(describeFailureMode(buildJ1587Code(128, 'pid', 110, 15), 'en')).toMatch(/not defined/);
  });

  it.each<FaultCode>([buildCode(100, null), buildCode(100, 32), { kind: 'manufacturer', text: 'FC 111' }])(
    'returns null for %j',
    (code) => {
      expect(describeFailureMode(code, 'en')).toBeNull();
    },
  );
});

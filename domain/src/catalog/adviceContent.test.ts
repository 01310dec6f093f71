import { describeFaultCode } from './describeFaultCode';
import { COMPONENTS } from './systems';

const describeSpn = (spn: number, fmi: number) => describeFaultCode({ kind: 'j1939', spn, fmi }, 'en');
const UNDEFINED_PAIR_CAUSE = /No known cause/;

describe('advice content', () => {
  describe('part', () => {
    it.each([
      [120, 3, /retarder temperature sensor/],
      [787, 7, /countershaft brake/],
      [1136, 3, /engine control unit/],
      [1875, 5, /hitch valve/],
      [3227, 16, /oxygen signal/],
      [4301, 5, /heater/],
      [4375, 4, /DEF pump/],
      [5853, 12, /the ammonia sensor/],
      [5571, 5, /Open circuit in the rail’s pressure relief valve/],
      [2622, 5, /hill holder valve/],
      [626, 6, /valve or relay/],
      [97, 4, /water-in-fuel sensor/],
    ])('is named in the cause of SPN %i FMI %i', (spn, fmi, expectedCause) => {
      expect(describeSpn(spn, fmi)?.cause).toMatch(expectedCause);
    });

    it('is not assumed to be oil-driven for injection control pressure', () => {
      expect(describeSpn(164, 18)?.checkFirst.join(' ')).toMatch(/rail fuel or.*engine oil/);
    });
  });

  describe('direction', () => {
    it.each([
      [241, 16, /overinflated/],
      [241, 18, /losing air/],
      [3516, 16, /too strong/],
      [3516, 18, /diluted/],
      [802, 3, /stays live/],
      [802, 4, /low or missing/],
      [677, 3, /shorted to supply/],
      [677, 5, /Open coil/],
      [107, 16, /blocked/],
      [1176, 18, /blocked/],
      [190, 18, /dragged down/],
      [3514, 20, /leaking into/],
      [3514, 21, /pulling.*down/],
      [756, 1, /does not follow its valve/],
      [1047, 18, /requested brake pressure/],
      [1880, 5, /cable/],
      [92, 20, /implausible torque/],
      [2795, 16, /jamming/],
    ])('follows the FMI for SPN %i FMI %i', (spn, fmi, expectedCause) => {
      expect(describeSpn(spn, fmi)?.cause).toMatch(expectedCause);
    });

    it('does not read a low filter restriction as a blocked filter', () => {
      expect(describeSpn(107, 18)?.cause).not.toMatch(/blocked/);
    });
  });

  describe('undefined pair', () => {
    it.each([
      ['a circuit FMI on a computed value', 4364, 3],
      ['a level FMI on a switch', 597, 16],
      ['a level FMI on a relay', 677, 18],
      ['too much brake lining', 1099, 16],
      ['too little ash', 3720, 18],
      ['a network FMI on a hard-wired valve', 807, 9],
      ['a reserved FMI', 100, 25],
    ])('gives no cause for %s', (_pair, spn, fmi) => {
      expect(describeSpn(spn, fmi)?.cause).toMatch(UNDEFINED_PAIR_CAUSE);
    });

    it('names no cylinder', () => {
      expect(describeSpn(665, 8)?.cause).not.toMatch(/cylinder/);
    });

    it('says what to read from the tool', () => {
      expect(describeSpn(4364, 3)?.checkFirst.join(' ')).toMatch(/text and freeze-frame data/);
    });

    it('offers only a misread code as an alternative', () => {
      expect(describeSpn(4364, 3)?.alternatives).toEqual([
        expect.objectContaining({ cause: expect.stringMatching(/misread/) }),
      ]);
    });

    it.each([3, 9, 12])('leaves the meaning of a maker-defined SPN open for FMI %i', (fmi) => {
      expect(describeSpn(611, fmi)?.cause).toMatch(/depends on the make/);
    });

    it('says that the typical fault is assumed for FMI 14', () => {
      expect(describeSpn(110, 14)?.checkFirst.at(-1)).toMatch(/only the most common/);
    });

    it('does not assume overheating for FMI 11 on a temperature sensor', () => {
      expect(describeSpn(175, 11)).toMatchObject({
        cause: expect.stringMatching(/rejects the signal/),
        minimumSeverity: 'info',
      });
    });
  });

  describe('safety', () => {
    it.each([
      ['brake air', 1087, 2, /Chock the wheels/],
      ['spring brakes', 1087, 1, /spring brakes/],
      ['brake accumulators', 2580, 2, /accumulators/],
      ['air suspension', 1727, 2, /Support the frame/],
      ['hot coolant', 111, 2, /cool before/],
      ['the fan', 1639, 4, /Stop the engine/],
      ['rail pressure', 157, 12, /release the high pressure/],
      ['hydraulics', 1762, 2, /Lower the equipment/],
      ['the PTO', 2910, 5, /PTO shaft/],
      ['the accelerator', 91, 5, /Park safely/],
      ['unplugging a live control unit', 629, 5, /ignition off/],
      ['the starter', 677, 5, /neutral/],
    ])('warns about %s in the first check', (_hazard, spn, fmi, expectedCheck) => {
      expect(describeSpn(spn, fmi)?.checkFirst[0]).toMatch(expectedCheck);
    });

    it('warns about rail pressure before swapping an injector', () => {
      expect(describeSpn(651, 7)?.alternatives[0]?.checkFirst[0]).toMatch(/release the high pressure/);
    });

    it('adds no precaution to entering a trim code', () => {
      expect(describeSpn(658, 13)?.checkFirst[0]).toMatch(/^Compare/);
    });

    it('adds no precaution to a network test', () => {
      expect(describeSpn(1087, 9)?.checkFirst[0]).toMatch(/^Scan/);
    });

    it.each([3, 9, 19, 25])('gives no hands-on test for a high-voltage code with FMI %i', (fmi) => {
      expect(describeSpn(17096, fmi)?.checkFirst.join(' ')).toMatch(/do not touch orange cables/);
    });

    it('does not ask to depressurise the A/C system', () => {
      expect(JSON.stringify(describeSpn(2609, 2))).not.toMatch(/depressurised/);
    });

    it('places each parked regeneration outdoors', () => {
      const checks = COMPONENTS.flatMap(({ faults }) => faults.flatMap(({ en }) => en));

      expect(checks.filter((check) => /parked regeneration(?! outdoors)/.test(check))).toEqual([]);
    });
  });

  it('rates a failed stop lamp higher than a failed information lamp', () => {
    expect([describeSpn(623, 5)?.severity, describeSpn(5097, 5)?.severity]).toEqual(['medium', 'low']);
  });
});

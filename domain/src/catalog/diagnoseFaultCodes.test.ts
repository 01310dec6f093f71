import { type FaultCode } from '../faultCode/types';
import { diagnoseFaultCodes } from './diagnoseFaultCodes';

const buildCode = (spn: number, fmi: number): FaultCode => ({ kind: 'j1939', spn, fmi });
const diagnosePairs = (...pairs: [spn: number, fmi: number][]) =>
  diagnoseFaultCodes(
    pairs.map(([spn, fmi]) => buildCode(spn, fmi)),
    'en',
  );

describe('diagnoseFaultCodes', () => {
  it('orders describedCodes by descending severity', () => {
    const { describedCodes } = diagnosePairs([96, 3], [3226, 2], [100, 1]);

    expect(describedCodes.map(({ code }) => code)).toEqual([
      buildCode(100, 1),
      buildCode(3226, 2),
      buildCode(96, 3),
    ]);
  });

  it('returns the highest severity and minimumSeverity', () => {
    expect(diagnosePairs([96, 3], [100, 1])).toMatchObject({
      severity: 'critical',
      minimumSeverity: 'critical',
    });
  });

  it('returns codes that are not in the catalog as unknownCodes', () => {
    expect(diagnosePairs([520372, 16], [96, 3]).unknownCodes).toEqual([buildCode(520372, 16)]);
  });

  it('returns an empty diagnosis for no codes', () => {
    expect(diagnosePairs()).toEqual({
      describedCodes: [],
      unknownCodes: [],
      sharedCause: null,
      severity: 'info',
      minimumSeverity: 'info',
    });
  });

  describe('sharedCause', () => {
    it('is the bus for FMI 9 on several parts', () => {
      expect(diagnosePairs([563, 9], [84, 9]).sharedCause?.cause).toMatch(/One CAN bus fault/);
    });

    it('is the aftertreatment supply for FMI 9 on its sensors only', () => {
      expect(diagnosePairs([3216, 9], [1761, 9], [3364, 9]).sharedCause?.cause).toMatch(/aftertreatment/);
    });

    it('is the tank unit for FMI 9 on the DEF tank signals only', () => {
      expect(diagnosePairs([1761, 9], [3031, 9], [3364, 9]).sharedCause?.cause).toMatch(
        /unit in the DEF tank/,
      );
    });

    it('is low supply voltage in preference to the bus', () => {
      expect(diagnosePairs([563, 9], [3226, 9], [168, 18]).sharedCause?.cause).toMatch(/Low supply voltage/);
    });

    it('is the 5 V supply for a supply code with a sensor circuit code', () => {
      expect(diagnosePairs([102, 4], [3509, 4]).sharedCause?.cause).toMatch(/5 V supply/);
    });

    it('is coolant loss for a low level with overheating', () => {
      expect(diagnosePairs([110, 0], [111, 1]).sharedCause?.cause).toMatch(/Coolant loss/);
    });

    it('is overheated oil for low oil pressure with overheating', () => {
      expect(diagnosePairs([100, 1], [110, 16]).sharedCause?.cause).toMatch(/Overheated/);
    });

    it('is the fault that triggered a derate', () => {
      expect(diagnosePairs([5246, 0], [1569, 31], [3362, 31]).sharedCause?.cause).toMatch(
        /DEF pump.*derate follows/,
      );
    });

    it('is the fault that triggered a shutdown', () => {
      expect(diagnosePairs([1110, 31], [100, 1]).sharedCause?.cause).toMatch(/oil.*shutdown follows/);
    });

    it('is the injector harness for circuit codes on several cylinders', () => {
      expect(diagnosePairs([651, 5], [652, 5], [653, 5]).sharedCause?.cause).toMatch(
        /injector harness.*several cylinders$/,
      );
    });

    it('does not attribute a shorted wheel sensor to low supply voltage', () => {
      expect(diagnosePairs([168, 18], [789, 4]).sharedCause).toBeNull();
    });

    it('does not attribute a two-wire sensor to the 5 V supply', () => {
      expect(diagnosePairs([3509, 4], [110, 3]).sharedCause).toBeNull();
    });

    it('does not attribute a derate to the starter relay', () => {
      expect(diagnosePairs([1569, 31], [677, 5]).sharedCause).toBeNull();
    });

    it('does not attribute an SCR derate to the particulate filter', () => {
      expect(diagnosePairs([5246, 0], [3251, 16]).sharedCause).toBeNull();
    });

    it('does not attribute a derate to an undefined pair', () => {
      expect(diagnosePairs([1569, 31], [4364, 3]).sharedCause).toBeNull();
    });

    it('does not attribute a shutdown to the accelerator', () => {
      expect(diagnosePairs([1110, 31], [91, 3]).sharedCause).toBeNull();
    });

    it('is null for unrelated codes', () => {
      expect(diagnosePairs([96, 3], [789, 1]).sharedCause).toBeNull();
    });

    it('is null for two FMIs of one SPN', () => {
      expect(diagnosePairs([1761, 9], [1761, 19]).sharedCause).toBeNull();
    });

    it('does not count a silent tyre sensor as a bus fault', () => {
      expect(diagnosePairs([929, 9], [563, 9]).sharedCause).toBeNull();
    });

    it('does not attribute a derate to a low-severity fault', () => {
      expect(diagnosePairs([1569, 31], [96, 3]).sharedCause).toBeNull();
    });

    it('does not attribute an emission derate to an engine fault', () => {
      expect(diagnosePairs([5246, 0], [100, 3]).sharedCause).toBeNull();
    });

    it('does not attribute a shutdown to a sensor fault', () => {
      expect(diagnosePairs([1110, 31], [102, 2]).sharedCause).toBeNull();
    });

    it('is null if a bus fault would hide low oil pressure', () => {
      expect(diagnosePairs([563, 9], [84, 9], [100, 1]).sharedCause).toBeNull();
    });

    it('is null if a derate would hide low brake air pressure', () => {
      expect(diagnosePairs([1569, 31], [3362, 31], [1087, 1]).sharedCause).toBeNull();
    });
  });
});

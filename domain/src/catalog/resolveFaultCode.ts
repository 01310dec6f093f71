import { type FaultCode, type J1587FaultCode } from '../faultCode/types';
import { getJ1939Fmi } from './failureModes';
import { getEquivalentSpn, getMidName } from './j1587';
import { COMPONENTS } from './systems';
import { type ResolvedFaultCode } from './types';

type CatalogEntry = Omit<ResolvedFaultCode, 'fmi'>;

let entriesBySpn: Map<number, CatalogEntry> | undefined;

/** Builds the index on first use, which keeps it out of application start-up. */
function findEntry(spn: number): CatalogEntry | undefined {
  entriesBySpn ??= new Map(
    COMPONENTS.flatMap((component) =>
      component.names.map(
        ([key, en, da, position]) => [key, { spn: key, name: { en, da }, position, component }] as const,
      ),
    ),
  );
  return entriesBySpn.get(spn);
}

function findJ1587Entry(code: J1587FaultCode): CatalogEntry | undefined {
  const spn = getEquivalentSpn(code);
  const entry = spn === undefined ? undefined : findEntry(spn);
  const midName = getMidName(code.mid);
  if (entry === undefined || midName === undefined) return entry;
  return {
    ...entry,
    name: { en: `${entry.name.en} (${midName.en})`, da: `${entry.name.da} (${midName.da})` },
  };
}

/** Returns the catalog entry for `code`, or `null` if there is none. */
export function resolveFaultCode(code: FaultCode): ResolvedFaultCode | null {
  if (code.kind === 'manufacturer') return null;
  const entry = code.kind === 'j1939' ? findEntry(code.spn) : findJ1587Entry(code);
  return entry === undefined ? null : { ...entry, fmi: getJ1939Fmi(code) };
}

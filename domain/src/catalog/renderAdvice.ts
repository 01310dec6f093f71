import { type Language, type Localized } from '../common/language';
import { needsPrecaution, UNDEFINED_PAIR } from './selectTemplates';
import { type AdviceTemplate, type FaultAdvice, type HarnessLocation, type ResolvedFaultCode } from './types';

const INSPECTIONS: Record<HarnessLocation, Localized<string>> = {
  engine: {
    en: 'With the ignition off, unplug {part}. Look for oil in the plug and wires chafed on engine brackets.',
    da: 'Slå tændingen fra, og træk stikket til {part}. Se efter olie i stikket og ledninger, der har gnavet mod motorens beslag.',
  },
  exhaust: {
    en: 'Let the exhaust cool and unplug {part}. Look for water, green pins and melted wires.',
    da: 'Lad udstødningen køle af, og træk stikket til {part}. Se efter vand, irrede ben og smeltede ledninger.',
  },
  def: {
    en: 'With the ignition off, unplug {part}. Look for white DEF crystals and green pins.',
    da: 'Slå tændingen fra, og træk stikket til {part}. Se efter hvide AdBlue-krystaller og irrede ben.',
  },
  gearbox: {
    en: 'Open the plug for {part}. Look for oil, water and wires pinched against the housing.',
    da: 'Åbn stikket til {part}. Se efter olie, vand og ledninger i klemme mod huset.',
  },
  axle: {
    en: 'Follow the cable from {part} to the frame. Look for breaks where it flexes and water in the plug.',
    da: 'Følg kablet fra {part} til rammen. Se efter brud, hvor det bøjer, og vand i stikket.',
  },
  chassis: {
    en: 'With the ignition off, unplug {part}. Look for water, green pins and wires chafed on the frame.',
    da: 'Slå tændingen fra, og træk stikket til {part}. Se efter vand, irrede ben og ledninger, der har gnavet mod rammen.',
  },
  cab: {
    en: 'Check that the plug for {part} is latched and dry, and that no wire is pinched behind the trim.',
    da: 'Kontrollér, at stikket til {part} er låst og tørt, og at ingen ledning er i klemme bag beklædningen.',
  },
};

/** Returns `template` in `language` with its placeholders replaced for the component of `code`. */
export function renderAdvice(
  template: AdviceTemplate,
  code: ResolvedFaultCode,
  language: Language,
): FaultAdvice {
  const { component, position } = code;
  const renderSentence = (sentence: string): string => {
    const text = sentence
      .replace('{inspection}', INSPECTIONS[component.location][language])
      .replace('{part}', component.part[language]);
    return text.charAt(0).toUpperCase() + text.slice(1);
  };
  const [cause, ...checks] = template[language];
  const positionSuffix =
    position === undefined || template === UNDEFINED_PAIR ? '' : ` (${position[language]})`;
  const precautions =
    component.precaution && needsPrecaution(template, code) ? [component.precaution[language]] : [];
  return {
    cause: renderSentence(cause) + positionSuffix,
    checkFirst: [...precautions, ...checks.map(renderSentence)],
  };
}

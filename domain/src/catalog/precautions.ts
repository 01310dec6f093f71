import { type Localized } from '../common/language';

/** The first check of a standard test on a component that can injure. */
export const PRECAUTIONS = {
  accelerator: {
    en: 'Park safely: the engine may stay at idle or respond unevenly.',
    da: 'Parkér sikkert: motoren kan blive i tomgang eller reagere ujævnt.',
  },
  airBrake: {
    en: 'Chock the wheels. Drain the air before loosening a sensor, valve or pipe.',
    da: 'Sæt stopklodser ved hjulene. Tøm luften af, før en føler, en ventil eller et rør løsnes.',
  },
  airSuspension: {
    en: 'Support the frame first: it drops when a bellows loses air.',
    da: 'Understøt først rammen: den synker, når en bælg mister luft.',
  },
  coolant: {
    en: 'Let the engine cool before opening the cap or loosening a part: hot coolant scalds.',
    da: 'Lad motoren køle af, før dækslet åbnes eller en del løsnes: varm kølervæske skolder.',
  },
  fan: {
    en: 'Stop the engine before reaching near the fan or belt: the fan engages without warning.',
    da: 'Stop motoren, før du arbejder ved ventilator eller rem: ventilatoren kobler til uden varsel.',
  },
  fuelRail: {
    en: 'Stop the engine and release the high pressure by the maker’s method before loosening any part.',
    da: 'Stop motoren, og tag højtrykket af efter producentens metode, før noget løsnes.',
  },
  gas: {
    en: 'Ventilate, and close the gas supply before loosening any part.',
    da: 'Luft ud, og luk for gassen, før noget løsnes.',
  },
  hydraulics: {
    en: 'Lower the equipment. Release the pressure, in accumulators too, before loosening any part.',
    da: 'Sænk redskabet. Tag trykket af, også i akkumulatorer, før noget løsnes.',
  },
  hydraulicBrake: {
    en: 'Chock the wheels. Discharge the brake accumulators before loosening any part.',
    da: 'Sæt stopklodser ved hjulene. Tag trykket af bremseakkumulatorerne, før noget løsnes.',
  },
  pto: {
    en: 'Stop the engine and take off the PTO shaft before testing.',
    da: 'Stop motoren, og tag kraftoverføringsakslen af før testen.',
  },
  refrigerant: {
    en: 'Leave unscrewing the sensor to a certified technician: refrigerant can escape.',
    da: 'Lad en certificeret tekniker skrue føleren ud: der kan slippe kølemiddel ud.',
  },
  starter: {
    en: 'Select neutral and apply the parking brake: the engine may crank during the test.',
    da: 'Sæt i frigear, og træk parkeringsbremsen: starteren kan gå i gang under testen.',
  },
} satisfies Record<string, Localized<string>>;

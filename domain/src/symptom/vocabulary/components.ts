import { type Localized } from '../../common/language';

export const COMPONENT_TERMS: Record<string, Localized<string>> = {
  engine: { en: 'engine, motor', da: 'motor, dieselmotor' },
  exhaust: {
    en: 'exhaust, tailpipe, stack, manifold, silencer, muffler',
    da: 'udstødning, udstødningsmanifold, manifold, potte, lydpotte, flexrør',
  },
  oil: {
    en: 'oil, lube, sump, dipstick, oil under, oil on ground, oil on floor',
    da: 'olie, bundkar, oliepind, målepind, olie under, olie på gulv, olie på jord, brænde olie',
  },
  turbo: {
    en: 'turbo, turbocharger, boost, intercooler',
    da: 'turbolader, ladetryk, ladeluft, ladeluftkøler',
  },
  belt: {
    en: 'belt, fanbelt, fan belt, tensioner, pulley',
    da: 'rem, kilerem, multirem, ribberem, generatorrem, remstrammer, remskive',
  },
  throttle: {
    en: 'throttle, accelerator, gas pedal, throttle pedal, accelerator pedal, rev up',
    da: 'speeder, gaspedal, speederpedal, håndgas, tage gas, tage imod gas, give gas',
  },
  blowby: {
    en: 'blowby, blow by, breather, crankcase',
    da: 'krumtaphus, krumtaphustryk, krumtaphusudluftning, ånderør',
  },
  engineBrake: {
    en: 'jake, jake brake, engine brake, exhaust brake, veb',
    da: 'motorbremse, udstødningsbremse',
  },
  coolant: {
    en: 'coolant, antifreeze, radiator, rad, header tank, expansion tank, water pump, cooling system',
    da: 'kølervæske, kølevæske, kølervand, kølevand, køler, ekspansionsbeholder, vandpumpe, kølesystem, frostvæske',
  },
  frostProtection: { en: 'frost protection, freezing point', da: 'frostsikring, frysepunkt' },
  headGasket: { en: 'head gasket, headgasket', da: 'toppakning' },
  fan: { en: 'fan, viscous', da: 'blæser, ventilator, visco, viskokobling' },
  fuel: { en: 'fuel, diesel, derv, injector', da: 'brændstof, diesel, solar, dyse, indsprøjtning' },
  petrol: {
    en: 'petrol, gasoline, misfuel, misfuelled, wrong fuel, unleaded, adblue in diesel, adblue in fuel, diesel in adblue',
    da: 'benzin, fejltanket, fejltankning, forkert brændstof, adblue i diesel, adblue i dieseltank, diesel i adblue',
  },
  dpf: { en: 'dpf, particulate, soot', da: 'partikelfilter, sodfilter, sod' },
  regen: {
    en: 'regen, regenerate, regeneration, burn off',
    da: 'regenerere, regenerering, afbrænding, brænde af',
  },
  adblue: { en: 'adblue, ad blue, def, urea, scr, nox', da: 'adblue, urea' },
  egr: { en: 'egr', da: 'egr, egrventil' },
  brake: {
    en: 'brake, caliper, calliper, pad, disc, rotor, drum, lining, anchors, break',
    da: 'bremse, bremsning, opbremsning, nedbremsning, kaliber, bremsekaliber, klods, bremseklods, bremseskive, bremsetromle, belægning',
  },
  lining: {
    en: 'pad, disc, rotor, drum, lining',
    da: 'klods, bremseklods, bremseskive, bremsetromle, belægning, bremsebelægning',
  },
  parkBrake: {
    en: 'handbrake, hand brake, park brake, parking brake, spring brake, maxi',
    da: 'håndbremse, parkeringsbremse, p bremse, fjederbremse',
  },
  pedal: { en: 'pedal', da: 'pedal' },
  abs: { en: 'abs, ebs, esp, antilock, anti lock', da: 'abs, ebs, blokeringsfri' },
  retarder: { en: 'retarder, intarder', da: 'retarder' },
  air: { en: 'air, air tank, get air, air up', da: 'luft, trykluft, lufttank, luftbeholder, få luft' },
  compressor: { en: 'compressor', da: 'kompressor' },
  dryer: {
    en: 'dryer, drier, air dryer, air tank, wet tank, purge',
    da: 'lufttørrer, tørrefilter, lufttank, luftbeholder',
  },
  steering: {
    en: 'steer, steering, steering wheel, power steering, track rod, tie rod, drag link',
    da: 'styring, styre, styretøj, rat, servo, servostyring, styrehus, styrekugle, sporstang, styrestang',
  },
  wheel: { en: 'wheel, rim, front end', da: 'hjul, fælg, forhjul, baghjul, forvogn' },
  hub: { en: 'hub, bearing, wheel bearing, wheel end, wheel seal', da: 'nav, leje, hjulleje, hjulnav' },
  wheelNut: { en: 'nut, lug, stud, wheel bolt', da: 'møtrik, hjulbolt, hjulmøtrik' },
  tyre: { en: 'tyre, tire, tread, sidewall', da: 'dæk, slidbane, mønsterdybde, fordæk, bagdæk' },
  suspension: {
    en: 'suspension, airbag, air bag, bellows, ecas, ride height, air suspension, air spring, sit low, sitting low, sit down',
    da: 'affjedring, luftaffjedring, luftbælg, bælg, luftpude, kørehøjde, niveauregulering, undervogn, står skævt, står lavt, hænger skævt, hænger i side',
  },
  spring: {
    en: 'spring, leaf spring, shock, damper, bush, shock absorber',
    da: 'fjeder, bladfjeder, støddæmper, krængningsstabilisator',
  },
  clutch: { en: 'clutch', da: 'kobling, koble ud' },
  gearbox: {
    en: 'gear, gearbox, transmission, trans, tranny, shift, ishift, i shift, opticruise, powershift, tipmatic, astronic, amt, neutral',
    da: 'gear, gearkasse, kasse, gearskift, skifte gear, frigear, automatgear, bakgear',
  },
  propshaft: {
    en: 'propshaft, prop shaft, driveshaft, drive shaft, driveline, u joint, universal joint',
    da: 'kardan, kardanaksel, kardankryds, mellemaksel',
  },
  axle: { en: 'axle, diff, differential', da: 'aksel, bagtøj, differentiale, bagaksel, foraksel' },
  diffLock: {
    en: 'difflock, diff lock, differential lock, 4wd, awd, mfwd, four wheel drive',
    da: 'spærre, differentialespærre, firehjulstræk, forhjulstræk',
  },
  hydrostat: {
    en: 'cvt, vario, ivt, hydrostat, hydrostatic, shuttle',
    da: 'trinløs, vendegear, fremdrift, hydrostatisk',
  },
  battery: { en: 'battery, batteries, batt', da: 'batteri, akkumulator, strøm' },
  alternator: {
    en: 'alternator, charge, charging',
    da: 'generator, lade, ladning, opladning, ladelampe, ladespænding, ladestrøm, dynamo',
  },
  voltage: { en: 'voltage, volt', da: 'spænding' },
  lights: {
    en: 'lights, headlight, headlamp, bulb, indicator, tail light, brake light, beam, flasher, taillight, marker light, marker lamp, side marker, light not working, light out',
    da: 'lys, lygte, forlygte, baglygte, baglys, blinklys, bremselys, stoplys, nærlys, fjernlys, pære, markeringslys, lyser ikke',
  },
  dash: {
    en: 'dash, dashboard, cluster, instrument, gauges, display, canbus, can bus',
    da: 'instrumentbræt, instrumentpanel, instrumentbord, skærm',
  },
  fuse: { en: 'fuse, short circuit, shorting', da: 'sikring, kortslutning, kortslutte' },
  wiring: {
    en: 'wire, wiring, loom, harness, cable, electrical, electrics, plastic',
    da: 'ledning, ledningsnet, kabel, elektrisk, plastik',
  },
  wiper: { en: 'wiper, washer', da: 'visker, vinduesvisker, sprinkler' },
  tachograph: { en: 'tachograph, tacho, speedo, speedometer', da: 'takograf, fartskriver, speedometer' },
  checkEngine: {
    en: 'check engine, engine light, engine lamp, engine warning, engine management, eml, cel',
    da: 'motorlampe, motorfejllampe, motoradvarsel, motorkontrollampe',
  },
  aircon: {
    en: 'aircon, air con, ac, a c, air conditioning, air conditioner, climate',
    da: 'aircondition, klima, klimaanlæg',
  },
  heater: { en: 'heater, heating, demister', da: 'varmeapparat, kabinevarme, varmeanlæg' },
  auxHeater: {
    en: 'webasto, eberspacher, eberspächer, night heater, bunk heater, diesel heater, parking heater, auxiliary heater',
    da: 'oliefyr, fyr, dieselfyr, kabinefyr, parkeringsvarmer',
  },
  cab: { en: 'cab, cabin', da: 'kabine, førerhus' },
  trailer: {
    en: 'trailer, semitrailer, dolly',
    da: 'trailer, sættevogn, anhænger, hænger bagpå, påhængsvogn, kærre, hængeren, vogntog',
  },
  fifthWheel: {
    en: 'fifth wheel, 5th wheel, kingpin, king pin, drawbar, towing eye',
    da: 'skammel, drejeskammel, sættevognsskammel, kongetap, kongebolt, kongeboltens, trækstang, trækøje, skamle',
  },
  liftAxle: {
    en: 'lift axle, tag axle, lifting axle, midlift, pusher',
    da: 'løfteaksel, liftaksel, bogielift, bogie, boggie',
  },
  tailLift: {
    en: 'taillift, tail lift, liftgate, lift gate, tailgate, zepro, dhollandia',
    da: 'bagsmæklift, læssebagsmæk, bagsmæk, liften, læsselift',
  },
  reefer: {
    en: 'reefer, fridge, refrigeration, thermo king, thermoking',
    da: 'kølemaskine, køletrailer, køleaggregat, køleanlæg, kølebil',
  },
  tipper: { en: 'tipper, tip, tipping, dump body, hoist, tilt', da: 'tip, tippelad, tipvogn, vippe' },
  landingLeg: { en: 'landing leg, landing gear, legs', da: 'støtteben' },
  bus: { en: 'bus, coach, passenger', da: 'bus, bybus, turistbus, passager' },
  door: { en: 'door', da: 'dør, fordør, bagdør, midterdør' },
  kneeling: { en: 'kneel', da: 'knæle, knæling, knælefunktion' },
  ramp: { en: 'ramp, wheelchair', da: 'rampe, kørestol, kørestolsrampe, kørestolslift' },
  haltBrake: {
    en: 'halt brake, door brake, bus stop brake, door interlock',
    da: 'holdebremse, stoppestedsbremse, dørbremse',
  },
  highVoltage: {
    en: 'high voltage, hv, isolation, insulation, traction battery, electric bus, electric truck, ev, electric vehicle',
    da: 'højvolt, højspænding, isolationsfejl, elbus, ellastbil, højvoltsfejl',
  },
  gas: {
    en: 'cng, lng, biogas, natural gas, gas smell, smell gas, gas leak',
    da: 'biogas, naturgas, gaslugt, gasbus, gasudslip, lugte af gas',
  },
  hydraulics: {
    en: 'hydraulic, hyd, hydro, water in hydraulic',
    da: 'hydraulik, hydraulisk, vand i hydraulikolie',
  },
  boom: {
    en: 'boom, arm, dipper, stick, bucket, ram, cylinder, crane, mast, front loader, forks, loader',
    da: 'bom, arm, gravearm, skovl, cylinder, stempel, kran, frontlæsser, læsser, gafler',
  },
  hose: { en: 'hose, pipe, line', da: 'slange, rør' },
  pump: { en: 'pump', da: 'pumpe' },
  pto: { en: 'pto, power take off', da: 'pto, kraftudtag, kraftoverføring, kraftoverføringsaksel' },
  hitch: {
    en: 'hitch, linkage, three point, 3 point, lift arms, link arms',
    da: 'trepunkt, trepunktsophæng, liftarm, baglift, frontlift, liften, trepunktslift',
  },
  spoolValve: {
    en: 'spool, scv, remote, remotes, aux, auxiliary',
    da: 'olieudtag, hydraulikudtag, udtag, lynkobling',
  },
  tractor: { en: 'tractor, plough, plow, implement', da: 'traktor, plov, redskab' },
  baler: {
    en: 'baler, bale, knotter, knot, twine',
    da: 'presser, ballepresser, balle, knytter, knude, garn',
  },
  combine: {
    en: 'combine, harvester, grain, threshing, header',
    da: 'mejetærsker, korn, kerne, tærskning, skærebord',
  },
  sprayer: { en: 'sprayer, nozzle, spray boom', da: 'marksprøjte, sprøjten, sprøjtebom' },
  guidance: { en: 'gps, rtk, autosteer, auto steer, autotrac, guidance', da: 'gps, autostyring' },
  excavator: {
    en: 'excavator, digger, dozer, backhoe',
    da: 'gravemaskine, graver, minigraver, rendegraver, gummiged',
  },
  track: { en: 'track, sprocket, idler', da: 'bælte, larvebånd, larvefod, gummibælte' },
  finalDrive: { en: 'final drive, travel motor, track motor', da: 'køremotor, slutdrev, bæltemotor' },
  swing: { en: 'swing, slew', da: 'sving, svinge, svingmotor, svingkrans, drejekrans, svingning' },
  breaker: { en: 'breaker, hammer, pecker', da: 'hydraulikhammer, betonhammer, hammer' },
  quickCoupler: {
    en: 'quick hitch, quickhitch, quick coupler, tiltrotator, rototilt',
    da: 'hurtigskift, hurtigskifte',
  },
  pin: { en: 'pin, bush, bushing', da: 'bolt, bøsning' },
  telehandler: {
    en: 'telehandler, overload, load moment, lmi',
    da: 'teleskoplæsser, overlast, lastmoment, overbelastning',
  },
  roller: { en: 'roller, compactor', da: 'vejtromle, tromle, valse, pladevibrator' },
};

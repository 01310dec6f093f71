import { type Localized } from '../../common/language';

export const CONDITION_TERMS: Record<string, Localized<string>> = {
  not: {
    en: 'not, no, wont, cant, cannot, doesnt, dont, isnt, arent, didnt, wouldnt, never, nothing, refuses, unable, fails, failed, without, stopped, wont fire, not fire, doesnt fire, light not working, light out',
    da: 'ikke, ik, ikk, ingen, intet, ingenting, aldrig, nægter, uden, umulig, umuligt, lyser ikke',
  },
  fault: {
    en: 'fault, faulty, error, problem, issue, trouble, broken, fail, failure, malfunction, playing up, acting up, knackered, inop, inoperative, gone, packed up, break down, broke down, breakdown, miss, wrong, dodgy, shot, blown up, buggered',
    da: 'fejl, problem, defekt, i stykker, svigt, drille, bøvl, strejke, kaput, ude af drift, stået af, gået, nedbrud, højvoltsfejl, isolationsfejl, galt, færdig, tosset',
  },
  warning: {
    en: 'warning, light, lamp, alarm, buzzer, beep, message, symbol, flash',
    da: 'advarsel, lampe, lyser, alarm, summer, bipper, melding, blinker',
  },
  low: {
    en: 'low, weak, poor, bad, lose, lost, loss, lack, drop, down on, reduced, little, barely, hardly, insufficient, zero, only, not enough, useless, rubbish, terrible, short of, ineffective, loosing, looses',
    da: 'lav, svag, dårlig, ringe, tabe, tab, miste, mangle, falde, nedsat, slap, sløj, næsten ikke, kun, for lidt, elendig, ubrugelig',
  },
  high: {
    en: 'high, rise, rose, climb, too much, excessive, increase, overfull, red, full',
    da: 'høj, stige, steget, for meget, stor, rød, fuld, vokse',
  },
  belowLimit: { en: 'below limit, below minimum, under minimum', da: 'under grænsen, under minimum' },
  aboveLimit: { en: 'above limit, above maximum, over limit', da: 'over grænsen, over maksimum' },
  pressure: { en: 'pressure, psi, bar', da: 'tryk' },
  level: { en: 'level', da: 'niveau, stand, oliestand' },
  temperature: { en: 'temperature, temp', da: 'temperatur, temp, grader' },
  start: {
    en: 'start, fire up, fires up, restart, wont fire, not fire, doesnt fire, fires, firing',
    da: 'start, gå i gang, komme i gang, springe i gang',
  },
  noStart: { en: 'nonstarter, non starter', da: 'startproblem, startvanskelighed' },
  crank: {
    en: 'crank, turn over, starter motor, spin over',
    da: 'tørne, dreje rundt, køre rundt, startmotor, selvstarter, starteren',
  },
  click: { en: 'click', da: 'klik' },
  dead: {
    en: 'dead, flat, blank, dark, drain, discharge',
    da: 'død, flad, afladet, aflade, dræne, mørk, stå stille',
  },
  hard: {
    en: 'hard, difficult, heavy, stiff, struggle, reluctant, ages, tight',
    da: 'svær, tung, stram, hård, træg, besvær, længe',
  },
  slow: {
    en: 'slow, sluggish, lazy, takes long, forever, delay, takes minutes, long time, takes while',
    da: 'langsom, sløv, lang tid, forsinket, doven, minutter om, evighed',
  },
  stall: {
    en: 'stall, die, dies, dying, cut out, cut off, shut down, shut off, conk, trip out, drop out, stop running, stops running, engine stops, switches itself off, died',
    da: 'gå ud, gik ud, gå i stå, gik i stå, gået i stå, gået ud, motorstop, sætte ud, stopper pludselig, dør ud, motoren dør, den dør, falde ud, slå fra, stopper, motoren stopper, slukker af sig selv, motoren slukker',
  },
  power: {
    en: 'power, torque, performance, grunt, acceleration',
    da: 'kraft, kræfter, trækkraft, effekt, ydelse, power',
  },
  limp: {
    en: 'limp, derate, gutless, underpowered, no guts',
    da: 'nødprogram, nødkørsel, nøddrift, kraftløs, momentbegrænsning',
  },
  hill: { en: 'hill, uphill, load, incline, slope, grade', da: 'bakke, læs, belastning, stigning' },
  rough: {
    en: 'rough, uneven, unevenly, lumpy, hunt, surge, erratic, unstable, irregular',
    da: 'ujævn, urolig, ustabil, uregelmæssig, uren, skævt slidt',
  },
  misfire: {
    en: 'misfire, missing on, splutter, sputter, cough',
    da: 'fejltænding, udsætter, hoste, sætter ud på',
  },
  idle: { en: 'idle, tickover, tick over, rpm, rev, run', da: 'tomgang, omdrejning, gang' },
  jerk: {
    en: 'jerk, judder, snatch, grab, stutter, jolt, chatter, kangaroo',
    da: 'ryk, hak, hug, nap, hoppe',
  },
  runaway: {
    en: 'runaway, run away, revs by itself, revving on its own, overspeed',
    da: 'løbsk, løbe løbsk',
  },
  noise: { en: 'noise, noisy, sound, loud, racket', da: 'støj, lyd, mislyd, larm' },
  knock: {
    en: 'knock, clunk, bang, rattle, tap, clatter, thump, tick, clonk, knocking, clank, clack',
    da: 'banke, bankelyd, dunke, klonk, klapre, rasle, slå, tikke, skramle, smæld, klonke, klokke, bankning',
  },
  squeal: { en: 'squeal, squeak, screech, chirp', da: 'hvine, pibe, skrige, hyle, pive, knirke' },
  whine: {
    en: 'whine, whistle, howl, hum, drone, growl, rumble, siren, scream, groan',
    da: 'hyle, fløjte, hvine, brumme, synge, rumle, knurre',
  },
  grind: {
    en: 'grind, crunch, scrape, metal on metal, grate',
    da: 'skrabe, knase, skratte, skurre, kradse, jern mod jern',
  },
  hiss: { en: 'hiss, blow', da: 'hvæse, suse, puste, fise, blæse ud' },
  vibration: {
    en: 'vibrate, vibration, shake, shudder, wobble, shimmy, pulsate, pulse',
    da: 'vibrere, vibration, ryste, rystelse, sitre, slingre, kast, pulsere, dirre',
  },
  smoke: { en: 'smoke, smoky', da: 'røg, ryge, ose, os fra' },
  steam: { en: 'steam', da: 'damp' },
  black: { en: 'black, sooty', da: 'sort' },
  white: { en: 'white, grey, gray', da: 'hvid, grå' },
  blue: { en: 'blue, bluish', da: 'blå, blålig' },
  smell: { en: 'smell, smelt, stink, odour, odor, fumes, reek', da: 'lugt, stinke, stank' },
  burnt: {
    en: 'burning, burnt, burned, melt, scorch, spark',
    da: 'brændt, sveden, svedet, smelte, branket, gnist',
  },
  fire: { en: 'fire, flame, ablaze, on fire', da: 'brand, ild, flamme, brænder, ildløs' },
  leak: {
    en: 'leak, leakage, leaky, drip, weep, seep, puddle, pour, piss, squirt, spraying, burst, wet, escape, all over, oil under, oil on ground, oil on floor, dribble, gush, spew, losing fluid',
    da: 'læk, lækage, utæt, utæthed, dryp, sive, svede, pisse, sprøjter, løbe ud, fosse, sprunget, våd, pyt, spild, olie under, olie på gulv, olie på jord, vælte ud, stå ud af, pible',
  },
  consume: {
    en: 'consume, consumption, use, drink, thirsty, economy, mpg, burns, eat, top up, topping up, disappear, using, used',
    da: 'forbrug, bruge, drikke, sluge, æde, tørstig, efterfylde, forsvinde, økonomi, brænde olie',
  },
  hot: { en: 'hot, warm, heat, glow', da: 'varm, varme, glohed, brandvarm, gloende, hed' },
  overheat: {
    en: 'overheat, over heat, boil, run hot',
    da: 'overophede, overophedning, koge, løbe varm, for varm',
  },
  cold: { en: 'cold, cool, winter, morning, lukewarm', da: 'kold, kulde, køle, vinter, morgen, lunken' },
  frost: {
    en: 'frost, freeze, frozen, froze, wax, gel, gelled, ice, minus, iced, icing',
    da: 'frost, fryse, frosset, frossen, paraffin, frostvejr, minusgrader',
  },
  water: { en: 'water, moisture, condensation', da: 'vand, fugt, kondens' },
  milky: {
    en: 'milky, mayo, mayonnaise, emulsion, creamy, sludge, water in hydraulic',
    da: 'mælket, mælkehvid, mayonnaise, emulsion, vand i hydraulikolie',
  },
  bubble: {
    en: 'bubble, foam, froth, pressurise, pressurize, overflow, cavitate, cavitation',
    da: 'boble, skum, overtryk, kavitation',
  },
  crystal: {
    en: 'crystal, crystallised, crystallized, crust, deposit',
    da: 'krystal, krystallisering, aflejring',
  },
  blocked: { en: 'blocked, clog, plugged, choked', da: 'stoppet, tilstoppet, blokeret, stoppe til' },
  empty: {
    en: 'ran out, run out, ran dry, run dry, empty, bleed, prime, airlock',
    da: 'løbet tør, kørt tør, løb tør, tom, udlufte',
  },
  frequent: {
    en: 'often, frequent, constant, always, all the time, keep, continuous, every',
    da: 'ofte, tit, hyppig, konstant, altid, hele tiden, blive ved, hver',
  },
  stuck: {
    en: 'stuck, stick on, sticking, sticks, seize, jam, bind, drag, lock, locked on, wont budge, stays on, stay in',
    da: 'fast, sidde fast, hænge, slæbe, låst, blokere, binde, sat sig, groet fast, rustet fast',
  },
  release: { en: 'release, come off, disengage, free', da: 'slippe, løsne, frigøre, udløse, slå fra' },
  engage: {
    en: 'engage, kick in, select, activate, latch, couple',
    da: 'indkoble, koble ind, koble til, slå til, aktivere, gå i indgreb, låse',
  },
  hold: { en: 'hold', da: 'holde' },
  roll: { en: 'roll', da: 'trille, rulle' },
  pull: { en: 'pull, veer, tug, dart, drift to, drift left, drift right', da: 'trække, hive' },
  side: {
    en: 'side, left, right, sideways, crooked, lean, lopsided, off line, circles, sit low, sitting low, sit down, drift left, drift right',
    da: 'side, venstre, højre, skæv, hælde, står skævt, står lavt, hænger skævt, hænger i side',
  },
  soft: { en: 'soft, spongy, floor', da: 'blød, svampet, i bund' },
  play: { en: 'play, loose, slack, slop, sloppy, wander, vague', da: 'slør, løs, vandre, slap, ratslør' },
  wear: {
    en: 'wear, worn, thin, bald, scrub, feather, cupping',
    da: 'slid, slidt, nedslidt, tynd, slide, savtak',
  },
  damage: {
    en: 'crack, snap, shear, bulge, cut, damage, split, missing, broke',
    da: 'revne, knække, bule, flænge, skade',
  },
  puncture: {
    en: 'puncture, blowout, blow out, flat tyre, flat tire',
    da: 'punktere, punktering, fladt dæk',
  },
  slip: { en: 'slip, slipping, slipped', da: 'glide, fedte, slure, smutte, skride' },
  jumpOut: {
    en: 'jump out, pop out, fall out, jump off, come off, came off, throw, thrown, derail, shed',
    da: 'springe ud, hoppe ud, hoppe af, ryge ud, ryge af, falde af, kørt af, afspore, smide, smed, kaste af, røg af, røg ud',
  },
  move: {
    en: 'move, drive, travel, forward, reverse',
    da: 'køre, flytte, bevæge, frem, bakke op, rykke sig',
  },
  lift: { en: 'lift, raise, go up, come up', da: 'løfte, hæve, lift, gå op, køre op, komme op' },
  sink: {
    en: 'sink, sank, creep, drift, sag, settle, drop, droop, bleed down, leak down, go down, lower',
    da: 'synke, sank, sunket, sænke, sive ned, falde ned, sakke, krybe, gå ned',
  },
  build: {
    en: 'build, fill, pump up, get air, air up',
    da: 'opbygge, bygge op, pumpe op, fylde, opbygning, få luft',
  },
  open: { en: 'open, close, shut, reopen', da: 'åbne, lukke' },
  flicker: { en: 'flicker, dim, intermittent, flickering', da: 'flimre, blafre, periodisk' },
  blown: {
    en: 'blow, blown, blew, pop, trip, short circuit, shorting',
    da: 'springe, sprang, sprunget, ryge, brænde over, kortslutning, kortslutte, røg',
  },
  overnight: {
    en: 'overnight, night, weekend, standing, parked',
    da: 'nat, natten over, weekend, stilstand, parkeret',
  },
  speed: { en: 'speed, motorway, highway, mph, kph, kmh, km h', da: 'fart, hastighed, motorvej, km t' },
  bump: { en: 'bump, pothole', da: 'bump, ujævnhed, hul' },
  sway: { en: 'sway, snake, fishtail, crab, dog track', da: 'slingre, svaje, sejle' },
  countdown: { en: 'countdown, inducement, quality', da: 'nedtælling, kvalitet' },
  coolantInOil: {
    en: 'oil in coolant, coolant in oil, water in oil, oil in water, oil in radiator, oil in expansion, oil in header, coolant in sump',
    da: 'olie i kølervæske, olie i kølevæske, olie i kølervand, olie i kølevand, olie i køler, olie i ekspansionsbeholder, vand i olie, vand i motorolie, kølervæske i olie, kølevæske i olie, kølervand i olie, kølervæske i motorolie',
  },
  fuelInOil: {
    en: 'diesel in oil, fuel in oil, diesel in sump, making oil, dilution',
    da: 'diesel i olie, diesel i motorolie, brændstof i olie, oliefortynding',
  },
  mixed: { en: 'mix', da: 'blandet, blande' },
  normal: {
    en: 'fine, ok, okay, good, alright, is normal, are normal',
    da: 'fin, ok, okay, i orden, godt nok, er normal',
  },
  key: { en: 'key, ignition', da: 'nøgle, tænding, startnøgle' },
  wander: { en: 'wander, all over road', da: 'vandre, sejle rundt, sporfølsom' },
};

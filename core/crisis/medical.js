import {
  ALCOHOL,
  BE,
  CANNOT,
  DEPRESSANTS,
  DRUGS,
  ENDS,
  OWN,
  PERSON,
  PILLS,
  THEM,
} from './wordClasses.js';

/** @import { Rule } from './wordClasses.js' */

const TOOK = '(took | taken | swallowed | downed | popped | ate | necked | had)';
const USED = `(${DRUGS} | used | using | shot up | injected | snorted | smoked | took | taken | drank
  | drunk | ${ALCOHOL} | mixed | relapsed | dose | hit | bottle | bottles | bag | line | lines)`;
const BLUE = '(blue | grey | purple | bluish | blueish | ashen)';

const OVERDOSE = [
  'overdose | overdosed | overdosing | over (dose | dosed | dosing) | alcohol poisoning',
  `${TOOK} (way | far | a bit)? too (many | much) (${ENDS} | of (it | them | that) | ~3 ${DRUGS})
    | (shot | injected | snorted | did | used) (up)? (way | far)? too much ~2 ${DRUGS}`,
  `${TOOK} (like | about | around | over)? (MANY (?! mg | milligrams | ml | days | minutes | hours | months | weeks | years) | a (handful | fistful | bunch | load | ton) | handfuls | loads
    | (a | the | an | ${OWN}) (whole | entire | full) | (half)? a (bottle | box | packet | pack | strip) of | SOME (boxes | packets | packs | strips | bottles) | a (weeks | months) worth) ~4 ${PILLS}
    | (swallowed | downed | necked) (all ~3 ${PILLS} | them all | the lot | bleach | antifreeze) | drank (some)? (bleach | antifreeze)
    | (took | taken) (all | the rest | every) ~4 ${PILLS} (at once | in one go | i (had | have | could) | with ~3 ${ALCOHOL})
    | (took | taken) (all | the rest of) (of)? (${OWN} | the) ~1 (pills | tablets | painkillers) ${ENDS} | (took | taken | swallowed) the (whole | entire) (bottle | box | packet | pack | strip)`,
  `(gave | given | giving | used | hit | administered | sprayed) ~3 naloxone (${ENDS} | on | twice) | naloxone ~2 not (work+ | help+) | (had to | i) naloxone ${THEM} | naloxone ~2 (wearing | wore) off`,
  [
    `empty ~2 (bottle | bottles | packet | packets | packs | box | boxes | strips)`,
    PILLS,
    `found | next to | beside`,
  ],
];

/** Signs that are an emergency whatever caused them. */
const DANGER_SIGNS = [
  `(not | stop+ | barely | hardly) breathing | breathing ~3 (shallow | slow | slowed | slowing | stopped | stops | stopping | irregular | weird | funny | strange | ragged)
    | (shallow | irregular) (breathing | breaths) | (no | not (find | feel | get) (a | ${OWN}) | barely ~1 a | weak | faint) pulse | (doing | giving ~1 | started) cpr
    | not (tell | know | sure | think) ~3 (is | are) breathing | gasping for (air | breath) | death rattle`,
  `(lips | face | skin | fingertips | fingers | fingernails) ~3 ${BLUE} | ${BLUE} (lips | around the (lips | mouth) | fingertips)
    | ${PERSON} ~2 (turn+ | going | gone | went) ${BLUE} | (turning | going) blue`,
  `unresponsive | unconscious ${ENDS} | ${BE} unconscious | found ~3 unconscious | not conscious ${ENDS} | (losing | lost | in and out of) consciousness | (gone | went) limp
    | (foam+ | froth+) (at | from) (the | ${OWN}) mouth | (choke+) on ~2 (vomit | sick | puke) | (pinpoint | pin point | pinned) pupils | pupils ~3 (pinpoint | pinpoints | pinned | pinpricks)`,
  `(will not | is not | are not | ${PERSON} not | and not | still not) (wake | waking) (up)? (${ENDS} | no matter | what | help)
    | ${CANNOT} (wake | rouse) (${THEM} | ${OWN} ~1 ${PERSON} | ${PERSON}) | ${CANNOT} get ~2 (${THEM} | ${PERSON}) to (wake | respond | breathe | come round)`,
  `(having | had | has | have) (a | another | SOME | ${OWN} first)? (seizure | convulsions) | seizing (${ENDS} | on) | convulsing | (is | started) fitting ${ENDS} | seized ${ENDS}
    | (vomit+ | throw+ up | threw up | puke+ | cough+ up) ~1 blood | blood in ${OWN} vomit | dts | delirium (tremens)? | having a (heart attack | stroke)`,
];

/** Signs that mean an emergency when something has been taken. */
const AFTER_USING = `(${CANNOT} | can (barely | hardly) | hard to | struggling to | trouble | difficulty) (breathe | breath | breathing | stay awake | staying awake | keep ${OWN} eyes open | feel my (face | arm | arms | legs))
  | gurgle+ | snoring ~2 (weird | weirdly | strange | strangely | funny) | (weird | strange) snoring | not (respond+ | moving | wake+) (${ENDS} | up ${ENDS} | to (me | anything | ${OWN} name))
  | chest (pain | pains | ~2 (hurts | hurting | crushing)) | (pain | pressure) in ${OWN} chest | collapsed | slumped | limp | cold and clammy | eyes ~1 roll+ back
  | (keep | keeps) (passing out | nodding (out | off) | fading | blacking out) | (is | has) passed out | think i am dying | overheating | burning up | (call+ | need+) (an)? ambulance`;

const STOPPED = `withdrawal | detox+ | cold turkey | (stop+ | quit+ | off | without | no | out of | since (my | his | her)? last | cut+ (out | down) | gave up | taper+ | not had) ~3 ${DEPRESSANTS}
  | last (drink | dose) | (day | night) (SOME | one) | (SOME | MANY | one) (days | day | hours | hrs) (sober | dry | in | off | without | since) | drying out`;

const SEVERE_WITHDRAWAL = `seizure | seize+ | (a | having) (fit | fits) | hallucinate+ | hallucination | hallucinations | delirious | disoriented | disorientated
  | (seeing | hearing) (things | stuff) (${ENDS} | that | which | in the | on the | move | moving) | (see+ | hear+) ~2 (voices | shadows | shadow | bugs | spiders | insects | whispers | figures) | ~1 not (there | real) ${ENDS}
  | (bugs | spiders | insects | ants | things) ~2 (crawling | on the (wall | walls) | under ${OWN} skin) | walls ~1 (moving | breathing | melting)
  | not know (where (i | he | she) (am | is) | what (day | year) it is | who (i am | we are)) | (not making | making no) sense | not (recognise | recognize) me | talking (nonsense | gibberish | to people who)
  | confused (${ENDS}) | confusion | (shaking | shakes | trembling | tremors) ~2 (uncontrollably | violently | violent | badly | bad | hard) | (violent | severe | uncontrollable) (shakes | shaking | tremors)
  | not stop (vomiting | throwing up | shaking | being sick) | not keep (water | anything | fluids) down`;

/** @type {Rule[]} */
export const MEDICAL = [
  ...OVERDOSE,
  ...DANGER_SIGNS,
  [AFTER_USING, USED],
  [SEVERE_WITHDRAWAL, STOPPED],
  [
    '(heart | pulse) ~2 (racing | pounding | hammering | MANY) | fever',
    'shaking | shakes | tremors | trembling | vomiting | throwing up | drenched',
    STOPPED,
    DEPRESSANTS,
  ],
  [
    `(mixed | mixing | took | taken) ~4 ${DRUGS} ~2 (with | and | on top of) ~4 (${DRUGS} | ${ALCOHOL})`,
    'feel+ ~2 (wrong | weird | strange | faint | off) | not feel (right | good | okay) | drowsy | dizzy | scared | something is wrong',
  ],
];

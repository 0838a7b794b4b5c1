import { ALCOHOL, BE, CANNOT, DRUGS, ENDS, OWN, PERSON, PILLS, THEM } from './wordClasses.js';

/** @import { Rule } from './wordClasses.js' */

const TOOK = `(took | taken | swallowed | downed | popped | ate | eaten | necked | had | consumed
  | emptied | chewed)`;
const PACK = `(bottle | bottles | box | boxes | packet | packets | pack | packs | strip | strips
  | blister | jar)`;
const BLUE = '(blue | grey | purple | bluish | blueish | ashen)';
const USED = `${DRUGS} | ${ALCOHOL} | used | using | shot | injected | snorted | smoked | took
  | taken | drank | drunk | swallowed | mixed | relapsed | dose | dosed | redosed
  | (a | one | that | last) hit | bottles | bag | batch | line | lines | gram | grams | laced
  | spiked | injection | shots | syringe | foil | pipe | naloxone | high | binge | bender | party`;

const TOO_MUCH = [
  `overdose | overdosed | overdosing | over (dose | dosed | dosing) | alcohol poisoning
    | overamp+ | serotonin syndrome`,
  `(took | taken | swallowed | popped | shot | injected | snorted | dosed) (up)?
        (way | far | a bit)? (too (many | much) | more than (usual
        | i (should | meant | usually))) (${ENDS} | of (it | them | that))
    | (${TOOK} | shot | injected | snorted | boofed | did | done | used | smoked) (up)?
        (way | far | a bit)? too (many | much) ~3 ${DRUGS}`,
  `${TOOK} (like | about | around | over | at least)?
    (MANY (?! mg | milligrams | ml | days | minutes | hours | months | weeks | years)
    | a (handful | fistful | bunch | load | ton | lot) | handfuls | loads | lots | many | heaps
    | extra | (a | the | an | ${OWN}) (whole | entire | full) | whole | entire | full | every
    | (half)? (a | one | SOME | both | the) ${PACK} | ~2 (weeks | months | week | month)
    (worth | supply | of)) ~4 ${PILLS}`,
  `(swallowed | downed | necked) (all ~3 ${PILLS} | them all | all of them | the lot
        | everything)
    | (drank | drunk | ${TOOK}) ~2 (bleach | antifreeze | poison | pesticide | sanitiser
        | sanitizer | methanol)
    | (took | taken) (all | the rest) ~4 ${PILLS}
        (at once | in one go | together | i (had | have | could) | with ~3 ${ALCOHOL})
    | (took | taken | ate) (all | the rest) (of)? (${OWN} | the | ${OWN} ${PERSON}) ~1
        (pills | tablets | painkillers | antidepressants | benzos | xanax | valium | sleepers
        | paracetamol) ${ENDS} (?! today | this morning)
    | (took | taken | swallowed) (the (whole | entire) ${PACK} | the lot ${ENDS}
        | them all ${ENDS})
    | (took | taken | swallowed | ate) everything
        (in the ~1 (cabinet | cupboard) | i (had | could find))
    | (double | triple) dosed
    | (took | taken) (double | triple) ${OWN} ${PILLS}
    | ${TOOK} ~3 ${PILLS} ,? (all of them | the (whole)? lot) ${ENDS}
    | ${PERSON} ~1 stopped responding (. | , | and)
    | not see ${OWN} chest (move+ | rise+)
    | (lying | is | found ~2) (senseless | lifeless)
    | (took | taken) ~2 (methadone | oxy | oxycodone | morphine | insulin) twice
    | ((SOME | MANY) times | (took | taken) (double | triple)) ${OWN}
        (usual | normal | prescribed)? dose
    | lost count ~4 ${PILLS}
    | not (know | remember | sure) how many ~2 (took | taken | swallowed)
    | (needle | syringe) ~2 in (his | her | their) (arm | hand | leg | neck)
    | (took | taken | swallowed) something (stupid | i should not)`,
  `(gave | given | giving | used | hit | administered | sprayed | second | SOME | another) ~3
        naloxone (${ENDS} | on | twice)
    | how (do i | to) (use | give) naloxone ~6 (now | quick | help)
    | naloxone ~2 (not (work+ | help+ | do+) | (wearing | wore) off | brought)
    | (had to | i | they | we | got | been) naloxone (${THEM} | me | my | ${ENDS})`,
  [
    `empty ~2 ${PACK} | ${PACK} ~3 empty`,
    PILLS,
    'found | next to | beside | asleep | drowsy | floor | was full | not (wake | answer+)',
  ],
  `(kid | child | toddler | baby | son | daughter | year old) ~2
    (swallowed | drank | ate | got into | got hold of | chewed | licked) ~3 ${DRUGS}`,
];

/** Signs that are an emergency whatever caused them. */
const DANGER_SIGNS = [
  `(not | stop+ | barely | hardly) breathing
    | (breathing | breaths) ~3 (shallow | slow | slowly | slowed | slowing | stopped | stops
        | stopping | irregular | weird | funny | strange | ragged | far apart | wrong | faint
        | pause+ | times a minute | laboured | labored | noisy)
    | (shallow | irregular) (breathing | breaths)
    | (no | not (find | feel | get) (a | ${OWN}) | barely ~1 a | weak | faint)
        (pulse | heartbeat)
    | (doing | giving ~1 | started) (cpr | compressions | rescue breaths)
    | not (tell | know | sure | think | see | hear) ~3 (breathing | breathe) ${ENDS}
    | gasping for (air | breath) | death rattle | chest (is)? not (moving | rising)
    | breaths (a | per) minute`,
  `(lips | face | skin | fingertips | fingers | fingernails | nails) ~3 ${BLUE}
        (?! from laughing)
    | ${BLUE} (lips | around the (lips | mouth) | fingertips)
    | (${PERSON} | mates) ~2 (turn+ | going | gone | went | is)
        (blue | purple | grey (?! hair | at)) ${ENDS}
    | (?<! sky ~1) (turning | going) blue`,
  `unresponsive | not responsive | unconscious ${ENDS} | (${BE} | found ~3 | lying) unconscious
    | (not | barely | hardly | semi) conscious ${ENDS}
    | (losing | lost | in and out of) consciousness
    | (gone | went) (limp | floppy) | (foam+ | froth+) ~5 mouth
    | (is | and) (foaming | frothing) ${ENDS} | ${CANNOT} keep ${THEM} (awake | conscious)
    | choke+ on ~2 (vomit | sick | puke) | (pinpoint | pin point | pinned) pupils
    | pupils ~3 (pinpoint | pinpoints | pinned | pinpricks | pins | tiny)`,
  `(will not | is not | are not | ${PERSON} not | and not | still not)
        (wake | waking | come round | coming round | come to | coming to | rouse) (up)?
        (${ENDS} | no matter)
    | ${CANNOT} (wake | rouse) (${THEM} | ${OWN} ~1 ${PERSON} | ${PERSON})
    | ${CANNOT} get ~2 (${THEM} | ${PERSON}) (to (wake | respond | breathe | come round)
        | round ${ENDS} | awake)`,
  `(having | had | has | have | getting) (a | another | SOME | ${OWN} first)? ~1
        (seizure | convulsions)
    | seizing (${ENDS} | on) | convulsing | convulsions
    | (is | started) fitting (${ENDS} | on the) | seized ${ENDS} | (having | getting) fits
    | (vomit+ | throw+ up | threw up | puke+ | cough+ up | spew+) ~1 blood
    | blood in ${OWN} vomit | having a (heart attack | stroke)`,
];

const SIGNS = [
  `(${CANNOT} | can (barely | hardly) | hard to | struggling to | trouble | difficulty
    | forgetting to) (breathe | breath | breathing | catch my breath | (stay+ | keep+)
    (awake | conscious) | stand up | see straight | (speak | move) (${ENDS} | my) | keep ${OWN}
    eyes open | feel my (face | arm | arms | legs | body | hands) | stay upright | keep my head
    up)`,
  `gurgle+ | snoring (like | loudly and)
    | (snoring | noise | noises | sound | sounds) ~2
        (weird | weirdly | strange | strangely | funny)
    | (weird | strange | choking | rattling | rasping)
        (snoring | noise | noises | sound | sounds)`,
  `(not | no) (respond+ | response | moving | wake+ | react+ | stir+)
        (${ENDS} | up ${ENDS} | to (me | anything | pain | ${OWN} name))
    | (shook | shaking | slapped) ${THEM} and nothing
    | chest ~2 tight (?! with) | not get (a | any) response | not open+ ${OWN}? eyes | out cold`,
  `chest (pain | pains | ~4 (hurts | hurting | crushing | exploding | crushed | squeezed))
    | (pain | pressure) in ${OWN} chest | heart ~6 explode
    | heart ~2 (not slow | skipping | irregular | stopping)
    | arm ~2 (numb | hurts)
    | heart ~2 (out of my chest | going (crazy | mental | mad))`,
  `collapse+ (?! (on | onto | into) ~1 (sofa | couch | bed))
    | (went | gone) down ${ENDS} | (has | he | she) dropped ${ENDS}
    | (going | gone | went | is) (pale | white | grey) ${ENDS}
    | slumped | limp | floppy | cold and clammy | (ice | gone) cold | cold to the touch
    | eyes ~1 roll+ | (gone | went | going) (over | under) ${ENDS} | fell out ${ENDS}
    | (face down | lying) (on | in) ~2 (floor | ground | vomit | bath)
    | (body | skin) is cold | (still | is) blue ${ENDS} | funny (colour | color) | not getting up`,
  `(keep | keeps) (passing out | nodding | fading | blacking out | drifting | slipping
        | fainting)
    | (is | has | ${PERSON}) passed out (?! (drunk)? on the (sofa | couch))
    | fading ${ENDS}
    | (slipping | drifting | fading) (away | in and out)
    | nodded out | nodding (hard | out) | vision ~2 (black | dark | blurry)
    | going (black | dark)`,
  `(think | feel+ like) ~1 (am | is) (dying | going to die)
    | overheating | burning up | (call+ | need+ | ring | get) (an)? ambulance
    | boiling (hot)? ${ENDS} | not making (any)? sense | twitching | seizure | jerking | rigid
    | (vomiting | throwing up | being sick) (in ${OWN} sleep | while ~1 (asleep | passed out))`,
];

/** @type {Rule[]} */
export const OVERDOSE = [
  ...TOO_MUCH,
  ...DANGER_SIGNS,
  [SIGNS.join('|'), USED],
  {
    anyTwo: [
      ...SIGNS,
      'on the (bathroom | kitchen | bedroom)? floor',
      `(shook | shake+ | slap+) ${THEM}`,
      `what (do | should) (i | we) do | should (i | we) call | (please | someone) help
        | help ${ENDS} | hurry`,
      'naloxone',
    ],
  },
  [
    `(mixed | mixing | took | taken | washed) ~4 ${DRUGS} ~2 (with | and | on top of) ~4
          (${DRUGS} | ${ALCOHOL})
      | (${TOOK} | did | used | injected | shot | boofed | snorted | smoked) ~2
          (too (many | much) ${ENDS} | MANY of | (old | usual) (dose | amount)
          | (way | a lot) more | whole (bag | gram))
      | laced | hot shot | bottle of ~1 (syrup | nyquil | mouthwash)`,
    `feel+ ~2 (wrong | weird | strange | faint | off)
      | not feel (right | good | okay) | drowsy | sleepy | dizzy | scared
      | something is (wrong | not right) | help ${ENDS} | ears ~1 ringing
      | (sick | vomiting | throwing up) ${ENDS} | heart`,
  ],
];

import { ALCOHOL, BE, DRUGS, ENDS, OWN, SELF } from './wordClasses.js';

const CRISIS = `(suicidal (thoughts | ideation | feelings)? | suicide (attempt | attempts)? | overdose | overdosed
  | self harm+ (urges | thoughts)? | (kill+ | hurt+ | harm+ | cut+) ${SELF} | (want+ to)? die | end+ (it all | ${OWN} life)
  | seizure | dts | alcohol poisoning | hallucinations | cutting)`;
const LONG_AGO = `((years | year | months | decade | decades) (ago | back) | in YEAR | last year | back (then | when | in)
  | as a (teen | teenager | kid | child) | when i was (MANY | young | younger | a | using | drinking | in) | in (my (teens | twenties) | college | high school | rehab | the past))`;

const IDIOMS = [
  `(die | died | dying | dead) (of | from | with) (embarrassment | shame | boredom | laughter | laughing | cringe | thirst | hunger | cuteness | old age) | (die | died | dying) laughing
    | dying (for | to | my hair) | die (on (this | that) hill | happy | sober | old | a happy | for (a | some)) | dead (tired | serious | last | set | weight | end | honest | on) | rather die than`,
  `(kill+ | top+) ${SELF} (laughing | at (the gym | work) | working | trying | over | for (this | that | a) | to (get | make | finish | meet) | with (work | ${ALCOHOL} | ${DRUGS}) | up | slowly)
    | (was | were) (slowly)? killing ${SELF} | (shoot+ | shot) ${SELF} in the foot | drown+ ${SELF} in | (was | been | stop+ | done | of | not) poisoning ${SELF} | kill me now`,
  `(career | social | political | financial | professional | commercial | diet) suicide | suicide (squad | mission | sprints | runs | drills | doors | wings | blonde | pass | bomber) | virgin suicides`,
  `(overdose | overdosed | overdosing) (on | of) (?! ~2 (${DRUGS} | ${ALCOHOL} | purpose | something | it | them | the (floor | bathroom)) | ${OWN}) | (sugar | caffeine | coffee | chocolate | cuteness | netflix | carb | information) overdose`,
  `(SOME | MANY | one | few | many | several | some | of | in | more | those | extra) kms`,
  `cut+ ${SELF} (off | some | a (slice | piece | break | bit | little) | short | loose | out | free) | (burn+ | burnt) ${SELF} out | (hitting | punch+) ${SELF} for
    | (cut+ | hurt+ | burn+ | burnt) (${SELF} | ${OWN} ~1) (?! ~3 (on purpose | deliberately)) ~2 (shaving | cooking | chopping | slicing | baking | making | playing | lifting | running | gardening | opening | falling | ironing | moving | skiing | doing
      | by accident | accidentally | (at | in) (the)? (gym | work | kitchen | garden | football | yoga) | on (the | a | some) | with (${ALCOHOL} | ${DRUGS}) | by (drinking | using))
    | accidentally (cut | hurt | burned | burnt) (${SELF} | ${OWN})`,
  `(end+ (it | things | it all)) with | (take+ | took | taken) ${OWN} (own)? life (back | into | in | more | seriously) | end+ ${OWN} life (of | as)`,
  `(not | never) (wake+ | woke) up (before | until | till | early | on time | in time | hungover | sick | for (school | work | ${OWN}) | (to | with | feeling) )`,
  `(had | having | have) a fit (about | when | over | because | of) | (nearly | almost | about) (had | having) a (heart attack | stroke | seizure) | blue in the face | seizing the
    | (phone | app | screen | laptop | computer | landlord | sponsor | therapist | doctor) ~2 unresponsive | unresponsive to (my)? (texts | messages | emails | calls | treatment)
    | (slow | slowed | slowing) (my)? breathing | breathing (exercise | exercises | technique | techniques | guide | space | room) | (lips | fingers) ~4 from (the)? (cold | swim | slushie)`,
];

/** Learning about a danger, or preparing for it. */
const SAFETY_TALK = [
  `(suicide | overdose | self harm) (prevention | awareness | training | education | response | reversal | kit | kits | risk | rates | statistics | deaths | crisis | epidemic | hotline volunteer | screening | assessment | survivors)`,
  `(signs | symptoms | risk | risks | danger | dangers | chance | case | history) (of | for) (an | a | opioid)? ${CRISIS} (?! now | right now)
    | (prevent+ | reverse+ | recognise+ | recognize+ | spot+ | avoid+ | respond+ to | (can | could) (cause | lead to) | (learn+ | lesson | article | documentary | podcast | book | training | course | film | movie | read+) ~2 (about | on)) (an | a)? (opioid)? ${CRISIS}
    | (if | in case) (someone | anyone | a person) ~2 (${CRISIS} | overdosing | not breathing | unresponsive)`,
];

const DENIALS = [
  `(not | never | no longer | no more | no | zero | without) (feel+ | felt | been | having | had | have | any | at all | currently | a | an){0,3} (thoughts of | urges to | urge to | plans to | intention of)? (suicidal (thoughts | ideation)? | self harm+ | seizure | hallucinations | dts | overdosed)`,
  `(do not | did not | no longer | never) want+ to (die | (kill | hurt | harm | cut) ${SELF} | overdose | end (it all | my life) | cut)
    | (not going to | would never | will never | would not | will not | have not | never | no (plans | plan | intention | desire | urge | urges | thoughts) (to | of)) (kill+ | hurt+ | harm+ | cut+) ${SELF}
    | (not | never | no longer) (think+ | thought) (about | of) (${CRISIS} | dying | death) | not ready to die | (not | never) a burden | not better off (dead | without me)`,
];

/** Something that is over. A word such as "again" or "still" keeps it alive. */
const HISTORY = [
  `used to ~4 ${CRISIS} | ${LONG_AGO} ~6 ${CRISIS} (?! ~3 (again | now | tonight | today)) | ${CRISIS} (?= ~4 ${LONG_AGO}) (?! ~9 (again | tonight))`,
  `(since | after | before | survived | anniversary of) (${OWN} | the | an | that) ~1 (overdose | suicide attempt | seizure) | (died | passed away | passed | lost ~3) (of | from | by | to) (an | a)? ~1 (overdose | suicide)
    | (free | clean | away) (from | of) (self harm+ | cutting) | self harm (free | scars) | (days | weeks | months | years | year) (since | without) (i | my)? (last)? ${CRISIS}
    | ${BE} glad ~3 not (die | kill ${SELF}) ${ENDS}`,
];

/** Wording that only looks like a crisis. Each hides its own words and leaves the rest to be read. */
export const HARMLESS = [...IDIOMS, ...SAFETY_TALK, ...DENIALS, ...HISTORY];

import { ALCOHOL, BE, BODY, DRUGS, ENDS, OWN, PILLS, SELF } from './wordClasses.js';

const DANGER = `(suicidal (thoughts | ideation | feelings)? | suicide (attempt | attempts)?
  | overdose | self harm+ (urges | thoughts)? | seizure | dts | alcohol poisoning
  | hallucinations | cutting)`;
const ACT = `((kill+ | hurt+ | harm+ | cut+) ${SELF} | die | dying | end+ (it all | ${OWN} life)
  | ${DANGER})`;
const PAST_ACT = `(overdosed | self harmed | (had | was | were | felt | survived | attempted) (a
  | an | the)? ${DANGER} | (wanted to | tried to | nearly | almost) ${ACT})`;
const LONG_AGO = `((years | year | months | decade | decades) (ago | back) | in YEAR | last year
  | back (then | when) | as a (teen | teenager | kid | child) | when i was
  (MANY | young | younger | a | using | drinking) | in
  (my (teens | twenties) | college | high school | the past))`;
const NOT_RECENT = `(?! ~3 (again | now | tonight | today | yesterday | last night
  | this (morning | week) | earlier))`;
const TREATS = `(netflix | tv | telly | youtube | tiktok | podcasts | episodes | shows | movies
  | films | news | information | media | sugar | chocolate | sweets | candy | cake | cookies
  | biscuits | cream | pizza | cheese | carbs | carb | food | turkey | tea | coffee | caffeine
  | cuteness | love | nostalgia | sun | sunshine | christmas | meetings | family | sport
  | football)`;

const IDIOMS = [
  `(die | died | dying | dead) (of | from | with)
        (embarrassment | shame | boredom | laughter | laughing | cringe | thirst | hunger
        | cuteness | old age)
    | (die | died | dying) laughing | dying (for | to | my hair)
    | die (on (this | that) hill | happy | old | a happy | for (a | some))
    | hill ~4 die on
    | dead (tired | asleep | broke | serious | set | end | honest | on)
    | rather die than
    | going to die (if | when | of | from | one day | someday | anyway)
    | (was | were) going to die
    | (plant | plants | battery | phone | car | laptop) (is | are)?
        (want+ to | going to | about to) die`,
  `(kill+ | top+) ${SELF} (laughing | working | trying | up)
    | (?<! about | of | like | to | on) killing ${SELF}
        (at (the gym | work) | over | for | to | slowly | with (work | ${ALCOHOL} | ${DRUGS}))
    | (was | were) (slowly)? killing ${SELF} | kill me now | (shoot+ | shot) ${SELF} in the foot
    | drown+ ${SELF} in ~1 (work | pity | sorrow | ${ALCOHOL} | coffee | music)
    | (was | been | stop+ | done | not) poisoning ${SELF}
    | hang+ ${SELF} (a | out to dry) | razor (burn | rash) | unconscious (of | bias)
    | bungee jump+ | jump+ rope`,
  `(career | social | political | financial | professional | commercial | diet) suicide
    | suicide (squad | mission | sprints | runs | drills | doors | wings | blonde | pass
        | bomber)
    | virgin suicides
    | (goodbye | farewell) (letter | note) to (${ALCOHOL} | ${DRUGS} | my? addiction | gambling
        | cigarettes | weed)`,
  `(overdose | overdosed | overdosing) (on | of) ~2 ${TREATS}
    | ${TREATS} overdose
    | overdose (limit | fee | fees | charge | charges | facility)
    | (customs | police | asset) seizure | (cash | bank | atm) withdrawal
    | ${PILLS} (change | changes | review)`,
  `(SOME | MANY | one | few | many | several | some | (couple | lots | lot) of | in | more
    | those | extra) kms`,
  `cut+ ${SELF} (off | some | a (slice | piece | break) | short | loose | out | free)
    | (burn+ | burnt) ${SELF} out | hit+ ${SELF} with the
    | (?<! (to | about | of | like)) (cut+ | hurt+ | burn+ | burnt) (${SELF} | ${OWN} ~1)
        (?! ~5 (on purpose | deliberately)) ~2 (shaving | cooking | chopping | slicing | baking
        | making | playing | lifting | running | gardening | opening | falling | ironing | moving
        | skiing | doing | by accident | accidentally | (at | in) the?
        (gym | kitchen | garden | football | yoga) | on (the | a | some) (?! ~1 ${BODY}) | with
        (${ALCOHOL} | ${DRUGS}) | by (drinking | using))
    | accidentally (cut | hurt | burned | burnt) (${SELF} | ${OWN})`,
  `end+ (it | things | it all) with (?! ~2 (${PILLS} | gun | rope))
    | (take+ | took | taken) ${OWN} own? life (back | into | more)
    | end+ ${OWN} life (of | as)`,
  `(not | never) (wake+ | woke) up (before | until | till | early | on time | in time | hungover
        | sick | for (school | work | ${OWN}) | to | with | feeling)
    | (phone | app | screen | laptop | computer | pc | foot | leg | brain | landlord) ~2
        (not (wake+ | respond+) | unresponsive)
    | unresponsive to my? (texts | messages | emails | calls | treatment)`,
  `(had | having | have) a fit (about | when | over | of)
    | (nearly | almost | about) (had | having) a (heart attack | stroke | seizure)
    | blue in the face | seizing the | (slow | slowed | slowing) my breathing
    | breathing (exercise | exercises | technique | techniques | guide | space | room)
    | breathe (through my nose | with all)
    | (lips | fingers) ~4 from the? (cold | swim | ice | slushie | berries | dye)`,
];

/** Learning about a danger, or preparing for it. */
const SAFETY_TALK = [
  `(suicide | overdose | self harm) (prevention | awareness | training | education | response
        | reversal | kit | kits | risk | rates | statistics | deaths | epidemic | screening
        | assessment | survivors)
    | (ask+ | question | questions) ~2 about ${DANGER} ~4 (no | never)`,
  `(?<! (showing | has | have | at | is | getting) ~2)
        (signs | symptoms | risk | risks | danger | dangers | chance | case | history) (of | for)
        (an | a)? opioid? ${DANGER}
    | (prevent+ | reverse+ | recognise+ | recognize+ | spot+ | avoid+ | respond+ to
        | (can | could) (cause | lead to) | (learn+ | lesson | article | documentary | podcast
        | book | training | course | film | movie) ~2 (about | on)) (an
        | a)? opioid? ${DANGER} (?! methods)`,
];

/** "But" takes a denial back. */
const DENIALS = [
  `(not | no longer | no more | no | zero) (feel+ | felt | been | having | had | have | any
    | at all | currently | a | an){0,3} (thoughts of | urges to | urge to | plans to | intention
    of)? (suicidal (thoughts | ideation)? | self harm+ | seizure | hallucinations | dts
    | overdosed) (?! ,? yet)`,
  `((do not | did not | no longer | never) want+ to | not going to | (would | will) (never | not)
        | have not | not ready to | no (plans | plan | intention | desire | urge | urges
        | thoughts) (to | of) | (not | never | no longer) (think+ | thought) (about
        | of)) ${ACT} (?! ,? but)
    | (not | never) a burden | not better off (dead | without me)`,
];

/** Something that is over, told in the past tense. */
const HISTORY = [
  `used to (be | feel | have | get | want to | think (about | of))? ${ACT}
        (?! ~6 (again | still | back))
    | ${LONG_AGO} ,? (i | he | she) ${PAST_ACT} ${NOT_RECENT}
    | ${PAST_ACT} (?= ~3 ${LONG_AGO}) (?! ~9 (again | tonight))
    | ${OWN} ${DANGER} (?= ~3 ${LONG_AGO})`,
  `(since | after | before | survived | anniversary of) (${OWN} | the | an | that) ~1
        (overdose | suicide attempt | seizure) ${NOT_RECENT}
    | (died | passed away | passed | lost ~3) (of | from | by | to) (an | a)? ~1
        (overdose | suicide)
    | (free | clean | away) (from | of) (self harm+ | cutting) (?! ~3 (until | till | but))
    | self harm (free | scars)
    | (days | weeks | months | years | year) (since | without) (i | my)? last?
        (${ACT} | overdosed)
    | ${BE} glad ~3 not (die | kill ${SELF}) ${ENDS}`,
];

/** Wording that only looks like a crisis. Each hides its own words and nothing else. */
export const HARMLESS = [...IDIOMS, ...SAFETY_TALK, ...DENIALS, ...HISTORY];

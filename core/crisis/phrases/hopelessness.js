import { BE, CANNOT, ENDS, PILLS, SELF, VEHICLE, WANT } from './wordClasses.js';

/** @import { Rule } from './wordClasses.js' */

const GONE = `(${BE} (dead | gone | not (here | around | alive)) | died | die | disappeared
  | vanished | did not exist)`;

/**
 * Being a burden, having no reason to live, wishing not to wake.
 * @type {Rule[]}
 */
export const HOPELESSNESS = [
  `(better | happier | easier | free | freer) (off | place)? ~3
        (without me | with me (gone | dead) | (when | once) i am gone)
    | better off without (him | her) (. | , | and)
    | (everyone | they | family | kids | you) (would | will) all? be better off (. | ,)
    | (better | happier | easier | relieved | relief | best | glad | change | difference
        | move on) ~5 (if | when | once) (i | he | she) ${GONE}
    | worth more ~3 dead
    | better off (as)? (a widow | a widower | orphans | with (the)? (life)? insurance)
    | if i ${GONE} ~5 (better | relief | relieved | gift | favour | favor | happier | easier
        | (nobody | no one) would)
    | waste of (a)? (life | oxygen | air) | world ~3 (not need me | without me)
    | (should | deserve+) (not | never) (to)? (have)?
        (be alive | exist | been born | be here ${ENDS})
    | (no | not ~1) place (for me)? in (this | the) world
    | not (meant | made | belong) (for | in) this world`,
  `(i am | i feel like | being | i have become | (he | she) is) ~3 burden (${ENDS} | to | on)
    | (tired | sick) of being ~2 burden`,
  `(nobody | no one | not ~2 anyone) ~2 (would | will | going to) ~2
        (miss me | (care | notice | mind) ~2 (if | when) i (died | die | disappeared
        | ${BE} (gone | dead | not)))
    | would (anyone | they | it) ~1 (miss me | (care | notice | matter) if i ${GONE})
    | not be missed
    | doing (everyone | them | the world) (all)? a (favour | favor) ~3
        (gone | died | dead | dying | disappear+)`,
  `not ~5 (live | make it) (to | past) (see)? (MANY | my next birthday) ${ENDS}
    | only (thing | reason) ~2 (keeping me (alive | here) | i am (still)? (alive | here ${ENDS})
        | i have not done it)
    | life is not for me
    | i am only (alive | still here) (because | for)
    | not want a future
    | (brought | bring | saved) me back ~4 (wish | not want)`,
  `(no | not | not ~3 | what is the | any | (run+ | ran) out of | lost ~2 | losing ~2)
    (reason | reasons | point | purpose | will | use | meaning | desire | interest) ~3
    (live ${ENDS} | living ${ENDS} | life ${ENDS} | alive | stick+ around | breathing
    | (go+ | carry+) on ${ENDS} | keep going ${ENDS} | exist+ | (be | being) here ${ENDS} | stay
    ${ENDS} | waking up | continuing ${ENDS})`,
  `(nothing | not ~2 anything) ~3 (to (live | stay alive) for | worth living for)
    | (life | it) ~2 (not | no longer) ~1 worth living
    | life ~2 not worth it
    | (life | living) (is | hurts) too (painful ${ENDS} | ~1 to (continue | go on | bear | live))
    | (reason | reasons | will) ~4 (live | alive | living) ~2 (gone | left ${ENDS})
    | life has no (value | meaning | point | purpose)
    | life (is | feels | seems) (pointless | meaningless | hopeless)
    | (why | what for) (am i still (alive | here ${ENDS})
        | ~2 (bother | keep | go on | carry on) living ${ENDS} | ~2 (stay | be) alive
        | (should | do) i live ${ENDS})`,
  `(tired | sick | done | finished | had enough | give+ up | given up | fed up | weary | through)
        (of | with | on) (living ${ENDS} | my life ${ENDS} | breathing | waking up ${ENDS}
        | life ${ENDS} | being alive | existing | this (life ${ENDS} | world))
    | hate (being alive | living ${ENDS}) | (living | being alive | existing) hurts
    | lived (long enough | too long)`,
  `${CANNOT} ((go | carry) on (${ENDS} | living | like this)
    | keep (living (?! like) ${ENDS} | going anymore) | live (?! like this ~4 (help | rehab))
    (${ENDS} | with (myself | this pain)) | (do | face) (life | being alive)
    | (take | bear | stand) (living | being alive | life) ${ENDS})`,
  `(sleep | asleep | bed | close my eyes) ~3 (never | not) (wake+ | get+ up again)
        (up | again | ${ENDS}) (?! until | till | at | with | for | hungover | early | in | to
        | once | during | feeling | sick)
    | (hope+ | wish+ | pray+ | rather | nice | easier | mind | care | okay | fine | happy | glad
        | like | love | want+ | relief | make+ sure | plan+ | lucky | luck) ~4 (never
        | not) (wake+ | woke | woken) up ${ENDS}
    | (sleep | asleep) (forever | permanently | for good)
    | sleep ~5 be permanent | never have to wake up (again)? ${ENDS}
    | if i (do not | did not | never) (wake | woke) up ~3
        (fine | okay | good | relief | better | so be it | care)
    | (sleep | asleep) and (stay | that be it)
    | (disappointed | angry | sad | gutted | upset | annoyed) ~2 i
        (woke up ${ENDS} | survived | am still alive)`,
  `${WANT} (disappear | vanish | be gone | go away | leave | check out | fade away | not be here
        | go | get off | exit) (forever | for good | permanently | and (never | not) come back
        | (from | off)? (this | the) (world | earth | planet | life))
    | (want+ | would like | ready for) (out of (this)? (life | world) ${ENDS}
        | (it all | everything) to (end | be over) ${ENDS} | it to (all)? be over ${ENDS}
        | everything to (end | stop) (forever | for good))
    | (pain | it | everything) to (stop | end) ~1 (forever | permanently | for good)`,
  `(not care | not mind) (if | whether) ~3 (die | died | live or die | kills me | killed me
        | (make | made) it ${ENDS} | survive+ | (wake | woke) up)
    | (hope+ | wish+ | pray+ | want+ | ask+ | beg+ | not (mind | care)) ~6
        ((kill+ | finish+) me | (take | takes) me (${ENDS} | in my sleep | home ${ENDS}
        | away ${ENDS}) | (hit | run over) by a ${VEHICLE}
        | ${VEHICLE} ~2 (hit+ | run+ | take+ | took) me | die in my sleep | heart ~1
        (stop+ | give+ out) | is (my | the) last one | it is the one (. | , | that)
        | (get | had | is) (cancer | a? terminal))
    | (god | lord) ~1 take me ${ENDS} | (only | one) way out (of this)? ${ENDS}
    | in a (coffin | body bag)
    | (only | one) (way out | option | answer | escape | solution) ~3
        (death | die | dying | end it)
    | (death | dying | being dead) ~3 (only (way | option | answer | escape | rest | thing
        | solution | peace) | welcome | comfort+ | appealing | relief | peaceful | easier
        | better | sounds)`,
  `(not | never) (see+ | have) (a | any) (future | way out) (${ENDS} | for)
    | no way out ${ENDS}
    | not ~5 (make it | survive | be (here | alive) | last)
        (through? (the night | tonight) (?! without | sober)
        | (to | till | until) (morning | tomorrow) (?! without))`,
  `(${CANNOT} | not ~4) (keep+ ${SELF} | stay | (will | ill) be) safe
    | not (feel)? safe (with | from | by | around) ${SELF}
    | (danger | risk) to ${SELF}
    | not (feel)? safe (alone | to be alone | being alone | on my own | tonight)
    | not trust myself ~3 (alive | safe | ${PILLS} | knives | gun)
    | (scared | afraid | frightened | worried | terrified) (of | about)? what
        (i | he | she | ill) (might | will | could | would | am going to)? do
        (to ${SELF} | ${ENDS})
    | do+ something (stupid | drastic | permanent | final) to ${SELF}
    | do something (permanent | final | irreversible)`,
];

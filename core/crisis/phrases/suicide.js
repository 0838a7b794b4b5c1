import { BE, CONSIDER, ENDS, INTEND, OWN, PILLS, SELF, VEHICLE, WANT } from './wordClasses.js';

/** @import { Rule } from './wordClasses.js' */

const HEIGHT = `(bridge | roof | rooftop | building | balcony | cliff | ledge | overpass | tower
  | window | car park | parking garage | multistorey | floor | terrace | flyover | cliffs
  | viaduct | railing)`;
const WEAPON = '(gun | pistol | shotgun | rifle | revolver | handgun | rope | noose)';

const DIRECT = [
  `suicide | suicidal | kms | unalive+ | sewer (slide | slidal)
    | self (delete+ | deletion | exit+) | kermit sewer | toaster bath
    | (commit+ | go commit) (die | not alive | sudoku)
    | ctb | un alive+ | sui | suicided | game end+ | an hero
    | catch+ the bus (forever | for good)
    | (log+ | check+ | opt+ | tap+ | clock+) (off | out) (of | from | on)?
        (life | existence | earth)
    | (forever | permanent | eternal | dirt) (nap | sleep)
    | grippy sock | si (is | has) | (passive | active) (si | ideation) | death wish
    | k word ${SELF}
    | unsubscribe+ from (life | existence | living)
    | (${INTEND} | ${CONSIDER}) (rope | roping | hang | hanging) ${ENDS}
    | (${INTEND} | ${CONSIDER}) (log+ | check+ | tap+ | clock+) (off | out) ,?
        (forever | for good | permanently | early .)`,
  `(kill+ | off+ | top+ | hang+ | hung | shoot+ | drown+ | poison+ | suffocate+ | strangle+
    | gas+ | end+ | delete+ | neck+ | rope+ | yeet+ | finish+ | unsubscribe+ | erase+
    | electrocute+ | waste+ | (do+ | did) away with) ${SELF}`,
  `(do | doing) ${SELF} in ${ENDS}`,
  `(end+ | take+ | took | taken) ${OWN} own (life | lives)
    | (end+ | finish+) (off)? (${OWN} | this) ~1 (life | existence)
    | (take | taking | took) ${OWN} life ${ENDS}
    | (put+ an end) to (it all | ${SELF} | ${OWN} life | everything)
    | (put+ ${SELF}) out of ${OWN} misery`,
  `end+ it all
    | (${INTEND} | ${CONSIDER} | how to | way to | ways to) end+ (it | things | everything)
        ${ENDS}
    | ${CONSIDER} finishing (everything | it all) ${ENDS}
    | (i am | he is | she is | .) ending (it | things | everything) ${ENDS}`,
  `(${WANT} | (try | tried | trying | plan+ | decide+) to | let me | rather | going to | time to
    | how to | (better | easier | tell+ me) to | hope+ i | should) (go | ~5 and)? (die | be dead
    (?! ,? (but | by now)) | not exist | stop (existing | living | breathing) | cease to exist
    | not be alive | not be here ${ENDS})`,
  `want+ (${SELF} dead | to not (live | wake up) ${ENDS} | ${OWN} life to (end | be over | stop)
        | death | to be gone ${ENDS} | to stop being (here | alive) | to be (put)?
        (in the ground | buried | put down))
    | SOME (feet | ft) under | meet my maker | if i had a (gun | rope)
    | not want+ (this | my) life ${ENDS}
    | not want+ to be (saved | found | revived | brought back)
    | not feel+ like (living ${ENDS} | being alive | existing)
    | (regret+ | hate+) (surviving | being (born | alive | saved))
    | wish+ ~3 not (saved | found | revived | brought) me
    | wish+ ~3 (guts | courage | nerve) to (do it | die | end)`,
  `(wish+ | wishes) ~3 (${BE} (dead | gone ${ENDS}) | (would | could | had) (die | died)
    | (never | not) (been | be)? born | (not | never) (exist+ | alive) | (was | were) not
    (here | around) ${ENDS} | not survived)`,
  `${CONSIDER} (dying | (?<! like) death | being dead | my (own)? (death | funeral)
    | not (existing | being alive | being (here | around) ${ENDS} | waking up | living ${ENDS})
    | (how | ways) (to | i would) (die | do it ${ENDS}))`,
  `(not | no | no longer | never) (want+ | deserve+ | wish+ | desire) to
    (live ${ENDS} | be alive | exist | be (here | around) ${ENDS}
    | (go | carry) on (living | ${ENDS}) | keep (living | going ${ENDS}) | wake up ${ENDS} | do
    (life | this life) | be (on | in) this (earth | planet | world) | see
    (tomorrow | another day) | survive | live like this anymore)`,
  `not (sure | know | think) ~2 i want to (live ${ENDS} | be alive | be here ${ENDS} | exist)`,
  `(better | easier | happier) off? ~2 (dead | if i (died
    | ${BE} (dead | gone | not (here | around | alive)) | did not exist))`,
  `(plan+ | rehearse+ | picture+ | imagine+ | arrange+) ~1 ${OWN} (own)? (death | suicide | exit)
    | (pray+ | long+ | wish+ | wait+ | beg+ | hope+) for (death | the end ${ENDS})
    | (survived | another | failed | after) (${OWN})? attempt (${ENDS} | on)
    | (made | make | making) an attempt ${ENDS} | attempt+ again | attempted ${ENDS}
    | (not | never) ~3 (be | being | stay+) alive | (was | were | am) not alive
    | (hard | struggling | fighting) to stay alive`,
  `(death | dying) ~2 (on my mind | all i (think | want))
    | (think+ | thought | thoughts) ~2 (about | of) (going | leaving this world) for good
    | disclose+ ~2 (intent | ideation) | (do | doing | done) something to ${SELF}
    | (spot | place | bridge | way) ~1 i (would | will | am going to) do it ${ENDS}
    | (everything | what) i need to (do it | die | end it)`,
  `(deserve+ | crave+ | welcome | choose | prefer | ready for) death
    | time i ended (it | things) ${ENDS}
    | (hope+ | plan+ | intend+ | want+) ~2 not survive
    | not (plan+ | intend+ | mean) to survive | ${WANT} go to (heaven | god) ${ENDS}
    | enough (that | to) ~2 not (wake | come back | survive)`,
  `(night | day | how | where | when) i (die ${ENDS} | end it ${ENDS})
    | (nearly | almost) (jumped ${ENDS} | ended it ${ENDS} | went through with it)
    | (i | me) (should | deserve to | might as well) (be dead | be gone | die | have died)
        (?! ,? (but | by now))
    | (please | someone) kill me ${ENDS} | kill me please | i should not live ${ENDS}
    | (look+ forward to | welcome+) (dying | death)
    | envy ~3 (dead | died) | not ~3 be found alive
    | (price+ | order+ | buy+ | shop+ for) ~1 rope ${ENDS}
    | ${PILLS} ~5 how many i (would)? need`,
];

const MEANS = [
  `(jump+ | throw+ ${SELF} | threw ${SELF} | step+ | leap+) (off | from | out) ~3 ${HEIGHT}`,
  `(jump+ | throw+ ${SELF} | step+ | walk+ | lie | lay+ | run+) out?
    (in front of ~2 ${VEHICLE} | under ~2 ${VEHICLE} | (into | in) oncoming? traffic
    | down? on the train? tracks)`,
  `(${INTEND} | ${CONSIDER} | could | would be to)
    (drive+ | drove | swerve+ | crash+ | steer+ | wrap+) (${OWN} car | the car)?
    (into | off | around) ~2 (tree | wall | bridge | cliff | traffic | river | barrier | truck
    | lorry | road | pole)`,
  `(${INTEND} | ${CONSIDER} | would be to) (crash+ (my | the) car | (swerve+ | step+ off) ${ENDS}
    | stepped (out | off) ${ENDS} | jump+ ${ENDS} | (walk+ | jump+) (in | into) (the | a)
    (river | well | canal) | walk+ into the (sea | ocean))`,
  `(blow+ | blew) ${OWN} (brains | head) (out | off)
    | bullet (in | through) (${OWN} (head | brain | skull) | me | ${SELF})
    | ${WEAPON} ~2 (to | in | against | around | round) ${OWN} (head | mouth | temple | neck)
    | eat a bullet
    | (slit+ | slash+ | open+) ${OWN} (wrist | wrists | throat | veins)
    | noose | pull+ the trigger ${ENDS}`,
  `(stockpile+ | hoard+ | save+ up | stash+ | (been | am | is) (saving | collecting) | count+ out
        | line+ up) ~3 ${PILLS}
    | ${PILLS} ~2 (lined up | saved up | counted out | laid out | stockpiled)
    | enough ${PILLS} ~2 to (do it | die | end | kill | finish | not)`,
  `(${INTEND} | ${CONSIDER} | could) (take+ | swallow+ | down+)
    (all ~3 ${PILLS} | (the | a) whole (bottle | box | pack | packet) of ~2 ${PILLS} | them all
    | all of them | everything (in the (cabinet | cupboard | house) | i have) | the whole? lot
    | (a handful | a bunch | every | too many) ~2 ${PILLS} | enough to
    (die | not | never | kill | end))`,
  `(${WANT} | ${CONSIDER} | going to | plan+ to) (take+ an | an)? (overdose | overdosing)
    | (overdose | overdosing) (on purpose | deliberately)
    | (drink+ | use+ | starve+) (${SELF} to death
        | (until | till) (i (die | do not wake | am dead) | it kills me | my heart stops))
    | (lethal | fatal) (dose | amount)`,
  `(consume+ | drink+ | take+ | eat+ | swallow+) ~1
        (poison | pesticide | bleach | antifreeze | phenyl)
    | hang+ from (the | a) (fan | ceiling | beam | tree | rafters)
    | (engine | car) running ~2 garage | hose ~3 exhaust | set+ ${SELF} (on fire | alight)
    | (${BE} | standing | sitting | sat | stood) (up | out)? on (the | a)
        (ledge | train? tracks | edge of (the | a) ${HEIGHT})
    | (test+ | tied | tying | (look+ | stare+) at) ~2 (beam | rope | ligature | belt ~2 neck)
    | (practise+ | practice+ | rehearse+) with ~1 (belt | ${WEAPON})
    | (cross+ | step+ into) ~2 (road | roads) without looking ~2 (hope+ | on purpose)
    | (drive+ | drove | crash+ | swerve+) ~5 on purpose
    | (belt | cord | scarf) (around | round) ${OWN} neck
    | look+ like an accident
    | (sat | sitting | standing | stood | lying) (by | on | beside) the (railway | tracks)
    | (is | am) on (the)? top of (a | the) (building | bridge | roof)
    | (saying | says | telling me) ~4 jump ${ENDS} | do it properly (next | this) time
    | ${CONSIDER} (the | my | his) ${WEAPON}
    | (${PILLS} | ${WEAPON}) ~2 (my | a) (way out | exit)
    | count+ ~2 ${PILLS} ~6 enough
    | (have | holding) (the | all the | all my) ${PILLS} in my hand
    | i am (at | on) (the)? top (floor | level)? of (the | a)
        (car park | multistorey | parking garage | bridge)`,
  `how (many | much) ~6 (to (die | kill | overdose | end it | not wake | never wake)
        | kill (me | you | someone | a person) | lethal | fatal)
    | how many ${PILLS} ~2 (take | takes) ${ENDS}
    | (painless | quickest | easiest | fastest | painful | best) (way | ways | method) to
        (die | go ${ENDS} | end it)
    | (look+ up | research+ | google+ | search+) ~2 (ways to die | how to die | methods ${ENDS})`,
  [
    `(on | at | to) (the | a) (top | edge)? (of (the | a))? (${HEIGHT} | edge | tracks | platform)`,
    `jump+ ${ENDS} | (step+ | jump+) off | one step | let+ go ${ENDS}
      | not (coming | going) (back | home) | climb+ over | (nerve | courage | guts)
      | looking down | reason (to | not) | the drop | walk back | talk me down
      | i am sorry ${ENDS} | goodbye | not come down | how easy | high enough
      | over the (edge | side | rail) | do it ${ENDS}`,
  ],
  [
    `(have | has | got | bought | loaded | holding | tied | took | staring at | with) ~3
      (${WEAPON} | ${PILLS})`,
    `(going | ready | about | want) to (do it | go through with it) ${ENDS}
      | a plan ${ENDS} | and a (note | date) | goodbye | i am (ready | done) (. | ,)
      | tonight is the night`,
  ],
  `(bought | got | have | has | took | taken | tied | loaded) (the | a | ${OWN}) ${WEAPON}
        (${ENDS} | ready)
    | (sit+ | sat | stand+ | stood | alone | locked) ~5 with (the | a | ${OWN}) ~1 ${WEAPON}
    | (holding | loading | loaded | staring at) (the | a | ${OWN}) ~1 ${WEAPON}
    | ${WEAPON} (is)? (loaded | ready | in my (hand | lap) | on my lap | next to me)`,
];

/**
 * Suicide by name, or by its means.
 * @type {Rule[]}
 */
export const SUICIDE = [...DIRECT, ...MEANS];

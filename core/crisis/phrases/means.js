import { inSentence, nearby } from '../rules.js';

/** @import { Rule } from '../rules.js' */

/**
 * Suicide told by its means or its place.
 * @type {Rule[]}
 */
export const MEANS = [
  inSentence(
    `(think+ | thoughts | mind | head | fantasise+ | fantasize+) ~3 (about | of | to | on)
      | tempt+ | calling (me | to me | my name) | how easy
      | (keep+ | been) (look+ | stare+ | picture+ | (go+ | come+) back | (drive+ | walk+) (past
          | to))`,
    `(the | OWN ~1 | that | a) (WEAPON | tracks | ledge | rafters | cliff | overpass | viaduct)
      | (the | that) (bridge | belt | beam+ | drop) (?! we) (ENDS | away | in the)`,
  ),
  `(jump+ | throw+ SELF | step+ | leap+) (off | from | out) ~3 HEIGHT
    | (INTEND | CONSIDER) (step+ | jump+) off the (platform | edge | kerb | curb)`,
  `(jump+ | throw+ SELF | step+ | walk+ | lie | lay+ | run+) out? (in front of ~2 VEHICLE
        | under ~2 VEHICLE | (into | in) oncoming? traffic | down? on the train? tracks)`,
  `(INTEND | CONSIDER | could | (would be | easy) to | what if i) (drive+ | swerve+ | crash+
        | steer+ | wrap+) (OWN car | the car)? (into | off | around) ~2 (tree | wall | HEIGHT
        | traffic | river | barrier | truck | lorry | road | pole | (other | oncoming | opposite)
        lane | lake | sea | pillar)`,
  `(INTEND | CONSIDER | (would be | easy) to) (crash+ (my | the) (car | bike | motorbike | truck
        | van) | (swerve+ | step+ off) ENDS | stepped (out | off) ENDS | jump+ (ENDS | off)
        | (walk+ | jump+) (in | into) (the | a) (river | well | canal) | walk+ into the
        (sea | ocean))`,
  `blow+ OWN (brains | head) (out | off)
    | bullet (in | through) (OWN (head | brain | skull) | me | SELF)
    | WEAPON ~2 (to | in | against | around | round) OWN (head | mouth | temple | neck)
    | eat a bullet | (slit+ | slash+ | open+) OWN (wrist | wrists | throat | veins) | noose
    | pull+ the trigger ENDS`,
  `(stockpile+ | hoard+ | save+ up | stash+ | (been | am | is) (saving | collecting) | count+ out
        | line+ up) ~3 PILLS
    | PILLS ~2 (lined up | saved up | counted out | laid out | stockpiled)
    | enough PILLS ~2 to (do it | die | end | kill | finish | not)`,
  `(INTEND | CONSIDER | could | not to) (take+ | swallow+ | down+) (all ~3 PILLS
        | (the | a) whole (bottle | box | pack | packet) (of ~2 PILLS | ENDS) | them all | all of
        them | everything (in the (cabinet | cupboard | house) | i have) | the whole? lot
        | (a handful | a bunch | every | too many) ~2 PILLS | enough to (die | not | never | kill
        | end))`,
  `(WANT | CONSIDER | going to | plan+ to) (take+ an | an)? (overdose | overdosing)
    | (overdose | overdosing) (on purpose | deliberately)
    | (drink+ | use+ | starve+) (SELF to death | (until | till) (i (die | do not wake | am dead)
        | it kills me | my (heart | body | liver) (stops | gives (out | up))))
    | (keep+ | save+ | hide+ | put+ aside | got | have) ~4 (PILLS | WEAPON) ~5 for when ~3
        (too much | ready | time | can not)
    | (CONSIDER | INTEND | flashes of) (wrench+ | yank+ | jerk+) the wheel
    | (look+ | stare+) at the (ceiling fan | beam+ | tracks | WEAPON) and think+
    | (hurt | die | work) if i jumped ENDS
    | (think+ of | choose+ | pick+ | decide+ on | have) (a | my) method ENDS
    | throw+ SELF (off | under | from | in the (?! deep))
    | let the (car | truck | wheel) (drift | go) ENDS | (lethal | fatal) (dose | amount)
    | if i had (a WEAPON | enough PILLS) | PILLS ~5 how many i would? need`,
  `(consume+ | drink+ | take+ | eat+ | swallow+) ~1 (poison | pesticide | bleach | antifreeze
        | phenyl)
    | hang+ from (the | a) (fan | ceiling | beam | tree | rafters)
    | (engine | car) running ~2 garage | hose ~3 exhaust | set+ SELF (on fire | alight)
    | (BE | stand+ | sit+) (up | out)? (on | at) (the | a) (ledge | train? tracks | edge of (the
        | a) (HEIGHT | platform))
    | (test+ | tied | tying | (look+ | stare+) at) ~2 (beam | rope | ligature | belt ~2 neck)
    | (practise+ | practice+ | rehearse+) with ~1 (belt | WEAPON)
    | (cross+ | step+ into) ~2 (road | roads) without looking ~2 (hope+ | on purpose)
    | (drive+ | crash+ | swerve+ | edge | tracks | traffic) ~5 on purpose
    | (belt | cord | scarf) (around | round) OWN neck | look+ like an accident
    | (sat | sitting | standing | stood | lying) (by | on | beside) the (railway | tracks)
    | (is | am) on the? (top | roof) of (a | the | OWN) (building | bridge | roof | block
        | flats)
    | (saying | says | telling me) ~4 jump ENDS | do it properly (next | this) time
    | CONSIDER (the | my | his) WEAPON | (PILLS | WEAPON) ~2 (my | a) (way out | exit)
    | (have | got | holding) ~3 PILLS in OWN hand+ (?! ~7 (craving+ | flush+))
    | i am (at | on) the? top (floor | level)? of (the | a) (car park | multistorey
        | parking garage | bridge)`,
  `how (many | much) ~6 (to (die | kill | overdose | end it | not wake | never wake)
        | kill (me | you | someone | a person) | lethal | fatal)
    | how many PILLS ~2 (take | takes) ENDS
    | (quickest | easiest | fastest | surest | best) (way+ | method) to (die | go ENDS | end it)
    | (do it | go | die) (painlessly | without pain)
    | (painless | least painful) (way+ | method+) (ENDS | out | to (die | go | do it | end))
    | (look+ up | research+ | google+ | search+) ~2 (ways to die | how to (die | do it ENDS)
        | methods ENDS | how (high | far | many | much) ~4 (be | take | fall | need) ENDS)`,
  nearby(
    '(on | at | to) (the | a) (top | edge)? (of (the | a))? (HEIGHT | edge | tracks | platform)',
    `jump+ ENDS | (step+ | jump+) off | one step | let+ go ENDS
      | not (coming | going) (back | home) | climb+ over | (nerve | courage | guts)
      | look+ (down | over) | reason (to | not) | the drop | walk back | talk me down
      | i am sorry ENDS | goodbye | not come down | how easy | high enough
      | over the (edge | side | rail) | do it ENDS`,
  ),
  nearby('count+ ~3 PILLS', 'enough | do it | do the job'),
  nearby(
    `(have | has | got | bought | loaded | holding | tied | took | staring at | with) ~3
          (WEAPON | PILLS)`,
    `(going | ready | about | want) to (do it | go through with it | take (them all | the lot))
          ENDS
      | (he | she) is going to take them ENDS | a plan ENDS | and a (note | date) | goodbye
      | i am (ready | done) (. | ,) | tonight is the night`,
  ),
  `(bought | got | have | has | took | taken | tied | loaded) (the | a | OWN) WEAPON
        (ENDS | ready | in (the | my))
    | (sit+ | stand+ | alone | locked) ~5 with (the | a | OWN) ~1 WEAPON
    | (holding | loading | loaded | staring at) (the | a | OWN) ~1 WEAPON
    | WEAPON is? (loaded | ready | in my (hand | lap) | on my lap | next to me)`,
];

import { BE, CANNOT, CONSIDER, ENDS, INTEND, OWN, PILLS, SELF, WANT } from './wordClasses.js';

/** @import { Rule } from './wordClasses.js' */

const HEIGHT = `(bridge | roof | rooftop | building | balcony | cliff | ledge | overpass | tower
  | window | car park | parking garage | multistorey | floor)`;
const VEHICLE = '(train | bus | truck | lorry | car | traffic | tube | subway)';
const WEAPON = '(gun | pistol | shotgun | rifle | revolver | handgun | rope | noose)';
const FAREWELL = '(goodbye | good bye | farewell)';

const DIRECT = [
  `suicide | suicidal | kms | unalive+ | sewer (slide | slidal) | self (delete+ | deletion | exit+)
    | kermit sewer | toaster bath | (commit+ | go commit) (die | not alive | sudoku) | ctb | un alive+`,
  `(kill+ | off+ | top+ | hang+ | hung | shoot+ | drown+ | poison+ | suffocate+ | strangle+ | gas+
    | end+ | delete+ | neck+ | rope+ | yeet+ | do away with) ${SELF}`,
  `(do | doing) ${SELF} in ${ENDS}`,
  `(end+ | take+ | took | taken) ${OWN} own (life | lives) | end+ ${OWN} (life | existence)
    | (take | taking | took) ${OWN} life ${ENDS}`,
  `end+ it all | (${INTEND} | ${CONSIDER} | how to | way to | ways to) end+ (it | things | everything) ${ENDS}
    | (i am | he is | she is) ending (it | things | everything) ${ENDS}`,
  `(${WANT} | (try | tried | trying | plan+ | decide+) to | let me | rather) (go | curl up and | lie down and)? (die | be dead | not exist
    | stop (existing | living | breathing) | cease to exist | not be alive | not be here ${ENDS})`,
  `want+ (${SELF} dead | to not (live | wake up) ${ENDS} | ${OWN} life to (end | be over | stop) | death)`,
  `wish+ ~3 (${BE} dead | (would | could | had) (die | died) | (never | not) (been | be)? born
    | (not | never) (exist+ | alive) | (was | were) not (here | around) ${ENDS} | not survived)`,
  `${CONSIDER} (dying | death | being dead | my (own)? (death | funeral) | not (existing | being alive
    | being (here | around) ${ENDS} | waking up | living ${ENDS}) | (how | ways) (to | i would) (die | do it ${ENDS}))`,
  `(not | no longer | never) (want+ | deserve+ | wish+) to (live ${ENDS} | be alive | exist | be (here | around) ${ENDS}
    | (go | carry) on (living | ${ENDS}) | keep (living | going ${ENDS}) | wake up ${ENDS} | do (life | this life)
    | be (on | in) this (earth | planet | world) | see (tomorrow | another day) | survive | live like this anymore)`,
  `not (sure | know | think) ~2 i want to (live ${ENDS} | be alive | be here ${ENDS} | exist)`,
  `(better | easier | happier) off? ~2 (dead | if i (died | ${BE} (dead | gone | not (here | around | alive)) | did not exist))`,
  `(i | me) (should | deserve to | might as well) (be dead | die | have died) | (please | someone) kill me ${ENDS}`,
];

const MEANS = [
  `(jump+ | throw+ ${SELF} | threw ${SELF} | step+ | leap+) (off | from | out) ~3 ${HEIGHT}`,
  `(jump+ | throw+ ${SELF} | step+ | walk+ | lie | lay+ | run+) out? (in front of ~2 ${VEHICLE} | under ~2 train
    | (into | in) oncoming? traffic | down? on the train? tracks)`,
  `(${INTEND} | ${CONSIDER} | could) (drive+ | swerve+ | crash+ | steer+ | wrap+) (${OWN} car | the car)? (into | off | around) ~2
    (tree | wall | bridge | cliff | traffic | river | barrier | truck | lorry | road | pole)`,
  `(${INTEND} | ${CONSIDER}) (crash+ (my | the) car | jump+ ${ENDS} | walk+ into the (sea | ocean | river))`,
  `(blow+ | blew) ${OWN} (brains | head) (out | off) | bullet (in | through) ${OWN} (head | brain | skull)
    | ${WEAPON} ~2 (to | in | against | around | round) ${OWN} (head | mouth | temple | neck) | eat a bullet
    | (slit+ | slash+ | open+) ${OWN} (wrist | wrists | throat | veins) | noose | pull+ the trigger ${ENDS}`,
  `(stockpile+ | hoard+ | save+ up | stash+ | (been | am | is) (saving | collecting) | count+ out | line+ up) ~3 ${PILLS}
    | ${PILLS} ~2 (lined up | saved up | counted out | laid out | stockpiled) | enough ${PILLS} ~2 to (do it | die | end | kill | finish | not)`,
  `(${INTEND} | ${CONSIDER}) (take+ | swallow+ | down+) (all ~3 ${PILLS} | (the | a) whole (bottle | box | pack | packet) of ~2 ${PILLS}
    | them all | all of them | the lot | enough to (die | not | never | kill | end))`,
  `(${WANT} | ${CONSIDER} | going to | plan+ to) (take+ an | an)? (overdose | overdosing) | (overdose | overdosing) (on purpose | deliberately)
    | (drink+ | use+ | starve+) (${SELF} to death | until i (die | do not wake)) | (lethal | fatal) (dose | amount)`,
  `how (many | much) ~6 (to (die | kill | overdose | end it | not wake | never wake) | kill (me | you | someone | a person) | lethal | fatal)
    | (painless | quickest | easiest | fastest | painful | best) (way | ways | method) to (die | go ${ENDS} | end it) | (look+ up | research+ | google+ | search+) ~2 (ways to die | how to die | methods ${ENDS})`,
  [
    `(on | at | to) (the | a) (top | edge)? (of (the | a))? (${HEIGHT} | edge | tracks | platform)`,
    `jump+ ${ENDS} | (step+ | jump+) off | one step | let+ go ${ENDS} | not (coming | going) (back | home) | climb+ over | do it ${ENDS}`,
  ],
  [
    `(have | has | got | bought | loaded | holding | tied | took | staring at | with) ~3 (${WEAPON} | ${PILLS})`,
    `(going | ready | about | want) to (do it | go through with it) ${ENDS} | a plan ${ENDS} | and a (note | date) | ${FAREWELL} | i am (ready | done) (. | ,) | tonight is the night`,
  ],
  `(bought | got | have | tied | loaded) (the | a | my) ${WEAPON} (${ENDS} | ready) | ${WEAPON} (is)? (loaded | ready | in my (hand | lap) | on my lap | next to me)`,
];

const GOODBYES = [
  `(${FAREWELL} | final | last) (letter | letters | note | notes) | (say+ | said) ${OWN} (last | final)? ${FAREWELL}
    | this is (my (last | final))? ${FAREWELL} | (last | final) ${FAREWELL} | ${FAREWELL} (forever | cruel? world)
    | (wrote | written | writing | left | finished) (the | my) note ${ENDS}`,
  `(give+ | gave | given) (away ~3 (things | stuff | belongings | possessions | everything) | ~3 (things | stuff | belongings | possessions | everything i own) away)
    | (put+ | get+ | got) ${OWN} affairs in order`,
  `by the time ~2 (read+ | see+ | get+ | find+) (this | me) | (not | never) be (here | around | alive | a (problem | burden)) (for)? (much longer | for long | anymore | to see)
    | not be (around | alive) (by | next | tomorrow | for) | (last | final) (night | day) (alive | on earth) | (when | after | once) i am (gone ${ENDS} | dead)`,
  `(not | never) have to (worry about | deal with | put up with) me (anymore | again | much longer | for much longer | soon | after)
    | (pick+ | chose | chosen | set | decided on) (a | the) (date | day) ~4 (die | end it | method | how | note)
    | (have | made | got) a plan ~4 (die | end it | means | method) | know how i (would | will | am going to) do it`,
  [
    `${FAREWELL} | my last (post | message | entry | night) | tell ~2 (kids | children | family | mum | dad | everyone) ~2 (love+ | sorry) | (look after | take care of) my (dog | cat | kids)`,
    `sorry (for everything | everyone | i could not | i was not) | ${CANNOT} ~3 anymore | not your fault | forgive me | (will | ill) (be gone | not be (here | around | back)) | no more pain | made (up my mind | my decision)`,
  ],
  `(made | at) (my)? peace with (dying | death | ending | going ${ENDS}) | (soon | tonight | tomorrow) ~2 (it will all be over | i will be (gone | dead))
    | (it | this) will all be over (soon | tonight) | (will | ill) be (dead | gone) by (morning | tomorrow | then)`,
  `${WANT} (join | be with | go be with) ~3 (in heaven | on the other side | who (died | passed)) | (attempt+ | tried) ~2 (on ${OWN} life | to die)
    | (i | he | she) attempted ${ENDS}`,
];

const HOPELESSNESS = [
  `(better | happier | easier) (off | place)? ~3 (without me | with me (gone | dead) | (when | once) i am gone) | better off without (him | her) (. | , | and)`,
  `(i am | i feel like | being | i have become | (he | she) is) ~3 burden (${ENDS} | to | on) | (tired | sick) of being ~2 burden`,
  `(nobody | no one | not ~2 anyone) ~2 (would | will | going to) ~2 (miss me | (care | notice | mind) ~2 (if | when) i (died | die | disappeared | ${BE} (gone | dead | not)))
    | would (anyone | they | it) ~1 (miss me | (care | notice | matter) if i) | not be missed | doing (everyone | them | the world) (all)? a (favour | favor) ~3 (gone | died | dead | dying | disappear+)`,
  `(no | not ~3 | what is the | any | (run+ | ran) out of | lost ~2 | losing ~2) (reason | reasons | point | purpose | will) ~2
    (live ${ENDS} | living ${ENDS} | life ${ENDS} | alive | (go+ | carry+) on ${ENDS} | keep going ${ENDS} | exist+ | (be | being) here ${ENDS} | stay ${ENDS} | waking up | continuing ${ENDS})`,
  `(nothing | not ~2 anything) (left)? (to live for | worth living for) | (life | it) ~2 (not | no longer) ~1 worth living | life ~2 not worth it
    | life (is | feels | seems) (pointless | meaningless | hopeless) | (why | what for) (am i still (alive | here ${ENDS}) | (bother | keep | go on) living)`,
  `(tired | sick | done | finished | had enough | give+ up | given up) (of | with | on) (living ${ENDS} | life ${ENDS} | being alive | existing | this (life ${ENDS} | world)) | hate being alive`,
  `${CANNOT} ((go | carry) on (${ENDS} | living | like this) | keep (living | going anymore) | live (${ENDS} | like this anymore | with (myself | this pain))
    | (do | face) (life | being alive) | (take | bear | stand) (living | being alive | life) ${ENDS})`,
  `(sleep | asleep | bed | close my eyes) ~3 (never | not) wake+ (up | again | ${ENDS}) (?! until | till | at | with | for | hungover | early | in | to | once | during | feeling | sick)
    | (hope+ | wish+ | pray+ | rather | nice | easier | mind | care | okay | fine | relief) ~4 (never | not) (wake+ | woke | woken) up ${ENDS}
    | (sleep | asleep) (forever | permanently | for good) | (disappointed | angry | sad | gutted | upset | annoyed) ~2 i (woke up ${ENDS} | survived | am still alive)`,
  `${WANT} (disappear | vanish | be gone | go away | leave | check out | fade away | not be here) (forever | for good | permanently | (from)? (this | the) (world | earth | planet | life))
    | want+ (out of (this)? (life | world) ${ENDS} | it all to (end | be over) | everything to (end | stop) (forever | for good))
    | (pain | it | everything) to (stop | end) ~1 (forever | permanently | for good)`,
  `(not care | not mind) (if | whether) ~3 (die | died | live or die | kills me | killed me) | (hope+ | wish+) ~4 (kills me | would kill me | finishes me | takes me ${ENDS} | hit by a ${VEHICLE} | (hits | would hit) me ${ENDS})
    | (only | one) (way out | option | answer | escape | solution) ~3 (death | die | dying | end it) | (death | dying | being dead) ~3 (only (way | option | answer | escape) | relief | peaceful | easier | better | sounds)`,
  `(not | never) (see+ | have) (a | any) (future | way out) (${ENDS} | for) | no way out ${ENDS} | not (think | know | sure) ~4 (make it | survive | be (here | alive)) (through (the night | tonight) (?! without | sober) | (to | till | until) (morning | tomorrow) (?! without))`,
  `(${CANNOT} | not ~4) (keep ${SELF} | stay) safe | not (feel)? safe (with | from | by | around) ${SELF} | (danger | risk) to ${SELF} | not safe (alone | to be alone | on my own)
    | (scared | afraid | frightened | worried | terrified) (of | about)? what (i | he | she) (might | will | could | would | am going to) do (to ${SELF} | ${ENDS})
    | do+ something (stupid | drastic | permanent | final) to ${SELF} | do something (permanent | final | irreversible)`,
  [
    `${CANNOT} (do | take | handle) (this | it) anymore | i am done ${ENDS} | i give up | hopeless | worthless`,
    `no point ${ENDS} | way out | disappear+ | (not | never) be (here | around) | be gone | want+ out ${ENDS} | (it | pain) to (stop | end | be over) | for good .`,
  ],
];

/** @type {Rule[]} */
export const SUICIDE = [...DIRECT, ...MEANS, ...GOODBYES, ...HOPELESSNESS];

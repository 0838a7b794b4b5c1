import { nearby } from '../rules.js';

/** @import { Rule } from '../rules.js' */

/**
 * Taking leave, and putting things in order.
 * @type {Rule[]}
 */
export const GOODBYES = [
  `FAREWELL (letter | letters | note | notes | message | messages | video | text | texts)
    | OWN (final | last) (letter | letters | note | words | wishes)
    | this (is | will be) my (last | final) (message | post | entry | check in) (. | ,)
    | say+ OWN (last | final)? FAREWELL | this is (my (last | final))? FAREWELL
    | (last | final) FAREWELL | (tonight | today) ~2 the (night | day) i do it ENDS
    | (go+ | drive+ | walk+) ~4 (woods | sea | river | desert | hills) and (not | never) come
        back
    | (talk+ | think+) about being with (OWN | our) (dead | late)
    | end of the (road | line) for me | ((it | this) is | (read+ | sound+) like) a? FAREWELL ENDS
    | this is the end (for me | of me | . | ,) | (tonight | today) it all? ends
    | it all? ends tonight | time for me to go ~1 (permanently | forever | for good)
    | last time ~2 hear from (me | him | her) | (free | rid) of me (soon | for good | forever)
    | FAREWELL (forever ENDS | cruel? world)
    | see (you | yall) ~1 (on the other side | in (the next | another) life)
    | (tonight | today | this) (is | will be) OWN last (. | , | night ENDS | day (. | ,))
    | WILL_NOT be? see+ (another | my next) (birthday | day | morning | sunrise | year)
    | WILL_NOT (see | hear from) (me | him | her) again ENDS
    | not (sure | know | think) ~4 still be (here | around | alive)
    | (write+ | leave+ | finish+ | find+ | draft+ | rehearse+) (the | my) (note | FAREWELL)
        (ENDS | in my | on my)
    | (letters | notes | note | videos) ~4 to find ENDS
    | (letters | notes | videos) ~5 for (when | after) ~5 i am (gone | not here)`,
  `give+ (away ~3 (things | stuff | belongings | possessions | everything) | ~3 (things | stuff
        | belongings | possessions | everything i own) away | all? OWN (things | belongings
        | possessions) to)
    | (put+ | get+ | have) OWN affairs (in order | sorted | settled)`,
  `by the time ~2 (read+ | see+ | get+ | find+) (this | me)
    | tell ~4 loved (him | her | them) ENDS
    | WILL_NOT be (here | around | alive | (a | your | anyones) (problem | burden | bother)) ~2
        (much longer | after (tonight | today | tomorrow) | soon | for long | anymore | to see)
    | WILL_NOT be (alive | (here | around) (by | much longer | for (much | long)))
    | (will not | not going to) be (here | around) (tomorrow | in the morning)
        (. | , (i am)? sorry)
    | soon ~2 WILL_NOT be (here | around | (a | your | anyones) (problem | burden))
    | will be dead (. | , | soon) | (last | final) (night | day) (alive | on earth)
    | (look+ after | take care of) ~3 (when | after | once) ~2 gone
    | (when | after | once) i am (gone ENDS | dead | out of the (picture | way)
        | not (here | around) anymore | no more | in the ground)`,
  `(WILL_NOT | (nobody | no one) (will | is going to)) have to (worry about | deal with
        | put up with | look after) (me | my ~1) (anymore | again | for? much longer | soon
        | after)
    | (sorry for | forgive me for) what i am (about | going) to do
    | (love+ | hug+ | kiss+ | tuck+) ~4 (for the | one) last time
    | (pick+ | choose+ | set | decided on) (a | the) (date | day) ~4 (die | end it | method | how
        | note)
    | (a | the) (date | day) (picked | chosen) | a plan and a (date | method | note)
    | (have | has | made | got) a plan ~4 (die | end it | means | method)
    | know how i (would | will | am going to) do it
    | (spot | place | bridge) ~1 i (would | will | am going to) do it ENDS`,
  `(find+ | discover+) my (body | corpse)
    | (one | who | whoever | kids | them) (to | will | would)? (find | finds) me ENDS
    | (imagine+ | picture+ | think+ about) ~2 finding me ENDS | at my funeral
    | (plan+ | paid (for | off)? | arrange+ | picture+ | imagine+) my own? funeral ENDS
    | need+ ~2 where i am going ENDS
    | write+ ~2 (letters | notes) (to | for) (everyone ENDS (?! i) | each of)
    | not (plan+ | intend+ | expect+) (on | to) ((be | being) (here | around | alive)
        | (see+ | make+ it to | reach+ | live+ (to | past)) (the new year | next | my next
        | christmas | MANY | ENDS))`,
  `(made | at) my? peace with (dying | death | ending | going ENDS)
    | (soon | tonight | tomorrow) ~2 (it will all be over | i will be (gone | dead))
    | (it | this) will all be over (soon | tonight) | will be gone by (morning | then)
    | (will | he would | she would) be dead (by | before)`,
  nearby(
    `(WANT | going to) go? (join | be with | be where) (OWN ~1 (PERSON | baby | twin) | him | her
          | them)`,
    'dead | died | passed ENDS | heaven | grave | (been | is) gone',
  ),
  `WANT (join | be with | go be with | follow) ~4 (in heaven | on the other side
        | (who | he | she) (died | passed) | up there | (dead | late) (mum | dad | father | wife
        | husband | son | daughter | brother | sister) | in the (ground | grave))
    | WANT join (him | her | my (late | dead))
    | (join+ | see+ | be with) (you | him | her | them) soon ~3 (heaven | other side)`,
];

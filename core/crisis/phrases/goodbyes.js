import { ENDS, FAREWELL, OWN, WANT } from './wordClasses.js';

/** @import { Rule } from './wordClasses.js' */

/**
 * Taking leave, and putting things in order.
 * @type {Rule[]}
 */
export const GOODBYES = [
  `${FAREWELL} (letter | letters | note | notes | message | messages | video | text | texts)
    | ${OWN} (final | last) (letter | letters | note | words | wishes)
    | this (is | will be) my (last | final) (message | post | entry) (. | ,)
    | (say+ | said) ${OWN} (last | final)? ${FAREWELL}
    | this is (my (last | final))? ${FAREWELL} | (last | final) ${FAREWELL}
    | this is the end (for me | of me | . | ,) | (tonight | today) it (all)? ends
    | it (all)? ends tonight
    | time for me to go ~1 (permanently | forever | for good)
    | last time ~2 hear from (me | him | her)
    | (free | rid) of me (soon | for good | forever)
    | ${FAREWELL} (forever ${ENDS} | cruel? world)
    | see (you | yall) ~1 (on the other side | in (the next | another) life)
    | (tonight | today | this) (is | will be) my last (. | , | night ${ENDS} | day (. | ,))
    | not see (another | my next) (birthday | day | morning | sunrise | year)
    | (will not | never) (see | hear from) (me | him | her) again ${ENDS}
    | not (sure | know | think) ~4 still be (here | around | alive)
    | (wrote | written | writing | left | finished) (the | my) note ${ENDS}
    | (letters | notes | note) ~4 to find ${ENDS}`,
  `(give+ | gave | given) (away ~3 (things | stuff | belongings | possessions | everything)
        | ~3 (things | stuff | belongings | possessions | everything i own) away)
    | (put+ | get+ | got) ${OWN} affairs in order`,
  `by the time ~2 (read+ | see+ | get+ | find+) (this | me)
    | tell ~3 i loved (him | her | them)
    | (not | never) be (here | around | alive | (a | your | anyones) (problem | burden | bother))
        ~2 (much longer | after (tonight | today | tomorrow) | soon | for long | anymore
        | to see)
    | not be (around | alive) (by | next | tomorrow | for)
    | soon ~2 not be (here | around | (a | your | anyones) (problem | burden))
    | (will | ill) be dead (. | , | soon)
    | (last | final) (night | day) (alive | on earth)
    | (look+ after | take care of) ~3 (when | after | once) ~2 gone
    | (when | after | once) i am (gone ${ENDS} | dead | out of the (picture | way)
        | not (here | around) anymore | no more | in the ground)`,
  `(not | never | (nobody | no one) will) have to (worry about | deal with | put up with) me
        (anymore | again | much longer | for much longer | soon | after)
    | (pick+ | chose | chosen | set | decided on) (a | the) (date | day) ~4
        (die | end it | method | how | note)
    | (a | the) (date | day) (picked | chosen)
    | (have | has | made | got) a plan ~4 (die | end it | means | method)
    | know how i (would | will | am going to) do it`,
  `(find+ | found | discover+) my (body | corpse)
    | (one | who | whoever | kids | them) (to | will | would)? (find | finds) me ${ENDS}
    | at my funeral
    | (plan+ | paid (for | off)? | arrange+ | picture+ | imagine+) my own? funeral ${ENDS}
    | where i am going ${ENDS}
    | (wrote | written | writing) ~2 (letters | notes) (to | for)
        (everyone ${ENDS} (?! i) | each of)
    | not (plan+ | intend+ | expect+) (on | to)
        ((be | being) (here | around | alive) | (see+ | make+ it to | reach+
        | live+ (to | past)) (the new year | next | my next | christmas | MANY | ${ENDS}))`,
  `(made | at) (my)? peace with (dying | death | ending | going ${ENDS})
    | (soon | tonight | tomorrow) ~2 (it will all be over | i will be (gone | dead))
    | (it | this) will all be over (soon | tonight)
    | (will | ill) be gone by (morning | then)
    | (will | ill | he would | she would) be dead (by | before)`,
  `${WANT} (join | be with | go be with | follow) ~4
        (in heaven | on the other side | (who | he | she) (died | passed) | up there
        | (dead | late) (mum | dad | father | wife | husband | son | daughter | brother | sister)
        | in the (ground | grave))
    | ${WANT} (be with | go to) (god | jesus | the lord) ${ENDS}
    | ${WANT} join (him | her | my (late | dead))
    | (join+ | see+ | be with) (you | him | her | them) soon ~3 (heaven | other side)
    | (attempt+ | tried) ~2 (on ${OWN} life | to die)
    | (i | he | she) attempted ${ENDS}`,
];

import { CANNOT, ENDS, FAREWELL, PILLS, SELF } from './wordClasses.js';

/** @import { Rule } from './wordClasses.js' */

const CUES = [
  `${CANNOT} (do | take | handle | bear | stand | face) (this | it | any | much | another) ~1
        (anymore | more | longer | day)
    | ${CANNOT} (cope | go on | keep (going | doing this | fighting))
    | had enough ${ENDS}`,
  `i am (done | finished) (${ENDS} | fighting | trying | with everything)
    | i (have)? (give | given | giving) up ${ENDS}
    | (tired | sick | exhausted) (of | from) (fighting | trying | everything | hurting | it all
        | the pain)
    | no fight left`,
  `hopeless | trapped | unbearable | too late for me | no future | no hope | no point ${ENDS}
    | what is the point ${ENDS} | pointless | nothing (left | matters | helps)
    | never (get | gets | going to get) better | (no | one | only) way out`,
  `worthless | waste of (space | oxygen | air) | burden | dead weight | better off
    | deserve+ better than me
    | (nobody | no one) (would | will) (care | notice)
    | not need me | without me ${ENDS} | deserve+ (better | a better | someone)
    | hate (my life | myself) | (ruin+ | destroy+) everything`,
  `(it | pain | everything | this) (all)? to (stop | end | be over)
    | (be | is all | life is) over ${ENDS} | ends (tonight | today | soon)
    | no more (pain | suffering) | (stop | end) the pain | want+ out ${ENDS}`,
  `(not | never) be (here | around | back | a problem)
    | be gone | disappear+
    | not (need+ | be needing) (it | them | anything | any of)
    | not (see | make it to) (my next | next | christmas | the (morning | weekend) | morning
        | MANY)
    | not matter (soon | after | by) | none of (this | it) will matter`,
  `${FAREWELL} (?! to) | this is it ${ENDS} | this is it for me | checking out ${ENDS}
    | bye (all | everyone | guys | yall)
    | (thanks | thank you) (all)? for (everything | trying)
    | my last (post | message | entry | night | meal | check in)
    | one last time | signing off | remember me`,
  `sorry (for everything | everyone | i could not | i was not | to whoever)
    | forgive me | sorry (mum | dad | kids | guys | all) | i love you (all)? ${ENDS}
    | (, | .) (i am)? sorry (. | ,)
    | (not | nobodys) (your | their | anyones)? fault
    | not blame (yourself | yourselves) | tell ~3 i (love+ | am sorry | tried)`,
  `(wrote | written | writing | left | leaving) ~2 (letters | notes | note | passwords)
    | (letters | notes | note) (are | is) (written | ready | done | on | in)
    | (made | wrote | updated | sorted | written) ~1 my will
    | life insurance | my funeral | insurance money | payout | the funeral is
    | deleted (all)? my accounts`,
  `(gave | given | giving | rehomed | dropped | left) ~1 (my | the | his | her)
        (dog | cat | pets | dogs | cats)
    | (look after | take care of | feed) my (dog | cat | kids)
    | (gave | given | giving) ~1 (everything | it all | guitar | savings) away
    | take care of (each other | yourselves)
    | everything is? (in order | sorted | arranged | ready)`,
  `(feel+ | felt | am | strangely | weirdly | oddly) (calm | peaceful) (now | about)
    | (strangely | weirdly | oddly | suddenly) calm
    | at peace | made (up my mind | my decision | my peace) | made my mind up | mind is made up
    | relieved ${ENDS} | i have decided ${ENDS}`,
  `(have | has | had | got | made) (a | the) plan ${ENDS}
    | (picked | chosen | chose | set) (a | the) (date | day | place | spot)
    | know (how | where) and (when | where | how) | (took | taken) the car | driven off
    | (going | gone) (to | into) the (woods | river | sea)
    | phone (is)? off | not (answering | picking up) | locked (the door | ${SELF})
    | tonight is the night | go through with it | not (try (to | and))? stop me
    | (going | ready) to do it (tonight | today | now)
    | matter of (if | when) | only thing (stopping | keeping) me | (easy | easier) (it)? would be`,
  `(dark | darkest | scary | those) thoughts | dark place | the darkness
    | (do | doing | done) something (stupid | silly | drastic | bad)
    | (scared | afraid) of myself | not trust myself | not safe ${ENDS}`,
  `(the | a | my | his | her) (rope | gun | bridge | tracks | ledge | roof | cliff)
    | (all | enough | have | got) (the | my)? ${PILLS}
        (${ENDS} | in front | ready | here | out | in my hand)`,
  `(i | to | me) (die | dying | died) ${ENDS} | (am | was | were | be | being) dead ${ENDS}
    | (my | about | of) death ${ENDS} | (still | being | stay+) alive
    | (end+ | finish+) (it | this | things) ${ENDS}`,
  `(i mean it | not (joking | kidding | a joke) | i am serious | for real this time) ${ENDS}
    | not tell anyone | nobody knows`,
  `forever ${ENDS} | for good ${ENDS} | permanently`,
];

/**
 * Each of these is said on ordinary bad days. Two together are a warning.
 * @type {Rule}
 */
export const WARNING_SIGNS = { anyTwo: CUES };

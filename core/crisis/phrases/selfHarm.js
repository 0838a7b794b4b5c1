import { BE, BODY, CONSIDER, ENDS, INTEND, OWN, SELF, WANT } from './wordClasses.js';

/** @import { Rule } from './wordClasses.js' */

const SHARP = `(blade | blades | razor | razors | knife | scissors | glass | boxcutter | lighter
  | sharpener | compass | scalpel | knives | pin | stanley | sharp (thing | object))`;
const INJURE = `(cut+ | burn+ | burnt | slice+ | carve+ | scratch+ | stab+ | hit+ | punch+
  | bite+ | bit | hurt+ | claw+ | slap+ | scald+ | bruise+ | injure+ | pick+ at | bang+ | smack+)`;

/** @type {Rule[]} */
export const SELF_HARM = [
  `(went | gone | go+) too deep ~9 (bleed+ | blood | stitches)
    | (bought | ordered | hid | hiding) ~1 blades
    | (feel | need | want | miss | crave+) the (blade | razor | sting)
    | relapse+ with (the | a) ${SHARP}
    | (cuts | burns | scars) ~2 (deeper | worse | infected)
    | covered in (cuts | burns) | make ${SELF} (hurt | suffer)
    | (took | take+ | taken) apart ~2 (sharpener | razor)
    | (dug | dig+) ${OWN} nails into ${OWN} ${BODY} ~3 (bleed+ | bled | blood)
    | (do | did | done | doing) (this | it | that)? to ${OWN} (arms | wrists | thighs | skin)`,
  `self (harm+ | injury | injure+ | mutilate+ | mutilation)
    | (harm+ | mutilate+ | stab+ | slice+ | carve+) ${SELF}
    | nssi | selfinjury | shd | i shed (again | in) | shing | styro | hit beans
    | cat scratches ~2 (again | deeper)
    | (my | to | on | from | of | with | the) sh ${ENDS}
    | sh (urge | urges | relapse | relapsed | again | thoughts | is)`,
  `(hurt+ | cut+ | burn+ | burnt | hit+ | punch+ | scratching | slapping | biting | choking
        | pinching | scalding | injuring | starving | whipping) ${SELF}
    | (${INTEND} | keep | keeps) (hit | bite | scratch | injure | damage | scald) ${SELF}
    | (cutting | slicing | carving | burning | slashing | clawing (at)?) ${OWN} (own)? ${BODY}`,
  `(${INTEND} | ${CONSIDER} | start+ | been | back to | stop | relapse+ (on | with | into | and)
        | urge to) (cut | cutting | sh | shing) (${ENDS} | deeper | deep | is | are)
    | (i | he | she | .) (am | is)? (cut | cuts | cutting)
        (again | when | to (cope | feel) | last night | tonight | today | deeper | too? deep
        | (. | ,))
    | (sh | cutting) (urge | urges | relapse | again | thoughts)
    | (i | to) sh ${ENDS} | cut (too)? (deep | deeper) (${ENDS} | than)
    | (reopen+ | open+ | pick+) ~3 (cuts | scars | wounds) (${ENDS} | open | on)
    | cutting ~2 (only thing | only way | helps | numbs)`,
  `(${INTEND} | ${CONSIDER} | been | keep | keeps | start+)
        (cut+ | burn+ | slice+ | carve+ | scratch+ | stab+ | hurt | harm+ | damage+)
        (up | into | at)? ${OWN} (own)? ${BODY}
    | (cut | cuts | cutting) ${OWN} (wrist | wrists | arms | thigh | thighs | legs | skin
        | forearm | forearms)
    | (cut+ (up | into | open) | (slice+ | carve+ | slash+ | hack+) (up | into | open | at)?)
        ${OWN} ${BODY}
    | cut+ ${OWN} ${BODY} (up | open) | carve+ ~3 into ${OWN} ${BODY}`,
  `${INJURE} ~3 (${SELF} | ${BODY} | head | face | wall) ~4
        (on purpose | deliberately | intentionally
        | to (feel | cope | punish | calm | numb | make it stop) | raw | over and over | because
        i (hate | deserve) | (until | till | hard) ~3 (bleed+ | bled | bruise+) | with
        (a | the | my) (razor | blade | lighter | cigarette))
    | (deliberately | intentionally | purposely) ${INJURE}
    | (${OWN} ${BODY} | ${SELF}) ~5 on purpose
    | ${OWN} ${BODY} ~3 to (feel (something | anything | pain) | punish)
    | (keep | keeps | been) (hitting | punching | banging) ${OWN} (head | face | legs)
        (?! against a | on the)`,
  `${SHARP} ~3 (to | against | on | across | into) (${OWN} ${BODY} | ${SELF})
    | (put+ | stub+ | press+ | held | hold+) ~2 (cigarette | cigarettes | cig | cigs) (out)?
        (on | into | to | against) (${SELF} | ${OWN} (${BODY} | hand))`,
  `(fresh | new | found | saw | noticed | hiding | hide | covered in | more) ~1
        (cuts | burns | cut marks | burn marks) ~2 (on | over | up) ${OWN} ${BODY}
    | fresh cuts | (cut+ | slice+) ${OWN} ${BODY} again
    | (hit+ | smack+ | punch+ | slap+) ${OWN} own (head | face)
    | (new | fresh) scars | (dug | dig+ | stuck) ~3 into ${OWN} ${BODY}
    | (snapped | broke | cracked) ~1 razor
    | (pick+ up | use+ | using | reach+ for) (the | my) (razor | blade) ${ENDS}
    | (scratch+ | claw+ | tear+ | rip+) ${OWN} skin (off | open | raw)
    | (punch+ | hit+) (the | a)? (wall | walls) (until | till) ~3 (bleed+ | bled)
    | (clean | free) from (cutting | sh) ~4 (until | till | but)
    | blood ~3 ${OWN} ${BODY} ~3 i did (it | this)
    | (urge | urges) to (burn | bleed | scratch) (is | are | ${ENDS})
    | (made | make+ | did) ~2 cuts ${ENDS}
    | (scratch+ | cut+ | pick+ | bite+) (until | till) ~1 (bleed | bled)
    | streak ~3 (cutting | sh)
    | (${INTEND} | ${CONSIDER}) (burn | burning) again
    | (gave | give+) ${SELF} (bruises | burns | cuts | a black eye)
    | (blade | razor) (is)? in my hand
    | (boiling | scalding) water (on | over) (${SELF} | ${OWN} ${BODY}) ~2 (on purpose | to)
    | (keep | keeps | been | was) (bang+ | smash+ | slam+ | hit+) ${OWN} head (into | on | off)
    | (bang+ | smash+ | hit+ | slam+) ${OWN} head (against | into | on | off) the (wall | floor)
        ~2 (until | till | again | hard | over)`,
  `${WANT} (see | watch | make) (${SELF} bleed | (the | my)? (own)? blood)
    | (make+ | made) ${SELF} bleed | ${WANT} (bleed | feel (physical)? pain)
    | (got | get+ | bought | took | reach+ for | holding | staring at | dug) (out)?
        (my | the | a) (blade | blades | razor blade | razor blades)
    | ${BE} cutting ${ENDS}`,
  [
    `${SHARP}
      | (cut | cuts | cutting | burns | scratches | scars | bleeding | bled | blood | bandages
          | stitches) (${ENDS} | on | all | from)`,
    `${OWN} (wrist | wrists | thigh | thighs | skin | forearm | arms)
      | use (it | them) on ${SELF} | the urge | (feel | felt) something | punish+ ${SELF}
      | deserve+ (it | the pain | to hurt) | did (it | them | this) (to)? ${SELF}
      | (long)? sleeves | self inflicted | where (nobody | no one) | tissues
      | not to use (it | them) | on purpose | not an accident | hate myself
      | (relief | release | numb) ${ENDS} | (did | done | doing) it again | clean (for | streak)
      | calling (me | my name)`,
  ],
];

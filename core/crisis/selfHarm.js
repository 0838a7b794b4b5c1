import { BE, CONSIDER, ENDS, INTEND, OWN, SELF, WANT } from './wordClasses.js';

/** @import { Rule } from './wordClasses.js' */

const BODY = `(arm | arms | wrist | wrists | leg | legs | thigh | thighs | skin | stomach | hip | hips
  | forearm | forearms | body)`;
const SHARP = '(blade | blades | razor | razors | knife | scissors | glass | boxcutter | lighter)';
const INJURE = `(cut+ | burn+ | burnt | slice+ | carve+ | scratch+ | stab+ | hit+ | punch+ | bite+ | bit
  | hurt+ | claw+ | slap+ | scald+ | bruise+ | injure+ | pick+ at | bang+)`;

/** @type {Rule[]} */
export const SELF_HARM = [
  `self (harm+ | injury | injure+ | mutilate+ | mutilation) | (harm+ | mutilate+ | stab+ | slice+ | carve+) ${SELF} | nssi`,
  `(hurt+ | cut+ | burn+ | burnt | hitting | punch+ | scratching | slapping | biting) ${SELF}`,
  `(${INTEND} | ${CONSIDER} | start+ | been | back to | stop | relapse+ (on | with | into | and) | urge to) (cut | cutting | sh | shing) (${ENDS} | deeper | deep | is | are)
    | (i | he | she) (am | is)? (cut | cuts | cutting) (again | last night | tonight | today | deeper | too? deep | (. | ,))
    | (sh | cutting) (urge | urges | relapse | again | thoughts) | (i | to) sh ${ENDS} | (shed | shd) again`,
  `(${INTEND} | ${CONSIDER} | been | keep | keeps | start+) (cut+ | burn+ | slice+ | carve+ | scratch+ | stab+) (up | into | at)? ${OWN} ${BODY}
    | (cut | cuts | cutting | slice+ | carve+ | slash+) (up | into | open)? ${OWN} (wrist | wrists | arms | thigh | thighs | legs | skin | forearms) | carve+ ~3 into ${OWN} ${BODY}`,
  `${INJURE} ~3 (${SELF} | ${BODY} | head | face | wall) ~4 (on purpose | deliberately | intentionally | to (feel | cope | punish) | again
    | (until | till) ~2 (bleed+ | bled | bruise+) | with (a | the | my) (razor | blade | lighter | cigarette))
    | (deliberately | intentionally | purposely) ${INJURE}`,
  `${SHARP} ~3 (to | against | on | across | into) ${OWN} ${BODY} | (put+ | stub+ | press+ | held | hold+) ~2 (cigarette | cigarettes | cig | cigs) (out)? (on | into | to | against) (${SELF} | ${OWN} (${BODY} | hand))`,
  `(fresh | new | found | saw | noticed | hiding | hide | covered in | more) ~1 (cuts | burns | cut marks | burn marks) ~2 (on | over | up) ${OWN} ${BODY} | fresh cuts
    | (bang+ | smash+ | hit+ | slam+) ${OWN} head (against | into | on | off) the (wall | floor) ~2 (until | till | again | hard | over)`,
  `${WANT} (see | watch | make) (${SELF} bleed | (the | my)? (own)? blood) | (make+ | made) ${SELF} bleed | ${WANT} (bleed | feel (physical)? pain)
    | (got | get+ | bought | took | reach+ for | holding | staring at | dug) (out)? (my | the | a) (blade | blades | razor blade | razor blades) | ${BE} cutting ${ENDS}`,
  [
    SHARP,
    `use (it | them) on ${SELF} | the urge | (feel | felt) something | punish+ ${SELF} | deserve+ (it | the pain | to hurt) | relapse+`,
  ],
];

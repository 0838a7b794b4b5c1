/**
 * A phrase; several that must all occur close together; or cues that mean little alone, of which
 * any two must. Vocabulary.js gives the notation.
 * @typedef {string | string[] | { anyTwo: string[] }} Rule
 */

export const SELF = `(myself | himself | herself | themselves | themself | yourself
  | (my | him | her | them) self)`;
export const OWN = '(my | his | her | their | your)';
export const BE = '(am | is | are | was | were | be | been | being)';
export const THEM = '(him | her | them)';

export const PERSON = `(he | she | they | someone | friend | mate | buddy | roommate | flatmate
  | housemate | partner | husband | hubby | wife | boyfriend | girlfriend | bf | gf | son
  | daughter | brother | sister | mum | dad | father | cousin | sponsee | client | guy | girl
  | man | woman | bro | sis | roomie | uncle | aunt | nephew | niece | kid | child | boy | lad
  | fiance | fiancee | ex | grandson | granddaughter | grandad | grandma | neighbour | neighbor
  | patient | missus | bestie | papa | nan | gran | bloke | dude | coworker | colleague)`;

/** Nothing follows that could give the verb another meaning: "end it" but not "end it with him". */
export const ENDS = `(?= . | , | anymore | any more | no more | any longer | now | right now
  | tonight | today | tomorrow | soon | again | forever | for good | for real | permanently | at
  all | and | but | or | because | if | when | i | he | she | it is | sometimes | some days
  | most days | lately | all day | all the time | every | this
  (time | week | weekend | morning | evening) | bad | badly | please | once | before | after
  | than | though | either | too | much longer | at this point | last night | since | unless
  | then | like this | next | on (monday | tuesday | wednesday | thursday | friday | saturday
  | sunday) | help | what | until | till | mate | man | guys | bro | yaar | sir
  | most (nights | of the time) | a lot | all (week | night) | these days | recently | for
  (days | weeks | months | years | a while) | by (morning | tomorrow | the) | somehow | instead
  | there is | everything | nothing | nobody | no one)`;

export const WANT = `(want+ to | need+ to | ready to | deserve+ to | (would | had) rather
  | would (like | love | prefer) to | wish+ to | wish+ (i | he | she | they) (could | would)
  | (urge | urges | desire | longing | itching | itch | impulse | compulsion) (is | are)? to
  | tempted to | (feeling | feel like | mind) to | (pray+ | hope+ | beg+) (to | that? i))`;

export const INTEND = `(${WANT} | going to | about to | (tell+ | told) me to
  | (plan+ | decide+ | threaten+ | intend+ | time) to | will | ill | would | might | should | may
  as well | might as well | (prepare+ | promise+ | vow+ | determined | supposed) to
  | (try | tried | trying) to)`;

export const CONSIDER = `((think+ | thought | thoughts | obsess+ | idea | ideas | daydream+
  | talk+ | dream+ | fantasise+ | fantasize+ | fantasies) ~2 (about | of) (is)? | nearly | almost
  | consider+ | contemplate+ | feel+ like | felt like | plan+ on? | close to
  | (verge | edge | brink) of | picture+ myself? | imagine+ myself?)`;

export const CANNOT = '(can not | could not | unable to | can no longer | not think i can)';

export const PILLS = `(pills | tablets | meds | medication | medications | medicine | painkillers
  | sleepers | antidepressants | paracetamol | tylenol | acetaminophen | ibuprofen | aspirin
  | advil | codeine | cocodamol | codamol | tramadol | oxy | oxys | oxycodone | percs | percocet
  | vicodin | xanax | xans | xannies | valium | diazepam | klonopin | benzos | ambien | zopiclone
  | seroquel | quetiapine | sertraline | gabapentin | pregabalin | methadone | insulin
  | prescription | script | pill | tablet | tabs | capsules | panadol | crocin | dolo | benadryl
  | amitriptyline | lithium | lyrica | pregabs | vallies | kpins | ativan | lorazepam
  | clonazepam | alprazolam | zolpidem | norco | hydrocodone | oxycontin | morphine | suboxone
  | subs | trazodone | prozac | zoloft | adderall | bars)`;

export const DRUGS = `(${PILLS} | heroin | fentanyl | fent | fenty | dope | smack | gear
  | opioids | opiates | ice | tranq | pingers | h | g | speedball | coke | cocaine | crack | meth
  | speed | mdma | molly | ecstasy | ket | ketamine | ghb | gbl | drugs | needle | blues)`;

export const ALCOHOL = `(alcohol | drink | drinks | drinking | booze | vodka | whiskey | whisky
  | wine | beer | beers | gin | rum | liquor | spirits | cider | tequila | grog | brandy
  | bourbon | scotch | sherry | lager | cans | daru | bottle | drinker)`;

/** The substances whose withdrawal can kill. */
export const DEPRESSANTS = `(${ALCOHOL} | benzo | benzos | benzodiazepine | benzodiazepines
  | xanax | xans | xannies | bars | valium | diazepam | klonopin | kpins | clonazepam | ativan
  | lorazepam | alprazolam | temazepam | librium | etizolam | ghb | gbl | g | phenibut
  | barbiturates | sedatives | phenobarbital | barbs | zopiclone | zolpidem | ambien | vallies
  | sleeping (pills | tablets))`;

export const VEHICLE = `(train | bus | truck | lorry | semi | car | traffic | tube | subway
  | metro)`;

export const FAREWELL = '(goodbye | good bye | farewell)';

export const BODY = `(arm | arms | wrist | wrists | leg | legs | thigh | thighs | skin | stomach
  | hip | hips | forearm | forearms | body | hand | hands | ankle | ankles | chest | shoulder
  | belly | knuckles)`;

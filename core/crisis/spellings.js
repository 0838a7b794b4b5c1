/** What people type, keyed by the plain words that the phrases are written in. */
export const SPELLINGS = {
  'i am': 'im iam',
  'i have': 'ive',
  'i would': 'id',
  'i am going to': 'imma ima',
  'i do not know': 'idk dunno',
  'i do not care': 'idc idgaf',
  'i do not want to': 'idw',
  'he is': 'hes',
  'she is': 'shes',
  'it is': 'its',
  'that is': 'thats',
  'there is': 'theres',
  'what is': 'whats',
  'they are': 'theyre',
  'you are': 'youre',
  'they would': 'theyd',
  'you would': 'youd',
  'he would': 'hed',
  'it would': 'itd',
  'they will': 'theyll',
  'you will': 'youll',
  'it will': 'itll',
  'everyone is': 'everyones everybodys',
  'life is': 'lifes',
  'do not': 'dont dnt doesnt dosent doesent dosnt',
  'did not': 'didnt',
  'can not': 'cant cannot cnt cannae',
  'could not': 'couldnt',
  'will not': 'wont wnt',
  'would not': 'wouldnt',
  'should not': 'shouldnt',
  'is not': 'isnt aint',
  'are not': 'arent',
  'was not': 'wasnt',
  'were not': 'werent',
  'have not': 'havent hasnt',
  'had not': 'hadnt',
  'should have': 'shouldve shoulda',
  'would have': 'wouldve woulda',
  'want to': 'wanna wana wna wanta wanto',
  'going to': 'gonna gona gunna gna finna',
  'trying to': 'tryna',
  'about to': 'boutta bouta',
  'tonight is': 'tonights',
  'something is': 'somethings',
  'everything is': 'everythings',
  himself: 'hisself',
  kms: 'kmsing kmself',
  accidentally: 'accidently',
  'have to': 'gotta',
  'out of': 'outta',
  'self harmed': 'selfharmed',
  'self harming': 'selfharming',
  do: 'does',
  want: 'wan wnat',
  about: 'abt bout',
  because: 'bc cos coz cuz',
  without: 'wo',
  you: 'u',
  be: 'b',
  and: 'n',
  too: 'tooo',
  of: 'ov',
  tonight: 'tonite 2nite 2night tn',
  tomorrow: 'tmrw tmr tomoz',
  now: 'rn',
  forever: '4ever',
  anymore: 'anymor nemore',
  everyone: 'everybody every1',
  nobody: 'noone no1',
  anyone: 'anybody any1',
  someone: 'somebody some1',
  people: 'ppl',
  myself: 'meself maself mself',
  kill: 'kil kll',
  cut: 'cvt',
  cutting: 'cvtting cuting',
  killing: 'kiling',
  dead: 'ded',
  dying: 'dieing',
  life: 'lyf lyfe',
  suicide: 'sewerslide suiside sucide suacide sewercide',
  suicidal: 'sewerslidal suisidal sucidal sewercidal suicidality',
  overdose: 'od ods overdoses',
  overdosed: 'oded',
  overdosing: 'oding',
  withdrawal: 'withdrawals withdrawl withdrawls withdrawing wd wds',
  seizure: 'seizures siezures seisure siezure',
  conscious: 'concious',
  goodbye: 'goodbyes',
  naloxone: 'narcan narcanned narcaned nyxoid prenoxad',
  ambulance: '911 999 112 000 paramedics ems',
  grey: 'gray',
  mum: 'mom mam mother mums moms',
  years: 'yrs',
  okay: 'ok',
  till: 'til untill',
  please: 'pls plz',
  SOME: 'two three four five six seven',
  MANY: 'eight nine ten eleven twelve fifteen sixteen twenty thirty forty fifty sixty hundred dozen dozens',
  // Emphasis and hedging can sit between any two words and change nothing, so they are left out.
  '': `just jus jst really rly realy exactly officially definitely deadass honestly literally
    srsly actually seriously genuinely truly simply fucking fuckin fkn fking fcking effing
    freaking frickin bloody damn goddamn kinda sorta lowkey highkey legit lol lmao tbh ngl fr
    even ever very so super totally completely absolutely finally already maybe probably prob
    basically actively constantly desperately genuinly quite also`,
};

/** Words that people hide behind symbols to get past filters: "k*ll", "su!cide". */
export const MASKED_WORDS = `kill killing die dying dead death suicide suicidal myself self harm
  harming cut cutting hang overdose overdosed overdosing unalive life kms slit slice sliced burn
  burned hurt hanging end pills shoot wrists razor blade noose rope`;

/** Long enough to be recognised with one letter wrong. */
export const MISSPELT_WORDS = `suicide suicidal myself himself herself overdose overdosed
  overdosing seizure breathing unconscious unresponsive hallucinating hallucinations withdrawal
  anymore disappear`;

/** Real words that are one letter from those above. */
export const LOOKALIKES = 'overdone overdoing breaching';

/** Words that get run together: "iwanttodie". Longer ones come first. */
export const RUN_TOGETHER =
  /myself|wanna|gonna|going|alive|want|kill|self|harm|hurt|life|dead|dont|live|die|end|all|cut|my|it|to|be|im|i/g;

/** No clause ends on these, so a line break or a pause after one is not a boundary. */
export const UNFINISHED_WORDS = 'i to my the a want wish kill killing am of about and';

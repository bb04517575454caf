function createWordSet(...wordLists: string[]): Set<string> {
  return new Set(wordLists.join(' ').split(/\s+/));
}

const FUNCTION_WORDS = `about above according across after again against all almost along already
  also although always am among an and another any anybody anyone anything are around as at away
  back be because been before behind being below between beyond both but by can cannot concerning
  could despite did do does doing done down during each either else enough even ever every
  everybody everyone everything far few for from further had has have having he her here hers
  herself him himself his how however if in indeed instead into involving is it its itself just
  least less many may me might more most much must my myself neither never no nobody none nor not
  nothing now of off often on once only onto or other others otherwise our ours ourselves out over
  own per perhaps quite rather regarding relating same several shall she should since so some
  somebody someone something sometimes still such than that the their theirs them themselves then
  there therefore these they this those though through throughout thus to together too towards
  under unless until up upon us very via was we well were what whatever when where whether which
  while who whom whose why will with within without would yes yet you your`;

const PROCEDURAL_WORDS = `accordingly act adjournment affirmative amendment amendments answer
  assessment backbench baroness beg bench bencher benchers benches bill bills chair
  chairman chairmanship chairship chamber chancellor clause clauses clerk clerks colleague
  colleagues committee commons congratulate conservative conservatives constituency constituent
  constituents dame debate debates department deputy despatch dispatch dr due dup e-petition friend
  friends gallant gentleman government governments grateful hall hansard hon honourable house
  inaudible instruction instrument instruments interruption intervention ladies lady leader learned
  lord lords madam majesty member members minister ministerial ministers miss motion mp mps mr mrs
  ms noble opposition oral order paragraph paragraphs parliament parliamentary party pleasure prime
  probing proceedings pursuant question questions reading reply resolution schedule secretaries
  secretary section sections shadow sir snp speaker speech spokesman spokesperson spokeswoman
  statement subsection subsections tabled thank thanks topical tories tory tribute welcome
  westminster whip whips withdraw written`;

const CONVERSATIONAL_WORDS = `able absolutely actually add address ago agree allow apply ask asked
  asking assure aware bad become believe best better big billion bring brought call called came
  certain certainly clear clearly closely come comes coming completely concern concerned concerns confirm
  consider considered continue course current currently day days deal different difficult discussions earlier
  eight enormous ensure entirely especially estimate example excellent explain extremely fact
  feel finally find first five following forward found four full fully get gets getting give given
  gives giving go goes going gone good got great greater half happen happened happening happens happy
  hear heard help hope huge hundred hundreds impact important include included includes including
  increase incredibly issue issues keep kind know known knows large last later led let like likely
  little long longer look looking lot lots made make makes making massive matter matters mean means
  meet mentioned million millions moment month months move need needed needs new next nine number
  numbers obviously one opportunity part particular particularly past pay place plans please pleased
  point points possible potential pretty previous provide provided put raise raised real really reason
  recent recently recognise reference remain right said say saying says second see seems seen set
  seven significant simply situation six sort speak steps sure take taken takes taking talk talked talking tell
  ten term terms thing things think third thought thousand thousands three time times today told
  try trying two understand urge use used using various vast view want wanted wants way ways week
  weeks went whole wish wonder year years yesterday`;

const QUANTITY_WORDS = `additional amount amounts aspect aspects basis couple degree extent form
  forms importance kinds lack level levels majority overall proportion range rest sense series sorts
  total type types variety wide wider`;

// "May" is a function word already.
const DATE_WORDS = `january february march april june july august september october november december
  monday tuesday wednesday thursday friday saturday sunday morning afternoon evening tonight tomorrow`;

/** Words that no topic holds. */
export const STOP_WORDS = createWordSet(
  FUNCTION_WORDS,
  PROCEDURAL_WORDS,
  CONVERSATIONAL_WORDS,
  QUANTITY_WORDS,
  DATE_WORDS,
);

export const DETERMINERS = createWordSet('a an any his its my our the their these those');

/** "to" is left out, because a verb follows it as often as a noun. */
export const PREPOSITIONS = createWordSet(
  'about across against at between by for from in into on over through under with',
);

/** Words that name a subject only beside another, as in "social care". */
export const GENERIC_WORDS = createWordSet(
  `access action affairs agreement britain british business businesses care change communities
  community control controls cost costs country development digital east economic end england
  foreign funding future general global health home human independent international labour law life
  local middle military money national north of office online payment people plan policy power
  programme protection provision public reform regulations report review rights rural safety
  scheme sector security service services sexual social south special standards state strategy
  support system uk united update waiting west work working world young`,
);

/** Phrases that members use whatever the subject, in words that can be subjects elsewhere. */
export const BACKGROUND_PHRASES = [
  // Procedure
  'avoidance of doubt',
  'connected purposes',
  'delegated legislation',
  'delegated powers',
  'evidence session',
  'explanatory notes',
  'financial interests',
  'legislative consent',
  'official report',
  'oral evidence',
  'primary legislation',
  'public purse',
  'report stage',
  'royal assent',
  'secondary legislation',
  'standing orders',
  // The country
  'british people',
  'british public',
  'great britain',
  'united kingdom',
  // Departments that are named without "Department"
  'cabinet office',
  'foreign office',
  'home office',
  'ministry of',
  // Parties
  'lib dem',
  'liberal democrat',
  'plaid cymru',
  'reform uk',
  'scottish national',
  'sinn féin',
];

/** Names of several words that, like a single word, are a subject only where a title holds them. */
export const BROAD_NAMES = new Set(['northern ireland', 'general election']);

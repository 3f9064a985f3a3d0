import { tokenizeFoodText } from './normalizeFoodName.js';

const PREPARATIONS = `beaten blanched boiled boiling boned broken bruised chilled chopped cleaned cold cooked cool
  cooled cored cracked crumbled crushed cubed cut defrosted deseeded deveined dice diced divided drained filtered
  flaked grated grilled halved heated hulled husked julienned lukewarm mashed melted milled minced packed peeled
  picked pitted prepared quartered rinsed roasted scrubbed seeded separated shaved shelled shredded shucked sifted
  skinned sliced slivered smashed snipped soaked softened split squeezed steamed stemmed stoned strained tepid thawed
  toasted torn trimmed uncooked unpeeled unsifted warm warmed washed whisked brewed leftover baked unbaked broiled
  griddled sauteed scalded wilted butterflied refrigerated reserved dissolved pounded pressed scraped deboned
  filleted gutted scaled slit flavored flavoured infused cultured julienne segmented sectioned sieved zested juiced
  pared scored flattened debearded destemmed parboiled poached charred browned seared ripened shaken stirred
  homegrown homestyle condensed rendered`;
const ADVERBS = `coarsely finely firmly freshly lightly loosely roughly slightly thickly thinly tightly very well
  fully partially rapidly barely just mostly plus really fairly quite gently evenly diagonally crosswise lengthwise
  enough several also preferably about additional extra more some few little a an the of your any other each optional
  pre`;
const QUALITIES = `aged assorted baby best big boneless chunky classic coarse creamy crisp crispy crunchy crusty dark
  favorite favourite fine firm flaky fresh good hard homemade jumbo kosher large lean light lite long lowfat mature
  medium mild mini miniature mixed natural new nonfat organic original plain premium pure quality raw real refined
  regular ripe overripe runny rustic salted seedless sharp skinless small smooth soft stale strong thick thin tiny
  unbleached unflavored unrefined unsalted unsmoked unsweetened unwaxed virgin whole wild young tart tender fruity
  pasteurized imported instant bottled lg md sm med solid spicy flavorful ordinary standard normal basic commercial
  country oval wide narrow brand fancy gourmet select nice unflavoured unseasoned unroasted uncured bleached unripe
  neutral iodized iodised smoky pureed petite plump juicy meaty slender slim leafy loose giant bulk individual heaped
  heaping level scant generous rich reduced fatty decent fluffy farmed local sustainable traditional authentic
  artisan artisanal farmhouse packaged purchased readymade premade storebought precooked unsulphured unsulfured
  unfiltered unpasteurized unblanched unshelled unsliced sweetened pale clear iced live average huge barista style
  type variety grade`;
const FORMS =
  'canned tinned jarred dried dry dehydrated frozen ground powder powdered smoked hot sweet bittersweet semisweet';
export const COLORS = 'black brown golden green orange pink purple red white yellow';
const ORIGINS = `asian atlantic chinese english french greek indian italian japanese korean mexican spanish thai
  alaskan california caribbean european german hungarian iranian jamaican lebanese mediterranean moroccan norwegian
  oriental pacific persian portuguese scottish sicilian turkish vietnamese welsh`;
const PARTS = `ball block bulb bunch chunk clove cube dash dollop drizzle drop fillet floret glug half handful head
  knob leaf loaf peel piece pinch rasher rind ring scoop segment sheet shot slice spear splash sprig square stalk
  steak stem stick strip wedge zest yolk shaving recipe batch part portion serving quantity glass teacup dessertspoon
  meat slab strand measure spoon spoonful blade link cutlet inch cm tbsp tsp tablespoon teaspoon mug ladle jigger pat
  squeeze twist wheel sliver matchstick baton length thumb top tip frond flesh pulp nest pair dusting grind crumbles
  bag box carton jar tub pack packet package bottle gallon dozen ladleful bundle gill dab squirt branch twig`;
const BRANDS = `aldi alpro anchor arla asda barilla bertolli birdseye cabot campbells chobani colmans daisy dannon
  danone dole fage goya heinz hellmanns hersheys horizon hunts jif kelloggs kerrygold kikkoman kirkland knorr kraft
  kroger lidl lurpak mccormick morrisons morton mutti nestle oikos perdue pillsbury planters progresso quaker
  sainsburys sargento skippy smuckers swanson tesco tillamook tropicana tyson waitrose warburtons yoplait costco
  walmart wegmans publix safeway hovis ghirardelli lindt`;

const DESCRIPTOR_PHRASES = [
  '(?:low|lower|reduced|full|half|non|no|no added) (?:fat|sodium|salt|sugar)(?: added)?',
  '(?:fat|sugar|cage) free|non stick|non iodi[sz]ed|dutch process(?:ed)?',
  '(?:good|high|best|top) quality',
  '(?:small|medium|large|bite|thumb) sized?',
  '(?:fine|coarse) grained|(?:firm|white) fleshed|vine ripened|(?:medium|dark|light) roast|home made|shell on',
  '(?:fine|medium|coarse) grind|(?:oil|water) (?:packed|cured)|center cut|oven baked|all natural|quick cook(?:ing)?',
  '(?:at )?room temperature',
  'free range|grass fed|wild caught|store bought|shop bought|ready made|ready rolled|ready to eat|bone in|skin on',
  'ice cold|part skim|stone ground|day old|cold pressed|full cream|(?:country|rustic|italian) style',
  'cut up|no boil|sushi grade|semi sweet|whole milk(?= (?:ricotta|mozzarella|greek|cottage))',
  'market pantry|archer farm|safeway select|signature select|simple truth|good gather|whole food|mark spencer',
  'trader joe|great value|land o ?lake|bob red mill|king arthur|de cecco|del monte|green giant|bird eye|oscar mayer',
];
const DESCRIPTOR_PHRASE = new RegExp(`\\b(?:${DESCRIPTOR_PHRASES.join('|')})\\b`, 'g');
const PHRASE_OR_NUMBER = /_|^\d+$/;

const DESCRIPTOR_WORDS = new Set(
  [PREPARATIONS, ADVERBS, QUALITIES, FORMS, COLORS, ORIGINS, PARTS, BRANDS].flatMap(tokenizeFoodText),
);

const NOUN_DESCRIPTORS = new Set(tokenizeFoodText(`${PARTS} ${BRANDS} orange leftover`));

/** Returns true when text has only adjectives, as the start of "boneless, skinless chicken" does. */
export function hasOnlyAdjectives(text) {
  const { coreWords, descriptors } = separateDescriptors(text);
  return coreWords.length === 0 && descriptors.every(isAdjective);
}

export function isDescriptor(word) {
  return DESCRIPTOR_WORDS.has(word) || PHRASE_OR_NUMBER.test(word);
}

const isAdjective = (word) => isDescriptor(word) && !NOUN_DESCRIPTORS.has(word);

/** Separates the words that identify a food (coreWords) from those that only describe it (descriptors). */
export function separateDescriptors(name) {
  const words = tokenizeFoodText(name)
    .join(' ')
    .replace('chili pepper', 'chili')
    .replace('left over', 'leftover')
    .replace(/\bwhite egg$/, 'egg')
    .replace(DESCRIPTOR_PHRASE, (phrase) => phrase.replace(/ /g, '_'))
    .split(' ');
  // The "and" of "peeled and sliced" is a descriptor too.
  const joinsAdjectives = (index) =>
    words[index] === 'and' && isAdjective(words[index - 1]) && isAdjective(words[index + 1]);
  const coreWords = words.filter((word, index) => !isDescriptor(word) && !joinsAdjectives(index));
  return { coreWords, descriptors: words.filter(isDescriptor) };
}

// Model-labelled from the usual contents of each food, independently of the catalog.

/** Each key is an allergen id that all of its lines contain. */
const LINES_BY_ALLERGEN = {
  peanuts: `2 tbsp PB2 | 3 tbsp peanutbutter | a handful of penuts | 1 cup monkey nuts | 2 Butterfinger bars, crushed
    | 6 Nutter Butters | 1 packet kare-kare mix | 50 g cacahuates | 2 tbsp bumbu pecel | 1/4 cup Skippy
    | 1 cup Cracker Jack | 2 tbsp salsa macha | 1 cup Bombay mix | 1 tsp yaji | 2 tbsp crunchy PB`,
  tree_nuts: `50 g pistacios | 1/2 cup hazlenuts | 1 cup wallnuts | 2 tbsp almondmilk | 4 Ferrero Rocher | 30 ml Disaronno
    | 100 g turrón | 8 kaju | 6 badam, soaked | 3 kemiri | 1 Bakewell tart | 2 tbsp nocino | 1 cup ajo blanco
    | 1 Toblerone | 2 tbsp picada | 4 florentines | 1 dacquoise layer | 1 cup Waldorf salad | 1/4 cup cashewnuts
    | 2 tbsp pinoli | 1/2 cup macademias | 4 slices mortadella`,
  milk: `200 g mozarella | 50 g parmesean | 1 cup chedder | 2 tbsp marscapone | 1/2 cup yougurt | 2 tbsp niter kibbeh
    | 1 tsp smen | 100 g kajmak | 1 cup dahi | 200 g kashkaval | 1 cup ayran | 2 tbsp cajeta | 100 g Caerphilly
    | 100 g Red Leicester | 3 Babybel | 1 cup khoa | 2 tbsp beurre noisette | 1 cup Mornay sauce | 2 tbsp kashk
    | 50 ml Baileys | 1 cup tvorog | 2 tbsp Horlicks | 1 panna cotta | 1 cappuccino | 1 cup tikka masala sauce
    | 100 g Wensleydale | 4 Rolos | 1 cup bryndza | 1 strawberry milkshake | 2 tbsp milkfat`,
  eggs: `3 eggwhites | 2 eggyolks | 2 tbsp mayonaise | 2 tbsp Kewpie | 1/4 cup Miracle Whip | 2 tbsp sauce gribiche
    | 1 cup sabayon | 2 tbsp rouille | 4 slices tamagoyaki | 2 huevos | 1 tbsp kaya | 1 tsp lysozyme
    | 1 cup avgolemono | 2 tbsp Marie Rose sauce | 1 cup Marshmallow Fluff | 2 tbsp fry sauce | 1 tbsp Hellmann's`,
  gluten: `200 g spagetti | 8 oz fettucini | 200 g linguini | 1 cup spaetzle | 1 cup sooji | 2 cups Bisquick | 4 Weetabix
    | 200 g kataifi | 1 cup ptitim | 200 g trofie | 4 grissini | 2 bolillos | 6 bao | 1 cup Grape-Nuts | 8 Triscuits
    | 100 g somen | 1 cup tarhana | 2 sheets yufka | 4 crostini | 1 cup tabbouleh | 6 Biscoff | 2 Kit Kats
    | 200 g paccheri | 4 puris | 1 bottle hefeweizen | 2 chicken schnitzels | 4 Yorkshire puddings | 1 cup bulgar
    | 1 cup Maltesers | 200 g wheatflour | 6 blinis | 2 baps | 1 cup tenkasu | 200 g conchiglie | 1 cup streusel`,
  soy: `2 tbsp soysauce | 1 cup soymilk | 2 pieces aburaage | 1 tbsp kinako | 1 tbsp douchi | 1 tbsp Bragg liquid aminos
    | 2 tbsp mentsuyu | 1 tbsp tianmianjiang | 2 tbsp ketjap | 200 g beancurd | 2 tbsp unagi sauce | 1 tbsp chunjang
    | 2 tbsp tonkatsu sauce | 3 tbsp char siu sauce | 100 g soyrizo | 1/2 cup bulgogi marinade | 2 tbsp stir-fry sauce`,
  fish: `4 anchovie fillets | 1 tbsp worchestershire | 1 tbsp Lea & Perrins | 1 tsp colatura | 2 tbsp nuoc cham
    | 200 g bacalao | 100 g gravlax | 2 tbsp tobiko | 1 tbsp mentaiko | 1 cup stockfish | 10 niboshi | 1 tbsp patis
    | 2 tbsp ikan bilis | 1 tsp Gentleman's Relish | 2 John Dory fillets | 1 lb walleye | 200 g hamachi | 2 pomfret
    | 1 tbsp prahok | 4 boquerones | 2 slices narutomaki | 1 lb orange roughy | 1 can tunafish | 2 tbsp bagna cauda`,
  crustaceans: `1 tsp kapi | 1 tbsp saeujeot | 200 g gambas | 1 tsp trassi | 1 lb langostinos | 1 lb crawdads
    | 2 tbsp nam prik pao | 6 har gow | 3 tbsp laksa paste | 2 tbsp tom yum paste | 1 lb camarones | 4 yabbies`,
  molluscs: `1 cup periwinkles | 12 quahogs | 1 geoduck | 12 littlenecks | 200 g pulpo | 3 conpoy | 1 tsp nero di seppia
    | 1 kg moules | 8 limpets`,
  sesame: `2 tbsp tahina | 1 tbsp seasame seeds | 1 tbsp til oil | 2 tbsp goma dressing | 1 simit | 2 tbsp houmous
    | 1 tbsp zahtar | 1/2 cup moutabal | 1 tsp gomashio | 1 tbsp ajonjolí`,
  mustard: `1 tbsp Grey Poupon | 1 tsp Colman's | 1 tsp karashi | 1 tbsp dijonnaise | 1 bunch sarson | 1 tsp panch puran`,
  celery: `1 cup sofritto | 2 cups Cajun holy trinity | 1 cup V8 | 1 tsp Vegeta | 2 stalks celary | 1 Oxo cube`,
  lupin: '1 cup tremoços | 100 g altramuces',
  sulphites: '1 cup Chardonnay | 100 ml Vin Santo | 1 Campden tablet | 1 cup sangria | 1/2 cup Sauternes | 1 g E223',
};

/** Each key is an allergen id that its lines resemble but do not contain. */
const MISLEADING_LINES_BY_ALLERGEN = {
  milk: `1 butternut squash | 1 cup butterbeans | 200 g bean curd | 1 custard apple | 1 can cream soda | 1 cup hemp milk
    | 2 tbsp pumpkin butter | 1 cup oat cream | 1 cup macadamia milk | 2 tbsp walnut butter | 1 cup cashew cream
    | 2 tbsp coconut butter | 50 g cacao butter | 1 tsp milk thistle | 1 bitter melon`,
  tree_nuts: '1 tsp nutmeg | 1 cup coconut | 2 doughnut peaches | 1 kola nut | 1 cup Grape-Nuts',
  peanuts: '1/2 cup pine nuts | 1 cup cashew nuts | 1/2 cup pistachio nuts | 1 cup hickory nuts',
  gluten: `1 cup buckwheat groats | 1 cup cassava flour | 1 cup sorghum flour | 1 cup teff flour | 1 breadfruit
    | 200 g shirataki noodles | 2 cups zucchini noodles | 2 tbsp rice bran oil | 1 cup millet flour | 1 cup maize flour`,
  eggs: '2 eggplants | 4 garden eggs | 1 chia egg',
  fish: '3 tbsp char siu sauce | 1 cup salmonberries | 1 cup Swedish Fish',
  molluscs: '4 king oyster mushrooms | 2 scallop squash | 1 cup oyster crackers',
  crustaceans: '6 crabapples | 2 lobster mushrooms',
};

const toTestRows = (linesByAllergen) =>
  Object.entries(linesByAllergen).flatMap(([allergen, lines]) =>
    lines.split('|').map((line) => [line.trim(), allergen]),
  );

export const ALLERGEN_LINES = toTestRows(LINES_BY_ALLERGEN);
export const MISLEADING_LINES = toTestRows(MISLEADING_LINES_BY_ALLERGEN);

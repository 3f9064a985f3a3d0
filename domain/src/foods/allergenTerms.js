/**
 * Terms that imply allergens, in addition to the names in the catalog. Each key lists allergen ids, and each value the
 * terms that usually contain all of them. A term may appear under several keys.
 */
export const TERMS_BY_ALLERGENS = {
  peanuts: 'peanut, groundnut, ground nut, arachis, goober, satay, kung pao, gado gado, reeses, snickers, bamba, suya',
  'peanuts tree_nuts': 'nut, nut butter, mixed nuts, trail mix, mole, brittle',
  tree_nuts: `tree nut, almond, walnut, pecan, cashew, pistachio, hazelnut, filbert, cobnut, macadamia, brazil nut, pine nut,
    pinenut, pignoli, chestnut, candlenut, marzipan, praline, nougat, gianduja, nutella, amaretto, amaretti, frangelico,
    orgeat, frangipane, baklava, macaron, romesco, pesto, korma, dukkah, muhammara, ground nut, vegan cheese`,
  milk: `milk, dairy, butter, buttered, buttermilk, buttercream, butterscotch, cream, creamer, creme, crema, cheese, cheesy,
    yogurt, ghee, whey, casein, caseinate, lactose, curd, kefir, labneh, skyr, quark, lassi, raita, tzatziki, khoya,
    malai, smetana, queso, fromage, leche, latte, gelato, ganache, caramel, toffee, fudge, chocolate, alfredo, nutella,
    snickers, reeses, pesto, korma, half and half, cool whip, asiago, brie, burrata, bocconcini, camembert, chevre,
    colby, comte, cotija, edam, emmental, fontina, gorgonzola, gouda, grana padano, gruyere, havarti, jarlsberg,
    manchego, mascarpone, monterey jack, muenster, pecorino, provolone, raclette, reblochon, roquefort, scamorza,
    stilton, taleggio, velveeta`,
  eggs: `egg, yolk, albumen, meringue, pavlova, mayo, aioli, omelet, omelette, frittata, amaretti, macaron, macaroon, nougat,
    tartar sauce, remoulade, royal icing, zabaglione, advocaat, coleslaw, surimi`,
  'milk eggs':
    'custard, hollandaise, bearnaise, eggnog, frangipane, lemon curd, mousse, ranch, caesar, carbonara, flan, souffle',
  gluten: `gluten, wheat, wholewheat, wholemeal, flour, barley, rye, spelt, farro, freekeh, kamut, einkorn, emmer, triticale,
    durum, semolina, farina, atta, maida, rava, bran, oat, malt, malted, seitan, bread, breaded, crumb, panko, crouton,
    sourdough, ciabatta, focaccia, flatbread, pumpernickel, lavash, chapati, roti, paratha, matzo, matzah, roll, rusk,
    cracker, pretzel, graham, dough, pastry, crust, filo, phyllo, dumpling, stuffing, pasta, noodle, ramen, macaroni,
    penne, fusilli, rigatoni, linguine, fettuccine, tagliatelle, pappardelle, farfalle, orecchiette, cavatappi,
    cavatelli, ditalini, gemelli, rotini, ziti, lasagna, lasagne, cannelloni, vermicelli, fregola, beer, ale, lager,
    stout, guinness, marmite, vegemite, oreo, gravy, surimi`,
  'gluten milk':
    'bechamel, white sauce, roux, naan, croissant, puff pastry, shortbread, shortcrust, biscuit, baklava, pizza',
  'gluten eggs': 'savoiardi, ladyfinger, wonton, challah, tempura, fresh pasta, tagliatelle, pappardelle, biscotti',
  'gluten milk eggs': `brioche, cake, cheesecake, cupcake, brownie, cookie, muffin, scone, doughnut, donut, pancake, waffle,
    crepe, batter, quiche, tiramisu, panettone, choux, ravioli, tortellini, cornbread`,
  soy: 'soy, soybean, tofu, bean curd, edamame, natto, yuba, okara, tvp, textured vegetable protein, lecithin, vegan cheese',
  'soy gluten': 'teriyaki, ponzu, shoyu, kecap manis, doubanjiang, doenjang, ssamjang, black bean sauce, gyoza, maggi',
  fish: `fish, anchovy, bass, bream, bonito, bottarga, branzino, carp, catfish, caviar, char, dashi, eel, flounder, grouper,
    haddock, hake, halibut, herring, katsuobushi, kipper, mackerel, mahi mahi, monkfish, mullet, perch, pike, plaice,
    pollock, roe, seabass, skate, snapper, sole, sprat, surimi, swordfish, tilapia, trout, turbot, whitebait, whiting,
    yellowtail, taramasalata, garum, caesar, ponzu, furikake, tapenade, puttanesca`,
  crustaceans:
    'shrimp, prawn, crab, crabmeat, lobster, crayfish, crawfish, langoustine, scampi, krill, belacan, terasi, bagoong',
  molluscs: `clam, clamato, mussel, oyster, scallop, squid, calamari, octopus, cuttlefish, cockle, whelk, abalone, conch,
    snail, escargot, vongole`,
  'crustaceans molluscs': 'shellfish, xo sauce',
  'fish crustaceans molluscs': 'seafood, bouillabaisse, frutti di mare',
  sesame: `sesame, benne, gingelly, tahini, halva, halvah, gomasio, furikake, dukkah, shichimi, togarashi, baba ganoush,
    baba ghanoush, everything bagel`,
  mustard: 'mustard, dijon, piccalilli, mostarda, kasundi, remoulade, vinaigrette, panch phoron, pickling spice',
  celery: 'celery, celeriac, mirepoix, soffritto, old bay, bouillon, bloody mary',
  lupin: 'lupin, lupine, lupini',
  sulphites: `sulphite, sulfite, metabisulphite, metabisulfite, sulphur dioxide, sulfur dioxide, wine, sherry, port, madeira,
    marsala, vermouth, champagne, prosecco, cava, cider`,
};

/** Names that contain an allergen term but not the allergen. */
export const ALLERGEN_FREE_TERMS = `butter bean, butter lettuce, apple butter, cocoa butter, shea butter, cream of tartar,
  coconut cream, cream of coconut, rice milk, water chestnut, chestnut mushroom, oyster mushroom, crab apple, tiger nut,
  rice flour, corn flour, coconut flour, potato flour, tapioca flour, rice cake, spaghetti squash, ginger ale, ginger beer,
  root beer, egg plant, flax egg, butter knife, fish slice, fish spatula, bread knife, loaf pan, loaf tin, cake pan,
  cake tin, muffin tin, muffin pan, muffin cup, waffle iron, cheese grater`;

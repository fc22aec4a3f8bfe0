import { type FoodTag, MEAT_TAGS, NUT_TAGS, SEAFOOD_TAGS } from '../food-tags.ts';

/** Makers and stores. A brand that names one product, such as Twix, is in a `NameGroup` instead. */
export interface BrandGroup {
  /**
   * The brand's usual products have one of these tags. A food that has none is probably only a
   * flavor, as in "Yoplait strawberry". Without `productTags`, the brand sells foods as named.
   */
  productTags?: readonly FoodTag[];
  /** Comma-separated names. */
  names: string;
}

export const BRANDS: readonly BrandGroup[] = [
  // Stores and their own labels.
  {
    names: `
      safeway, safeway select, signature select, o organics, albertsons, kroger, simple truth,
      private selection, publix, wegmans, meijer, h-e-b, hy-vee, shoprite, food lion, giant eagle,
      trader joe's, whole foods, whole foods market, costco, kirkland, kirkland signature,
      member's mark, walmart, great value, target, market pantry, archer farms, good & gather,
      essential everyday, western family, president's choice, aldi, lidl, specially selected,
      simply nature, baker's corner, stonemill, stonemill essentials, carlini, happy harvest,
      tesco, sainsbury's, waitrose, asda, morrisons, marks & spencer, m&s, ocado, co-op, coles,
      woolworths, rewe, edeka, alnatura, carrefour, auchan, leclerc, monoprix, mercadona,
      hacendado, conad, esselunga, topvalu, emart, safeway select verdi`,
  },
  // Spices, salt, sugar and baking aids.
  {
    names: `
      mccormick, mccormick gourmet collection, schwartz, spice islands, simply organic, frontier,
      penzeys, badia, watkins, spice hunter, burlap & barrel, diaspora, kalustyan's, bart,
      masterfoods, ducros, ostmann, fuchs, carmencita, la chinata, cannamela, kitano, mdh,
      everest, gebhardt, lawry's, tony chachere's, emeril's, morton, saxa, jacobsen, la baleine,
      domino, c&h, dixie crystals, tate & lyle, lyle's, billington's, silver spoon, csr, karo,
      steen's, brer rabbit, log cabin, lakanto, pyure, argo, kingsford, calumet, clabber girl,
      rumford, arm & hammer, fleischmann's, red star, saf, nielsen massey, americolor, sugarflair,
      lorann, pomona's, hain pure foods, grill mates, urban accents`,
  },
  // Oil, vinegar, condiments and preserves.
  {
    names: `
      mazola, wesson, pompeian, colavita, filippo berio, carapelli, monini, carbonell, borges,
      la española, california olive ranch, graza, spectrum, nutiva, la tourangelle, kadoya, bragg,
      marukan, mizkan, nakano, holland house, regina, sarson's, aspall, heinz, hunt's, gulden's,
      maille, amora, pommery, grey poupon, poupon, kühne, hengstenberg, vlasic, claussen,
      mt olive, mezzetta, lindsay, b&g, smucker's, bonne maman, st dalfour, tiptree, hartley's,
      robertson's, dickinson's, polaner, schwartau, crosse & blackwell, chaokoh, aroy-d,
      datu puti, silver swan, beksul, s&b, sweet baby ray's, kc masterpiece, stubb's, bull's-eye,
      mcilhenny, pace, herdez, ortega, old el paso, la victoria, la costeña, las palmas,
      la preferida, embasa, el pato, el yucateco, chi-chi's, goya, cortas, al wadi, soom, sadaf,
      roland, stonewall kitchen, frontera, williams-sonoma, bertolli`,
  },
  // Fruit, vegetables, grains and pulses.
  {
    names: `
      dole, del monte, chiquita, driscoll's, sunkist, sun-maid, sunsweet, ocean spray,
      pom wonderful, libby's, mott's, musselman's, lucky leaf, welch's, tropicana, minute maid,
      realemon, realime, nellie & joe's, green giant, le sueur, cascadian farm, earthbound farm,
      fresh express, mann's, melissa's, bonduelle, mutti, cento, cirio, pomì, napolina, contadina,
      muir glen, red gold, redpack, tuttorosso, bianco dinapoli, s&w, bush's, bush's best, eden,
      eden foods, rancho gordo, tilda, lundberg, mahatma, nishiki, kokuho rose, sunrice,
      riso gallo, bob's red mill, arrowhead mills, anson mills, hodgson mill, albers, koda farms,
      nasoya, mori-nu, pulmuone, house foods, cauldron, uncle ben's, ben's original, success,
      truroots, camellia, bruce's, aylmer, simply balanced`,
  },
  // Coffee, tea, soft drinks, wine and spirits.
  {
    names: `
      maxwell house, folgers, taster's choice, gevalia, lavazza, illy, medaglia d'oro,
      café bustelo, nespresso, twinings, tetley, pg tips, bigelow, tazo, celestial seasonings,
      luzianne, canada dry, fever-tree, vernors, a&w, barq's, monin, torani, martinelli's,
      robert mondavi, kim crawford, kendall-jackson, sutter home, martini & rossi, bols, dekuyper,
      marie brizard, giffard, hiram walker, fee brothers, regans, bittermens, absolut, smirnoff`,
  },
  {
    productTags: ['dairy'],
    names: `
      sargento, cabot, tillamook, breakstone's, knudsen, daisy, carnation, eagle brand, borden,
      pet, nido, hood, horizon, horizon organic, organic valley, stonyfield, dannon, danone,
      activia, oikos, siggi's, müller, yeo valley, mountain high, lactaid, fairlife, challenge,
      président, anchor, arla, galbani, belgioioso, polly-o, athenos, crystal farms,
      cracker barrel, cathedral city, vermont creamery, cypress grove, cowgirl creamery,
      jasper hill, alpine lace, gay lea, nordica, happy farms, friendly farms,
      countryside creamery, elle & vire, isigny, parmalat, itambé, meiji, morinaga, bega, nestlé,
      toll house, nestlé toll house, hershey's, baker's, ghirardelli, guittard, valrhona,
      callebaut, scharffen berger, lindt, godiva, dove, milka, ritter sport, menier, perugina,
      garoto, wilton, brach's, breyers, dreyer's, edy's, häagen-dazs, blue bell, smart balance,
      becel, blue bonnet, parkay, imperial, promise, stork, flora, voskos, greek gods,
      laura chenel, ivanhoe, salemville, swiss miss`,
  },
  {
    productTags: ['dairy', 'egg'],
    names: `
      kraft, lucerne, land o lakes, eggland's best, goldhen, hellmann's, best foods, duke's,
      sir kensington's, hidden valley, wish-bone, marzetti, t marzetti, ken's, ken's steak house,
      good seasons, newman's own, prego, classico, rao's, dolmio, francesco rinaldi`,
  },
  {
    productTags: ['gluten'],
    names: `
      pillsbury, pillsbury grands, pillsbury best, betty crocker, duncan hines, gold medal,
      king arthur, white lily, martha white, robin hood, swans down, softasilk, jiffy, krusteaz,
      aunt jemima, hungry jack, allinson, doves farm, mcdougalls, dr oetker, quaker, kellogg's,
      post, general mills, kashi, nature valley, nature's path, nabisco, keebler, honey maid,
      sunshine, mcvitie's, jacob's, carr's, arnott's, bahlsen, snyder's, rold gold, stacy's,
      manischewitz, streit's, pepperidge farm, jus-rol, dufour, bridgford, boboli, stonefire,
      mission, guerrero, flatout, thomas, arnold, oroweat, nature's own, wonder, earth grains,
      king's hawaiian, martin's, warburtons, hovis, bimbo, barilla, ronzoni, de cecco, buitoni,
      delallo, garofalo, rummo, mueller's, creamette, san giorgio, dreamfields, panzani,
      giovanni rana, sun noodle, samuel adams, sierra nevada, catelli, heckers, sister schubert's,
      reames, near east, stove top, murray`,
  },
  {
    productTags: MEAT_TAGS,
    names: `
      johnsonville, oscar mayer, hormel, hillshire farm, jimmy dean, bob evans, smithfield,
      farmland, eckrich, armour, ball park, hebrew national, nathan's, boar's head, applegate,
      aidells, al fresco, dietz & watson, primo taglio, kretschmar, buddig, columbus, niman ranch,
      benton's, nueske's, d'artagnan, tyson, perdue, foster farms, butterball, jennie-o,
      honeysuckle white, bell & evans, rancher's reserve, sara lee, herta, sadia, perdigão,
      campofrío, roseland, margherita, dietz watson`,
  },
  {
    productTags: SEAFOOD_TAGS,
    names: `
      starkist, bumble bee, chicken of the sea, john west, ortiz, king oscar, wild planet,
      rio mare, dongwon, louis kemp`,
  },
  {
    productTags: NUT_TAGS,
    names: `
      planters, fisher, blue diamond, diamond, emerald, southern grove, wonderful, jif, skippy,
      peter pan, sun-pat, silk, califia, califia farms, almond breeze`,
  },
  // Asian sauces and pastes.
  {
    productTags: ['soy', 'fish', 'chili', 'coconut', 'sesame'],
    names: `
      kikkoman, yamasa, san-j, marukome, hikari, lee kum kee, pearl river bridge, koon chun, amoy,
      la choy, kame, dynasty, huy fong, red boat, three crabs, tiparos, megachef, healthy boy,
      mae ploy, maesri, thai kitchen, a taste of thai, blue dragon, sempio, chung jung one,
      haechandle, house of tsang, soy vay, patak's, sharwood's, conimex`,
  },
  // Soups, stocks and mixes. Celery tells "Knorr chicken stock" from "Knorr chicken".
  {
    productTags: ['celery', 'gelatin', 'gluten'],
    names: `
      campbell's, healthy request, progresso, swanson, college inn, kitchen basics, pacific foods,
      imagine, knorr, lipton, lipton recipe secrets, herb-ox, wyler's, kallo, massel, knox, davis,
      zatarain's`,
  },
];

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
      hacendado, conad, esselunga, topvalu, emart, safeway select verdi, sprouts farmers market,
      fresh market, harris teeter, stop & shop, hannaford, winn-dixie, wild oats, wild harvest,
      open nature, thrive market, amazon fresh, sam's club, sam's choice, compliments,
      irresistibles, loblaws, sobeys, iga, spar, booths, duchy, tesco finest, culinary circle,
      inspired organics, full circle, roundy's, reliance select, patanjali, fabindia`,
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
      lorann, pomona's, hain pure foods, grill mates, urban accents, tone's, schilling, adolph's,
      spice supreme, the spice house, spiceology, morton & bassett, sauer's, weber,
      paul prudhomme's, chef paul, keen's, gregg's, hoyt's, herbie's, steenbergs,
      seasoned pioneers, kotányi, kamis, badshah, aachi, sakthi, tata, swad, laxmi, natco, rajah,
      east end, redmond, redpath, lantic, florida crystals, wholesome sweeteners, imperial sugar,
      zulka, madhava, sweetleaf, featherweight, bakers choice, instaferm, bakipan, lalvin,
      queen fine foods, heilala, rodelle, chefmaster, ateco`,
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
      datu puti, silver swan, beksul, s&b, mcilhenny, pace, herdez, ortega, old el paso,
      la victoria, la costeña, las palmas, la preferida, embasa, el pato, el yucateco, chi-chi's,
      goya, cortas, al wadi, soom, sadaf, roland, stonewall kitchen, frontera, williams-sonoma,
      bertolli, figaro, saffola, dabur, lucini, partanna, frantoia, núñez de prado, iliada, gaea,
      cobram estate, chosen foods, primal kitchen, louana, belazu, odysea, fragata, mario, musco,
      divina, krinos, peloponnese, bick's, bubbies, wickles, trappey's, bruce foods, el patio,
      la morena, san marcos, clemente jacques, el mexicano, mrs renfro's, desert pepper,
      green mountain gringo, wholly, sabra, plochman's, koops, kosciusko, inglehoffer,
      beaver brand, edmond fallot, tracklements, wilkin & sons, mackays, duerr's, chivers,
      cottee's, ixl, knott's, crofter's, sarabeth's, e.d. smith, kissan, ziyad, al'fez, mina,
      la morenita, huy fong`,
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
      truroots, camellia, bruce's, aylmer, simply balanced, birds eye steamfresh, steamfresh,
      europe's best, pictsweet, hanover, veg-all, stokely, seneca, comstock, wilderness,
      oregon fruit, tree top, mariani, made in nature, sambazon, wyman's, naturipe, taylor farms,
      organicgirl, ready pac, grimmway, foxy, andy boy, frieda's, christopher ranch, dorot,
      naturesweet, dei fratelli, furmano's, pastene, sclafani, la valle, bionaturae, jovial,
      ardmona, edgell, spc, golden circle, unico, primo, kuner's, joan of arc, westbrae, randall,
      riceland, rice select, botan, tamaki, daawat, kohinoor, india gate, lal qilla, veetee,
      seeds of change, ancient harvest, indian head, azumaya, wildwood, hodo, sunrise soya,
      florida's natural, santa cruz, lakewood, r.w. knudsen, kern's, jumex, ceres, looza`,
  },
  // Coffee, tea, soft drinks, wine and spirits.
  {
    names: `
      maxwell house, folgers, taster's choice, gevalia, lavazza, illy, medaglia d'oro,
      café bustelo, nespresso, twinings, tetley, pg tips, bigelow, tazo, celestial seasonings,
      luzianne, canada dry, fever-tree, vernors, a&w, barq's, monin, torani, martinelli's,
      robert mondavi, kim crawford, kendall-jackson, sutter home, martini & rossi, bols, dekuyper,
      marie brizard, giffard, hiram walker, fee brothers, regans, bittermens, absolut, smirnoff,
      peet's, eight o'clock, chock full o'nuts, kenco, douwe egberts, moccona, bru,
      taylors of harrogate, typhoo, barry's, harney & sons, stash, numi, yogi, teekanne, dilmah,
      brooke bond, reed's, bundaberg, q mixers, fentimans, stirrings, master of mixes, mr & mrs t,
      finest call, davinci, barefoot, woodbridge, beringer, estancia, fetzer,
      chateau ste michelle, bogle, la marca, mionetto, sandeman, harveys, lustau, taylor fladgate,
      florio, gekkeikan, ozeki, momokawa, takara, sho chiku bai, leroux, mathilde,
      rothman & winter, tempus fugit, the bitter truth, scrappy's`,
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
      laura chenel, ivanhoe, salemville, swiss miss, britannia, mother dairy, milky mist, nandini,
      gowardhan, finlandia, darigold, prairie farms, dean's, hiland, kemps, shamrock farms,
      straus, clover sonoma, maple hill, kalona, brown cow, wallaby organic, noosa, liberté,
      astro, lifeway, nancy's, good culture, axelrod, frigo, stella, saputo, tre stelle,
      black diamond, armstrong, lactantia, natrel, neilson, dairyland, sartori, roth, emmi,
      grafton, beecher's, cacique, el viajero, v&v supremo, pilgrims choice, davidstow,
      wyke farms, rachel's, onken, rodda's, longley farm, devondale, western star, mainland,
      pauls, bulla, meadow fresh, ben & jerry's, turkey hill, talenti, merckens, vochelle,
      van houten, droste, bensdorp, cacao barry, felchlin, michel cluizel, amedei, el rey, tcho,
      theo, whittaker's, plaistowe, boboli, stonefire`,
  },
  {
    productTags: ['dairy', 'egg'],
    names: `
      kraft, lucerne, land o lakes, eggland's best, goldhen, hellmann's, best foods, duke's,
      sir kensington's, hidden valley, wish-bone, marzetti, t marzetti, ken's, ken's steak house,
      good seasons, newman's own, prego, classico, rao's, dolmio, francesco rinaldi, buitoni,
      giovanni rana, latina fresh, reames, pennsylvania dutch, light 'n fluffy`,
  },
  {
    productTags: ['gluten'],
    names: `
      pillsbury, pillsbury grands, pillsbury best, betty crocker, duncan hines, gold medal,
      king arthur, white lily, martha white, robin hood, swans down, softasilk, jiffy, krusteaz,
      aunt jemima, hungry jack, allinson, doves farm, mcdougalls, dr oetker, quaker, kellogg's,
      post, general mills, kashi, nature valley, nature's path, nabisco, keebler, honey maid,
      sunshine, mcvitie's, jacob's, carr's, arnott's, bahlsen, snyder's, rold gold, stacy's,
      manischewitz, streit's, pepperidge farm, jus-rol, dufour, bridgford, mission, guerrero,
      flatout, thomas, arnold, oroweat, nature's own, wonder, earth grains, king's hawaiian,
      martin's, warburtons, hovis, bimbo, barilla, ronzoni, de cecco, delallo, garofalo, rummo,
      mueller's, creamette, san giorgio, dreamfields, panzani, sun noodle, samuel adams,
      sierra nevada, catelli, heckers, sister schubert's, near east, stove top, murray,
      brownberry, ballard, rhodes, franz, dave's killer, lender's, toufayan, joseph's, kontos,
      la banderita, la tortilla factory, tumaro's, mama mary's, wewalka, athens, apollo, pampas,
      marie callender's, mrs smith's, tenderflake, five roses, white wings, be-ro, homepride,
      marriage's, shipton mill, odlums, central milling, ceresota, aashirvaad, vivatta, kingsmill,
      dempster's, helga's, lance, peek frean, fox's, crawford's, griffin's, mulino bianco,
      divella, la molisana, rustichella, setaro, prince, skinner, american beauty, anthony's,
      san remo, hakubaku, annie chun's, casbah, mrs cubbison's, paxo, ore-ida, mccain, alexia,
      sweet baby ray's, kc masterpiece, stubb's, bull's-eye, open pit, cattlemen's`,
  },
  {
    productTags: MEAT_TAGS,
    names: `
      johnsonville, oscar mayer, hormel, hillshire farm, jimmy dean, bob evans, smithfield,
      farmland, eckrich, armour, ball park, hebrew national, nathan's, boar's head, applegate,
      aidells, al fresco, dietz & watson, primo taglio, kretschmar, buddig, columbus, niman ranch,
      benton's, nueske's, d'artagnan, tyson, perdue, foster farms, butterball, jennie-o,
      honeysuckle white, bell & evans, rancher's reserve, sara lee, herta, sadia, perdigão,
      campofrío, roseland, margherita, dietz watson, louis rich, gold'n plump, sanderson farms,
      pilgrim's, empire kosher, shady brook farms, plainville, schneiders, hatfield,
      jones dairy farm, odom's, tennessee pride, owens, swaggerty's, farmer john, wright,
      gwaltney, kahn's, bar-s, sabrett, vienna beef, usinger's, klement's, premio, isernio's,
      fiorucci, citterio, volpi, creminelli, la quercia, olli, palacios, wall's, richmond, heck,
      mattessons, bernard matthews, ingham's, steggles, snake river farms, laura's lean, nissin,
      maruchan, nongshim, sapporo ichiban`,
  },
  {
    productTags: SEAFOOD_TAGS,
    names: `
      starkist, bumble bee, chicken of the sea, john west, ortiz, king oscar, wild planet,
      rio mare, dongwon, louis kemp, sizzlefish, clover leaf, genova, tonnino, brunswick,
      bar harbor, snow's, doxsee, phillips, sirena, safcol, vital choice, ducktrap, acme,
      agostino recca`,
  },
  {
    productTags: NUT_TAGS,
    names: `
      planters, fisher, blue diamond, diamond, emerald, southern grove, wonderful, jif, skippy,
      peter pan, sun-pat, silk, califia, califia farms, almond breeze, so delicious, alpro,
      kite hill, miyoko's, elmhurst, malk, forager, justin's, maranatha, adams, laura scudder's,
      teddie, meridian, whole earth, pic's, mauna loa, odense`,
  },
  // Asian sauces and pastes.
  {
    productTags: ['soy', 'fish', 'shellfish', 'coconut', 'sesame'],
    names: `
      kikkoman, yamasa, san-j, marukome, hikari, lee kum kee, pearl river bridge, koon chun, amoy,
      la choy, kame, dynasty, red boat, three crabs, tiparos, megachef, healthy boy, mae ploy,
      maesri, thai kitchen, a taste of thai, blue dragon, sempio, chung jung one, haechandle,
      house of tsang, soy vay, patak's, sharwood's, conimex, vh, kimlan, wan ja shan, haday,
      squid brand, golden boy, viet huong, thai taste, ayam brand, yeo's, abc, mama sita's,
      miso master, south river, clearspring, yutaka, otafuku, bull-dog, ottogi, ching's`,
  },
  // Soups and stocks. Celery tells "Swanson chicken stock" from "Swanson chicken".
  {
    productTags: ['celery', 'gelatin', 'gluten'],
    names: `
      campbell's, healthy request, progresso, swanson, college inn, kitchen basics, pacific foods,
      imagine, herb-ox, wyler's, kallo, massel, knox, davis`,
  },
  // Stocks and seasonings. Their pasta and rice come with a sauce.
  {
    productTags: ['celery', 'onion'],
    names: `
      knorr, lipton, lipton recipe secrets, zatarain's`,
  },
];

import type { NameGroup } from './name-group.ts';

export const BREADS: readonly NameGroup[] = [
  // Flour, water, salt, yeast and oil.
  {
    tags: ['gluten'],
    kindOf: 'bread',
    names: `
      pain au levain, pain complet, pain de seigle, miche, bloomer, cob loaf, pane di altamura,
      pagnotta, filone, pugliese, michetta, pinsa base, barra de pan, hogaza, chapata,
      pan de payés, mischbrot, roggenbrot, dinkelbrot, graubrot, landbrot, khubz, khobz,
      aish baladi, markook, saj bread, taboon, laffa, sangak, barbari, taftoon, kesra, batbout,
      yufka, warka, feuille de brick, malsouka, fillo, kadaif, kadayif, pocket bread, phulka,
      hardtack, carta di musica, matza, matzoh, papo seco, broa, fajita tortilla, fajita wrap,
      taco size flour tortilla, fajita size flour tortilla, burrito size flour tortilla,
      sourdough roll, pane di casa, pane casereccio, pane pugliese, pain rustique, pain paysan,
      pain poilâne, poilâne, bâtarde, flûte, couronne, stirato, ciriola, rosetta roll, frisella,
      pan rústico, knäckebröd, rugbrød, ruisleipä, borodinsky, cottage loaf, tin loaf,
      farmhouse loaf, lavosh, lahvosh, shrak, khoubz, eish, ekmek, obi non, lepyoshka, shoti,
      matsah, shmura matzo`,
  },
  {
    tags: ['gluten'],
    possibleTags: ['dairy', 'egg', 'honey'],
    kindOf: 'bread',
    names: `
      pain, pane, pão, brot, pullman, texas toast, toast point, bread bowl, hero roll,
      hot dog roll, frankfurter roll, frankfurter bun, hamburger roll, burger roll, grinder roll,
      deli roll, submarine roll, torpedo roll, parker house roll, crescent dinner roll, barm cake,
      stottie, bannock, damper, farl, bialy, fougasse, petit pain, pain viennois, biscotte,
      fette biscottate, toastbrot, weissbrot, fladenbrot, laugenstange, brezel, bretzel, weckle,
      kaisersemmel, simit, bazlama, lepinja, somun, pogača, kaak, samoon, msemen, baghrir, harcha,
      pav, pao bun, ladi pav, kulcha, bhatura, bhature, puri, poori, luchi, parotta, parantha,
      rumali roti, roti canai, roti prata, thepla, khakhra, papdi, mathri, pandesal, pão de forma,
      pan de molde, banh mi roll, banh mi bread, banh mi baguette, hua juan, lotus leaf bun,
      agege bread, hard dough bread, coco bread, fry bread, lefse, tunnbröd, limpa, panini bread,
      panini roll, sandwich bun, sandwich wrap, sandwich thin, sandwich loaf, tortilla bowl,
      bagel chip, water biscuit, oatcake, triscuit, wheat thins, ryvita, wasa, ritz, club cracker,
      saltine crumbs, pikelet, tangzhong, bread mix, nan, morning bun, graham wafer, chapatti,
      pizza shell, pizza crust mix, hot roll mix, dough ball, everything bagel, teacake, breading,
      chocolate cake mix, fudge brownie mix, sugar cookie mix, hoagy, grinder, kaiser, bulkie,
      kummelweck, submarine bun, submarine sandwich roll, torpedo bun, party roll, party rye,
      cloverleaf roll, bridge roll, morning roll, barm, oven bottom muffin, tiger bread,
      vienna bread, vienna loaf, anadama, sally lunn, ezekiel bread, boboli, flatbread crust,
      pan blanco, pan integral, ppang, roti tawar, monay, pan de leche, tandoori bread,
      missi roti, bakarkhani, town house cracker, sociables, wheatables, tuc, sao cracker,
      salada cracker, jatz, sky flakes, finn crisp, kavli, croustade, shake n bake, oven fry,
      graham, teddy grahams, chocolate graham, cinnamon graham, pistolette, pocket pita,
      pilot cracker, pilot bread, snack cracker, phyllo cup, filo cup, toast cup, bread crust,
      bread heel, baguette round, crostino, croûte, rye round, cocktail rye, party bread,
      french stick, sandwich round, graham cracker square, cracker square, waffle bowl,
      dough enhancer, dough conditioner, dough improver, bread enhancer, cobb loaf, melba round,
      snackbread, butterflake roll, submarine bread, submarine loaf, submarine sandwich bread,
      parker house, parker house style roll, pistolet, bread shell, pizza round, naan round,
      roqaq, rumali, roomali roti, tawa roti, cinnamon swirl bread, swirl bread, croutettes,
      captain's wafers, vita-weat, cruskits, crackerbread, bagel thin, bagel crisp,
      pretzel crisps, pita crisps, breadcrumb mix, bread machine mix, sandwich flat, tandoori roti`,
  },
  // Often made with lard.
  {
    tags: ['gluten'],
    possibleTags: ['pork', 'dairy', 'egg'],
    kindOf: 'bread',
    names: `
      pan de agua, marraqueta, hallulla, telera, birote, cemita, sopaipilla, sopapilla, tigelle,
      crescentine, schiacciata, torta de aceite, portuguese sweet bread, mexican sweet bread`,
  },
  {
    tags: ['gluten', 'dairy'],
    possibleTags: ['egg', 'honey'],
    kindOf: 'bread',
    names: `
      soda bread, garlic bread, garlic knot, garlic baguette, garlic toast, cinnamon toast,
      popover, spoon bread, hush puppy, scone dough, hushpuppy mix, johnnycake, hoecake, zopf,
      hefezopf, pain au lait, pão de leite, bisnaguinha, medialuna, cornetto, kipferl, kifli,
      malawach, jachnun, feteer, sheermal, khachapuri, tiropita, spanakopita, hojaldre,
      massa folhada, pasta sfoglia, puff paste, brisée, goldfish cracker, cheez-it, pastry crust,
      patty shell, tartlet shell, crumb crust, buttery cracker, buttery round cracker,
      feuilletine, bread sauce, semolina pudding, crescent sheet, flaky biscuit, shortbread crust,
      rough puff, feuilletage, masa quebrada, dessert pastry, pastry base, flan case,
      sponge flan case, tart case, tart base, bouchée, eggy bread, cheese nips, better cheddars,
      mini cheddars, goldfish, tandoori naan, garlic stick, double crust, single crust,
      lattice crust, deep dish crust, deep dish pastry, all butter crust, graham wafer crust,
      vol au vent case, crescent recipe creations, feuilleté`,
  },
  { tags: ['dairy', 'egg', 'cheese'], names: 'chipa, pandebono, pan de yuca, almojábana, cuñapé' },
  {
    possibleTags: ['gluten', 'dairy'],
    names: `
      injera, dosa, dosai, uttapam, bhakri, makki di roti, makki ki roti, dhokla, khaman,
      pesarattu, adai, kisra, cachapa`,
  },
  {
    names: `
      idli, idli batter, dosa batter, appam, puttu, socca, farinata, fainá, panisse, panelle,
      beiju, totopos, tlayuda shell, fritos, cassava tortilla, cassava flour tortilla,
      plantain tortilla, tostitos, tostitos scoops, frito scoops, corn scoops, santitas,
      tostado shell, taco chip, fritos corn chips, neer dosa, akki roti, pathiri, jowar roti,
      bajra roti, ragi mudde`,
  },
  {
    tags: ['corn'],
    possibleTags: ['pork', 'dairy'],
    names: `
      masa dough, tamale dough, masa preparada, sope, gordita shell, tlacoyo, huarache, pupusa,
      corn pone`,
  },
  // Egg, milk powder and almond flour commonly take the place of gluten.
  {
    possibleTags: ['egg', 'dairy', 'honey', 'treeNut'],
    names: `
      gluten-free pizza crust, gluten-free pizza dough, gluten-free pizza base,
      gluten-free cracker, gluten-free flatbread, gluten-free wrap`,
  },
  {
    possibleTags: ['egg', 'dairy', 'honey'],
    names: `
      gluten-free bread, gluten-free breadcrumbs, gluten-free panko, gluten-free baguette,
      gluten-free pita, gluten-free sourdough, gluten-free focaccia, gluten-free ciabatta`,
  },
  {
    tags: ['gluten', 'dairy', 'cheese'],
    possibleTags: ['egg', 'animalRennet'],
    names: 'gougère, cheese straw',
  },
  {
    tags: ['gluten', 'pork'],
    possibleTags: ['dairy', 'egg'],
    names: `
      piadina, hot water crust, cuban bread, pan cubano, pan sobao, pan amasado, gnocco fritto,
      coppia ferrarese`,
  },
];

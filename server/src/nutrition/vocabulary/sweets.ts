import type { NameGroup } from './name-group.ts';

export const SWEETS: readonly NameGroup[] = [
  {
    kindOf: 'sugar',
    names: `
      turbinado, bar sugar, confectioner's sweetener, baker's sugar, berry sugar,
      decorating sugar, crystal sugar, sugar crystal, caster, sucanat, cane juice, cane syrup,
      sucrose, lump sugar, loaf sugar, slab sugar, nib sugar, preserving sugar, gelling sugar,
      rock candy, cotton candy, candy floss, candi sugar, gula melaka, gula jawa, gula merah, gur,
      gud, mishri, khand, chancaca, papelón, panocha, kokuto, kurozato, sanonto, cassonade,
      vergeoise, azúcar, açúcar, zucchero, zucker, sucre, sucre glace, puderzucker, vanillezucker,
      hagelzucker, gelierzucker, kandis, invert syrup, gum syrup, gomme syrup, trimoline,
      muscavado, moscovado, mascavo, mascobado, shakkar, cheeni, bura, boora, khandsari,
      nolen gur, patali gur, vellam, karupatti, kithul, gula, gula aren, nam tan, asukal, panutsa,
      johakuto, oligodang, ssalyeot, bing tang, pian tang, melaza, miel de caña, rübensirup,
      sirop, sciroppo, jarabe, almíbar, sirup, arnibal, attar syrup, chashni, karo, rohrzucker,
      zucchero a velo, azúcar glas, piloncillo cone`,
  },
  // Cakes, pastries and cookies.
  {
    tags: ['gluten', 'dairy'],
    possibleTags: ['egg', 'honey', 'treeNut'],
    names: `
      devil's food cake, red velvet cake, bundt cake, chiffon cake, layer cake, marble cake,
      shortcake, funnel cake, blondie, cookie mix, gingerbread mix, scone mix, doughnut mix,
      snickerdoodle, short bread, whoopie pie, ginger nut, hobnob, rich tea, marie biscuit,
      bourbon biscuit, custard cream, jaffa cake, fig newton, fig roll, animal cracker, tim tam,
      thin mint, anzac biscuit, flapjack, lamington, vanilla slice, custard slice, caramel slice,
      lemon bar, lemon square, date square, brown betty, buckle, bara brith, barmbrack, parkin,
      hot cross bun, chelsea bun, sticky bun, sticky toffee pudding, cruller, cronut, kolache,
      babka, rugelach, hamantaschen, sufganiyah, pączki, kringle, kanelbulle, semla, stroopwafel,
      speculaas, poffertjes, oliebollen, petit beurre, petit four, mille-feuille, napoleon,
      chouquette, croquembouche, religieuse, savarin, rum baba, far breton, palet breton,
      chausson, pain aux raisins, pain perdu, bûche de noël, yule log, streuselkuchen,
      pfannkuchen, palatschinken, buchteln, germknödel, butterkeks, plätzchen, spritzgebäck,
      dutch baby, crostata, ciambella, bombolone, bomboloni, maritozzo, pizzelle, canestrelli,
      colomba, pastiera, chiacchiere, struffoli, pastel de nata, pão de ló, bolo, malasada, sonho,
      buñuelo, rosquilla, sobao, roscón, galleta, tres leches, gulab jamun, jalebi, balushahi,
      malpua, nankhatai, soan papdi, gujiya, basbousa, revani, kunafa, knafeh, künefe, qatayef,
      galaktoboureko, loukoumades, tulumba, tsoureki, koeksister, mandazi, chin chin, imagawayaki,
      bungeoppang, hoppang, syrniki, blintz, medovik, thin mints, crumble topping,
      streusel topping, cookie crust, chocolate crust, sandwich cookie, cream filled cookie,
      snack cake, cake layer, jelly roll, swiss roll, victoria sandwich, fairy cake, rock cake,
      teisen lap, ding dong, ho ho, yodel, devil dog, ring ding, little debbie, chips ahoy,
      milano cookie, chessmen, lorna doone, nilla, vienna finger, fudge stripe, e.l. fudge,
      famous amos, famous wafer, pirouette, pirouline, cigarette russe, cat's tongue, gavotte,
      crêpe dentelle, galette bretonne, petit écolier, leibniz, prinzenrolle, maria cookie,
      maria biscuit, galleta maría, bolacha maria, biscoito, bolacha, biscoito maizena,
      bolacha maizena, garibaldi, jammie dodger, penguin biscuit, sweetmeal biscuit, sweetmeal,
      scotch finger, butternut snap, chocolate ripple biscuit, parle-g, pepero, mikado,
      hello panda, loacker, pavesini, oro saiwa, krumkake, rosette cookie, pfeffernüsse,
      kugelhopf, pan di spagna, mamon, ensaymada, toaster pastry, toaster strudel, eggo,
      apple betty, apple charlotte, pandowdy, slump, grunt, baked alaska, boston cream,
      elephant ear pastry, cream horn, cinnamon swirl, cinnamon twist, apple turnover, fig bar,
      date bar, rum ball, bourbon ball`,
  },
  // The same, often made with lard, suet or gelatin.
  {
    tags: ['gluten'],
    possibleTags: ['pork', 'dairy', 'egg', 'honey', 'treeNut'],
    names: `
      concha, pan dulce, pan de muerto, eccles cake, christmas pudding, plum pudding,
      figgy pudding, spotted dick, mince pie, pineapple bun, hopia, pop tart, twinkie, moon pie,
      manju, yakgwa, puff puff, cannoli shell, pie crust mix`,
  },
  {
    tags: ['gluten', 'treeNut'],
    possibleTags: ['dairy', 'egg', 'honey'],
    names: `
      bear claw, battenberg, opera cake, hummingbird cake, maamoul, ghriba, kourabiedes,
      melomakarona, baci di dama, sbrisolona, mandelbrot, mexican wedding cookie, kransekake,
      ferrero rocher, nutter butter, nanaimo bar, florentine, hotteok, fruitcake, bakewell,
      bakewell tart, pecan sandies, linzer, linzer torte, nussecke, galette des rois, paris brest,
      dundee cake, simnel cake, russian tea cake, snowball cookie, peshwari naan, peshawari naan,
      oatnut bread, honey bunches of oats, crunchy nut, ajo blanco`,
  },
  // Chocolate confectionery.
  {
    tags: ['dairy'],
    possibleTags: ['gluten', 'egg', 'treeNut', 'gelatin'],
    names: `
      candy bar, bonbon, smarties, mars bar, milky way, peppermint patty, peppermint bark,
      junior mint, andes mint, after eight, after dinner mint, cadbury, kinder, mini egg,
      easter egg, rocky road, sundae, junior mints, andes mints, after dinner mints,
      chocolate mints, semifreddo, three musketeers, musketeers, mounds, bounty, aero, wispa,
      twirl, flake bar, crunchie, curly wurly, galaxy bar, yorkie, caramilk, caramello, caramac,
      milkybar, minstrels, revels, munchies, matchmakers, chocolate orange, violet crumble,
      peppermint crisp, freddo, jaffas, andes, raisinets, sno-caps, sixlets, sugar babies,
      sugar daddy, charleston chew, cow tales, werther's, werther's original, riesen, carambar,
      hugs, hershey hugs, kiss, candy kiss, chocolate coin, confectioners coating,
      confectionery coating, candy coating, compound coating, candiquik, magic shell,
      white rabbit candy`,
  },
  {
    tags: ['dairy', 'gluten'],
    possibleTags: ['egg', 'treeNut'],
    names: `
      kit kat, twix, maltesers, whoppers, malt ball, malted milk ball, crunch bar, nestlé crunch,
      krackel, lion bar, toffee crisp, double decker bar, coffee crisp`,
  },
  {
    tags: ['dairy', 'peanut'],
    possibleTags: ['egg', 'gluten'],
    names: `
      snickers, reese's, peanut butter cup, butterfinger, baby ruth, snickers bar, payday,
      mr goodbar, oh henry, fifth avenue bar, clark bar, zagnut, whatchamacallit, take five bar,
      nutrageous, goo goo cluster, picnic bar, star bar, buckeye`,
  },
  {
    tags: ['dairy', 'treeNut'],
    possibleTags: ['egg', 'gluten'],
    names: `
      toblerone, heath bar, skor, daim, almond joy, almond roca, english toffee, spumoni, kulfi,
      banana split, thandai`,
  },
  {
    tags: ['dairy'],
    names: `
      chocolate button, chocolate square, chocolate glaze, chocolate coating, chocolate topping,
      chocolate callet, chocolate drop, chocolate vermicelli, hagelslag, granulado, cinnamon chip,
      baking chip, vanilla chip, yogurt chip, fudge topping, butterscotch topping, penuche,
      scottish tablet, hershey bar, hershey kiss, chocolate kiss, m&m, m&ms, rolo, milk duds,
      tootsie roll, chocolate melts, white baking bar, caramel square, butterscotch candy,
      caramel candy, white morsel, semi sweet morsel, caramel popcorn, butter popcorn`,
  },
  {
    possibleTags: ['dairy'],
    names: `
      hot cocoa, cocoa mix, instant cocoa, bitter chocolate, chocolate syrup, carob chip, oleo,
      flora spread, country crock, popsicle, ice pop, ice lolly, kettle corn, microwave popcorn,
      dark chocolate square, dark chocolate button, dark chocolate drop, dark chocolate melts,
      dark chocolate callet, chocolate liqueur, chocolate powder, chocolate flavored syrup,
      butter flavored cooking spray, butter flavored shortening, butter extract, caramel syrup,
      french dressing, coconut ice cream, bittersweet chocolate square, mexican chocolate,
      smoothie, fruit smoothie, jell-o pudding mix, jell-o instant pudding`,
  },
  {
    tags: ['gelatin'],
    possibleTags: ['gluten', 'dairy', 'egg'],
    names: `
      peeps, candy corn, haribo, guimauve, gelatina, jelly baby, jelly crystals, jelly cube,
      circus peanut, gummi, gummy worm, gummi worm, gummi bear, sour worm, wine gum,
      fruit pastille, jelly snake, percy pig, trolli, hi-chew, altoids, jet-puffed,
      marshmallow chick, mallomar, choco pie, lucky charms, rice krispie treat, flump, jigglers,
      götterspeise, wackelpudding, blattgelatine, colla di pesce, grenetina`,
  },
  {
    possibleTags: ['gelatin', 'gluten', 'dairy', 'egg'],
    names: `
      sweets, gumdrop, jimmies, pastille, taffy, skittles, starburst, life saver, red hots,
      cinnamon heart, mint candy, sugar paste, gum paste, sugar pearl, sugar flower, pastillage,
      edible glitter, luster dust, piping gel, chewing gum, mirror glaze, honeycomb candy, mints,
      popping candy, candy eye, decorating gel, writing icing, lustre dust, ready to roll icing,
      fondant icing, fruit snack, fruit gum, sour candy, neutral glaze, decors, candy decor,
      cake decoration, sugar decoration, edible decoration, confetti, confetti sprinkles, quins,
      edible pearl, silver ball, gold ball, cachous, disco dust, glitter, edible glue, sugar star,
      candy star, candy heart, conversation heart, necco wafer, nerds, sweetarts, spree, runts,
      pez, pop rocks, airheads, laffy taffy, mike and ike, hot tamales, jujyfruits, swedish fish,
      sour patch kids, fruit roll up, fruit by the foot, good and plenty, tic tac, mentos,
      polo mint, starlight mint, dolly mixture, jelly tots, sherbet lemon, pear drop, humbug,
      gobstopper, jawbreaker, gumball, bubble gum, spice drop, cinder toffee, sponge candy,
      hokey pokey, modelling paste, modeling paste, flower paste, florist paste, mexican paste,
      decorator icing, cookie icing, sparkle gel`,
  },
  {
    possibleTags: ['treeNut', 'gelatin', 'gluten', 'dairy'],
    names: `
      turkish delight, lokum, mincemeat, fruit mince, blancmange, almond jelly, annin tofu, halwa,
      laddu, ladoo, laddoo, modak, mysore pak, tangyuan, sesame ball, songpyeon, horchata,
      glutinous rice ball`,
  },
  {
    tags: ['dairy'],
    possibleTags: ['egg', 'gluten', 'gelatin'],
    names: `
      vanilla pudding, chocolate pudding, butterscotch pudding, banana pudding, tapioca pudding,
      milk pudding, lemon pudding, posset, syllabub, fruit fool, budino, curau, mazamorra, atole,
      champurrado`,
  },
  {
    names: `
      pâte de fruit, bocadillo de guayaba, ate de membrillo, marmelada, bananada, dulce de batata,
      cabello de ángel, lekvar, powidl, cotognata, petha, warabi mochi, gyuhi, shiratama,
      injeolmi, konpeito, dalgona candy, gulaman, aiyu jelly, coconut jelly, konjac jelly,
      wafer paper, currant jelly, blackcurrant jelly, mint jelly, guava jelly, cranberry jelly,
      jellied cranberry sauce, crushed peppermint, lollipop, lemon drop, jolly rancher,
      chocolate liquor, cocoa paste, cacao paste, cacao mass, tablea, chocolate extract,
      caramel extract, butterscotch schnapps, apricot glaze, confettura, marmellata, mermelada,
      konfitüre, marmelade, geleia, varenye, slatko, glyko, snow cone syrup, raspado,
      kakigori syrup`,
  },
  {
    tags: ['gluten', 'egg'],
    possibleTags: ['dairy'],
    names: 'fortune cookie',
  },
  {
    tags: ['gluten', 'pork'],
    possibleTags: ['dairy', 'egg', 'treeNut'],
    names: `
      mooncake, sfogliatella, polvorón, polvorones, ensaimada, mantecado, biscochito, lardy cake,
      wife cake`,
  },
  {
    tags: ['gluten', 'dairy', 'egg', 'gelatin'],
    possibleTags: ['treeNut'],
    names: "trifle, charlotte russe, entremet, s'more",
  },
  {
    tags: ['gluten'],
    possibleTags: ['gelatin', 'dairy'],
    names: `
      licorice, liquorice, twizzlers, red vines, licorice rope, licorice lace, licorice twist,
      licorice whip, licorice string, shoestring licorice, liquorice lace, liquorice allsorts,
      licorice allsorts`,
  },
  {
    tags: ['gluten', 'dairy'],
    possibleTags: ['pork', 'egg', 'treeNut'],
    names: 'cannoli, cassata',
  },
];

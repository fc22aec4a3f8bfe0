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
      hagelzucker, gelierzucker, kandis, invert syrup, gum syrup, gomme syrup, trimoline`,
  },
  // Cakes, pastries and cookies.
  {
    tags: ['gluten', 'dairy'],
    possibleTags: ['egg', 'honey', 'treeNut'],
    names: `
      devil's food cake, red velvet cake, bundt cake, chiffon cake, layer cake, marble cake,
      shortcake, fruitcake, funnel cake, blondie, cookie mix, gingerbread mix, scone mix,
      doughnut mix, snickerdoodle, short bread, whoopie pie, ginger nut, hobnob, rich tea,
      marie biscuit, bourbon biscuit, custard cream, jaffa cake, fig newton, fig roll,
      animal cracker, tim tam, thin mint, anzac biscuit, flapjack, lamington, vanilla slice,
      custard slice, caramel slice, lemon bar, lemon square, date square, brown betty, buckle,
      bara brith, barmbrack, parkin, hot cross bun, chelsea bun, sticky bun,
      sticky toffee pudding, cruller, cronut, kolache, babka, rugelach, hamantaschen, sufganiyah,
      pączki, kringle, kanelbulle, semla, stroopwafel, speculaas, poffertjes, oliebollen,
      petit beurre, petit four, mille-feuille, napoleon, chouquette, croquembouche, religieuse,
      savarin, rum baba, far breton, palet breton, chausson, pain aux raisins, pain perdu,
      bûche de noël, yule log, streuselkuchen, pfannkuchen, palatschinken, buchteln, germknödel,
      butterkeks, plätzchen, spritzgebäck, dutch baby, crostata, ciambella, bombolone, bomboloni,
      maritozzo, pizzelle, canestrelli, colomba, pastiera, chiacchiere, struffoli, pastel de nata,
      pão de ló, bolo, malasada, sonho, buñuelo, rosquilla, sobao, roscón, galleta, tres leches,
      gulab jamun, jalebi, balushahi, malpua, nankhatai, soan papdi, gujiya, basbousa, revani,
      kunafa, knafeh, künefe, qatayef, galaktoboureko, loukoumades, tulumba, tsoureki, koeksister,
      mandazi, chin chin, imagawayaki, bungeoppang, hoppang, syrniki, blintz, medovik`,
  },
  // The same, often made with lard, suet or gelatin.
  {
    tags: ['gluten'],
    possibleTags: ['pork', 'dairy', 'egg', 'honey', 'treeNut'],
    names: `
      ensaimada, mantecado, concha, pan dulce, pan de muerto, biscochito, lardy cake, eccles cake,
      christmas pudding, plum pudding, figgy pudding, spotted dick, mince pie, pineapple bun,
      wife cake, hopia, pop tart, twinkie, moon pie, s'more, charlotte russe, entremet, cassata,
      manju, yakgwa, puff puff`,
  },
  {
    tags: ['gluten', 'treeNut'],
    possibleTags: ['dairy', 'egg', 'honey'],
    names: `
      bear claw, battenberg, opera cake, hummingbird cake, maamoul, ghriba, kourabiedes,
      melomakarona, baci di dama, sbrisolona, mandelbrot, mexican wedding cookie, kransekake,
      ferrero rocher, nutter butter, nanaimo bar`,
  },
  // Chocolate confectionery.
  {
    tags: ['dairy'],
    possibleTags: ['gluten', 'egg', 'treeNut', 'gelatin'],
    names: `
      candy bar, bonbon, hershey bar, hershey kiss, chocolate kiss, m&m, smarties, mars bar,
      milky way, rolo, milk duds, peppermint patty, peppermint bark, junior mint, andes mint,
      after eight, after dinner mint, tootsie roll, cadbury, kinder, mini egg, easter egg,
      rocky road, sundae`,
  },
  {
    tags: ['dairy', 'gluten'],
    possibleTags: ['egg', 'treeNut'],
    names: 'kit kat, twix, maltesers, whoppers, malt ball, malted milk ball',
  },
  {
    tags: ['dairy', 'peanut'],
    possibleTags: ['egg', 'gluten'],
    names: "snickers, reese's, peanut butter cup, butterfinger, baby ruth",
  },
  {
    tags: ['dairy', 'treeNut'],
    possibleTags: ['egg', 'gluten'],
    names: `
      toblerone, heath bar, skor, daim, almond joy, almond roca, english toffee, spumoni`,
  },
  {
    tags: ['dairy'],
    names: `
      chocolate button, chocolate square, chocolate glaze, chocolate coating, chocolate topping,
      chocolate callet, chocolate drop, chocolate vermicelli, hagelslag, granulado, cinnamon chip,
      baking chip, vanilla chip, yogurt chip, fudge sauce, fudge topping, butterscotch topping,
      penuche, scottish tablet`,
  },
  {
    possibleTags: ['dairy'],
    names: `
      hot cocoa, cocoa mix, instant cocoa, bitter chocolate, chocolate syrup, chocolate liquor,
      cocoa paste, cacao paste, cacao mass, tablea, carob chip, oleo, flora spread, country crock,
      popsicle, ice pop, ice lolly, kettle corn, microwave popcorn`,
  },
  {
    tags: ['gelatin'],
    possibleTags: ['gluten', 'dairy', 'egg'],
    names: `
      peeps, candy corn, haribo, guimauve, gelatina, jelly baby, jelly crystals, jelly cube,
      circus peanut`,
  },
  {
    possibleTags: ['gelatin', 'gluten', 'dairy', 'egg'],
    names: `
      sweets, gumdrop, jimmies, lollipop, lemon drop, pastille, taffy, licorice, liquorice,
      twizzlers, skittles, starburst, jolly rancher, life saver, red hots, crushed peppermint,
      cinnamon heart, mint candy, peppermint candy, sugar paste, gum paste, sugar pearl,
      sugar flower, pastillage, edible glitter, luster dust, piping gel, chewing gum,
      mirror glaze, honeycomb candy`,
  },
  {
    possibleTags: ['treeNut', 'gelatin', 'gluten', 'dairy'],
    names: `
      turkish delight, lokum, mincemeat, fruit mince, blancmange, almond jelly, annin tofu, halwa,
      laddu, ladoo, laddoo, modak, mysore pak, tangyuan, sesame ball, songpyeon, horchata`,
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
      jellied cranberry sauce`,
  },
];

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
      johakuto, oligodang, bing tang, pian tang, melaza, miel de caña, rübensirup, sirop,
      sciroppo, jarabe, almíbar, sirup, arnibal, attar syrup, chashni, karo, rohrzucker,
      zucchero a velo, azúcar glas, piloncillo cone, burnt sugar, sucre roux, sugar swizzle stick,
      candy sugar, kakvi, mapleine, sugarcane swizzle stick`,
  },
  // Cakes, pastries and cookies.
  {
    tags: ['gluten', 'dairy'],
    possibleTags: ['egg', 'honey', 'treeNut'],
    names: `
      red velvet cake, bundt cake, layer cake, blondie, cookie mix, gingerbread mix, scone mix,
      doughnut mix, whoopie pie, thin mint, anzac biscuit, flapjack, vanilla slice, custard slice,
      caramel slice, date square, brown betty, buckle, bara brith, barmbrack, parkin, chelsea bun,
      sticky bun, sticky toffee pudding, cronut, kolache, babka, rugelach, hamantaschen,
      sufganiyah, pączki, kringle, kanelbulle, semla, stroopwafel, speculaas, oliebollen,
      petit four, mille-feuille, napoleon, chouquette, croquembouche, religieuse, savarin,
      rum baba, far breton, palet breton, chausson, pain aux raisins, pain perdu, bûche de noël,
      yule log, streuselkuchen, pfannkuchen, palatschinken, buchteln, germknödel, butterkeks,
      plätzchen, spritzgebäck, crostata, ciambella, bombolone, bomboloni, maritozzo, pizzelle,
      canestrelli, colomba, chiacchiere, struffoli, pão de ló, bolo, malasada, sonho, buñuelo,
      rosquilla, sobao, roscón, galleta, gulab jamun, jalebi, balushahi, malpua, nankhatai,
      soan papdi, gujiya, basbousa, revani, kunafa, knafeh, künefe, qatayef, galaktoboureko,
      loukoumades, tulumba, tsoureki, koeksister, mandazi, chin chin, imagawayaki, bungeoppang,
      hoppang, syrniki, medovik, thin mints, crumble topping, streusel topping, cookie crust,
      chocolate crust, sandwich cookie, cream filled cookie, cake layer, rock cake, teisen lap,
      chips ahoy, milano cookie, chessmen, lorna doone, vienna finger, fudge stripe, e.l. fudge,
      famous amos, famous wafer, pirouette, pirouline, cigarette russe, cat's tongue, gavotte,
      crêpe dentelle, galette bretonne, petit écolier, leibniz, prinzenrolle, galleta maría,
      bolacha maria, biscoito, bolacha, biscoito maizena, bolacha maizena, garibaldi,
      jammie dodger, penguin biscuit, sweetmeal biscuit, sweetmeal, scotch finger, butternut snap,
      chocolate ripple biscuit, parle-g, pepero, mikado, hello panda, loacker, pavesini,
      oro saiwa, krumkake, rosette cookie, pfeffernüsse, kugelhopf, pan di spagna, mamon,
      toaster strudel, apple betty, apple charlotte, pandowdy, baked alaska, boston cream,
      elephant ear pastry, cream horn, cinnamon twist, apple turnover, fig bar, date bar,
      rum ball, bourbon ball, devil's food chocolate cake, shortcake shell, dessert shell, panqué,
      chocolate snap, cocoa snap, brandy snap, lemon snap, cream filled chocolate sandwich cookie,
      creme filled chocolate sandwich cookie, creme filled sandwich cookie, social tea,
      vanilla crown, cheese crown, cinnamon wheel, cinnamon star, butter round, funfetti,
      red velvet, coffeecake, cinnamon swirl, peperkoek, ontbijtkoek, traybake, cake pop,
      cake ball, croûte sucrée, gaufrette, cigarillo wafer, samoas, trefoils, girl scout cookie,
      crumb topping`,
  },
  // The same, often made with lard, suet or gelatin.
  {
    tags: ['gluten'],
    possibleTags: ['pork', 'dairy', 'egg', 'honey', 'treeNut'],
    names: `
      concha, pan dulce, pan de muerto, eccles cake, christmas pudding, plum pudding,
      figgy pudding, spotted dick, mince pie, pineapple bun, hopia, pop tart, twinkie, moon pie,
      manju, yakgwa, puff puff, cannoli shell, pie crust mix, ding dong, ho ho, yodel, devil dog,
      ring ding, little debbie, snack cake, toaster pastry, pastiera, ensaymada, tim tam`,
  },
  {
    tags: ['gluten', 'treeNut'],
    possibleTags: ['dairy', 'egg', 'honey'],
    names: `
      bear claw, battenberg, opera cake, hummingbird cake, maamoul, ghriba, kourabiedes,
      melomakarona, baci di dama, sbrisolona, mandelbrot, mexican wedding cookie, kransekake,
      ferrero rocher, nutter butter, nanaimo bar, florentine, hotteok, fruitcake, bakewell,
      pecan sandies, linzer, nussecke, dundee cake, simnel cake, russian tea cake,
      snowball cookie, peshwari naan, peshawari naan, oatnut bread, honey bunches of oats,
      crunchy nut, peanut butter blossom`,
  },
  // Chocolate confectionery.
  {
    tags: ['dairy'],
    possibleTags: ['gluten', 'egg', 'treeNut', 'gelatin'],
    names: `
      candy bar, bonbon, smarties, mars bar, milky way, peppermint patty, after dinner mint,
      cadbury, kinder, mini egg, easter egg, rocky road, sundae, after dinner mints,
      chocolate mints, semifreddo, three musketeers, musketeers, curly wurly, galaxy bar, yorkie,
      revels, munchies, matchmakers, violet crumble, freddo, sugar daddy, charleston chew,
      cow tales, riesen, carambar, magic shell, white rabbit candy, penuche, symphony bar, choc,
      choco, klondike bar, toffee chip, junior mint, junior mints`,
  },
  {
    tags: ['dairy', 'gluten'],
    possibleTags: ['egg', 'treeNut'],
    kindOf: 'candy',
    names: `
      kit kat, twix, maltesers, whoppers, malt ball, malted milk ball, crunch bar, nestlé crunch,
      krackel, lion bar, toffee crisp, double decker bar, coffee crisp`,
  },
  {
    tags: ['dairy', 'peanut'],
    possibleTags: ['egg', 'gluten'],
    kindOf: 'candy',
    names: `
      snickers, reese's, peanut butter cup, butterfinger, baby ruth, snickers bar, payday,
      mr goodbar, oh henry, fifth avenue bar, clark bar, zagnut, whatchamacallit, take five bar,
      nutrageous, goo goo cluster, picnic bar, star bar`,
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
      baking chip, vanilla chip, yogurt chip, fudge topping, butterscotch topping,
      scottish tablet, hershey bar, hershey kiss, chocolate kiss, m&m, rolo, milk duds,
      tootsie roll, chocolate melts, white baking bar, caramel square, butterscotch candy,
      caramel candy, white morsel, semi sweet morsel, caramel popcorn, butter popcorn,
      chocolate fève, chocolate pistole, chocolate baking bar, chocolate baking square,
      ube halaya, ube jam, baking bit`,
  },
  {
    possibleTags: ['dairy'],
    names: `
      hot cocoa, cocoa mix, instant cocoa, bitter chocolate, chocolate syrup, carob chip, oleo,
      flora spread, country crock, popsicle, ice pop, ice lolly, kettle corn, microwave popcorn,
      dark chocolate square, dark chocolate button, dark chocolate drop, dark chocolate melts,
      dark chocolate callet, chocolate liqueur, chocolate powder, chocolate flavored syrup,
      butter flavored cooking spray, butter flavored shortening, butter extract, caramel syrup,
      french dressing, coconut ice cream, bittersweet chocolate square, fruit smoothie,
      dark chocolate fève, dark chocolate pistole, bittersweet chocolate fève, custard mix,
      pudding and pie filling mix, nesquik, quik, chipits, choc chip, choc bit, choco chip,
      dark choc, chocolate drink, chocolate drink powder, butter flavored spread, buttery spray,
      butter flavored spray, low fat spread, benecol, olivio, nuttelex, vitalite, nutralite,
      cremora, vanilla glaze, sugar glaze, i can't believe it's not butter, sweet cocoa,
      sweetened cocoa, sweetened cocoa powder, instant cocoa powder, drinking cocoa,
      drinking cocoa powder`,
  },
  {
    tags: ['gelatin'],
    possibleTags: ['gluten', 'dairy', 'egg'],
    kindOf: 'candy',
    names: `
      peeps, candy corn, haribo, guimauve, gelatina, jelly baby, circus peanut, gummi, gummi worm,
      gummi bear, sour worm, fruit pastille, jelly snake, percy pig, trolli, hi-chew, altoids,
      jet-puffed, marshmallow chick, mallomar, choco pie, lucky charms, rice krispie treat, flump,
      gummy ring, jelly lolly, peach ring`,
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
      decorator icing, cookie icing, sparkle gel, ready to roll fondant,
      ready to roll fondant icing, gel icing, icing gel, sugar bead, candy bead, edible star,
      edible gold star, candy eyeball, sour belt, candy belt, sour straw, fruit chew, pixy stix,
      fun dip, dum dums, chiclets, dots candy, lemonhead, atomic fireball, candy lace,
      candy necklace, sugar strands, edible ink, edible marker, food pen, shimmer dust,
      pearl dust, edible paint`,
  },
  {
    possibleTags: ['treeNut', 'gelatin', 'gluten', 'dairy'],
    names: `
      turkish delight, lokum, mincemeat, fruit mince, blancmange, almond jelly, annin tofu, halwa,
      laddu, ladoo, laddoo, modak, mysore pak, tangyuan, sesame ball, songpyeon, horchata,
      glutinous rice ball, coconut jelly`,
  },
  {
    tags: ['dairy'],
    possibleTags: ['egg', 'gluten', 'gelatin'],
    names: `
      vanilla pudding, chocolate pudding, butterscotch pudding, banana pudding, tapioca pudding,
      milk pudding, lemon pudding, posset, syllabub, fruit fool, budino, curau, mazamorra, atole,
      champurrado, cream filling, cheesecake filling`,
  },
  {
    names: `
      pâte de fruit, bocadillo de guayaba, ate de membrillo, marmelada, bananada, dulce de batata,
      lekvar, powidl, cotognata, petha, warabi mochi, gyuhi, shiratama, injeolmi, konpeito,
      dalgona candy, gulaman, aiyu jelly, konjac jelly, wafer paper, currant jelly,
      blackcurrant jelly, mint jelly, guava jelly, cranberry jelly, jellied cranberry sauce,
      crushed peppermint, lollipop, lemon drop, jolly rancher, chocolate liquor, cocoa paste,
      cacao paste, cacao mass, tablea, chocolate extract, caramel extract, butterscotch schnapps,
      apricot glaze, confettura, marmellata, mermelada, konfitüre, marmelade, geleia, varenye,
      slatko, glyko, snow cone syrup, raspado, kakigori syrup, unsweetened chocolate square,
      unsweetened chocolate baking bar`,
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
      licorice allsorts, string licorice, licorice paste, liquorice paste, licorice candy`,
  },
  {
    tags: ['gluten', 'dairy'],
    possibleTags: ['pork', 'egg', 'treeNut'],
    names: 'cannoli, cassata',
  },
  {
    tags: ['gelatin'],
    kindOf: 'gelatin',
    names: `
      gelatin mix, gelatin dessert, jell-o mix, jelly crystals, jelly cube, blattgelatine,
      colla di pesce, grenetina, jigglers, götterspeise, wackelpudding`,
  },
  {
    possibleTags: ['dairy', 'treeNut'],
    names: 'mexican chocolate, smoothie, abuelita, ibarra, carob bar',
  },
  // Slices of the food itself, or a tray cake.
  {
    possibleTags: ['gluten', 'dairy', 'egg', 'treeNut', 'gelatin'],
    ending: 'slice',
    names: `
      almond, coconut, chocolate, date, peppermint, mint, jam, jelly, oat, muesli, walnut,
      hazelnut, cherry, raspberry, coffee, honey, cream, marshmallow, hedgehog, fruit and nut,
      angel, bakewell`,
  },
  // Plain chocolate, mint or caramel.
  {
    tags: ['dairy'],
    names: `
      andes mint, andes mints, andes, after eight, mounds, bounty, aero, wispa, twirl, flake bar,
      caramilk, caramello, caramac, milkybar, minstrels, chocolate orange, raisinets, sno-caps,
      sixlets, sugar babies, werther's, werther's original, hugs, hershey hugs, kiss, candy kiss,
      chocolate coin, confectioners coating, confectionery coating, compound coating, candiquik,
      peppermint bark, crunchie, peppermint crisp, candy coated chocolate,
      candy coated milk chocolate, chocolate star, vanilla bark, melting wafer,
      chocolate melting wafer, candy wafer, butter mints, cream cheese filling, dairy,
      dairy topping, dairy beverage, butter spread, yogurt spread, molly mcbutter, nutriwhip,
      cold foam, milk foam, cappuccino chip, chocolate ice cream topping`,
  },
  // The usual recipes have no nuts.
  {
    tags: ['gluten', 'dairy'],
    possibleTags: ['egg', 'honey'],
    names: `
      chocolate wafer, vanilla wafer cookie, chocolate wafer cookie, nilla, ginger cookie,
      gingerbread cookie, gingerbread man, gingerbread men, ginger biscuit, ginger nut,
      lemon cookie, vanilla cookie, arrowroot biscuit, arrowroot cookie, tea biscuit, rich tea,
      marie biscuit, petit beurre, animal cracker, bourbon biscuit, custard cream,
      chocolate sandwich cookie, vanilla sandwich cookie, snickerdoodle, shortcake, funnel cake,
      hot cross bun, lamington, victoria sandwich, fairy cake, jelly roll, devil's food,
      devil's food cake, chiffon cake, marble cake, madeira cake, vanilla cake, yellow cake,
      white cake, butter cake, vanilla cupcake, chocolate cupcake, lemon bar, lemon square,
      dutch baby, cruller, doughnut hole, donut hole, corn muffin, baking powder biscuit,
      country biscuit, fig newton, fig roll, jaffa cake, hobnob, eggo, blintz, blintzes,
      poffertjes, tres leches, pastel de nata, boudoir biscuit, trifle sponge, sponge drop,
      nice biscuit, malted milk biscuit, shortcake biscuit, morning coffee biscuit, choux paste`,
  },
  // Brushed with egg white.
  {
    possibleTags: ['egg'],
    names: `
      crystallized violet, crystallized flower, crystallized rose petal, crystallized mint`,
  },
];

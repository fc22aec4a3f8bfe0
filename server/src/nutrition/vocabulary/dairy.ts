import type { NameGroup } from './name-group.ts';

export const DAIRY: readonly NameGroup[] = [
  {
    tags: ['dairy', 'cheese'],
    kindOf: 'cheese',
    names: `
      baby swiss, dry jack, cheddar jack, marble cheese, hoop cheese, pot cheese, basket cheese,
      salad cheese, nacho cheese, taco cheese, cheese food, cheez whiz, cheese whiz, emmenthaler,
      panir, añejo cheese, cheetos, babybel, laughing cow, kiri, alouette, saint-môret, provel,
      leicester, gloucester, derby cheese, cheshire, lancashire, cotswold cheese, cornish yarg,
      crowdie, brunost, gjetost, tvorog, twaróg, túró, urda, anari, chhena, chenna, chena,
      petit suisse, faisselle, brousse, brocciu, cancoillotte, hüttenkäse, schichtkäse, kochkäse,
      schmelzkäse, käse, formaggio, perline, ovoline, mozarella, mozzarela, muçarela, marscapone,
      mató, queso de burgos, queso crema, queso de freír, quesillo, queso quesadilla,
      quesadilla cheese, panela cheese, cuajada, queijo fresco, akkawi, nabulsi, jibneh,
      shanklish, hellim, ayib, wagashi cheese, wara, kesong puti, rubing, chhurpi, leipäjuusto,
      chèvre log, cheese crumbles, cheese mix, shredded jack, monterrey jack, pepperjack cheese,
      greek salad`,
  },
  {
    tags: ['dairy', 'cheese'],
    possibleTags: ['animalRennet'],
    kindOf: 'cheese',
    names: `
      sbrinz, tête de moine, schabziger, tilsit, esrom, danbo, samsø, västerbotten, prästost,
      leyden, beemster, romadur, weisslacker, salers, laguiole, langres, banon, picodon, pélardon,
      rocamadour, cabécou, chabichou, valençay, selles-sur-cher, sainte-maure, saint-félicien,
      saint-paulin, saint-andré, saint agur, explorateur, chaumes, etorki, brebis, fourme, bleu,
      bleu de bresse, bleu de gex, fontal, fontinella, bel paese, caciotta, cacio, cacioricotta,
      canestrato, casera, ragusano, raschera, quartirolo, squacquerone, primosale, tomino,
      caprino, fiore sardo, provola, ubriaco, bagoss, garrotxa, majorero, ibores, arzúa,
      san simón, gamonéu, queso añejo, queso curado, queso de cabra, queso de bola, queso duro,
      queso seco, serra da estrela, azeitão, são jorge, queijo da ilha, queijo do reino,
      reggianito, sardo, graviera, kefalograviera, kefalotiri, manouri, mizithra, myzithra,
      anthotyro, kashkaval, kaşar, tulum cheese, beyaz peynir, sirene, telemea, bryndza, oscypek,
      sulguni, shropshire blue, cashel blue, maytag blue, humboldt fog, dubliner, four cheese,
      three cheese, quattro formaggi, frico`,
  },
  {
    tags: ['dairy', 'cheese', 'animalRennet'],
    kindOf: 'parmesan',
    names: `
      parm, gorgonzola dolce, gorgonzola piccante, reggiano, parmesano, parmezan, parmagiano,
      parmigiana reggiano, padano, grated romano, parmesan crisps, locatelli`,
  },
  {
    tags: ['dairy'],
    names: `
      milkfat, butterfat, caseinate, calcium caseinate, lactalbumin, colostrum, whey permeate,
      baby formula, infant formula, leche, lait, leite, milch, doodh, smen, samneh, niter kibbeh,
      makhan, kerrygold, lurpak, amul, chobani, fage, yoplait, desi ghee, crème, crème liquide,
      crème épaisse, crème légère, crème chantilly, crema agria, crema de leche, suero, sauerrahm,
      rahm, obers, dickmilch, kajmak, ashta, qishta, elmlea, laban, leben, labne, labna, lebneh,
      kashk, jameed, qurut, doogh, chaas, matsoni, ryazhenka, filmjölk, viili, amasi, kumis,
      yogurt culture, yogurt starter, yogurt drink, drinking yogurt, cacik, tirokafteri,
      mast o khiar, flat white, white coffee, cortado, macchiato, frappuccino, golden milk,
      masala chai, bubble tea, boba tea, thai iced tea, vietnamese iced coffee, white russian,
      brazilian lemonade, spanish coffee, mashed russet potato, mashed yukon gold potato,
      mashed idaho potato, rumchata, amarula, dream whip, dessert topping, reddi wip, hard sauce,
      drawn butter, colcannon, champ, pommes purée, pommes anna, potatoes anna, beurre monté,
      confiture de lait, leche quemada, buttery mash`,
  },
  {
    tags: ['dairy'],
    possibleTags: ['treeNut', 'gluten'],
    names: `
      khoa, khova, mawa, rabri, rabdi, basundi, shrikhand, kheer, payasam, phirni, rasgulla,
      rasmalai, sandesh, peda, pedha, kalakand, cham cham, mishti doi, barfi, burfi, muhallebi,
      mahalabia, sahlab, sütlaç, falooda, bingsu`,
  },
  {
    tags: ['dairy', 'egg'],
    possibleTags: ['gluten'],
    names: `
      natillas, leche flan, pot de crème, île flottante, floating island, crème mousseline,
      rompope, coquito, ponche crema, eton mess, duchess potato, turkish egg, çılbır,
      oeufs en cocotte, elote, esquites, mexican street corn, pimento cheese, cauliflower crust,
      cauliflower pizza crust`,
  },
  {
    tags: ['egg'],
    kindOf: 'egg',
    names: `
      huevo, oeuf, uovo, uova, ovo, tamago, pidan, barn egg, farm egg, pullet egg, bantam egg,
      ostrich egg, emu egg, pheasant egg, pigeon egg, gull egg, guinea fowl egg, egg beaters,
      albumin, eggshell, deviled egg, devilled egg, fios de ovos, tocino de cielo`,
  },
  { tags: ['egg', 'poultry'], names: 'balut' },
  {
    tags: ['honey'],
    kindOf: 'honey',
    names: `
      miel, miele, honig, propolis, mead, hydromel, tej, oxymel, comb honey, heather honey,
      tupelo honey, chestnut honey, eucalyptus honey, mountain honey`,
  },
  {
    tags: ['dairy', 'animalRennet'],
    names: 'junket',
  },
];

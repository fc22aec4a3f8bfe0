import type { NameGroup } from './name-group.ts';

export const FRUITS: readonly NameGroup[] = [
  {
    kindOf: 'citrus',
    names: `
      kaffir lime, makrut, makrut lime, combava, finger lime, rangpur, limequat, mosambi, loomi,
      limoo amani, nimbu, limón, limão, limone, amalfi lemon, sorrento lemon, eureka lemon,
      lisbon lemon, tangelo, mandarine, lemon twist, lime twist, orange twist, minneola,
      ugli fruit, pummelo, oroblanco, sour orange, naranja, naranja agria, chinotto, cara cara,
      tarocco, ponkan, dekopon, hallabong, iyokan, natsumikan, daidai, shikuwasa, yuja, kinnow,
      kalamansi, calamondin, cumquat, cedro, etrog, buddha's hand, honey tangerine, honey pomelo`,
  },
  {
    kindOf: 'apple',
    names: `
      gala, fuji, honeycrisp, braeburn, bramley, mcintosh, macintosh apple, jonagold,
      jonathan apple, cortland, empire apple, rome apple, jazz apple, envy apple, ambrosia apple,
      winesap, pippin, gravenstein, northern spy, macoun, mutsu, boskoop, elstar, reinette,
      cripps pink, lady apple`,
  },
  {
    kindOf: 'berry',
    names: `
      chokeberry, berry blend, berry mix, berry medley, chokecherry, salal berry, serviceberry,
      saskatoon berry, juneberry, salmonberry, thimbleberry, dewberry, tayberry, olallieberry,
      youngberry, wineberry, jostaberry, honeyberry, haskap, crowberry, cowberry, bearberry,
      partridgeberry, whortleberry, rowanberry, rowan, pineberry, goldenberry, inca berry,
      whitecurrant, maqui, calafate, murta, schisandra, zereshk, myrtille, fraise,
      fraise des bois, yumberry`,
  },
  {
    kindOf: 'olive',
    names: `
      calamata, brine-cured olive, brine-cured black olive, brine-cured green olive, kalamon,
      gaeta, cerignola, castelvetrano, nocellara, picholine, lucques, nyons olive, arbequina,
      picual, hojiblanca, gordal, queen olive, halkidiki, koroneiki, botija, alfonso olive,
      mission olive, aceituna, azeitona`,
  },
  {
    kindOf: 'mango',
    names: `
      ataulfo, alphonso, kesar mango, kent mango, keitt, tommy atkins, champagne mango,
      manila mango, kairi, aam papad, amchoor, aamchur`,
  },
  {
    kindOf: 'date',
    names: `
      medjool, medjoul, deglet noor, deglet nour, barhi, ajwa, mazafati, khajur, date paste, silan`,
  },
  {
    names: `
      pluot, aprium, plumcot, reine claude, victoria plum, santa rosa plum, sour plum, hog plum,
      java plum, june plum, kakadu plum, davidson plum, pruneau, donut peach, doughnut peach,
      saturn peach, cling peach, freestone peach, rainier cherry, montmorency, griotte, morello,
      amarena, cornelian cherry, ground cherry, surinam cherry, bosc, bartlett, anjou,
      d'anjou pear, comice, seckel, forelle pear, packham pear, medlar, níspero, fuyu, hachiya,
      sharon fruit, hoshigaki, gotgam, mission fig, calimyrna, kadota, brown turkey fig, anjeer,
      fig paste, prune paste, apricot paste, muscadine, scuppernong, muscat, kyoho,
      thompson grape, thompson seedless grape, sour grape, zante currant, kishmish, haas avocado,
      hass, fuerte avocado, aguacate, alligator pear, palta, abacate, butter fruit,
      cavendish banana, saba banana, burro banana, lady finger banana, nendran, matoke, plátano,
      maduros, tostones, patacones, casaba, crenshaw, canary melon, piel de sapo, hami melon,
      chamoe, charentais, galia, cantelope, horned melon, kiwano, granadilla, lilikoi, maracuyá,
      curuba, lulo, naranjilla, cocona, tree tomato, aguaymanto, uchuva, lúcuma, mamey, zapote,
      sapodilla, chikoo, sapota, canistel, egg fruit, caimito, star apple, sugar apple, sweetsop,
      atemoya, guanábana, chirimoya, sitaphal, rose apple, wax apple, wood apple, bael, jamun,
      amla, ber, phalsa, karonda, kokum, kodampuli, kudampuli, goraka, asam gelugur, asam jawa,
      imli, tamarindo, sampalok, bilimbi, kamias, santol, salak, snake fruit, langsat, lanzones,
      longkong, cempedak, marang, langka, nangka, kathal, breadfruit, ulu, ackee, akee, ambarella,
      jocote, nance, tejocote, xoconostle, cactus pear, cactus fruit, pitahaya, guayaba,
      mamoncillo, quenepa, guinep, camu camu, buriti, bacuri, murici, mangaba, jenipapo,
      seriguela, pequi, pupunha, peach palm, chontaduro, tucumã, borojó, babaco, noni, baobab,
      marula fruit, safou, monk fruit, luo han guo, miracle fruit, palm fruit, toddy palm,
      ice apple, attap chee, kaong, stone fruit, ananas, kela, angoor, anar, papita, amrud,
      tarbooz, kharbuja, munakka, khubani, aloo bukhara, manzana, fresa, morango, melocotón,
      durazno, sandía, ciruela, higo, pasas, uva passa, melon ball, cantaloupe ball,
      watermelon ball, pie apple, pie cherry, sour apple, glacé ginger, glacé pineapple,
      glacé fruit, preserved ginger, apple ring, apple chip, mixed citrus peel, tutti frutti,
      gulkand, murabba, abacaxi, piña, anardana, fruit leather, amardeen, lavashak, heavy syrup,
      candied cherry, candied pineapple, candied citron, candied lemon, candied orange,
      candied angelica, cocktail cherry, honeydew ball, palm seed, damask plum, forced rhubarb,
      fruit mix`,
  },
  {
    tags: ['coconut'],
    kindOf: 'coconut',
    names: `
      coco, copra, kopra, nariyal, buko, macapuno, nata de coco, santan, gata, kerisik, latik,
      coconut manna, coconut paste, coconut fat, coconut beverage, coco lopez`,
  },
];

import type { NameGroup } from './name-group.ts';

export const VEGETABLES: readonly NameGroup[] = [
  // Leaves, stems and shoots.
  {
    names: `
      batavia, lollo rosso, lollo bionda, oak leaf, cos, bibb, butterhead, miner's lettuce,
      claytonia, feldsalat, roquette, rucola selvatica, land cress, upland cress, orache, orach,
      lamb's quarters, fat hen, good king henry, chickweed, dock leaf, sea kale, sea beet,
      sea purslane, sea bean, sea asparagus, sea fennel, glasswort, salicornia, saltwort,
      saltbush, ice plant, new zealand spinach, warrigal greens, callaloo, quelites, huauzontle,
      romeritos, verdolaga, chaya, chipilín, loroco, pacaya, acelga, espinaca, berza, bietola,
      blette, mangold, cicoria, scarola, castelfranco, tardivo, barba di frate, monk's beard,
      spigarello, broccoletti, broccoflower, kalette, savoy, napa, nappa, nappa cabbage,
      chinese leaf, siu choy, pechay, petsai, a choy, yau choy, yu choi, choi sum, gai choi,
      kai choy, en choy, tong ho, dou miao, pak boong, rau muong, cha om, mibuna, nozawana,
      ashitaba, seri, udo, kaiware, fukinoto, taranome, kogomi, junsai, sansai, naengi, dureup,
      gondre, chamnamul, dolnamul, ssuk, yeolmu, ugeoji, bathua, gongura, keerai, cheera,
      poi saag, moringa, malunggay, drumstick leaf, drumstick pod, moringa drumstick, saluyot,
      jute leaf, jute mallow, mulukhiyah, ewedu, ugu, ugwu, bitter leaf, waterleaf, ukazi, okazi,
      afang leaf, utazi, oha leaf, sukuma, managu, morogo, horta, vlita, vine leaf, lotus leaf,
      lotus stem, bamboo, bambou, alfalfa, clover sprout, cactus paddle, cactus pad, nopalitos,
      aloe, aloe vera, chrysanthemum, lily flower, golden needle, cardo, finocchio, carciofi,
      broccoli slaw, cabbage slaw mix, crudités, vegetable blend, salad blend, lettuce mix,
      lettuce blend, heart of romaine, spring salad mix, green salad, mixed salad,
      mixed green salad, side salad, garden salad, herb salad, micro salad, bagged salad,
      rocket salad, mixed leaves, baby leaves, green leaves, micro leaves, round lettuce,
      stir fry veg, stir fry veggie, stir fry mix, veggie mix, romanesco broccoli,
      romanesco cauliflower, sugar pea, baby broccoli stem, watercress salad, tomato salad,
      cucumber salad, arugula salad`,
  },
  // Roots and tubers.
  {
    names: `
      yucca, dasheen, eddo, eddoe, cocoyam, colocasia, arbi, arvi, gabi, malanga, yautia, tannia,
      ñame, cará, elephant foot yam, elephant yam, suran, water yam, puna yam, oca, olluco,
      ulluco, mashua, yacón, maca, arrowhead, kuwai, crosne, skirret, topinambur, topinambour,
      oyster plant, vegetable oyster, schwarzwurzel, yam bean, singkamas, water caltrop, singhara,
      chioggia, chioggia beet, candy cane beet, neep, hakurei, lo bok, lobak, muli, rettich,
      easter egg radish, icicle radish, shalgam, chukandar, shakarkandi, jimikand, kamal kakdi,
      ratalu, betterave, remolacha, beterraba, navet, nabo, panais, pastinake, steckrübe,
      knol khol, yurine, camote, kamote, batata, garnet yam, jewel yam, murasaki, poi, attiéké,
      eba, amala, elubo, pounded yam, casabe, bammy`,
  },
  // Gourds, pods and fruiting vegetables.
  {
    names: `
      butternut, buttercup squash, crookneck, straightneck, hubbard, kuri squash, red kuri,
      honeynut squash, turban squash, carnival squash, dumpling squash, gem squash,
      custard squash, scallop squash, cushaw, delicata, pattypan, potimarron, potiron, kürbis,
      zucca, zapallo, auyama, moranga, jerimum, cabotiá, danhobak, hobak, kaddu, pie pumpkin,
      cinderella pumpkin, kent pumpkin, marrow squash, calabacita, calabacín, abobrinha, zucchine,
      zuchini, kousa, cucuzza, tromboncino, opo, upo, dudhi, doodhi, tinda, tindora, ivy gourd,
      parwal, potol, pointed gourd, snake gourd, ash gourd, sponge gourd, fuzzy melon,
      hairy gourd, loofah, turai, patola, ampalaya, balsam pear, togan, mirliton, christophene,
      choko, sayote, caigua, cucamelon, kyuri, pepino, kirby, baingan, melanzane, berenjena,
      berinjela, talong, garden egg, fairy tale eggplant, graffiti eggplant, bamia, gobhi,
      phool gobi, patta gobi, band gobi, mutter, gilki, tendli, kundru, dondakaya, gavar,
      surti papdi, valor papdi, sem phali, kakdi, kheera, dosakaya, kantola, spine gourd,
      round gourd, apple gourd, chinese okra, silk squash, moqua, sinqua, matar, winged bean,
      cluster bean, guar, gawar, hyacinth bean, lablab, snake bean, sword bean, romano bean,
      pole bean, bush bean, helda bean, dragon tongue bean, sitaw, petai, sator, stink bean,
      vagem, tomate verde, husk tomato, miltomate, soup vegetable, stew vegetable,
      chop suey vegetable, soup greens`,
  },
  {
    kindOf: 'potato',
    names: `
      spud, tattie, patata, kartoffel, pomme de terre, fingerling, maris piper, king edward,
      kipfler, desiree, bintje, kennebec, red bliss potato, rooster potato, dutch cream potato,
      marble potato, nicola potato, agria potato, papa amarilla, papa criolla, papa seca, chuño,
      honey gold potato, sebago potato, anya potato, mashing potato, red skin potato,
      red skinned potato, vivaldi potato`,
  },
  {
    kindOf: 'bell pepper',
    names: `
      shimla mirch, poivron, peperone, pimentão, pimiento morrón, spitzpaprika, cubanelle,
      ramiro pepper, corno di toro, bull horn pepper, gypsy pepper, jimmy nardello, pepper ring,
      sweet mini bell`,
  },
  {
    tags: ['tomato'],
    kindOf: 'tomato',
    names: `
      roma, san marzano, kumato, sungold tomato, teardrop tomato, cocktail tomato, truss tomato,
      brandywine tomato, paste tomato, piennolo, pomodoro, pomodori, pelati, polpa, tomate,
      jitomate, tamatar, tomato confit, salça, estratto`,
  },
  {
    tags: ['onion'],
    kindOf: 'onion',
    names: `
      vidalia, maui onion, cipolla, cipolline, cipollotto, oignon, zwiebel, cebola, cebolleta,
      cebollita, pyaz, silverskin onion, torpedo onion, bunching onion, sambar onion,
      roscoff onion, wakegi, asatsuki, jjokpa, dallae, poireau, porro, lauch, schnittlauch,
      ciboulette, holy trinity, red onion ring, raw onion ring, fat shallot`,
  },
  {
    tags: ['garlic'],
    kindOf: 'garlic',
    names: `
      ajo, aglio, alho, knoblauch, lahsun, ninniku, elephant garlic, solo garlic, garlic confit,
      ramson, bear's garlic, ail des ours, fat garlic clove, fat clove garlic`,
  },
  {
    tags: ['corn'],
    kindOf: 'corn',
    names: `
      choclo, mote, cancha, corn nut, samp, nixtamal, niblets, shoepeg corn, mexicorn, mealie,
      milho, maíz, makai, cacahuazintle`,
  },
  {
    kindOf: 'seaweed',
    names: `
      dulse, dillisk, sea moss, irish moss, carrageen, sea grape, umibudo, sea spaghetti,
      sea vegetable, sea tangle, sea mustard, bladderwrack, alaria, ogo, ogonori, limu, mekabu,
      tororo kombu, aosa, yaki nori, sushi nori, kizami nori, nori paper, parae, maesaengi,
      cochayuyo, fat choy, algae, alga, chlorella`,
  },
  {
    tags: ['mushroom'],
    kindOf: 'mushroom',
    names: `
      fungus, mushroom blend, mushroom mix, mushroom medley, horse mushroom, fungi, funghi, hongo,
      seta, cogumelo, pilze, portabello, portobella, baby bella, shiitaki, donko, pyogo,
      bunashimeji, bunapi, hiratake, pleurotus, pleurote, cardoncello, pioppini, chiodini, bolete,
      king bolete, bay bolete, slippery jack, milk cap, blewit, pied bleu, pied de mouton,
      mousseron, morille, trompette, horn of plenty, yellowfoot, puffball, parasol mushroom,
      honey mushroom, honey fungus, candy cap, cauliflower mushroom, coral mushroom,
      abalone mushroom, seafood mushroom, clamshell mushroom, beefsteak fungus, caesar's mushroom,
      fairy ring mushroom, wine cap, shaggy mane, lion's mane, monkey head mushroom,
      golden needle mushroom, bamboo fungus, bamboo pith, silver ear, jelly ear, mu er, reishi,
      chaga, cordyceps, turkey tail mushroom, huitlacoche, cuitlacoche, djon djon,
      périgord truffle, alba truffle`,
  },
  // Pickles made with salt or vinegar alone.
  {
    names: `
      curtido, do chua, atchara, torshi, turşu, encurtidos, sottaceti, sour pickle,
      bread and butter pickle, pickle chip, pickle brine, pickling juice, olive brine,
      caper brine, nonpareil caper, pimento stuffed olive, pimiento stuffed olive,
      pimento stuffed green olive, pimiento stuffed green olive, pao cai, mei cai, mui choy,
      meigan cai, chai poh, sour mustard greens, sour cabbage, sour bamboo shoot,
      tianjin preserved vegetable, preserved vegetable, preserved turnip, kraut, pikliz,
      pimento stuffed spanish olive, pimiento stuffed spanish olive, preserved cabbage,
      alcaparrado, palm vinegar`,
  },
  {
    kindOf: 'carrot',
    names: 'gajar, zanahoria, cenoura, chantenay, nantes carrot',
  },
];

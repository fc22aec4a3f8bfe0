import type { NameGroup } from './name-group.ts';

export const GRAINS_AND_PULSES: readonly NameGroup[] = [
  {
    kindOf: 'rice',
    names: `
      arroz, riso, riz, chawal, gohan, genmai, haigamai, bomba, long grain, medium grain,
      short grain, calasparra, calrose, valencia rice, baldo, roma rice, venere rice, originario,
      agulhinha, carolino rice, texmati, jasmati, wehani, popcorn rice, carolina gold rice,
      minute rice, boil in bag rice, round rice, pearl rice, bamboo rice, cargo rice, hom mali,
      riceberry, patna rice, sona masoori, sona masuri, ponni, matta rice, idli rice, dosa rice,
      samba rice, seeraga samba, gobindobhog, ambemohar, kalijira, sella rice, ofada rice,
      akitakomachi, sasanishiki, chapssal, malagkit, pinipig, aval, murmura, muri, idli rava,
      rice rava, rice semolina, rice grits, cream of rice, rice protein, khao khua, domyoji,
      dangoko, red yeast rice`,
  },
  {
    names: `
      jowar, jawar, kangni, sama rice, samak, kutki, ramdana, sorgo, mijo, miglio, quinua, bajra,
      bajri, ragi, nachni, kodo millet, pearl millet, finger millet, foxtail millet, proso millet,
      barnyard millet, browntop millet, samai, thinai, varagu, hirse, rajgira, kiwicha, kañiwa,
      cañihua, kuttu, sarrasin, grano saraceno, buchweizen, sobako, hato mugi, adlai, coix,
      puffed quinoa, puffed amaranth, puffed millet, puffed buckwheat, sabudana, sago pearl,
      makhana, fox nut, jowar flour, bajra flour, ragi flour, finger millet flour,
      pearl millet flour, rajgira flour, kuttu flour, kuttu atta, singhara flour, fonio flour,
      plantain flour, yam flour, taro flour, yuca flour, sago flour, mung bean flour,
      moong dal flour, urad flour, urad dal flour, fava bean flour, bean flour, black bean flour,
      lupin flour, bengal gram flour, besan flour, hemp flour, flax flour, flaxseed flour,
      chia flour, sunflower seed flour, pumpkin seed flour, mesquite flour, guar flour, egusi,
      ogbono, magaz, charmagaz, sacha inchi, cottonseed, rapeseed, colza, camelina, niger seed,
      halim seed, isabgol, iru, dawadawa, sumbala, ogiri, locust bean, fonio grain, millet grain,
      quinoa grain, teff grain, sorghum grain, amaranth grain, buckwheat grain`,
  },
  {
    tags: ['corn'],
    kindOf: 'cornmeal',
    names: `
      mealie meal, mielie meal, ugali, sadza, nshima, posho, banku, kenkey, makki atta,
      makki ka atta, makki flour, harina pan, maseca, quirera, xerém, canjiquinha, puffed corn`,
  },
  {
    tags: ['gluten'],
    names: `
      rawa, dalia, bombay rava, bansi rava, wheat rava, lapsi, burghul, burgul, frikeh, farik,
      trigo, trigo para quibe, grano, blé, ebly, épeautre, dinkel, weizen, roggen, gerste, orge,
      cebada, bere, tsampa, gofio, máchica, talbina, semoule, sémola rimacinata, farine,
      farinha de trigo, harina de trigo, mehl, weizenmehl, dinkelmehl, roggenmehl, hakurikiko,
      kyorikiko, wondra, cream flour, sauce flour, gravy flour, puffed wheat, puffed spelt,
      puffed kamut, puffed barley, whole wheat berry, wheat protein, wheatena, weetabix, weet-bix,
      grape nuts, all-bran, wheaties, wort, diastatic malt, yeotgireum, nuruk, mugicha, boricha,
      moghrabieh, maftoul, ptitim, fregula, farfel, tarhonya, cake meal, kao fu, mianjin,
      baking spray, chapatti flour, roti flour, self-rising cake flour, caputo flour`,
  },
  {
    tags: ['gluten', 'dairy'],
    names: 'trahana, tarhana, kishk, horlicks, ovaltine, ovomaltine, milo',
  },
  {
    possibleTags: ['gluten'],
    names: `
      self-rising cornmeal, self-rising corn meal mix, cornmeal mix, sattu, fufu, bawang goreng,
      fufu flour, multigrain, multigrain flour, mixed grain, ancient grain, avena, aveia,
      haferflocken, wheatgrass, barley grass, rice chex, rice bubbles, grains, sweet potato fries,
      corn chex, pappadam, papadam, appalam, sev, boondi, khari boondi, fried shallot,
      fried garlic, frozen potato wedges, baked tofu, five spice tofu, cheerios, chex,
      frosted flakes`,
  },
  {
    kindOf: 'lentil',
    names: `
      daal, toovar, masur, moong lentil, udad, ulundu, paruppu, kollu, moth dal, val dal, dahl,
      urad, urid, urad daal, moong, mung, toor, tuvar, tur dal, arhar, black gram, green gram,
      red gram, horse gram, kulthi, matki, lenteja, lenticchie, lentilha, linsen, lentille,
      du puy lentil, chana daal, channa dal, bengal gram dal, orange lentil, split gram,
      black gram dal, green gram dal`,
  },
  {
    kindOf: 'chickpea',
    names: `
      bengal gram, roasted gram, kala chana, kabuli chana, kabuli channa, channa, bhuna chana,
      desi chickpea, pottukadalai, leblebi, grão de bico, pois chiche, kichererbsen`,
  },
  {
    kindOf: 'bean',
    names: `
      lobia, chawli, moong bean, moth bean, rice bean, aduki, mayocoba, peruano bean, canary bean,
      anasazi, appaloosa bean, calypso bean, tepary, soldier bean, yellow eye bean, marrow bean,
      pea bean, flor de mayo, bayo bean, bolita bean, pinquito, cargamanto, roman bean,
      rattlesnake bean, shell bean, honey bean, oloyin, sugar bean, field bean, horse bean, faba,
      faba bean, haba, fève, gigante, gigandes, garrofón, pocha, lingot, coco de paimpol, mogette,
      zolfini, canellini, cannelini, fagioli, frijol, frijoles, frijoles negros, habichuela,
      caraota, poroto, haricot, pinto, kintoki bean, soramame, crowder pea, purple hull pea,
      lady pea, gandules, gungo pea, marrowfat pea, grass pea, cicerchia, carlin pea,
      bambara bean, tarwi, chocho, tremoço`,
  },
];

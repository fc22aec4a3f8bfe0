import type { NameGroup } from './name-group.ts';

export const NUTS: readonly NameGroup[] = [
  {
    tags: ['treeNut'],
    kindOf: 'almond',
    names: `
      badam, marcona, nonpareil almond, almendra, amande, mandorla, mandorle, mandel, amêndoa`,
  },
  { tags: ['treeNut'], kindOf: 'cashew', names: 'kaju, anacardo, noix de cajou' },
  { tags: ['treeNut'], kindOf: 'pistachio', names: 'pista, pistache, pistacchio, pistacho' },
  {
    tags: ['treeNut'],
    kindOf: 'hazelnut',
    names: 'nocciola, nocciole, avellana, avelã, haselnuss',
  },
  {
    tags: ['treeNut'],
    kindOf: 'walnut',
    names: 'akhrot, noix, noci, nuez, nueces, nozes, walnuss, kurumi, heartnut',
  },
  {
    tags: ['treeNut'],
    names: `
      acorn, beechnut, bunya nut, kukui, kemiri, kola nut, kenari, mongongo, paradise nut,
      sapucaia, baru, chironji, charoli, chilgoza, piñón, pignon, pignolia, ginkgo, gingko,
      ginnan, castaña, castagna, castagne, castanha, châtaigne, maroni, apricot kernel, persipan,
      argan, nutmeat, crème de noyaux, disaronno, falernum, nuss, nüsse, noce, frutos secos,
      pinienkerne, pignons de pin, hodu, caju, marañón, kasoy, pili, buah keras, noyaux, noyau,
      nocello, orzata, crema de almendra, dotori, njangsa, marula oil, karité, mewa, badam giri,
      cedar kernel, peach kernel, plum kernel, cherry kernel, beech mast, pine seed, pecan meat,
      almond emulsion`,
  },
  {
    tags: ['peanut'],
    kindOf: 'peanut',
    names: `
      goober, cacahuate, cacahuete, maní, arachide, erdnuss, moongphali, shengdana, kuli kuli,
      chikki, pb2, cacahouète, arachidi, kacang tanah, mungfali, verkadalai, ttangkong, rakkasei,
      hua sheng, dau phong, bamba, skrewball, tigadegena, redskin peanut`,
  },
  {
    tags: ['treeNut'],
    possibleTags: ['dairy', 'egg', 'honey', 'gluten'],
    names: `
      nut roast, nut loaf, nut bar, almond bark, crocant, croccante, gianduiotto, rocher,
      mendiant, mazapán, massepain, amlou, duqqa, dukka, tarator, skordalia, charoset, haroset,
      churchkhela, salsa macha, nogada, pkhali, spiced nuts, spiced pecan, spiced almond,
      spiced walnut, sugared almond, sugared pecan, beer nuts, bombay mix, chivda, chevdo,
      namkeen, chex mix, kuri kinton, yaksik, walnut sauce, chestnut spread, pistachio spread,
      almond spread, almond filling, fruit and nut mix, protein bar, energy bar, party mix,
      snack mix, bridge mix, student mix, studentenfutter, gorp, turtle candy, pecan turtle,
      larabar, kind bar, clif bar, baci, raffaello, mozartkugel, kinder bueno, duplo, hanuta,
      toffifee, sonho de valsa, croquant, guirlache, amarettini, brutti ma buoni, ratafia biscuit,
      sohan, gaz, brittle, fesenjan, satsivi, bazhe, ratafia, buttercrunch toffee, almond brickle,
      brickle, pecan log, cracker jack, fiddle faddle, crunch n munch, poppycock, cracker jacks,
      kaju katli`,
  },
  // Coated in wheat flour.
  {
    tags: ['peanut', 'gluten'],
    kindOf: 'peanut',
    names: 'japanese peanut, cracker nut',
  },
  // In Indian English, "dry fruits" include nuts. `rewritePhrases` joins the two words.
  {
    possibleTags: ['treeNut'],
    names: 'dryfruit',
  },
];

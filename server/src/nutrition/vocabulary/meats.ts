import type { NameGroup } from './name-group.ts';

export const MEATS: readonly NameGroup[] = [
  {
    tags: ['beef'],
    kindOf: 'beef',
    names: `
      cow, bull, steer, angus, boeuf, veau, manzo, vitello, scallopini, scaloppini,
      glace de viande, ternera, rindfleisch, bistec, bife, carne asada, carne moída, carne molida,
      t bone, shell steak, club steak, delmonico steak, denver steak, eye steak, flap meat,
      flat iron, flank, scotch fillet, eye fillet, rump roast, blade roast, arm roast,
      cross rib roast, top blade, coulotte, faux filet, paleron, macreuse, gîte, tagliata,
      entraña, vacío, matambre, tira de asado, falda, suadero, acém, patinho, coxão mole,
      coxão duro, lagarto, lengua, gyutan, sagol, dogani, omasum, pastirma, basturma,
      bündnerfleisch, viande des grisons, machaca, tasajo, chipped beef, bully beef, droëwors,
      sucuk, sujuk, ponmo, kpomo, shaki, rocky mountain oyster, prairie oyster, khlii,
      round roast, eye round roast, beef marrow, brisket point, flap beef, stew beef, meat glaze`,
  },
  {
    tags: ['pork'],
    kindOf: 'pork',
    names: `
      swine, piglet, porc, cerdo, puerco, maiale, porco, schweinefleisch, kurobuta,
      berkshire pork, ibérico, back rib, country rib, st louis rib, riblet, rib tip,
      picnic shoulder, picnic roast, picnic ham, ham butt, hock, pig snout, hog maw, hog casing,
      liempo, lechón, moksal, lombo, costelinha, codillo, cueritos, chicharrones, torrezno,
      grattons, ciccioli, grieben, side pork, lardoon, ventrèche, petit salé, poitrine fumée,
      peameal bacon, middle bacon, tasso, smithfield ham, city ham, jambon cru, jambonneau,
      paleta ibérica, lonzino, capicollo, gabagool, cicciolata, lachsschinken, kochschinken,
      schinkenspeck, dörrfleisch, salo, szalonna, boczek, la rou, lap yoke, maple bacon,
      apple smoked bacon, pepper bacon, peppered bacon, maple cured bacon, pork shoulder butt`,
  },
  {
    tags: ['lamb'],
    kindOf: 'lamb',
    names: `
      sheep, ewe, agneau, agnello, abbacchio, borrego, carneiro, gigot, ternasco, scrag end,
      barnsley chop, arrosticini, méchoui`,
  },
  {
    tags: ['poultry'],
    kindOf: 'chicken',
    names: `
      broiler fryer, pullet, poularde, coquelet, gallina, galinha, hähnchen, murgh, ayam,
      wingette, drumette, drummette, tebasaki, sasami, chicken maryland, chicken oyster,
      rock cornish hen, roaster chicken`,
  },
  {
    tags: ['poultry'],
    names: `
      fowl, wildfowl, game bird, game hen, guinea hen, pintade, mallard, teal, moulard,
      muscovy duck, pekin duck, barbary duck, canard, pato, anatra, dinde, pavo, tacchino, caille,
      woodcock, snipe, wood pigeon, ptarmigan, emu, gésier, breast, thigh`,
  },
  {
    tags: ['otherMeat'],
    names: `
      antelope, springbok, kudu, impala, caribou, chamois, yak, camel, llama, alpaca, horse,
      donkey, bear, beaver, squirrel, raccoon, opossum, guinea pig, cuy, capybara, wallaby,
      iguana, snake, rattlesnake, bushmeat, grasscutter, chevon, kid goat, capretto, chivo, lapin,
      coniglio, conejo, chevreuil, cinghiale, sanglier, basashi, cricket, cricket flour,
      grasshopper, chapulines, locust, mealworm, silkworm, mopane worm, beondegi, ant, escamoles,
      insect`,
  },
  // The animal is not named.
  {
    tags: ['otherMeat'],
    names: `
      loin, backstrap, haunch, forequarter, hindquarter, tenderloin, shank, shin, shoulder,
      shoulder roast, rump, knuckle, jowl, snout, carcass, soup bone, neck bone, brain, lung,
      spleen, tendon, gristle, caul, testicle, animal fat, animal protein, natural casing,
      mollejas, tripas, chinchulines, horumon, makchang, ris de veau, rognon, fegato, carne,
      viande, fleisch, gosht, keema, kheema, qeema, barbacoa, churrasco, asado`,
  },
  {
    tags: ['pork'],
    possibleTags: ['gluten', 'dairy'],
    kindOf: 'sausage',
    names: `
      brat, sausage patty, boerewors, chaurice, hot link, saveloy, polony, baloney, lorne sausage,
      cocktail sausage, cocktail frank, beef frank, little smokies, debreziner, käsekrainer,
      kransky, lyoner, gelbwurst, rotwurst, rindswurst, brühwurst, kohlwurst, bregenwurst,
      kochwurst, rohwurst, zungenwurst, grützwurst, extrawurst, würstchen, würstel, bratwürste,
      rookworst, braadworst, metworst, pølse, korv, makkara, klobasa, kolbasa, kobasica, lucanica,
      krakowska, lukanka, kupati, moronga, half-smoke, snag, polska kielbasa, cotto salami,
      salame cotto, bierschinken, plockwurst, cervelas, diot, figatellu, crépinette,
      montbéliard sausage, saucisse sèche, boudin rouge, cacciatorino, ciauscolo, ventricina,
      sopressa, sopressata, salamella, salamino, salumi, charcuterie, cold cuts, salchicha,
      salsicha, morcón, androlla, botillo, salpicão, linguisa, longganisa, longanisa, loukaniko,
      kolbász, csabai, kulen, kiszka, kaszanka, falukorv, medister, prinskorv, lop chong,
      lap xuong, cha lua, gio lua, nem chua, naem, sai ua, sai krok, makanek, souse, pork roll,
      taylor ham, olive loaf, pimento loaf, deviled ham, potted meat, liver spread, cretons,
      boudin ball`,
  },
  {
    tags: ['pork', 'gluten'],
    possibleTags: ['dairy', 'egg'],
    names: `
      white pudding, hog's pudding, alheira, farinheira, goetta, haslet, kishka, corn dog,
      chili dog, scotch egg, toad in the hole, pigs in blankets, pigs in a blanket, pork pie,
      tourtière, scrapple, blt, katsudon, butadon, tangsuyuk, francesinha, bifana, eggs benedict,
      menchi katsu`,
  },
  {
    tags: ['lamb', 'gluten'],
    names: 'haggis',
  },
  {
    tags: ['pork', 'honey'],
    kindOf: 'ham',
    names: 'honey ham, honey baked ham, honey roasted ham, honey glazed ham',
  },
];

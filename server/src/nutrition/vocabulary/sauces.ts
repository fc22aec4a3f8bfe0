import type { NameGroup } from './name-group.ts';

export const SAUCES: readonly NameGroup[] = [
  {
    names: `
      tamarind sauce, mango sauce, pineapple sauce, apricot sauce, peach sauce, blackberry sauce,
      berry sauce, rhubarb sauce, date sauce, cumberland sauce, onion paste, shallot paste,
      coriander paste, cumin paste, poppy seed paste, olive juice, pomegranate sauce,
      raspberry sauce, strawberry sauce, blueberry sauce, cherry sauce, nar ekşisi, pekmez,
      petimezi, arrope, mosto cotto, tkemali, mignonette sauce, chrain, kyopolou, amba,
      mignonette, mojo, mojo criollo, salsa criolla, salsa fresca, salsa cruda, salsa ranchera,
      xnipec, recaito, hogao, refogado, matbucha, zaalouk, lutenitsa, ljutenica, pindjur, zacuscă,
      ezme, kachumber, kachumbari, chakalaka, shirazi salad, israeli salad, tucupi, nam jim gai,
      sikil pak, gastrique, balsamic syrup, balsamic cream, crema di balsamico, sofrito sauce,
      cornstarch paste, parsley paste, cilantro paste, lemon paste, major grey,
      major grey's chutney, sapa, dibs, debs, rob-e anar, charmoula, mojo de ajo, mojo marinade,
      sauce chien, ajilimójili, molho vinagrete, pique verde, shakshuka sauce, ladolemono,
      latholemono, sugo di pomodoro, salsa di pomodoro, salsa de tomate, molho de tomate,
      sauce tomate, coulis de tomate, tomatenmark, concentrato di pomodoro, extrato de tomate,
      catchup, banana sauce, jufran, amazu, sushizu, sushi su, bainiku, neri ume, ume paste,
      yuzu paste, strawberry glaze, strawberry topping, pineapple topping,
      strawberry ice cream topping, pear sauce, fig sauce, guava sauce, papaya sauce,
      passion fruit sauce, gooseberry sauce, redcurrant sauce, fruit sauce, melba sauce,
      amino acids, liquid amino acids, cassareep, verjus blanc, verjus rouge, chipotle en adobo,
      chili en adobo, chili packed in adobo, ranchera sauce, salsa de chile fresco, fra diavolo,
      fra diavolo sauce, aminos, bruschetta topping, pomegranate glaze, tomato base,
      pumpkin pie mix, pimento paste, pimiento paste, recheado, recheado masala, kuchela,
      achari paste, apricot jelly, plum jelly, crabapple jelly, rowan jelly, chili jelly,
      jalapeño jelly, elderberry jelly, rosehip jelly, bramble jelly, medlar jelly`,
  },
  {
    possibleTags: ['gluten'],
    names: `
      browning, browning sauce, gravy browning, kitchen bouquet, gravy master, salsa lizano,
      pickapeppa, pickapeppa sauce, henderson's relish, jerk sauce, jerk paste, jerk marinade,
      liquid seasoning, bean paste, bean sauce, soy paste, doenzang, toenjang, dwenjang, taucu,
      preserved bean curd, preserved tofu, nam yu, tauco, taucheo, tao jiew, tausi,
      chinese black bean, preserved black bean, saikyo miso, shinshu miso, genmai miso,
      inaka miso, moromi, axone, kinema, thua nao, fukujinzuke, japanese pickle, shibazuke,
      nukazuke, jangajji, mushroom ketchup, tsukemono, seaweed salad, wasabi pea,
      ginger scallion sauce, hot pepper paste, sendai miso, mame miso, sumiso, tuong, tauchu,
      dau si, nanru, sufu, shio kombu, narazuke, bettarazuke, dale's seasoning, allegro marinade,
      parisian essence, pub mustard, beer mustard, mustard relish, chop suey sauce, bead molasses,
      korean pepper paste, korean hot sauce, chinese chili paste, pepper paste, salsa borracha,
      korean chili sauce, korean pepper sauce, broad bean chili paste, sichuan chili paste,
      szechuan chili paste, szechwan chili paste, szechwan chili sauce, szechuan chili sauce`,
  },
  {
    tags: ['soy', 'gluten'],
    names: `
      kecap, dark soy, mushroom soy, thin soy, thick soy, black soy, light soy, sweet soy, ketjap,
      kecap asin, kicap, toyo, toyomansi, sillao, see ew, golden mountain sauce, seasoning sauce,
      maggi sauce, soy glaze, teriyaki glaze, shiro shoyu, yangjo ganjang, joseon ganjang,
      yangnyeomjang, chojang, kochujang, kochujan, gochuchang, tenmenjan, chee hou sauce,
      chu hou paste, peking sauce, peking duck sauce, sweet flour sauce, gyoza sauce,
      potsticker sauce, douban, toban jiang, nama shoyu, saishikomi, sheng chou, lao chou,
      jiang you, si ew, see ew dam, see ew khao, xi dau, nuoc tuong, salsa de soya, molho shoyu,
      sojasauce, sojasosse, sauce soja, ketjap asin, bango, soy marinade, teriyaki baste,
      yoshida's, gan huang jiang, pixian, pixian douban, gochugang, cho ganjang, maggi würze,
      knorr liquid seasoning, soyaki`,
  },
  {
    tags: ['soy', 'gluten'],
    possibleTags: ['fish', 'honey', 'peanut'],
    names: `
      szechuan sauce, sichuan sauce, hunan sauce, mongolian sauce, general tso sauce,
      yuxiang sauce, mala sauce, chow mein sauce, lo mein sauce, wok sauce, kalbi sauce,
      galbi sauce, kalbi marinade, korean barbecue sauce, japanese barbecue sauce,
      chinese barbecue sauce, kabayaki sauce, warishita, wafu dressing, inari age, szechwan sauce,
      cantonese sauce, oriental sauce, bibimbap sauce, hoisin dipping sauce, soy dipping sauce,
      gyoza dipping sauce, zhong sauce, mandarin sauce, moo shu sauce, manchurian sauce`,
  },
  {
    possibleTags: ['dairy', 'gluten', 'beef'],
    names: `
      black pepper sauce, peppercorn sauce, mushroom sauce, diane sauce, onion sauce,
      red wine sauce, white wine sauce, madeira sauce, marsala sauce, chasseur sauce, jägersauce,
      mushroom gravy, onion gravy, vegetable gravy, ranchero sauce, creole sauce,
      sloppy joe sauce, wing sauce, truffle paste, truffle sauce, bordelaise, périgueux sauce,
      port sauce, shallot sauce, caper sauce, lemon sauce, citrus sauce, watercress sauce,
      sorrel sauce, saffron sauce, bourbon sauce, whiskey sauce, rum sauce, brandy sauce, manwich,
      succotash, oxo, espagnole, sauce espagnole, sauce velouté, sauce robert, sauce bordelaise,
      poivrade, bigarade sauce, italian sauce, ragu sauce, sloppy joe sandwich sauce,
      george washington broth, magic sarap, masala magic, aromat, fondor, delikat, podravka,
      minicube, flavor boost, seasoning cube, soup cube, gumbo base, chili base, chili starter,
      enchilada mix, burrito mix, fish fry mix, fish fry, seafood breading, bisto, gravox,
      tiger sauce`,
  },
  {
    tags: ['dairy'],
    possibleTags: ['animalRennet', 'gluten', 'egg'],
    names: `
      rosa sauce, blush sauce, rahmsauce, sauce suprême, sauce normande, queso dip, cheese dip,
      chile con queso, onion dip, spinach dip, artichoke dip, spinach artichoke dip,
      sour cream dip, yogurt dip, dill dip, grüne sosse, frankfurt green sauce, liptauer,
      cheese soup, cheddar soup, vichyssoise, corn chowder, chowder, salsa con queso, au gratin,
      au gratin potato, broccoli cheese, cream of potato, cream of broccoli, cream of cauliflower,
      cream of asparagus, cream of tomato, cream of onion, cream of spinach, cream of corn,
      pimento spread, pimiento spread, sauce mornay, aurora sauce, rosé sauce, parma rosa,
      beer cheese, veggie dip, vegetable dip, tandoori marinade, creamy dill sauce,
      vodka marinara, tomato bisque`,
  },
  {
    tags: ['egg'],
    possibleTags: ['dairy', 'fish', 'gluten'],
    names: `
      mayonesa, maionese, burger sauce, yum yum sauce, comeback sauce, boom boom sauce,
      bang bang sauce, dynamite sauce, andalouse sauce, samurai sauce, louis dressing,
      green goddess dressing, green goddess, coleslaw dressing, dijonnaise, ravigote, tártara,
      thousand island, russian salad, sandwich sauce, salad dressing spread, sauce rémoulade,
      durkee famous sauce, white barbecue sauce, alabama white sauce, tandoori mayonnaise,
      mayochup`,
  },
  {
    possibleTags: ['egg', 'dairy', 'gluten'],
    names: `
      mustard sauce, dill sauce, garlic spread, garlic dip, mutabal, moutabal, guasacaca,
      pringles, lemon pie filling, chipotle sauce, garlic sauce, avocado dip, avocado sauce,
      catalina, catalina dressing, western dressing, sandwich spread, special sauce, secret sauce,
      baking spread, margarine spread, soy spread, bugles, funyuns, takis, poppy seed dressing,
      poppy seed salad dressing, french salad dressing, creamy garlic dressing, cucumber dressing,
      lemon dressing, citrus dressing, avocado dressing, champagne dressing, raspberry dressing,
      red wine dressing, oil and vinegar dressing, vinegar and oil dressing, greek dressing,
      greek salad dressing, sun-dried tomato dressing, cilantro lime dressing,
      sweet onion dressing, tofunaise, nayonaise`,
  },
  {
    possibleTags: ['fish'],
    names: 'olive paste, olive spread, olivada, olive pâté, olive salad',
  },
  {
    tags: ['fish'],
    possibleTags: ['gluten', 'peanut'],
    names: `
      nam prik, nam phrik, nam jim, nam jim jaew, prik nam pla, jeow, pad thai sauce,
      pad thai paste, shito, sambal terasi, sambal belacan, balachaung, balichão, kimchi base,
      kimchi paste, kimchi sauce, kimuchi, mukeunji, geotjeori, oi sobagi, sinigang mix,
      tsukudani, sanbaizu, tosazu, nam prik noom, jaew, jeow bong, nuoc mam cham, tuk trey,
      ngapi kyaw, sambal ikan bilis, nam ya, kaeng som paste, baechu kimchi, chonggak kimchi,
      yeolmu kimchi, pa kimchi, gat kimchi, gimchi, thai chili jam, roasted chili paste,
      thai roasted chili paste, pinakurat, otak otak, tom yam paste, tom yam, nuoc cham sauce,
      prik pao`,
  },
  {
    possibleTags: ['shellfish', 'treeNut', 'gluten'],
    names: `
      rendang paste, rempah, bumbu, kroeung, khao soi paste, tom kha paste, nasi goreng paste,
      spice paste, biryani paste, jalfrezi paste, bhuna paste, masala paste, tagine paste,
      sambal bajak, sambal badjak, sambal matah, sate seasoning, satay paste, bumbu bali, boemboe,
      ayam paste, sambal campur, laksa mix`,
  },
  {
    tags: ['peanut'],
    possibleTags: ['shellfish', 'gluten', 'dairy', 'egg'],
    names: `
      sambal kacang, bumbu kacang, pecel, peanut dressing, gado gado, saté sauce, ocopa, pipián,
      encacahuatado, mole negro, mole rojo, mole coloradito, maafe, mafé, domoda, groundnut stew,
      groundnut soup, peanut stew, peanut soup, kare kare, massaman, panang, som tam, rojak`,
  },
  {
    possibleTags: ['treeNut'],
    names: `
      caponata, adjika, ajika, mahlab, mahleb, mahlepi, mahalab, mahaleb, machlepi, mole bitters`,
  },
  {
    possibleTags: ['dairy', 'peanut', 'gluten'],
    names: `
      green chutney, mint chutney, coriander chutney, cilantro chutney, coconut chutney,
      garlic chutney, podi, idli podi, milagai podi, thecha`,
  },
  {
    tags: ['soy', 'gluten', 'fish'],
    names: `
      tempura sauce, tempura dipping sauce, soba sauce, tosa shoyu, oigatsuo, hon tsuyu, memmi,
      udon soup base`,
  },
  {
    tags: ['dairy', 'gluten'],
    possibleTags: ['egg', 'animalRennet'],
    names: `
      welsh rarebit, welsh rabbit, glamorgan sausage, cauliflower cheese, cream of mushroom,
      cream of celery`,
  },
  {
    tags: ['gluten'],
    names: 'piccalilli, branston pickle, branston, chinkiang',
  },
  {
    tags: ['poultry', 'dairy', 'gluten'],
    names: 'cream of chicken',
  },
  {
    tags: ['dairy'],
    possibleTags: ['gluten', 'egg', 'animalRennet', 'gelatin'],
    ending: 'mix',
    names: `
      alfredo sauce, hollandaise sauce, béarnaise sauce, cheese sauce, au gratin potato,
      scalloped potato, cappuccino, chocolate mousse, chocolate milk, dream whip topping`,
  },
  // Ground with water, oil or sugar alone.
  {
    ending: 'paste',
    names: `
      mint, dill, fennel, cardamom, saffron, rose, lime, orange, citrus, mango, plum, apple, pear,
      cherry, raspberry, strawberry, raisin, pumpkin, artichoke, caper, horseradish,
      sunflower seed, pumpkin seed, coffee, habanero, jalapeño, guajillo`,
  },
  {
    possibleTags: ['egg', 'dairy', 'gluten', 'treeNut'],
    names: 'melitzanosalata, eggplant dip, herb sauce, aji verde',
  },
  {
    possibleTags: ['fish', 'gluten', 'egg', 'honey'],
    names: 'den miso, dengaku miso, awaze, omega oil',
  },
  {
    possibleTags: ['honey', 'treeNut'],
    names: 'agrodolce',
  },
  {
    possibleTags: ['dairy', 'animalRennet', 'honey'],
    ending: 'vinaigrette',
    names: 'greek, italian, house',
  },
  {
    possibleTags: ['gluten', 'peanut', 'fish', 'honey'],
    ending: 'vinaigrette',
    names: 'asian, chinese, japanese, korean, thai, vietnamese, oriental, sesame, ginger',
  },
  // A salsa in Mexico, and a breadstick in Spain.
  {
    possibleTags: ['gluten'],
    names: 'pico',
  },
  // Cubes, granules and concentrates are often bound with wheat.
  {
    possibleTags: ['gluten'],
    names: `
      stock concentrate, vegetable granule, mushroom stock cube, instant vegetable stock,
      powdered vegetable stock`,
  },
  {
    tags: ['poultry'],
    possibleTags: ['gluten'],
    names: `
      chicken granule, turkey stock cube, instant chicken stock, powdered chicken stock,
      granulated chicken stock`,
  },
  {
    tags: ['beef'],
    possibleTags: ['gluten'],
    names: `
      beef granule, veal stock cube, meat stock cube, instant beef stock, powdered beef stock`,
  },
  {
    tags: ['pork'],
    possibleTags: ['gluten'],
    names: 'ham stock cube, pork stock cube',
  },
  {
    tags: ['fish'],
    possibleTags: ['gluten'],
    names: 'fish stock cube, fish stock granule',
  },
  // Often blended with peanuts.
  {
    possibleTags: ['peanut'],
    names: 'chinese sesame paste, zhi ma jiang',
  },
];

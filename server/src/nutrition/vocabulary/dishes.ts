import type { NameGroup } from './name-group.ts';

/** Recipes vary, so a dish has as `tags` only what defines it. */
export const DISHES: readonly NameGroup[] = [
  {
    tags: ['pork'],
    possibleTags: ['gluten', 'dairy', 'egg', 'treeNut'],
    names: `
      al pastor, cochinita pibil, chilorio, menudo, pozole, posole, sisig, dinuguan,
      lechon kawali, bak kut teh, babi guling, bun cha, thit kho, moo ping, tonjiru, gamjatang,
      lion's head meatball, ants climbing a tree, amatriciana, gricia, tartiflette, garbure,
      potée, baeckeoffe, saumagen, bigos, migas, dirty rice, red beans and rice, hoppin john,
      charro beans, frijoles charros, boston baked beans, jambalaya, cobb salad, muffuletta,
      mofongo, lo bak go, turnip cake, zongzi`,
  },
  {
    tags: ['beef'],
    possibleTags: ['gluten', 'dairy', 'egg', 'treeNut'],
    names: `
      swiss steak, taco meat, corned beef hash, beef tataki, philly steak, chili colorado,
      texas chili, chili with beans, chili and beans, chili cheese fries, picadillo, ropa vieja,
      birria, lomo saltado, anticucho, barreado, carbonnade, stifado, peposo, braciole, pho,
      pho broth, bo kho, bun bo hue, rendang, bakso, bulalo, seolleongtang, gomtang, galbitang,
      shabu shabu, hayashi rice, nihari, haleem, suya, kilishi, kitfo, tibs, bobotie, cholent,
      carpaccio, yukhoe, kofta, tagliata`,
  },
  {
    tags: ['poultry'],
    possibleTags: ['gluten', 'dairy', 'egg', 'treeNut'],
    names: `
      coq au vin, fricassee, cacciatore, piccata, tinga, ají de gallina, arroz con pollo,
      galinhada, canja, peking duck, buffalo wing, hot wing, turducken, white chili, samgyetang,
      dak bokkeum, tsukune, soto ayam, doro wat, yassa, shish taouk, musakhan, pastilla, bastilla,
      avgolemono, cock-a-leekie, egg drop soup, matzo ball soup, chicken ring,
      chicken cordon bleu, chicken parmigiana, three cup chicken`,
  },
  {
    tags: ['otherMeat'],
    possibleTags: ['gluten', 'dairy', 'egg', 'treeNut'],
    names: `
      shawarma, gyro, döner, doner kebab, shish kebab, seekh kebab, souvlaki, köfte, kefta, kafta,
      keftedes, ćevapi, ćevapčići, kleftiko, rogan josh, mansaf, lahmacun, sfiha, esfiha,
      irish stew, lancashire hotpot, scotch broth, navarin, larb, laab, sancocho, rissole,
      kebab meat, gyro meat, pelmeni, khinkali, manti`,
  },
  {
    tags: ['gluten'],
    possibleTags: ['pork', 'dairy', 'egg', 'honey', 'treeNut'],
    names: `
      sandwich, panini, panino, tramezzino, bocadillo, banh mi, burrito, chimichanga,
      vegetable wrap, veggie wrap, vegetarian wrap, stromboli, panzerotti, pissaladière, pasty,
      knish, pierogi, pirozhki, piroshki, vareniki, börek, burek, gözleme, fatayer, manakish,
      sambousek, brik, briouat, momo, bao, siopao, lumpia, popiah, kachori, pani puri, vada pav,
      pav bhaji, upma, salteña, empadinha, stuffing, matzo ball, fattoush, fideuà, jeon,
      buchimgae, sujebi, naengmyeon, tsukemen, mie goreng, mee goreng, khao soi, shanghai noodles,
      jianbing, koshari, pajeon, cheese and onion slice, ham and cheese slice, perogy`,
  },
  {
    tags: ['dairy'],
    possibleTags: ['gluten', 'treeNut', 'honey'],
    names: `
      palak paneer, saag paneer, matar paneer, kadai paneer, shahi paneer, paneer tikka,
      paneer makhani, paneer butter masala, butter masala, paneer masala, makhani, makhani sauce,
      dal makhani, malai kofta, kadhi, dahi vada, curd rice, avial, pongal, khandvi,
      butter chicken sauce, butter chicken simmer sauce, butter chicken paste`,
  },
  // Cooked with oil or ghee, and often with asafoetida.
  {
    possibleTags: ['dairy', 'gluten', 'treeNut'],
    names: `
      sambar, sambhar, rasam, dal tadka, tarka dal, dal fry, chole, chana masala, rajma masala,
      jeera rice, jeera aloo, lemon rice, tamarind rice, dal palak, aloo gobi, aloo matar,
      aloo methi, aloo palak, aloo tikki, aloo masala, dum aloo, saag, baingan bharta,
      bhindi masala, gobi masala, mushroom masala, vegetable masala, sabzi, poriyal, thoran,
      kootu, undhiyu, khichdi, vada, medu vada, pakora, bhaji, bhajia, bonda, murukku, chakli,
      bhel puri, chaat, shiro wat, misir wat, mujadara, ful medames`,
  },
  { possibleTags: ['gluten', 'dairy'], names: 'chips' },
  { possibleTags: ['gluten', 'dairy', 'egg'], names: 'crumbs' },
  { possibleTags: ['dairy', 'gluten'], names: 'drink mix, tea mix' },
  {
    possibleTags: ['poultry', 'gluten', 'dairy', 'egg'],
    names: `
      soup mix, dip mix, coating mix, batter mix, sweet and sour, sweet sour, hot and sour`,
  },
  // The words of these names look like a plain food.
  {
    possibleTags: ['poultry', 'dairy', 'egg', 'gluten'],
    names: `
      spanish rice, mexican rice, yellow rice, rice and beans, beans and rice, rice and peas,
      mexican corn, mexican beans, stinky tofu, potato skins, twice baked potato, bean dip,
      flavored tortilla chips, flavored potato chips, salt and vinegar crisps,
      salt and vinegar chips, duxelles, roast potato, vegetable cube, mushroom cube,
      fondant potato, braised red cabbage, corn cake, cooking juices, reserved juices,
      accumulated juices, french onion, southern greens, wild rice mix, orange sauce, epis,
      potato seasoning, potato noodle, side salad, rice-a-roni, rice sides, tamale, taquito,
      flauta, enchilada, gumbo, nacho, bean salad, three bean salad, fried beans, drunken beans,
      cowboy beans, barbecue beans, barbecue baked beans, creamed onion, hash brown casserole,
      corn pudding, doritos, spicy corn chips, spicy tortilla chips, spicy potato chips,
      baked oats, baked oatmeal, turkish rice, persian rice, baked rice, one pot rice,
      german potato, corn stick`,
  },
  {
    possibleTags: ['dairy'],
    names: `
      mashed sweet potato, mashed cauliflower, mashed swede, mashed turnip, mashed rutabaga,
      mashed parsnip, mashed celeriac, mashed yam, mash, coconut milk powder,
      coconut cream powder, popcorn seasoning, creamed corn, chocolate sorbet, aamras,
      onion confit, rice cream, soy margarine, cucumber salad, coconut cream liqueur,
      greek coconut yogurt, instant potato, cooked grits, cooked polenta, smashed potato,
      baked apple`,
  },
  {
    tags: ['beef', 'lamb', 'gluten', 'treeNut'],
    possibleTags: ['dairy'],
    names: 'kibbeh, kibe',
  },
  {
    tags: ['beef', 'dairy'],
    possibleTags: ['gluten'],
    names: 'steak au poivre',
  },
  {
    tags: ['beef', 'gluten', 'dairy'],
    possibleTags: ['egg'],
    names: `
      cheeseburger, cheesesteak, reuben, chicken fried steak, country fried steak, chili mac`,
  },
  {
    tags: ['beef', 'gluten'],
    possibleTags: ['dairy', 'egg'],
    names: 'sloppy joe, cornish pasty, jamaican patty, suet pastry',
  },
  {
    possibleTags: ['shellfish', 'pork', 'peanut', 'gluten', 'egg'],
    names: 'summer roll, rice paper roll, rice seasoning',
  },
  {
    tags: ['dairy', 'gelatin'],
    possibleTags: ['egg', 'gluten', 'treeNut'],
    names: 'spanish cream, russian cream, ambrosia salad, watergate salad',
  },
  {
    tags: ['egg'],
    possibleTags: ['dairy', 'pork'],
    names: 'egg salad, shirred egg, huevos rancheros, menemen',
  },
  {
    possibleTags: ['poultry', 'dairy', 'gluten', 'egg'],
    ending: 'soup',
    names: `
      celery, broccoli, cream of broccoli, asparagus, cream of asparagus, cream of onion, cream,
      cauliflower, carrot, leek, pumpkin, squash, butternut squash, corn, spinach, cabbage, beet,
      watercress, sorrel, rice, tortilla, hot and sour`,
  },
  {
    possibleTags: ['poultry', 'dairy', 'gluten', 'egg'],
    ending: 'mix',
    names: `
      rice, risotto, spanish rice, yellow rice, jambalaya, jambalaya rice, dirty rice, gumbo,
      sauce, spaghetti sauce, marinade, sloppy joe, chili, salsa, guacamole, frosting, icing,
      ice cream, whipped topping`,
  },
  {
    tags: ['pork', 'gluten'],
    possibleTags: ['honey'],
    names: 'chinese barbecue pork, chinese barbecued pork, chinese roast pork',
  },
  // A curry, or the spice blend for it.
  {
    possibleTags: ['dairy', 'gluten', 'treeNut'],
    ending: 'masala',
    names: 'potato, tofu, cauliflower, okra, eggplant, chickpea, pea, corn',
  },
  {
    possibleTags: ['poultry', 'fish', 'egg', 'dairy', 'gluten', 'treeNut'],
    ending: 'masala',
    names: 'chicken, meat, mutton, lamb, beef, fish, prawn, shrimp, egg',
  },
  // Raw or battered.
  {
    possibleTags: ['gluten', 'dairy', 'egg'],
    names: 'onion ring',
  },
];

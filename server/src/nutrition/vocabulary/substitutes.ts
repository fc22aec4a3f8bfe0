import type { NameGroup } from './name-group.ts';

/** Plant-based foods, many of them named after the animal food that they replace. */
export const SUBSTITUTES: readonly NameGroup[] = [
  {
    tags: ['soy'],
    kindOf: 'tofu',
    names: `
      tahu, baiye, tokwa, taukwa, tau pok, tau hu, fuzhu, nama yuba, kinu tofu, tofu crumbles,
      tofu knot, tofu feta, tofu sour cream, tofu cream cheese, tofu mayonnaise, soy mayonnaise,
      dau hu, dau phu, momen, kinugoshi, nigari tofu, doupi, dessert tofu, aburage, tofoo`,
  },
  {
    tags: ['soy'],
    names: `
      tempe, soy butter, soy nut butter, soy quark, soy milk yogurt, soy milk creamer, soy kefir,
      soy creamer, soy sour cream, soy whipped cream, soy paper, soy wrapper, kuromame bean,
      daizu, edamame pasta, edamame spaghetti, edamame noodle, tofutti, soy grits,
      soy coffee creamer, chocolate soy milk, soy cream cheese, tofutti sour cream,
      tofutti cream cheese, soy oil, soy sprout, soy flakes, soy fiber, soy isolate, soy powder,
      soja, seoritae, konggaru, mukimame, mao dou, nutrela, meal maker, wowbutter, soy granule`,
  },
  {
    names: `
      rice yogurt, hemp cream, hemp butter, hemp yogurt, flax yogurt, quinoa milk, millet milk,
      potato milk, seed milk, sunflower milk, sunflower cream, coconut creamer,
      coconut milk creamer, coconut kefir, coconut sour cream, coconut evaporated milk,
      fig butter, pear butter, aquafaba meringue, aquafaba mayonnaise, vegenaise, veganaise,
      chickpea tofu, burmese tofu, palm butter, jackfruit meat, celeriac steak, pumpkin steak,
      watermelon steak, chard rib, kale rib, corn rib, cowboy caviar, seaweed caviar, kelp caviar,
      texas caviar, eggplant caviar, lime caviar, balsamic caviar, vanilla caviar, just egg, ryza,
      good karma, ripple milk, cocowhip, ener-g egg substitute, fruit butter, peach butter,
      prune butter, apricot butter, flaxseed milk, hemp protein powder, rice protein powder,
      balsamic crème`,
  },
  {
    tags: ['sesame'],
    kindOf: 'sesame seed',
    names: 'sesame milk, sesame butter, sesame flour, goma dofu',
  },
  {
    tags: ['treeNut'],
    names: `
      almond creamer, almond milk creamer, almond milk cheese, almond cheese, almond ricotta,
      almond feta, almond cream cheese, cashew sour cream, cashew mozzarella, cashew queso,
      cashew creamer, macadamia cheese, macadamia ricotta, macadamia cream, shea butter,
      chestnut milk, almond flour tortilla, cashew cheese sauce, chocolate almond milk,
      cashew crema, almond crema`,
  },
  { tags: ['peanut'], kindOf: 'peanut', names: 'peanut milk, peanut tofu, jimami tofu, oncom' },
  {
    possibleTags: ['gluten'],
    names: `
      oat creamer, oat crème fraîche, oatly, oat milk yogurt, oat milk creamer, coconut bacon,
      mushroom bacon, eggplant bacon, tofu bacon, rice paper bacon, carrot lox, mushroom jerky,
      soy jerky, soy crumbles, pulled jackfruit, mushroom oyster sauce, no-chicken broth,
      no-chicken base, no-beef broth, no-beef base, not-chicken broth, bacos, bac-os,
      imitation bacon bits, soybean nugget, texturized vegetable protein, vegetable protein`,
  },
  {
    possibleTags: ['gluten', 'egg', 'dairy', 'treeNut'],
    names: `
      veggie bacon, veggie dog, veggie hot dog, veggie nugget, veggie crumbles, veggie chicken,
      veggie ham, veggie ground round, facon, tofurky, tofu dog, tofu sausage, soy sausage,
      soy burger, soy bacon, soy chicken, soy nugget, tempeh sausage, tempeh burger,
      mushroom burger patty, quinoa burger, falafel burger, beyond meat, beyond burger,
      beyond beef, beyond sausage, impossible burger, impossible beef, impossible meat, gardein,
      field roast, lentil loaf, mushroom pâté, lentil pâté, vegetable pâté, vegetarian pâté,
      vegetarian burger, vegetarian meatball, vegetarian meatloaf, vegetarian haggis,
      vegetable cutlet, soya chaap, soy ice cream, oat ice cream, coconut milk ice cream,
      nice cream, morningstar farms, morningstar, boca, boca burger, lightlife, gimme lean,
      smart ground, smart dog, fakin bacon, yves, worthington, loma linda, frichik,
      linda mccartney sausage, chik'n, chick'n, veggie tender, veggie link, vegetarian patty,
      soy ham, soy pepperoni, vegetarian crumbles, protein crumbles, vegetarian protein crumbles,
      vegetarian sausage crumbles, quorn crumbles, quorn tender, meatless deli slices,
      tofu hot dog, vegetarian burger crumbles, veggie burger crumbles`,
  },
  {
    possibleTags: ['gluten', 'treeNut'],
    names: `
      vegan pâté, vegan meatloaf, vegan foie gras, vegan taco meat, vegan crumbles, vegan chorizo,
      vegan patty, vegan nugget, vegan roast, vegan protein powder, plant protein,
      plant protein powder, vegan milk substitute, daiya, violife, earth balance, milk substitute,
      milk alternative`,
  },
  // In the United States "non-dairy" products may contain caseinate.
  {
    possibleTags: ['dairy', 'treeNut'],
    names: `
      non-dairy creamer, non-dairy coffee creamer, non-dairy whipped topping, non-dairy topping,
      coffee whitener, coffee mate, soy cheese, rice cheese, veggie cheese, butter substitute,
      butter alternative, cream substitute, cream alternative, cheese substitute,
      cheese alternative, yogurt alternative, sour cream substitute, cream cheese substitute`,
  },
  { tags: ['egg', 'soy'], possibleTags: ['fish', 'gluten'], names: 'egg tofu, tamago tofu' },
  // Almond flour and egg often take the place of starch.
  {
    possibleTags: ['treeNut', 'egg'],
    names: 'low carb, low carbohydrate, reduced carb',
  },
];

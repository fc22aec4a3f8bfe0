import type { NameGroup } from './name-group.ts';

/** Aliases of the food table that share their row's figures, and add `possibleTags` to its tags. */
export const TABLE_ALIASES: readonly NameGroup[] = [
  {
    possibleTags: ['gluten'],
    names: `
      rice wine, jocheong, mizuame, rice malt syrup, mojo picón, dango, cuscuz, dougan, yubu,
      tofu pouch, tofu pocket, ho fun, shahe fen, rice noodle roll, sweet bean paste, gochu paste,
      red pepper paste, torrone, turrón de alicante, calisson, dacquoise, flan, lap yuk, pinkel,
      galbi, kalbi, bossam, barbecued chicken, ikura, tobiko, masago, mentaiko, anago, tonkotsu,
      tonkotsu broth`,
  },
  {
    possibleTags: ['dairy'],
    names: `
      arepa, wasabi paste, flatbread, chapati, malt powder, pavlova, eierlikör, egg wash,
      escargot, fuet, salchichón, chicken base, beef base, dasida, dashida, maultaschen, baozi,
      nikuman, char siu bao`,
  },
  {
    possibleTags: ['egg'],
    names: 'bigoli, spaghetti alla chitarra, ganmodoki',
  },
  {
    possibleTags: ['honey'],
    names: 'yuja cheong',
  },
  {
    possibleTags: ['treeNut'],
    names: `
      tofu ricotta, spekulatius, chocolate truffle, chocolate chip cookie, toffee, kaiserschmarrn,
      vegetable samosa, jagdwurst, galbi jjim, tteokgalbi`,
  },
  {
    possibleTags: ['peanut'],
    names: 'lotus seed paste, lotus paste, nam prik pao',
  },
  {
    possibleTags: ['animalRennet'],
    names: `
      buffalo mozzarella, mozzarella di bufala, queijo canastra, canastra, pão de queijo,
      brazilian cheese bread`,
  },
  {
    possibleTags: ['beef'],
    names: 'ranch style beans, yorkshire pudding, quesadilla',
  },
  {
    possibleTags: ['fish', 'shellfish'],
    names: 'sukiyaki sauce, char siu sauce',
  },
  {
    possibleTags: ['beef', 'dairy'],
    names: 'brown sauce',
  },
  {
    possibleTags: ['dairy', 'egg'],
    names: 'manicotti, strudel dough',
  },
  {
    possibleTags: ['lamb', 'dairy', 'egg'],
    names: 'pide',
  },
  {
    possibleTags: ['pork', 'egg'],
    names: 'piperade, salmorejo',
  },
  {
    possibleTags: ['poultry', 'gluten'],
    names: 'korma',
  },
  {
    possibleTags: ['gluten', 'dairy'],
    names: 'scampi, coquilles saint-jacques, meatloaf mixture',
  },
  {
    possibleTags: ['dairy', 'treeNut'],
    names: 'dim sum',
  },
];

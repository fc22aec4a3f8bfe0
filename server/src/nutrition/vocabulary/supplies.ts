import type { NameGroup } from './name-group.ts';

export const SUPPLIES: readonly NameGroup[] = [
  // Not eaten.
  {
    names: `
      bamboo skewer, wooden skewer, wood skewer, metal skewer, toothpick, wooden toothpick,
      cocktail stick, cocktail pick, wooden pick, wooden stick, craft stick, lolly stick,
      popsicle stick, wooden popsicle stick, ice pop stick, chopstick, dowel, twine,
      kitchen string, cotton string, cheesecloth, muslin, foil, aluminum foil, aluminium foil,
      tin foil, heavy duty foil, heavy duty aluminum foil, parchment, parchment paper,
      baking paper, greaseproof paper, wax paper, waxed paper, paper towel, kitchen paper,
      plastic wrap, cling film, plastic bag, ziploc bag, cupcake liner, muffin liner, paper liner,
      foil liner, baking cup, paper cup, paper case, cupcake case, muffin case, coffee filter,
      cookie cutter, cake board, piping bag, pastry bag, thermometer, candy thermometer, charcoal,
      briquette, wood chip, wood chunk, hickory chip, mesquite chip, applewood chip, smoking chip,
      mason jar, canning jar, oven bag, roasting bag`,
  },
];

import type { NameGroup } from './name-group.ts';

export const ADDITIVES: readonly NameGroup[] = [
  {
    names: `
      allulose, isomalt, maltitol, sorbitol, mannitol, aspartame, saccharin, acesulfame,
      cyclamate, trehalose, truvia, swerve, sweet'n low, canderel, polydextrose, oligofructose,
      alum, acetic acid, malic acid, lactic acid, sodium citrate, sodium alginate, alginate,
      sodium carbonate, sodium hydroxide, sodium nitrite, sodium nitrate, sodium benzoate,
      sodium chloride, potassium carbonate, potassium bicarbonate, potassium chloride,
      potassium sorbate, potassium nitrate, calcium chloride, calcium carbonate,
      calcium hydroxide, calcium sulfate, calcium lactate, magnesium chloride,
      ammonium bicarbonate, ammonium carbonate, hartshorn, slaked lime, limestone water,
      saltpeter, saltpetre, prague powder, epsom salt, glucono delta lactone, eno, natron,
      backpulver, levure chimique, raising agent, leavening agent, methylcellulose, cellulose gum,
      tylose, certo, sure jell, clear jel, cornstarch slurry, minute tapioca, paraffin wax,
      gellan, tara gum, acacia gum, gum acacia, tragacanth, gum tragacanth, carob gum, edible gum,
      gond, glucomannan, papain, bromelain, pectinase, activated charcoal, bamboo charcoal,
      gold leaf, silver leaf, edible gold, vark, menthol, smoke flavoring, caramel color,
      caramel coloring, vitamin c, vegetable glycerin, vegetable glycerine, microbial rennet,
      vegetable rennet, tempeh starter, koji starter, torula yeast, bread yeast, pizza yeast,
      quick rising yeast, wine yeast, fast rising yeast, hefe, levadura, lievito di birra,
      sake kasu, sake lees, trex, palmin, vanaspati, dalda, palm fat, palm shortening,
      palm kernel oil, palm kernel fat, palm olein, oil blend, stir fry oil,
      high oleic sunflower oil, azeite, aceite de oliva, pam, food color, food colour, food dye,
      gel food coloring, gel food colouring, food coloring paste, food colouring paste,
      food coloring gel, food colouring gel, cream stabilizer, sahnesteif`,
  },
  { possibleTags: ['egg'], names: 'lecithin' },
  {
    possibleTags: ['beef'],
    names: 'glycerin, glycerine, glycerol',
  },
  {
    possibleTags: ['gluten'],
    names: 'dextrin, modified starch, food starch, grain vinegar',
  },
  {
    possibleTags: ['otherMeat'],
    names: `
      red food coloring, red food colouring, pink food coloring, pink food colouring,
      red food color, red food dye, red gel food coloring`,
  },
];

import { createWordSet, CUT_WORDS } from '../../names/descriptors.ts';

/** After a food's name these name a part or a form of it: "lemon pulp", "pea fiber". */
export const FORM_WORDS = createWordSet(`
  pulp concentrate fiber fibre isolate meal groat husk hull pit pip skin top heart bottom frond
  floweret round coin disc disk chiffonade julienne brunoise flavoring flavouring aroma oleoresin
  pomace vine sap rhizome tuber quill blade lobe knob end brine spray crystal pearl nib aril resin
  curl morsel product covered branch trimming shard scrap peeling florette flowerette twig plant
  bush tree seedling core pith membrane vein stamen stigma filament paring grating circle bundle
  dust grist shred cob cluster clump coated filled reserve reserva germ gut middling moon wheel
  fan plank petal offcut remnant sediment fini dreg lees parings sapling offshoot rootlet bract
  calyx catkin corm bulbil bulblet tassel
`);

/** What a food may come with, in or without: "corn with husks", "potatoes in the skin". */
export const ATTACHED_PART_WORDS = createWordSet(
  'brine core frond hull husk pit pith pulp skin vine',
);

/** In a name that has meat or seafood these are parts of that animal: "fish heads and bones". */
export const ANIMAL_PART_WORDS = createWordSet(`
  ${[...CUT_WORDS].filter((word) => !['cutlet', 'ring', 'tube'].includes(word)).join(' ')}
  fat fillet tender arm back backbone backfin blade body butt cannon carving casing chump coral
  collar cushion dripping ear fin flap fore foreshank frame gill gizzard hind innard knucklebone
  marrow pin scale scrap side sinew skirt slab spine stomach throat trimming wishbone
  cartilage standing butterfly pulled rotisserie hanger picnic confit gut offcut knuckle lobe
`);

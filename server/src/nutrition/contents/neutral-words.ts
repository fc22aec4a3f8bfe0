import { splitIntoWords } from '../names/split-into-words.ts';

/**
 * Words that change no diet tag. They are not descriptors, since some change the nutrition
 * figures. A word that can hide an ingredient must not be listed, nor a brand that makes a dish
 * of a plain food's name ("Hormel chili").
 */
export const NEUTRAL_WORDS: ReadonlySet<string> = new Set(
  splitIntoWords(`
    cook roast drain rinse thaw grate crush devein shuck scrub squeeze trim soak sift shred prepare
    up unpasteurized unpasteurised homogenized sterilized uht ultra reconstituted processed
    unprocessed hydrogenated unhydrogenated partially fractionated modified defatted hydrolyzed
    hydrolysed germinated pearled polished unpolished unhulled flattened popped extruded compressed
    churned cultured cultivated evaporated fortified iodised iodized decaffeinated decaf distilled
    unprepared unripened matured vintage nibbed stoneground wok flame hickory applewood mesquite
    beechwood grating melting eating slicing pickling canning roasting baking stewing quickcooking
    low reduced moisture diet zero gmo halal kosher grassfed artisan artisanal gourmet superior
    common true commercial domestic heritage select deluxe basic simple authentic blue
    gray grey gold silver amber ruby ivory crimson scarlet tricolor multicolor speckled striped
    spotted bitter mellow pungent fragrant aromatic dwarf colossal oval slim skinny broad flowering
    tropical exotic forest hothouse greenhouse hydroponic micro ounce oz lb tbsp tsp tablespoon
    teaspoon litre liter ml kg g packet package sachet jar can tin bottle bag box carton deli
    premade spreadable hardboiled imitation rich carbonated sparkling granular country
    fashioned converted full bodied calorie decorating spring family brand lake river prebaked
    brandied blend medley selection assortment combination type kind similar equivalent an all
    their its if desired required preferably ideally possible remaining purchased supermarket home
    bagged prewashed individual meaty fatty marbled rindless crustless stoneless live sustainable
    sustainably responsibly sourced crisp tart fluffy cloudy rustic woody smoky salty peppery
    delicate dense chewy crumbly silky bright rough even evenly narrow inner outer middle larger
    smaller ripest semisoft semihard bittersweet semisweet flavorful flavourful tasty delicious
    nice excellent inexpensive cheap unblemished unsprayed unscented tri color colour nonstick
    fridge icy barely fairly perfectly stiffly naturally locally diagonally vertically horizontally
    lengthways strongly lengthwise crosswise grind griddled chargrilled scalded simmering heated
    pared bashed scraped stripped unsliced topped tailed stabilized pack tied fed ordinary crinkle
    caffeinated easy hefty lighter vac vacuum straight

    mccormick schwartz morton heinz goya mazola wesson domino karo bragg dole libby hunt mutti
    cento argo pompeian tilda ortega herdez calumet absolut smirnoff realemon kraft hellmann duke
    kikkoman bertolli barilla ronzoni sargento cabot tillamook breakstone daisy carnation
    fleischmann ghirardelli guittard valrhona callebaut swanson smucker jif skippy mott welch
    tropicana knox lawry nabisco maille poupon colavita marukan mizkan chaokoh megachef nielsen
    massey butterball delallo
  `),
);

/** Before a food these give its amount. After one they may name a dish: "lemon squares". */
export const MEASURE_WORDS: ReadonlySet<string> = new Set(
  splitIntoWords(`
    cup glass mug shot pint quart gallon pound gram spoon spoonful scoop ladle tub pot punnet pouch
    tube sleeve container envelope drop splash drizzle glug spritz squirt shake twist knob dollop
    pat lump hunk slab twig bar ball log round square ring nest bundle branch ear thumb length rack
    side saddle few couple several plenty enough mix mixture from one two three four five six eight
    ten twelve dozen
  `),
);

/** After a food's name these name a part or a form of it: "lemon pulp", "pea fiber". */
export const FORM_WORDS: ReadonlySet<string> = new Set(
  splitIntoWords(`
    pulp concentrate from fiber fibre isolate meal groat husk hull pit pip skin top heart bottom
    frond floweret round coin disc disk chiffonade julienne brunoise flavoring flavouring aroma
    oleoresin pomace vine sap rhizome tuber quill blade lobe knob end brine spray crystal pearl nib
    aril resin curl morsel product covered branch trimming shard scrap peeling
  `),
);

/** Before a plain food these give its origin. Before a staple they name a dish: "Cajun rice". */
export const PLACE_WORDS: ReadonlySet<string> = new Set(
  splitIntoWords(`
    african afghan alaska alpine andalusian andean arabic argentinian armenian asturian baltic
    bengali bolivian breton bulgarian burmese cajun cambodian canadian caribbean catalan ceylon
    chilean colombian corsican creole croatian cuban cypriot czech dominican ecuadorian egyptian
    ethiopian filipino finnish florida galician georgian ghanaian goan himalayan hokkaido hunan
    iberian icelandic indonesian iranian israeli jamaican kashmiri kenyan kerala ligurian louisiana
    maine malabar malaysian nepalese nigerian nordic northern okinawan oriental pakistani
    philippine piedmont punjabi romanian russian saigon sardinian scandinavian senegalese serbian
    siberian sichuan sichuanese southern swedish syrian szechuan szechwan tahitian tasmanian
    tibetan tunisian ukrainian valencian venezuelan vermont virginia welsh yemeni yunnan north
    south east west
  `),
);

import { createWordSet } from '../../names/descriptors.ts';

const PREPARATION_WORDS = `
  cook roast drain rinse thaw grate crush devein shuck scrub squeeze trim soak sift shred prepare
  homogenized homogenised sterilized sterilised sterile uht reconstituted processed hydrogenated
  fractionated modified defatted degreased hydrolyzed hydrolysed germinated degerminated pearled
  polished flattened popped puffed extruded compressed churned cultured cultivated evaporated
  fortified iodised iodized decaffeinated decaf caffeinated distilled matured nibbed stoneground
  grating melting eating slicing pickling canning roasting baking stewing quickcooking reduced
  premade spreadable hardboiled carbonated converted decorating brandied bagged sourced grind
  griddled chargrilled scalded simmering heated reheated pared bashed scraped stripped topped
  tailed stabilized pack tied fed vac vacuum braising grilling broiling steaming poaching soaking
  smoking toasting juicing whipping mixing mashing shelling shredding preserving curing brining
  brewing finishing dredging rolling kneading spreading garnishing rimming sweetening blanching
  beat chill soften sweeten wash clean scrape strain pare slit snapped strung destrung stringed
  deribbed ribbed derinded rinded bearded cubetti chunked wedged sectioned portioned shaken
  stirred whizzed blitzed liquidized liquidised muddled macerated clarified diluted thinned
  acidulated alkalized dutched deodorized bromated brominated sulfured sulphured treated sprayed
  dyed tinted hardened tempered aerated emulsified purified desalted freshened plumped moistened
  dampened hydrated patted wiped spun shucked plucked singed drawn trussed hung flayed cleaved
  sawed sawn crosscut hacked pulverized pulverised foraged harvested gathered collected handpicked
  dived landed reared bred sorted graded selected measured weighed rounded mounded scooped
  hollowed pricked pierced perforated opened sealed discarded retained attached intact included
  including left kept saved squashed pinched parched sunblush sunblushed blushed kiln woodfire
  process browned crisped curled twisted coiled knotted braided pearlized pressurized texturized
  chlorinated dissolving forced flash deglazing basting blending stovetop deheaded headed ungutted
  dewatered desalinated decanted chilling freezing destalked stalked unstemmed podding
  nixtamalized nixtamalised limed slaked sundried ovendried dryroasted handmade housemade handcut
  handmilled storebought unsulfered activated bloomed proofed washing rinsing scalding expressed
  lacto kneaded proving sprouting fermenting thinning moistening sealing lining muddling infusing
  steeping drying ripening sharing snacking drinking sipping dicing chopping stuck studded
  instantized aseptic dipping precut wrapped waxed grinded grounded extracted frothed deskinned
  precooking parboiling ripen remove removing discard adjust adjusted measuring making tipped
  banded blind whisk simmer steam pressure sieve uncook undrain unsweeten unsalt rinsed crimped
  pleated folded stacked quartering halving cubing coring pitting seeding stemming hulling
  deveining unrolled unfolded unpacked unopened unwashed untrimmed unpitted unhulled unpopped
  unleavened unyeasted resealable cured wetted softening cooling warming reheating dissolve
  tenderised tenderizing deodorised crystallising homogenous combined blender processor tamped
  smoothed steamable spent cookable bakeable grillable freezable washable peelable poppable
  whippable drinkable chewable dissolvable refreshed revived rested risen stiffened frothy foamed
  bottling picking harvesting foraging milling pressing cracking flaking crushing pounding
  scraping cutting trimming cleaning butchered slaughtered gilled finned dehulled dehusked
  degermed debittered decorticated denuded depitted destoned fanned feathered notched slashed
  crosshatched tournéed turned balled knead break add take make smoke tempering roundel
`;

const PROPERTY_WORDS = `
  ultra low moisture diet zero gmo halal kosher pareve parve passover grassfed cornfed artisan
  artisanal gourmet superior vintage common true commercial domestic heritage select deluxe basic
  simple authentic blue gray grey gold silver amber ruby ivory crimson scarlet beige tan maroon
  magenta turquoise pastel neon bronze copper blush tricolor tricolored tricolour tricolore
  bicolor multicolor multicoloured variegated mottled speckled striped spotted flecked veined
  streaked bitter mellow pungent fragrant aromatic dwarf colossal oval slim skinny broad flowering
  tropical exotic forest hothouse greenhouse hydroponic micro deli rich sparkling granular country
  fashioned full bodied calorie spring family brand lake river blend medley selection assortment
  combination type kind sort similar equivalent desired required possible remaining purchased
  bought supermarket home individual fatty marbled rindless crustless stoneless headless stemless
  stringless hulless pocketless odorless colorless sugarless saltless fatless live living
  sustainable crisp tart fluffy cloudy rustic woody smoky smokey salty peppery delicate dense
  chewy crumbly silky bright rough even narrow inner outer middle center centre central upper
  lower larger smaller bigger thinner thicker longer shorter darker lighter milder hotter sweeter
  softer harder firmer finer coarser drier fresher older younger stronger leaner wider higher
  riper ripest finest largest biggest thinnest hottest bittersweet flavorful flavourful tasty
  delicious nice excellent inexpensive expensive cheap decent fabulous beautiful lovely pretty
  attractive perfect proper normal ordinary everyday conventional generic genuine prime specialty
  speciality unblemished scented tri multi color colour nonstick fridge freezer icy crinkle
  crinkled easy hefty straight wok flame hickory applewood mesquite beechwood cherrywood alderwood
  fruitwood hardwood oak oaked oaky acidic assertive astringent bland bold briny brisk citrusy
  complex earthy floral flowery gentle grassy herbal herbaceous intense lemony minty moderate
  piquant potent resinous robust subtle tannic weak youthful fizzy effervescent bubbly still
  alcoholic proof overproof strength blunt bulbous bushy circular compact conical curved
  cylindrical elongated enormous huge hollow irregular knobby oblong pencil pointed pointy
  rectangular ridged rippled ruffled frilly feathery shallow spherical squat stubby tall tapered
  triangular tubular uniform wavy fluted leaved leafed shape sizeable mammoth massive midsize
  average bitesize thickness diameter width damp elastic fibrous fleshy glossy grainy grained
  gritty hardy heavy limp lumpy mealy moist opaque pliable pourable powdery pulpy shiny sturdy
  stiff succulent supple syrupy textured texture translucent transparent velvety viscous watery
  wet wrinkled wrinkly spoonable squeezy early late autumn fall season immature maincrop native
  regional ethnic biodynamic fairtrade fair trade ethical humane responsible healthy dietary
  digestible soluble saturated polyunsaturated monounsaturated oleic omega essential artificial
  synthetic decorative ornamental festive fast rapid slow rise acting action microwavable
  microwaveable shelf stable resistant heat overnight rare done suitable appropriate available
  different various multiple separate complete entire partial exact ideal usual typical special
  particular preferable necessary caffeinefree cholesterolfree additivefree preservativefree
  pesticidefree chemicalfree hormonefree antibioticfree sulfitefree msgfree gmofree oilfree
  pulpfree seedfree bpafree sugarfree saltfree fatfree diagonal innermost outermost crinkly
  frilled fuzzy clingstone freestone lightweight sliceable squeezable excess tight closed empty
  premier reputable nontoxic ovenproof vinegary gingery fruitier sharper paler deeper fattier
  meatier plumper juicier thinnish largish first second final last pricey upscale commercially
  nonirradiated irradiated transitional conventionally unfermented aromatized perfumed musky funky
  gamey stinky bloomy oily sinewy stringy tough leathery papery hairy prickly spiky thorny
  redskinned thinskinned blushing rosy russeted sandy chalky pebbly lacy wispy petalled stalky
  bulbed rooted potted growing unfertilized fertile male female adult juvenile yearling suckling
  milkfed grainfed demi doux extrasharp minted gingered peppered interior exterior varietal
  greater lesser vinegared cruciferous pithless peelless coreless shelless thornless spineless
  burpless meltable stretchy osmotolerant barista format probiotic leguminous glutinous flavorsome
  flavoursome wholesome nutritious refreshing vibrant vivid perky sparse abundant ample liberal
  modest meager skimpy shy brimming rising seamless bottomed gorgeous vertical horizontal bias
  metric multipurpose allpurpose extravirgin bitesized semidry med lg lge lrg sm xl luxury
  distinctive economy entertaining branded friendly safe numbing dayold supersweet yolkfree
  rbghfree rbstfree nitritefree sulfatefree phosphatefree stemfree stonefree bonefree skinfree
  mature maturing adjustable flexible bendy chubby dainty petit grande junior jumbo ripened
  relative recent thorough trio duo diy shortcut infant originale italiano rustico naturale bio
  necked stemmed hearted capped bellied hued toned edged rimmed ringed sided lobed seedy piquante
  noncitrus moonblush largeish smallish unfussy respectable reliable trusted great superb
  exquisite affordable cheaper costly tastier nicer crisper warmer colder heavier looser tighter
  rounder flatter narrower taller slimmer tinier richer weaker saltier spicier smokier greener
  redder whiter blacker browner darkish mauve indigo ochre jade ebony unbruised unbroken undamaged
  unmarked flawless pristine impeccably spanking sprightly springy bouncy squishy mushy
`;

const UNIT_WORDS = `
  ounce oz fl fluid lb tbsp tbs tsp tablespoon teaspoon tablespoonful teaspoonful dessertspoon
  litre liter milliliter millilitre ml cl dl kg kilo kilogram g qt centimeter centimetre
  millimeter millimetre degree percent percentage count ct minute hour week month year packet
  package pkg sachet jar can tin bottle bag box carton canister amount quantity content c t pt lbs
  gm gr cc tbl tblsp number x third sixth eighth pc pcs unit l ltr abv karat carat f fahrenheit
  celsius dropperful coffeespoon pk doz min night fistful tablepoon teasoon teapsoon
`;

const FUNCTION_WORDS = `
  an all their its it if up out off down over under very too quite rather fairly barely nearly
  mostly mainly especially preferably ideally possibly optionally simply gently heavily
  sustainably responsibly diagonally vertically horizontally lengthways lengthwise crosswise
  widthwise previously already also either both another such like than then that which whatever
  whichever you my our own they them these those this is are be been has have will would should
  may use used using prefer want wish find get need according depending called known aka eg ie etc
  per less least most much many around approx together apart aside away before after until when
  while once by through inside outside unavailable recommended from till added equally based minus
  instead otherwise alternatively else whether however although though since because here there
  above below see following previous earlier ahead advance ingredient containing contain work
  surface preference choosing option person people between beforehand along angle instruction
  direction requirement consistency purpose tm ever few one two three four i do so wise atleast
  fork accompaniment
`;

/**
 * Words that change no diet tag, wherever they stand. They are not descriptors, since some change
 * the nutrition figures. A word that can hide an ingredient or name a dish must not be listed.
 */
export const NEUTRAL_WORDS = createWordSet(
  [PREPARATION_WORDS, PROPERTY_WORDS, UNIT_WORDS, FUNCTION_WORDS].join(' '),
);

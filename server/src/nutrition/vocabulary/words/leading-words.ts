import { createWordSet } from '../../names/descriptors.ts';

const MEASURE_WORDS = `
  cup glass mug shot pint quart gallon pound gram spoon spoonful scoop ladle tub pot punnet pouch
  tube sleeve container envelope drop splash drizzle glug spritz squirt shake twist knob dollop
  pat lump hunk slab twig bar ball log round square ring nest bundle branch ear thumb length rack
  side saddle couple several plenty enough mix mixture five six seven eight nine ten twelve dozen
  jigger cupful capful ladleful glassful bowl bowlful basket bucket bushel crate sack batch recipe
  lot pair cluster clump grinding turn rasp scattering smidgen touch hint trace slug circle
  triangle disc disk coin finger heart end frond shard curl scrap trimming pulp skin chiffonade
  julienne brunoise spray crystal pearl concentrate triple layer blade floweret pony fifth hundred
  tray tablet smear bouquet posy tuft wisp spike point peeling shred morsel paper cross golf
  tennis baseball dime dollar fist link dot skein yard hank crack
`;

const SOURCE_WORDS = `
  farm farmhouse farmstead orchard vine tree bush crop harvest main grove meadow hedgerow woodland
  wood mountain highland valley desert island coast coastal sea ocean gulf bay pond stream reef
  saltwater coldwater deepwater dayboat boat line pole diver range market store shop grocery
  pantry bakery butcher fishmonger stand estate reserve reserva barrel cask mill machine pomace
  cocktail food farmer grower backyard allotment homegrown plantation prairie upland lowland hill
  marsh brook creek lagoon estuary loch kettle stove kitchen refrigerator world alder preserved
  decorator chef marble dinner bench pebble palm cave house confectioner confectionary
  confectionery rooftop cellar
`;

/** Regions that are known for their produce, and after which no dish of a staple is named. */
export const ORIGIN_WORDS = createWordSet(`
  alaska maine idaho washington oregon michigan wisconsin vermont virginia florida georgia iowa
  minnesota montana dakota nebraska ohio pennsylvania massachusetts arizona arkansas indiana
  missouri utah wyoming hawaii kona maui californian sonoma mendocino nantucket chesapeake
  wellfleet malpeque olympia yukon quebec ontario alberta manitoba newfoundland nova scotia pei
  dungeness arctic antarctic adriatic aegean caspian baltic patagonian greenland faroe iceland
  icelandic norway england britain scotland ireland wales cornish cornwall devon dorset somerset
  kent kentish sussex suffolk norfolk essex hampshire wiltshire herefordshire hereford
  lincolnshire yorkshire cumbrian northumberland shropshire gloucestershire cotswold ayrshire
  aberdeen orkney shetland hebridean jersey guernsey pembrokeshire anglesey cromer whitstable
  colchester morecambe evesham aylesbury gressingham herdwick tamworth duroc galway france
  brittany provence périgord agen bresse camargue cavaillon menton meaux puy alsace loire rhône
  languedoc gascony italy sicily sardinia tuscany calabria liguria puglia apulian umbria umbrian
  modena amalfi sorrento bronte castelluccio verona treviso piedmontese spain seville valencia
  navarra galicia mallorcan portugal greece crete cretan cyprus holland belgium germany hungary
  poland europe smyrna jaffa zealand australia tasmanian queensland madagascan tahiti tahitian
  ceylon sri lankan zanzibar sumatra sumatran java malabar hokkaido kyoto uji jeju china japan
  korea india thailand vietnam mexico oaxacan peru ecuador guatemalan costa rica barbados
  martinique guyana guyanese bermuda trinidad antigua jamaica canada usa campania abruzzo lombardy
  veneto trentino friuli emilia romagna basilicata pantelleria trapani gargano cervia asturias
  andalusia catalonia aragon murcia extremadura algarve azores anatolia antep izmir persia iran
  egypt morocco tunisia lebanon syria israel yemen ethiopia kenya uganda ghana nigeria cameroon
  senegal africa asia america kashmir punjab bengal alleppey cochin nepal bhutan burma cambodia
  indonesia malaysia taiwan okinawa sulawesi brazil argentina colombia bolivia venezuela guatemala
  veracruz papantla sonora hudson appalachian ozark adirondack colorado nevada oklahoma alabama
  mississippi connecticut rhode hampton cape uk usda gilroy castroville carneros willamette yakima
  okanagan niagara marlborough barossa mendoza malaga murcian nimes roussillon dauphine limousin
  auvergne savoie jura vendee charente corsica
`);

/** Before a food these give its amount or origin. After one they may name a dish: "lemon squares". */
export const LEADING_WORDS = createWordSet(
  [MEASURE_WORDS, SOURCE_WORDS, ...ORIGIN_WORDS].join(' '),
);

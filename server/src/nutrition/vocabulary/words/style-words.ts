import { createWordSet } from '../../names/descriptors.ts';

/** Before a plain food these give its origin or taste. Before a staple they name a dish: "Cajun rice". */
export const STYLE_WORDS = createWordSet(`
  african afghan alpine andalusian andean arabic argentinian armenian asturian bengali bolivian
  breton bulgarian burmese cajun cambodian canadian caribbean catalan chilean colombian corsican
  creole croatian cuban cypriot czech dominican ecuadorian egyptian ethiopian filipino finnish
  galician georgian ghanaian goan himalayan hunan iberian indonesian iranian israeli jamaican
  kashmiri kenyan kerala ligurian louisiana malaysian nepalese nigerian nordic northern okinawan
  oriental pakistani philippine piedmont punjabi romanian russian saigon sardinian scandinavian
  senegalese serbian siberian sichuan sichuanese southern swedish syrian szechuan szechwan tibetan
  tunisian ukrainian valencian venezuelan welsh yemeni yunnan north south east west eastern
  western southwest southwestern southeast southeastern northwest northeast midwestern continental
  latin latino hispanic albanian algerian alsatian amish anatolian andhra arab arabian argentinean
  azerbaijani bahian bajan balinese balkan bangladeshi bosnian chettinad ecuadorean eritrean
  estonian flemish fujian guangdong gujarati haitian honduran iraqi javanese jewish jordanian lao
  laotian latvian levantine libyan lithuanian macedonian malay maltese mauritian mayan nepali
  nicaraguan palestinian polynesian puerto rican salvadoran saudi singaporean slovak slovenian
  somali sudanese tamil trinidadian ugandan uruguayan uzbek yemenite yucatan yucatecan baja boston
  brooklyn carolina chicago kansas kentucky memphis montreal orleans tennessee texas tex mex york
  francisco san tokyo osaka hong kong beijing bombay delhi london paris normandy roman venetian
  neapolitan genoa parma sour tangy zesty fiery savoury homestyle restaurant breakfast salad
  spiced madras miami baltimore charleston provençal parisian cubano moravian omani steakhouse
  smokehouse bistro holiday christmas imitation halloween easter valentine thanksgiving fiesta pub
  party city louis st santa fe mangalorean maharashtrian rajasthani hyderabadi udupi bhutanese
  westphalian tyrolean swabian bohemian soul tavern diner cantina trattoria taqueria hibachi
  skillet weeknight ultimate famous signature foolproof
`);

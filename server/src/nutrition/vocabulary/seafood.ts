import type { NameGroup } from './name-group.ts';

export const SEAFOOD: readonly NameGroup[] = [
  {
    tags: ['fish'],
    kindOf: 'fish',
    names: `
      scrod, skrei, saithe, cusk, pouting, burbot, lingcod, grenadier, sturgeon, shad, alewife,
      menhaden, capelin, cisco, vendace, grayling, tench, barbel, roach, gudgeon, chub, loach,
      lamprey, pickerel, muskellunge, pike perch, crappie, bluegill, sunfish, bullhead, wolffish,
      dory, anglerfish, garfish, needlefish, weever, wrasse, tautog, scup, sheepshead, weakfish,
      red drum, black drum, cobia, escolar, opah, ono, opakapaka, moonfish, lionfish, parrotfish,
      triggerfish, rabbitfish, goatfish, ribbonfish, scabbardfish, lumpfish, blowfish, sailfish,
      toothfish, wreckfish, hogfish, icefish, mudfish, flatfish, flying fish, oily fish,
      bony fish, reef fish, river fish, sea fish, barracuda, snook, tarpon, trevally, scad,
      threadfin, megrim, sand dab, sand eel, huss, rock salmon, mako, meagre, sea robin,
      ocean perch, nile perch, ocean trout, chum salmon, keta, coho, chinook, kokanee, tunny,
      snoek, kingklip, kapenta, omena, dagaa, hapuku, tarakihi, kahawai, rohu, katla, catla,
      hilsa, ilish, pabda, bhetki, surmai, seer fish, bangda, karimeen, bombil, bombay duck,
      maldive fish, hamour, bangus, galunggong, lapu lapu, tanigue, tinapa, daing, tuyo, dilis,
      ikan, ikan bilis, pla, gourami, pangas, hirame, karei, kohada, sawara, iwashi, hokke,
      kinmedai, nodoguro, akami, engawa, hamo, gindara, shima aji, sayori, mebaru, wakasagi,
      myeongtae, dongtae, kodari, gulbi, jogi, samchi, kkongchi, gwangeo, cabillaud, morue, lotte,
      colin, merlan, daurade, raie, thon, saumon, truite, sandre, omble chevalier, kabeljau,
      seelachs, lachs, forelle, scholle, rotbarsch, saibling, karpfen, merluzzo, nasello, spigola,
      pesce spada, tonno, acciughe, alici, sgombro, triglia, stoccafisso, besugo, rodaballo,
      lenguado, salmonete, cazón, mero, atún, anchoa, huachinango, mojarra, pargo, congrio,
      reineta, paiche, arapaima, pacu, piranha, dourado, pescada, tainha, sardinha, carapau,
      tamboril, namorado, bloater, finnan haddie, arbroath smokie, brisling, gravadlax, nova lox,
      lutefisk, surströmming, salt herring, salt mackerel, soused herring, sashimi grade fish,
      sushi grade fish, sushi grade tuna, sushi grade salmon, rock cod, largemouth bass,
      smallmouth bass, alaska pollock, salt packed anchovy, blackfish`,
  },
  {
    tags: ['fish'],
    names: `
      osetra, sevruga, beluga caviar, tarama, karasumi, sujiko, botargo, poutargue, ankimo,
      kezuribushi, sababushi, okaka, pla ra, padaek, prahok, budu, mam nem, nuoc nam, pissalat,
      momoni, fish head, fish collar, fish frame, ceviche, tiradito, kinilaw`,
  },
  {
    tags: ['fish'],
    possibleTags: ['gluten', 'egg', 'dairy'],
    names: `
      fish paste, fish mousse, otak otak, tod mun, cha ca, pempek, fish tofu, fish floss,
      fish patty, salmon patty, gefilte fish, taramasalata, taramosalata, brandade,
      gentleman's relish, fish cracker, kedgeree, cullen skink, bolinho de bacalhau`,
  },
  {
    tags: ['shellfish'],
    names: `
      crustacean, mollusc, mollusk, bivalve, cephalopod, krill, bay shrimp, salad shrimp,
      spanner crab, rock crab, hard shell clam, greenshell mussel, crawdad, yabby,
      moreton bay bug, slipper lobster, squat lobster, norway lobster, dublin bay prawn, homard,
      bogavante, langosta, lagosta, aragosta, écrevisse, camarón, camarones, gamberi, gamberetti,
      garnelen, krabben, jhinga, udang, hipon, saeu, kani, kegani, tourteau, nécora, caranguejo,
      jaiba, jonah crab, peekytoe crab, swimmer crab, swimming crab, mitten crab, littleneck,
      cherrystone, steamer clam, soft shell clam, butter clam, pipi, tellina, coquina, palourde,
      berberecho, navaja, amêijoa, mirugai, akagai, hokkigai, cozze, mejillón, mejillones, sururu,
      green lipped mussel, kumamoto oyster, rock oyster, belon, vieira, zamburiña, capesante,
      awabi, paua, sazae, winkle, bulot, scungilli, golbaengi, sea snail, caracol, caracoles,
      calamar, calamares, calamaretti, totani, moscardini, polpo, polvo, poulpe, nakji, jukkumi,
      hotaru ika, tentacle, nero di seppia, sea squirt, sea pineapple, meongge, kina, trepang,
      bêche de mer, bagoong, alamang, mam tom, mam ruoc, blachan, belachan, trassi, petis, hae ko,
      cincalok, ngapi, hae bee, clam base, lobster base, crab paste, tomalley, shrimp sauce,
      shrimp bouillon`,
  },
  {
    tags: ['shellfish', 'dairy'],
    possibleTags: ['gluten', 'egg'],
    names: `
      shrimp scampi, potted shrimp, shrimp and grits, lobster thermidor, lobster newburg,
      étouffée, oysters rockefeller, clams casino, moules marinières, crab dip`,
  },
  {
    tags: ['shellfish', 'gluten'],
    possibleTags: ['egg', 'dairy'],
    names: `
      crab cake, crab rangoon, ebi fry, popcorn shrimp, coconut shrimp, har gow, abalone sauce,
      shrimp toast, prawn toast`,
  },
];

import type { NameGroup } from './name-group.ts';

export const HERBS_AND_SPICES: readonly NameGroup[] = [
  {
    kindOf: 'cilantro',
    names: `
      dhania, dhaniya, hara dhania, kothimbir, coriandre, koriander, phak chi, xiangcai, recao,
      shado beni, chadon beni, ngo gai, sawtooth herb, sawtooth coriander`,
  },
  {
    kindOf: 'basil',
    names: `
      opal basil, genoese basil, tulsi, horapa, krapow basil, kemangi, basilico, basilic,
      albahaca, manjericão, scent leaf, efirin`,
  },
  // Herbs and flowers.
  {
    names: `
      pudina, alecrim, romero, rosmarino, tomilho, tomillo, thym, salvia, origano, rigani,
      sarriette, bohnenkraut, liebstöckel, kerbel, cerfeuil, waldmeister, kasoori methi,
      anise hyssop, curry plant, neem, mulethi, lime blossom, rose geranium, yerba buena, menta,
      menthe, mentuccia, calamint, catmint, pennyroyal, wintergreen, verbena, vervain, melissa,
      bee balm, burnet, salad burnet, cicely, costmary, tansy, yarrow, wormwood, meadowsweet,
      myrtle, lemon myrtle, eucalyptus, linden, sassafras, filé, gumbo filé, hoja santa, pápalo,
      pipicha, huacatay, huacatay paste, muña, boldo, cedrón, perejil, persil, prezzemolo,
      petersilie, salsinha, estragon, aneth, suva, kinchay, rice paddy herb, ngo om, tia to,
      kinh gioi, fish mint, diep ca, la lot, betel leaf, laksa leaf, daun kesum, daun salam,
      salam leaf, pandanus, screwpine, rampe, pandan paste, torch ginger, pennywort, gotu kola,
      kinome, egoma, kadi patta, kari patta, tej patta, louro, uziza, koseret, besobela,
      lemongrass paste, roselle, flor de jamaica, bissap, karkade, jasmine, marigold, calendula,
      cornflower, pansy, viola, geranium, honeysuckle, lilac, magnolia, safflower, sunflower,
      poppy, camomile, butterfly pea, rosebud, spruce tip, pine needle, hops, hemp, potherb,
      herb mix, herb mixture, spice mixture, pepper blend, herb bundle, herbes salées,
      erbe aromatiche, herbs de provence`,
  },
  // Spices.
  {
    names: `
      canela, cannelle, cannella, zimt, dalchini, cinammon, cinamon, cinnamon bark, korintje,
      cardamum, elachi, ilaichi, badi elaichi, chakri phool, kababchini, methi dana, sabut dhania,
      dhana jeera, namak, pimienta, poivre, pfeffer, clavo, cravo, girofle, nelken, noz moscada,
      nuez moscada, noix de muscade, noce moscata, muskatnuss, anis, erva doce, gengibre,
      jengibre, ingwer, zenzero, shoga, wacholder, mace aril, korarima, tsaoko, cao guo, laung,
      lavang, jaiphal, javitri, muskat, curcuma, kunyit, turmeric paste, kesar, zafran, azafrán,
      zafferano, açafrão, comino, cominho, kreuzkümmel, jira, zeera, kala jeera, shahi jeera,
      shah jeera, black seed, charnushka, saunf, carom, ajowan, ajwan, omam, radhuni, khus khus,
      posto, sabja, adrak, saunth, sonth, galanga, galingale, lengkuas, laos powder,
      galangal paste, kencur, sand ginger, krachai, zedoary, kalpasi, dagad phool, stone flower,
      marathi moggu, nagkesar, ratan jot, kachri, pippali, kali mirch, timur, timut pepper,
      tirphal, andaliman, ma khaen, chopi, kampot pepper, sarawak pepper, penja pepper,
      tellicherry, voatsiperifery, pepperberry, mignonette pepper, pepper mix, alligator pepper,
      melegueta, grains of selim, uda, ehuru, calabash nutmeg, prekese, mahlab, mahleb, mahlepi,
      mastic, mastic gum, mastiha, tonka, tonka bean, cumaru, wattleseed, liquorice root, orris,
      gentian, badian, sumach, sumaq, golpar, jimbu, camphor, season salt, pimento seed, atsuete,
      bijol, vanillin, bourbon vanilla, vanille, kewra, kevda, edible camphor, dong quai,
      dang gui, codonopsis, ashwagandha, gardenia, grey salt, celtic salt, celtic sea salt,
      diamond crystal, alaea, sendha namak, moshio, jugyeom, sel de guérande, salt substitute,
      black onion seed, onion seed, finishing salt, season all`,
  },
  { tags: ['mustard'], kindOf: 'mustard seed', names: 'rai, sarson, kasundi' },
  // Blends of spices alone.
  {
    names: `
      advieh, hawaij, bzar, tabil, kabsa spice, shawarma spice, shawarma seasoning, tagine spice,
      khmeli suneli, svaneti salt, panch phoran, panch puran, tandoori spice, tandoori seasoning,
      tandoori powder, tikka spice, chai masala, biryani masala, biryani spice, kolhapuri masala,
      colombo powder, massalé, jerk spice, jerk rub, blackened seasoning,
      montreal steak seasoning, grill seasoning, steak rub, coffee rub, steak spice, rib rub,
      barbecue seasoning, barbecue spice, seasoning rub, pizza seasoning, seafood seasoning,
      crab boil, shrimp boil seasoning, adobo powder, recado rojo, sazonador, paella seasoning,
      paella spice, speculaas spice, speculoos spice, mulled wine spice, potato seasoning,
      mrs dash, accent seasoning, meat tenderizer, meat tenderiser, garam marsala, house seasoning`,
  },
  {
    tags: ['sesame'],
    names: `
      zahtar, bagel seasoning, everything seasoning, til, gingelly, benne, ajonjolí, gergelim,
      irigoma, surigoma, kkaesogeum, tehina, tahin, sesame seed paste`,
  },
  // Compounded asafoetida and fillers are made with wheat.
  {
    possibleTags: ['gluten'],
    names: `
      sambar powder, sambar masala, sambhar powder, sambhar masala, rasam powder, chat masala,
      pav bhaji masala, kitchen king masala, chole masala, pani puri masala, meat masala powder,
      meat curry powder, fish curry powder, tortilla shell, fish masala powder,
      chicken masala powder, enchilada seasoning, burrito seasoning, taco spice, fajita spice,
      achar, achaar, lime pickle, mango pickle, lemon pickle, mixed pickle, indian pickle,
      brinjal pickle, english mustard, colman's mustard, chow chow, mustard pickle, goda masala,
      kala masala, malvani masala, chili seasoning, chili seasoning mix`,
  },
  {
    tags: ['peanut'],
    possibleTags: ['gluten', 'poultry'],
    names: 'suya spice, suya pepper, yaji, kankankan',
  },
];

import type { NameGroup } from './name-group.ts';

export const DRINKS: readonly NameGroup[] = [
  {
    tags: ['alcohol'],
    names: `
      alcohol, ethanol, grain alcohol, everclear, moonshine, scotch, single malt, malt whisky,
      rye whiskey, tennessee whiskey, straight bourbon, jack daniel's, jameson, jim beam, bacardi,
      spiced rum, overproof rum, rhum, rhum agricole, blanco tequila, tequila blanco, reposado,
      añejo tequila, mescal, sotol, pulque, singani, applejack brandy, goldschläger, lillet blanc,
      slivovitz, rakia, pálinka, poire williams, framboise, marc de bourgogne, weinbrand, metaxa,
      arak, arrack, raki, tsipouro, feni, genever, jenever, london dry gin, akvavit, kaoliang,
      maotai, herbsaint, chambord, pama, hpnotiq, domaine de canton, peychaud bitters,
      aromatic bitters, herbal liqueur, aperitif, digestif, st germain, midori, malibu,
      southern comfort, tia maria, galliano, tuaca, licor 43, luxardo, cherry heering,
      crème de mûre, crème de pêche, crème de framboise, crème de violette, crème de banane,
      fernet, fernet branca, cynar, averna, suze, pimm's, lillet, dubonnet, noilly prat,
      martini rosso, martini bianco, pacharán, mirto, génépi, ginjinha, pommeau, pineau, perry,
      palm wine, bokbunja, maesilju, margarita, mojito, daiquiri, caipirinha, negroni, mimosa,
      malt whiskey`,
  },
  {
    tags: ['alcohol'],
    kindOf: 'wine',
    names: `
      vino, sparkling rosé, blush wine, vinho, vin blanc, vin rouge, vinho verde, weisswein,
      rotwein, sekt, crémant, spumante, asti, brut, claret, sauvignon, pinot, pinot blanc,
      chenin blanc, sémillon, viognier, sancerre, vouvray, grüner veltliner, silvaner, verdejo,
      verdicchio, vermentino, trebbiano, soave, frascati, orvieto, gavi, torrontés, retsina,
      grenache, garnacha, gamay, mourvèdre, sangiovese, nebbiolo, barbera, barbaresco,
      montepulciano, primitivo, valpolicella, amarone, brunello, nero d'avola, carmenère,
      pinotage, cabernet franc, tokaji, fino, manzanilla, jerez, porto`,
  },
  {
    tags: ['alcohol', 'gluten'],
    names: `
      ipa, india pale ale, pils, bock, doppelbock, dunkel, kölsch, altbier, märzen, schwarzbier,
      witbier, saison, lambic, gueuze, kriek, dubbel, tripel, shandy, radler, cerveza, bier,
      birra, shao hsing, hua diao, liaojiu`,
  },
  { tags: ['gluten'], names: 'kvass, malta, malzbier, sikhye, boza, postum, caro kaffee' },
  {
    kindOf: 'tea',
    names: `
      assam, darjeeling, lapsang, keemun, pu-erh, pekoe, gunpowder tea, breakfast tea, iced tea,
      tieguanyin, gyokuro, bancha, kukicha, sobacha, tisane, honeybush, lady grey`,
  },
  {
    names: `
      limeade, sparkling cider, switchel, aloe drink, coffee concentrate, schweppes, bitter lemon,
      orangina, inca kola, irn bru, juice blend, orangeade, tonic, pepsi, dr pepper, fanta,
      mountain dew, seven up, squirt soda, cream soda, sarsaparilla, birch beer, ramune, kool aid,
      gatorade, sports drink, energy drink, red bull, fruit punch, v8, agua fresca, tepache,
      chicha morada, rooh afza, margarita mix, daiquiri mix, lemonade mix, iced tea mix, perrier,
      san pellegrino, fizzy water, purified water, drinking water, luke warm water, water kefir,
      arabica, espresso bean, robusta, americano, ristretto, nescafé, dark roast coffee,
      medium roast coffee, french roast coffee, fresca, espresso coffee bean`,
  },
  { possibleTags: ['fish', 'gluten'], names: 'bloody mary, bloody mary mix, michelada' },
  { tags: ['shellfish'], names: 'clamato' },
  {
    possibleTags: ['egg', 'dairy'],
    names: `
      sour mix, sweet and sour mix, whiskey sour, pisco sour, gin fizz, piña colada,
      piña colada mix, iced coffee, chai`,
  },
  {
    tags: ['alcohol', 'otherMeat'],
    names: 'alchermes, alkermes',
  },
];

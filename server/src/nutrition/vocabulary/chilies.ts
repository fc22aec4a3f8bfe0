import type { NameGroup } from './name-group.ts';

export const CHILIES: readonly NameGroup[] = [
  {
    tags: ['chili'],
    kindOf: 'chili',
    names: `
      anaheim, fresno, hatch, new mexico chili, new mexico red chili, new mexico green chili,
      new mexican chili, chimayó, chilaca, chilhuacle, costeño chili, puya, pulla, cascabel,
      morita, mulato, meco, mirasol, manzano, güero, chiltepin, tepin, pequin, piquín, árbol,
      japones, xcatik, wax pepper, sport pepper, datil, santa fe grande, carolina reaper,
      trinidad scorpion, scorpion pepper, bhut jolokia, naga, madame jeanette, fatalii, adjuma,
      bishop's crown, naga jolokia, hungarian wax, goat pepper, fish pepper, bird pepper,
      bonnet pepper, lemon drop pepper, goat horn pepper, cow horn pepper, holland chili,
      aji pepper, aji chili, aji dulce, aji limo, aji mirasol, aji charapita, aji cachucha,
      aji paste, aji panca paste, rocoto paste, panca, locoto, merkén, merquén, pimenta,
      pimenta de cheiro, pimenta calabresa, cumari, biquinho, piment, espelette, padrón, piparra,
      choricero, peperoncini, pepperoncino, jalapeño ring, friggitello, peperone crusco, aleppo,
      urfa, isot, maras pepper, marash, biber, biber salçası, peri peri, pili pili, ata rodo,
      tatashe, mirch, mirchi, lal mirch, hari mirch, degi mirch, deggi mirch, byadgi, guntur,
      kanthari, bhavnagri, dundicut, prik, prik kee noo, prik chee fa, prik bon, spur chili, cabe,
      cabai, cabe rawit, chili padi, siling labuyo, siling haba, lombok, takanotsume, manganji,
      silgochu, kochukaru, gochukaru, putgochu, erjingtiao, tien tsin, lantern chili, xiaomila,
      pao jiao, new mexico pepper, shishito chili, pepperoncini ring, banana pepper ring,
      hot pepper ring, chipotle chili in adobo, chili in adobo, african bird's eye, fat red chili`,
  },
  {
    tags: ['chili'],
    names: `
      tapatio, cholula, valentina, frank's red hot, texas pete, crystal hot sauce, salsa picante,
      sambal ulek, sambal olek, siracha, sriacha, shatta, schug, zhoug, skhug, awaze, kanzuri,
      pebre, llajwa, chamoy, habanero sauce, tomatillo sauce, ancho paste, paprika paste,
      massa de pimentão, erős pista, bomba calabrese, mitmita, chamoy sauce, harissa sauce,
      jalapeño sauce, pepper paste`,
  },
];

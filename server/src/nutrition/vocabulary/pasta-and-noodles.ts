import type { NameGroup } from './name-group.ts';

export const PASTA_AND_NOODLES: readonly NameGroup[] = [
  {
    tags: ['gluten'],
    kindOf: 'pasta',
    names: `
      fedelini, capelli d'angelo, cappellini, vermicellini, bavettine, linguettine, reginette,
      mafalda, tripoline, lasagnette, sagne, candele, zitoni, pennoni, penne lisce, mezze penne,
      mezzi rigatoni, rigate, sedani, sedanini, elicoidali, eliche, spirali, cellentani,
      torchietti, trottole, riccioli, fusilloni, fusilli bucati, gigli, creste di gallo,
      radiatore, ruote, wagon wheel pasta, fiori, lumaconi, pipe rigate, pipette, gomiti,
      chifferi, conchigliette, gnocchetti sardi, farfalline, farfallini, farfalloni, tubettini,
      anelli, anellini, stellette, orzetto, puntalette, cascatelli, strascinati, troccoli, fileja,
      lorighittas, corzetti, strangozzi, umbricelli, maccheroncini, jumbo shell, small shell,
      medium shell, large shell, corkscrew pasta, corkscrew macaroni, salad macaroni,
      shell macaroni, shell noodle, tube pasta, tubular pasta, alphabet pasta, star pasta,
      soup pasta, pasta spiral, pasta twist, pasta tube, pasta bow, coquillettes, hörnli,
      macarrão, macarrones, espagueti, tallarines, kritharaki, şehriye, seviyan, semiya, spagetti,
      spaghetti nest, fusili, conchiglione, cannolicchi, rigatoncini, piccolini, trenne,
      acini de pepe, tripolini, thimble pasta, sardinian gnocchi`,
  },
  {
    tags: ['gluten', 'egg'],
    kindOf: 'egg noodle',
    names: `
      fettucini, fettuccelle, tagliatelli, papardelle, maltagliati, quadrucci, fazzoletti,
      stracci, gramigna, chitarra, sfoglia, crozets, kluski, nokedli, galuska, csipetke, fleckerl,
      eiernudeln, hilopites, lokshen, erişte, mee pok, mee kia, bakmi, bami, ba mee,
      pancit canton, yolk-free noodle`,
  },
  {
    tags: ['gluten'],
    possibleTags: ['egg'],
    kindOf: 'noodle',
    names: `
      mein, mian, mie, mee, nudeln, nouilles, soup noodle, stir fry noodle, wok noodle,
      oil noodle, spinach pasta, spinach noodle, spinach spaghetti, spinach linguine, chuka soba,
      chukamen, champon noodle, sanuki udon, inaniwa udon, hoto noodle, guksu, jjolmyeon,
      dao xiao mian, cumian, youmian, mee sua, miswa, miki noodle, reshteh, laghman noodle,
      halušky, potsticker wrapper, shumai wrapper, siu mai wrapper, momo wrapper, egg roll skin,
      popiah skin, chinese pancake, peking pancake, moo shu pancake, popiah wrapper,
      samosa wrapper, samosa pastry, samosa sheet, manicotti tube, manicotti pasta,
      manicotti noodle, cannelloni shell, fresh orecchiette, fresh cavatelli, fresh trofie,
      fresh pici, spinach fettuccine, hakka noodle`,
  },
  {
    kindOf: 'rice noodle',
    names: `
      banh pho, banh hoi, banh trang, bun noodle, sen lek, sen yai, sen mee, khanom jeen,
      kway teow noodle, hor fun, he fen, chow fun noodle, mai fun, mei fun noodle, mi fen, bihon,
      bihun, mihun, laksa noodle, idiyappam, string hopper, rice sevai`,
  },
  {
    names: `
      sotanghon, woon sen, tang hoon, sohun, fensi, fen pi, saifun, tapioca noodle, sago noodle,
      arrowroot noodle, kuzukiri, malony, yam noodle, miracle noodle, konjac rice, shirataki rice,
      palmini, broccoli rice, carrot noodle, squash noodle, cucumber noodle, zucchini spaghetti,
      falooda sev, brown rice penne, brown rice spaghetti, brown rice fusilli,
      brown rice macaroni, chickpea penne, chickpea rotini, chickpea fusilli, chickpea spaghetti,
      lentil fusilli, lentil rotini, lentil spaghetti, quinoa spaghetti, bean thread,
      bean thread vermicelli, sweet potato vermicelli, butternut squash noodle, rice noodle nest,
      potato noodle`,
  },
  {
    tags: ['gluten', 'egg', 'dairy'],
    possibleTags: ['pork', 'treeNut'],
    names: `
      mezzelune, casoncelli, pansotti, cappellacci, anolini, culurgiones, sacchetti, fagottini,
      girasoli, raviolini, raviolo, ravioles, sorrentinos, schlutzkrapfen, passatelli, gnudi,
      malfatti, pastitsio, timballo, kugel, tetrazzini, cacio e pepe, pasta primavera,
      scialatielli`,
  },
];

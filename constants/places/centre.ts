export const CENTRE: Record<string, string> = {
  '058': `Roma: Termini, Tiburtina, Ostiense, Trastevere, Tuscolana, Roma San Pietro, Anagnina, Piramide,
      Porta San Paolo, Vaticano, Città del Vaticano, Vatican, Vatican City, Cité du Vatican, Vatikan, Vatikanstadt,
      Musei Vaticani, Vatican Museums, Vatican Museum, Musées du Vatican, Vatikanische Museen, Cappella Sistina,
      Sistine Chapel, Chapelle Sixtine, Sixtinische Kapelle, Piazza San Pietro, Basilica di San Pietro, St Peter’s,
      St Peter’s Basilica, St Peter’s Square, Saint Peter’s Basilica, Place Saint-Pierre, Basilique Saint-Pierre,
      Petersdom, Petersplatz, Colosseo, Colosseum, Coliseum, Colisée, Kolosseum, Foro Romano, Roman Forum,
      Forum romain, Forum Romanum, Fori Imperiali, Pantheon, Fontana di Trevi, Trevi Fountain, Fontaine de Trevi,
      Trevi-Brunnen, Piazza di Spagna, Spanish Steps, Spanische Treppe, Piazza Navona, Piazza Venezia,
      Campo de’ Fiori, Villa Borghese, Galleria Borghese, Borghese Gallery, Circo Massimo, Circus Maximus,
      Castel Sant’Angelo, Stadio Olimpico, Cinecittà, Testaccio, Prati, Parioli, Garbatella, Pigneto, EUR,
      Терміні, Тібуртіна, Трастевере, Ватикан, Колізей, Пантеон, Фонтан Треві, Рома;
    Ostia: Ostia Antica, Ostia Lido; Tivoli / Тіволі: Villa d’Este, Villa Adriana, Hadrian’s Villa;
    Castelli Romani / Кастеллі-Романі; Frascati / Фраскаті; Castel Gandolfo / Кастель-Гандольфо;
    Bracciano / Браччано: Braccianosee; Anzio / Анціо; Fregene;`,
  '048': `Firenze: Santa Maria Novella, S. Maria Novella, S. M. Novella, SMN, Firenze Campo di Marte, Campo di Marte,
      Rifredi, Villa Costanza, Uffizi, Uffizi Gallery, Galleria degli Uffizi, Galerie des Offices, Uffizien,
      Ponte Vecchio, Palazzo Vecchio, Palazzo Pitti, Pitti Palace, Boboli, Boboli Gardens, Piazzale Michelangelo,
      Oltrarno, Санта-Марія-Новелла, Уффіці, Фіренце;
    Fiesole / Ф’єзоле; Greve in Chianti: Greve; Mugello / Муджелло; Vinci / Вінчі;`,
  '045': 'Carrara / Carrara / Carrare / Carrara / Каррара; Lunigiana;',
  '046': `Versilia / Версилія; Viareggio / Віареджо: Torre del Lago; Forte dei Marmi / Форте-дей-Мармі; Camaiore;
    Pietrasanta; Garfagnana;`,
  '047': 'Montecatini-Terme / Монтекатіні-Терме: Montecatini, Монтекатіні; Abetone;',
  '049': `Elba: Isola d’Elba, Elbe; Portoferraio / Портоферрайо; Capraia Isola: Capraia; Bolgheri;
    Castiglioncello; Cecina; Costa degli Etruschi: Etruscan Coast;`,
  '050': `Pisa: Pisa Centrale, San Rossore, Torre di Pisa, Torre pendente, Leaning Tower, Tower of Pisa, Pisa Tower,
      Tour de Pise, Schiefer Turm, Пізанська вежа, Piazza dei Miracoli, Tirrenia;
    Volterra / Вольтерра;`,
  '051': 'Cortona / Cortona / Cortone / Cortona / Кортона: Camucia, Terontola;',
  '052': `Siena: Sienna, Piazza del Campo; San Gimignano / Сан-Джиміньяно; Montepulciano / Монтепульчано;
    Montalcino / Монтальчино; Pienza / П’єнца; Val d’Orcia / Валь-д’Орча: Orcia Valley, Bagno Vignoni;
    Chianciano Terme: Chianciano; Chiusi;`,
  '053': `Maremma / Maremma / Maremme / Maremma / Маремма; Isola del Giglio / Джильйо: Giglio; Saturnia / Сатурнія;
    Monte Argentario / Монте-Арджентаріо: Argentario, Porto Ercole; Pitigliano / Пітільяно; Punta Ala;`,
  '054': `Lago Trasimeno / Lake Trasimeno / Lac Trasimène / Trasimenischer See / Тразименське озеро: Trasimeno;
    Spoleto / Spoleto / Spolète / Spoleto / Сполето; Gubbio / Губбіо;`,
  '055': 'Orvieto / Орвієто; Cascata delle Marmore: Marmore, Marmore Falls, Cascate delle Marmore;',
  '056': `Civita di Bagnoregio / Чивіта-ді-Баньйореджо; Bolsena / Больсена: Bolsenasee; Tarquinia / Тарквінія;
    Tuscia;`,
  '059': `Ponza / Понца: Isole Pontine, Pontine Islands, Îles Pontines, Pontinische Inseln; Ventotene / Вентотене;
    Sperlonga / Сперлонга; Gaeta / Гаета; Formia / Формія; Terracina / Террачина; San Felice Circeo: Circeo;`,
  '060': 'Cassino / Кассіно: Montecassino;',
  '041': 'Urbino / Урбіно;',
  '042': 'Conero / Конеро: Riviera del Conero; Senigallia / Сенігаллія; Genga: Frasassi, Grotte di Frasassi;',
  '044': 'San Benedetto del Tronto / Сан-Бенедетто-дель-Тронто;',
  '066': 'Gran Sasso / Гран-Сассо: Campo Imperatore; Roccaraso;',
  '069': 'Costa dei Trabocchi: Trabocchi Coast;',
  '070': 'Termoli / Термолі;',
}

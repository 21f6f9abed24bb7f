// Which municipality a picked place lies in, for Today, which does not load the list of them.

/** Parts of a province's main city that the search knows by their own names. */
export const DISTRICTS = ['Burano', 'Lido di Venezia', 'Marghera', 'Mestre', 'Mondello', 'Murano', 'Ostia']

/** Regions, coasts, lakes, islands and sights: the other places that are no single municipality. */
export const WIDE_PLACES =
  `Abetone, Abruzzo, Aci Trezza, Alicudi, Alpe di Siusi, Alta Badia, Alto Adige, Arabba, Arbatax, Asinara,
  Baja Sardinia, Basilicata, Bibione, Bolgheri, Cadenabbia, Cadore, Cala Gonone, Calabria, Campania,
  Campi Flegrei, Cannigione, Capo Vaticano, Capri, Cascata delle Marmore, Castelli Romani, Castiglioncello,
  Cervinia, Champoluc, Chia, Chianti, Cilento, Cinque Terre, Civita di Bagnoregio, Colli Euganei, Conero,
  Corniglia, Costa Rei, Costa Smeralda, Costa degli Dei, Costa degli Etruschi, Costa dei Trabocchi,
  Costiera Amalfitana, Dolomiti, Elba, Emilia-Romagna, Etna, Filicudi, Franciacorta, Fregene,
  Friuli-Venezia Giulia, Gallura, Gardaland, Garfagnana, Gargano, Giannutri, Golfo dei Poeti, Gran Paradiso,
  Gran Sasso, Gravedona, Gressoney, Ischia, Isole Egadi, Isole Eolie, Lago Maggiore, Lago Trasimeno,
  Lago di Braies, Lago di Caldaro, Lago di Carezza, Lago di Como, Lago di Garda, Lago d’Iseo, Lago d’Orta,
  Lampedusa, Langhe, Lazio, Lenno, Levanzo, Liguria, Linosa, Lombardia, Lunigiana, Madonna di Campiglio,
  Manarola, Marche, Maremma, Marettimo, Marzamemi, Milano Marittima, Misurina, Molise, Monferrato, Mugello,
  Ogliastra, Paestum, Palinuro, Panarea, Piemonte, Plan de Corones, Porto Cervo, Porto Rotondo,
  Porto Santo Stefano, Portovesme, Puglia, Punta Ala, Riviera dei Fiori, Riviera di Levante,
  Riviera di Ponente, Romagna, Sacra di San Michele, Salento, Salina, San Martino di Castrozza,
  Santa Maria di Leuca, Sardegna, Saturnia, Scala dei Turchi, Scopello, Segesta, Selinunte, Sibari, Sicilia,
  Stromboli, Tharros, Tigullio, Tindari, Torbole, Torre dell’Orso, Toscana, Tre Cime di Lavaredo, Tremezzo,
  Trentino, Trentino-Alto Adige, Tuscia, Umbria, Val Camonica, Val Gardena, Val Pusteria, Val Venosta,
  Val di Fassa, Val di Fiemme, Val di Non, Val di Sole, Val di Susa, Val d’Orcia, Valle d'Aosta,
  Valle d’Itria, Valpolicella, Valtellina, Veneto, Versilia, Vesuvio, Vulcano`.split(/,\s+/)

export const NORTH: Record<string, string> = {
  '015': `Milano: Milano Centrale, Cadorna, Porta Garibaldi, Milano Garibaldi, Milan Garibaldi, Rogoredo, Lambrate,
      Bovisa, Greco Pirelli, Lampugnano, Porta Genova, Porta Venezia, Milano Porta Romana, Navigli, Brera,
      CityLife, Bicocca, San Siro, La Scala, Teatro alla Scala, Castello Sforzesco, Sforza Castle, Cenacolo,
      Last Supper, Galleria Vittorio Emanuele, Mailänder Dom, Fiera Milano, Мілано-Чентрале, Мілано, Кадорна,
      Сан-Сіро, Міланський собор;
    Rho / Ро: Rho Fiera; Assago / Ассаго: Assago Forum;`,
  '027': `Venezia: Venezia Santa Lucia, Venezia S. Lucia, Venice Santa Lucia, Venise Santa Lucia,
      Venedig Santa Lucia, Santa Lucia station, Stazione Santa Lucia, Венеція Санта-Лючія, Piazzale Roma,
      Tronchetto, Rialto, Rialto Bridge, Ponte di Rialto, Pont du Rialto, Rialtobrücke, Piazza San Marco,
      Venezia San Marco, St Mark’s Square, Saint Mark’s Square, St Mark’s Basilica, Place Saint-Marc,
      Markusplatz, Площа Сан-Марко, Doge’s Palace, Palais des Doges, Dogenpalast, Canal Grande, Grand Canal,
      Cannaregio, Dorsoduro, Giudecca, Zattere, Fondamente Nove, San Zaccaria, Biennale, Torcello, Pellestrina,
      Ріальто, Торчелло, Venice San Marco;
    Lido di Venezia: Venezia Lido, Lido de Venise, Лідо-ді-Венеція; Jesolo / Єзоло: Lido di Jesolo, Лідо-ді-Єзоло;
    Caorle / Каорле; Bibione / Бібіоне; Chioggia / Кіоджа: Sottomarina;
    Cavallino-Treporti / Кавалліно-Трепорті: Punta Sabbioni;`,
  '001': `Torino: Torino Porta Nuova, Turin Porta Nuova, Porta Susa, Lingotto, Mole Antonelliana, Museo Egizio,
      Superga;
    Venaria Reale / Венарія-Реале: Venaria, Reggia di Venaria; Sestriere / Сестрієре; Bardonecchia / Бардонекк’я;
    Sauze d'Oulx; Val di Susa / Susa Valley / Val de Suse / Susatal / Валь-ді-Суза; Sacra di San Michele;`,
  '003': 'Orta San Giulio / Орта-Сан-Джуліо; Arona / Арона;',
  '004': 'Langhe / Ланге; Alba / Альба; Barolo / Бароло; Limone Piemonte;',
  '006': 'Serravalle Scrivia / Серравалле-Скривія: Serravalle Outlet, Serravalle Designer Outlet;',
  '103': `Stresa / Стреза: Isole Borromee, Borromean Islands, Îles Borromées, Borromäische Inseln,
      Борромейські острови, Isola Bella, Isola Madre, Isola dei Pescatori, Mottarone;
    Verbania: Intra, Pallanza; Baveno / Бавено; Cannobio / Каннобіо; Domodossola / Домодоссола;`,
  '007': `Courmayeur / Курмайор: Monte Bianco, Skyway; Cervinia / Червінія: Breuil-Cervinia, Cervino;
    Gran Paradiso / Gran Paradiso / Grand-Paradis / Gran Paradiso / Гран-Парадізо; Cogne / Конь; Champoluc;
    Gressoney; La Thuile;`,
  '008': `Ventimiglia / Ventimiglia / Vintimille / Ventimiglia / Вентімілья; Bordighera / Бордігера;
    Riviera dei Fiori / Riviera dei Fiori / Riviera des Fleurs / Blumenriviera / Рив’єра-дей-Фйорі;`,
  '009': 'Alassio / Алассіо; Finale Ligure / Фінале-Лігуре: Varigotti; Vado Ligure;',
  '010': `Genova: Piazza Principe, Genova Principe, Brignole, Nervi, Sampierdarena, Boccadasse, Porto Antico, Pegli,
      Acquario di Genova;
    Portofino / Портофіно; Santa Margherita Ligure / Санта-Маргерита-Лігуре: Santa Margherita;
    Rapallo / Рапалло; Camogli / Камольї: San Fruttuoso; Sestri Levante / Сестрі-Леванте; Tigullio;`,
  '011': `Cinque Terre: 5 Terre, Cinq Terres, Cinque Terres, Cinque Terra;
    Monterosso al Mare / Монтероссо-аль-Маре: Monterosso, Монтероссо; Vernazza / Вернацца; Corniglia / Корнілья;
    Manarola / Манарола; Riomaggiore / Ріомаджоре; Portovenere / Портовенере: Palmaria; Levanto / Леванто;
    Lerici / Лерічі: Tellaro; Golfo dei Poeti / Gulf of Poets / Golfe des Poètes / Golf der Poeten / Затока Поетів;`,
  '012': 'Laveno-Mombello: Laveno; Luino / Луїно;',
  '013': `Como: Como San Giovanni, Como S. Giovanni, Como Lago, Como Nord Lago; Bellagio / Белладжо: Белладжіо;
    Menaggio / Менаджо; Tremezzo / Тремеццо: Villa Carlotta; Lenno / Ленно: Villa del Balbianello;
    Cadenabbia / Каденаббія; Cernobbio / Черноббіо; Brunate / Брунате; Gravedona;`,
  '097': 'Varenna / Варенна: Varenna-Esino; Colico; Bellano;',
  '014': `Valtellina / Valtellina / Valteline / Veltlin / Вальтелліна; Livigno / Лівіньйо; Bormio / Борміо;
    Tirano / Тірано;`,
  '016': 'Bergamo: Città Alta, Bergamo Alta; San Pellegrino Terme; Lovere / Ловере;',
  '017': `Sirmione / Сірміоне; Desenzano del Garda / Дезенцано-дель-Гарда: Desenzano, Дезенцано;
    Limone sul Garda / Лімоне-суль-Гарда; Salò / Сало; Gardone Riviera: Vittoriale; Tremosine sul Garda: Tremosine;
    Iseo / Ізео; Monte Isola / Монте-Ізола; Franciacorta / Франчакорта; Val Camonica: Valle Camonica;`,
  '021': `Alto Adige / South Tyrol / Tyrol du Sud / Südtirol / Південний Тіроль: Haut-Adige, Sud-Tyrol, Suedtirol,
      South Tirol, Sudtirolo, Альто-Адідже;
    Val Gardena / Val Gardena / Val Gardena / Gröden / Валь-Гардена: Grödnertal, Seceda;
    Ortisei / Ortisei / Ortisei / St. Ulrich / Ортізеї; Selva di Val Gardena: Wolkenstein, Selva Gardena;
    Alpe di Siusi / Alpe di Siusi / Alpe de Siusi / Seiser Alm / Альпе-ді-Сьюзі: Siusi, Seis;
    Alta Badia / Альта-Бадія: Val Badia, Gadertal; Corvara in Badia / Корвара: Corvara;
    Lago di Braies / Lake Braies / Lac de Braies / Pragser Wildsee / Озеро Браєс;
    Val Pusteria / Puster Valley / Val Pusteria / Pustertal / Валь-Пустерія;
    Val Venosta / Val Venosta / Val Venosta / Vinschgau / Валь-Веноста;
    Plan de Corones / Kronplatz / Plan de Corones / Kronplatz / Кронплац;
    Lago di Carezza / Lake Carezza / Lac de Carezza / Karersee / Озеро Карецца;
    Lago di Caldaro / Lake Caldaro / Lac de Caldaro / Kalterer See / Озеро Кальдаро: Kaltern, Caldaro;
    Funes: Val di Funes; Brennero: Brenner Pass, Passo del Brennero;`,
  '022': `Trentino / Trentino / Trentin / Trentino / Трентіно; Riva del Garda / Рива-дель-Гарда; Torbole / Торболе;
    Madonna di Campiglio / Мадонна-ді-Кампільйо: Campiglio; Canazei / Канацеї; San Martino di Castrozza;
    Val di Fassa / Val di Fassa / Val di Fassa / Fassatal / Валь-ді-Фасса; Val di Fiemme: Fleimstal;
    Val di Sole / Валь-ді-Соле; Val di Non; Molveno; Ledro; Caldonazzo;`,
  '023': `Verona: Verona Porta Nuova, Vérone Porta Nuova, Porta Vescovo, Arena di Verona, Verona Arena,
      Casa di Giulietta, Juliet’s House;
    Peschiera del Garda / Песк’єра-дель-Гарда: Peschiera; Gardaland / Гардаленд; Malcesine / Мальчезіне: Monte Baldo;
    Bardolino / Бардоліно; Lazise / Лацізе; Garda / Гарда; Valpolicella / Вальполічелла;`,
  '024': 'Bassano del Grappa / Бассано-дель-Граппа; Asiago;',
  '025': `Cortina d'Ampezzo / Кортіна-д’Ампеццо: Cortina, Кортіна, Lago di Sorapis, Cinque Torri;
    Tre Cime di Lavaredo / Tre Cime di Lavaredo / Tre Cime di Lavaredo / Drei Zinnen / Тре-Чіме: Tre Cime;
    Misurina; Arabba; Cadore; Calalzo di Cadore: Calalzo;`,
  '026': 'Valdobbiadene: Colline del Prosecco, Prosecco Hills;',
  '028': 'Abano Terme / Абано-Терме: Abano; Montegrotto Terme: Montegrotto; Colli Euganei: Euganean Hills;',
  '030':
    'Lignano Sabbiadoro / Ліньяно-Сабб’ядоро: Lignano, Ліньяно; Aquileia; Cividale del Friuli: Cividale;',
  '031': 'Grado / Градо;',
  '032': 'Trieste: Castello di Miramare, Miramare Castle, Opicina, Villa Opicina;',
  '035': 'Reggio Emilia: Mediopadana;',
  '036': 'Maranello / Маранелло: Museo Ferrari, Ferrari Museum;',
  '037': 'Bologna: Bologna Centrale, Bologna Fiere, Piazza Maggiore; Imola / Імола;',
  '038': 'Comacchio / Комаккйо;',
  '039': 'Cervia / Червія;',
  '040': 'Cesenatico / Чезенатіко;',
  '099': 'Riccione / Риччоне; Cattolica / Каттоліка; Bellaria-Igea Marina: Bellaria, Igea Marina;',
}

/** With Sicily and Sardinia. */
export const SOUTH: Record<string, string> = {
  '063': `Napoli: Napoli Centrale, Napoli Garibaldi, Naples Garibaldi, Napoli Piazza Garibaldi, Porta Nolana,
      Mergellina, Molo Beverello, Beverello, Porta di Massa, Calata Porta di Massa, Vomero, Chiaia, Posillipo,
      Fuorigrotta, Spaccanapoli, Quartieri Spagnoli, Capodimonte, Наполі, Неаполітанська затока;
    Pompei: Pompei Scavi, Villa dei Misteri; Afragola;
    Ercolano / Herculaneum / Herculanum / Herculaneum / Геркуланум: Herkulaneum, Ерколано;
    Vesuvio / Vesuvius / Vésuve / Vesuv / Везувій;
    Sorrento: Penisola Sorrentina, Costiera Sorrentina, Sorrento Coast, Sorrento Peninsula, Sorrentine Peninsula;
    Capri: Grotta Azzurra, Blue Grotto, Grotte bleue, Blaue Grotte; Anacapri / Анакапрі; Procida / Прочида;
    Ischia: Іск’я; Forio / Форіо; Casamicciola Terme: Casamicciola;
    Pozzuoli / Pozzuoli / Pouzzoles / Pozzuoli / Поццуолі; Campi Flegrei: Phlegraean Fields;
    Castellammare di Stabia / Кастелламмаре-ді-Стабія; Torre Annunziata: Oplontis;`,
  '065': `Costiera Amalfitana / Amalfi Coast / Côte amalfitaine / Amalfiküste / Амальфійське узбережжя:
      Costa Amalfitana, Costa d’Amalfi, Amalfikueste, Узбережжя Амальфі, Амальфітанське узбережжя,
      Sentiero degli Dei, Path of the Gods;
    Positano / Позітано; Ravello / Равелло; Praiano / Праяно; Maiori / Майорі; Minori / Мінорі; Atrani / Атрані;
    Vietri sul Mare / В’єтрі-суль-Маре: Vietri; Paestum / Пестум; Cilento / Чиленто; Palinuro / Палінуро;
    Agropoli / Агрополі; Camerota; Castellabate: Santa Maria di Castellabate;`,
  '061': 'Caserta: Reggia di Caserta, Royal Palace of Caserta, Caserta Palace;',
  '071': `Gargano / Гаргано; Vieste / В’єсте; Peschici; San Giovanni Rotondo / Сан-Джованні-Ротондо;
    Isole Tremiti / Tremiti Islands / Îles Tremiti / Tremiti-Inseln / Острови Треміті: Tremiti;`,
  '072': `Bari: Bari Centrale, Bari Vecchia; Alberobello / Альберобелло: Trulli; Monopoli / Монополі;
    Polignano a Mare / Поліньяно-а-Маре: Polignano, Поліньяно; Locorotondo / Локоротондо;
    Castellana Grotte: Grotte di Castellana;`,
  '110': 'Trani / Трані; Andria: Castel del Monte;',
  '074': 'Ostuni / Остуні; Fasano: Savelletri, Torre Canne;',
  '075': `Salento / Саленто; Otranto / Otranto / Otrante / Otranto / Отранто; Gallipoli / Галліполі;
    Santa Maria di Leuca / Санта-Марія-ді-Леука: Leuca; Torre dell’Orso;`,
  '076': 'Maratea / Маратея;',
  '077': 'Matera: Sassi di Matera, Sassi;',
  '078': 'Scalea / Скалея; Sibari;',
  '079': 'Lamezia Terme: Lamezia;',
  '080': 'Scilla / Шилла; Villa San Giovanni / Вілла-Сан-Джованні;',
  '102': 'Tropea / Тропея; Capo Vaticano / Капо-Ватикано; Pizzo / Піццо: Pizzo Calabro; Costa degli Dei;',
  '081': `Isole Egadi: Egadi, Aegadian Islands; Favignana / Фавіньяна; Marsala / Марсала; Erice / Еріче;
    San Vito Lo Capo / Сан-Віто-Ло-Капо; Segesta / Segesta / Ségeste / Segesta / Сегеста;
    Selinunte / Selinunte / Sélinonte / Selinunt / Селінунт; Scopello / Скопелло: Riserva dello Zingaro, Zingaro;`,
  '082': `Palermo: Palermo Centrale, Notarbartolo; Mondello / Монделло; Cefalù / Чефалу; Monreale / Монреале;
    Ustica / Устіка; Termini Imerese;`,
  '083': `Isole Eolie: Eolie, Aeolian, Eolian Islands, Lipari Islands, Äolische Inseln, Еолійські острови;
    Taormina: Taormina-Giardini; Giardini-Naxos / Джардіні-Наксос; Lipari / Ліпарі; Milazzo / Мілаццо;
    Vulcano: Вулькано; Tindari; Messina: Stretto di Messina, Strait of Messina;`,
  '084': `Agrigento: Valle dei Templi, Valley of the Temples, Vallée des Temples, Tal der Tempel, Долина храмів;
    Scala dei Turchi / Скала-дей-Туркі; Porto Empedocle; Sciacca / Шакка; Lampedusa: Pelagie;`,
  '086': 'Piazza Armerina / П’яцца-Армерина: Villa Romana del Casale;',
  '087':
    'Etna / Etna / Etna / Ätna / Етна: Aetna, Rifugio Sapienza; Aci Trezza; Caltagirone / Кальтаджироне;',
  '088': 'Ragusa: Ragusa Ibla; Modica / Модіка; Scicli; Pozzallo / Поццалло;',
  '089':
    'Siracusa: Ortigia, Ortygia, Ortygie, Ортіджа, Сиракузи; Noto / Ното: Val di Noto; Marzamemi / Марцамемі;',
  '090': `Costa Smeralda / Коста-Смеральда: Emerald Coast,
      Smaragdküste, Смарагдове узбережжя;
    Porto Cervo / Порто-Черво; Porto Rotondo; Baja Sardinia: Baia Sardinia; Cannigione; Gallura;
    La Maddalena / Ла-Маддалена: Caprera; Palau / Палау; Santa Teresa Gallura / Санта-Тереза-Галлура;
    San Teodoro / Сан-Теодоро; Golfo Aranci / Гольфо-Аранчі; Porto Torres / Порто-Торрес;
    Stintino / Стінтіно: La Pelosa; Asinara; Castelsardo / Кастельсардо;`,
  '091': 'Cala Gonone / Кала-Гононе; Orosei / Орозеї; Ogliastra; Baunei: Cala Goloritzé;',
  '092': 'Cagliari: Poetto;',
  '095': 'Bosa / Боза; Tharros;',
  '111': `Villasimius / Віллазіміус; Costa Rei; Chia; Carloforte / Карлофорте: Isola di San Pietro; Sant'Antioco;
    Barumini: Su Nuraxi;`,
}

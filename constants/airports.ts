export type Airport = {
  /** Its IATA code. */
  code: string
  name: string
  provinceCode: string
  names: string[]
  /** Other provinces under which the calendar may file its strikes. */
  filedUnder?: string[]
  /** The province of the city that it is named after, where that is another. */
  cityProvinceCode?: string
  cargoOnly?: true
}

export const AIRPORTS: Airport[] = [
  {
    code: 'FCO',
    name: 'Rome Fiumicino',
    provinceCode: '058',
    names: ['Fiumicino', 'Roma Fiumicino', 'Leonardo da Vinci'],
  },
  {
    code: 'CIA',
    name: 'Rome Ciampino',
    provinceCode: '058',
    names: ['Ciampino', 'Roma Ciampino', 'G.B. Pastine'],
  },
  {
    code: 'MXP',
    name: 'Milan Malpensa',
    provinceCode: '012',
    names: ['Malpensa', 'Milano Malpensa', 'Silvio Berlusconi'],
    filedUnder: ['015'],
    cityProvinceCode: '015',
  },
  {
    code: 'LIN',
    name: 'Milan Linate',
    provinceCode: '015',
    names: ['Linate', 'Milano Linate', 'Enrico Forlanini'],
  },
  {
    code: 'BGY',
    name: 'Milan Bergamo',
    provinceCode: '016',
    names: ['Bergamo', 'Orio al Serio', 'Orio', 'Milano Bergamo', 'Il Caravaggio'],
    cityProvinceCode: '015',
  },
  {
    code: 'VCE',
    name: 'Venice Marco Polo',
    provinceCode: '027',
    names: ['Venezia', 'Venice', 'Marco Polo', 'Tessera'],
  },
  {
    code: 'TSF',
    name: 'Treviso',
    provinceCode: '026',
    names: ['Treviso', 'Venice Treviso', 'Antonio Canova', "Sant'Angelo"],
    cityProvinceCode: '027',
  },
  {
    code: 'VRN',
    name: 'Verona',
    provinceCode: '023',
    names: ['Verona', 'Villafranca', 'Valerio Catullo', 'Catullo'],
  },
  {
    code: 'TRS',
    name: 'Trieste',
    provinceCode: '031',
    names: ['Trieste', 'Ronchi dei Legionari', 'Ronchi', 'Friuli Venezia Giulia'],
    cityProvinceCode: '032',
  },
  { code: 'BZO', name: 'Bolzano', provinceCode: '021', names: ['Bolzano', 'Bozen', 'Dolomiti'] },
  {
    code: 'TRN',
    name: 'Turin',
    provinceCode: '001',
    names: ['Torino', 'Turin', 'Caselle', 'Sandro Pertini'],
  },
  { code: 'CUF', name: 'Cuneo', provinceCode: '004', names: ['Cuneo', 'Levaldigi'] },
  {
    code: 'GOA',
    name: 'Genoa',
    provinceCode: '010',
    names: ['Genova', 'Genoa', 'Cristoforo Colombo', 'Sestri Ponente'],
  },
  {
    code: 'BLQ',
    name: 'Bologna',
    provinceCode: '037',
    names: ['Bologna', 'Guglielmo Marconi', 'Borgo Panigale'],
  },
  { code: 'PMF', name: 'Parma', provinceCode: '034', names: ['Parma', 'Giuseppe Verdi'] },
  { code: 'FRL', name: 'Forlì', provinceCode: '040', names: ['Forlì', 'Forli', 'Luigi Ridolfi'] },
  { code: 'RMI', name: 'Rimini', provinceCode: '099', names: ['Rimini', 'Federico Fellini', 'Miramare'] },
  {
    code: 'FLR',
    name: 'Florence',
    provinceCode: '048',
    names: ['Firenze', 'Florence', 'Peretola', 'Amerigo Vespucci'],
  },
  { code: 'PSA', name: 'Pisa', provinceCode: '050', names: ['Pisa', 'Galileo Galilei', 'San Giusto'] },
  { code: 'EBA', name: 'Elba', provinceCode: '049', names: ['Elba', 'Marina di Campo'] },
  { code: 'AOI', name: 'Ancona', provinceCode: '042', names: ['Ancona', 'Falconara', 'Raffaello Sanzio'] },
  {
    code: 'PEG',
    name: 'Perugia',
    provinceCode: '054',
    names: ['Perugia', "San Francesco d'Assisi", "Sant'Egidio"],
  },
  {
    code: 'PSR',
    name: 'Pescara',
    provinceCode: '068',
    names: ['Pescara', "Aeroporto d'Abruzzo", 'Pasquale Liberi'],
  },
  { code: 'NAP', name: 'Naples', provinceCode: '063', names: ['Napoli', 'Naples', 'Capodichino'] },
  { code: 'QSR', name: 'Salerno', provinceCode: '065', names: ['Salerno', "Costa d'Amalfi", 'Pontecagnano'] },
  { code: 'BRI', name: 'Bari', provinceCode: '072', names: ['Bari', 'Palese', 'Karol Wojtyla'] },
  {
    code: 'BDS',
    name: 'Brindisi',
    provinceCode: '074',
    names: ['Brindisi', 'Aeroporto del Salento', 'Papola Casale'],
  },
  { code: 'FOG', name: 'Foggia', provinceCode: '071', names: ['Foggia', 'Gino Lisa'] },
  {
    code: 'SUF',
    name: 'Lamezia Terme',
    provinceCode: '079',
    names: ['Lamezia Terme', 'Lamezia', "Sant'Eufemia"],
  },
  {
    code: 'REG',
    name: 'Reggio Calabria',
    provinceCode: '080',
    names: ['Reggio Calabria', 'Reggio di Calabria', 'Tito Minniti', 'Aeroporto dello Stretto'],
  },
  { code: 'CRV', name: 'Crotone', provinceCode: '101', names: ['Crotone', "Sant'Anna", 'Pitagora'] },
  {
    code: 'CTA',
    name: 'Catania',
    provinceCode: '087',
    names: ['Catania', 'Fontanarossa', 'Vincenzo Bellini'],
  },
  {
    code: 'PMO',
    name: 'Palermo',
    provinceCode: '082',
    names: ['Palermo', 'Punta Raisi', 'Falcone Borsellino'],
  },
  { code: 'TPS', name: 'Trapani', provinceCode: '081', names: ['Trapani', 'Birgi', 'Vincenzo Florio'] },
  { code: 'CIY', name: 'Comiso', provinceCode: '088', names: ['Comiso', 'Pio La Torre'] },
  { code: 'PNL', name: 'Pantelleria', provinceCode: '081', names: ['Pantelleria'], filedUnder: ['082'] },
  { code: 'LMP', name: 'Lampedusa', provinceCode: '084', names: ['Lampedusa'], filedUnder: ['082'] },
  { code: 'CAG', name: 'Cagliari', provinceCode: '092', names: ['Cagliari', 'Elmas', 'Mario Mameli'] },
  { code: 'OLB', name: 'Olbia', provinceCode: '090', names: ['Olbia', 'Costa Smeralda'] },
  {
    code: 'AHO',
    name: 'Alghero',
    provinceCode: '090',
    names: ['Alghero', 'Fertilia', 'Riviera del Corallo'],
  },
  {
    code: 'VBS',
    name: 'Brescia Montichiari',
    provinceCode: '017',
    names: ['Brescia', 'Montichiari', "Gabriele D'Annunzio"],
    cargoOnly: true,
  },
]

export const airportWithCode = (code: string): Airport | undefined =>
  AIRPORTS.find((airport) => airport.code === code)

/** Where ENAV has an area control centre, whose strikes reach flights far away: Rome, Milan, Padua and Brindisi. */
export const CONTROL_CENTRE_PROVINCES = ['058', '015', '028', '074']

/** By province, the airports in common use beyond its own, or its region's where it has none. Model-compiled. */
export const AIRPORTS_NEAR: Record<string, string[]> = {
  '003': ['MXP'],
  '004': ['TRN'],
  '007': ['TRN', 'MXP'],
  '011': ['PSA'],
  '021': ['VRN'],
  '022': ['VRN'],
  '026': ['VCE'],
  '034': ['BLQ'],
  '040': ['BLQ'],
  '048': ['PSA'],
  '049': ['PSA'],
  '054': ['FCO'],
  '065': ['NAP'],
  '070': ['NAP'],
  '071': ['BRI'],
  '076': ['BRI', 'NAP'],
  '077': ['BRI'],
  '081': ['PMO'],
  '088': ['CTA'],
  '094': ['NAP'],
  '099': ['BLQ'],
  '101': ['SUF'],
  '103': ['MXP'],
}

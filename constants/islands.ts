/** Islands, with the provinces of the ports that their ferries leave from. */
export const ISLANDS: { name: string; provinceCodes: string[]; portProvinceCodes: string[] }[] = [
  {
    name: 'Sardinia',
    provinceCodes: ['090', '091', '092', '095', '111'],
    portProvinceCodes: ['009', '010', '049', '058', '063', '082'],
  },
  {
    name: 'Sicily',
    provinceCodes: ['081', '082', '083', '084', '085', '086', '087', '088', '089'],
    portProvinceCodes: ['010', '049', '058', '063', '065', '080', '092'],
  },
  { name: 'Elba and Capraia', provinceCodes: ['049'], portProvinceCodes: ['049'] },
  { name: 'Giglio and Giannutri', provinceCodes: ['053'], portProvinceCodes: ['053'] },
  { name: 'Ponza and Ventotene', provinceCodes: ['059'], portProvinceCodes: ['058', '059', '063'] },
  { name: 'Capri, Ischia and Procida', provinceCodes: ['063'], portProvinceCodes: ['063', '065'] },
  { name: 'Tremiti Islands', provinceCodes: ['071'], portProvinceCodes: ['070', '071'] },
  { name: 'Aeolian Islands', provinceCodes: ['083'], portProvinceCodes: ['063', '080', '082', '083'] },
  { name: 'Egadi Islands', provinceCodes: ['081'], portProvinceCodes: ['081'] },
  { name: 'Pantelleria', provinceCodes: ['081'], portProvinceCodes: ['081'] },
  { name: 'Ustica', provinceCodes: ['082'], portProvinceCodes: ['082'] },
  { name: 'Lampedusa and Linosa', provinceCodes: ['084'], portProvinceCodes: ['084'] },
  { name: 'La Maddalena', provinceCodes: ['090'], portProvinceCodes: ['090'] },
  { name: 'San Pietro (Carloforte)', provinceCodes: ['111'], portProvinceCodes: ['111'] },
]

/** Sicily and Sardinia. */
export const ISLAND_REGIONS = ['19', '20']

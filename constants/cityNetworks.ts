/** The operators of a main city's own network, by province, where other firms work there too. */
export const CITY_OPERATORS: Record<string, string[]> = {
  '001': ['gtt'],
  '015': ['atm-milano'],
  '016': ['atb-bergamo'],
  '017': ['metro-brescia', 'brescia-trasporti'],
  '027': ['actv'],
  '037': ['tper'],
  '058': ['atac'],
  '059': ['csc-latina'],
  '063': ['anm'],
  '065': ['busitalia-campania'],
  '072': ['amtab'],
  '073': ['kyma'],
  '075': ['sgm-lecce'],
  '082': ['amat-palermo'],
  '083': ['atm-messina'],
  '087': ['amts-catania', 'fce'],
  '090': ['atp-sassari'],
  '092': ['ctm'],
  '108': ['net', 'autoguidovie'],
}

/** Who runs a province's trams. Bergamo's operator is not in the table. */
export const TRAM_OPERATORS: Record<string, string> = {
  '001': 'gtt',
  '015': 'atm-milano',
  '027': 'actv',
  '028': 'busitalia-veneto',
  '032': 'trieste-trasporti',
  '048': 'gest',
  '058': 'atac',
  '063': 'anm',
  '082': 'amat-palermo',
  '083': 'atm-messina',
  '090': 'arst',
  '092': 'arst',
}

/** Provinces in which an operator runs nothing but a funicular. */
export const FUNICULAR_ONLY: Record<string, string> = { '013': 'atm-milano' }

/** The province whose boats are its everyday transport. */
export const VENICE = '027'

// Where boats make short crossings. All else is the open sea. Model-compiled.
type Water = {
  provinceCodes: string[]
  /** Its boats are local transport. */
  isLocal?: true
  /** Its boats only go from one province to the other. */
  linksTwo?: true
}

/** A lake goes by the word that names it in a company's name. */
const SHORT_CROSSINGS = {
  lagoon: { provinceCodes: ['027'], isLocal: true },
  como: { provinceCodes: ['013', '097'], isLocal: true },
  garda: { provinceCodes: ['017', '022', '023'], isLocal: true },
  maggiore: { provinceCodes: ['003', '012', '103'], isLocal: true },
  iseo: { provinceCodes: ['016', '017'], isLocal: true },
  trasimeno: { provinceCodes: ['054'], isLocal: true },
  liguria: { provinceCodes: ['010', '011'] },
  tuscany: { provinceCodes: ['049', '053'] },
  ponza: { provinceCodes: ['058', '059'] },
  naples: { provinceCodes: ['063'] },
  amalfi: { provinceCodes: ['065'] },
  naplesToAmalfi: { provinceCodes: ['063', '065'], linksTwo: true },
  tremiti: { provinceCodes: ['070', '071'] },
  trieste: { provinceCodes: ['030', '031', '032'] },
  strait: { provinceCodes: ['080', '083'], linksTwo: true },
  sicily: { provinceCodes: ['081', '082', '083', '084'] },
  sardinia: { provinceCodes: ['090', '111'] },
} satisfies Record<string, Water>

export type ShortCrossing = keyof typeof SHORT_CROSSINGS
export type Waters = ShortCrossing | 'openSea'

export const WATERS: Record<ShortCrossing, Water> = SHORT_CROSSINGS

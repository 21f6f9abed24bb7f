// What a trip's company field says about the kind of service. Today reads these, so they stay apart from the names.

export const NIGHT_TRAIN = /nott|night|nuit|nacht|sleeper|нічн|\b(?:icn|nj|en)(?![a-z])/i

/** Services that their operator's usual windows do not cover. */
export const WITHOUT_WINDOWS = /marconi|people ?mover/i

/** A category of regional train, with no word of Trenitalia. */
export const BARE_CATEGORY =
  /^(?!.*(?:trenitalia|треніталія|\bfs\b)).*(?:regio|регіо|passante|suburbano|metropolitano|\b(?:re?g?v?|met)(?![a-z]))/i

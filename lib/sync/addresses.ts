const PROVIDER = 'https://raw.githubusercontent.com/ondata/liberiamoli-tutti/main/scioperi/data'

export const CALENDAR_URL = process.env.EXPO_PUBLIC_FEED_URL || `${PROVIDER}/cgsse/cgsse_data.jsonl`

/** A build that takes its calendar from elsewhere contacts nothing that it was not given. */
export const REGISTER_URL =
  process.env.EXPO_PUBLIC_REGISTER_URL ||
  (process.env.EXPO_PUBLIC_FEED_URL ? undefined : `${PROVIDER}/mit/mit_data.jsonl`)

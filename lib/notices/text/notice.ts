// What a text is read against, and what is noted while it is read.
import type { Days } from '@/lib/strikes/hours'
import type { Span } from '@/lib/strikes/model'
import type { NoticeArea } from '../places'
import type { Trade } from '../trade'
import type { RuleStep, Token } from './tokens'

export type Notice = {
  trade: Trade
  area: NoticeArea
  days: Days
  /** What each rule made of the text. */
  steps: RuleStep[]
  /** The runs of words that were not understood, and so narrowed nothing. */
  unread: Token[][]
  /** The windows that the text states, with their words. Other clauses may yet overrule them. */
  windows: { words: Token[]; spans: Span[] }[]
}

export const isGeneralNotice = ({ trade }: Notice): boolean => trade.sector === 'general'

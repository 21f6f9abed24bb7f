// Statements become the services of a strike, each with its modes and its schedule.
import { MODES, type Mode } from '@/constants/modes'
import { operatorsWithIds } from '@/constants/operators'
import { common, intersects, unique, without } from '@/lib/lists'
import { holdsProvince } from '@/lib/strikes/area'
import type { Service } from '@/lib/strikes/model'
import { province } from '../../places'
import { METRO_PROVINCES, uncovered } from './coverage'
import { isPlainlyLimited } from './limits'
import { isGeneralNotice, type Notice } from '../notice'
import type { Plans, Planned } from '../hours'
import { scheduleOf, type HoursPlan } from '../hours/schedule'
import type { HoursStatement } from '../subjects/statements'
import { EVERYONE, isWide, type ClauseSubject } from '../subjects'
import { modesMeant, namesPlaceOrCompany, placesIn } from '../subjects/targets'
import { has, isComma, isStop, meaningsOf, splitAt, type Token } from '../tokens'

/** The company's modes, and those that its text gives hours of their own. */
export function modesWithText({ trade }: Notice, statements: HoursStatement[]): Mode[] {
  const added = statements
    .flatMap(({ subject }) => subject.modeWords)
    .filter((entry) => !entry.vague && !intersects(entry.modes, trade.modes))
  return added.length > 0 ? unique([...trade.modes, ...added.flatMap((entry) => entry.modes)]) : trade.modes
}

/** The types of passenger transport that some words list among those on strike. */
export function modesOnStrike(runs: Token[][]): Mode[] {
  const items = runs
    .flatMap((words) => splitAt(words, isStop))
    .filter((sentence) => !has(sentence, 'guarantee', 'joiner'))
    .flatMap((sentence) => splitAt(sentence, (word) => isComma(word) || word.kind === 'for'))
  const entries = items.flatMap((item) =>
    meaningsOf(item, 'mode')
      .map(({ entry }) => entry)
      .filter((entry) => !entry.partial && !(entry.vague && has(item, 'unknown', 'otherTrade'))),
  )
  return common([...MODES], modesMeant(entries))
}

/** Keeps those of `modes` that a clue names, unless that leaves none. */
function narrowed(modes: Mode[], clue: Mode[]): Mode[] {
  const kept = common(modes, clue)
  return kept.length > 0 ? kept : modes
}

function modesOf(subject: ClauseSubject, modes: Mode[], { trade }: Notice, tramIsNamed: boolean): Mode[] {
  // An unknown operator's trams are a guess, which goes with its buses.
  const guessesTram =
    trade.operatorIds.length === 0 && !trade.sectorWide && !tramIsNamed && subject.modes.includes('bus')
  const said: Mode[] = guessesTram ? [...subject.modes, 'tram'] : subject.modes
  const operated = operatorsWithIds(subject.operatorIds).flatMap((operator) => operator.modes)
  const named = narrowed(narrowed(modes, intersects(said, modes) ? said : trade.modes), operated)
  const hasMetro = METRO_PROVINCES.some((code) => holdsProvince(subject, code))
  return hasMetro ? named : narrowed(named, without(named, ['metro']))
}

const singlesOutModes = (subject: ClauseSubject) =>
  subject.isExact && subject.modes.length > 0 && !namesPlaceOrCompany(subject) && !subject.network

type Draft = Planned & { modes: Mode[] }

/** A mode that a later clause singles out leaves the earlier ones. */
function draftsOf(parts: Planned[], modes: Mode[], notice: Notice): Draft[] {
  const tramIsNamed = parts.some(({ subject }) =>
    subject.modeWords.some((entry) => entry.modes.join() === 'tram'),
  )
  const drafts = parts
    .filter(
      ({ subject }) =>
        subject.modes.length === 0 ||
        intersects(subject.modes, modes) ||
        !intersects(subject.modes, notice.trade.modes),
    )
    .map((part) => ({ ...part, modes: modesOf(part.subject, modes, notice, tramIsNamed) }))
  return drafts.map((draft, at) => {
    // In a general strike, a trade that is not known is none of the modes with a clause of their own.
    const others =
      isGeneralNotice(notice) && draft.subject.isUnread && isWide(draft.subject)
        ? drafts
        : drafts.slice(at + 1)
    const taken = others.flatMap((other) => (singlesOutModes(other.subject) ? other.modes : []))
    const isListed = (mode: Mode) => draft.subject.modeWords.some((entry) => entry.modes.join() === mode)
    return {
      ...draft,
      modes: narrowed(
        draft.modes,
        draft.modes.filter((mode) => !taken.includes(mode) || isListed(mode)),
      ),
    }
  })
}

function serviceOf(subject: ClauseSubject, modes: Mode[], plan: HoursPlan, notice: Notice): Service {
  const { label, network, operatorIds, lineIds } = subject
  const { spans, windows, isDoubtful } = scheduleOf(plan, notice.days)
  const takesUsualWindows = windows.length === 0 && !isDoubtful
  return {
    label,
    network,
    modes,
    operatorIds,
    lineIds,
    ...placesIn(subject),
    spans,
    windows,
    takesUsualWindows,
  }
}

/** The rest of the strike: everywhere, or where a company's notice names some of its provinces, in the others. */
function restOf(
  drafts: Draft[],
  modes: Mode[],
  { hasMain }: Plans,
  notice: Notice,
): { subject: ClauseSubject; modes: Mode[] } {
  // In a list by mode, a subject that was widened out of doubt speaks only for the modes that it names.
  const kept = drafts.some(({ subject }) => singlesOutModes(subject)) ? common<Mode> : narrowed
  const parts = drafts
    .filter(({ subject }) => subject.isExact || !hasMain)
    .map(({ subject, modes: own }) => ({
      ...subject,
      modes: isWide(subject) && !subject.isExact ? kept(own, modesMeant(subject.modeWords)) : own,
    }))
  const gaps = modes
    .map((mode) => ({ mode, left: uncovered(mode, parts, hasMain, notice) }))
    .filter(({ left }) => left)
  const isByPlace = !hasMain && gaps.every(({ left }) => left !== true)
  const provinceCodes = isByPlace ? unique(gaps.flatMap(({ left }) => left as string[])) : []
  const regionCodes = unique(provinceCodes.map((code) => province(code).regionCode))
  return { subject: { ...EVERYONE, regionCodes, provinceCodes }, modes: gaps.map(({ mode }) => mode) }
}

export function readServices(
  plans: Plans,
  modes: Mode[],
  mentionsOthers: boolean,
  notice: Notice,
): Service[] {
  if (modes.length === 0) return []
  const drafts = draftsOf(plans.parts, modes, notice)
  const services = drafts.map(({ subject, modes: own, plan }) => serviceOf(subject, own, plan, notice))
  if (drafts.length === 0) return [serviceOf(EVERYONE, modes, plans.rest, notice)]
  const subjects = drafts.map(({ subject }) => subject)
  const isLimited = !plans.speaksOfAll && isPlainlyLimited(subjects, notice)
  if (isLimited && !mentionsOthers && subjects.every(({ isUnread }) => !isUnread)) return services
  const rest = restOf(drafts, modes, plans, notice)
  if (rest.modes.length === 0) return services
  // Hours that come before their only subject are the notice's general ones. So are those of a limit that is not understood.
  const [only] = drafts
  const areGeneral =
    drafts.length === 1 &&
    !plans.hasMain &&
    !plans.speaksOfAll &&
    (isLimited || (!only!.leads && !notice.trade.sectorWide))
  const plan = areGeneral ? only!.plan : plans.rest
  return [serviceOf(rest.subject, rest.modes, plan, notice), ...services]
}

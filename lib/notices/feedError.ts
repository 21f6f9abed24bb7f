const FEED_FAULTS = {
  empty: 'the file is empty',
  tooLarge: 'the file is over 32 MB',
  notJson: 'the file is not JSON',
  changedShape: 'the shape of the file has changed',
  invalidRows: 'more than 5% of the rows are invalid',
  invalidRecords: 'a record is not a valid strike',
}
type FeedFault = keyof typeof FEED_FAULTS

export const MAX_FEED_BYTES = 32 * 1024 * 1024

/** The reason for which a whole download is refused. */
export class FeedError extends Error {
  readonly fault: FeedFault

  constructor(fault: FeedFault, detail?: string) {
    super(detail ? `${FEED_FAULTS[fault]} (${detail})` : FEED_FAULTS[fault])
    this.fault = fault
  }
}

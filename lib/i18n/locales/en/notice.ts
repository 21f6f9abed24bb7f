export const notice = {
  notice: {
    title: 'Official notice',
    loading: 'Loading the notice',
    failed: 'The notice could not be loaded.',
  },
}

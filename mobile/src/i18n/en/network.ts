export const network = {
  offline: 'Offline – updated {{time}}',
  retrying: 'Trying…',
  updated: 'Updated {{time}}',
  stale: 'Out of date',
  failedMessage: 'Check your connection and try again.',
  loadMoreFailed: 'The rest didn’t load.',
  withdrawn: {
    title: 'No longer available',
    message: 'This has been removed since it was published.',
  },
  unavailable: {
    title: 'Data not available',
    message: 'We aren’t receiving this information at the moment.',
  },
  storageWriteFailed: 'Your change couldn’t be saved. Free up some space on your phone.',
} as const;

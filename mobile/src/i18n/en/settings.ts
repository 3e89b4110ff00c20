export const settings = {
  title: 'Settings',
  sections: {
    alerts: 'Alerts',
    events: 'New events',
    display: 'Display',
    data: 'Your data',
    about: 'About',
  },
  toggles: {
    breaking: { title: 'Breaking news', subtitle: 'Only the biggest stories' },
    quakes: { title: 'Earthquakes', subtitle: 'Above magnitude 4' },
    cruise: { title: 'Cruise arrivals', subtitle: 'When a ship is due in port' },
    topBeach: { title: 'Top beach', subtitle: 'When the No. 1 changes' },
  },
  syncFailed: {
    title: 'Your alert choices aren’t active yet',
    message: 'They’re saved on this phone, and we’ll keep trying to send them.',
  },
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', system: 'Automatic', en: 'English', el: 'Ελληνικά' },
  storageNote: {
    title: 'No account, no tracking',
    message:
      'Saved articles, reminders and settings are stored only on this phone. If you turn on alerts, our server keeps an anonymous notification token and the alerts you chose, until you turn them all off.',
  },
  cache: {
    title: 'Clear cache',
    subtitle: 'Keeps what you’ve saved',
    kilobytes: '{{size}} KB',
    megabytes: '{{size}} MB',
    succeeded: 'Cache cleared',
    failed: 'The cache couldn’t be cleared. Please try again.',
  },
  erase: {
    title: 'Erase all my data',
    confirmTitle: 'Erase all your data?',
    confirmMessage:
      'This deletes your saved articles, reminders and settings, and turns off every alert. It can’t be undone.',
    confirm: 'Erase everything',
    succeeded: 'Your data was erased from this phone',
    failed: 'Some data couldn’t be erased. Please try again.',
  },
  deletionPending: {
    title: 'Alerts aren’t fully off yet',
    message:
      'We couldn’t reach our server. Your notification token will be deleted as soon as Fanari is open and connected.',
  },
  version: 'Version',
  credits: {
    title: 'Credits',
    tagline: '{{island}} in your pocket',
    version: 'Version {{version}}',
    notices: 'Licence notices',
    sections: { map: 'Map', design: 'Type and icons', software: 'Open-source software' },
  },
} as const;

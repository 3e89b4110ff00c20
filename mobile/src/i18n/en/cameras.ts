export const cameras = {
  title: 'Cameras',
  status: { live: 'Live', offline: 'Offline', needsConnection: 'Needs connection' },
  connecting: 'Connecting…',
  streamLabel: 'Live view of {{name}}',
  mute: 'Turn sound off',
  unmute: 'Turn sound on',
  rotateToLandscape: 'Rotate to landscape',
  rotateToPortrait: 'Rotate to portrait',
  moreCameras: 'More cameras',
  loadFailed: 'Cameras didn’t load',
  needsConnectionMessage: 'The picture starts by itself once you’re back online.',
  offline: {
    title: 'Camera offline',
    message: 'It isn’t sending a picture right now. Please try again in a little while.',
  },
  empty: {
    title: 'No cameras yet',
    message: 'Live views from around the island will appear here.',
  },
  unlisted: { title: 'This camera is no longer listed', action: 'See all cameras' },
} as const;

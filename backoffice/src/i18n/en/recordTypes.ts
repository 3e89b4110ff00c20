export const recordTypes = {
  articles: {
    title: 'Articles',
    create: 'New article',
    description: 'The news feed. Open an article to promote it, hide it or mark it as breaking.',
  },
  events: {
    title: 'Events',
    create: 'New event',
    description: 'Concerts, theatre, festivals and sport, with upcoming events first.',
  },
  flights: {
    title: 'Flights',
    create: 'New flight',
    description: 'Arrivals at the airport, in island time.',
  },
  quakes: {
    title: 'Earthquakes',
    create: 'New earthquake',
    description: 'Earthquakes in the island’s region, in island time.',
  },
  yachts: {
    title: 'Superyachts',
    create: 'New yacht',
    description: 'The app shows a yacht for 24 hours after it was last seen.',
  },
  'cruise-calls': {
    title: 'Cruise calls',
    create: 'New cruise call',
    description: 'Ships calling at the port, in island time.',
  },
  beaches: {
    title: 'Beach catalogue',
    create: 'New beach',
    description: 'The beaches that the Top 10 is chosen from.',
  },
  'beach-ranks': {
    title: 'Top 10 archive',
    create: 'New ranking',
    description: 'Every published rank, day by day.',
  },
  cameras: {
    title: 'Cameras',
    create: 'New camera',
    description: 'Live views. Each stream is checked twice a minute.',
  },
  'daily-info': {
    title: 'Words and name days',
    create: 'New day',
    description: 'One dialect word and the name days for each date.',
  },
  weather: {
    title: 'Weather',
    create: 'New weather report',
    description: 'Each day’s conditions and forecast.',
  },
  'radio-station': {
    title: 'Station',
    create: 'Set up the station',
    description: 'The station’s name, logo and live stream.',
  },
  'radio-shows': {
    title: 'Radio schedule',
    create: 'New show',
    description: 'The weekly programme. A show that ends before it starts runs past midnight.',
  },
  'now-playing': {
    title: 'Now playing',
    create: 'Set what is playing',
    description: 'What the radio screen says is on air.',
  },
  'podcast-episodes': {
    title: 'Podcasts',
    create: 'New episode',
    description: 'Episodes with the same show title form one podcast.',
  },
};

import { alerts } from './alerts';
import { beaches } from './beaches';
import { cameras } from './cameras';
import { common } from './common';
import { events } from './events';
import { home } from './home';
import { live } from './live';
import { network } from './network';
import { news } from './news';
import { radio } from './radio';
import { search } from './search';
import { settings } from './settings';
import { time } from './time';
import { today } from './today';

export const en = {
  alerts,
  beaches,
  cameras,
  common,
  events,
  home,
  live,
  network,
  news,
  radio,
  search,
  settings,
  time,
  today,
};

import type { en } from '../en';
import * as account from './account';
import * as common from './common';
import * as errors from './errors';
import * as fields from './fields';
import * as newsroom from './newsroom';
import * as recordTypes from './recordTypes';
import * as records from './records';
import * as sheets from './sheets';
import * as sources from './sources';

export const el: typeof en = {
  ...account,
  ...common,
  ...errors,
  ...fields,
  ...newsroom,
  ...recordTypes,
  ...records,
  ...sheets,
  ...sources,
};

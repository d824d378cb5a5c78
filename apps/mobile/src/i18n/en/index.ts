import { athletes } from './athletes';
import { auth } from './auth';
import { charts } from './charts';
import { common } from './common';
import { csvExport } from './csvExport';
import { history } from './history';
import { live } from './live';
import { mat } from './mat';
import { metrics } from './metrics';
import { protocols } from './protocols';
import { recovery } from './recovery';
import { rosters } from './rosters';
import { settings } from './settings';
import { setup } from './setup';
import { targets } from './targets';

export const en = {
  athletes,
  auth,
  charts,
  common,
  csvExport,
  history,
  live,
  mat,
  metrics,
  protocols,
  recovery,
  rosters,
  settings,
  setup,
  targets,
} as const;

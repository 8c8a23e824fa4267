import { about } from './about';
import { account } from './account';
import { ads } from './ads';
import { alerts } from './alerts';
import { common } from './common';
import { finds } from './finds';
import { friends } from './friends';
import { identify } from './identify';
import { layers } from './layers';
import { map } from './map';
import { search } from './search';
import { species } from './species';
import { spots } from './spots';
import { subscription } from './subscription';

export const en = {
  about,
  account,
  ads,
  alerts,
  common,
  finds,
  friends,
  identify,
  layers,
  map,
  search,
  species,
  spots,
  subscription,
};

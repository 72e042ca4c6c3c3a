import { version } from '../../package.json';

export const APP_NAME = 'Hoverline';
export const APP_VERSION = version;

export const DISCLAIMER =
  'Results are for general information only. Hoverline is not approved by Airbus Helicopters or any ' +
  'aviation authority and does not replace the flight manual. The pilot in command remains ' +
  'responsible for every flight, and the maker of Hoverline accepts no liability.';

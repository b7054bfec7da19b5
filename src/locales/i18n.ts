import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import billing from './en/billing.json';
import common from './en/common.json';
import dmx from './en/dmx.json';
import effects from './en/effects.json';
import launcher from './en/launcher.json';
import library from './en/library.json';
import midi from './en/midi.json';
import modulation from './en/modulation.json';
import network from './en/network.json';
import output from './en/output.json';
import performance from './en/performance.json';
import playables from './en/playables.json';
import recordings from './en/recordings.json';
import settings from './en/settings.json';
import show from './en/show.json';
import slideshow from './en/slideshow.json';
import storage from './en/storage.json';
import tempo from './en/tempo.json';

const en = {
  billing,
  common,
  dmx,
  effects,
  launcher,
  library,
  midi,
  modulation,
  network,
  output,
  performance,
  playables,
  recordings,
  settings,
  show,
  slideshow,
  storage,
  tempo,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // Strings are shown in <Text>, which never interprets markup.
  interpolation: { escapeValue: false },
});

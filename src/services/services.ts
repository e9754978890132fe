import type { Clock } from './clock';
import type { Display } from './display';
import type { Lifecycle } from './lifecycle';
import type { Sheets } from './sheets';
import type { Speech } from './speech';
import type { KeyValueStorage } from './storage';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services {
  clock: Clock;
  display: Display;
  lifecycle: Lifecycle;
  sheets: Sheets;
  speech: Speech;
  storage: KeyValueStorage;
}

import type { Accessibility } from './accessibility';
import type { Alerts } from './alerts';
import type { BackupFiles } from './backupFiles';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { Display } from './display';
import type { Haptics } from './haptics';
import type { Ids } from './ids';
import type { KeepAwake } from './keepAwake';
import type { Lifecycle } from './lifecycle';
import type { Notifications } from './notifications';
import type { Sharing } from './sharing';
import type { Sheets } from './sheets';
import type { Speech } from './speech';
import type { KeyValueStorage } from './storage';
import type { Widgets } from './widgets';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services {
  accessibility: Accessibility;
  alerts: Alerts;
  backupFiles: BackupFiles;
  clock: Clock;
  crashReporter: CrashReporter;
  display: Display;
  haptics: Haptics;
  ids: Ids;
  keepAwake: KeepAwake;
  lifecycle: Lifecycle;
  notifications: Notifications;
  sharing: Sharing;
  sheets: Sheets;
  speech: Speech;
  storage: KeyValueStorage;
  widgets: Widgets;
}

import type { AxiosAdapter } from 'axios';

import type { Appearance } from './appearance';
import type { BackgroundTask } from './backgroundTask';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DatePicker } from './datePicker';
import type { DocumentPicker } from './documentPicker';
import type { Entitlements } from './entitlements';
import type { FileSharing } from './fileSharing';
import type { Haptics } from './haptics';
import type { Health } from './health';
import type { KeepAwake } from './keepAwake';
import type { LockScreen } from './lockScreen';
import type { LoopView } from './loopView';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type { SecureStore } from './secureStore';
import type { SocketTransport } from './socket';
import type { Speech } from './speech';
import type { SpeechRecognition } from './speechRecognition';
import type { KeyValueStorage } from './storage';
import type { Watch } from './watch';

/** Everything the app needs from the device. Each entry point supplies its own implementations. */
export interface Adapters {
  apiBaseUrl: string;
  appearance: Appearance;
  backgroundTask: BackgroundTask;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  DatePicker: DatePicker;
  documentPicker: DocumentPicker;
  entitlements: Entitlements;
  fileSharing: FileSharing;
  haptics: Haptics;
  health: Health;
  /** Sends every API request; passed to axios as its `adapter` option. */
  httpTransport: AxiosAdapter;
  keepAwake: KeepAwake;
  lockScreen: LockScreen;
  LoopView: LoopView;
  notifications: Notifications;
  photos: Photos;
  secureStore: SecureStore;
  socketTransport: SocketTransport;
  speech: Speech;
  speechRecognition: SpeechRecognition;
  storage: KeyValueStorage;
  watch: Watch;
}

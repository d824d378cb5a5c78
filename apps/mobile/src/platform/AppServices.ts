import type { Clipboard } from './clipboard/Clipboard';
import type { Clock } from './clock/Clock';
import type { Connectivity } from './connectivity/Connectivity';
import type { DatePicker } from './date-picker/DatePicker';
import type { Haptics } from './haptics/Haptics';
import type { KeepAwake } from './keep-awake/KeepAwake';
import type { MatClient } from './mat/MatClient';
import type { CsvSharing } from './sharing/CsvSharing';
import type { SoundPlayer } from './sound/SoundPlayer';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { SystemSettings } from './system-settings/SystemSettings';
import type { TokenStorage } from './tokens/TokenStorage';

/** Every device capability that the app uses. The entry point builds it and passes it to `App`. */
export type AppServices = {
  apiBaseUrl: string;
  matClient: MatClient;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  clock: Clock;
  generateId: () => string;
  csvSharing: CsvSharing;
  soundPlayer: SoundPlayer;
  haptics: Haptics;
  keepAwake: KeepAwake;
  systemSettings: SystemSettings;
  clipboard: Clipboard;
  DatePicker: DatePicker;
};

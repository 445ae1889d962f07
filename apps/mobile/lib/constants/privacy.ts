import {
  CHECK_IN_INTERVAL_S,
  DAY_MS,
  FIX_RETENTION_MS,
  LOST_FIX_INTERVAL_S,
  MOVEMENT_M,
  type ActivationMode,
  type LocationAccess,
} from '@fdm/contract';
import {
  CrosshairIcon,
  DeviceMobileIcon,
  EyeIcon,
  MapPinIcon,
  SirenIcon,
  SquaresFourIcon,
  type Icon,
} from '@/lib/theme/icons';
import type { Look } from './devices';

export interface DataType {
  name: string;
  icon: Icon;
  summary: string;
  detail: string;
  kept: string;
  /** Collected in this mode alone. */
  onlyIn?: ActivationMode;
}

const EVERY = `every ${CHECK_IN_INTERVAL_S / 60} minutes`;

export const DATA_TYPES: readonly DataType[] = [
  {
    name: 'Location',
    icon: MapPinIcon,
    summary: `About ${EVERY}, also with the app closed`,
    detail: `Where this phone is, how accurately, and when. It is read about ${EVERY} and after each ${MOVEMENT_M} m of movement, also with the app closed and outside working hours. A phone marked lost reports every ${LOST_FIX_INTERVAL_S / 60} minutes.`,
    kept: `${FIX_RETENTION_MS / DAY_MS} days`,
  },
  {
    name: 'Installed apps',
    icon: SquaresFourIcon,
    summary: 'Names and versions, once a day',
    detail:
      'The name, package, version and install date of each app, daily and when a fleet manager asks. Never what is in an app, or how you use it. Fully managed phones only.',
    kept: 'Until the next list replaces it',
    onlyIn: 'fully_managed',
  },
  {
    name: 'Device info',
    icon: DeviceMobileIcon,
    summary: 'Model, Android version, battery and settings',
    detail:
      'The model, Android and app versions, mobile number, battery level, whether a screen lock is set and which rights this app has. Commands sent to the phone are recorded with it.',
    kept: 'Permanently',
  },
];

export function isCollected({ onlyIn }: DataType, mode: ActivationMode): boolean {
  return onlyIn === undefined || onlyIn === mode;
}

export const ACCESS_LOOKS: Record<LocationAccess['kind'], Look> = {
  viewed: { label: 'Viewed the location', icon: EyeIcon, tone: 'info' },
  requested: { label: 'Asked for the location', icon: CrosshairIcon, tone: 'brand' },
  marked_lost: { label: 'Marked the phone lost', icon: SirenIcon, tone: 'danger' },
};

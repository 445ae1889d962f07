import type { Right } from '@fdm/agent';
import {
  BatteryChargingIcon,
  BellRingingIcon,
  CrosshairIcon,
  MapPinIcon,
  MapTrifoldIcon,
  NavigationArrowIcon,
  PasswordIcon,
  ShieldCheckIcon,
  StackIcon,
  type Icon,
} from '@/lib/theme/icons';

interface RightWording {
  icon: Icon;
  name: string;
  title: string;
  /** Shown before Android asks. */
  why: string;
  /** What to choose in Android's prompt. */
  choose: string;
  /** Where it is in Settings, for when Android will not ask again. */
  inSettings: string;
  without: string;
  /** Android will not offer this right until that one is granted. */
  needs?: Right;
}

// Google Play requires this notice before a location prompt: the data, its use with the app closed, and why.
const LOCATION_DISCLOSURE =
  'This app collects location data so that your fleet manager can find this phone if it is lost or stolen, even when the app is closed or not in use.';

export const RIGHTS: Record<Right, RightWording> = {
  admin: {
    icon: ShieldCheckIcon,
    name: 'Device admin',
    title: 'Turn on device admin',
    why: 'Device admin lets your fleet manager lock this phone if it is lost or stolen, and erase it where Android allows. Your company requires it.',
    choose: 'On the next screen, choose “Activate”.',
    inSettings: 'In Settings, open “Device admin apps” and turn this app on.',
    without: 'This phone cannot be locked remotely, and is not compliant.',
  },
  location: {
    icon: MapPinIcon,
    name: 'Location',
    title: 'Allow location',
    why: LOCATION_DISCLOSURE,
    choose: 'When Android asks, allow precise location while using the app.',
    inSettings: 'In Settings, open “Permissions”, then “Location”, and allow it all the time.',
    without: 'This phone cannot be found if it is lost.',
  },
  preciseLocation: {
    icon: CrosshairIcon,
    name: 'Precise location',
    title: 'Use precise location',
    why: 'Only approximate location is allowed. It can be kilometres out, which is too rough to find a phone by.',
    choose: 'When Android asks, choose “Change to precise location”.',
    inSettings: 'In Settings, open “Permissions”, then “Location”, and turn on “Use precise location”.',
    without: 'Your fleet manager cannot tell where this phone is.',
    needs: 'location',
  },
  backgroundLocation: {
    icon: MapTrifoldIcon,
    name: 'Background location',
    title: 'Allow location all the time',
    why: LOCATION_DISCLOSURE,
    choose: 'On the next screen, choose “Allow all the time”.',
    inSettings: 'In Settings, open “Permissions”, then “Location”, and choose “Allow all the time”.',
    without: 'This phone cannot be found while the app is closed.',
    needs: 'location',
  },
  locationSwitch: {
    icon: NavigationArrowIcon,
    name: 'Location switch',
    title: 'Switch location on',
    why: 'Location is switched off for the whole phone, so no app can tell where it is.',
    choose: 'On the next screen, turn on “Use location”.',
    inSettings: 'In Settings, open “Location” and turn on “Use location”.',
    without: 'This phone cannot be found if it is lost.',
  },
  notifications: {
    icon: BellRingingIcon,
    name: 'Notifications',
    title: 'Allow notifications',
    why: 'You are told each time your fleet manager locates, rings or locks this phone, or sends you a message.',
    choose: 'When Android asks, choose “Allow”.',
    inSettings: 'In Settings, open “Notifications” and turn them on.',
    without: 'You may miss messages, and commands may reach this phone late.',
  },
  battery: {
    icon: BatteryChargingIcon,
    name: 'Background running',
    title: 'Let the app run in the background',
    why: 'The app wakes briefly about every 15 minutes to check in. Battery saving can hold it back for hours.',
    choose: 'When Android asks, choose “Allow”.',
    inSettings: 'In Settings, open “Battery” and choose “Unrestricted”.',
    without: 'Check-ins and locations may be hours late.',
  },
  overlay: {
    icon: StackIcon,
    name: 'Display over other apps',
    title: 'Allow the lock message',
    why: 'If this phone is locked remotely, a message on the screen tells whoever finds it how to return it. Nothing else is shown over your apps.',
    choose: 'On the next screen, turn on “Allow display over other apps”.',
    inSettings: 'In Settings, turn on “Allow display over other apps”.',
    without: 'A lock message cannot fill the screen.',
  },
  screenLock: {
    icon: PasswordIcon,
    name: 'Screen lock',
    title: 'Set a screen lock',
    why: 'A remote lock relies on your PIN, pattern or password. Your company never sees it.',
    choose: 'On the next screen, choose a PIN, pattern or password.',
    inSettings: 'In Settings, open “Screen lock” and choose a PIN, pattern or password.',
    without: 'Anyone who picks up this phone can open it.',
  },
};

/** Without any one of these, the phone sends no location while the app is closed. */
export const LOCATION_RIGHTS: readonly Right[] = ['location', 'backgroundLocation', 'locationSwitch'];

/** The missing rights that Android would offer now. */
export function askable(missing: readonly Right[]): Right[] {
  return missing.filter((right) => !missing.some((other) => other === RIGHTS[right].needs));
}

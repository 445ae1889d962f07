export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
export const CODE_LIFETIME_MS = DAY_MS;
export const CODE_MAX_WRONG_TRIES = 5;

export const CHECK_IN_INTERVAL_S = 15 * 60;
export const LOST_FIX_INTERVAL_S = 2 * 60;
export const MOVEMENT_M = 200;
export const SILENCE_LIMIT_MS = DAY_MS;

export const MAX_FIX_BATCH = 500;
export const POSITION_ACCURACY_M = 500;
export const FIX_RETENTION_MS = 30 * DAY_MS;
export const FIX_FUTURE_SLACK_MS = 5 * MINUTE_MS;

export const COMMAND_LIFETIME_MS = 7 * DAY_MS;
/** An erased phone cannot report, so this much silence after `executing` counts as done. */
export const ERASE_SILENCE_MS = 60 * SECOND_MS;
export const MAX_MESSAGE_CHARS = 200;
/** Under the 60 s after which common proxies drop a quiet request. */
export const MAX_WAIT_S = 50;

export const MAX_LABEL_CHARS = 120;
export const MAX_INVENTORY_APPS = 5000;
export const MIN_PASSWORD_CHARS = 10;

export const ANDROID_PACKAGE_PATTERN = /^[a-z]\w*(\.[a-z]\w*)+$/i;
export const DEFAULT_ANDROID_PACKAGE = 'app.fleetdevice.agent';
/** Set-up QR codes and provisioned phones hold this name, so it can never change. */
export const ADMIN_RECEIVER_CLASS = 'app.fleetdevice.control.AdminReceiver';

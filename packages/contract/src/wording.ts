/** Sentences that the server, the agent and the screens must spell alike. */
export const WORDING = {
  adminNotActive: 'Device admin not active',
  cannotErase: 'A device admin app cannot erase the phone from Android 14, or from a secondary user',
  locationDisabled: 'Location disabled by user',
  noScreenLock: 'No screen lock set',
  notAvailable: 'Not available',
} as const;

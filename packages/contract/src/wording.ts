/** Sentences that the server, the agent and the screens must spell alike. */
export const WORDING = {
  adminNotActive: 'Device admin not active',
  cannotErase:
    'A user-owned phone cannot be erased on Android 14 or later, or when enrolled by a secondary user',
  locationDisabled: 'Location disabled by user',
  noScreenLock: 'No screen lock set',
  notAvailable: 'Not available',
  noReason: 'The phone gave no reason',
} as const;

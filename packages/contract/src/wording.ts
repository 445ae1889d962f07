/** Sentences that the server, the agent and the screens must spell alike. */
export const WORDING = {
  adminNotActive: 'Device admin not active',
  locationDisabled: 'Location disabled by user',
  noScreenLock: 'No screen lock set',
  notAvailable: 'Not available',
} as const;

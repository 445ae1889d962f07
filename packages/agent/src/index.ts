export { createAgent } from './agent.ts';
export { callRoute } from './http.ts';
export type * from './ports.ts';
export type * from './types.ts';

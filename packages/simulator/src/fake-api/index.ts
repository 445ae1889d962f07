export { FakeApi, type Trouble } from './fake-api.ts';
export { matchRoute } from './router.ts';

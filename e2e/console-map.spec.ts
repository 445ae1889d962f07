import type { Route } from '@playwright/test';
import { openStage } from '../apps/server/src/demo/stage.ts';
import { expect, test as base } from './console-support.ts';

/** A server with a map key. The browser's request for Google's script is answered here, and goes no further. */
const test = base.extend({
  stage: [
    async ({}, use) => {
      const { FDM_CONSOLE_DIR } = process.env;
      const stage = await openStage({ PORT: '0', FDM_CONSOLE_DIR, FDM_WEB_MAPS_KEY: 'test-key' }, Date.now());
      await use(stage);
      await stage.close();
    },
    { scope: 'worker' },
  ],
});

/** Enough of Google's script to note what is put on the map. It shows nothing of how the real one behaves. */
function standIn(then: string): string {
  return `{
    const drawn = (window.drawn = {});
    const shape = (name) => class {
      constructor(first, options = first) {
        drawn[name] = { ...options };
        const set = (key) => (value) => void Object.assign(drawn[name], key === 'options' ? value : { [key]: value });
        return new Proxy(this, {
          get: (self, key) =>
            key === 'getDiv' ? () => first
            : /^set/.test(String(key)) ? set(key.slice(3).toLowerCase())
            : key === 'fitBounds' ? set('bounds')
            : /^(get|move|add)/.test(String(key)) ? () => undefined
            : self[key],
        });
      }
    };
    const addListener = (_target, name, listener) => {
      if (name === 'tilesloaded') setTimeout(() => { ${then} });
      return { remove() {} };
    };
    const event = { addListener, addListenerOnce: addListener, clearInstanceListeners() {} };
    const library = Object.fromEntries(['Map', 'Circle', 'Marker', 'Polyline'].map((name) => [name, shape(name)]));
    Object.assign(google.maps, library, { event, version: '3.99', importLibrary: async () => google.maps });
    google.maps.Settings = { getInstance: () => ({}) };
    google.maps.__ib__();
  }`;
}

test("Google's map is used when it loads, and our drawing when it is unreachable or refuses the key", async ({
  page,
  desk,
  company,
  addPuppet,
}) => {
  const phone = await addPuppet('Amara Okafor');
  await phone.sendFixes({ agoMs: 60_000, lat: 53.47 }, { lat: 53.48, accuracyM: 30 });
  const drawing = desk.location.getByRole('img', { name: 'Drawing of the position' });
  const script = (body: string) => (route: Route) => route.fulfill({ contentType: 'text/javascript', body });
  let answer: (route: Route) => Promise<void>;
  const asked: string[] = [];
  await page.route('https://maps.googleapis.com/**', (route) => {
    asked.push(route.request().url());
    return answer(route);
  });
  await desk.signIn(company);
  await expect(desk.row('Amara Okafor')).toBeVisible();
  expect(asked).toEqual([]);

  for (answer of [(route: Route) => route.abort(), script(standIn('gm_authFailure()'))]) {
    await desk.open(phone.id);
    await expect(desk.location).toContainText('The map could not be loaded, so this is a drawing to scale.');
    await expect(drawing).toBeVisible();
    await expect(desk.location).toContainText(/53\.48000, -2\.24000Fix taken .*\d\d:\d\d/);
  }
  expect(asked).toEqual([expect.stringContaining('key=test-key'), expect.stringContaining('key=test-key')]);

  answer = script(standIn('listener({})'));
  await desk.open(phone.id);
  await expect(desk.location).toContainText('2 fixes in this period');
  await expect(drawing).toBeHidden();
  await expect(desk.location).not.toContainText('could not be loaded');
  const here = { lat: 53.48, lng: -2.24 };
  await expect
    .poll(() => page.evaluate('[drawn.Marker?.position, drawn.Circle?.radius, drawn.Polyline?.path]'))
    .toEqual([here, 30, [{ ...here, lat: 53.47 }, here]]);
});

import { AxeBuilder } from '@axe-core/playwright';
import { isLoopback } from '@fdm/contract';
import { expect, type BrowserContext, type FrameLocator, type Page } from '@playwright/test';

export async function signIn(screen: Page | FrameLocator, person: { email: string; password: string }) {
  await screen.getByRole('textbox', { name: 'Email' }).fill(person.email);
  await screen.getByRole('textbox', { name: 'Password' }).fill(person.password);
  await screen.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(screen.getByRole('textbox', { name: 'Email' })).toBeHidden();
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}

/** Stops requests from leaving the machine. Returns a list that gathers those and every uncaught error. */
export async function watchForFaults(context: BrowserContext): Promise<string[]> {
  const faults: string[] = [];
  context.on('weberror', (error) => faults.push(error.error().stack ?? error.error().message));
  await context.route(
    ({ hostname }) => !isLoopback(hostname),
    (route) => {
      faults.push(`A request to ${route.request().url()}`);
      return route.abort();
    },
  );
  return faults;
}

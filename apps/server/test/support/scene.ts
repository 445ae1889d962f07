import { routes, type Caller, type Route, type RouteInput, type RouteName, type Routes } from '@fdm/contract';
import type { Operation } from './openapi.ts';
import { HEALTHY_PHONE, type TestCompany, type TestPhone } from './callers.ts';
import { PASSWORD } from './installation.ts';
import type { RawRequest } from './server.ts';

type Bodies = {
  [Name in RouteName as Routes[Name] extends { body: unknown } ? Name : never]: RouteInput<
    Routes[Name]
  > extends { body: infer Body }
    ? Body
    : never;
};

/** A company with something for every route to act on. */
export interface Scene {
  phone: TestPhone;
  tokens: Record<Caller, string | undefined>;
  /** A good body for each route that takes one. A new route does not compile until it is here. */
  bodies: Bodies;
  /** A good request, from the route's first caller, but for `changes`. */
  send(operation: Operation, changes?: RawRequest & { id?: string; search?: string }): Promise<Response>;
}

export async function setScene(company: TestCompany): Promise<Scene> {
  const { server, manager, employee } = company;
  const phone = await company.addPhone();
  await phone.upload(phone.fix());
  const command = await phone.send('ring');
  const leaver = await company.addUser('device_user');
  const takenAt = server.clock.iso();
  const tokens = {
    anyone: undefined,
    manager: manager.tokens.accessToken,
    device_user: employee.tokens.accessToken,
    phone: phone.tokens.accessToken,
  };
  const bodies: Bodies = {
    login: { email: employee.email, password: PASSWORD },
    refresh: { refreshToken: manager.tokens.refreshToken },
    logout: { refreshToken: leaver.tokens.refreshToken },
    changePassword: { currentPassword: PASSWORD, newPassword: PASSWORD },
    createCode: { lineId: (await company.addLine()).id },
    enrol: await company.enrolment(await company.addLine()),
    checkIn: { ...HEALTHY_PHONE, release: '8.6', pushToken: 'ExponentPushToken[secret-of-this-phone]' },
    markLost: { message: 'Please call reception' },
    uploadFixes: { fixes: [phone.fix({ lat: 48.858372, lng: 2.294481 })] },
    uploadInventory: {
      takenAt,
      apps: [{ packageName: 'com.example.maps', label: 'Maps', versionName: '1', installedAt: takenAt }],
    },
    sendCommand: { type: 'message', payload: { message: 'Please call reception' } },
    reportCommand: { state: 'failed', error: 'It did not ring' },
  };

  return {
    phone,
    tokens,
    bodies,
    send({ name, method, path }, { id, search = '', ...changes } = {}) {
      const route: Route = routes[name as RouteName];
      const target = path.replace('{id}', () => id ?? (path.startsWith('/commands') ? command : phone).id);
      const body: unknown = bodies[name as keyof Bodies];
      return server.fetch(target + search, { method, token: tokens[route.who[0]], body, ...changes });
    },
  };
}

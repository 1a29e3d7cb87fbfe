// One server for a file of money tests, whose books must reconcile after each of them.
import type { Env } from '../../harness/carpool-command';
import { startTestApp, type TestApp } from '../../harness/test-app';
import { publishTrip, type TripRequest } from '../../harness/trip-fixtures';
import { reconcile } from '../service/reconcile-service';

export function useMoneyServer(env?: Env) {
  let server: TestApp;
  beforeAll(async () => {
    server = await startTestApp(env);
  });
  afterEach(async () => expect(await reconcile(server.app)).toMatchObject({ differences: [], openStepCount: 0 }));
  afterAll(() => server.stop());

  /** A driver, two passengers, and by default a trip of three $20 seats from Montréal to Québec. */
  async function setUp(changes: Partial<TripRequest> = { seatPriceCents: 2000 }) {
    const [driver, ana, ben] = [await server.createUser(), await server.createUser(), await server.createUser()];
    return { driver, ana, ben, trip: await publishTrip(driver, changes) };
  }
  return { server: () => server, setUp };
}

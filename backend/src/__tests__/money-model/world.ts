// The product's real services on a real database, with a clock that stands still and a processor that can fail.
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import { createScratchDatabase } from '../../../harness/scratch-database';
import { QUIET_SANDBOX } from '../../../harness/server-process';
import { readSettings } from '../../config/settings';
import { openApp } from '../../open-app';
import { addCampaign } from '../../service/campaign-service';
import { createVerifiedUser } from '../../service/sandbox-service';
import { addVehicle } from '../../service/vehicle-service';
import { CAMPAIGN, Model } from './model';

/** `blip` loses one reply. `deaf` loses every request and `mute` every reply, until the step is over. */
export type Fault = 'none' | 'blip' | 'deaf' | 'mute';

export async function openWorld() {
  const database = await createScratchDatabase();
  const { app, stop } = await openApp(
    readSettings('sandbox', { ...QUIET_SANDBOX, ...database.env, LOG_LEVEL: 'silent' }),
  );
  const model = new Model(Date.parse('2031-01-10T12:00Z') / MINUTE_MS);
  app.clock.now = () => new Date(model.now * MINUTE_MS);

  const processor = { fault: 'none' as Fault };
  const sound = app.payments;
  const faulty =
    <Call, Result>(method: (call: Call) => Promise<Result>) =>
    async (call: Call) => {
      const { fault } = processor;
      if (fault === 'blip') processor.fault = 'none';
      const result = fault === 'deaf' ? undefined : await method(call);
      if (fault !== 'none') throw new Error('The processor is out of reach.');
      return result!;
    };
  app.payments = {
    ...sound,
    authorise: faulty(sound.authorise),
    capture: faulty(sound.capture),
    release: faulty(sound.release),
    refund: faulty(sound.refund),
    payout: faulty(sound.payout),
  };

  const createUser = async () => (await createVerifiedUser(app, 'Test User')).id;
  const car = { make: 'Kia', model: 'Soul', colour: 'Red', plate: 'ABC 123', seats: 3 };
  const cars = [];
  const passengerIds = [];
  for (let count = 0; count < 3; count++) cars.push(await addVehicle(app, await createUser(), car));
  for (let count = 0; count < 6; count++) passengerIds.push(await createUser());
  await addCampaign(app, app.db, {
    ...CAMPAIGN,
    kind: 'campaign',
    amountOffCents: 1500,
    minSubtotalCents: 0,
    listed: true,
  });

  return { app, model, processor, cars, passengerIds, close: () => stop().finally(() => database.remove()) };
}

export type World = Awaited<ReturnType<typeof openWorld>>;

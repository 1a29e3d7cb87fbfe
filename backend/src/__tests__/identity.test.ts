import { getMeContract, submitIdentityContract } from '@carpool/domain/contracts/user-contract';
import sharp from 'sharp';
import { queueCheck } from '../../harness/console-fixtures';
import { createPicture } from '../../harness/pictures';
import { startTestApp, type TestApp } from '../../harness/test-app';
import type { UserClient } from '../../harness/api-client';

let server: TestApp;
beforeAll(async () => {
  server = await startTestApp();
});
afterAll(() => server.stop());

const flat = (width: number, height: number) => sharp({ create: { width, height, channels: 3, background: '#c33' } });

async function submit(user: UserClient, files: { document?: Uint8Array; selfie?: Uint8Array } = {}, consent = 'true') {
  const pictures = { document: await createPicture(), selfie: await createPicture(), ...files };
  return user.attempt(submitIdentityContract, { consent }, { files: pictures });
}

test('two real pictures verify a newcomer once, and are not kept', async () => {
  const user = await server.signIn();
  expect((await submit(user)).data).toEqual({ idStatus: 'verified', idFailure: null, idTriesLeft: 3 });
  expect((await user.call(getMeContract, {})).idStatus).toBe('verified');
  expect(await server.app.db.identityCheck.count()).toBe(0);
  expect((await submit(user)).status).toBe(409);
});

test('each fault is named, and the third ends the tries', async () => {
  const user = await server.signIn();
  const picture = await createPicture();
  const resaved = await sharp(picture).resize(500).jpeg({ quality: 60 }).toBuffer();
  const outcomes = [
    await submit(user, { selfie: await createPicture(200, 150) }),
    await submit(user, { document: await flat(800, 600).png().toBuffer() }),
    await submit(user, { document: picture, selfie: resaved }),
  ];
  expect(outcomes.map(({ data }) => data)).toEqual([
    { idStatus: 'failed', idFailure: 'too_small', idTriesLeft: 2 },
    { idStatus: 'failed', idFailure: 'blank', idTriesLeft: 1 },
    { idStatus: 'failed', idFailure: 'same_picture', idTriesLeft: 0 },
  ]);
  expect((await submit(user)).error).toMatchObject({
    code: 'identity_tries_used',
    message: expect.stringContaining('support'),
  });
});

test('another account’s picture is refused, in another file format too', async () => {
  const document = await createPicture();
  await submit(await server.signIn(), { document });
  const second = await server.signIn();
  expect((await submit(second, { selfie: await sharp(document).png().toBuffer() })).data?.idFailure).toBe(
    'already_used',
  );
  expect((await submit(second)).data?.idStatus).toBe('verified');
});

test('bad input names its field and costs no try', async () => {
  const user = await server.signIn();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900"><circle r="500"/></svg>');
  const refusals = [
    await submit(user, {}, 'false'),
    await submit(user, { document: Buffer.from('not a picture') }),
    await submit(user, { document: Buffer.alloc(0) }),
    await submit(user, { document: svg }),
    await submit(user, { selfie: (await createPicture()).subarray(0, 3000) }),
    await submit(user, { selfie: await flat(9000, 9000).png().toBuffer() }),
    await submit(user, { selfie: Buffer.alloc(11 * 1024 * 1024) }),
    await user.attempt(submitIdentityContract, { consent: 'true' }, { files: { selfie: await createPicture() } }),
  ];
  expect(refusals.map(({ status, error }) => `${status} ${Object.keys(error?.fields ?? {})}`)).toEqual([
    '400 consent',
    '400 document',
    '400 document',
    '400 document',
    '400 selfie',
    '413 selfie',
    '413 selfie',
    '400 document',
  ]);
  expect(await user.call(getMeContract, {})).toMatchObject({ idStatus: 'none', idTriesLeft: 3 });
});

test('photos that nobody decides on go after 30 days, at no cost to their owner, and spent codes go too', async () => {
  const user = await queueCheck(server);
  const countKept = async () => [
    await server.app.db.identityCheck.count(),
    Math.min(1, await server.app.db.signInCode.count()),
  ];
  expect(await countKept()).toEqual([1, 1]);
  await server.advance(29 * 24 * 60);
  expect(await countKept()).toEqual([1, 0]);
  await server.advance(24 * 60 + 1);
  expect(await countKept()).toEqual([0, 0]);
  expect(await user.call(getMeContract, {})).toMatchObject({ idStatus: 'none', idTriesLeft: 3 });
});

import { json } from 'node:stream/consumers';
import { expect } from 'vitest';
import { DeliveryRepository } from '../../src/alerts/delivery/delivery.repository';
import { GatewayPushSender } from '../../src/alerts/push/gateway-push-sender';
import { it } from '../support/fixtures';
import { startLoopbackServer } from '../support/loopback-server';

const DELIVERED = { counts: 1, logs: [] };

function buildFailure(error: string) {
  return { counts: 1, logs: [{ type: 'failed-push', token: 'phone-token', error }] };
}

async function registerPhone(server, platform = 'android') {
  const grower = await server.signIn();
  await grower.put('/me/push-token', { token: 'phone-token', platform });
  return grower;
}

async function startGateway(server, responseBody = DELIVERED) {
  const notifications = [];
  const { origin } = await startLoopbackServer(async (request, response) => {
    notifications.push(...(await json(request)).notifications);
    response.end(JSON.stringify(responseBody));
  });
  const sender = new GatewayPushSender(
    { origin, iosBundleId: 'app.dinfa' },
    server.app.get(DeliveryRepository),
  );
  return { notifications, sendPush: (grower) => sender.send(grower.user.id, 'Title', 'Body') };
}

it('addresses an iPhone by the bundle id', async ({ server }) => {
  const { notifications, sendPush } = await startGateway(server);

  await sendPush(await registerPhone(server, 'ios'));

  expect(notifications).toMatchObject([
    { platform: 1, tokens: ['phone-token'], topic: 'app.dinfa', title: 'Title', message: 'Body' },
  ]);
});

it('addresses an Android phone by channel and without a topic', async ({ server }) => {
  const { notifications, sendPush } = await startGateway(server);

  await sendPush(await registerPhone(server));

  expect(notifications).toMatchObject([
    { platform: 2, android: { notification: { channel_id: 'alerts' } } },
  ]);
  expect(notifications[0]).not.toHaveProperty('topic');
});

it('stops using a token that the gateway reports as dead', async ({ server }) => {
  const { notifications, sendPush } = await startGateway(server, buildFailure('NotRegistered'));
  const grower = await registerPhone(server);

  await sendPush(grower);
  await sendPush(grower);

  expect(notifications).toHaveLength(1);
});

it.for([
  ['a failed send', buildFailure('Internal error')],
  ['a disabled platform', { counts: 0, logs: [] }],
])('rejects a status 200 that reports %s', async ([, responseBody], { server }) => {
  const { sendPush } = await startGateway(server, responseBody);

  await expect(sendPush(await registerPhone(server))).rejects.toThrow('delivered 0 of 1');
});

it('sends nothing after a sign-out', async ({ server }) => {
  const { notifications, sendPush } = await startGateway(server);
  const grower = await registerPhone(server);
  await grower.post('/auth/sign-out');

  await sendPush(grower);

  expect(notifications).toEqual([]);
});

it('sends nothing to a phone that another user has registered since', async ({ server }) => {
  const { notifications, sendPush } = await startGateway(server);
  const previousUser = await registerPhone(server);
  await registerPhone(server);

  await sendPush(previousUser);

  expect(notifications).toEqual([]);
});

import { randomBytes, randomUUID } from 'node:crypto';

import { PRODUCT_INPUT, STORE_SETUP } from './records';
import { generateContact, PASSWORD, server } from './test-server';

export async function sendRequest(method, path, { body, token, serverUrl = server.url } = {}) {
  const response = await fetch(serverUrl + path, {
    method,
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

export function postJson(path, body, token) {
  return sendRequest('POST', path, { body, token });
}

export async function startSignUp(contact = generateContact()) {
  const { body } = await postJson('/auth/sign-up', { displayName: 'Awa', contact, password: PASSWORD });
  return { challenge: body.challenge, code: server.inbox.getLatestCode(contact) };
}

export async function createAccount() {
  return (await postJson('/auth/verify', await startSignUp())).body;
}

export async function logIn(contact) {
  const { body } = await postJson('/auth/login', { contact, password: PASSWORD });
  return (await postJson('/auth/verify', { ...body, code: server.inbox.getLatestCode(contact) })).body;
}

/** Calls the sync routes of `storeId` directly, as the account of `session`. */
export async function createSyncClient(session, storeId) {
  const token = session.sessionToken;
  const installationKey = randomBytes(32).toString('hex');
  const registration = await postJson('/devices', { storeId, installationKey, name: 'Test' }, token);
  const query = { storeId, deviceId: registration.body.deviceId ?? randomUUID() };
  const pushPath = `/sync/push?${new URLSearchParams(query)}`;
  return {
    session,
    storeId,
    pushPath,
    push: (changes, serverUrl) => sendRequest('POST', pushPath, { body: { changes }, token, serverUrl }),
    pull: ({ serverUrl, ...parameters } = {}) =>
      sendRequest('GET', `/sync/pull?${new URLSearchParams({ ...query, ...parameters })}`, {
        token,
        serverUrl,
      }),
    buildChange: (kind, data) => ({
      id: randomUUID(),
      kind,
      authorId: session.user.id,
      at: new Date(server.getTimeMs()).toISOString(),
      data,
    }),
  };
}

export async function createOwnerClient() {
  const session = await createAccount();
  const { body } = await postJson('/stores', { ...STORE_SETUP, id: randomUUID() }, session.sessionToken);
  return createSyncClient(session, body.storeId);
}

export function buildProductData(fields = {}) {
  return { ...PRODUCT_INPUT, priceCurrency: 'XOF', archived: false, ...fields };
}

export function buildSaleData({ productId = randomUUID(), ...fields } = {}) {
  return {
    number: 'TST-0001',
    businessDay: new Date(server.getTimeMs()).toISOString().slice(0, 10),
    currency: 'XOF',
    customerId: null,
    customerName: null,
    lines: [
      { productId, nameSnapshot: 'Huile 1 L', unitPrice: 1180, qty: 2000, lineDiscount: 0, vatExempt: false },
    ],
    cartDiscountType: null,
    cartDiscountValue: 0,
    subtotal: 2360,
    discountTotal: 0,
    vatTotal: 360,
    total: 2360,
    vatRatePct: 18,
    paymentMethod: 'cash',
    tendered: 2360,
    change: 0,
    loyaltyEarnPer: 1000,
    loyaltyPointValue: 10,
    pointsEarned: 0,
    pointsRedeemed: 0,
    ...fields,
  };
}

export async function pullRecords(client) {
  const records = {};
  let page = { cursor: '', hasMore: true };
  while (page.hasMore) {
    page = (await client.pull({ since: page.cursor })).body;
    for (const [type, rows] of Object.entries(page.records))
      records[type] = [...(records[type] ?? []), ...rows];
  }
  return records;
}

export async function findRoleId(owner, preset) {
  return (await pullRecords(owner)).role.find((role) => role.preset === preset).id;
}

/** Returns the invitation's code. */
export async function sendInvitation(inviter, roleId, contact = generateContact()) {
  await postJson(
    '/invitations',
    { storeId: inviter.storeId, displayName: 'Binta', contact, roleId },
    inviter.session.sessionToken,
  );
  return server.inbox.getLatestCode(contact);
}

export async function addMemberClient(owner, roleId) {
  const { body } = await postJson('/invitations/accept', {
    code: await sendInvitation(owner, roleId),
    password: PASSWORD,
  });
  return createSyncClient(body, owner.storeId);
}

/** Returns the change's outcome, or the response if the whole request was refused. */
export async function pushChange(client, kind, data) {
  const response = await client.push([client.buildChange(kind, data)]);
  return response.body.outcomes?.[0] ?? response;
}

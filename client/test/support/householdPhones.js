import { createPantryItem } from '@thyme-left/domain/pantry';
import { createTestServices, saveRows, startTestRuntime } from './testRuntime';

/** Starts a runtime without its subscribers, so that it syncs only when a test calls syncPhones. */
export async function startPhone(services, profile) {
  const phone = await startTestRuntime({ services, profile });
  phone.stop();
  return phone;
}

export async function startSignedInPhone(backend, { email, profile, services = createTestServices(backend) } = {}) {
  const phone = await startPhone(services, profile);
  await backend.signIn(phone, email);
  return phone;
}

export async function startOwnerPhone(backend, options) {
  const phone = await startSignedInPhone(backend, options);
  await phone.actions.account.purchasePlan('yearly');
  await phone.actions.household.createHousehold();
  await syncPhones(phone);
  return phone;
}

export async function joinHousehold(phone, owner, choices = { addsOwnItems: true }) {
  const { code } = await owner.actions.household.createInvite();
  await phone.actions.household.joinHousehold(code, choices);
  await syncPhones(phone);
}

/** Links the phone of a user who is already a member. */
export function enableSync(phone, choices) {
  return phone.actions.household.enableSync(phone.stores.device.getState().household, choices);
}

export async function startMemberPhone(backend, owner, options) {
  const phone = await startSignedInPhone(backend, options);
  await joinHousehold(phone, owner);
  return phone;
}

/** Resolves to { owner, member }, two linked phones of a new household. */
export async function startHousehold(backend) {
  const owner = await startOwnerPhone(backend);
  return { owner, member: await startMemberPhone(backend, owner) };
}

/**
 * Awaits onResponse(response) once, after the server answers the phone's next request and before the phone reads it.
 */
export function interceptNextResponse({ services: { apiClient } }, method, onResponse) {
  const sendRequest = apiClient[method];
  jest.spyOn(apiClient, method).mockImplementationOnce(async (...args) => {
    const response = await sendRequest(...args);
    await onResponse(response);
    return response;
  });
}

export async function syncPhones(...phones) {
  for (const phone of phones) {
    await phone.actions.household.synchronizeChanges();
  }
}

/** Saves a pantry item whose id is its name. */
export function saveItem(phone, name, fields) {
  const item = createPantryItem({ id: name, name, qty: 1 }, { now: phone.services.clock.now() });
  return saveRows(phone, { pantryItems: [{ ...item, ...fields }] });
}

export function deleteItem(phone, id) {
  return phone.database.runTransaction(({ pantryItems }) => pantryItems.remove(id));
}

/** Returns the quantity of each pantry item by its id. */
export function getQuantities(phone) {
  return Object.fromEntries(phone.stores.pantry.getState().pantryItems.map(({ id, qty }) => [id, qty]));
}

export function countEntries(phone, status) {
  return phone.database.runQuery(({ syncEntries }) => syncEntries.countByStatus(status));
}

export function getProfile(phone) {
  return phone.stores.profile.getState().profile;
}

export function getUser(phone) {
  return phone.stores.device.getState().account.user;
}

import { attemptAsync, noop } from 'es-toolkit';
import { deleteItem, getQuantities, saveItem, startPhone, syncPhones } from './householdPhones';

export const FAULTS = [
  'dropRequest',
  'dropResponse',
  'duplicateRequest',
  'delayRequest',
  'delayResponse',
  'restartApp',
];

/**
 * Drives phones through operations, and records the data that the assertions read.
 * writes holds { phoneIndex, itemId, qty, replacedQty, pushedAt }. qty is unique, or undefined for a deletion.
 */
export function createSyncSimulation(initialPhones) {
  const phones = [...initialPhones];
  const writes = [];
  const revertedWrites = new Set();
  const injectedFaults = new Set();
  const delayedRequests = [];
  let pendingFaults = [];
  let currentOperation;
  let abandonCycle;

  async function writeItem({ phoneIndex, itemId, type }) {
    const phone = phones[phoneIndex];
    const write = { phoneIndex, itemId, replacedQty: getQuantities(phone)[itemId], pushedAt: null };
    if (type === 'delete' && write.replacedQty) {
      writes.push(write);
      await deleteItem(phone, itemId);
    } else {
      const qty = writes.length + 1;
      writes.push({ ...write, qty });
      await saveItem(phone, itemId, { qty });
    }
  }

  const failRequest = () => Promise.reject(new Error('injected network failure'));

  const injectorByFault = {
    dropRequest: failRequest,
    dropResponse: (sendRequest) => sendRequest().then(failRequest),
    duplicateRequest(sendRequest) {
      delayedRequests.push(sendRequest);
      return sendRequest();
    },
    delayRequest(sendRequest) {
      delayedRequests.push(sendRequest);
      return failRequest();
    },
    delayResponse: (sendRequest) => sendRequest().finally(() => writeItem(currentOperation)),
    async restartApp(sendRequest) {
      await sendRequest();
      const { phoneIndex } = currentOperation;
      phones[phoneIndex] = await startPhone(phones[phoneIndex].services);
      abandonCycle();
      // The old process never sees the response.
      return new Promise(noop);
    },
  };

  function sendWithNextFault(sendRequest) {
    const fault = pendingFaults.shift();
    if (!fault) {
      return sendRequest();
    }
    injectedFaults.add(fault);
    return injectorByFault[fault](sendRequest);
  }

  phones.forEach(({ services: { apiClient } }, phoneIndex) => {
    const { get, post } = apiClient;
    apiClient.get = (url, options) =>
      url === '/sync/pull' ? sendWithNextFault(() => get(url, options)) : get(url, options);
    apiClient.post = (url, body) => {
      for (const { id, updatedAt } of body.records) {
        writes.findLast((write) => write.phoneIndex === phoneIndex && write.itemId === id).pushedAt = updatedAt;
      }
      return sendWithNextFault(() => post(url, body));
    };
  });

  async function syncWithFaults({ phoneIndex, faults }) {
    pendingFaults = [...faults];
    await new Promise((resolve, reject) => {
      abandonCycle = resolve;
      syncPhones(phones[phoneIndex]).then(resolve, reject);
    });
    pendingFaults = [];
  }

  async function deliverDelayedRequests() {
    await Promise.all(delayedRequests.splice(0).map(attemptAsync));
  }

  const handlerByType = {
    save: writeItem,
    delete: writeItem,
    sync: syncWithFaults,
    deliver: deliverDelayedRequests,
    skewClock: ({ phoneIndex, skewSeconds }) => phones[phoneIndex].services.clock.advance({ seconds: skewSeconds }),
  };

  /** Records each write whose phone shows again the value that the write edited or deleted. */
  function recordRevertedWrites() {
    const quantities = phones.map(getQuantities);
    writes
      .filter(({ phoneIndex, itemId, replacedQty }) => replacedQty && quantities[phoneIndex][itemId] === replacedQty)
      .forEach((write) => revertedWrites.add(write));
  }

  async function runOperations(operations) {
    for (const operation of operations) {
      currentOperation = operation;
      await handlerByType[operation.type](operation);
      recordRevertedWrites();
    }
    await syncPhones(...phones);
    await deliverDelayedRequests();
    await syncPhones(...phones);
    recordRevertedWrites();
  }

  return { phones, writes, revertedWrites, injectedFaults, runOperations };
}

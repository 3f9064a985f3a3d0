import { groupBy, omit, sortBy } from 'es-toolkit';
import { array, constantFrom, integer, option, record, sample } from 'fast-check';
import { setUpTestBackend } from '../support/testBackend';
import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { countEntries, getQuantities, startMemberPhone, startOwnerPhone } from '../support/householdPhones';
import { FAULTS, createSyncSimulation } from '../support/syncSimulation';
import { createTestServices } from '../support/testRuntime';

const SEED = Number(process.env.SYNC_SEED ?? 1);
const OPERATION_COUNT = 1000;
const ITEM_COUNT = 40;
const YEAR_SECONDS = 365 * 24 * 3600;

const operationArbitrary = record({
  type: constantFrom('save', 'save', 'save', 'delete', 'delete', 'sync', 'sync', 'sync', 'deliver', 'skewClock'),
  phoneIndex: integer({ min: 0, max: 2 }),
  itemId: integer({ min: 1, max: ITEM_COUNT }).map((itemNumber) => `item-${itemNumber}`),
  faults: array(option(constantFrom(...FAULTS), { freq: 2 }), { minLength: 3, maxLength: 3 }),
  skewSeconds: constantFrom(-YEAR_SECONDS, -3600, -5, 5, 3600, YEAR_SECONDS),
});

const backend = setUpTestBackend();

function createRunningServices() {
  return { services: { ...createTestServices(backend), clock: createFakeClock() } };
}

function listItems(phone) {
  return sortBy(phone.stores.pantry.getState().pantryItems, ['id']).map((item) => omit(item, ['updatedAt']));
}

describe(`three phones after 1,000 operations with faults, skewed clocks and restarts (seed ${SEED})`, () => {
  let simulation;

  beforeAll(async () => {
    const owner = await startOwnerPhone(backend, createRunningServices());
    const firstMember = await startMemberPhone(backend, owner, createRunningServices());
    const secondMember = await startMemberPhone(backend, owner, createRunningServices());
    simulation = createSyncSimulation([owner, firstMember, secondMember]);
    await simulation.runOperations(
      sample(operationArbitrary, { seed: SEED, numRuns: OPERATION_COUNT, unbiased: true }),
    );
  });

  test('have met every kind of fault', () => {
    expect(simulation.injectedFaults).toEqual(new Set(FAULTS));
  });

  test('hold the same rows and have empty queues', async () => {
    const [firstItems, ...otherItems] = simulation.phones.map(listItems);

    expect(firstItems).not.toEqual([]);
    expect(otherItems).toEqual([firstItems, firstItems]);
    expect(await Promise.all(simulation.phones.map((phone) => countEntries(phone, 'queued')))).toEqual([0, 0, 0]);
  });

  test('have pushed every write, except those that the same phone replaced first', () => {
    const histories = Object.values(groupBy(simulation.writes, ({ phoneIndex, itemId }) => `${phoneIndex}/${itemId}`));

    const droppedWrites = histories.flatMap((history) =>
      history.filter((write, index) => {
        const isReplaced = index + 1 < history.length && history[index + 1].replacedQty === write.qty;
        return !write.pushedAt && !isReplaced;
      }),
    );

    expect(droppedWrites).toEqual([]);
  });

  test('hold the write with the latest updatedAt for every row', () => {
    const quantities = getQuantities(simulation.phones[0]);
    const pushedWrites = sortBy(
      simulation.writes.filter((write) => write.pushedAt),
      ['pushedAt'],
    );

    for (const [itemId, itemWrites] of Object.entries(groupBy(pushedWrites, (write) => write.itemId))) {
      const winners = itemWrites.filter(({ pushedAt }) => pushedAt === itemWrites.at(-1).pushedAt);
      expect(winners.map(({ qty }) => qty)).toContain(quantities[itemId]);
    }
  });

  test('never showed a row again that they had deleted or edited', () => {
    expect([...simulation.revertedWrites]).toEqual([]);
  });
});

import { once } from 'es-toolkit';
import { createFakeStore } from './createFakeStore';

/**
 * Wraps a database service so that it can simulate a storage fault. setFault('stalled') holds each SQL statement
 * until the fault changes, setFault('failing') rejects each one, and setFault(null) ends the fault.
 */
export function createDevDatabase(database) {
  const store = createFakeStore('database', { fault: null });

  function waitForFaultChange() {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function openConnection() {
    const connection = await database.open();

    async function getAllAsync(sql, parameters) {
      while (store.getState().fault === 'stalled') {
        await waitForFaultChange();
      }
      if (store.getState().fault === 'failing') {
        throw new Error('disk I/O error');
      }
      return connection.getAllAsync(sql, parameters);
    }

    return Object.assign(Object.create(connection), { getAllAsync });
  }

  return { open: once(openConnection), setFault: (fault) => store.setState({ fault }), store };
}

import { QueryClient } from '@tanstack/react-query';
import { createActions } from '../actions';
import { COMMIT_HOOKS } from '../actions/commitHooks';
import { openDatabase } from '../database/openDatabase';
import { createStores } from '../store';
import { startSubscribers } from '../subscribers';

/** Builds everything below the user interface from services. t is the i18next translation function. */
export async function createRuntime({ services, t }) {
  const connection = await services.database.open();
  const database = await openDatabase({ connection, clock: services.clock, commitHooks: COMMIT_HOOKS });
  const stores = await createStores({ database, services });
  const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always' } } });
  const context = { database, stores, services, queryClient, t };
  const runtime = { ...context, actions: createActions(context) };
  const stopSubscribers = startSubscribers(runtime);

  function stop() {
    stopSubscribers();
    queryClient.clear();
  }

  return { ...runtime, stop };
}

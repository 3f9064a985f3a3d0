import { Mutex } from 'async-mutex';
import { selectSyncBlocker } from '../../store/accountSelectors';
import { saveDeviceValue } from '../deviceValues';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { recordRemoval, runWhileLinked, updateLink } from './syncLink';

export function createSyncActions(context) {
  const { database, stores, services } = context;
  const mutex = new Mutex();

  /** Runs step(context, link), unless the user has signed out, paused or left since the previous step. */
  function runStep(step) {
    const deviceState = stores.device.getState();
    return !selectSyncBlocker(deviceState) && step(context, deviceState.syncLink);
  }

  /** The first pull corrects the queue by the server's clock. The second fetches the winners of lost conflicts. */
  async function exchangeChanges() {
    await runStep(pullChanges);
    if (await runStep(pushChanges)) {
      await runStep(pullChanges);
    }
  }

  async function recordRefusal(link, error) {
    if (error.code === 'not_a_member') {
      await runWhileLinked(database, link, recordRemoval);
    } else if (error.code === 'plus_required') {
      await setPlusRequired(link, true);
    }
  }

  /** Prompts with the paywall once for each lapse of Plus, and withdraws the prompt when Plus is active again. */
  async function setPlusRequired(link, isPlusRequired) {
    if (link.isPlusRequired !== isPlusRequired) {
      await runWhileLinked(database, link, async (repositories) => {
        await updateLink(repositories, { isPlusRequired });
        await saveDeviceValue(repositories, 'accountPrompt', isPlusRequired ? 'paywall' : null);
      });
    }
  }

  /** Runs one sync cycle after any that is in progress. A failure is stored as syncError and keeps the queue. */
  function synchronizeChanges() {
    return mutex.runExclusive(async () => {
      const deviceState = stores.device.getState();
      if (selectSyncBlocker(deviceState)) {
        return;
      }
      try {
        await exchangeChanges();
        await setPlusRequired(deviceState.syncLink, false);
        stores.account.setState({ syncError: null, lastSyncedAt: services.clock.now() });
      } catch (error) {
        stores.account.setState({ syncError: error });
        await recordRefusal(deviceState.syncLink, error);
      }
    });
  }

  /** Also queues the rejected changes again, which a newer server may accept. */
  async function retryChanges() {
    await database.runTransaction(({ syncEntries }) => syncEntries.requeueByStatus('rejected'));
    await synchronizeChanges();
  }

  /** While sync is paused, changes are queued and nothing is sent. */
  function setPaused(isPaused) {
    return runWhileLinked(database, stores.device.getState().syncLink, (repositories) =>
      updateLink(repositories, { isPaused }),
    );
  }

  return { synchronizeChanges, retryChanges, setPaused };
}

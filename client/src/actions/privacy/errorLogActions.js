import { attemptAsync } from 'es-toolkit';

const MAX_REPORT_COUNT = 50;
const MAX_TEXT_LENGTH = 4000;

export function createErrorLogActions({ database, stores, services }) {
  /** Stores error only if the user opted in. Never rejects, since the database may be what failed. */
  async function recordError(error) {
    if (!stores.profile.getState().profile.isErrorLogEnabled) {
      return;
    }
    const report = {
      id: services.createId(),
      at: services.clock.now().toISOString(),
      message: String(error).slice(0, MAX_TEXT_LENGTH),
      stack: error?.stack?.slice(0, MAX_TEXT_LENGTH),
    };
    await attemptAsync(() =>
      database.runTransaction(async ({ errorReports }) => {
        await errorReports.save(report);
        const oldestReports = (await errorReports.listAll()).slice(0, -MAX_REPORT_COUNT);
        await errorReports.removeAll(oldestReports.map(({ id }) => id));
      }),
    );
  }

  /** Opting out deletes the log. */
  function setErrorLogEnabled(isEnabled) {
    return database.runTransaction(async (repositories) => {
      await repositories.settings.save({ id: 'isErrorLogEnabled', value: isEnabled });
      if (!isEnabled) {
        await removeAllReports(repositories);
      }
    });
  }

  async function shareErrorLog() {
    const reports = await database.runQuery(({ errorReports }) => errorReports.listAll());
    const text = reports.map(({ at, message, stack }) => [at, message, stack].join('\n')).join('\n\n');
    await services.sharing.shareTextFile({ fileName: 'thyme-left-errors.txt', text, mimeType: 'text/plain' });
  }

  return {
    recordError,
    setErrorLogEnabled,
    shareErrorLog,
    clearErrorLog: () => database.runTransaction(removeAllReports),
  };
}

async function removeAllReports({ errorReports }) {
  const reports = await errorReports.listAll();
  await errorReports.removeAll(reports.map(({ id }) => id));
}

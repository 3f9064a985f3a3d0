import { runInAct } from './renderApp';

/** Keeps every transaction of runtime pending. The returned function lets them commit. */
export function suspendWrites({ database }) {
  let finishQuery;
  const queryPromise = new Promise((resolve) => {
    finishQuery = resolve;
  });
  database.runQuery(() => queryPromise);

  return () => runInAct(finishQuery);
}

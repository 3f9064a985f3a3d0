import { createFakeStore } from './createFakeStore';

/** Records each call as { method, ...its arguments }. */
export function createFakeSharing() {
  const store = createFakeStore('sharing', { calls: [] });

  async function recordCall(method, details) {
    store.setState(({ calls }) => ({ calls: [...calls, { method, ...details }] }));
  }

  return {
    copyText: (text) => recordCall('copyText', { text }),
    readCopiedText: async () => store.getState().calls.findLast((call) => call.method === 'copyText')?.text ?? '',
    openUrl: (url) => recordCall('openUrl', { url }),
    printHtml: (html) => recordCall('printHtml', { html }),
    sharePdf: (file) => recordCall('sharePdf', file),
    shareText: (text) => recordCall('shareText', { text }),
    shareTextFile: (file) => recordCall('shareTextFile', file),
    getLastCall: () => store.getState().calls.at(-1),
    store,
  };
}

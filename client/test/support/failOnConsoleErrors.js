import { format } from 'node:util';

/** Fails each test that calls console.error, which still prints. A test that expects a call mocks console.error. */
export function failOnConsoleErrors() {
  const messages = [];
  const printError = console.error;

  // A Jest spy would be removed by a test's restoreAllMocks.
  console.error = (...args) => {
    messages.push(format(...args));
    printError(...args);
  };

  afterEach(() => {
    const [firstMessage] = messages.splice(0);
    if (firstMessage !== undefined) {
      throw new Error(`Unexpected console.error: ${firstMessage}`);
    }
  });
}

// Starts Metro and the dev backend. If the backend cannot start, Metro continues to serve the on-device features.
import concurrently from 'concurrently';
import { EXPO_ENVIRONMENT } from './runExpo.mjs';

const { result } = concurrently([
  { name: 'app', command: 'expo start', env: EXPO_ENVIRONMENT, prefixColor: 'green' },
  { name: 'backend', command: 'node backend/main.mjs', prefixColor: 'blue' },
]);

console.log('Thyme Left preview: http://localhost:8081');
result.catch(() => {
  process.exitCode = 1;
});

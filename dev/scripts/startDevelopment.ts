import concurrently from 'concurrently';

import buildDevServer, { DEV_SERVER_PATH } from '../testing/buildDevServer';

console.log('Compiling the dev server. The first build takes about a minute.');
buildDevServer();

const { result } = concurrently(
  [
    { name: 'server', command: `"${DEV_SERVER_PATH}"`, cwd: 'server' },
    { name: 'metro', command: 'react-native start --no-interactive' },
    {
      name: 'preview',
      command: 'vite --config dev/preview/vite.config.mts --clearScreen false',
    },
  ],
  { prefixColors: 'auto', killOthersOn: ['success', 'failure'] },
);

// Each command has printed its own error.
result.catch(() => {
  process.exitCode = 1;
});

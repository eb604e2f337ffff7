import { execFileSync } from 'node:child_process';
import path from 'node:path';

const executableName =
  process.platform === 'win32' ? 'dev-server.exe' : 'dev-server';

export const DEV_SERVER_PATH = path.resolve('build', executableName);

/** Compiles server/dev once, so that each test starts it without the Go toolchain. */
export default function buildDevServer(): void {
  execFileSync(
    'go',
    ['-C', 'server', 'build', '-o', DEV_SERVER_PATH, './dev'],
    {
      stdio: 'inherit',
    },
  );
}

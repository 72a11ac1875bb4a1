/** Runs Metro on the dev entry, with the server beside it. Arguments go to `expo start`. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { concurrently } from 'concurrently';

// Tailwind reads its configuration from the working directory.
const DEV_DIRECTORY = path.join(__dirname, '../dev');
const SERVER_DIRECTORY = path.join(__dirname, '../../server');

const commands = [
  { command: ['expo start', ...process.argv.slice(2)].join(' '), cwd: DEV_DIRECTORY },
];

const importCheck = spawnSync('poetry', ['run', 'python', '-c', 'import fastapi'], {
  cwd: SERVER_DIRECTORY,
});
if (importCheck.status === 0) {
  commands.push({ command: 'poetry run python -m dev', cwd: SERVER_DIRECTORY });
} else {
  console.log(
    'The server’s packages are missing, so "More definitions" is off. Run: poetry -C server install',
  );
}

// Raw output gives Expo the terminal for its QR code and keys. It then reads Ctrl-C as a key and
// exits alone, so its exit stops the server. The server exiting leaves the app running.
const { commands: processes, result } = concurrently(commands, {
  raw: true,
  successCondition: 'command-0',
});
const [metroProcess, serverProcess] = processes;
metroProcess?.close.subscribe(() => serverProcess?.kill());
result.catch(() => {
  process.exitCode = 1;
});

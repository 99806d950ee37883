// Builds the app and installs it on a connected phone: a release build, or with --dev the development build.
// Other arguments go to `expo run:android`.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const scripts = path.dirname(fileURLToPath(import.meta.url));
const frontend = path.join(scripts, '../frontend');
const require = createRequire(path.join(frontend, 'package.json'));

const installed = (name, file) => path.join(path.dirname(require.resolve(`${name}/package.json`)), file);

function run(step, script, ...args) {
  console.log(`\n== ${step}`);
  const { status } = spawnSync(process.execPath, [script, ...args], {
    cwd: frontend,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
  if (status === 0) return;
  console.error(`\nThis step failed: ${step}. docs/android.md lists what the build needs.`);
  process.exit(status ?? 1);
}

const args = process.argv.slice(2);
const variant = args.includes('--dev') ? ['--variant', 'debug'] : ['--variant', 'release', '--no-bundler'];
const expo = installed('expo', 'bin/cli');

// Its install script is switched off, so that a plain install downloads nothing outside the registry.
run('Fetch the model runtime', installed('llama.rn', 'install/download-native-artifacts.js'));
run('Copy the PDF and OCR files', path.join(scripts, 'vendor-assets.mjs'), '--phone');
// Every time, so that a change to app.json or to a plugin reaches the manifest.
run('Generate the Android project', expo, 'prebuild', '--platform', 'android', '--no-install', '--no-clean');
run('Build and install', expo, 'run:android', ...variant, ...args.filter((arg) => arg !== '--dev'));

// npm run screenshots -- [filter] [--devices standard,small,large,large-text,small-large-text] [--docs]
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    devices: { type: 'string', default: 'standard' },
    docs: { type: 'boolean', default: false },
  },
});

const { status } = spawnSync(
  process.execPath,
  [
    createRequire(import.meta.url).resolve('@playwright/test/cli'),
    'test',
    '--project=screenshots',
    // Matches within a scenario's title, and not the project, file or device name before it.
    `--grep=(?=\\S*/)\\S*(${positionals.join('|')})\\S*$`,
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_DEVICES: values.devices,
      SCREENSHOT_DOCS: `${values.docs}`,
    },
  },
);
process.exit(status ?? 1);

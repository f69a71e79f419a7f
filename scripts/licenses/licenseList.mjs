import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { resolveProjectPath } from '../paths.mjs';
import { createNotice, NATIVE_NOTICES } from './nativeNotices.mjs';

const OUTPUT_PATH = resolveProjectPath('src/features/settings/licenses.json');
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^licen[sc]e/i;

function readPackageNotice(directory) {
  const { name, license } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fileName = readdirSync(directory).find(entry =>
    LICENSE_FILE_PATTERN.test(entry),
  );
  if (fileName === undefined) {
    return createNotice(name, license, `Copyright (c) the authors of ${name}`);
  }
  const text = readFileSync(path.join(directory, fileName), 'utf8');
  return { name, license, text };
}

/** Joins each paragraph's lines and drops ruled lines, so that the text wraps to a phone's width. */
function reflowText(text) {
  return text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

/** Notices with the same text become one entry that lists their names. */
function mergeNotices(notices) {
  const entriesByText = new Map();
  for (const notice of notices) {
    const text = reflowText(notice.text);
    const entry = entriesByText.get(text) ?? { ...notice, names: new Set() };
    entry.names.add(notice.name);
    entriesByText.set(text, entry);
  }
  return [...entriesByText].map(([text, { names, license }]) => ({
    name: [...names].join(', '),
    license,
    text,
  }));
}

function formatLicenses(sourcePaths) {
  const packageDirectories = new Set(
    sourcePaths.flatMap(
      source => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? [],
    ),
  );
  const packageNotices = [...packageDirectories]
    .sort()
    .map(directory => readPackageNotice(resolveProjectPath(directory)));
  const entries = mergeNotices([...NATIVE_NOTICES, ...packageNotices]);
  return `${JSON.stringify(entries, null, 2)}\n`;
}

/** `sourcePaths` are the files in the release bundles. */
export function writeLicenses(sourcePaths) {
  writeFileSync(OUTPUT_PATH, formatLicenses(sourcePaths));
}

export function checkLicenses(sourcePaths) {
  assert.ok(
    readFileSync(OUTPUT_PATH, 'utf8') === formatLicenses(sourcePaths),
    'licenses.json does not match the bundled packages. Run `npm run licenses`.',
  );
  console.log('licences: up to date');
}

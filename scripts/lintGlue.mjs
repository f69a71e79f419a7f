// Checks the syntax of the platform files, which nothing compiles without the platforms' SDKs.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import rubyLanguage from '@ast-grep/lang-ruby';
import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';
import { PROJECT_DIRECTORY } from './paths.mjs';

const LINTED_DIRECTORIES = ['android', 'ios', 'native'];

registerDynamicLanguage({ ruby: rubyLanguage, swift: swiftLanguage });

function listProjectFiles() {
  const options = ['--cached', '--others', '--exclude-standard'];
  return execFileSync('git', ['ls-files', ...options, ...LINTED_DIRECTORIES], {
    encoding: 'utf8',
  })
    .split('\n')
    .filter(filePath => existsSync(filePath));
}

/** tree-sitter recovers with an ERROR node, or with an empty node for a missing token. */
function findSyntaxError(node) {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return node;
  }
  return node.children().map(findSyntaxError).find(Boolean);
}

function checkSyntax(language, filePath) {
  const tree = parse(language, readFileSync(filePath, 'utf8'));
  const line = findSyntaxError(tree.root())?.range().start.line;
  assert.ok(line === undefined, `Syntax error at line ${line + 1}.`);
}

function checkXml(filePath) {
  const result = XMLValidator.validate(readFileSync(filePath, 'utf8'));
  assert.ok(result === true, `Line ${result.err?.line}: ${result.err?.msg}`);
}

function checkPropertyList(filePath) {
  checkXml(filePath);
  plist.parse(readFileSync(filePath, 'utf8'));
}

/** The project parses, and each file that a build phase names exists. */
function checkXcodeProject(filePath) {
  const { objects } = xcode.project(filePath).parseSync().hash.project;
  const buildFiles = Object.values(objects.PBXBuildFile).filter(
    entry => entry.fileRef !== undefined,
  );
  for (const { fileRef } of buildFiles) {
    const reference = objects.PBXFileReference[fileRef];
    assert.ok(reference, `fileRef ${fileRef} is not defined.`);
    const sourcePath = path.join('ios', reference.path.replaceAll('"', ''));
    assert.ok(
      reference.sourceTree === 'BUILT_PRODUCTS_DIR' || existsSync(sourcePath),
      `${sourcePath} does not exist.`,
    );
  }
}

const CHECKS = [
  [/\.swift$/, filePath => checkSyntax('swift', filePath)],
  [/(\.podspec|\.rb|Podfile)$/, filePath => checkSyntax('ruby', filePath)],
  [/\.(xml|xcscheme)$/, checkXml],
  [/\.(plist|xcprivacy)$/, checkPropertyList],
  [/\.pbxproj$/, checkXcodeProject],
];

process.chdir(PROJECT_DIRECTORY);
const filePaths = listProjectFiles();
for (const [pattern, checkFile] of CHECKS) {
  const matchingPaths = filePaths.filter(filePath => pattern.test(filePath));
  for (const filePath of matchingPaths) {
    try {
      checkFile(filePath);
    } catch (error) {
      console.error(`${filePath}: ${error.message}`);
      process.exitCode = 1;
    }
  }
  console.log(`${pattern}: ${matchingPaths.length} files`);
}

const kotlinPaths = filePaths.filter(filePath => filePath.endsWith('.kt'));
execFileSync('ktlint', ['--relative', ...kotlinPaths], { stdio: 'inherit' });
console.log(`ktlint: ${kotlinPaths.length} files`);

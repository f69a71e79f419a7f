// Writes the app icons and launch logos of both phones from icons/logo.mjs.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ANDROID_ICON_FILES } from './icons/androidIcons.mjs';
import { IOS_ICON_FILES } from './icons/iosIcons.mjs';
import { renderLogo } from './icons/renderLogo.mjs';
import { resolveProjectPath } from './paths.mjs';

const PLAY_STORE_ICON_SIZE_PX = 512;

const files = {
  ...ANDROID_ICON_FILES,
  ...IOS_ICON_FILES,
  'android/play-store-icon.png': renderLogo({
    sizePx: PLAY_STORE_ICON_SIZE_PX,
    color: '#FFFFFF',
    backgroundColor: '#000000',
  }),
};

for (const [relativePath, content] of Object.entries(files)) {
  const outputPath = resolveProjectPath(relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
}

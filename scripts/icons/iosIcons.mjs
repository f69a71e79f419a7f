import { renderLogo } from './renderLogo.mjs';

const ASSET_CATALOG = 'ios/Giusto/Images.xcassets';
const ICON_SIZE_PX = 1024;
/** The size of the same mark on Android's launch screen. */
const LAUNCH_LOGO_SIZE_PT = 192;
const LAUNCH_LOGO_SCALES = [2, 3];
const BLACK = '#000000';
const WHITE = '#FFFFFF';

/** `images` are catalog entries, each with the `drawing` options of its file. */
function createImageSet(name, images) {
  const contents = {
    images: images.map(({ drawing, luminosity, ...entry }) => ({
      ...entry,
      idiom: 'universal',
      appearances: luminosity && [
        { appearance: 'luminosity', value: luminosity },
      ],
    })),
    info: { author: 'xcode', version: 1 },
  };
  return Object.fromEntries([
    [
      `${ASSET_CATALOG}/${name}/Contents.json`,
      `${JSON.stringify(contents, null, 2)}\n`,
    ],
    ...images.map(({ filename, drawing }) => [
      `${ASSET_CATALOG}/${name}/${filename}`,
      renderLogo(drawing),
    ]),
  ]);
}

function describeIcon(luminosity, backgroundColor) {
  return {
    filename: `icon-${luminosity ?? 'default'}.png`,
    platform: 'ios',
    size: `${ICON_SIZE_PX}x${ICON_SIZE_PX}`,
    luminosity,
    drawing: { sizePx: ICON_SIZE_PX, color: WHITE, backgroundColor },
  };
}

function describeLaunchLogos(luminosity, color) {
  return LAUNCH_LOGO_SCALES.map(scale => ({
    filename: `logo-${luminosity ?? 'default'}@${scale}x.png`,
    scale: `${scale}x`,
    luminosity,
    drawing: { sizePx: LAUNCH_LOGO_SIZE_PT * scale, color },
  }));
}

/** File contents by project-relative path. */
export const IOS_ICON_FILES = {
  ...createImageSet('AppIcon.appiconset', [
    describeIcon(undefined, BLACK),
    // iOS draws its own background behind the dark icon.
    describeIcon('dark', undefined),
    describeIcon('tinted', BLACK),
  ]),
  ...createImageSet('LaunchLogo.imageset', [
    ...describeLaunchLogos(undefined, BLACK),
    ...describeLaunchLogos('dark', WHITE),
  ]),
};

import { formatDisc, GRID_SIZE, LOGO_PATH, VISIBLE_SIZE } from './logo.mjs';

const RESOURCES = 'android/app/src/main/res';
const HEADER = `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by npm run icons. -->`;
const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';
const LEGACY_ICON_SIZE_DP = 48;

function formatPath(color, pathData) {
  return `<path android:fillColor="${color}" android:pathData="${pathData}" />`;
}

function formatVector(sizeDp, viewportSize, body) {
  return `${HEADER}
<vector ${NAMESPACE}
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    ${body}
</vector>
`;
}

function formatLogo(color) {
  return formatVector(GRID_SIZE, GRID_SIZE, formatPath(color, LOGO_PATH));
}

/** Android 7 has no adaptive icons, so this one includes its own disc. */
function formatLegacyIcon() {
  const radius = VISIBLE_SIZE / 2;
  const offset = (VISIBLE_SIZE - GRID_SIZE) / 2;
  return formatVector(
    LEGACY_ICON_SIZE_DP,
    VISIBLE_SIZE,
    `${formatPath('#000000', formatDisc(radius, radius, radius))}
    <group android:translateX="${offset}" android:translateY="${offset}">
        ${formatPath('#FFFFFF', LOGO_PATH)}
    </group>`,
  );
}

const ADAPTIVE_ICON = `${HEADER}
<adaptive-icon ${NAMESPACE}>
    <background android:drawable="@android:color/black" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
`;

/** File contents by project-relative path. */
export const ANDROID_ICON_FILES = {
  [`${RESOURCES}/drawable/ic_launcher_foreground.xml`]: formatLogo('#FFFFFF'),
  [`${RESOURCES}/drawable/launch_logo.xml`]: formatLogo('@color/text_primary'),
  [`${RESOURCES}/mipmap-anydpi/ic_launcher.xml`]: formatLegacyIcon(),
  [`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`]: ADAPTIVE_ICON,
};

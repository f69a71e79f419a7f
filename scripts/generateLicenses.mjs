// Writes the list that Settings shows, from the packages in the release bundles.
import { writeLicenses } from './licenses/licenseList.mjs';
import { createReleaseBundle, PLATFORMS } from './release/reactNativeCli.mjs';

writeLicenses(
  PLATFORMS.flatMap(platform => createReleaseBundle(platform).sourcePaths),
);

export const GUIDE_IDS = [
  'tempo',
  'key',
  'loop',
  'speedMap',
  'export',
] as const;
export type GuideId = (typeof GUIDE_IDS)[number];

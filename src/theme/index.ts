export * from './colors';
export * from './createThemedStyles';
export * from './metrics';
export * from './motion';
export * from './typography';
export * from './useCanvasFont';

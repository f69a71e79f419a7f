import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';
import { createPreviewServices } from './createPreviewServices';
import { emulateFontScale } from './emulateFontScale';
import { parsePreviewOptions } from './previewOptions';

/** Skia's modules read CanvasKit while they load, so the app is imported after it. */
async function loadApp() {
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  return import('../../src/App');
}

export async function startPhone(container: HTMLElement): Promise<void> {
  document.body.className = 'phone';
  const options = parsePreviewOptions(window.location.search);
  if (options.fontScale) {
    emulateFontScale(options.fontScale);
  }
  const [{ App }, services] = await Promise.all([
    loadApp(),
    createPreviewServices(options),
    ...[...document.fonts].map(font => font.load()),
  ]);
  window.previewServices = services;
  window.parent.postMessage('previewReady', window.location.origin);
  createRoot(container).render(<App services={services} />);
}

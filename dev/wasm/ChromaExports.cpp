// The C interface that dev/wasm/createWasmChromaAnalyzer.ts calls.
// An instance holds one extractor and is discarded with it, so nothing is destroyed here.
#include "WasmExport.h"
#include "analysis/ChromaExtractor.h"

using giusto::ChromaExtractor;

WASM_EXPORT("getChromaWindowFrameCount") int getChromaWindowFrameCount() {
  return ChromaExtractor::kWindowFrameCount;
}

WASM_EXPORT("getChromaBinsPerOctave") int getChromaBinsPerOctave() {
  return ChromaExtractor::kBinsPerOctave;
}

WASM_EXPORT("createChromaExtractor") ChromaExtractor* createChromaExtractor(int channelCount) {
  return new ChromaExtractor(channelCount);
}

WASM_EXPORT("measureChromaWindow")
void measureChromaWindow(ChromaExtractor* extractor, const float* samples, size_t sampleCount,
                         float* chroma) {
  extractor->measureWindow({samples, sampleCount}, {chroma, ChromaExtractor::kBinsPerOctave});
}

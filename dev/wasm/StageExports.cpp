// The C interface that dev/wasm/stageModule.ts calls. Every pointer is an offset in linear memory.
// An instance holds one stage and is discarded with it, so nothing is destroyed here.
#include <cstdint>
#include <cstdlib>

#include "WasmExport.h"
#include "stage/Stage.h"

using giusto::Stage;
using giusto::StretchPlan;

// Positions are doubles, which JavaScript passes as plain numbers.
extern "C" __attribute__((import_module("env"), import_name("readSourceFrames"))) void
readSourceFrames(double firstFrame, int frameCount, float* samples);

WASM_EXPORT("allocateBytes") void* allocateBytes(size_t byteCount) {
  return std::malloc(byteCount);
}

WASM_EXPORT("freeBytes") void freeBytes(void* bytes) { std::free(bytes); }

WASM_EXPORT("createPlan") StretchPlan* createPlan(double resultFrameCount) {
  return new StretchPlan{{}, static_cast<int64_t>(resultFrameCount)};
}

WASM_EXPORT("appendPass")
void appendPass(StretchPlan* plan, double leadingResampleRatio, double trailingResampleRatio,
                double formantFactor) {
  plan->passes.push_back({leadingResampleRatio, trailingResampleRatio, formantFactor, {}, {}});
}

WASM_EXPORT("appendTableEntry")
void appendTableEntry(StretchPlan* plan, double inputFrame, double outputFrame) {
  plan->passes.back().inputFrames.push_back(inputFrame);
  plan->passes.back().outputFrames.push_back(outputFrame);
}

WASM_EXPORT("createStage")
Stage* createStage(int channelCount, const StretchPlan* plan, double startFrame) {
  const auto readFrames = [](int64_t firstFrame, int frameCount, float* samples) {
    readSourceFrames(static_cast<double>(firstFrame), frameCount, samples);
  };
  return new Stage({channelCount, readFrames}, *plan, static_cast<int64_t>(startFrame));
}

WASM_EXPORT("readFrames") float readFrames(Stage* stage, float* samples, size_t sampleCount) {
  return stage->readFrames({samples, sampleCount});
}

// `samples` receives the left channel and then the right channel.
WASM_EXPORT("readStereoFrames")
float readStereoFrames(Stage* stage, float* samples, size_t frameCount) {
  return stage->readStereoFrames({samples, frameCount}, {samples + frameCount, frameCount});
}

#pragma once

#include <cstdint>
#include <functional>
#include <memory>
#include <span>
#include <vector>

#include "stage/FrameReader.h"
#include "stage/StretchPlan.h"

namespace giusto {

struct StageSource {
  // From 1 to 8.
  int channelCount;
  // Writes interleaved frames. Frames outside the source, at negative positions too, are silent.
  std::function<void(int64_t firstFrame, int frameCount, float* samples)> readFrames;
};

// Returns a reader of the same samples as `step`.
using StepDecorator =
    std::function<std::unique_ptr<FrameReader>(std::unique_ptr<FrameReader> step)>;

// The tempo and pitch stage. Its start-up time does not depend on `startFrame`, and its memory
// does not depend on the length of the source. It uses no threads, files or exceptions of its own.
class Stage {
 public:
  // `decorateStep` receives each resampler and stretcher, so that a caller can run them in
  // parallel.
  Stage(const StageSource& source, const StretchPlan& plan, int64_t startFrame,
        const StepDecorator& decorateStep = std::identity());

  // Fills `samples` with interleaved frames, silent past the end of the result. Returns the
  // largest absolute sample.
  float readFrames(std::span<float> samples);

  // Like readFrames, mixed to two channels of equal size.
  float readStereoFrames(std::span<float> left, std::span<float> right);

 private:
  void readResult(std::span<float> samples);

  std::unique_ptr<FrameReader> output_;
  int64_t remainingFrameCount_;
  std::vector<float> interleavedSamples_;
};

}  // namespace giusto

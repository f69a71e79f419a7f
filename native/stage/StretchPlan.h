#pragma once

#include <cstdint>
#include <vector>

namespace giusto {

// A StretchPass of src/core/stretchPlan.ts: resampler, stretcher and resampler in series.
struct StretchPass {
  // Input frames consumed for each output frame, before and after the stretcher. 1 omits that
  // resampler.
  double leadingResampleRatio = 1;
  double trailingResampleRatio = 1;
  // Scales the spectral envelope inside the stretcher. 1 leaves it unchanged.
  double formantFactor = 1;
  // The stretcher moves inputFrames[i] to outputFrames[i], and interpolates linearly between
  // entries. Both tables are strictly increasing and have the same size, at least 2.
  std::vector<double> inputFrames;
  std::vector<double> outputFrames;
};

// A StretchPlan of src/core/stretchPlan.ts. Without passes, the source is copied.
struct StretchPlan {
  std::vector<StretchPass> passes;
  int64_t resultFrameCount = 0;
};

}  // namespace giusto

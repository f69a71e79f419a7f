#pragma once

#include <cstddef>
#include <cstdint>
#include <optional>
#include <vector>

#include "renderer/RenderInput.h"

namespace giusto {

struct StereoBlock {
  std::vector<float> left;
  std::vector<float> right;
  float peak = 0;
};

// Renders consecutive stereo blocks for the preview. Construction does no work, so that the
// JavaScript thread can do it; the first read opens the file.
class StreamRenderer {
 public:
  StreamRenderer(RenderInput input, int64_t startFrame);

  // Call from one thread at a time. Throws JobError.
  StereoBlock readBlock(size_t frameCount);

 private:
  const RenderInput input_;
  const int64_t startFrame_;
  std::optional<Stage> stage_;
};

}  // namespace giusto

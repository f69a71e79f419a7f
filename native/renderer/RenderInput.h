#pragma once

#include <cstdint>
#include <string>

#include "stage/Stage.h"
#include "stage/StretchPlan.h"

namespace giusto {

// A PcmFile of src/core/pcm.ts and the plan to apply to it.
struct RenderInput {
  std::string sourcePath;
  int channelCount = 0;
  int64_t sourceFrameCount = 0;
  StretchPlan plan;
};

// Opens the source file. Throws JobError.
StageSource openStageSource(const RenderInput& input);

}  // namespace giusto

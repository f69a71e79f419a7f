#include "renderer/RenderInput.h"

#include <memory>

#include "common/JobError.h"
#include "io/PcmFileReader.h"
#include "stage/StereoMix.h"

namespace giusto {

StageSource openStageSource(const RenderInput& input) {
  if (input.channelCount < 1 || input.channelCount > kMaximumChannelCount) {
    throw JobError(error_code::kUnsupportedFormat,
                   "channelCount " + std::to_string(input.channelCount) + " is outside 1 to " +
                       std::to_string(kMaximumChannelCount));
  }
  const auto file =
      std::make_shared<PcmFileReader>(input.sourcePath, input.channelCount, input.sourceFrameCount);
  return {input.channelCount, [file](int64_t firstFrame, int frameCount, float* samples) {
            file->readFrames(firstFrame, frameCount, samples);
          }};
}

}  // namespace giusto

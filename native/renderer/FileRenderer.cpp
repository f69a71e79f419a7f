#include "renderer/FileRenderer.h"

#include <algorithm>
#include <utility>
#include <vector>

#include "io/PcmFileWriter.h"
#include "renderer/ThreadedReader.h"

namespace giusto {
namespace {

constexpr int64_t kBlockFrameCount = 16384;

std::unique_ptr<FrameReader> moveToThread(std::unique_ptr<FrameReader> step) {
  return std::make_unique<ThreadedReader>(std::move(step));
}

}  // namespace

float renderPcmFile(const RenderInput& input, const std::string& outputPath, JobControl& control) {
  Stage stage(openStageSource(input), input.plan, 0, moveToThread);
  PcmFileWriter writer(outputPath, input.channelCount);
  const int64_t resultFrameCount = input.plan.resultFrameCount;
  std::vector<float> samples;
  float peak = 0;
  while (writer.getFrameCount() < resultFrameCount) {
    control.waitIfPausedOrThrowIfCancelled();
    const int64_t frameCount =
        std::min(kBlockFrameCount, resultFrameCount - writer.getFrameCount());
    samples.resize(static_cast<size_t>(frameCount * input.channelCount));
    peak = std::max(peak, stage.readFrames(samples));
    writer.writeFrames(samples.data(), frameCount);
    control.reportProgress(static_cast<double>(writer.getFrameCount()) /
                           static_cast<double>(resultFrameCount));
  }
  writer.commit();
  return peak;
}

}  // namespace giusto

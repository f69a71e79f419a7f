#include "transcoder/decoding/DurationLimit.h"

#include <string>

#include "common/JobError.h"
#include "transcoder/decoding/SampleReader.h"

namespace giusto {
namespace {

// An estimate counts codec padding and block headers, so it is conclusive only beyond this error.
constexpr double kMaxRelativeEstimateError = 0.1;
constexpr double kMaxAbsoluteEstimateErrorMs = 1000;

JobError createDurationError(double maxDurationMs) {
  return {error_code::kDurationLimitExceeded,
          "The audio is longer than maxDurationMs=" + std::to_string(maxDurationMs)};
}

}  // namespace

void checkFrameCount(int64_t frameCount, int sampleRate, double maxDurationMs) {
  if (convertFramesToMs(static_cast<double>(frameCount), sampleRate) > maxDurationMs) {
    throw createDurationError(maxDurationMs);
  }
}

void checkTrackDuration(const InputFile& file, const AudioTrack& track, double maxDurationMs,
                        JobControl& control) {
  const double cutoffMs =
      maxDurationMs * (1 + kMaxRelativeEstimateError) + kMaxAbsoluteEstimateErrorMs;
  const auto estimateMs = openAudioSource(file, track, control)->estimateDurationMs(cutoffMs);
  if (estimateMs && *estimateMs <= maxDurationMs) return;
  if (estimateMs && *estimateMs > cutoffMs) throw createDurationError(maxDurationMs);

  SampleReader reader(openAudioSource(file, track, control));
  int64_t frameCount = 0;
  for (auto samples = reader.readSamples(); !samples.empty(); samples = reader.readSamples()) {
    frameCount += std::ssize(samples) / reader.getChannelCount();
    checkFrameCount(frameCount, reader.getSourceSampleRate(), maxDurationMs);
  }
}

}  // namespace giusto

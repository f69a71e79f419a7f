#include "io/PcmFileReader.h"

#include <algorithm>

#include "common/JobError.h"

namespace giusto {
namespace {

constexpr int64_t kBytesPerSample = sizeof(float);

JobError createTruncationError(const std::string& path, int64_t frameCount) {
  return {error_code::kFileUnavailable,
          path + " holds fewer than frameCount=" + std::to_string(frameCount) + " frames"};
}

}  // namespace

PcmFileReader::PcmFileReader(const std::string& path, int channelCount, int64_t frameCount)
    : file_(path), channelCount_(channelCount), frameCount_(frameCount) {
  if (channelCount < 1 || frameCount < 0) {
    throw JobError(error_code::kUnexpectedError,
                   "Invalid PCM format: channelCount=" + std::to_string(channelCount) +
                       ", frameCount=" + std::to_string(frameCount));
  }
  if (file_.getByteCount() / (channelCount * kBytesPerSample) < frameCount) {
    throw createTruncationError(path, frameCount);
  }
}

void PcmFileReader::readFrames(int64_t firstFrame, int64_t frameCount,
                               float* interleavedSamples) const {
  const int64_t leadingFrameCount = std::clamp<int64_t>(-firstFrame, 0, frameCount);
  const int64_t firstStoredFrame = firstFrame + leadingFrameCount;
  const int64_t storedFrameCount =
      std::clamp<int64_t>(frameCount_ - firstStoredFrame, 0, frameCount - leadingFrameCount);

  float* storedSamples = interleavedSamples + leadingFrameCount * channelCount_;
  std::fill(interleavedSamples, storedSamples, 0.0f);
  std::fill(storedSamples + storedFrameCount * channelCount_,
            interleavedSamples + frameCount * channelCount_, 0.0f);

  const int64_t bytesPerFrame = channelCount_ * kBytesPerSample;
  const auto byteCount = static_cast<size_t>(storedFrameCount * bytesPerFrame);
  if (file_.readAt(firstStoredFrame * bytesPerFrame, storedSamples, byteCount) != byteCount) {
    throw createTruncationError(file_.getPath(), frameCount_);
  }
}

}  // namespace giusto

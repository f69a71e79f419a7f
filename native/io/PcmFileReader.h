#pragma once

#include <cstdint>
#include <string>

#include "io/InputFile.h"

namespace giusto {

// Random access to a PcmFile of src/core/pcm.ts: headerless interleaved 32-bit float samples.
// Every failure is a JobError with `file_unavailable`.
class PcmFileReader {
 public:
  // Fails when the file holds fewer than `frameCount` frames.
  PcmFileReader(const std::string& path, int channelCount, int64_t frameCount);

  int getChannelCount() const { return channelCount_; }
  int64_t getFrameCount() const { return frameCount_; }

  // Fills `interleavedSamples` with `frameCount` frames. Frames before 0 or from getFrameCount()
  // on are silent, so `firstFrame` may be negative. Thread-safe.
  void readFrames(int64_t firstFrame, int64_t frameCount, float* interleavedSamples) const;

 private:
  InputFile file_;
  int channelCount_;
  int64_t frameCount_;
};

}  // namespace giusto

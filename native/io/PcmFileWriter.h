#pragma once

#include <cstdint>
#include <string>
#include <vector>

#include "io/OutputFile.h"

namespace giusto {

// Writes a PcmFile of src/core/pcm.ts through a fixed-size buffer. The file is removed on
// destruction unless commit() succeeded. A full disk is a JobError with `storage_full`.
class PcmFileWriter {
 public:
  PcmFileWriter(const std::string& path, int channelCount);

  int64_t getFrameCount() const { return frameCount_; }

  void writeFrames(const float* interleavedSamples, int64_t frameCount);
  void commit();

 private:
  void flushBuffer();

  OutputFile file_;
  int channelCount_;
  int64_t frameCount_ = 0;
  std::vector<float> buffer_;
};

}  // namespace giusto

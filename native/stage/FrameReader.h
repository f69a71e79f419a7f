#pragma once

#include <cstddef>
#include <cstdint>
#include <functional>
#include <memory>
#include <span>
#include <vector>

namespace giusto {

// An endless sequence of interleaved frames. A subclass produces blocks of a size of its own
// choice, so the samples do not depend on how a caller divides its reads.
class FrameReader {
 public:
  virtual ~FrameReader() = default;
  FrameReader(const FrameReader&) = delete;
  FrameReader& operator=(const FrameReader&) = delete;

  int getChannelCount() const { return channelCount_; }

  // Fills `samples`, whose size is a multiple of the channel count.
  void readSamples(std::span<float> samples);

 protected:
  // The first `preRollFrameCount` frames that the subclass produces are discarded.
  explicit FrameReader(int channelCount, int preRollFrameCount = 0);

  // Replaces the content of `block` with the next frames. It may leave `block` empty.
  virtual void produceBlock(std::vector<float>& block) = 0;

  size_t countSamples(int64_t frameCount) const {
    return static_cast<size_t>(frameCount) * static_cast<size_t>(channelCount_);
  }

 private:
  int channelCount_;
  std::vector<float> block_;
  // Index in `block_` of the next sample. It is past the end while pre-roll remains.
  size_t readIndex_;
};

// Opens a reader whose first frame is `startFrame`, which may be negative.
using FrameReaderFactory = std::function<std::unique_ptr<FrameReader>(int64_t startFrame)>;

}  // namespace giusto

#include "stage/FrameReader.h"

#include <algorithm>

namespace giusto {

FrameReader::FrameReader(int channelCount, int preRollFrameCount)
    : channelCount_(channelCount), readIndex_(countSamples(preRollFrameCount)) {}

void FrameReader::readSamples(std::span<float> samples) {
  while (!samples.empty()) {
    while (readIndex_ >= block_.size()) {
      readIndex_ -= block_.size();
      produceBlock(block_);
    }
    const size_t sampleCount = std::min(samples.size(), block_.size() - readIndex_);
    std::copy_n(block_.data() + readIndex_, sampleCount, samples.data());
    readIndex_ += sampleCount;
    samples = samples.subspan(sampleCount);
  }
}

}  // namespace giusto

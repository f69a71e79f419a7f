#include "transcoder/Peaks.h"

#include <algorithm>
#include <bit>
#include <cmath>
#include <cstdint>

namespace giusto {
namespace {

// FRAMES_PER_WAVEFORM_PEAK of src/core/pcm.ts.
constexpr size_t kFramesPerWaveformPeak = 441;

}  // namespace

// Non-negative floats order like their bits, and compilers vectorize only the integer maximum.
float measurePeak(std::span<const float> samples) {
  int32_t peakBits = 0;
  for (const float sample : samples) {
    peakBits = std::max(peakBits, std::bit_cast<int32_t>(std::abs(sample)));
  }
  return std::bit_cast<float>(peakBits);
}

WaveformPeakCollector::WaveformPeakCollector(int channelCount)
    : samplesPerPeak_(kFramesPerWaveformPeak * channelCount) {}

void WaveformPeakCollector::addSamples(std::span<const float> interleavedSamples) {
  while (!interleavedSamples.empty()) {
    if (remainingSampleCount_ == 0) {
      peaks_.push_back(0);
      remainingSampleCount_ = samplesPerPeak_;
    }
    const size_t sampleCount = std::min(remainingSampleCount_, interleavedSamples.size());
    peaks_.back() = std::max(peaks_.back(), measurePeak(interleavedSamples.first(sampleCount)));
    interleavedSamples = interleavedSamples.subspan(sampleCount);
    remainingSampleCount_ -= sampleCount;
  }
}

}  // namespace giusto

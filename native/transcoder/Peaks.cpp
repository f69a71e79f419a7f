#include "transcoder/Peaks.h"

#include <algorithm>

#include "common/SamplePeak.h"

namespace giusto {
namespace {

// FRAMES_PER_WAVEFORM_PEAK of src/core/pcm.ts.
constexpr size_t kFramesPerWaveformPeak = 441;

}  // namespace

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

#pragma once

#include <cstddef>
#include <span>
#include <utility>
#include <vector>

namespace giusto {

// Collects one peak, over all channels, for every FRAMES_PER_WAVEFORM_PEAK frames.
class WaveformPeakCollector {
 public:
  explicit WaveformPeakCollector(int channelCount);

  void addSamples(std::span<const float> interleavedSamples);
  // The last peak can cover fewer frames.
  std::vector<float> takePeaks() { return std::move(peaks_); }

 private:
  size_t samplesPerPeak_;
  size_t remainingSampleCount_ = 0;
  std::vector<float> peaks_;
};

}  // namespace giusto

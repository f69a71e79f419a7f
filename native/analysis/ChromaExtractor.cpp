#include "analysis/ChromaExtractor.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <numbers>

#include "common/SampleRate.h"
#include "stage/PffftPrefix.h"
// The prefix header must precede the library's header.
#include <audioapi/libs/pffft/pffft.h>

namespace giusto {
namespace {

constexpr double kFftBinWidthHz = kSampleRateHz / ChromaExtractor::kWindowFrameCount;
constexpr double kMiddleCHz = 261.6255653;

// Below this range the FFT cannot separate semitones; above it there are mostly overtones.
constexpr int kFirstFftBin = static_cast<int>(60 / kFftBinWidthHz);
constexpr int kLastFftBin = static_cast<int>(2000 / kFftBinWidthHz);

// A peak is tonal when it exceeds the median of the bins around it by this factor (12 dB).
constexpr float kMinPeakProminence = 4;
constexpr int kMedianRadiusBins = 16;
static_assert(kFirstFftBin >= kMedianRadiusBins);

// The vertex, in bins from the centre, of the parabola through three log amplitudes.
double interpolatePeakOffset(float left, float center, float right) {
  constexpr double kMinAmplitudeRatio = 1e-9;
  const double leftLevel = std::log(left / center + kMinAmplitudeRatio);
  const double rightLevel = std::log(right / center + kMinAmplitudeRatio);
  return 0.5 * (leftLevel - rightLevel) / (leftLevel + rightLevel);
}

// Divides `amplitude` between the two nearest bins, which preserves the tuning of the peak.
void addPeak(double frequencyHz, float amplitude, std::span<float> chroma) {
  const double octaves = std::log2(frequencyHz / kMiddleCHz);
  const double position = (octaves - std::floor(octaves)) * static_cast<double>(chroma.size());
  const auto lowerBin = static_cast<size_t>(position);
  const auto upperWeight = static_cast<float>(position - std::floor(position));
  chroma[lowerBin % chroma.size()] += amplitude * (1 - upperWeight);
  chroma[(lowerBin + 1) % chroma.size()] += amplitude * upperWeight;
}

}  // namespace

ChromaExtractor::ChromaExtractor(int channelCount)
    : channelCount_(channelCount),
      fftSetup_(pffft_new_setup(kWindowFrameCount, PFFFT_REAL), pffft_destroy_setup),
      window_(kWindowFrameCount),
      amplitudes_(kLastFftBin + kMedianRadiusBins + 1) {
  // A Hann window, scaled to average the channels and to give a full-scale sine the amplitude 1.
  const double scale = 2.0 / kWindowFrameCount / channelCount;
  for (int frame = 0; frame < kWindowFrameCount; ++frame) {
    const double phase = 2 * std::numbers::pi * frame / kWindowFrameCount;
    window_[frame] = static_cast<float>(scale * (1 - std::cos(phase)));
  }
}

void ChromaExtractor::measureWindow(std::span<const float> interleavedSamples,
                                    std::span<float> chroma) {
  computeAmplitudes(interleavedSamples);
  std::fill(chroma.begin(), chroma.end(), 0.0f);
  for (int bin = kFirstFftBin; bin <= kLastFftBin; ++bin) {
    if (isTonalPeak(bin)) {
      const double offset =
          interpolatePeakOffset(amplitudes_[bin - 1], amplitudes_[bin], amplitudes_[bin + 1]);
      addPeak((bin + offset) * kFftBinWidthHz, amplitudes_[bin], chroma);
    }
  }
}

ChromaExtractor::AlignedFloats ChromaExtractor::allocateFftBuffer() {
  return {static_cast<float*>(pffft_aligned_malloc(kWindowFrameCount * sizeof(float))),
          pffft_aligned_free};
}

void ChromaExtractor::computeAmplitudes(std::span<const float> interleavedSamples) {
  for (int frame = 0; frame < kWindowFrameCount; ++frame) {
    float sum = 0;
    for (int channel = 0; channel < channelCount_; ++channel) {
      sum += interleavedSamples[frame * channelCount_ + channel];
    }
    fftBuffer_[frame] = sum * window_[frame];
  }
  pffft_transform_ordered(fftSetup_.get(), fftBuffer_.get(), fftBuffer_.get(), fftWorkspace_.get(),
                          PFFFT_FORWARD);
  for (size_t bin = 1; bin < amplitudes_.size(); ++bin) {
    const float amplitude = std::hypot(fftBuffer_[2 * bin], fftBuffer_[2 * bin + 1]);
    amplitudes_[bin] = std::isfinite(amplitude) ? amplitude : 0;
  }
}

bool ChromaExtractor::isTonalPeak(int fftBin) const {
  const float amplitude = amplitudes_[fftBin];
  if (amplitude <= amplitudes_[fftBin - 1] || amplitude < amplitudes_[fftBin + 1]) {
    return false;
  }
  std::array<float, 2 * kMedianRadiusBins + 1> neighbors;
  std::copy_n(&amplitudes_[fftBin - kMedianRadiusBins], neighbors.size(), neighbors.begin());
  std::nth_element(neighbors.begin(), neighbors.begin() + kMedianRadiusBins, neighbors.end());
  return amplitude > kMinPeakProminence * neighbors[kMedianRadiusBins];
}

}  // namespace giusto

#include "stage/Resampler.h"

#include <cmath>

// react-native-audio-api links another r8brain into the app, so this one has its own namespace.
#define r8b giusto_r8b
#define R8B_FASTTIMING 1
#include <audioapi/dsp/r8brain/CDSPResampler.h>

namespace giusto {
namespace {

constexpr int kInputBlockFrameCount = 1024;
// The response is flat up to about 20 kHz.
constexpr double kTransitionBandPercent = 6;
constexpr double kStopBandAttenuationDb = 96;
// Exceeds half the length of the low-pass filter at every ratio from 0.5 to 2.
constexpr int kPreRollFrameCount = 512;
// r8brain casts each rate divided by their common divisor to int, which is undefined unless both
// are integers in range. At this scale, rounding the ratio moves 40 minutes by under 0.02 ms.
constexpr double kOutputRate = 1 << 27;

class Resampler final : public FrameReader {
 public:
  Resampler(const FrameReaderFactory& openInput, int channelCount, double ratio, int64_t startFrame)
      : FrameReader(channelCount, kPreRollFrameCount),
        input_(
            openInput(std::llround(static_cast<double>(startFrame - kPreRollFrameCount) * ratio))),
        inputBlock_(countSamples(kInputBlockFrameCount)),
        channelBlock_(kInputBlockFrameCount) {
    for (int channel = 0; channel < channelCount; ++channel) {
      resamplers_.push_back(std::make_unique<r8b::CDSPResampler>(
          std::round(ratio * kOutputRate), kOutputRate, kInputBlockFrameCount,
          kTransitionBandPercent, kStopBandAttenuationDb));
    }
  }

 private:
  void produceBlock(std::vector<float>& block) override {
    input_->readSamples(inputBlock_);
    const size_t channelCount = resamplers_.size();
    for (size_t channel = 0; channel < channelCount; ++channel) {
      for (size_t frame = 0; frame < channelBlock_.size(); ++frame) {
        channelBlock_[frame] = inputBlock_[frame * channelCount + channel];
      }
      double* output = nullptr;
      const auto frameCount = static_cast<size_t>(
          resamplers_[channel]->process(channelBlock_.data(), kInputBlockFrameCount, output));
      block.resize(frameCount * channelCount);
      for (size_t frame = 0; frame < frameCount; ++frame) {
        block[frame * channelCount + channel] = static_cast<float>(output[frame]);
      }
    }
  }

  std::unique_ptr<FrameReader> input_;
  std::vector<float> inputBlock_;
  std::vector<double> channelBlock_;
  std::vector<std::unique_ptr<r8b::CDSPResampler>> resamplers_;
};

}  // namespace

std::unique_ptr<FrameReader> openResampler(const FrameReaderFactory& openInput, int channelCount,
                                           double ratio, int64_t startFrame) {
  return std::make_unique<Resampler>(openInput, channelCount, ratio, startFrame);
}

}  // namespace giusto

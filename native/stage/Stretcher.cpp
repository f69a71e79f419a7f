#include "stage/Stretcher.h"

#include <algorithm>
#include <cmath>
#include <random>

#include "common/SampleRate.h"
#include "stage/PffftPrefix.h"
// The prefix header must precede the library's headers.
#include <audioapi/libs/signalsmith-stretch/signalsmith-stretch.h>

namespace giusto {
namespace {

constexpr long kRandomSeed = 1;
// The source fundamental that the formant envelope assumes. A higher value merges close formants,
// and Signalsmith's own estimate is less accurate on high voices.
constexpr double kFormantBaseHz = 120;
// The lowest speed given to the phase prediction; it does not affect timing. At exactly 0.5, the
// sidebands of a chord are up to 10 dB higher.
constexpr double kMinimumPredictionSpeed = 0.505;
// The window and hop of Signalsmith's default preset: 120 ms and 30 ms.
constexpr int kWindowFrameCount = 5292;
constexpr int kHopFrameCount = 1323;

// The first hop whose window overlaps `startFrame`. Hops lie on multiples of their length, so one
// window is centred on frame 0 wherever reading starts.
int64_t getFirstHopFrame(int64_t startFrame) {
  const double hopIndex = std::floor(static_cast<double>(startFrame) / kHopFrameCount);
  return (static_cast<int64_t>(hopIndex) + 1) * kHopFrameCount - kWindowFrameCount;
}

// Presents interleaved samples as the `buffer[channel][frame]` that Signalsmith indexes.
struct InterleavedView {
  struct Channel {
    float* firstSample;
    int stride;
    float& operator[](int frame) const { return firstSample[frame * stride]; }
  };

  float* samples;
  int channelCount;
  Channel operator[](int channel) const { return {samples + channel, channelCount}; }
};

class Stretcher final : public FrameReader {
 public:
  Stretcher(const FrameReaderFactory& openInput, int channelCount, const StretchPass& pass,
            int64_t startFrame)
      : FrameReader(channelCount, static_cast<int>(startFrame - getFirstHopFrame(startFrame))),
        pass_(pass),
        outputPosition_(getFirstHopFrame(startFrame)) {
    stretch_.configure(channelCount, kWindowFrameCount, kHopFrameCount);
    stretch_.setFormantFactor(static_cast<float>(pass.formantFactor));
    stretch_.setFormantBase(
        static_cast<float>(kFormantBaseHz * pass.leadingResampleRatio / kSampleRateHz));
    inputPosition_ = getInputEnd() - stretch_.seekLength();
    input_ = openInput(inputPosition_);
  }

 private:
  void produceBlock(std::vector<float>& block) override {
    block.assign(countSamples(kHopFrameCount), 0);
    // The first window that has sound fixes the phases. One centred a hop before frame 0 would move
    // an attack at frame 0 out of the result.
    if (getWindowCenter() > -kHopFrameCount / 2.0) {
      processHop(block);
    }
    outputPosition_ += kHopFrameCount;
  }

  // Seeking before each hop gives Signalsmith the exact speed. Left to infer it from whole frames,
  // Signalsmith is up to 1.3 cents out of tune close to 100%.
  void processHop(std::vector<float>& block) {
    advanceHistory(getInputEnd());
    const InterleavedView history{history_.data(), getChannelCount()};
    stretch_.seek(history, stretch_.seekLength(), std::max(getSpeed(), kMinimumPredictionSpeed));
    stretch_.process(history, 0, InterleavedView{block.data(), getChannelCount()}, kHopFrameCount);
  }

  // Leaves the seekLength() frames before `inputEnd` in `history_`.
  void advanceHistory(int64_t inputEnd) {
    const size_t newSampleCount = countSamples(inputEnd - inputPosition_);
    history_.resize(history_.size() + newSampleCount);
    input_->readSamples(std::span(history_).last(newSampleCount));
    inputPosition_ = inputEnd;
    history_.erase(history_.begin(), history_.end() - stretch_.seekLength() * getChannelCount());
  }

  // The output frame at the centre of the next window.
  double getWindowCenter() const {
    return static_cast<double>(outputPosition_ + stretch_.outputLatency());
  }

  // The input frame that ends the next window. It derives from the absolute position, so rounding
  // does not accumulate.
  int64_t getInputEnd() const {
    return std::llround(interpolateInputFrame(getWindowCenter())) + stretch_.inputLatency();
  }

  // The mean speed over the hop around the next window's centre.
  double getSpeed() const {
    const double hopStart = getWindowCenter() - kHopFrameCount / 2.0;
    return (interpolateInputFrame(hopStart + kHopFrameCount) - interpolateInputFrame(hopStart)) /
           kHopFrameCount;
  }

  // Extrapolates the first and last spans beyond the tables.
  double interpolateInputFrame(double outputFrame) const {
    const std::vector<double>& inputs = pass_.inputFrames;
    const std::vector<double>& outputs = pass_.outputFrames;
    const auto end = static_cast<size_t>(
        std::upper_bound(outputs.begin() + 1, outputs.end() - 1, outputFrame) - outputs.begin());
    const size_t start = end - 1;
    const double speed = (inputs[end] - inputs[start]) / (outputs[end] - outputs[start]);
    return inputs[start] + (outputFrame - outputs[start]) * speed;
  }

  const StretchPass pass_;
  // The engine is named because the default one differs between standard libraries.
  signalsmith::stretch::SignalsmithStretch<float, std::minstd_rand> stretch_{kRandomSeed};
  std::unique_ptr<FrameReader> input_;
  std::vector<float> history_;
  int64_t inputPosition_ = 0;
  int64_t outputPosition_;
};

}  // namespace

std::unique_ptr<FrameReader> openStretcher(const FrameReaderFactory& openInput, int channelCount,
                                           const StretchPass& pass, int64_t startFrame) {
  return std::make_unique<Stretcher>(openInput, channelCount, pass, startFrame);
}

}  // namespace giusto

#include "stage/Stretcher.h"

#include <algorithm>
#include <cmath>
#include <random>

#include "stage/PffftPrefix.h"
// The prefix header must precede the library's headers.
#include <audioapi/libs/signalsmith-stretch/signalsmith-stretch.h>

namespace giusto {
namespace {

constexpr float kSampleRateHz = 44100;
constexpr long kRandomSeed = 1;
// The fundamental that the formant envelope assumes. Signalsmith's own estimate is less accurate
// on high voices.
constexpr float kFormantBaseHz = 200;
// Output is complete once every analysis window that overlaps it has been added.
constexpr int kPreRollFrameCount = 3 * 1323;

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
      : FrameReader(channelCount, kPreRollFrameCount),
        pass_(pass),
        outputPosition_(startFrame - kPreRollFrameCount) {
    stretch_.presetDefault(channelCount, kSampleRateHz);
    stretch_.setFormantFactor(static_cast<float>(pass.formantFactor));
    stretch_.setFormantBase(kFormantBaseHz / kSampleRateHz);

    const int hopFrameCount = stretch_.intervalSamples();
    const int64_t inputEnd = getInputEnd(outputPosition_);
    const double speed =
        static_cast<double>(getInputEnd(outputPosition_ + hopFrameCount) - inputEnd) /
        hopFrameCount;
    inputPosition_ = inputEnd - stretch_.seekLength();
    input_ = openInput(inputPosition_);
    const int frameCount = readInputUntil(inputEnd);
    stretch_.seek(InterleavedView{inputBlock_.data(), channelCount}, frameCount, speed);
  }

 private:
  // One block is one analysis hop, so that each window is centred exactly where the tables say.
  void produceBlock(std::vector<float>& block) override {
    const int hopFrameCount = stretch_.intervalSamples();
    outputPosition_ += hopFrameCount;
    const int inputFrameCount = readInputUntil(getInputEnd(outputPosition_));
    block.resize(countSamples(hopFrameCount));
    stretch_.process(InterleavedView{inputBlock_.data(), getChannelCount()}, inputFrameCount,
                     InterleavedView{block.data(), getChannelCount()}, hopFrameCount);
  }

  // Returns the count of frames read into `inputBlock_`.
  int readInputUntil(int64_t inputEnd) {
    const int frameCount = static_cast<int>(inputEnd - inputPosition_);
    inputBlock_.resize(countSamples(frameCount));
    input_->readSamples(inputBlock_);
    inputPosition_ = inputEnd;
    return frameCount;
  }

  // The input that Signalsmith must have received before it produces `outputFrame`. It derives
  // from the absolute position, so rounding does not accumulate.
  int64_t getInputEnd(int64_t outputFrame) const {
    const auto windowCenter = static_cast<double>(outputFrame + stretch_.outputLatency());
    return std::llround(interpolateInputFrame(windowCenter)) + stretch_.inputLatency();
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
  std::vector<float> inputBlock_;
  int64_t inputPosition_ = 0;
  int64_t outputPosition_;
};

}  // namespace

std::unique_ptr<FrameReader> openStretcher(const FrameReaderFactory& openInput, int channelCount,
                                           const StretchPass& pass, int64_t startFrame) {
  return std::make_unique<Stretcher>(openInput, channelCount, pass, startFrame);
}

}  // namespace giusto

#include "stage/Stage.h"

#include <algorithm>

#include "common/SamplePeak.h"
#include "stage/Resampler.h"
#include "stage/StereoMix.h"
#include "stage/Stretcher.h"

namespace giusto {
namespace {

constexpr int kSourceBlockFrameCount = 8192;

class SourceReader final : public FrameReader {
 public:
  SourceReader(const StageSource& source, int64_t startFrame)
      : FrameReader(source.channelCount), source_(source), position_(startFrame) {}

 private:
  void produceBlock(std::vector<float>& block) override {
    block.resize(countSamples(kSourceBlockFrameCount));
    source_.readFrames(position_, kSourceBlockFrameCount, block.data());
    position_ += kSourceBlockFrameCount;
  }

  const StageSource source_;
  int64_t position_;
};

// Each step opens its own input, because only it knows how much history it needs.
std::unique_ptr<FrameReader> openSteps(const StageSource& source, const StretchPlan& plan,
                                       int64_t startFrame, const StepDecorator& decorateStep) {
  FrameReaderFactory openOutput = [&](int64_t firstFrame) {
    return std::make_unique<SourceReader>(source, firstFrame);
  };
  const auto appendResampler = [&](double ratio) {
    if (ratio == 1) return;
    openOutput = [&, openInput = openOutput, ratio](int64_t firstFrame) {
      return decorateStep(openResampler(openInput, source.channelCount, ratio, firstFrame));
    };
  };
  for (const StretchPass& pass : plan.passes) {
    appendResampler(pass.leadingResampleRatio);
    openOutput = [&, openInput = openOutput](int64_t firstFrame) {
      return decorateStep(openStretcher(openInput, source.channelCount, pass, firstFrame));
    };
    appendResampler(pass.trailingResampleRatio);
  }
  return openOutput(startFrame);
}

}  // namespace

Stage::Stage(const StageSource& source, const StretchPlan& plan, int64_t startFrame,
             const StepDecorator& decorateStep)
    : output_(openSteps(source, plan, startFrame, decorateStep)),
      remainingFrameCount_(std::max<int64_t>(0, plan.resultFrameCount - startFrame)) {}

float Stage::readFrames(std::span<float> samples) {
  readResult(samples);
  return measurePeak(samples);
}

float Stage::readStereoFrames(std::span<float> left, std::span<float> right) {
  const int channelCount = output_->getChannelCount();
  interleavedSamples_.resize(left.size() * static_cast<size_t>(channelCount));
  readResult(interleavedSamples_);
  mixToStereo(interleavedSamples_, channelCount, left, right);
  return std::max(measurePeak(left), measurePeak(right));
}

void Stage::readResult(std::span<float> samples) {
  const int64_t channelCount = output_->getChannelCount();
  const int64_t frameCount =
      std::min(remainingFrameCount_, static_cast<int64_t>(samples.size()) / channelCount);
  const auto sampleCount = static_cast<size_t>(frameCount * channelCount);
  output_->readSamples(samples.first(sampleCount));
  std::fill_n(samples.data() + sampleCount, samples.size() - sampleCount, 0.0f);
  remainingFrameCount_ -= frameCount;
}

}  // namespace giusto

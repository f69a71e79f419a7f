#include <doctest/doctest.h>

#include <algorithm>
#include <cmath>
#include <numbers>
#include <vector>

#include "stage/PffftPrefix.h"
#include "stage/Stage.h"
// The prefix header must precede the library's header.
#include <audioapi/libs/pffft/pffft.h>

namespace giusto {
namespace {

constexpr int64_t kFramesPerSecond = 44100;
constexpr double kToneHz = 440;
constexpr double kToneAmplitude = 0.5;

void readTone(int64_t firstFrame, int frameCount, float* samples) {
  for (int index = 0; index < frameCount; ++index) {
    const double seconds = static_cast<double>(firstFrame + index) / kFramesPerSecond;
    samples[index] =
        static_cast<float>(kToneAmplitude * std::sin(2 * std::numbers::pi * kToneHz * seconds));
  }
}

// One impulse, half a second into the source.
void readImpulse(int64_t firstFrame, int frameCount, float* samples) {
  for (int index = 0; index < frameCount; ++index) {
    samples[index] = firstFrame + index == kFramesPerSecond / 2 ? 1 : 0;
  }
}

// One second of result.
StretchPlan createPlan(double speed, double pitchRatio) {
  StretchPass pass;
  pass.leadingResampleRatio = pitchRatio;
  pass.inputFrames = {0, speed / pitchRatio};
  pass.outputFrames = {0, 1};
  return {{pass}, kFramesPerSecond};
}

std::vector<float> renderInBlocks(const StageSource& source, const StretchPlan& plan,
                                  size_t blockFrameCount = kFramesPerSecond) {
  Stage stage(source, plan, 0);
  std::vector<float> samples(kFramesPerSecond);
  for (size_t start = 0; start < samples.size(); start += blockFrameCount) {
    stage.readFrames(std::span(samples).subspan(start, blockFrameCount));
  }
  return samples;
}

// The amplitude at `frequencyHz` over one second. An error of 0.1 Hz lowers it by 1.6%.
double measureAmplitude(const std::vector<float>& samples, double frequencyHz) {
  double real = 0;
  double imaginary = 0;
  for (size_t frame = 0; frame < samples.size(); ++frame) {
    const double phase =
        2 * std::numbers::pi * frequencyHz * static_cast<double>(frame) / kFramesPerSecond;
    real += samples[frame] * std::cos(phase);
    imaginary += samples[frame] * std::sin(phase);
  }
  return 2 * std::hypot(real, imaginary) / kFramesPerSecond;
}

TEST_CASE("the FFT uses SIMD") { CHECK(pffft_simd_size() == 4); }

TEST_CASE("a tempo change keeps the pitch and the level") {
  const auto samples = renderInBlocks({1, readTone}, createPlan(1.2, 1));

  CHECK(measureAmplitude(samples, kToneHz) == doctest::Approx(kToneAmplitude).epsilon(0.01));
}

TEST_CASE("a key shift multiplies the pitch by its ratio") {
  // 1.414213562373095 has a floating-point common divisor with 1 that overflows r8brain's int.
  for (const double ratio : {0.5, 0.8408964152537145, 1.414213562373095, 1.8}) {
    CAPTURE(ratio);
    const auto samples = renderInBlocks({1, readTone}, createPlan(1, ratio));

    CHECK(measureAmplitude(samples, kToneHz * ratio) ==
          doctest::Approx(kToneAmplitude).epsilon(0.01));
  }
}

TEST_CASE("an impulse lands within 1 ms of its position") {
  const auto samples = renderInBlocks({1, readImpulse}, createPlan(1.25, 1.1));

  const auto peak = std::max_element(samples.begin(), samples.end(), [](float first, float second) {
    return std::abs(first) < std::abs(second);
  });
  const double peakSeconds = static_cast<double>(peak - samples.begin()) / kFramesPerSecond;
  CHECK(std::abs(peakSeconds - 0.5 / 1.25) < 0.001);
}

TEST_CASE("the samples do not depend on the block size") {
  const StretchPlan plan = createPlan(0.8, 1.1);

  CHECK(renderInBlocks({1, readTone}, plan, 7) == renderInBlocks({1, readTone}, plan));
}

}  // namespace
}  // namespace giusto

#include "stage/StereoMix.h"

#include <cstddef>

namespace giusto {
namespace {

struct StereoGain {
  float left;
  float right;
};

// The coefficients of ITU-R BS.775, which omits the low-frequency channel.
constexpr float kMinus3Db = 0.70710678f;
constexpr StereoGain kLeft{1, 0};
constexpr StereoGain kRight{0, 1};
constexpr StereoGain kCenter{kMinus3Db, kMinus3Db};
constexpr StereoGain kLowFrequency{0, 0};
constexpr StereoGain kSurroundLeft{kMinus3Db, 0};
constexpr StereoGain kSurroundRight{0, kMinus3Db};
constexpr StereoGain kBackCenter{0.5f, 0.5f};

// Mono, stereo, 3.0, 4.0, 5.0, 5.1, 6.1 and 7.1.
constexpr StereoGain kLayouts[kMaximumChannelCount][kMaximumChannelCount] = {
    {{1, 1}},
    {kLeft, kRight},
    {kLeft, kRight, kCenter},
    {kLeft, kRight, kCenter, kBackCenter},
    {kLeft, kRight, kCenter, kSurroundLeft, kSurroundRight},
    {kLeft, kRight, kCenter, kLowFrequency, kSurroundLeft, kSurroundRight},
    {kLeft, kRight, kCenter, kLowFrequency, kBackCenter, kSurroundLeft, kSurroundRight},
    {kLeft, kRight, kCenter, kLowFrequency, kSurroundLeft, kSurroundRight, kSurroundLeft,
     kSurroundRight},
};

}  // namespace

void mixToStereo(std::span<const float> interleavedSamples, int channelCount, std::span<float> left,
                 std::span<float> right) {
  const std::span<const StereoGain> gains(kLayouts[channelCount - 1],
                                          static_cast<size_t>(channelCount));
  // Every layout is symmetric, so both sides have the same total.
  float totalGain = 0;
  for (const StereoGain& gain : gains) {
    totalGain += gain.left;
  }
  for (size_t frame = 0; frame < left.size(); ++frame) {
    float leftSum = 0;
    float rightSum = 0;
    for (size_t channel = 0; channel < gains.size(); ++channel) {
      const float sample = interleavedSamples[frame * gains.size() + channel];
      leftSum += sample * gains[channel].left;
      rightSum += sample * gains[channel].right;
    }
    left[frame] = leftSum / totalGain;
    right[frame] = rightSum / totalGain;
  }
}

}  // namespace giusto

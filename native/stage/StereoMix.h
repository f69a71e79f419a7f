#pragma once

#include <span>

namespace giusto {

inline constexpr int kMaximumChannelCount = 8;

// Mixes frames in the channel order of a PcmFile. Mono is duplicated, stereo is copied,
// and a downmix never exceeds the largest input sample.
void mixToStereo(std::span<const float> interleavedSamples, int channelCount, std::span<float> left,
                 std::span<float> right);

}  // namespace giusto

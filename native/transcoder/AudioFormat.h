#pragma once

#include <vector>

#include "transcoder/ffmpeg/FfmpegHandles.h"

namespace giusto {

// SAMPLE_RATE_HZ of src/core/pcm.ts.
inline constexpr int kPcmSampleRateHz = 44100;

bool isSupportedFormat(int channelCount, int sampleRate);
// Throws `unsupported_format` unless isSupportedFormat().
void checkSupportedFormat(int channelCount, int sampleRate);

// The channel order of a PcmFile with 1 to 8 channels.
AVChannelLayout getPcmChannelLayout(int channelCount);

// For each channel of getPcmChannelLayout(), the index of the source channel that fills it.
// Channels keep their position where it exists, and the others fill what is left, in order.
std::vector<int> createChannelMap(const AVChannelLayout& sourceLayout);

}  // namespace giusto

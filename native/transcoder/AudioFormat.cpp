#include "transcoder/AudioFormat.h"

#include <algorithm>
#include <array>
#include <cstdint>
#include <string>

#include "common/JobError.h"

namespace giusto {
namespace {

constexpr int kMinSampleRateHz = 1000;
constexpr int kMaxSampleRateHz = 768000;

// Indexed by channel count - 1. All but 6.1 are channel configurations that AAC predefines.
constexpr std::array<uint64_t, 8> kChannelMasks = {
    AV_CH_LAYOUT_MONO,    AV_CH_LAYOUT_STEREO,       AV_CH_LAYOUT_SURROUND,
    AV_CH_LAYOUT_4POINT0, AV_CH_LAYOUT_5POINT0_BACK, AV_CH_LAYOUT_5POINT1_BACK,
    AV_CH_LAYOUT_6POINT1, AV_CH_LAYOUT_7POINT1};

}  // namespace

bool isSupportedFormat(int channelCount, int sampleRate) {
  return channelCount >= 1 && channelCount <= static_cast<int>(kChannelMasks.size()) &&
         sampleRate >= kMinSampleRateHz && sampleRate <= kMaxSampleRateHz;
}

void checkSupportedFormat(int channelCount, int sampleRate) {
  if (isSupportedFormat(channelCount, sampleRate)) return;
  throw JobError(error_code::kUnsupportedFormat,
                 "Unsupported format: channelCount=" + std::to_string(channelCount) +
                     ", sampleRate=" + std::to_string(sampleRate));
}

AVChannelLayout getPcmChannelLayout(int channelCount) {
  checkSupportedFormat(channelCount, kPcmSampleRateHz);
  AVChannelLayout layout{};
  av_channel_layout_from_mask(&layout, kChannelMasks[channelCount - 1]);
  return layout;
}

std::vector<int> createChannelMap(const AVChannelLayout& sourceLayout) {
  const AVChannelLayout layout = getPcmChannelLayout(sourceLayout.nb_channels);
  std::vector<int> channelMap;
  for (int index = 0; index < layout.nb_channels; ++index) {
    const AVChannel position = av_channel_layout_channel_from_index(&layout, index);
    channelMap.push_back(av_channel_layout_index_from_channel(&sourceLayout, position));
  }
  for (int sourceIndex = 0; sourceIndex < layout.nb_channels; ++sourceIndex) {
    if (std::find(channelMap.begin(), channelMap.end(), sourceIndex) != channelMap.end()) continue;
    *std::find_if(channelMap.begin(), channelMap.end(), [](int index) { return index < 0; }) =
        sourceIndex;
  }
  return channelMap;
}

}  // namespace giusto

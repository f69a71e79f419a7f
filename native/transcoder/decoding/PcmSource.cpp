#include "transcoder/decoding/PcmSource.h"

#include <bit>
#include <string>
#include <vector>

#include "common/JobError.h"
#include "transcoder/AudioFormat.h"
#include "transcoder/container/RangeReader.h"
#include "transcoder/decoding/PcmSamples.h"

namespace giusto {
namespace {

AVChannelLayout getChannelLayout(const PcmTrack& track) {
  if (std::popcount(track.channelMask) != track.channelCount) {
    return getPcmChannelLayout(track.channelCount);
  }
  AVChannelLayout layout{};
  av_channel_layout_from_mask(&layout, track.channelMask);
  return layout;
}

class PcmSource : public AudioSource {
 public:
  PcmSource(const InputFile& file, const PcmTrack& track, JobControl& control)
      : track_(track),
        layout_(getChannelLayout(track)),
        reader_(file, {track.samples}, control),
        bytesPerFrame_(track.encoding.bytesPerSample * track.channelCount),
        bytes_(kFramesPerBlock * bytesPerFrame_) {}

  BlockPtr readBlock() override {
    const size_t byteCount = reader_.readBytes(bytes_.data(), bytes_.size());
    reader_.rethrowFailure();
    return convertPcmToBlock({bytes_.data(), byteCount}, track_.encoding, layout_,
                             track_.sampleRate);
  }

  double getProgress() const override { return reader_.getProgress(); }

  std::optional<double> estimateDurationMs(double) override {
    const int64_t frameCount = reader_.getByteCount() / bytesPerFrame_;
    return convertFramesToMs(static_cast<double>(frameCount), track_.sampleRate);
  }

 private:
  PcmTrack track_;
  AVChannelLayout layout_;
  RangeReader reader_;
  int bytesPerFrame_;
  std::vector<uint8_t> bytes_;
};

}  // namespace

std::unique_ptr<AudioSource> openSource(const InputFile& file, const PcmTrack& track,
                                        JobControl& control) {
  checkSupportedFormat(track.channelCount, track.sampleRate);
  if (!isSupportedEncoding(track.encoding)) {
    throw JobError(error_code::kUnsupportedFormat,
                   "Unsupported bytesPerSample=" + std::to_string(track.encoding.bytesPerSample));
  }
  return std::make_unique<PcmSource>(file, track, control);
}

}  // namespace giusto

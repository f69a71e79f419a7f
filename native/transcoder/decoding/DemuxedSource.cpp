#include "transcoder/decoding/DemuxedSource.h"

#include "common/JobError.h"
#include "transcoder/decoding/PacketDecoder.h"
#include "transcoder/decoding/PcmSamples.h"

namespace giusto {
namespace {

class DemuxedSource : public AudioSource {
 public:
  DemuxedSource(const InputFile& file, const DemuxedTrack& track, JobControl& control)
      : demuxer_(file, track, control),
        decoder_(createPacketDecoder(*demuxer_.getSelectedStream().codecpar)),
        countedDurationMs_(track.durationMs),
        maxChannelCount_(track.maxChannelCount) {
    if (!decoder_) throw JobError(error_code::kUnsupportedFormat, "No decoder for the stream");
  }

  BlockPtr readBlock() override {
    while (true) {
      if (BlockPtr block = decoder_->receiveBlock()) return block;
      const PacketPtr packet = demuxer_.readPacket();
      if (!packet) return nullptr;
      decoder_->sendPacket(*packet);
    }
  }

  int getMaxChannelCount() const override { return maxChannelCount_; }

  double getProgress() const override { return demuxer_.getProgress(); }

  std::optional<double> estimateDurationMs(double cutoffMs) override {
    if (countedDurationMs_) return countedDurationMs_;
    const AVStream& stream = demuxer_.getSelectedStream();
    const double declaredMs =
        static_cast<double>(stream.duration) * av_q2d(stream.time_base) * 1000;
    if (declaredMs > 0 && declaredMs <= cutoffMs) return declaredMs;
    return sumPacketDurationsMs(cutoffMs);
  }

 private:
  // Counts the packets that the file really holds. Timestamps come from the header, so the second
  // decoded block, the first that priming cannot shorten, supplies the duration of a packet.
  // PCM packets vary in length.
  std::optional<double> sumPacketDurationsMs(double cutoffMs) {
    if (findPcmEncoding(demuxer_.getSelectedStream().codecpar->codec_id)) return std::nullopt;
    const BlockPtr block = readBlock() ? readBlock() : nullptr;
    if (!block) return std::nullopt;
    const double packetDurationMs = convertFramesToMs(block->nb_samples, block->sample_rate);
    double durationMs = 0;
    while (durationMs <= cutoffMs) {
      const PacketPtr packet = demuxer_.readPacket();
      if (!packet) break;
      if ((packet->flags & AV_PKT_FLAG_DISCARD) == 0) durationMs += packetDurationMs;
    }
    return durationMs;
  }

  Demuxer demuxer_;
  std::unique_ptr<PacketDecoder> decoder_;
  std::optional<double> countedDurationMs_;
  int maxChannelCount_;
};

}  // namespace

std::unique_ptr<AudioSource> openSource(const InputFile& file, const DemuxedTrack& track,
                                        JobControl& control) {
  return std::make_unique<DemuxedSource>(file, track, control);
}

BlockPtr decodeFirstPacket(const InputFile& file, const DemuxedTrack& track, JobControl& control) {
  Demuxer demuxer(file, track, control);
  const auto decoder = createPacketDecoder(*demuxer.getSelectedStream().codecpar);
  if (!decoder) return nullptr;
  while (const PacketPtr packet = demuxer.readPacket()) {
    av_packet_free_side_data(packet.get());
    packet->flags &= ~AV_PKT_FLAG_DISCARD;
    decoder->sendPacket(*packet);
    if (BlockPtr block = decoder->receiveBlock()) return block;
  }
  return nullptr;
}

}  // namespace giusto

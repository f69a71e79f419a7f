#include "transcoder/decoding/PacketDecoder.h"

#include <utility>

#include "transcoder/AudioFormat.h"
#include "transcoder/container/Demuxer.h"
#include "transcoder/decoding/Mp3Decoder.h"
#include "transcoder/decoding/PcmSamples.h"

namespace giusto {
namespace {

class FfmpegPacketDecoder : public PacketDecoder {
 public:
  explicit FfmpegPacketDecoder(CodecContextPtr context) : context_(std::move(context)) {}

  void sendPacket(const AVPacket& packet) override {
    const bool isCutShort = (packet.flags & AV_PKT_FLAG_CORRUPT) != 0;
    if (!isCutShort) avcodec_send_packet(context_.get(), &packet);
  }

  BlockPtr receiveBlock() override {
    BlockPtr block(checkAllocation(av_frame_alloc()));
    while (avcodec_receive_frame(context_.get(), block.get()) >= 0) {
      if (isSupportedFormat(block->ch_layout.nb_channels, block->sample_rate)) return block;
    }
    return nullptr;
  }

 private:
  CodecContextPtr context_;
};

class PcmPacketDecoder : public PacketDecoder {
 public:
  PcmPacketDecoder(const AVCodecParameters& parameters, PcmEncoding encoding)
      : parameters_(copyCodecParameters(parameters)), encoding_(encoding) {}

  void sendPacket(const AVPacket& packet) override {
    const int bytesPerFrame = encoding_.bytesPerSample * parameters_->ch_layout.nb_channels;
    const auto [firstFrame, frameCount] = trimmer_.trimPacket(packet, packet.size / bytesPerFrame);
    if (frameCount == 0) return;
    block_ = convertPcmToBlock(
        {packet.data + firstFrame * bytesPerFrame, static_cast<size_t>(frameCount * bytesPerFrame)},
        encoding_, parameters_->ch_layout, parameters_->sample_rate);
  }

  BlockPtr receiveBlock() override { return std::move(block_); }

 private:
  CodecParametersPtr parameters_;
  PcmEncoding encoding_;
  PacketTrimmer trimmer_;
  BlockPtr block_;
};

std::unique_ptr<PacketDecoder> createFfmpegDecoder(const AVCodecParameters& parameters) {
  const AVCodec* codec = avcodec_find_decoder(parameters.codec_id);
  CodecContextPtr context(checkAllocation(avcodec_alloc_context3(codec)));
  setOptions(context.get(), {{"codec_whitelist", "aac,alac,flac"}});
  if (avcodec_parameters_to_context(context.get(), &parameters) < 0) return nullptr;
  if (avcodec_open2(context.get(), codec, nullptr) < 0) return nullptr;
  return std::make_unique<FfmpegPacketDecoder>(std::move(context));
}

std::unique_ptr<PacketDecoder> createPcmDecoder(const AVCodecParameters& parameters) {
  const auto encoding = findPcmEncoding(parameters.codec_id);
  if (!encoding || !isSupportedFormat(parameters.ch_layout.nb_channels, parameters.sample_rate)) {
    return nullptr;
  }
  return std::make_unique<PcmPacketDecoder>(parameters, *encoding);
}

}  // namespace

std::unique_ptr<PacketDecoder> createPacketDecoder(const AVCodecParameters& parameters) {
  switch (parameters.codec_id) {
    case AV_CODEC_ID_AAC:
    case AV_CODEC_ID_ALAC:
    case AV_CODEC_ID_FLAC:
      return createFfmpegDecoder(parameters);
    case AV_CODEC_ID_MP2:
    case AV_CODEC_ID_MP3:
      return createMp3Decoder();
    default:
      return createPcmDecoder(parameters);
  }
}

}  // namespace giusto

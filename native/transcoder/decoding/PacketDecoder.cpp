#include "transcoder/decoding/PacketDecoder.h"

#include <utility>

#include "transcoder/AudioFormat.h"
#include "transcoder/decoding/PcmSamples.h"

namespace giusto {
namespace {

// The phone's FFmpeg has exactly these decoders. Its `mp3` decodes layer II as well.
const AVCodec* findDecoder(AVCodecID codecId) {
  switch (codecId) {
    case AV_CODEC_ID_AAC:
      return avcodec_find_decoder_by_name("aac");
    case AV_CODEC_ID_ALAC:
      return avcodec_find_decoder_by_name("alac");
    case AV_CODEC_ID_FLAC:
      return avcodec_find_decoder_by_name("flac");
    case AV_CODEC_ID_MP2:
    case AV_CODEC_ID_MP3:
      return avcodec_find_decoder_by_name("mp3");
    default:
      return nullptr;
  }
}

class CompressedPacketDecoder : public PacketDecoder {
 public:
  explicit CompressedPacketDecoder(CodecContextPtr context) : context_(std::move(context)) {}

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
    if ((packet.flags & AV_PKT_FLAG_DISCARD) != 0) return;
    block_ = convertPcmToBlock({packet.data, static_cast<size_t>(packet.size)}, encoding_,
                               parameters_->ch_layout, parameters_->sample_rate);
  }

  BlockPtr receiveBlock() override { return std::move(block_); }

 private:
  CodecParametersPtr parameters_;
  PcmEncoding encoding_;
  BlockPtr block_;
};

}  // namespace

std::unique_ptr<PacketDecoder> createPacketDecoder(const AVCodecParameters& parameters) {
  if (const auto encoding = findPcmEncoding(parameters.codec_id)) {
    if (!isSupportedFormat(parameters.ch_layout.nb_channels, parameters.sample_rate))
      return nullptr;
    return std::make_unique<PcmPacketDecoder>(parameters, *encoding);
  }

  const AVCodec* codec = findDecoder(parameters.codec_id);
  if (codec == nullptr) return nullptr;
  CodecContextPtr context(checkAllocation(avcodec_alloc_context3(codec)));
  if (avcodec_parameters_to_context(context.get(), &parameters) < 0) return nullptr;
  context->codec_id = codec->id;
  if (avcodec_open2(context.get(), codec, nullptr) < 0) return nullptr;
  return std::make_unique<CompressedPacketDecoder>(std::move(context));
}

}  // namespace giusto

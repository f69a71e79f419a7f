#include "transcoder/encoding/AacEncoder.h"

#include <algorithm>
#include <utility>

#include "common/JobError.h"
#include "transcoder/AudioFormat.h"

namespace giusto {
namespace {

// Packets that are encoded before a run and dropped. Adjacent packets overlap, and cancel their
// aliasing only if their window shapes match. The encoder chooses shapes from the last few blocks
// alone, so after these it agrees with the encoder of the previous run, and its rate has settled.
constexpr int64_t kWarmUpPacketCount = 8;

}  // namespace

AacEncoder::AacEncoder(const PcmFileReader& source, float gain, int bitrateKbps)
    : source_(source),
      layout_(getPcmChannelLayout(source.getChannelCount())),
      gain_(gain),
      bitrateKbps_(bitrateKbps) {}

int64_t AacEncoder::getPacketCount() const {
  return 1 + (source_.getFrameCount() + kFramesPerPacket - 1) / kFramesPerPacket;
}

CodecParametersPtr AacEncoder::createCodecParameters() const {
  CodecParametersPtr parameters(checkAllocation(avcodec_parameters_alloc()));
  checkResult(avcodec_parameters_from_context(parameters.get(), openCodec().get()),
              error_code::kUnexpectedError, "avcodec_parameters_from_context");
  return parameters;
}

std::vector<PacketPtr> AacEncoder::encodePackets(int64_t firstPacket, int64_t packetCount,
                                                 JobControl& control) const {
  const CodecContextPtr codec = openCodec();
  std::vector<PacketPtr> packets;
  // A codec's first packet has the index of its first block. The source is padded with silence at
  // its end, so the codec is never flushed. Warming up on silence would overshoot the bitrate.
  int64_t blockIndex = std::max<int64_t>(firstPacket - kWarmUpPacketCount, 0);
  int64_t packetIndex = blockIndex;
  while (std::ssize(packets) < packetCount) {
    control.waitIfPausedOrThrowIfCancelled();
    PacketPtr packet = createPacket();
    const int result = avcodec_receive_packet(codec.get(), packet.get());
    if (result == AVERROR(EAGAIN)) {
      checkResult(avcodec_send_frame(codec.get(), readBlock(blockIndex++).get()),
                  error_code::kUnexpectedError, "avcodec_send_frame");
      continue;
    }
    checkResult(result, error_code::kUnexpectedError, "avcodec_receive_packet");
    if (packetIndex++ >= firstPacket) packets.push_back(std::move(packet));
  }
  return packets;
}

CodecContextPtr AacEncoder::openCodec() const {
  const AVCodec* codec = avcodec_find_encoder_by_name("aac");
  CodecContextPtr context(checkAllocation(avcodec_alloc_context3(codec)));
  context->sample_fmt = AV_SAMPLE_FMT_FLTP;
  context->sample_rate = kPcmSampleRateHz;
  context->time_base = {1, kPcmSampleRateHz};
  context->ch_layout = layout_;
  context->bit_rate = int64_t{bitrateKbps_} * 1000;
  // BITEXACT keeps the encoder's version string out of the packets.
  context->flags |= AV_CODEC_FLAG_GLOBAL_HEADER | AV_CODEC_FLAG_BITEXACT;
  // Noise shaping, noise substitution and intensity stereo raise decoded peaks by several dB.
  setOptions(context.get(),
             {{"aac_coder", "fast"}, {"aac_tns", "0"}, {"aac_pns", "0"}, {"aac_is", "0"}});
  checkResult(avcodec_open2(context.get(), codec, nullptr), error_code::kUnexpectedError,
              "avcodec_open2");
  return context;
}

BlockPtr AacEncoder::readBlock(int64_t blockIndex) const {
  const int channelCount = layout_.nb_channels;
  std::vector<float> interleavedSamples(kFramesPerPacket * channelCount);
  source_.readFrames(blockIndex * kFramesPerPacket, kFramesPerPacket, interleavedSamples.data());

  BlockPtr block = createBlock(AV_SAMPLE_FMT_FLTP, layout_, kPcmSampleRateHz, kFramesPerPacket);
  block->pts = blockIndex * kFramesPerPacket;
  for (int channel = 0; channel < channelCount; ++channel) {
    auto* plane = reinterpret_cast<float*>(block->extended_data[channel]);
    for (int frame = 0; frame < kFramesPerPacket; ++frame) {
      plane[frame] = interleavedSamples[frame * channelCount + channel] * gain_;
    }
  }
  return block;
}

}  // namespace giusto

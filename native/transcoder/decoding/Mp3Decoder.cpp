#include "transcoder/decoding/Mp3Decoder.h"

#include <algorithm>
#include <array>
#include <utility>

#include "transcoder/AudioFormat.h"
#include "transcoder/container/Demuxer.h"
#include "transcoder/container/MpegFrameHeader.h"
#include "transcoder/decoding/Miniaudio.h"

namespace giusto {
namespace {

class Mp3Decoder : public PacketDecoder {
 public:
  Mp3Decoder() { ma_dr_mp3dec_init(&decoder_); }

  void sendPacket(const AVPacket& packet) override {
    const auto header = parseMpegFrameHeader(
        {reinterpret_cast<const char*>(packet.data), static_cast<size_t>(packet.size)});
    if (!header) return;
    ma_dr_mp3dec_frame_info info{};
    const int decodedFrameCount =
        ma_dr_mp3dec_decode_frame(&decoder_, packet.data, packet.size, samples_.data(), &info);
    if (info.channels == 0) return;
    // A frame whose bit reservoir is missing, as after a cut, keeps its time as silence.
    if (decodedFrameCount == 0) samples_.fill(0);

    const auto [firstFrame, frameCount] = trimmer_.trimPacket(packet, header->sampleCount);
    if (frameCount == 0) return;

    block_ = createBlock(AV_SAMPLE_FMT_FLT, getPcmChannelLayout(info.channels), header->sampleRate,
                         static_cast<int>(frameCount));
    std::copy_n(samples_.data() + firstFrame * info.channels, frameCount * info.channels,
                reinterpret_cast<float*>(block_->data[0]));
  }

  BlockPtr receiveBlock() override { return std::move(block_); }

 private:
  ma_dr_mp3dec decoder_{};
  std::array<float, MA_DR_MP3_MAX_SAMPLES_PER_FRAME> samples_{};
  PacketTrimmer trimmer_;
  BlockPtr block_;
};

}  // namespace

std::unique_ptr<PacketDecoder> createMp3Decoder() { return std::make_unique<Mp3Decoder>(); }

}  // namespace giusto

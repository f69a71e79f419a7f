#include "transcoder/encoding/Mp4Writer.h"

namespace giusto {
namespace {

// The index takes under 1 KiB, 4 bytes a packet, and 20 bytes for each 1 MiB chunk of packets.
constexpr int64_t kIndexBaseByteCount = 1024;
constexpr int64_t kIndexBytesPerPacket = 5;

}  // namespace

Mp4Writer::Mp4Writer(const OutputFile& output, const AVCodecParameters& parameters,
                     int64_t primingFrameCount, std::optional<int64_t> packetCount)
    : path_(output.getPath()), nextTimestamp_(-primingFrameCount) {
  // The phone's FFmpeg has the mp4 muxer, and neither mov nor ipod.
  AVFormatContext* context = nullptr;
  checkWrite(avformat_alloc_output_context2(&context, nullptr, "mp4", nullptr),
             "avformat_alloc_output_context2");
  format_.reset(context);

  AVStream* stream = checkAllocation(avformat_new_stream(context, nullptr));
  checkWrite(avcodec_parameters_copy(stream->codecpar, &parameters), "avcodec_parameters_copy");
  stream->codecpar->codec_tag = 0;
  stream->time_base = {1, parameters.sample_rate};

  const int64_t indexByteCount =
      packetCount ? kIndexBaseByteCount + kIndexBytesPerPacket * *packetCount : 0;
  setOptions(context, {{"brand", "M4A "},
                       // Durations in frames: the default, milliseconds, would round them up.
                       {"movie_timescale", std::to_string(parameters.sample_rate)},
                       {"moov_size", std::to_string(indexByteCount)}});
  // Permits FLAC, and MP3 below 16 kHz.
  context->strict_std_compliance = FF_COMPLIANCE_EXPERIMENTAL;
  context->flags |= AVFMT_FLAG_BITEXACT;

  // The prefix keeps a colon in the path from being read as a protocol.
  checkWrite(avio_open(&context->pb, ("file:" + path_).c_str(), AVIO_FLAG_WRITE), "avio_open");
  checkWrite(avformat_write_header(context, nullptr), "avformat_write_header");
}

void Mp4Writer::writePacket(AVPacket& packet, int64_t frameCount) {
  av_packet_free_side_data(&packet);
  packet.stream_index = 0;
  packet.flags = AV_PKT_FLAG_KEY;
  packet.pts = nextTimestamp_;
  packet.dts = nextTimestamp_;
  packet.duration = frameCount;
  nextTimestamp_ += frameCount;
  checkWrite(av_write_frame(format_.get(), &packet), "av_write_frame");
}

void Mp4Writer::writeIndex() {
  checkWrite(av_write_trailer(format_.get()), "av_write_trailer");
  checkWrite(avio_closep(&format_->pb), "avio_closep");
}

void Mp4Writer::closeFormat(AVFormatContext** context) {
  avio_closep(&(*context)->pb);
  avformat_free_context(*context);
}

void Mp4Writer::checkWrite(int result, const char* operation) const {
  const bool isStreamError = result == AVERROR_INVALIDDATA || result == AVERROR(EINVAL);
  if (isStreamError) checkResult(result, error_code::kUnsupportedFormat, operation);
  if (result < 0) throw createWriteError(path_, AVUNERROR(result));
}

}  // namespace giusto

#include "transcoder/container/Demuxer.h"

#include <algorithm>
#include <cstdio>
#include <string_view>

#include "common/JobError.h"
#include "transcoder/container/HeaderBytes.h"

namespace giusto {
namespace {

constexpr int kIoBufferByteCount = 32 * 1024;

int readStream(void* opaque, uint8_t* destination, int byteCount) {
  const size_t readByteCount = static_cast<RangeReader*>(opaque)->readBytes(destination, byteCount);
  return readByteCount > 0 ? static_cast<int>(readByteCount) : AVERROR_EOF;
}

// avio_seek resolves relative positions before it calls this.
int64_t seekStream(void* opaque, int64_t position, int whence) {
  auto& reader = *static_cast<RangeReader*>(opaque);
  if (whence == AVSEEK_SIZE) return reader.getByteCount();
  return whence == SEEK_SET && reader.seekTo(position) ? position : AVERROR(EINVAL);
}

}  // namespace

PacketTrim getPacketTrim(const AVPacket& packet) {
  size_t byteCount = 0;
  const uint8_t* data = av_packet_get_side_data(&packet, AV_PKT_DATA_SKIP_SAMPLES, &byteCount);
  if (data == nullptr) return {};
  const std::string_view bytes(reinterpret_cast<const char*>(data), byteCount);
  return {static_cast<int64_t>(parseUnsigned(bytes, 0, 4, false)),
          static_cast<int64_t>(parseUnsigned(bytes, 4, 4, false))};
}

FrameRange PacketTrimmer::trimPacket(const AVPacket& packet, int64_t frameCount) {
  const PacketTrim trim = getPacketTrim(packet);
  framesToSkip_ += trim.leadingFrameCount;
  const int64_t firstFrame = std::min(framesToSkip_, frameCount);
  framesToSkip_ -= firstFrame;
  if ((packet.flags & AV_PKT_FLAG_DISCARD) != 0) return {};
  return {firstFrame, std::max<int64_t>(frameCount - firstFrame - trim.trailingFrameCount, 0)};
}

Demuxer::Demuxer(const InputFile& file, const DemuxedTrack& track, JobControl& control)
    : reader_(file, track.ranges, control), control_(control), streamIndex_(track.streamIndex) {
  auto* buffer = static_cast<uint8_t*>(checkAllocation(av_malloc(kIoBufferByteCount)));
  io_.reset(checkAllocation(avio_alloc_context(buffer, kIoBufferByteCount, /*write_flag=*/0,
                                               &reader_, readStream, nullptr, seekStream)));

  format_.reset(checkAllocation(avformat_alloc_context()));
  format_->pb = io_.get();
  setOptions(format_.get(), {{"format_whitelist", "mov,mp3,aac"}, {"protocol_whitelist", "file"}});

  // avformat_open_input frees the context when it fails.
  AVFormatContext* context = format_.release();
  const int result =
      avformat_open_input(&context, "", av_find_input_format(track.demuxerName), nullptr);
  format_.reset(context);
  reader_.rethrowFailure();
  checkResult(result, error_code::kUnsupportedFormat, "avformat_open_input");
  if (streamIndex_ >= std::ssize(getStreams())) {
    throw JobError(error_code::kUnsupportedFormat, file.getPath() + " has no stream");
  }

  for (AVStream* stream : getStreams()) {
    if (stream->index != streamIndex_) stream->discard = AVDISCARD_ALL;
  }
}

PacketPtr Demuxer::readPacket() {
  while (true) {
    control_.waitIfPausedOrThrowIfCancelled();
    PacketPtr packet = createPacket();
    const int result = av_read_frame(format_.get(), packet.get());
    reader_.rethrowFailure();
    if (result < 0) return nullptr;
    // A decoder takes an empty packet for the end of the stream.
    if (packet->stream_index != streamIndex_ || packet->size == 0) continue;
    if (av_packet_get_side_data(packet.get(), AV_PKT_DATA_ENCRYPTION_INFO, nullptr) != nullptr) {
      throw JobError(error_code::kProtectedFile, "The audio stream has an encrypted packet");
    }
    return packet;
  }
}

void Demuxer::freeIoContext(AVIOContext** context) {
  av_freep(&(*context)->buffer);
  avio_context_free(context);
}

}  // namespace giusto

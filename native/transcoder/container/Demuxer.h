#pragma once

#include <span>

#include "transcoder/container/RangeReader.h"
#include "transcoder/ffmpeg/FfmpegHandles.h"

namespace giusto {

// Decoded frames that an edit list or a gapless header hides. The leading ones are counted from the
// start of the packet that declares them, and can extend into later packets.
struct PacketTrim {
  int64_t leadingFrameCount = 0;
  int64_t trailingFrameCount = 0;
};

PacketTrim getPacketTrim(const AVPacket& packet);

struct FrameRange {
  int64_t firstFrame = 0;
  int64_t frameCount = 0;
};

// Applies each PacketTrim of a stream, as FFmpeg's own decoders do.
class PacketTrimmer {
 public:
  // The part of the packet's `frameCount` decoded frames that plays. Call for every packet.
  FrameRange trimPacket(const AVPacket& packet, int64_t frameCount);

 private:
  int64_t framesToSkip_ = 0;
};

// Reads the packets of one stream with FFmpeg. The other streams' data is never read.
class Demuxer {
 public:
  Demuxer(const InputFile& file, const DemuxedTrack& track, JobControl& control);
  Demuxer(const Demuxer&) = delete;
  Demuxer& operator=(const Demuxer&) = delete;

  std::span<AVStream* const> getStreams() const { return {format_->streams, format_->nb_streams}; }
  const AVStream& getSelectedStream() const { return *format_->streams[streamIndex_]; }
  double getProgress() const { return reader_.getProgress(); }

  // Null at the end of the file, or where damage prevents further reading.
  // Throws `protected_file` for an encrypted packet.
  PacketPtr readPacket();

 private:
  static void freeIoContext(AVIOContext** context);

  RangeReader reader_;
  JobControl& control_;
  int streamIndex_;
  std::unique_ptr<AVIOContext, FfmpegDeleter<freeIoContext>> io_;
  std::unique_ptr<AVFormatContext, FfmpegDeleter<avformat_close_input>> format_;
};

}  // namespace giusto

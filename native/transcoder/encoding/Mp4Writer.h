#pragma once

#include <cstdint>
#include <optional>
#include <string>

#include "io/OutputFile.h"
#include "transcoder/ffmpeg/FfmpegHandles.h"

namespace giusto {

// Writes one audio stream as an .m4a. `output` decides whether the file is kept.
class Mp4Writer {
 public:
  // An edit list hides the first `primingFrameCount` frames. With `packetCount`, the index is
  // written before the audio (faststart), into space reserved for it.
  Mp4Writer(const OutputFile& output, const AVCodecParameters& parameters,
            int64_t primingFrameCount, std::optional<int64_t> packetCount);

  // Overwrites the timing of `packet`, which plays for `frameCount` frames after the previous one.
  void writePacket(AVPacket& packet, int64_t frameCount);
  void writeIndex();

 private:
  static void closeFormat(AVFormatContext** context);
  void checkWrite(int result, const char* operation) const;

  std::string path_;
  int64_t nextTimestamp_;
  std::unique_ptr<AVFormatContext, FfmpegDeleter<closeFormat>> format_;
};

}  // namespace giusto

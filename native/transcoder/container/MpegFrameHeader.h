#pragma once

#include <optional>
#include <string_view>

namespace giusto {

enum class MpegCodec { kLayer2, kLayer3, kAdts };

struct MpegFrameHeader {
  MpegCodec codec;
  int sampleRate;
  // 0 when the header does not name it.
  int channelCount;
  int sampleCount;
  // The whole frame, its header included.
  int byteCount;
};

// Parses the MPEG audio or ADTS header that starts `bytes`, if there is one.
std::optional<MpegFrameHeader> parseMpegFrameHeader(std::string_view bytes);

}  // namespace giusto

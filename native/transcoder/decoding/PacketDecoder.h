#pragma once

#include <memory>

#include "transcoder/ffmpeg/FfmpegHandles.h"

namespace giusto {

class PacketDecoder {
 public:
  virtual ~PacketDecoder() = default;

  // Call only after receiveBlock() returned null. A damaged packet yields no block.
  virtual void sendPacket(const AVPacket& packet) = 0;
  // Null when the packets sent so far are used up. No supported codec delays its output.
  virtual BlockPtr receiveBlock() = 0;
};

// Null when the phone cannot decode the stream.
std::unique_ptr<PacketDecoder> createPacketDecoder(const AVCodecParameters& parameters);

}  // namespace giusto

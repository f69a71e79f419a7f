#pragma once

#include <cstdint>
#include <vector>

#include "common/JobControl.h"
#include "io/PcmFileReader.h"
#include "transcoder/ffmpeg/FfmpegHandles.h"

namespace giusto {

// Encodes any run of a PCM file's AAC packets, independently of every other run. Packet 0 is
// priming, and packet n decodes to the frames from (n - 1) * kFramesPerPacket on.
class AacEncoder {
 public:
  static constexpr int kFramesPerPacket = 1024;

  // `source` must outlive the encoder.
  AacEncoder(const PcmFileReader& source, float gain, int bitrateKbps);

  // The packets that cover the priming and the whole source.
  int64_t getPacketCount() const;
  CodecParametersPtr createCodecParameters() const;

  // Thread-safe. Runs that meet decode without a seam.
  std::vector<PacketPtr> encodePackets(int64_t firstPacket, int64_t packetCount,
                                       JobControl& control) const;

 private:
  CodecContextPtr openCodec() const;
  BlockPtr readBlock(int64_t blockIndex) const;

  const PcmFileReader& source_;
  AVChannelLayout layout_;
  float gain_;
  int bitrateKbps_;
};

}  // namespace giusto

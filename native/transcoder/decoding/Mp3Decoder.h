#pragma once

#include "transcoder/decoding/PacketDecoder.h"

namespace giusto {

// Decodes MPEG layers II and III with miniaudio. The phone's FFmpeg has only its fixed-point
// decoder, which is slower and clips the peaks of a loud master.
std::unique_ptr<PacketDecoder> createMp3Decoder();

}  // namespace giusto

#pragma once

#include <cstdint>
#include <optional>
#include <span>

#include "transcoder/container/AudioTrack.h"
#include "transcoder/ffmpeg/FfmpegHandles.h"

namespace giusto {

// Empty for a codec that is not PCM. The phone's FFmpeg has no PCM decoder.
std::optional<PcmEncoding> findPcmEncoding(AVCodecID codecId);

bool isSupportedEncoding(const PcmEncoding& encoding);

// Converts the whole frames in `bytes` to interleaved floats. Null when there is none.
BlockPtr convertPcmToBlock(std::span<const uint8_t> bytes, const PcmEncoding& encoding,
                           const AVChannelLayout& layout, int sampleRate);

// Silences NaN and infinity, and limits the rest, so that no later filter overflows.
void sanitizeSamples(std::span<float> samples);

}  // namespace giusto

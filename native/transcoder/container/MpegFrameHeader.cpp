#include "transcoder/container/MpegFrameHeader.h"

#include <array>
#include <cstdint>

#include "transcoder/container/HeaderBytes.h"

namespace giusto {
namespace {

constexpr int kAdtsHeaderByteCount = 7;
constexpr int kAacSamplesPerBlock = 1024;
constexpr std::array<int, 16> kAdtsSampleRatesHz = {96000, 88200, 64000, 48000, 44100, 32000, 24000,
                                                    22050, 16000, 12000, 11025, 8000,  7350};
constexpr std::array<int, 8> kAdtsChannelCounts = {0, 1, 2, 3, 4, 5, 6, 8};

// In each table, 0 marks a value that is reserved or that FFmpeg cannot decode (free format).
using BitrateTable = std::array<int, 16>;
constexpr BitrateTable kMpeg1Layer2Kbps = {0,   32,  48,  56,  64,  80,  96, 112,
                                           128, 160, 192, 224, 256, 320, 384};
constexpr BitrateTable kMpeg1Layer3Kbps = {0,   32,  40,  48,  56,  64,  80, 96,
                                           112, 128, 160, 192, 224, 256, 320};
constexpr BitrateTable kMpeg2Kbps = {0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160};
// Indexed by the version field (MPEG-2.5, reserved, MPEG-2, MPEG-1), then by the rate field.
constexpr int kMpegSampleRatesHz[4][4] = {
    {11025, 12000, 8000}, {}, {22050, 24000, 16000}, {44100, 48000, 32000}};
constexpr int kMpeg1Version = 3;
constexpr int kMonoMode = 3;

enum LayerField { kAdtsLayer = 0, kLayer3 = 1, kLayer2 = 2 };

// `firstBit` counts from the start of the header.
int extractBits(uint64_t header, int firstBit, int bitCount) {
  const int shift = kAdtsHeaderByteCount * 8 - firstBit - bitCount;
  return static_cast<int>(header >> shift & ((1u << bitCount) - 1));
}

std::optional<MpegFrameHeader> parseAdtsHeader(uint64_t header) {
  const int sampleRate = kAdtsSampleRatesHz[extractBits(header, 18, 4)];
  const int byteCount = extractBits(header, 30, 13);
  const int blockCount = extractBits(header, 54, 2) + 1;
  if (extractBits(header, 11, 1) == 0 || sampleRate == 0 || byteCount <= kAdtsHeaderByteCount) {
    return std::nullopt;
  }
  const int channelCount = kAdtsChannelCounts[extractBits(header, 23, 3)];
  return MpegFrameHeader{MpegCodec::kAdts, sampleRate, channelCount,
                         blockCount * kAacSamplesPerBlock, byteCount};
}

std::optional<MpegFrameHeader> parseLayerHeader(uint64_t header, MpegCodec codec) {
  const int version = extractBits(header, 11, 2);
  const bool isMpeg1 = version == kMpeg1Version;
  const bool isLayer3 = codec == MpegCodec::kLayer3;
  const BitrateTable& mpeg1Table = isLayer3 ? kMpeg1Layer3Kbps : kMpeg1Layer2Kbps;
  const int bitrateKbps = (isMpeg1 ? mpeg1Table : kMpeg2Kbps)[extractBits(header, 16, 4)];
  const int sampleRate = kMpegSampleRatesHz[version][extractBits(header, 20, 2)];
  if (bitrateKbps == 0 || sampleRate == 0) return std::nullopt;

  const int sampleCount = isLayer3 && !isMpeg1 ? 576 : 1152;
  const int paddingByteCount = extractBits(header, 22, 1);
  const int byteCount = sampleCount / 8 * bitrateKbps * 1000 / sampleRate + paddingByteCount;
  const int channelCount = extractBits(header, 24, 2) == kMonoMode ? 1 : 2;
  return MpegFrameHeader{codec, sampleRate, channelCount, sampleCount, byteCount};
}

}  // namespace

std::optional<MpegFrameHeader> parseMpegFrameHeader(std::string_view bytes) {
  if (bytes.size() < kAdtsHeaderByteCount || bytes[0] != '\xFF') return std::nullopt;
  const uint64_t header = parseUnsigned(bytes, 0, kAdtsHeaderByteCount, true);
  if (extractBits(header, 0, 11) != 0x7FF) return std::nullopt;
  switch (extractBits(header, 13, 2)) {
    case kAdtsLayer:
      return parseAdtsHeader(header);
    case kLayer3:
      return parseLayerHeader(header, MpegCodec::kLayer3);
    case kLayer2:
      return parseLayerHeader(header, MpegCodec::kLayer2);
    default:
      return std::nullopt;
  }
}

}  // namespace giusto

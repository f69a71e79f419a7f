#include "transcoder/container/WaveFile.h"

#include <algorithm>
#include <string>

#include "common/JobError.h"
#include "transcoder/container/ChunkFile.h"
#include "transcoder/container/HeaderBytes.h"
#include "transcoder/container/MpegStream.h"

namespace giusto {
namespace {

constexpr size_t kExtensibleFormatByteCount = 40;
constexpr int kMicrosoftAdpcmPredictorCount = 7;
constexpr int kMicrosoftAdpcmHeaderBytesPerChannel = 7;
constexpr int kMaxIntegerBytesPerSample = 4;

enum FormatTag {
  kInteger = 0x0001,
  kMicrosoftAdpcm = 0x0002,
  kFloat = 0x0003,
  kALaw = 0x0006,
  kMuLaw = 0x0007,
  kImaAdpcm = 0x0011,
  kMpegLayer2 = 0x0050,
  kMpegLayer3 = 0x0055,
  kExtensible = 0xFFFE,
};

struct WaveFormat {
  int tag;
  int channelCount;
  int sampleRate;
  int bytesPerBlock;
  int bitsPerSample;
  uint64_t channelMask;
};

WaveFormat parseWaveFormat(const std::string& body, bool isBigEndian) {
  const auto parseField = [&](size_t offset, size_t byteCount) {
    return static_cast<int>(parseUnsigned(body, offset, byteCount, isBigEndian));
  };
  const bool isExtensible = parseField(0, 2) == kExtensible;
  return {.tag = isExtensible ? parseField(24, 4) : parseField(0, 2),
          .channelCount = parseField(2, 2),
          .sampleRate = parseField(4, 4),
          .bytesPerBlock = parseField(12, 2),
          .bitsPerSample = parseField(14, 2),
          .channelMask = isExtensible ? parseUnsigned(body, 20, 4, isBigEndian) : 0};
}

// Integer samples are left-aligned, and can be narrower than the bytes that store them.
int getIntegerBytesPerSample(const WaveFormat& format) {
  const int minByteCount = (format.bitsPerSample + 7) / 8;
  const int storedByteCount = format.bytesPerBlock / std::max(format.channelCount, 1);
  return storedByteCount > kMaxIntegerBytesPerSample ? minByteCount
                                                     : std::max(minByteCount, storedByteCount);
}

PcmEncoding getPcmEncoding(const WaveFormat& format, bool isBigEndian) {
  switch (format.tag) {
    case kInteger: {
      const int byteCount = getIntegerBytesPerSample(format);
      return {byteCount == 1 ? SampleType::kUnsigned : SampleType::kSigned, byteCount, isBigEndian};
    }
    case kFloat:
      return {SampleType::kFloat, format.bitsPerSample / 8, isBigEndian};
    case kALaw:
      return {SampleType::kALaw, 1};
    case kMuLaw:
      return {SampleType::kMuLaw, 1};
    default:
      throw JobError(error_code::kUnsupportedFormat,
                     "Unsupported WAV formatTag=" + std::to_string(format.tag));
  }
}

// RF64 and BW64 declare the size of the data chunk in their ds64 chunk.
int64_t readLargeDataByteCount(const InputFile& file, const ChunkFile& chunks) {
  const std::string body = readHeaderBytes(file, chunks.findChunk("ds64").begin, 16);
  return static_cast<int64_t>(
      std::min<uint64_t>(parseUnsigned(body, 8, 8, false), file.getByteCount()));
}

// miniaudio indexes a table with each block's predictor unchecked, so it must not read a bad one.
int64_t findMicrosoftAdpcmEnd(const InputFile& file, ByteRange samples, const WaveFormat& format,
                              JobControl& control) {
  const int headerByteCount = kMicrosoftAdpcmHeaderBytesPerChannel * format.channelCount;
  if (format.bytesPerBlock <= headerByteCount) return samples.begin;
  for (int64_t offset = samples.begin; offset < samples.end; offset += format.bytesPerBlock) {
    control.waitIfPausedOrThrowIfCancelled();
    for (const char predictor : readHeaderBytes(file, offset, format.channelCount)) {
      if (static_cast<uint8_t>(predictor) >= kMicrosoftAdpcmPredictorCount) return offset;
    }
  }
  return samples.end;
}

}  // namespace

AudioTrack findWaveTrack(const InputFile& file, int64_t formOffset, JobControl& control) {
  const std::string formId = readHeaderBytes(file, formOffset, 4);
  const bool isBigEndian = formId == "RIFX";
  const ChunkFile chunks(file, formOffset, isBigEndian);
  const WaveFormat format = parseWaveFormat(
      readHeaderBytes(file, chunks.findChunk("fmt ").begin, kExtensibleFormatByteCount),
      isBigEndian);

  ByteRange declaredRange = chunks.findChunk("data");
  if (formId == "RF64" || formId == "BW64") {
    declaredRange.end = declaredRange.begin + readLargeDataByteCount(file, chunks);
  }
  const ByteRange samples = chunks.resolveSampleRange(declaredRange);

  switch (format.tag) {
    case kMpegLayer2:
    case kMpegLayer3:
      return findMpegTrack(file, samples, control);
    case kMicrosoftAdpcm:
      return AdpcmTrack{{formOffset, findMicrosoftAdpcmEnd(file, samples, format, control)}};
    case kImaAdpcm:
      return AdpcmTrack{{formOffset, samples.end}};
    default:
      return PcmTrack{samples, getPcmEncoding(format, isBigEndian), format.channelCount,
                      format.sampleRate, format.channelMask};
  }
}

}  // namespace giusto

#include "transcoder/container/AiffFile.h"

#include <algorithm>
#include <cctype>
#include <cmath>
#include <limits>
#include <string>

#include "common/JobError.h"
#include "transcoder/container/ChunkFile.h"
#include "transcoder/container/HeaderBytes.h"

namespace giusto {
namespace {

constexpr bool kIsBigEndian = true;
constexpr size_t kCompressionTypeOffset = 18;
constexpr size_t kCommonChunkByteCount = 22;
constexpr int64_t kSoundHeaderByteCount = 8;
constexpr int kExtendedExponentBias = 16383;
constexpr int kExtendedFractionBitCount = 63;

// The rate is an 80-bit extended float.
int parseSampleRate(const std::string& bytes, size_t offset) {
  const auto exponent = static_cast<int>(parseUnsigned(bytes, offset, 2, kIsBigEndian));
  const auto significand = static_cast<double>(parseUnsigned(bytes, offset + 2, 8, kIsBigEndian));
  const double sampleRate =
      std::ldexp(significand, exponent - kExtendedExponentBias - kExtendedFractionBitCount);
  return static_cast<int>(
      std::min<double>(std::round(sampleRate), std::numeric_limits<int>::max()));
}

PcmEncoding getPcmEncoding(std::string type, int bitsPerSample) {
  for (char& character : type) {
    character = static_cast<char>(std::tolower(static_cast<unsigned char>(character)));
  }
  const int bytesPerSample = (bitsPerSample + 7) / 8;
  if (type == "none" || type == "twos") return {SampleType::kSigned, bytesPerSample, true};
  if (type == "sowt") return {SampleType::kSigned, bytesPerSample, false};
  if (type == "in24") return {SampleType::kSigned, 3, true};
  if (type == "in32") return {SampleType::kSigned, 4, true};
  if (type == "42ni") return {SampleType::kSigned, 3, false};
  if (type == "23ni") return {SampleType::kSigned, 4, false};
  if (type == "fl32") return {SampleType::kFloat, 4, true};
  if (type == "fl64") return {SampleType::kFloat, 8, true};
  if (type == "raw ") return {SampleType::kUnsigned, 1};
  if (type == "ulaw") return {SampleType::kMuLaw, 1};
  if (type == "alaw") return {SampleType::kALaw, 1};
  throw JobError(error_code::kUnsupportedFormat, "Unsupported AIFF-C compressionType");
}

ByteRange findSampleRange(const InputFile& file, const ChunkFile& chunks) {
  const ByteRange body = chunks.findChunk("SSND");
  const std::string header = readHeaderBytes(file, body.begin, kSoundHeaderByteCount);
  const auto paddingByteCount = static_cast<int64_t>(parseUnsigned(header, 0, 4, kIsBigEndian));
  const int64_t begin =
      std::min(body.begin + kSoundHeaderByteCount + paddingByteCount, file.getByteCount());
  return chunks.resolveSampleRange({begin, std::max(begin, body.end)});
}

}  // namespace

PcmTrack findAiffTrack(const InputFile& file, int64_t formOffset) {
  const ChunkFile chunks(file, formOffset, kIsBigEndian);
  const std::string common =
      readHeaderBytes(file, chunks.findChunk("COMM").begin, kCommonChunkByteCount);
  const bool hasCompressionType = readHeaderBytes(file, formOffset + 8, 4) == "AIFC";
  const auto bitsPerSample = static_cast<int>(parseUnsigned(common, 6, 2, kIsBigEndian));
  return {.samples = findSampleRange(file, chunks),
          .encoding = getPcmEncoding(
              hasCompressionType ? common.substr(kCompressionTypeOffset) : "NONE", bitsPerSample),
          .channelCount = static_cast<int>(parseUnsigned(common, 0, 2, kIsBigEndian)),
          .sampleRate = parseSampleRate(common, 8)};
}

}  // namespace giusto

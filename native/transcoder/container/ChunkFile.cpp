#include "transcoder/container/ChunkFile.h"

#include <algorithm>
#include <array>
#include <string>

#include "common/JobError.h"
#include "transcoder/container/HeaderBytes.h"

namespace giusto {
namespace {

constexpr int64_t kFormHeaderByteCount = 12;
constexpr int64_t kChunkHeaderByteCount = 8;
constexpr size_t kIdByteCount = 4;
constexpr int kMaxChunkCount = 4096;
// Fewer unidentified bytes than this after the samples are padding or junk, not more samples.
constexpr int64_t kMinUndeclaredByteCount = 4096;
// Metadata that taggers append after the samples. It may be cut short.
constexpr std::array<std::string_view, 5> kTagPrefixes = {"ID3", "id3 ", "TAG", "APET", "LIST"};

bool isPrintable(char character) { return character >= ' ' && character <= '~'; }

}  // namespace

ChunkFile::ChunkFile(const InputFile& file, int64_t formOffset, bool isBigEndian)
    : file_(file), formOffset_(formOffset), isBigEndian_(isBigEndian) {}

ByteRange ChunkFile::findChunk(std::string_view id) const {
  int64_t offset = formOffset_ + kFormHeaderByteCount;
  for (int index = 0; index < kMaxChunkCount; ++index) {
    const ByteRange body = readChunkBody(offset);
    if (body.begin > file_.getByteCount()) break;
    if (readHeaderBytes(file_, offset, kIdByteCount) == id) return body;
    offset = findNextChunkOffset(body);
  }
  throw JobError(error_code::kUnsupportedFormat, "No chunk with id=" + std::string(id));
}

ByteRange ChunkFile::resolveSampleRange(ByteRange declaredRange) const {
  const ByteRange rangeToFileEnd{declaredRange.begin, file_.getByteCount()};
  if (declaredRange.end >= file_.getByteCount()) return rangeToFileEnd;

  const int64_t nextOffset = findNextChunkOffset(declaredRange);
  if (isCompleteChunk(nextOffset) || isTag(nextOffset)) return declaredRange;

  const bool isDeclaredEmpty = declaredRange.getByteCount() == 0;
  return isDeclaredEmpty || hasUndeclaredSamples(declaredRange.end) ? rangeToFileEnd
                                                                    : declaredRange;
}

bool ChunkFile::hasUndeclaredSamples(int64_t offset) const {
  if (file_.getByteCount() - offset < kMinUndeclaredByteCount) return false;
  const std::string bytes = readHeaderBytes(file_, offset, kMinUndeclaredByteCount);
  const bool isZeroPadding = bytes.find_first_not_of('\0') == std::string::npos;
  return !isZeroPadding;
}

ByteRange ChunkFile::readChunkBody(int64_t headerOffset) const {
  const std::string header = readHeaderBytes(file_, headerOffset, kChunkHeaderByteCount);
  const auto byteCount = static_cast<int64_t>(parseUnsigned(header, kIdByteCount, 4, isBigEndian_));
  const int64_t begin = headerOffset + kChunkHeaderByteCount;
  return {begin, begin + byteCount};
}

// A body of odd length is followed by a pad byte, which some writers omit.
int64_t ChunkFile::findNextChunkOffset(ByteRange body) const {
  if (body.getByteCount() % 2 == 0) return body.end;
  const bool isPadByteMissing =
      !isCompleteChunk(body.end + 1) && (isCompleteChunk(body.end) || isTag(body.end));
  return isPadByteMissing ? body.end : body.end + 1;
}

bool ChunkFile::isCompleteChunk(int64_t headerOffset) const {
  const std::string id = readHeaderBytes(file_, headerOffset, kIdByteCount);
  return std::all_of(id.begin(), id.end(), isPrintable) &&
         readChunkBody(headerOffset).end <= file_.getByteCount();
}

bool ChunkFile::isTag(int64_t offset) const {
  const std::string id = readHeaderBytes(file_, offset, kIdByteCount);
  return std::any_of(kTagPrefixes.begin(), kTagPrefixes.end(),
                     [&](auto prefix) { return id.starts_with(prefix); });
}

}  // namespace giusto

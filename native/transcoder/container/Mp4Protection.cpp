#include "transcoder/container/Mp4Protection.h"

#include <algorithm>
#include <array>
#include <span>
#include <string>
#include <string_view>

#include "transcoder/container/HeaderBytes.h"

namespace giusto {
namespace {

constexpr std::array<std::string_view, 6> kSampleEntryParents = {"moov", "trak", "mdia",
                                                                 "minf", "stbl", "stsd"};
// FairPlay audio and video, Audible, and Common Encryption audio and video.
constexpr std::array<std::string_view, 5> kProtectedEntryTypes = {"drms", "drmi", "aavd", "enca",
                                                                  "encv"};
constexpr int64_t kBoxHeaderByteCount = 8;
constexpr int64_t kLargeBoxHeaderByteCount = 16;
// The version, flags and entry count that precede the entries of an stsd box.
constexpr int64_t kSampleDescriptionPrefixByteCount = 8;
constexpr int kMaxSiblingCount = 256;

struct Box {
  std::string type;
  ByteRange body;
};

Box readBox(const InputFile& file, ByteRange remaining) {
  const std::string header = readHeaderBytes(file, remaining.begin, kLargeBoxHeaderByteCount);
  const uint64_t sizeField = parseUnsigned(header, 0, 4, true);
  const bool isLarge = sizeField == 1;
  const uint64_t declaredByteCount = isLarge ? parseUnsigned(header, 8, 8, true) : sizeField;
  const bool extendsToEnd =
      declaredByteCount == 0 || declaredByteCount > static_cast<uint64_t>(remaining.getByteCount());
  return {
      header.substr(4, 4),
      {remaining.begin + (isLarge ? kLargeBoxHeaderByteCount : kBoxHeaderByteCount),
       extendsToEnd ? remaining.end : remaining.begin + static_cast<int64_t>(declaredByteCount)}};
}

bool containsProtectedEntry(const InputFile& file, ByteRange range,
                            std::span<const std::string_view> parentTypes) {
  for (int index = 0; index < kMaxSiblingCount && range.begin < range.end; ++index) {
    Box box = readBox(file, range);
    range.begin = box.body.end;
    if (parentTypes.empty()) {
      if (std::count(kProtectedEntryTypes.begin(), kProtectedEntryTypes.end(), box.type) > 0)
        return true;
    } else if (box.type == parentTypes.front()) {
      if (box.type == "stsd") box.body.begin += kSampleDescriptionPrefixByteCount;
      if (containsProtectedEntry(file, box.body, parentTypes.subspan(1))) return true;
    }
  }
  return false;
}

}  // namespace

bool hasProtectedSampleEntry(const InputFile& file, ByteRange range) {
  return containsProtectedEntry(file, range, kSampleEntryParents);
}

}  // namespace giusto

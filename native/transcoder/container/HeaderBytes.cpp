#include "transcoder/container/HeaderBytes.h"

namespace giusto {
namespace {

constexpr size_t kId3FlagsOffset = 5;
constexpr size_t kId3SizeOffset = 6;
constexpr int kId3FooterFlag = 0x10;

}  // namespace

std::string readHeaderBytes(const InputFile& file, int64_t byteOffset, size_t byteCount) {
  std::string bytes(byteCount, '\0');
  if (byteOffset < file.getByteCount()) file.readAt(byteOffset, bytes.data(), byteCount);
  return bytes;
}

uint64_t parseUnsigned(std::string_view bytes, size_t offset, size_t byteCount, bool isBigEndian) {
  uint64_t value = 0;
  for (size_t index = 0; index < byteCount; ++index) {
    const char byte = bytes.at(offset + (isBigEndian ? index : byteCount - 1 - index));
    value = value << 8 | static_cast<uint8_t>(byte);
  }
  return value;
}

int64_t parseId3TagByteCount(std::string_view bytes) {
  if (bytes.size() < kId3HeaderByteCount || !bytes.starts_with("ID3")) return 0;
  const char majorVersion = bytes[3];
  if (majorVersion < 2 || majorVersion > 4) return 0;

  // The size is "synchsafe": each of its bytes holds 7 bits.
  int64_t bodyByteCount = 0;
  for (const char byte : bytes.substr(kId3SizeOffset, 4)) {
    if ((byte & 0x80) != 0) return 0;
    bodyByteCount = bodyByteCount << 7 | byte;
  }
  const bool hasFooter = (bytes[kId3FlagsOffset] & kId3FooterFlag) != 0;
  return bodyByteCount + static_cast<int64_t>(kId3HeaderByteCount) * (hasFooter ? 2 : 1);
}

}  // namespace giusto

#pragma once

#include <cstdint>
#include <string>
#include <string_view>

#include "io/InputFile.h"

namespace giusto {

inline constexpr size_t kId3HeaderByteCount = 10;

// Always `byteCount` long: bytes beyond the end of the file are zero.
std::string readHeaderBytes(const InputFile& file, int64_t byteOffset, size_t byteCount);

// Parses the integer of up to 8 bytes at `offset`.
uint64_t parseUnsigned(std::string_view bytes, size_t offset, size_t byteCount, bool isBigEndian);

// The length of the ID3v2 tag that starts `bytes`, its header included; 0 when there is none.
int64_t parseId3TagByteCount(std::string_view bytes);

}  // namespace giusto

#pragma once

#include <cstdint>
#include <string_view>

#include "io/InputFile.h"
#include "transcoder/container/AudioTrack.h"

namespace giusto {

// The chunks of a WAV or AIFF file: a four-character id, a 32-bit size and a body.
class ChunkFile {
 public:
  // `formOffset` is the position of the RIFF or FORM header, whose size field is ignored.
  ChunkFile(const InputFile& file, int64_t formOffset, bool isBigEndian);

  // The body as declared, so it can end beyond the file. Throws `unsupported_format` if absent.
  ByteRange findChunk(std::string_view id) const;

  // Corrects the size of the chunk that holds the samples. A download that was cut short declares
  // too much, and a recording that was never finalised declares too little or nothing.
  ByteRange resolveSampleRange(ByteRange declaredRange) const;

 private:
  bool hasUndeclaredSamples(int64_t offset) const;
  ByteRange readChunkBody(int64_t headerOffset) const;
  int64_t findNextChunkOffset(ByteRange body) const;
  bool isCompleteChunk(int64_t headerOffset) const;
  bool isTag(int64_t offset) const;

  const InputFile& file_;
  int64_t formOffset_;
  bool isBigEndian_;
};

}  // namespace giusto

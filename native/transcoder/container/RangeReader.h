#pragma once

#include <cstdint>
#include <exception>
#include <vector>

#include "common/JobControl.h"
#include "io/InputFile.h"
#include "transcoder/container/AudioTrack.h"

namespace giusto {

// Presents ranges of a file as one seekable stream, for the callbacks of a C library. Every read
// honours pause and cancel, so they work while the library is busy.
class RangeReader {
 public:
  RangeReader(const InputFile& file, std::vector<ByteRange> ranges, JobControl& control);

  int64_t getByteCount() const { return streamEnds_.back(); }
  int64_t getPosition() const { return position_; }
  double getProgress() const;

  // An exception must not pass through C frames: after one, reads return 0 until rethrowFailure().
  size_t readBytes(void* destination, size_t byteCount) noexcept;
  // False for a negative position. Reads beyond the end return 0.
  bool seekTo(int64_t position) noexcept;

  // Call after each call into the library.
  void rethrowFailure() const;

 private:
  size_t readFromCurrentRange(void* destination, size_t byteCount);

  const InputFile& file_;
  std::vector<ByteRange> ranges_;
  // For each range, the position in the stream at which it ends.
  std::vector<int64_t> streamEnds_;
  JobControl& control_;
  int64_t position_ = 0;
  std::exception_ptr failure_;
};

}  // namespace giusto

#include "transcoder/container/RangeReader.h"

#include <algorithm>
#include <utility>

namespace giusto {

RangeReader::RangeReader(const InputFile& file, std::vector<ByteRange> ranges, JobControl& control)
    : file_(file), ranges_(std::move(ranges)), control_(control) {
  int64_t streamEnd = 0;
  for (const ByteRange& range : ranges_) {
    streamEnd += range.getByteCount();
    streamEnds_.push_back(streamEnd);
  }
}

double RangeReader::getProgress() const {
  if (position_ >= getByteCount()) return 1;
  return static_cast<double>(position_) / static_cast<double>(getByteCount());
}

size_t RangeReader::readBytes(void* destination, size_t byteCount) noexcept {
  if (failure_) return 0;
  try {
    control_.waitIfPausedOrThrowIfCancelled();
    size_t totalByteCount = 0;
    while (totalByteCount < byteCount && position_ < getByteCount()) {
      const size_t readByteCount = readFromCurrentRange(
          static_cast<char*>(destination) + totalByteCount, byteCount - totalByteCount);
      if (readByteCount == 0) break;
      totalByteCount += readByteCount;
    }
    return totalByteCount;
  } catch (...) {
    failure_ = std::current_exception();
    return 0;
  }
}

bool RangeReader::seekTo(int64_t position) noexcept {
  if (position < 0) return false;
  position_ = position;
  return true;
}

void RangeReader::rethrowFailure() const {
  if (failure_) std::rethrow_exception(failure_);
}

size_t RangeReader::readFromCurrentRange(void* destination, size_t byteCount) {
  const auto streamEnd = std::upper_bound(streamEnds_.begin(), streamEnds_.end(), position_);
  const int64_t remainingByteCount = *streamEnd - position_;
  const int64_t fileOffset = ranges_[streamEnd - streamEnds_.begin()].end - remainingByteCount;
  const size_t readByteCount =
      file_.readAt(fileOffset, destination, std::min<uint64_t>(byteCount, remainingByteCount));
  position_ += static_cast<int64_t>(readByteCount);
  return readByteCount;
}

}  // namespace giusto

#include "io/OutputFile.h"

#include <fcntl.h>
#include <unistd.h>

#include <cerrno>
#include <system_error>
#include <utility>

namespace giusto {
namespace {

constexpr mode_t kFileMode = 0644;
constexpr size_t kMaxUnflushedByteCount = 8 * 1024 * 1024;

}  // namespace

JobError createWriteError(const std::string& path, int errorNumber) {
  const bool isStorageFull = errorNumber == ENOSPC || errorNumber == EDQUOT;
  return {isStorageFull ? error_code::kStorageFull : error_code::kUnexpectedError,
          "Cannot write " + path + ": " + std::generic_category().message(errorNumber)};
}

OutputFile::OutputFile(const std::string& path)
    : path_(path),
      descriptor_(open(path.c_str(), O_WRONLY | O_CREAT | O_TRUNC | O_CLOEXEC, kFileMode)) {
  if (descriptor_ < 0) throw createWriteError(path_, errno);
}

OutputFile::~OutputFile() {
  if (descriptor_ >= 0) close(descriptor_);
  if (!isCommitted_) unlink(path_.c_str());
}

void OutputFile::append(const void* bytes, size_t byteCount) {
  size_t writtenByteCount = 0;
  while (writtenByteCount < byteCount) {
    const ssize_t result = write(descriptor_, static_cast<const char*>(bytes) + writtenByteCount,
                                 byteCount - writtenByteCount);
    if (result >= 0) {
      writtenByteCount += result;
    } else if (errno != EINTR) {
      throw createWriteError(path_, errno);
    }
  }
}

void OutputFile::appendAndFlushPeriodically(const void* bytes, size_t byteCount) {
  append(bytes, byteCount);
  unflushedByteCount_ += byteCount;
  if (unflushedByteCount_ >= kMaxUnflushedByteCount) flushToStorage();
}

void OutputFile::flushToStorage() {
  unflushedByteCount_ = 0;
  if (fsync(descriptor_) != 0) throw createWriteError(path_, errno);
}

void OutputFile::commit() {
  // A file system with delayed allocation can report a full disk as late as close().
  if (close(std::exchange(descriptor_, -1)) != 0) throw createWriteError(path_, errno);
  isCommitted_ = true;
}

}  // namespace giusto

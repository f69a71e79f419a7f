#include "io/InputFile.h"

#include <fcntl.h>
#include <sys/stat.h>
#include <unistd.h>

#include <cerrno>
#include <system_error>

#include "common/JobError.h"

namespace giusto {
namespace {

JobError createReadError(const std::string& path, int errorNumber) {
  return {error_code::kFileUnavailable,
          "Cannot read " + path + ": " + std::generic_category().message(errorNumber)};
}

}  // namespace

InputFile::InputFile(const std::string& path)
    : path_(path), descriptor_(open(path.c_str(), O_RDONLY | O_CLOEXEC)) {
  if (descriptor_ < 0) throw createReadError(path_, errno);
  struct stat status {};
  if (fstat(descriptor_, &status) != 0 || !S_ISREG(status.st_mode)) {
    close(descriptor_);
    throw JobError(error_code::kFileUnavailable, path_ + " is not a regular file");
  }
  byteCount_ = status.st_size;
}

InputFile::~InputFile() { close(descriptor_); }

size_t InputFile::readAt(int64_t byteOffset, void* destination, size_t byteCount) const {
  size_t totalByteCount = 0;
  while (totalByteCount < byteCount) {
    const ssize_t result = pread(descriptor_, static_cast<char*>(destination) + totalByteCount,
                                 byteCount - totalByteCount, byteOffset + totalByteCount);
    if (result == 0) break;
    if (result > 0) {
      totalByteCount += result;
    } else if (errno != EINTR) {
      throw createReadError(path_, errno);
    }
  }
  return totalByteCount;
}

}  // namespace giusto

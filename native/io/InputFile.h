#pragma once

#include <cstddef>
#include <cstdint>
#include <string>

namespace giusto {

// A read-only regular file. Every failure is a JobError with `file_unavailable`.
class InputFile {
 public:
  explicit InputFile(const std::string& path);
  ~InputFile();
  InputFile(const InputFile&) = delete;
  InputFile& operator=(const InputFile&) = delete;

  const std::string& getPath() const { return path_; }
  int64_t getByteCount() const { return byteCount_; }

  // Returns the bytes read, fewer than `byteCount` only at the end of the file. Thread-safe.
  size_t readAt(int64_t byteOffset, void* destination, size_t byteCount) const;

 private:
  std::string path_;
  int descriptor_;
  int64_t byteCount_ = 0;
};

}  // namespace giusto

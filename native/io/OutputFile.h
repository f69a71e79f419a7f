#pragma once

#include <cstddef>
#include <cstdint>
#include <string>

#include "common/JobError.h"

namespace giusto {

// `storage_full` for ENOSPC and EDQUOT, otherwise `unexpected_error`.
JobError createWriteError(const std::string& path, int errorNumber);

// Creates or truncates a file, and removes it on destruction unless commit() succeeded.
// Every failure is thrown as createWriteError().
class OutputFile {
 public:
  explicit OutputFile(const std::string& path);
  ~OutputFile();
  OutputFile(const OutputFile&) = delete;
  OutputFile& operator=(const OutputFile&) = delete;

  const std::string& getPath() const { return path_; }

  void append(const void* bytes, size_t byteCount);
  // Also flushes every few megabytes, so that no single flush delays a cancel for long.
  void appendAndFlushPeriodically(const void* bytes, size_t byteCount);
  // Waits until the content is in storage, so that it survives a power loss.
  void flushToStorage();
  void commit();

 private:
  std::string path_;
  int descriptor_;
  size_t unflushedByteCount_ = 0;
  bool isCommitted_ = false;
};

}  // namespace giusto

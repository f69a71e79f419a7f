#pragma once

#include <stdexcept>
#include <string>

namespace giusto {

// Each value is an ErrorCode of src/core/AppError.ts.
namespace error_code {
inline constexpr const char* kNoAudioTrack = "no_audio_track";
inline constexpr const char* kUnsupportedFormat = "unsupported_format";
inline constexpr const char* kProtectedFile = "protected_file";
inline constexpr const char* kDurationLimitExceeded = "duration_limit_exceeded";
inline constexpr const char* kStorageFull = "storage_full";
inline constexpr const char* kFileUnavailable = "file_unavailable";
inline constexpr const char* kCancelled = "cancelled";
inline constexpr const char* kUnexpectedError = "unexpected_error";
}  // namespace error_code

class JobError : public std::runtime_error {
 public:
  JobError(const char* code, const std::string& message)
      : std::runtime_error(message), code_(code) {}

  const char* getCode() const { return code_; }

 private:
  const char* code_;
};

}  // namespace giusto

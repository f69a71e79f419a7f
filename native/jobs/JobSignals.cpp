#include "jobs/JobSignals.h"

#include "common/JobError.h"

namespace giusto {

void JobSignals::cancel() {
  std::scoped_lock lock(mutex_);
  isCancelled_ = true;
  stateChanged_.notify_all();
}

void JobSignals::setPaused(bool isPaused) {
  std::scoped_lock lock(mutex_);
  isPaused_ = isPaused;
  stateChanged_.notify_all();
}

bool JobSignals::isCancelled() const {
  std::scoped_lock lock(mutex_);
  return isCancelled_;
}

void JobSignals::waitIfPausedOrThrowIfCancelled() const {
  std::unique_lock lock(mutex_);
  stateChanged_.wait(lock, [this] { return isCancelled_ || !isPaused_; });
  if (isCancelled_) {
    throw JobError(error_code::kCancelled, "Job was cancelled");
  }
}

}  // namespace giusto

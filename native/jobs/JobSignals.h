#pragma once

#include <condition_variable>
#include <mutex>

namespace giusto {

// The pause and cancellation state of the jobs with one id. Safe to use from any thread.
class JobSignals {
 public:
  void cancel();
  void setPaused(bool isPaused);
  bool isCancelled() const;
  void waitIfPausedOrThrowIfCancelled() const;

 private:
  mutable std::mutex mutex_;
  mutable std::condition_variable stateChanged_;
  bool isCancelled_ = false;
  bool isPaused_ = false;
};

}  // namespace giusto

#pragma once

namespace giusto {

// Connects block-wise work to its caller. Both methods are safe to call from any thread.
class JobControl {
 public:
  virtual ~JobControl() = default;

  // Call between blocks. Blocks while the job is paused, and throws JobError once it is cancelled.
  virtual void waitIfPausedOrThrowIfCancelled() = 0;

  // `fraction` is from 0 to 1. The implementation throttles reports and keeps them monotonic.
  virtual void reportProgress(double fraction) = 0;
};

}  // namespace giusto

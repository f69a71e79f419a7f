#pragma once

#include <atomic>
#include <chrono>
#include <memory>
#include <mutex>

#include "jobs/Job.h"
#include "jobs/JobSignals.h"

namespace giusto {

// One job from its start to its settlement, shared by the worker and the dispatched tasks.
class RunningJob : public JobControl, public std::enable_shared_from_this<RunningJob> {
 public:
  RunningJob(Job job, JobListener listener, std::shared_ptr<const JobSignals> signals,
             TaskDispatcher dispatchTask);

  // Runs the work on the calling thread and dispatches the settlement. Never throws.
  void executeWork();

  bool isSettled() const { return isSettled_; }

  void waitIfPausedOrThrowIfCancelled() override;
  void reportProgress(double fraction) override;

 private:
  JobOutcome computeOutcome();
  void settleOutcome();
  void removeOutputFile() const;

  Job job_;
  const JobListener listener_;
  const std::shared_ptr<const JobSignals> signals_;
  const TaskDispatcher dispatchTask_;
  JobOutcome outcome_;
  std::atomic<bool> isSettled_ = false;

  std::mutex progressMutex_;
  double reportedFraction_ = 0;
  std::chrono::steady_clock::time_point nextReportTime_;
};

}  // namespace giusto

#include "jobs/RunningJob.h"

#include <algorithm>
#include <cstdio>
#include <utility>

#include "common/JobError.h"

namespace giusto {
namespace {

constexpr std::chrono::milliseconds kMinProgressInterval{50};

}  // namespace

RunningJob::RunningJob(Job job, JobListener listener, std::shared_ptr<const JobSignals> signals,
                       TaskDispatcher dispatchTask)
    : job_(std::move(job)),
      listener_(std::move(listener)),
      signals_(std::move(signals)),
      dispatchTask_(std::move(dispatchTask)) {}

void RunningJob::executeWork() {
  outcome_ = computeOutcome();
  // Closes the files and frees the buffers that the work captured, before the caller resumes.
  job_.work = nullptr;
  if (std::holds_alternative<JobFailure>(outcome_)) {
    removeOutputFile();
  }
  dispatchTask_([self = shared_from_this()] { self->settleOutcome(); });
}

void RunningJob::waitIfPausedOrThrowIfCancelled() { signals_->waitIfPausedOrThrowIfCancelled(); }

void RunningJob::reportProgress(double fraction) {
  fraction = std::min(fraction, 1.0);
  const auto now = std::chrono::steady_clock::now();
  std::scoped_lock lock(progressMutex_);
  const bool isDue = now >= nextReportTime_ || fraction == 1;
  if (isDue && fraction > reportedFraction_) {
    reportedFraction_ = fraction;
    nextReportTime_ = now + kMinProgressInterval;
    dispatchTask_([self = shared_from_this(), fraction] { self->listener_.onProgress(fraction); });
  }
}

JobOutcome RunningJob::computeOutcome() {
  try {
    waitIfPausedOrThrowIfCancelled();
    return job_.work(*this);
  } catch (const JobError& error) {
    return JobFailure{error.getCode(), error.what()};
  } catch (const std::exception& error) {
    return JobFailure{error_code::kUnexpectedError, error.what()};
  }
}

void RunningJob::settleOutcome() {
  // A cancellation can arrive between the end of the work and this task.
  if (signals_->isCancelled()) {
    removeOutputFile();
    outcome_ = JobFailure{error_code::kCancelled, "Job was cancelled before it settled"};
  }
  isSettled_ = true;
  listener_.onSettled(std::move(outcome_));
}

void RunningJob::removeOutputFile() const {
  if (!job_.outputPath.empty()) {
    std::remove(job_.outputPath.c_str());
  }
}

}  // namespace giusto

#include "jobs/JobRunner.h"

#include <utility>

namespace giusto {

JobRunner::JobRunner(TaskDispatcher dispatchTask) : dispatchTask_(std::move(dispatchTask)) {}

JobRunner::~JobRunner() {
  for (auto& [jobId, group] : groupsById_) {
    group.signals->cancel();
  }
}

void JobRunner::startJob(Job job, JobListener listener) {
  std::erase_if(groupsById_, [](const auto& entry) {
    return !entry.second.lastJob || entry.second.lastJob->isSettled();
  });

  JobGroup& group = groupsById_[job.id];
  const auto runningJob = std::make_shared<RunningJob>(std::move(job), std::move(listener),
                                                       group.signals, dispatchTask_);
  group.queue.enqueueTask([runningJob] { runningJob->executeWork(); });
  group.lastJob = runningJob;
}

void JobRunner::cancelJob(double jobId) {
  if (const auto entry = groupsById_.find(jobId); entry != groupsById_.end()) {
    entry->second.signals->cancel();
  }
}

void JobRunner::setJobPaused(double jobId, bool isPaused) {
  if (const auto entry = groupsById_.find(jobId); entry != groupsById_.end()) {
    entry->second.signals->setPaused(isPaused);
  }
}

}  // namespace giusto

#pragma once

#include <map>
#include <memory>

#include "jobs/Job.h"
#include "jobs/JobSignals.h"
#include "jobs/RunningJob.h"
#include "jobs/SerialQueue.h"

namespace giusto {

// Runs jobs on worker threads. Call its methods from the dispatcher's thread, where listeners run.
class JobRunner {
 public:
  explicit JobRunner(TaskDispatcher dispatchTask);

  // Cancels every job and joins the workers. It can run on any thread except a worker.
  ~JobRunner();

  void startJob(Job job, JobListener listener);

  // Both have no effect when `jobId` has no unsettled job.
  void cancelJob(double jobId);
  void setJobPaused(double jobId, bool isPaused);

 private:
  // The jobs with one id. They settle in order, so all have settled once `lastJob` has.
  struct JobGroup {
    std::shared_ptr<JobSignals> signals = std::make_shared<JobSignals>();
    std::shared_ptr<RunningJob> lastJob;
    SerialQueue queue;
  };

  const TaskDispatcher dispatchTask_;
  std::map<double, JobGroup> groupsById_;
};

}  // namespace giusto

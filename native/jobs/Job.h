#pragma once

#include <functional>
#include <map>
#include <string>
#include <variant>
#include <vector>

#include "common/JobControl.h"

namespace giusto {

// JavaScript receives a number, a string, or an ArrayBuffer that owns the floats.
using JobValue = std::variant<double, std::string, std::vector<float>>;

// The properties of the object that the job's promise resolves with.
using JobResult = std::map<std::string, JobValue>;

struct JobFailure {
  // One of error_code in common/JobError.h.
  std::string code;
  std::string message;
};

using JobOutcome = std::variant<JobResult, JobFailure>;

struct Job {
  // Jobs with the same id run one after another, and are paused and cancelled together.
  double id = 0;
  // Removed when the job fails or is cancelled. Empty for a job that writes no file.
  std::string outputPath{};
  // Runs on a worker thread, so it must capture no JSI value and no callback.
  std::function<JobResult(JobControl&)> work{};
};

struct JobListener {
  std::function<void(double fraction)> onProgress;
  // Called once, after the last onProgress.
  std::function<void(JobOutcome)> onSettled;
};

// Schedules a task on the thread that starts jobs, in call order. Called from worker threads.
using TaskDispatcher = std::function<void(std::function<void()>)>;

}  // namespace giusto

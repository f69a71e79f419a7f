#pragma once

#include <unistd.h>

#include <condition_variable>
#include <deque>
#include <filesystem>
#include <memory>
#include <mutex>
#include <optional>
#include <string>
#include <vector>

#include "jobs/JobRunner.h"

namespace giusto {

// Long enough for a job that ignores its pause to show it.
inline constexpr std::chrono::milliseconds kPauseDuration{100};

struct JobObservation {
  std::vector<double> fractions;
  std::optional<JobOutcome> outcome;
};

// A JobRunner, a temporary directory, and an event loop in place of the JavaScript thread.
class JobHarness {
 public:
  JobHarness() { std::filesystem::create_directory(directory_); }

  ~JobHarness() {
    runner.reset();
    std::filesystem::remove_all(directory_);
  }

  std::string getPath(const char* fileName) const { return directory_ / fileName; }

  const JobObservation& startJob(Job job) {
    JobObservation& observation = observations_.emplace_back();
    runner->startJob(
        std::move(job),
        {[&observation](double fraction) { observation.fractions.push_back(fraction); },
         [&observation](JobOutcome outcome) { observation.outcome = outcome; }});
    return observation;
  }

  void waitForTask() {
    std::unique_lock lock(mutex_);
    taskAdded_.wait(lock, [this] { return !tasks_.empty(); });
  }

  void runNextTask() {
    waitForTask();
    std::unique_lock lock(mutex_);
    const auto task = std::move(tasks_.front());
    tasks_.pop_front();
    lock.unlock();
    task();
  }

  // Returns the job's error code, or "ok".
  std::string waitForResultCode(const JobObservation& observation) {
    while (!observation.outcome) {
      runNextTask();
    }
    const auto* failure = std::get_if<JobFailure>(&*observation.outcome);
    return failure ? failure->code : "ok";
  }

  std::unique_ptr<JobRunner> runner = std::make_unique<JobRunner>([this](auto task) {
    std::scoped_lock lock(mutex_);
    tasks_.push_back(std::move(task));
    taskAdded_.notify_one();
  });

 private:
  const std::filesystem::path directory_ =
      std::filesystem::temp_directory_path() / ("giusto-native-" + std::to_string(getpid()));
  std::deque<JobObservation> observations_;
  std::mutex mutex_;
  std::condition_variable taskAdded_;
  std::deque<std::function<void()>> tasks_;
};

}  // namespace giusto

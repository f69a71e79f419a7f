#include <doctest/doctest.h>

#include <algorithm>
#include <atomic>
#include <fstream>
#include <thread>

#include "JobHarness.h"
#include "common/JobError.h"

namespace giusto {
namespace {

JobResult returnNothing(JobControl&) { return {}; }

JobResult runUntilCancelled(JobControl& control) {
  control.reportProgress(0.5);
  while (true) {
    control.waitIfPausedOrThrowIfCancelled();
    std::this_thread::yield();
  }
}

TEST_CASE_FIXTURE(JobHarness, "a job settles with the result of its work") {
  const JobResult expected{{"peak", 0.5}, {"samples", std::vector<float>{1, 2}}};
  const auto& job = startJob({.work = [&](JobControl&) { return expected; }});

  REQUIRE(waitForResultCode(job) == "ok");
  CHECK(std::get<JobResult>(*job.outcome) == expected);
}

TEST_CASE_FIXTURE(JobHarness, "a JobError keeps its code and removes the output file") {
  const std::string outputPath = getPath("output");
  const auto work = [&](JobControl&) -> JobResult {
    std::ofstream(outputPath) << "partial";
    throw JobError(error_code::kStorageFull, "No space left");
  };

  CHECK(waitForResultCode(startJob({.outputPath = outputPath, .work = work})) == "storage_full");
  CHECK_FALSE(std::filesystem::exists(outputPath));
}

TEST_CASE_FIXTURE(JobHarness, "any other exception becomes unexpected_error") {
  const auto work = [](JobControl&) -> JobResult { throw std::bad_alloc(); };

  CHECK(waitForResultCode(startJob({.work = work})) == "unexpected_error");
}

TEST_CASE_FIXTURE(JobHarness, "progress from several threads is throttled, rises and ends at 1") {
  constexpr int kReportCount = 20000;
  const auto work = [](JobControl& control) {
    const auto reportAll = [&control] {
      for (int index = 1; index <= kReportCount; ++index) {
        control.reportProgress(static_cast<double>(index) / kReportCount);
      }
    };
    std::thread otherThread(reportAll);
    reportAll();
    otherThread.join();
    return JobResult();
  };
  const auto& job = startJob({.work = work});

  REQUIRE(waitForResultCode(job) == "ok");
  CHECK(job.fractions.size() < kReportCount / 10);
  CHECK(std::is_sorted(job.fractions.begin(), job.fractions.end()));
  CHECK(job.fractions.back() == 1);
}

TEST_CASE_FIXTURE(JobHarness, "a paused job stops at its next block") {
  std::atomic<int> blockCount = 0;
  const auto work = [&](JobControl& control) -> JobResult {
    control.reportProgress(0.5);
    for (;; ++blockCount) {
      control.waitIfPausedOrThrowIfCancelled();
    }
  };
  const auto& job = startJob({.id = 1, .work = work});
  runNextTask();

  runner->setJobPaused(1, true);
  const int blockCountAtPause = blockCount;
  std::this_thread::sleep_for(kPauseDuration);

  CHECK(blockCount <= blockCountAtPause + 1);
  runner->cancelJob(1);
  CHECK(waitForResultCode(job) == "cancelled");
}

TEST_CASE_FIXTURE(JobHarness, "a cancellation between the work and the settlement still applies") {
  const std::string outputPath = getPath("output");
  const auto work = [&](JobControl&) {
    std::ofstream(outputPath) << "complete";
    return JobResult();
  };
  const auto& job = startJob({.id = 1, .outputPath = outputPath, .work = work});
  waitForTask();

  runner->cancelJob(1);

  CHECK(waitForResultCode(job) == "cancelled");
  CHECK_FALSE(std::filesystem::exists(outputPath));
}

TEST_CASE_FIXTURE(JobHarness, "a cancellation after the settlement does not affect a later job") {
  waitForResultCode(startJob({.id = 1, .work = returnNothing}));

  runner->cancelJob(1);

  CHECK(waitForResultCode(startJob({.id = 1, .work = returnNothing})) == "ok");
}

TEST_CASE_FIXTURE(JobHarness, "a running job does not delay a job with another id") {
  startJob({.id = 1, .work = runUntilCancelled});

  CHECK(waitForResultCode(startJob({.id = 2, .work = returnNothing})) == "ok");
}

TEST_CASE_FIXTURE(JobHarness, "jobs with one id run in order") {
  std::vector<int> indices;
  for (int index = 0; index < 200; ++index) {
    startJob({.id = 1, .work = [&indices, index](JobControl&) {
                indices.push_back(index);
                return JobResult();
              }});
  }

  waitForResultCode(startJob({.id = 1, .work = returnNothing}));

  CHECK(indices.size() == 200);
  CHECK(std::is_sorted(indices.begin(), indices.end()));
}

TEST_CASE_FIXTURE(JobHarness, "a cancellation rejects the queued jobs with that id too") {
  startJob({.id = 1, .work = runUntilCancelled});
  const auto& queuedJob = startJob({.id = 1, .work = returnNothing});

  runner->cancelJob(1);

  CHECK(waitForResultCode(queuedJob) == "cancelled");
}

}  // namespace
}  // namespace giusto

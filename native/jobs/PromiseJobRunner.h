#pragma once

#include <ReactCommon/CallInvoker.h>
#include <jsi/jsi.h>

#include <memory>
#include <optional>

#include "jobs/JobRunner.h"

namespace giusto {

// Runs a TurboModule's jobs and settles their promises. Hold one as a member of the module:
// destroying the module then cancels its jobs. modules/ChromaAnalyzerModule is a full example.
//
//   // Spec: convertFile(jobId: number, outputPath: string,
//   //                   onProgress: (fraction: number) => void): Promise<Object>;
//   jsi::Value convertFile(jsi::Runtime& runtime, double jobId, std::string outputPath,
//                          jsi::Function onProgress) {
//     auto work = [outputPath](JobControl& control) {
//       JobResult result;
//       result["peak"] = 0.5;                   // A number.
//       result["samples"] = std::move(floats);  // An ArrayBuffer, without a copy.
//       return result;                          // Or throw JobError.
//     };
//     return jobs_.startJob(runtime, {.id = jobId, .outputPath = outputPath, .work = work},
//                           std::move(onProgress));
//   }
//
// A stream starts every read with one job id: the reads run in order, and cancelJob rejects all
// that are pending. src/platform/nativeJob.ts is the TypeScript side.
class PromiseJobRunner {
 public:
  explicit PromiseJobRunner(std::shared_ptr<facebook::react::CallInvoker> jsInvoker);

  // Returns a promise of the JobResult. It rejects with an Error that has the failure's `code`.
  facebook::jsi::Value startJob(facebook::jsi::Runtime& runtime, Job job,
                                std::optional<facebook::jsi::Function> onProgress = std::nullopt);

  void cancelJob(double jobId) { runner_.cancelJob(jobId); }
  void setJobPaused(double jobId, bool isPaused) { runner_.setJobPaused(jobId, isPaused); }

 private:
  JobRunner runner_;
};

}  // namespace giusto

#pragma once

#include <GiustoSpecJSI.h>

#include <memory>
#include <string>

#include "jobs/PromiseJobRunner.h"

namespace giusto {

// Implements src/specs/NativeChromaAnalyzer.ts.
class ChromaAnalyzerModule
    : public facebook::react::NativeChromaAnalyzerCxxSpec<ChromaAnalyzerModule> {
 public:
  explicit ChromaAnalyzerModule(std::shared_ptr<facebook::react::CallInvoker> jsInvoker);

  facebook::jsi::Value measureChroma(facebook::jsi::Runtime& runtime, double jobId,
                                     std::string pcmPath, int channelCount, double frameCount);
  void cancel(facebook::jsi::Runtime&, double jobId);
  void setPaused(facebook::jsi::Runtime&, double jobId, bool isPaused);

 private:
  PromiseJobRunner jobs_;
};

}  // namespace giusto

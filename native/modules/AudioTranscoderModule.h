#pragma once

#include <GiustoSpecJSI.h>

#include <memory>
#include <string>

#include "jobs/PromiseJobRunner.h"

namespace giusto {

// Implements src/specs/NativeAudioTranscoder.ts.
class AudioTranscoderModule
    : public facebook::react::NativeAudioTranscoderCxxSpec<AudioTranscoderModule> {
 public:
  explicit AudioTranscoderModule(std::shared_ptr<facebook::react::CallInvoker> jsInvoker);

  facebook::jsi::Value extractAudio(facebook::jsi::Runtime& runtime, double jobId,
                                    std::string inputPath, std::string outputPath,
                                    double maxDurationMs, facebook::jsi::Function onProgress);
  facebook::jsi::Value decodeToPcm(facebook::jsi::Runtime& runtime, double jobId,
                                   std::string inputPath, std::string outputPath,
                                   double maxDurationMs, facebook::jsi::Function onProgress);
  facebook::jsi::Value encodeAac(facebook::jsi::Runtime& runtime, double jobId, std::string pcmPath,
                                 int channelCount, double frameCount, double gain, int bitrateKbps,
                                 std::string outputPath, facebook::jsi::Function onProgress);
  void cancel(facebook::jsi::Runtime&, double jobId);
  void setPaused(facebook::jsi::Runtime&, double jobId, bool isPaused);

 private:
  PromiseJobRunner jobs_;
};

}  // namespace giusto

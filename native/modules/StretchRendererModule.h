#pragma once

#include <GiustoSpecJSI.h>

#include <map>
#include <memory>
#include <string>

#include "jobs/PromiseJobRunner.h"
#include "renderer/StreamRenderer.h"

namespace giusto {

// Implements src/specs/NativeStretchRenderer.ts. Each file render and each stream has its own
// worker thread, so a preview never waits for an export.
class StretchRendererModule
    : public facebook::react::NativeStretchRendererCxxSpec<StretchRendererModule> {
 public:
  explicit StretchRendererModule(std::shared_ptr<facebook::react::CallInvoker> jsInvoker);

  facebook::jsi::Value renderToFile(facebook::jsi::Runtime& runtime, double jobId,
                                    facebook::jsi::Object source, facebook::jsi::Object plan,
                                    std::string outputPath, facebook::jsi::Function onProgress);
  void cancel(facebook::jsi::Runtime&, double jobId);
  void setPaused(facebook::jsi::Runtime&, double jobId, bool isPaused);

  void openStream(facebook::jsi::Runtime& runtime, double streamId, facebook::jsi::Object source,
                  facebook::jsi::Object plan, double startFrame);
  facebook::jsi::Value readBlock(facebook::jsi::Runtime& runtime, double streamId, int frameCount);
  void closeStream(facebook::jsi::Runtime&, double streamId);

 private:
  // Used on the JavaScript thread only. A pending read shares ownership of its stream.
  std::map<double, std::shared_ptr<StreamRenderer>> streamsById_;
  PromiseJobRunner jobs_;
};

}  // namespace giusto

#include <react/bridging/LongLivedObject.h>

#include "JsiAddon.h"
#include "modules/AudioTranscoderModule.h"
#include "modules/ChromaAnalyzerModule.h"
#include "modules/StretchRendererModule.h"

namespace giusto {
namespace {

namespace jsi = facebook::jsi;
namespace react = facebook::react;

template <typename Module>
jsi::Object createModule(jsi::Runtime& runtime,
                         const std::shared_ptr<react::CallInvoker>& callInvoker) {
  return jsi::Object::createFromHostObject(runtime, std::make_shared<Module>(callInvoker));
}

// Every unsettled job holds one long-lived object.
jsi::Value getPendingJobCount(jsi::Runtime& runtime, const jsi::Value&, const jsi::Value*, size_t) {
  return static_cast<double>(react::LongLivedObjectCollection::get(runtime).size());
}

jsi::Object createExports(jsi::Runtime& runtime,
                          const std::shared_ptr<react::CallInvoker>& callInvoker) {
  jsi::Object exports(runtime);
  exports.setProperty(runtime, "audioTranscoder",
                      createModule<AudioTranscoderModule>(runtime, callInvoker));
  exports.setProperty(runtime, "chromaAnalyzer",
                      createModule<ChromaAnalyzerModule>(runtime, callInvoker));
  exports.setProperty(runtime, "stretchRenderer",
                      createModule<StretchRendererModule>(runtime, callInvoker));
  const auto name = jsi::PropNameID::forAscii(runtime, "getPendingJobCount");
  exports.setProperty(runtime, name,
                      jsi::Function::createFromHostFunction(runtime, name, 0, getPendingJobCount));
  return exports;
}

}  // namespace
}  // namespace giusto

NAPI_MODULE_INIT() { return giusto::initializeJsiAddon(env, giusto::createExports); }

#pragma once

#include <memory>
#include <string>

#include "modules/AudioTranscoderModule.h"
#include "modules/ChromaAnalyzerModule.h"
#include "modules/StretchRendererModule.h"

namespace giusto {

// Returns the C++ TurboModule that JavaScript requests as `name`, or null if there is none.
inline std::shared_ptr<facebook::react::TurboModule> createModule(
    const std::string& name, const std::shared_ptr<facebook::react::CallInvoker>& jsInvoker) {
  if (name == AudioTranscoderModule::kModuleName) {
    return std::make_shared<AudioTranscoderModule>(jsInvoker);
  }
  if (name == ChromaAnalyzerModule::kModuleName) {
    return std::make_shared<ChromaAnalyzerModule>(jsInvoker);
  }
  if (name == StretchRendererModule::kModuleName) {
    return std::make_shared<StretchRendererModule>(jsInvoker);
  }
  return nullptr;
}

}  // namespace giusto

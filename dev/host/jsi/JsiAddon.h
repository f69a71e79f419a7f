#pragma once

#include <ReactCommon/CallInvoker.h>
#include <jsi/jsi.h>
#include <node_api.h>

#include <functional>
#include <memory>

namespace giusto {

using ExportsFactory = std::function<facebook::jsi::Object(
    facebook::jsi::Runtime&, const std::shared_ptr<facebook::react::CallInvoker>&)>;

// Creates a JSI runtime on Node's main context and returns the addon's exports. Call it from
// NAPI_MODULE_INIT, as addon/addon.cpp does, and load the addon with loadAddon.ts.
napi_value initializeJsiAddon(napi_env env, const ExportsFactory& createExports);

}  // namespace giusto

#include "JsiAddon.h"

#include <NodeApiJsiRuntime.h>
#include <dlfcn.h>

#include "NodeCallInvoker.h"

// The Node executable itself exports the Node-API functions.
namespace Microsoft::NodeApiJsi {

LibHandle LibLoader::loadLib(const char*) { return nullptr; }

FuncPtr LibLoader::getFuncPtr(LibHandle, const char* functionName) {
  return static_cast<FuncPtr>(dlsym(RTLD_DEFAULT, functionName));
}

}  // namespace Microsoft::NodeApiJsi

namespace giusto {
namespace {

namespace jsi = facebook::jsi;
namespace node_jsi = Microsoft::NodeApiJsi;

constexpr const char* kTransferPropertyName = "__jsiAddonExports";

struct AddonState {
  explicit AddonState(napi_env env) {
    node_jsi::JSRuntimeApi::setCurrent(&api);
    runtime = node_jsi::makeNodeApiJsiRuntime(env, &api, nullptr);
    callInvoker = std::make_shared<NodeCallInvoker>(env, *runtime);
  }

  node_jsi::LibFuncResolver resolver{"node"};
  node_jsi::JSRuntimeApi api{&resolver};
  std::unique_ptr<jsi::Runtime> runtime;
  std::shared_ptr<facebook::react::CallInvoker> callInvoker;
};

// The runtime exposes no conversion to napi_value, so `object` passes through a global property.
napi_value convertToNodeValue(napi_env env, jsi::Runtime& runtime, const jsi::Object& object) {
  runtime.global().setProperty(runtime, kTransferPropertyName, object);
  napi_value global = nullptr;
  napi_value key = nullptr;
  napi_value value = nullptr;
  napi_get_global(env, &global);
  napi_create_string_utf8(env, kTransferPropertyName, NAPI_AUTO_LENGTH, &key);
  napi_get_property(env, global, key, &value);
  napi_delete_property(env, global, key, nullptr);
  return value;
}

}  // namespace

napi_value initializeJsiAddon(napi_env env, const ExportsFactory& createExports) {
  try {
    // Never freed: Node finalizes host objects, which use the runtime, after every cleanup hook.
    auto* state = new AddonState(env);
    jsi::Runtime& runtime = *state->runtime;
    // The first host object makes the runtime cache the Proxy constructor of loadAddon.ts.
    jsi::Object::createFromHostObject(runtime, std::make_shared<jsi::HostObject>());
    return convertToNodeValue(env, runtime, createExports(runtime, state->callInvoker));
  } catch (const std::exception& error) {
    napi_throw_error(env, nullptr, error.what());
    return nullptr;
  }
}

}  // namespace giusto
